import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { photoSchema } from '../media/schemas.ts';
import { listPhotosQuerySchema, photoLabelSchema } from './schemas.ts';
import { getPhoto, listPhotos, updatePhoto } from './service.ts';

export const photoRoutes = [
  defineRoute({
    method: 'get',
    path: '/photos',
    operationId: 'listPhotos',
    summary: 'List callout photos, oldest callout first',
    access: 'field',
    query: listPhotosQuerySchema,
    response: createPageSchema(photoSchema),
    handle: ({ context, query }) => listPhotos(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/photos/{id}',
    operationId: 'getPhoto',
    summary: 'Get a callout photo',
    access: 'field',
    params: idParamsSchema,
    response: photoSchema,
    handle: ({ context, params }) => getPhoto(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/photos/{id}',
    operationId: 'updatePhoto',
    summary: "Set a photo's caption and tag, as the callout's author or a manager",
    access: 'field',
    params: idParamsSchema,
    body: photoLabelSchema,
    response: photoSchema,
    handle: ({ context, params, body }) => updatePhoto(context, params.id, body),
  }),
];
