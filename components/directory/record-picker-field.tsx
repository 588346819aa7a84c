import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { IconName } from '@/constants/icons';
import { FieldRow, type FieldProps } from '../fields/field';
import { SearchSheet } from '../fields/search-sheet';
import type { ListQuery } from '../screens/query-list';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';

export const DIRECTORY_SEARCH_PLACEHOLDER = 'Name, city or phone';

/** The value of a picker, or null. `id` is null for a typed name. */
interface PickerSelection {
  id: string | null;
  name: string;
}

export interface PickerControls {
  title: string;
  onSelect(selection: PickerSelection | null): void;
  onClose(): void;
}

interface RecordPickerOptions {
  icon: IconName;
  /** Shown while the value is null. */
  emptyText?: string;
  renderSheet(controls: PickerControls): ReactNode;
}

/** A link to a record. The sheet is mounted only while it is open. */
export function RecordPickerField<Values extends FieldValues, Output extends FieldValues>({
  control,
  name,
  label,
  icon,
  emptyText = 'None',
  renderSheet,
}: FieldProps<Values, Output> & RecordPickerOptions) {
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const selection: PickerSelection | null = field.value;

  function handleSelect(nextSelection: PickerSelection | null) {
    field.onChange(nextSelection);
    setIsOpen(false);
  }

  return (
    <>
      <FieldRow
        icon={icon}
        label={label}
        value={selection?.name ?? emptyText}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderSheet({ title: label, onSelect: handleSelect, onClose: () => setIsOpen(false) })}
    </>
  );
}

interface RecordSheetProps<Item> extends PickerControls {
  searchText: string;
  onSearchTextChange(searchText: string): void;
  query: ListQuery<Item>;
  renderItem(item: Item): ReactElement;
}

export function RecordSheet<Item extends { id: string }>({ onSelect, ...props }: RecordSheetProps<Item>) {
  return (
    <SearchSheet
      {...props}
      placeholder={DIRECTORY_SEARCH_PLACEHOLDER}
      header={
        <ListSection>
          {props.searchText === '' && (
            <ListItem
              icon="block"
              label={`No ${props.title.toLowerCase()}`}
              trailing={null}
              onPress={() => onSelect(null)}
            />
          )}
        </ListSection>
      }
    />
  );
}
