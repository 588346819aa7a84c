import { randomUUID } from 'expo-crypto';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import type { AppForm } from '@/hooks/forms/use-app-form';
import { useSubmitBlocker } from '@/hooks/forms/use-submit-blocker';
import type { FormPhoto } from '@/hooks/photos/form-photos';
import { usePhotoPicker } from '@/hooks/photos/use-photo-picker';
import { describePhotoBlocker, FailedPhotosNotice } from '../photos/failed-photos-notice';
import { PhotoGrid } from '../photos/photo-grid';
import { PhotoSourceButtons } from '../photos/photo-source-buttons';
import { SectionLabel } from '../ui/list-section';
import { FieldErrorText } from './field';

interface PhotoFieldProps<Values extends FieldValues, Output extends FieldValues> {
  form: AppForm<Values, Output>;
  /** A value of `formPhotosSchema`; the form uploads it with `uploadFormPhotos`. */
  name: FieldPath<Values>;
  label: string;
  /** With 1, a new photo replaces the current one. */
  maxCount: number;
  progressById?: Record<string, number | undefined>;
}

/** Photos of a form that needs a connection to save. */
export function PhotoField<Values extends FieldValues, Output extends FieldValues>({
  form,
  name,
  label,
  maxCount,
  progressById,
}: PhotoFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const photos: FormPhoto[] = field.value;
  const isSingle = maxCount === 1;

  function addPhoto({ uri }: { uri: string }) {
    const currentPhotos: FormPhoto[] = isSingle ? [] : form.getValues(name);
    field.onChange([...currentPhotos, { id: randomUUID(), localUri: uri }]);
  }

  const remainingCount = isSingle ? 1 : maxCount - photos.length;
  const { failedPhotos, ...source } = usePhotoPicker({ remainingCount, onPhoto: addPhoto });
  useSubmitBlocker(describePhotoBlocker(source.activeSource !== null, failedPhotos.count));

  return (
    <>
      <SectionLabel>{isSingle ? label : `${label} · ${photos.length} of ${maxCount}`}</SectionLabel>
      <PhotoGrid
        photos={photos}
        progressById={progressById}
        onRemove={(photo) => field.onChange(photos.filter(({ id }) => id !== photo.id))}
      />
      <FieldErrorText message={fieldState.error?.message} />
      <PhotoSourceButtons source={source} isDisabled={remainingCount <= 0} />
      <FailedPhotosNotice failedPhotos={failedPhotos} />
    </>
  );
}
