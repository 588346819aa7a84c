import { useCalloutForm } from '@/hooks/callouts/use-callout-form';
import { useIsCalloutUnsaved } from '@/hooks/callouts/use-unsent-callouts';
import { useIsOnline } from '@/hooks/use-is-online';
import type { CalloutFields } from '@/lib/callouts/local-callout';
import { ClientPickerField } from '../clients/client-picker-field';
import { SwitchField } from '../fields/switch-field';
import { TextField } from '../fields/text-field';
import { JobPickerField } from '../jobs/job-picker-field';
import { describePhotoBlocker } from '../photos/failed-photos-notice';
import { FormScreen } from '../screens/form-screen';
import { goBack } from '../screens/navigation-header';
import { IconButton } from '../ui/icon-button';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { CalloutPhotoEditor } from './callout-photo-editor';
import { StorageFullNotice } from './storage-full-notice';

interface CalloutFormProps {
  id: string;
  title: string;
  initialFields: CalloutFields;
}

export function CalloutForm({ id, title, initialFields }: CalloutFormProps) {
  const { form, callout, photoOptions, ...actions } = useCalloutForm(id, initialFields, goBack);
  const { control } = form;
  const [isOnline, isUnsaved] = [useIsOnline(), useIsCalloutUnsaved(id)];
  const submitBlocker = callout && describePhotoBlocker(callout.isPickerOpen, callout.pickedPhotos.length);
  const savedNote = callout && !isUnsaved ? 'Draft saved on this phone' : undefined;

  return (
    <FormScreen
      title={title}
      form={form}
      savesDraft
      submitLabel="Submit callout"
      isSubmitDisabled={submitBlocker !== undefined}
      footerNote={submitBlocker ?? savedNote}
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
      <TextField
        control={control}
        name="address"
        label="Address"
        kind="name"
        placeholder="Street and town"
        maxLength={300}
      />
      <TextField
        control={control}
        name="comments"
        label="Comments"
        kind="multiline"
        placeholder="What did you find, and what did you do?"
        maxLength={5000}
      />
      <CalloutPhotoEditor calloutId={id} {...photoOptions} />
    </FormScreen>
  );
}
