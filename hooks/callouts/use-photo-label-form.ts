import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import type { PhotoLabel } from '@/lib/callouts/local-callout';
import { useAppForm } from '../forms/use-app-form';

const labelFormSchema = z.object({ caption: z.string(), tag: z.enum(['before', 'after']).nullable() });

export interface PhotoLabelFormOptions {
  photo: PhotoLabel;
  onSave(label: PhotoLabel): Promise<unknown>;
  /** Also calls `onSave` at each change, for a photo that is still on the phone. */
  savesAsTyped?: boolean;
  onClose(): void;
}

export function usePhotoLabelForm({ photo, onSave, savesAsTyped, onClose }: PhotoLabelFormOptions) {
  const form = useAppForm({
    schema: labelFormSchema,
    defaultValues: { caption: photo.caption, tag: photo.tag },
    async onSubmit(label) {
      if (label.caption !== photo.caption || label.tag !== photo.tag) await onSave(label);
      onClose();
    },
  });

  const { subscribe } = form;
  const saveLabel = useEffectEvent(onSave);
  useEffect(() => {
    if (!savesAsTyped) return;
    return subscribe({ formState: { values: true }, callback: ({ values }) => void saveLabel(values) });
  }, [subscribe, savesAsTyped]);
  return form;
}
