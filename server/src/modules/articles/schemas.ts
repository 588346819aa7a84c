import { z } from 'zod';
import {
  createIdListParameterSchema,
  createIdSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  flagSchema,
  idSchema,
  instantSchema,
  nameSchema,
  phoneSchema,
  searchQuerySchema,
} from '../../http/fields.ts';
import { createPageQuerySchema, createPageSchema } from '../../http/pagination.ts';
import { employeeSummarySchema } from '../employees/schemas.ts';

const MAX_BODY_LENGTH = 50_000;
const MAX_ID_COUNT = 50;
const MAX_OPTIONAL_LIMIT = 500;

const sectionSchema = z
  .enum(['news', 'infographic', 'process', 'contact'], { error: 'Choose a section.' })
  .meta({ id: 'ArticleSection' });
const confirmedAtSchema = instantSchema.nullable().describe('When the employee confirmed the current round.');

export const articlePreviewSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    excerpt: z.string(),
    imageUrl: z.string().nullable(),
    publishedAt: instantSchema.nullable().describe('Null for a draft, which only managers see.'),
  })
  .meta({ id: 'ArticlePreview' });

export const articleSchema = z
  .object({
    ...articlePreviewSchema.shape,
    section: sectionSchema,
    body: z.string().describe('Markdown. An image is `![description](/media/{id})`.'),
    imageId: z.string().nullable(),
    mediaUrls: z.array(z.string()).describe('Every image of the article, `imageUrl` included.'),
    phone: z.string(),
    email: z.string(),
    authorName: z.string(),
    updatedAt: instantSchema,
    revision: z.number(),
    requiresConfirmation: z.boolean(),
    confirmationRound: z.number(),
    confirmedAt: confirmedAtSchema,
    allowedActions: z.array(z.enum(['edit', 'publish', 'unpublish', 'delete', 'confirm', 'list_confirmations'])),
  })
  .meta({ id: 'Article' });

export const articleManifestSchema = createPageSchema(
  z.object({ id: z.string(), revision: z.number(), confirmedAt: confirmedAtSchema }),
).meta({ id: 'ArticleManifest' });

export const confirmationListSchema = createPageSchema(
  z
    .object({ ...employeeSummarySchema.shape, team: z.string(), confirmedAt: confirmedAtSchema })
    .meta({ id: 'ArticleConfirmation' }),
);

export const confirmationSummarySchema = z
  .object({ employeeCount: z.number(), confirmedCount: z.number() })
  .meta({ id: 'ArticleConfirmationSummary' });

const contentSchema = z.object({
  section: sectionSchema,
  title: createRequiredTextSchema(200, 'Enter a title.'),
  body: createTextSchema(MAX_BODY_LENGTH).optional(),
  imageId: idSchema.nullish(),
  phone: phoneSchema.optional(),
  email: z.union([z.literal(''), emailSchema], { error: 'Enter a valid e-mail address.' }).optional(),
  requiresConfirmation: z.boolean().optional().describe('Applies to a process only.'),
});

export const createArticleSchema = contentSchema.extend({
  id: createIdSchema,
  isDraft: z.boolean().optional().describe('Saves the article without publishing it.'),
});

export const updateArticleSchema = contentSchema.partial().extend({
  resetsConfirmations: z.boolean().optional().describe('Asks every employee to confirm again.'),
});

export const confirmArticleSchema = z.object({
  confirmationRound: z.int32().optional().describe('The round of the text that was read. An older one is a 409.'),
});

const articlePageQuerySchema = createPageQuerySchema(z.tuple([instantSchema, idSchema]));
const optionalLimitSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_OPTIONAL_LIMIT)
  .optional()
  .describe('Without it, the response holds the whole list.');

export const articleManifestQuerySchema = articlePageQuerySchema.extend({ limit: optionalLimitSchema });

export const listConfirmationsQuerySchema = createPageQuerySchema(z.tuple([z.boolean(), nameSchema, idSchema])).extend({
  limit: optionalLimitSchema,
  unconfirmedFirst: flagSchema.optional().describe('Lists the employees who have not confirmed before the others.'),
});

export const listArticlesQuerySchema = articlePageQuerySchema.extend({
  section: sectionSchema.optional(),
  q: searchQuerySchema.optional(),
  ids: createIdListParameterSchema(MAX_ID_COUNT).optional(),
});

export type Article = z.output<typeof articleSchema>;
export type ArticleContent = z.output<typeof contentSchema>;
export type CreateArticleInput = z.output<typeof createArticleSchema>;
export type UpdateArticleInput = z.output<typeof updateArticleSchema>;
export type ListArticlesQuery = z.output<typeof listArticlesQuerySchema>;
export type ArticleManifestQuery = z.output<typeof articleManifestQuerySchema>;
export type ListConfirmationsQuery = z.output<typeof listConfirmationsQuerySchema>;
