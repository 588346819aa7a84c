import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useClientSearch } from '@/hooks/clients/use-clients';
import type { Schemas } from '@/lib/api/types';
import { FieldRow, type FieldProps } from '../fields/field';
import { SearchSheet } from '../fields/search-sheet';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { ClientListItem } from './client-list-item';

/** The field's value, or null. `id` is null for a typed name. */
export interface ClientSelection {
  id: string | null;
  name: string;
}

interface ClientPickerOptions {
  isOptional?: boolean;
  /** Offers the search text as a client that is not in the directory. */
  allowsTypedName?: boolean;
  /** Called with a client picked from the directory, to fill other fields. */
  onPick?(client: Schemas['Client']): void;
}

export function ClientPickerField<Values extends FieldValues, Output extends FieldValues>({
  control,
  name,
  label,
  ...options
}: FieldProps<Values, Output> & ClientPickerOptions) {
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const selection: ClientSelection | null = field.value;

  function handleSelect(nextSelection: ClientSelection | null) {
    field.onChange(nextSelection);
    setIsOpen(false);
  }

  return (
    <>
      <FieldRow
        icon="person"
        label={label}
        value={selection?.name ?? (options.isOptional ? 'None' : 'Choose')}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ClientSheet {...options} title={label} onSelect={handleSelect} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface ClientSheetProps extends ClientPickerOptions {
  title: string;
  onSelect(selection: ClientSelection | null): void;
  onClose(): void;
}

function ClientSheet({ isOptional, allowsTypedName, onPick, onSelect, ...sheetProps }: ClientSheetProps) {
  const [searchText, setSearchText] = useState('');
  const query = useClientSearch(searchText);
  const typedName = searchText.trim();

  function pickClient(client: Schemas['Client']) {
    onSelect({ id: client.id, name: client.name });
    onPick?.(client);
  }

  return (
    <SearchSheet
      {...sheetProps}
      placeholder={allowsTypedName ? 'Search or type a name' : 'Name, city or phone'}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={query}
      header={
        <ListSection>
          {allowsTypedName && typedName !== '' && (
            <ListItem
              icon="edit"
              color="accent"
              label={`Use “${typedName}”`}
              trailing={null}
              onPress={() => onSelect({ id: null, name: typedName })}
            />
          )}
          {isOptional && typedName === '' && (
            <ListItem icon="block" label="No client" trailing={null} onPress={() => onSelect(null)} />
          )}
        </ListSection>
      }
      renderItem={(client) => <ClientListItem client={client} trailing={null} onPress={() => pickClient(client)} />}
    />
  );
}
