import { useController, useFormState } from 'react-hook-form';
import { RADII } from '@/constants/theme';
import { usePhotoLabelForm, type PhotoLabelFormOptions } from '@/hooks/callouts/use-photo-label-form';
import { createThemedStyles } from '@/hooks/use-theme';
import { PHOTO_TAG_LABELS, type PhotoLabel } from '@/lib/callouts/local-callout';
import { FormError } from '../fields/form-error';
import { SubmitButton } from '../fields/submit-button';
import { TextField } from '../fields/text-field';
import { PhotoImage, type DisplayPhoto } from '../photos/photo-image';
import { ModalSheet } from '../ui/modal-sheet';
import { toOptions } from '../ui/options';
import { SegmentSelector } from '../ui/segment-selector';

const TAG_OPTIONS = toOptions({ none: 'No tag', ...PHOTO_TAG_LABELS });

interface PhotoLabelSheetProps extends PhotoLabelFormOptions {
  photo: DisplayPhoto & PhotoLabel;
}

/** Open while it is mounted. Closing it saves, unless saving has just failed. */
export function PhotoLabelSheet(props: PhotoLabelSheetProps) {
  const styles = useStyles();
  const form = usePhotoLabelForm(props);
  const { field: tagField } = useController({ control: form.control, name: 'tag' });
  const hasFailed = Object.keys(useFormState({ control: form.control }).errors).length > 0;

  return (
    <ModalSheet isVisible title="Caption and tag" onClose={hasFailed ? props.onClose : () => void form.submit()}>
      <TextField
        control={form.control}
        name="caption"
        label="Caption"
        placeholder="What does it show?"
        maxLength={200}
        enterKeyHint="done"
        onSubmitEditing={() => void form.submit()}
      />
      <SegmentSelector
        label="Tag"
        options={TAG_OPTIONS}
        value={tagField.value ?? 'none'}
        onChange={(tag) => tagField.onChange(tag === 'none' ? null : tag)}
      />
      <PhotoImage photo={props.photo} contentFit="contain" style={styles.photo} />
      <FormError control={form.control} />
      <SubmitButton form={form} label="Done" />
    </ModalSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { width: '100%', aspectRatio: 16 / 9, borderRadius: RADII.card, backgroundColor: colors.controlFill },
}));
