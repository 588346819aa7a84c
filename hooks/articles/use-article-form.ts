import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { Schemas } from '@/lib/api/types';
import { toMediaUrl } from '@/lib/articles/markdown';
import { api } from '@/stores/api';
import { storeArticle } from '@/stores/article-store';
import { useActionMutation } from '../api/use-action-mutation';
import { useSaveRecord } from '../api/use-save-record';
import { useAppForm, type AppForm } from '../forms/use-app-form';
import { formPhotosSchema, toFormPhotos, uploadFormPhotos } from '../photos/form-photos';
import { useFormPhotoUpload } from '../photos/use-form-photo-upload';
import { setArticlePublished } from './use-article-actions';

export const sectionSchema = z.enum(['news', 'infographic', 'process', 'contact']);

const articleFormSchema = z
  .object({
    section: sectionSchema,
    title: z.string().trim().min(1, 'Enter a title.'),
    body: z.string(),
    cover: formPhotosSchema,
    phone: z.string().trim(),
    email: z.string().trim(),
    requiresConfirmation: z.boolean(),
    resetsConfirmations: z.boolean(),
    isPublished: z.boolean(),
  })
  .refine(({ section, cover }) => section !== 'infographic' || cover.length > 0, {
    path: ['cover'],
    error: 'Add the picture of this infographic.',
  });

export type ArticleValues = z.output<typeof articleFormSchema>;
export type ArticleForm = AppForm<ArticleValues>;

interface ArticleFormOptions {
  article?: Schemas['Article'];
  initialSection?: Schemas['ArticleSection'];
  onSaved(article: Schemas['Article']): void;
}

export function useArticleForm({ article, initialSection = 'news', onSaved }: ArticleFormOptions) {
  const { uploadPhotos, progressById } = useFormPhotoUpload();

  /** Leaves out what the section's form hides, so that no hidden field can be refused. */
  async function uploadContent({ section, title, body, cover, phone, email, requiresConfirmation }: ArticleValues) {
    if (section === 'contact') return { section, title, body, phone, email, imageId: null };
    const [imageId = null] = await uploadPhotos(cover);
    return { section, title, body, imageId, requiresConfirmation };
  }

  const saveArticle = useSaveRecord({
    resource: 'articles',
    existingId: article?.id,
    successMessage: 'Article saved',
    async create(id, values: ArticleValues) {
      const body = { ...(await uploadContent(values)), id, isDraft: !values.isPublished };
      return storeArticle(await api.post('/articles', { body }));
    },
    async update(id, values) {
      const body = { ...(await uploadContent(values)), resetsConfirmations: values.resetsConfirmations };
      const savedArticle = await api.patch('/articles/{id}', { path: { id }, body });
      const keepsState = (savedArticle.publishedAt !== null) === values.isPublished;
      return storeArticle(keepsState ? savedArticle : await setArticlePublished(id, values.isPublished));
    },
  });

  const form = useAppForm({
    schema: articleFormSchema,
    defaultValues: {
      section: article?.section ?? initialSection,
      title: article?.title ?? '',
      body: article?.body ?? '',
      cover: toFormPhotos(article?.imageUrl),
      phone: article?.phone ?? '',
      email: article?.email ?? '',
      requiresConfirmation: article?.requiresConfirmation ?? false,
      resetsConfirmations: false,
      isPublished: article?.publishedAt !== null,
    },
    onSubmit: async (values) => onSaved(await saveArticle(values)),
  });
  return { form, progressById };
}

/** Uploads a picture for the body at once, because the text refers to it by its URL. */
export function useBodyImageUpload(onUploaded: (mediaUrl: string) => void) {
  return useActionMutation({
    async mutationFn(localUri: string) {
      const id = randomUUID();
      await uploadFormPhotos([{ id, localUri }]);
      onUploaded(toMediaUrl(id));
    },
  });
}
