import type { z } from 'zod';
import type { Context } from '../../context.ts';
import { createFieldError } from '../../http/errors.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import type { DirectoryTable } from './schemas.ts';

const LINKS = [
  { fieldName: 'clientId', table: 'clients', message: 'This client is archived. Choose another.' },
  { fieldName: 'legalEntityId', table: 'legalEntities', message: 'This legal entity is archived. Choose another.' },
] as const;

type Links = Partial<Record<(typeof LINKS)[number]['fieldName'], string | null>>;

/** Throws a 422 for a new link to an archived record. A link in `storedLinks` may stay. */
export async function assertLinksCurrent({ database }: Context, links: Links, storedLinks: Links = {}): Promise<void> {
  for (const { fieldName, table, message } of LINKS) {
    const id = links[fieldName];
    if (!id || id === storedLinks[fieldName]) continue;
    const record = await database.selectFrom(table).select('archived').where('id', '=', id).executeTakeFirst();
    if (record?.archived) throw createFieldError(fieldName, message);
  }
}

interface ArchiveRouteOptions {
  table: DirectoryTable;
  collectionPath: string;
  /** Ends the operation ids: `archiveClient`. */
  typeName: string;
  response: z.ZodObject;
  getRecord: (context: Context, id: string) => Promise<Record<string, unknown>>;
}

export function defineArchiveRoutes(options: ArchiveRouteOptions): Route[] {
  const { table, collectionPath, typeName, response, getRecord } = options;
  const actions = [
    { action: 'archive', archived: true, summary: 'Hide the record from lists and pickers, and keep its history' },
    { action: 'restore', archived: false, summary: 'Return an archived record to lists and pickers' },
  ];
  return actions.map(({ action, archived, summary }) =>
    defineRoute({
      method: 'post',
      path: `${collectionPath}/{id}/${action}`,
      operationId: `${action}${typeName}`,
      summary,
      access: 'admin',
      params: idParamsSchema,
      response,
      async handle({ context, params }) {
        await context.database.updateTable(table).set({ archived }).where('id', '=', params.id).execute();
        return getRecord(context, params.id);
      },
    }),
  );
}
