import { Fragment, useState, type ReactElement } from 'react';
import { QueryContent } from '../screens/query-content';
import type { ListQuery } from '../screens/query-list';
import { AppButton } from '../ui/app-button';
import { ListItem } from '../ui/list-item';
import { ListSection, SectionLabel } from '../ui/list-section';
import { Column } from '../ui/stack';

const INITIAL_ITEM_COUNT = 3;
const ITEM_COUNT_STEP = 20;

interface RelatedSectionProps<Item> {
  title: string;
  query: ListQuery<Item>;
  emptyText: string;
  renderItem(item: Item): ReactElement;
  /** The items draw their own card. */
  hasCards?: boolean;
}

/** The first records of a list on a profile, with a button that shows more. */
export function RelatedSection<Item extends { id: string }>({
  title,
  query,
  emptyText,
  renderItem,
  hasCards,
}: RelatedSectionProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);

  function showMoreItems(loadedCount: number) {
    const nextCount = visibleCount + ITEM_COUNT_STEP;
    setVisibleCount(nextCount);
    if (query.hasNextPage && nextCount > loadedCount) query.fetchNextPage?.();
  }

  function renderItems(items: readonly Item[]) {
    if (items.length === 0)
      return (
        <ListSection>
          <ListItem label={emptyText} color="secondaryText" />
        </ListSection>
      );
    const rows = items.slice(0, visibleCount).map((item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>);
    return (
      <>
        {hasCards ? rows : <ListSection>{rows}</ListSection>}
        {(items.length > visibleCount || query.hasNextPage) && (
          <AppButton
            label={`Show more ${title.toLowerCase()}`}
            variant="text"
            isLoading={query.isFetchingNextPage}
            onPress={() => showMoreItems(items.length)}
          />
        )}
      </>
    );
  }

  return (
    <Column gap="sm">
      <SectionLabel>{title}</SectionLabel>
      <QueryContent query={query} skeletonRowCount={1}>
        {renderItems}
      </QueryContent>
    </Column>
  );
}
