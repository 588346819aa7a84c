import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { EmptyView, type EmptyViewProps } from '../ui/empty-view';
import { SectionLabel, Separator } from '../ui/list-section';
import { OfflineBanner } from '../ui/offline-banner';
import { SkeletonList } from '../ui/skeleton-list';
import { Column } from '../ui/stack';
import { getVisibleData, QueryPlaceholder, type ScreenQuery } from './query-content';
import { useRefreshControl } from './use-refresh-control';

/** The rows stay mounted within this many screen heights, centred on the visible one. */
const WINDOW_SIZE = 5;

export interface ListQuery<Item> extends ScreenQuery<readonly Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
}

export interface QueryListProps<Item> {
  query: ListQuery<Item>;
  renderItem(item: Item): ReactElement;
  /** `grouped` puts ListItem rows on one card. `cards` spaces out items that draw their own card. */
  layout?: 'grouped' | 'cards';
  /** A label starts each run of items with the same title. */
  getSectionTitle?(item: Item): string;
  empty: EmptyViewProps;
  header?: ReactNode;
  footer?: ReactNode;
  bottomPadding?: number;
}

/** A virtualized list with its loading, empty, error and offline states, pull to refresh and paging. */
export function QueryList<Item extends { id: string }>({
  query,
  renderItem,
  layout = 'grouped',
  getSectionTitle,
  empty,
  header,
  footer,
  bottomPadding = 0,
}: QueryListProps<Item>) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(() => query.refetch());
  const items = getVisibleData(query);

  function isSameSection(item: Item, neighbour: Item | undefined): boolean {
    return neighbour !== undefined && getSectionTitle?.(item) === getSectionTitle?.(neighbour);
  }

  function renderRow({ item, index }: { item: Item; index: number }) {
    const isFirst = !isSameSection(item, items?.[index - 1]);
    const isLast = !isSameSection(item, items?.[index + 1]);
    const isGrouped = layout === 'grouped';
    return (
      <Column gap="sm">
        {isFirst && getSectionTitle && <SectionLabel>{getSectionTitle(item)}</SectionLabel>}
        <View style={isGrouped ? [styles.row, isFirst && styles.firstRow, isLast && styles.lastRow] : styles.card}>
          {isGrouped && !isFirst && <Separator />}
          {renderItem(item)}
        </View>
      </Column>
    );
  }

  return (
    <View style={styles.container}>
      {/* FlashList 2.0–2.3 throws "index out of bounds, not enough layouts" on some filtered lists (Shopify/flash-list#2440). */}
      <FlatList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderRow}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            {header}
            {items && <OfflineBanner query={query} />}
          </Column>
        }
        ListEmptyComponent={items ? <EmptyView {...empty} /> : <QueryPlaceholder query={query} />}
        ListFooterComponent={query.isFetchingNextPage ? <SkeletonList rowCount={1} /> : <>{footer}</>}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage?.()}
        onEndReachedThreshold={1}
        windowSize={WINDOW_SIZE}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom: bottomPadding }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, marginHorizontal: -SPACING.gutter },
  header: { paddingBottom: SPACING.md },
  card: { marginBottom: SPACING.md },
  row: { overflow: 'hidden', backgroundColor: colors.cardFill },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card, marginBottom: SPACING.md },
}));
