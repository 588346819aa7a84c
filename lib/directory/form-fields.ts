import { z } from 'zod';

export const nameFieldSchema = z.string().trim().min(1, 'Enter a name.');

export const locationFieldsShape = {
  address: z.string().trim().min(1, 'Enter an address.'),
  city: z.string(),
  phone: z.string(),
};

/** The value of a client, property or legal entity picker. */
export const selectionSchema = z.object({ id: z.string(), name: z.string() }).nullable();
type RecordSelection = z.output<typeof selectionSchema>;

export function toSelection(id: string | null | undefined, name: string | null | undefined): RecordSelection {
  return id && name ? { id, name } : null;
}

export function toLocationValues(record: { address?: string; city?: string; phone?: string | null } | undefined) {
  return { address: record?.address ?? '', city: record?.city ?? '', phone: record?.phone ?? '' };
}
