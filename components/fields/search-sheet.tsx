import type { ReactElement, ReactNode } from 'react';
import { QueryList, type ListQuery } from '../screens/query-list';
import { NO_MATCHES } from '../ui/empty-view';
import { ModalSheet } from '../ui/modal-sheet';
import { SearchBar } from '../ui/search-bar';

interface SearchSheetProps<Item> {
  title: string;
  placeholder: string;
  searchText: string;
  onSearchTextChange(searchText: string): void;
  query: ListQuery<Item>;
  renderItem(item: Item): ReactElement;
  /** Rows above the results, such as "No client". */
  header?: ReactNode;
  footer?: ReactNode;
  onClose(): void;
}

/** The sheet of a picker over a searchable list. It is open while it is mounted. */
export function SearchSheet<Item extends { id: string }>({
  title,
  placeholder,
  searchText,
  onSearchTextChange,
  footer,
  onClose,
  ...listProps
}: SearchSheetProps<Item>) {
  return (
    <ModalSheet isVisible isFullHeight title={title} onClose={onClose}>
      <SearchBar value={searchText} placeholder={placeholder} onChange={onSearchTextChange} />
      <QueryList {...listProps} empty={NO_MATCHES} />
      {footer}
    </ModalSheet>
  );
}
