import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useFormatters, useTimeZone } from '@/hooks/use-calendar';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { Schemas } from '@/lib/api/types';
import type { ArticleSummary } from '@/lib/articles/library-files';
import { needsConfirmation } from '@/lib/articles/sections';
import { toLocalDate } from '@/lib/dates/time-zone';
import { composeEmail, dialPhoneNumber } from '@/services/links';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { IconTile } from '../ui/icon-tile';
import { ListItem, type ListItemProps } from '../ui/list-item';
import { Column, Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';
import { ArticleThumbnail } from './article-image';

export const SECTION_APPEARANCES: Record<Schemas['ArticleSection'], { icon: IconName; tone: Tone }> = {
  news: { icon: 'campaign', tone: 'success' },
  infographic: { icon: 'image', tone: 'accent' },
  process: { icon: 'checklist', tone: 'info' },
  contact: { icon: 'contact-phone', tone: 'accent' },
};

function openArticle(id: string): void {
  router.push(`/articles/${id}`);
}

interface ArticlePreviewItemProps extends Pick<ListItemProps, 'action' | 'children'> {
  article: Schemas['ArticlePreview'];
  section: Schemas['ArticleSection'];
}

export function ArticlePreviewItem({ article, section, children, action }: ArticlePreviewItemProps) {
  const { id, title, excerpt, imageUrl } = article;
  const isLargeText = useIsLargeText();
  const picture = imageUrl ? (
    <ArticleThumbnail url={imageUrl} style={styles.thumbnail} />
  ) : (
    <IconTile {...SECTION_APPEARANCES[section]} />
  );
  return (
    <ListItem
      leading={!isLargeText && picture}
      label={title}
      description=""
      action={action}
      onPress={() => openArticle(id)}
    >
      {excerpt !== '' && (
        <AppText variant="detail" color="secondaryText" numberOfLines={2}>
          {excerpt}
        </AppText>
      )}
      {children}
    </ListItem>
  );
}

export function ArticleListItem({ article }: { article: ArticleSummary }) {
  const { section, title, phone, email, confirmedAt, requiresConfirmation } = article;
  const contactActions = section === 'contact' && (
    <Row gap="xs">
      {email !== '' && <IconButton icon="mail" label={`E-mail ${title}`} onPress={() => void composeEmail(email)} />}
      {phone !== '' && <IconButton icon="call" label={`Call ${title}`} onPress={() => void dialPhoneNumber(phone)} />}
    </Row>
  );
  return (
    <ArticlePreviewItem article={article} section={section} action={contactActions}>
      {needsConfirmation(article) && <StatusTag label="Read and confirm" tone="warning" />}
      {requiresConfirmation && confirmedAt !== null && <StatusTag label="Confirmed" tone="success" icon="check" />}
    </ArticlePreviewItem>
  );
}

/** News or an infographic, under its picture. */
export function ArticleCard({ article }: { article: ArticleSummary }) {
  const [{ formatDay }, timeZone] = [useFormatters(), useTimeZone()];
  const { id, section, title, excerpt, imageUrl, publishedAt, updatedAt } = article;
  return (
    <Card onPress={() => openArticle(id)} style={styles.card}>
      {imageUrl !== null && (
        <ArticleThumbnail url={imageUrl} style={section === 'infographic' ? styles.poster : styles.cover} />
      )}
      <Column gap="xs" style={styles.cardTexts}>
        <AppText variant="detail" color="secondaryText">
          {formatDay(toLocalDate(publishedAt ?? updatedAt, timeZone))}
        </AppText>
        <AppText variant="cardTitle">{title}</AppText>
        {excerpt !== '' && (
          <AppText variant="secondary" color="secondaryText" numberOfLines={3}>
            {excerpt}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: RADII.button },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  cover: { aspectRatio: 2 },
  poster: { aspectRatio: 4 / 5 },
  cardTexts: { padding: SPACING.lg },
});
