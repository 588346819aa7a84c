import { useState } from 'react';
import { useCalloutForm } from '@/hooks/callouts/use-callout-form';
import { useIsCalloutUnsaved, usePhotosWithUris } from '@/hooks/callouts/use-unsent-callouts';
import { useIsOnline } from '@/hooks/use-is-online';
import { MAX_PHOTO_COUNT, type CalloutFields } from '@/lib/callouts/local-callout';
import { ClientPickerField } from '../clients/client-picker-field';
import { SwitchField } from '../fields/switch-field';
import { TextField } from '../fields/text-field';
import { JobPickerField } from '../jobs/job-picker-field';
import { PhotoGrid } from '../photos/photo-grid';
import { PhotoSourceButtons } from '../photos/photo-source-buttons';
import { FormScreen } from '../screens/form-screen';
import { goBack } from '../screens/navigation-header';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { ListSection, SectionLabel } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { PhotoLabelOverlay } from './photo-label-overlay';
import { PhotoLabelSheet } from './photo-label-sheet';
import { StorageFullNotice } from './storage-full-notice';

interface CalloutFormProps {
  id: string;
  title: string;
  initialFields: CalloutFields;
}

export function CalloutForm({ id, title, initialFields }: CalloutFormProps) {
  const { form, callout, pickerOptions, ...actions } = useCalloutForm(id, initialFields, goBack);
  const { control } = form;
  const [isOnline, isUnsaved] = [useIsOnline(), useIsCalloutUnsaved(id)];
  const photos = usePhotosWithUris(callout?.photos ?? []);
  const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null);
  const selectedPhoto = photos.find((photo) => photo.id === selectedPhotoId);
  const savedNote = callout && !isUnsaved ? 'Draft saved on this phone' : undefined;

  return (
    <FormScreen
      title={title}
      form={form}
      savesDraft
      submitLabel="Submit callout"
      isSubmitDisabled={callout?.isPickerOpen}
      footerNote={callout?.isPickerOpen ? 'Adding photos…' : savedNote}
      headerRight={
        callout && <IconButton icon="delete-outline" label="Discard callout" onPress={actions.discardDraft} />
      }
    >
      <StorageFullNotice calloutId={id} />
      {callout?.failure && <Notice tone="danger">{callout.failure.message}</Notice>}
      {!isOnline && <Notice icon="cloud-off">No connection. We’ll send it when you’re back online.</Notice>}
      <ListSection>
        <ClientPickerField
          control={control}
          name="client"
          label="Client"
          allowsTypedName
          onPick={actions.fillFromClient}
        />
        <JobPickerField control={control} name="job" label="Job" onPick={actions.fillFromJob} />
        <SwitchField control={control} name="urgent" label="Urgent" icon="priority-high" />
      </ListSection>
      <TextField control={control} name="address" label="Address" kind="name" maxLength={300} />
      <TextField
        control={control}
        name="comments"
        label="Comments"
        kind="multiline"
        placeholder="What did you find, and what did you do?"
        maxLength={5000}
      />

      <SectionLabel>{`Photos · ${photos.length} of ${MAX_PHOTO_COUNT}`}</SectionLabel>
      {/* Above the grid, so that the buttons do not move as photos are added. */}
      <PhotoSourceButtons {...pickerOptions} />
      <PhotoGrid
        photos={photos}
        onPress={(photo) => setSelectedPhotoId(photo.id)}
        onRemove={actions.removePhoto}
        renderOverlay={(photo) => <PhotoLabelOverlay label={photo} />}
      />
      {photos.length > 0 && (
        <AppText variant="detail" color="secondaryText">
          Tap a photo to add a caption, or to tag it before or after.
        </AppText>
      )}
      {selectedPhoto && (
        <PhotoLabelSheet
          photo={selectedPhoto}
          savesAsTyped
          onSave={(label) => actions.labelPhoto(selectedPhoto.id, label)}
          onClose={() => setSelectedPhotoId(null)}
        />
      )}
    </FormScreen>
  );
}
