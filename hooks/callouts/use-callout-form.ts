import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { z } from 'zod';
import type { Schemas } from '@/lib/api/types';
import { calloutFieldsSchema, isEditable, type CalloutFields } from '@/lib/callouts/local-callout';
import { getJobFields } from '@/lib/callouts/fields';
import { useCalloutStore } from '@/stores/callout-store';
import { showSnackbar } from '@/stores/feedback-store';
import { useAppForm } from '../forms/use-app-form';
import { useIsOnline } from '../use-is-online';
import type { CalloutPhotoOptions } from './use-callout-photos';
import { useCalloutOutbox, useDiscardCallout, useUnsentCallout } from './use-unsent-callouts';

const calloutFormSchema = calloutFieldsSchema.extend({
  client: calloutFieldsSchema.shape.client.refine(Boolean, 'Choose a client or type a name.'),
  address: z.string().trim().min(1, 'Enter an address.'),
});

/** A form that stores its callout on the phone at each change. `onClose` follows a submit or a discard. */
export function useCalloutForm(id: string, initialFields: CalloutFields, onClose: () => void) {
  const { drafts, queue } = useCalloutOutbox();
  const [callout, isOnline, discardCallout] = [useUnsentCallout(id), useIsOnline(), useDiscardCallout()];
  const [isNew] = useState(callout === undefined);
  // The screen stays mounted while it slides away, and a late change must not create the draft again.
  const isClosedRef = useRef(false);

  function closeForm(): void {
    if (isClosedRef.current) return;
    isClosedRef.current = true;
    onClose();
  }
  useOnCalloutClosed(id, isNew, closeForm);

  const form = useAppForm({
    schema: calloutFormSchema,
    defaultValues: initialFields,
    async onSubmit(fields) {
      if (isClosedRef.current) return;
      await drafts.saveFields(id, fields);
      const isSaved = await queue.submitCallout(id);
      if (!isSaved)
        showSnackbar('This phone’s storage is full. Keep the app open until the callout is sent.', 'danger');
      else if (isOnline) showSnackbar('Callout saved. Sending it now.');
      else showSnackbar('Callout saved. We’ll send it when you’re back online.');
      closeForm();
    },
  });

  const { subscribe, getValues, setValue } = form;
  useEffect(() => {
    let savedJson = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (json === savedJson || isClosedRef.current) return;
        savedJson = json;
        void drafts.saveFields(id, calloutFieldsSchema.parse(values));
      },
    });
  }, [subscribe, getValues, drafts, id]);

  // An address that a pick filled in follows the next pick; one that was typed stays.
  const suggestedAddressRef = useRef(isNew ? initialFields.address : '');
  function suggestAddress(address: string): void {
    if (!['', suggestedAddressRef.current].includes(getValues('address').trim())) return;
    suggestedAddressRef.current = address;
    setValue('address', address, { shouldValidate: true });
  }

  const photoOptions: CalloutPhotoOptions = {
    saveDraft: () => drafts.saveFields(id, calloutFieldsSchema.parse(getValues())),
    isUntouched: () => isNew && JSON.stringify(getValues()) === JSON.stringify(initialFields),
  };

  return {
    form,
    callout,
    photoOptions,
    fillFromClient: (client: Schemas['Client']) => suggestAddress(client.fullAddress),
    fillFromJob(job: Schemas['Job']): void {
      const { client, address } = getJobFields(job);
      if (job.clientId || !getValues('client')) setValue('client', client, { shouldValidate: true });
      suggestAddress(address);
    },
    async discardDraft(): Promise<void> {
      if (callout && (await discardCallout(callout))) closeForm();
    },
  };
}

/**
 * A double tap opens two forms for one callout. Once one has submitted or discarded it, the other would recreate it
 * without photos, and submitting that would remove them from the server.
 */
function useOnCalloutClosed(id: string, isNew: boolean, onClosed: () => void): void {
  const [isClosed, setIsClosed] = useState(false);
  // A subscription sees the `pending` state even if the callout is sent before this screen renders again.
  useEffect(
    () =>
      useCalloutStore.subscribe(({ callouts }) => {
        const callout = callouts.find((candidate) => candidate.id === id);
        if (callout ? !isEditable(callout) : !isNew) setIsClosed(true);
      }),
    [id, isNew],
  );

  const isFocused = useIsFocused();
  const handleClosed = useEffectEvent(onClosed);
  useEffect(() => {
    if (isClosed && isFocused) handleClosed();
  }, [isClosed, isFocused]);
}
