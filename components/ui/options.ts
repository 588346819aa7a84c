export interface Option<Value extends string> {
  value: Value;
  label: string;
}

/** Turns a table of labels into options, in the table's order. */
export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
