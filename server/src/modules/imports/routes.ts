import { defineRoute } from '../../http/route.ts';
import { importFormatSchema, importParamsSchema, importQuerySchema, importReportSchema } from './schemas.ts';
import { getImportFormat, getImportTemplate, importFile } from './service.ts';

export const importRoutes = [
  defineRoute({
    method: 'get',
    path: '/imports/{collection}',
    operationId: 'getImportFormat',
    summary: 'List the columns that an import reads',
    access: 'admin',
    params: importParamsSchema,
    response: importFormatSchema,
    handle: async ({ params }) => getImportFormat(params.collection),
  }),
  defineRoute({
    method: 'get',
    path: '/imports/{collection}/template',
    operationId: 'getImportTemplate',
    summary: 'Download a CSV file with the column names',
    access: 'admin',
    kind: 'file',
    params: importParamsSchema,
    handle: async ({ params }) => getImportTemplate(params.collection),
  }),
  defineRoute({
    method: 'post',
    path: '/imports/{collection}',
    operationId: 'importFile',
    summary: 'Create and update records from a CSV or .xlsx file, all or nothing',
    access: 'admin',
    hasUpload: true,
    params: importParamsSchema,
    query: importQuerySchema,
    response: importReportSchema,
    handle: ({ context, params, query, file }) =>
      importFile(context, { collection: params.collection, filePath: file.path, isDryRun: query.dryRun ?? false }),
  }),
];
