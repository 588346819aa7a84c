/** Calls `insert` for each value in order, and returns the results under the same keys. */
export async function insertEach<Key extends string, Value, Row>(
  values: Record<Key, Value>,
  insert: (value: Value) => Promise<Row>,
): Promise<Record<Key, Row>> {
  const rows = {} as Record<Key, Row>;
  for (const key in values) rows[key] = await insert(values[key]);
  return rows;
}
