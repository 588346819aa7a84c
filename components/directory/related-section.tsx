import { Fragment, useState, type ReactElement } from 'react';
import { QueryContent } from '../screens/query-content';
import type { ListQuery } from '../screens/query-list';
import { ListItem } from '../ui/list-item';
import { ListSection, SectionLabel } from '../ui/list-section';
import { Column } from '../ui/stack';

const INITIAL_ITEM_COUNT = 3;
const ITEM_COUNT_STEP = 20;

interface RelatedSectionProps<Item> {
  title: string;
  query: ListQuery<Item>;
  renderItem(item: Item): ReactElement;
  /** The items draw their own card. */
  hasCards?: boolean;
  /** A last row that starts a new record. */
  addAction?: { label: string; onPress(): void } | false;
}

/** The first records of a list on a profile, with a row that shows more. */
export function RelatedSection<Item extends { id: string }>({
  title,
  query,
  renderItem,
  hasCards,
  addAction,
}: RelatedSectionProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);

  function showMoreItems(loadedCount: number) {
    const nextCount = visibleCount + ITEM_COUNT_STEP;
    setVisibleCount(nextCount);
    if (query.hasNextPage && nextCount > loadedCount) query.fetchNextPage?.();
  }

  function renderItems(items: readonly Item[]) {
    const rows = items.slice(0, visibleCount).map((item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>);
    return (
      <>
        {hasCards && rows}
        <ListSection>
          {!hasCards && rows}
          {items.length === 0 && !addAction && (
            <ListItem label={`No ${title.toLowerCase()} yet`} color="secondaryText" />
          )}
          {(items.length > visibleCount || query.hasNextPage) && (
            <ListItem
              icon="expand-more"
              label={`Show more ${title.toLowerCase()}`}
              trailing={null}
              isDisabled={query.isFetchingNextPage}
              onPress={() => showMoreItems(items.length)}
            />
          )}
          {addAction && <ListItem icon="add" color="accent" trailing={null} {...addAction} />}
        </ListSection>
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
