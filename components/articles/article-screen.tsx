import { router } from 'expo-router';
import { useConfirmArticle, useDeleteArticle, useSetArticlePublished } from '@/hooks/articles/use-article-actions';
import { useArticle } from '@/hooks/articles/use-articles';
import { useFormatters, useTimeZone } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { needsConfirmation, SECTION_LABELS } from '@/lib/articles/sections';
import { toLocalDate } from '@/lib/dates/time-zone';
import { joinDetails } from '@/lib/text';
import { requestConfirmation } from '@/stores/feedback-store';
import { DetailScreen } from '../screens/detail-screen';
import { goBack } from '../screens/navigation-header';
import { ActionMenu } from '../ui/action-menu';
import { AppButton } from '../ui/app-button';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { ArticleContent } from './article-content';

type Article = Schemas['Article'];

export function ArticleScreen({ id }: { id: string }) {
  const query = useArticle(id);
  const [{ formatDay }, timeZone] = [useFormatters(), useTimeZone()];

  function buildSubtitle({ section, authorName, publishedAt, updatedAt }: Article): string {
    const time = (section === 'news' && publishedAt) || updatedAt;
    return joinDetails(
      SECTION_LABELS[section],
      section !== 'contact' && joinDetails(authorName, formatDay(toLocalDate(time, timeZone))),
    );
  }

  return (
    <DetailScreen
      query={query}
      getChrome={(article) => ({
        title: article.title,
        subtitle: buildSubtitle(article),
        headerRight: <ArticleMenu article={article} />,
      })}
    >
      {(article) => (
        <>
          {article.allowedActions.includes('publish') && <DraftActions article={article} />}
          {needsConfirmation(article) && (
            <Notice tone="warning" icon="checklist">
              Read this to the end, then confirm.
            </Notice>
          )}
          {article.allowedActions.includes('list_confirmations') && (
            <ListSection>
              <ListItem
                icon="how-to-reg"
                label="Who has read this"
                onPress={() => router.push(`/articles/${id}/confirmations`)}
              />
            </ListSection>
          )}
          <ArticleContent article={article} cover={article.imageUrl ? { url: article.imageUrl } : undefined} />
          <ReadConfirmation article={article} />
        </>
      )}
    </DetailScreen>
  );
}

function DraftActions({ article }: { article: Article }) {
  const setPublished = useSetArticlePublished(article.id);
  return (
    <>
      <Notice icon="visibility-off">This is a draft. Only managers can see it.</Notice>
      <AppButton
        label="Publish"
        icon="publish"
        isLoading={setPublished.isPending}
        onPress={() => setPublished.run(true)}
      />
    </>
  );
}

function ReadConfirmation({ article }: { article: Article }) {
  const confirm = useConfirmArticle(article);
  const { formatInstant } = useFormatters();
  if (needsConfirmation(article)) {
    return <AppButton label="I have read this" icon="check" isLoading={confirm.isPending} onPress={confirm.run} />;
  }
  if (!article.requiresConfirmation || !article.confirmedAt) return null;
  return <Notice tone="success">{joinDetails('You confirmed this', formatInstant(article.confirmedAt))}</Notice>;
}

function ArticleMenu({ article: { id, title, allowedActions } }: { article: Article }) {
  const setPublished = useSetArticlePublished(id);
  const deleteArticle = useDeleteArticle(id, goBack);

  async function confirmUnpublish() {
    const message = 'It moves to Drafts, and leaves each phone the next time it connects.';
    if (await requestConfirmation({ title: 'Unpublish this?', message, confirmLabel: 'Unpublish' }))
      setPublished.run(false);
  }

  async function confirmDelete() {
    const message = 'Its text, pictures and confirmations will be gone for good.';
    const isConfirmed = await requestConfirmation({
      title: 'Delete this draft?',
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteArticle.run();
  }

  return (
    <ActionMenu
      title={title}
      actions={[
        allowedActions.includes('edit') && {
          label: 'Edit',
          icon: 'edit',
          onPress: () => router.push(`/articles/${id}/edit`),
        },
        allowedActions.includes('unpublish') && {
          label: 'Unpublish',
          icon: 'visibility-off',
          onPress: confirmUnpublish,
        },
        allowedActions.includes('delete') && {
          label: 'Delete draft',
          icon: 'delete',
          isDestructive: true,
          onPress: confirmDelete,
        },
      ]}
    />
  );
}
