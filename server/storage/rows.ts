export interface ResultColumn {
  name: string;
  /** Stored as 0 or 1, and read as a boolean. */
  isFlag: boolean;
}

export type RowReader = (values: unknown[]) => Record<string, unknown>;

const KEY_NAME = /^id$|[a-z](Id|By)$/;

/**
 * Keys are integers in the database and strings everywhere else. They are recognised by name (`id`, `…Id`, `…By`),
 * which holds on both engines and through any subquery.
 */
export function rowReader(columns: ResultColumn[]): RowReader {
  const fields = columns.map(({ name, isFlag }, index) => {
    const value = `values[${index}]`;
    const converted = isFlag ? `Boolean(${value})` : KEY_NAME.test(name) ? `String(${value})` : undefined;
    return `${JSON.stringify(name)}: ${converted ? `${value} === null ? null : ${converted}` : value}`;
  });
  // An object literal is several times quicker than adding columns in a loop. Only quoted column names enter the code.
  return new Function('values', `return { ${fields.join(', ')} };`) as RowReader;
}
