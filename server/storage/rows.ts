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
  const fields = columns.map(({ name, isFlag }) => ({
    name,
    convert: isFlag ? Boolean : KEY_NAME.test(name) ? String : undefined,
  }));
  return (values) => {
    const row: Record<string, unknown> = {};
    let index = 0;
    for (const { name, convert } of fields) {
      const value = values[index++];
      row[name] = convert && value !== null ? convert(value) : value;
    }
    return row;
  };
}
