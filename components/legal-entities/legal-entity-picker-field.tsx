import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLegalEntitySearch } from '@/hooks/legal-entities/use-legal-entities';
import { RecordPickerField, RecordSheet, type PickerControls } from '../directory/record-picker-field';
import type { FieldProps } from '../fields/field';
import { LegalEntityListItem } from './legal-entity-list-item';

/** The value is `{ id, name }` or null. */
export function LegalEntityPickerField<Values extends FieldValues, Output extends FieldValues>(
  props: FieldProps<Values, Output>,
) {
  return (
    <RecordPickerField
      {...props}
      icon="account-balance"
      renderSheet={(controls) => <LegalEntitySheet {...controls} />}
    />
  );
}

function LegalEntitySheet(controls: PickerControls) {
  const [searchText, setSearchText] = useState('');
  return (
    <RecordSheet
      {...controls}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={useLegalEntitySearch(searchText)}
      renderItem={(legalEntity) => (
        <LegalEntityListItem
          legalEntity={legalEntity}
          trailing={null}
          onPress={() => controls.onSelect({ id: legalEntity.id, name: legalEntity.name })}
        />
      )}
    />
  );
}
