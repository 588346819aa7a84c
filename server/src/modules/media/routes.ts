import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { downloadMedia } from './download.ts';
import { downloadQuerySchema, mediaSchema, uploadFieldsSchema } from './schemas.ts';
import { uploadMedia } from './upload.ts';

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    operationId: 'uploadMedia',
    summary: 'Upload a picture or file of at most 10 MB',
    access: 'field',
    kind: 'create',
    hasUpload: true,
    body: uploadFieldsSchema,
    response: mediaSchema,
    handle: ({ context, file, body }) => uploadMedia(context, file, body),
  }),
  defineRoute({
    method: 'get',
    path: '/media/{id}',
    operationId: 'downloadMedia',
    summary: 'Download a picture, its thumbnail or a file',
    access: 'field',
    kind: 'file',
    params: idParamsSchema,
    query: downloadQuerySchema,
    handle: ({ context, params, query }) => downloadMedia(context, params.id, query.size),
  }),
];
