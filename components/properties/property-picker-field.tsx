import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { usePropertySearch } from '@/hooks/properties/use-properties';
import type { Schemas } from '@/lib/api/types';
import { RecordPickerField, RecordSheet, type PickerControls } from '../directory/record-picker-field';
import type { FieldProps } from '../fields/field';
import { PropertyListItem } from './property-list-item';

interface PropertyPickerOptions {
  /** Called with the picked property, to fill other fields. */
  onPick?(property: Schemas['Property']): void;
}

/** The value is `{ id, name }` or null. */
export function PropertyPickerField<Values extends FieldValues, Output extends FieldValues>({
  onPick,
  ...props
}: FieldProps<Values, Output> & PropertyPickerOptions) {
  return (
    <RecordPickerField
      {...props}
      icon="roofing"
      renderSheet={(controls) => <PropertySheet {...controls} onPick={onPick} />}
    />
  );
}

function PropertySheet({ onPick, ...controls }: PickerControls & PropertyPickerOptions) {
  const [searchText, setSearchText] = useState('');
  const query = usePropertySearch(searchText);

  function pickProperty(property: Schemas['Property']) {
    controls.onSelect({ id: property.id, name: property.label });
    onPick?.(property);
  }

  return (
    <RecordSheet
      {...controls}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={query}
      renderItem={(property) => (
        <PropertyListItem property={property} trailing={null} onPress={() => pickProperty(property)} />
      )}
    />
  );
}
