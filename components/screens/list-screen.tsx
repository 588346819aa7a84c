import { SPACING } from '@/constants/theme';
import { Column } from '../ui/stack';
import { QueryList, type QueryListProps } from './query-list';
import { ScreenFrame, ScreenTitle, useContentBottomPadding, type ScreenChrome } from './screen-frame';

/** A screen that is one list. `header` holds its search bar and filters, and scrolls with the title. */
export function ListScreen<Item extends { id: string }>(
  props: ScreenChrome & Omit<QueryListProps<Item>, 'bottomPadding'>,
) {
  const { query, renderItem, layout, getSectionTitle, empty, header, footer, ...chrome } = props;
  const bottomPadding = useContentBottomPadding(chrome);
  return (
    <ScreenFrame {...chrome}>
      <Column isFlexible style={{ paddingHorizontal: SPACING.gutter }}>
        <QueryList
          {...{ query, renderItem, layout, getSectionTitle, empty, footer, bottomPadding }}
          header={
            <>
              <ScreenTitle {...chrome} />
              {header}
            </>
          }
        />
      </Column>
    </ScreenFrame>
  );
}
