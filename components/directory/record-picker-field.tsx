import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { IconName } from '@/constants/icons';
import type { RecordSelection } from '@/lib/directory/form-fields';
import { FieldRow, type FieldProps } from '../fields/field';
import { SearchSheet } from '../fields/search-sheet';
import type { ListQuery } from '../screens/query-list';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';

export const DIRECTORY_SEARCH_PLACEHOLDER = 'Name, city or phone';

export interface PickerControls {
  title: string;
  onSelect(selection: RecordSelection): void;
  onClose(): void;
}

/** An optional link to a record. The value is `{ id, name }` or null. The sheet is mounted only while it is open. */
export function RecordPickerField<Values extends FieldValues, Output extends FieldValues>({
  control,
  name,
  label,
  icon,
  renderSheet,
}: FieldProps<Values, Output> & { icon: IconName; renderSheet(controls: PickerControls): ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const selection: RecordSelection = field.value;

  function handleSelect(nextSelection: RecordSelection) {
    field.onChange(nextSelection);
    setIsOpen(false);
  }

  return (
    <>
      <FieldRow
        icon={icon}
        label={label}
        value={selection?.name ?? 'None'}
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
