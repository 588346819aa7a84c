import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { sectionSchema, useArticleForm, type ArticleForm, type ArticleValues } from '@/hooks/articles/use-article-form';
import { useEditableArticle } from '@/hooks/articles/use-articles';
import type { Schemas } from '@/lib/api/types';
import { SECTION_LABELS } from '@/lib/articles/sections';
import { PhotoField } from '../fields/photo-field';
import { PickerField } from '../fields/picker-field';
import { SwitchField } from '../fields/switch-field';
import { TextField } from '../fields/text-field';
import { FormScreen } from '../screens/form-screen';
import { goBack } from '../screens/navigation-header';
import { RecordLoader } from '../screens/record-loader';
import { AppButton } from '../ui/app-button';
import { ListSection } from '../ui/list-section';
import { ModalSheet } from '../ui/modal-sheet';
import { toOptions } from '../ui/options';
import { ArticleContent } from './article-content';
import { BodyEditor } from './body-editor';

const BODY_LABELS: Record<Schemas['ArticleSection'], string> = {
  news: 'Text',
  process: 'Text',
  infographic: 'What it shows (optional)',
  contact: 'When to call (optional)',
};

/** `section` comes from a link, and may be anything. */
export function NewArticleScreen({ section }: { section?: string }) {
  return <ArticleFormScreen initialSection={sectionSchema.safeParse(section).data} />;
}

export function EditArticleScreen({ id }: { id: string }) {
  return (
    <RecordLoader query={useEditableArticle(id)}>{(article) => <ArticleFormScreen article={article} />}</RecordLoader>
  );
}

interface ArticleFormScreenProps {
  article?: Schemas['Article'];
  initialSection?: Schemas['ArticleSection'];
}

function ArticleFormScreen({ article, initialSection }: ArticleFormScreenProps) {
  const { form, progressById } = useArticleForm({
    article,
    initialSection,
    onSaved: ({ id }) => (article ? goBack() : router.replace(`/articles/${id}`)),
  });
  const { control, clearErrors } = form;
  const [section, isPublished, requiresConfirmation] = useWatch({
    control,
    name: ['section', 'isPublished', 'requiresConfirmation'],
  });
  // Each section has its own fields and rules, so the errors of the previous one no longer apply.
  useEffect(() => clearErrors(['body', 'cover', 'phone', 'email']), [clearErrors, section]);
  const wasPublished = Boolean(article?.publishedAt);
  const asksConfirmation = section === 'process' && requiresConfirmation;
  const notifiesStaff = isPublished && !wasPublished && (section === 'news' || asksConfirmation);
  const publishLabel = wasPublished ? 'Save changes' : 'Publish';

  return (
    <FormScreen
      title={article ? 'Edit article' : 'New article'}
      form={form}
      submitLabel={isPublished ? publishLabel : 'Save draft'}
      footerNote={notifiesStaff ? 'All staff will be notified.' : undefined}
      headerRight={<PreviewButton form={form} />}
    >
      <ListSection>
        <PickerField
          control={control}
          name="section"
          label="Section"
          icon="folder"
          options={toOptions(SECTION_LABELS)}
        />
      </ListSection>
      <TextField control={control} name="title" label={section === 'contact' ? 'Name' : 'Title'} maxLength={200} />
      {section === 'contact' && (
        <>
          <TextField control={control} name="phone" label="Phone" kind="phone" maxLength={40} />
          <TextField control={control} name="email" label="E-mail" kind="email" maxLength={254} />
        </>
      )}
      <BodyEditor form={form} label={BODY_LABELS[section]} />
      {section !== 'contact' && (
        <PhotoField
          form={form}
          name="cover"
          label={section === 'infographic' ? 'Picture' : 'Cover picture (optional)'}
          maxCount={1}
          progressById={progressById}
        />
      )}
      <ListSection title="Readers">
        <SwitchField control={control} name="isPublished" label="Visible to all staff" icon="visibility" />
        {section === 'process' && (
          <SwitchField
            control={control}
            name="requiresConfirmation"
            label="Staff must confirm reading it"
            icon="how-to-reg"
          />
        )}
        {asksConfirmation && article?.requiresConfirmation && (
          <SwitchField
            control={control}
            name="resetsConfirmations"
            label="Ask everyone to confirm again"
            icon="replay"
          />
        )}
      </ListSection>
    </FormScreen>
  );
}

function PreviewButton({ form }: { form: ArticleForm }) {
  const [values, setValues] = useState<ArticleValues>();

  function openPreview() {
    Keyboard.dismiss();
    setValues(form.getValues());
  }

  return (
    <>
      <AppButton variant="text" label="Preview" onPress={openPreview} />
      {values && (
        <ModalSheet isVisible title={values.title.trim() || 'Untitled'} onClose={() => setValues(undefined)}>
          <ArticleContent article={values} cover={values.cover[0]} />
          <AppButton label="Keep editing" variant="secondary" onPress={() => setValues(undefined)} />
        </ModalSheet>
      )}
    </>
  );
}
