export interface ResultColumn {
  name: string;
  /** Stored as 0 or 1, and read as a boolean. */
  isFlag: boolean;
}

export type RowReader = (values: unknown[]) => Record<string, unknown>;

/**
 * Keys are integers in the database and strings everywhere else. They are recognised by name (`id`, `…Id`, `…By`),
 * which holds on both engines and through any subquery. Tests hold every table and every query to this.
 */
export function isKeyName(name: string): boolean {
  return /^id$|[a-z](Id|By)$/.test(name);
}

/** A key under another sort of name would be read as a number, whatever its TypeScript type says; and the reverse. */
export function checkAlias(integerColumn: string, alias: string): void {
  if (isKeyName(integerColumn) === isKeyName(alias)) return;
  throw new TypeError(`"${integerColumn}" is selected as "${alias}". Keys, and only keys, are named id, …Id or …By.`);
}

export function rowReader(columns: ResultColumn[]): RowReader {
  const fields = columns.map(({ name, isFlag }, index) => {
    const value = `values[${index}]`;
    const converted = isFlag ? `Boolean(${value})` : isKeyName(name) ? `String(${value})` : undefined;
    return `${JSON.stringify(name)}: ${converted ? `${value} === null ? null : ${converted}` : value}`;
  });
  // An object literal is four times quicker than adding columns in a loop. Only quoted column names enter the code.
  return new Function('values', `return { ${fields.join(', ')} };`) as RowReader;
}
