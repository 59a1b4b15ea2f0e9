export function idsOf(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

export function mapById<Item extends { id: string }>(records: Iterable<Item>): Map<string, Item> {
  return new Map(Array.from(records, (record) => [record.id, record]));
}
