import type { Schemas } from '../api/types';
import { ROLE_LABELS } from '../auth/roles';
import { CLIENT_TYPE_LABELS } from '../directory/client-types';

type ImportChange = Schemas['ImportReport']['updated'][number]['changes'][number];

/** The columns whose values the report gives as API enum members. */
const VALUE_LABELS_BY_COLUMN: Record<string, Record<string, string>> = { Role: ROLE_LABELS, Type: CLIENT_TYPE_LABELS };

/** `Role: Field employee → Manager`, or `City: Lyon` without a previous value. */
export function describeChange({ column, previousValue, value }: ImportChange): string {
  const values = previousValue === null ? [value] : [previousValue, value];
  return `${column}: ${values.map((text) => VALUE_LABELS_BY_COLUMN[column]?.[text] ?? text).join(' → ')}`;
}
