import { emailSchema, nameSchema, phoneSchema } from '../../../http/fields.ts';
import { createIdentifierSchema } from '../cell-schemas.ts';
import type { ImportColumn } from '../definition.ts';

export const NAME_COLUMN: ImportColumn = {
  field: 'name',
  header: 'Name',
  aliases: ['Full name', 'Nom'],
  schema: nameSchema,
};

export const EMAIL_COLUMN: ImportColumn = {
  field: 'email',
  header: 'E-mail',
  aliases: ['E-mail address', 'Work e-mail', 'Mail', 'Courriel'],
  schema: emailSchema,
};

export const PHONE_COLUMN: ImportColumn = {
  field: 'phone',
  header: 'Phone',
  aliases: ['Phone number', 'Telephone', 'Tel', 'Mobile'],
  schema: createIdentifierSchema(phoneSchema).optional(),
  hasLeadingZeros: true,
};
