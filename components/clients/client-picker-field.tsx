import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useClientSearch } from '@/hooks/clients/use-clients';
import type { Schemas } from '@/lib/api/types';
import { DIRECTORY_SEARCH_PLACEHOLDER, RecordPickerField, type PickerControls } from '../directory/record-picker-field';
import type { FieldProps } from '../fields/field';
import { SearchSheet } from '../fields/search-sheet';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { ClientListItem } from './client-list-item';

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
  return (
    <RecordPickerField
      control={control}
      name={name}
      label={label}
      icon="person"
      emptyText={options.isOptional ? 'None' : 'Choose'}
      renderSheet={(controls) => <ClientSheet {...controls} {...options} />}
    />
  );
}

function ClientSheet({
  isOptional,
  allowsTypedName,
  onPick,
  onSelect,
  ...sheetProps
}: PickerControls & ClientPickerOptions) {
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
      placeholder={allowsTypedName ? 'Search or type a name' : DIRECTORY_SEARCH_PLACEHOLDER}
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
