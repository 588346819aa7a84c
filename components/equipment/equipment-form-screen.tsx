import { useWatch } from 'react-hook-form';
import { useCatalog, useEquipment } from '@/hooks/equipment/use-equipment';
import { useEquipmentForm } from '@/hooks/equipment/use-equipment-form';
import type { Schemas } from '@/lib/api/types';
import { listCategories } from '@/lib/equipment/catalog';
import { PhotoField } from '../fields/photo-field';
import { TextField } from '../fields/text-field';
import { FormScreen } from '../screens/form-screen';
import { goBack } from '../screens/navigation-header';
import { RecordLoader } from '../screens/record-loader';
import { FilterChips } from '../ui/filter-chips';

export function EditEquipmentScreen({ id }: { id: string }) {
  return (
    <RecordLoader query={useEquipment(id)}>{(equipment) => <EquipmentFormScreen equipment={equipment} />}</RecordLoader>
  );
}

export function EquipmentFormScreen({ equipment }: { equipment?: Schemas['EquipmentDetail'] }) {
  const { form, progressById } = useEquipmentForm(equipment, goBack);
  const { control } = form;
  const category = useWatch({ control, name: 'category' });
  const categories = listCategories(useCatalog().data ?? []);

  return (
    <FormScreen
      title={equipment ? 'Edit item' : 'New item'}
      form={form}
      submitLabel={equipment ? 'Save item' : 'Add to catalog'}
    >
      <TextField control={control} name="name" label="Name" placeholder="Such as “Roof ladder, 6 m”" maxLength={200} />
      <TextField
        control={control}
        name="reference"
        label="Reference"
        kind="code"
        placeholder="The number marked on the item"
        maxLength={50}
      />
      <TextField
        control={control}
        name="category"
        label="Category"
        placeholder={categories.length > 0 ? 'Pick one below or add your own' : 'Such as “Ladders”'}
        maxLength={50}
      />
      {categories.length > 0 && (
        <FilterChips
          label="Categories in use"
          options={categories.map(({ name }) => ({ value: name, label: name }))}
          value={category}
          onChange={(name) => form.setValue('category', name, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      <PhotoField form={form} name="photos" label="Photo" maxCount={1} progressById={progressById} />
    </FormScreen>
  );
}
