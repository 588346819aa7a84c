import { useState } from 'react';
import { z } from 'zod';
import { useAppForm } from '@/hooks/forms/use-app-form';
import { useAddGroupMembers, useRenameGroup } from '@/hooks/messages/use-conversations';
import { getErrorMessage } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import type { Conversation } from '@/lib/messages/thread';
import { formatCount } from '@/lib/text';
import { EmployeePickerSheet } from '../employees/employee-picker';
import { FormError } from '../fields/form-error';
import { SubmitButton } from '../fields/submit-button';
import { AppButton } from '../ui/app-button';
import { ModalSheet } from '../ui/modal-sheet';
import { Notice } from '../ui/notice';
import { GroupNameField, groupNameSchema } from './group-name-field';

const renameFormSchema = z.object({ title: groupNameSchema });

/** Each sheet is open while it is mounted. */
interface GroupSheetProps {
  group: Conversation;
  onClose(): void;
}

export function RenameGroupSheet({ group, onClose }: GroupSheetProps) {
  const renaming = useRenameGroup(group.id);
  const form = useAppForm({
    schema: renameFormSchema,
    defaultValues: { title: group.title ?? '' },
    onSubmit: (values) => renaming.mutateAsync(values).then(onClose),
  });
  return (
    <ModalSheet isVisible title="Rename group" onClose={onClose}>
      <GroupNameField control={form.control} name="title" />
      <FormError control={form.control} />
      <SubmitButton form={form} label="Save name" />
    </ModalSheet>
  );
}

export function AddMembersSheet({ group, onClose }: GroupSheetProps) {
  const [selection, setSelection] = useState<Schemas['EmployeeSummary'][]>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const adding = useAddGroupMembers(group.id);

  function addSelectedMembers() {
    adding.mutateAsync(selection.map(({ id }) => id)).then(onClose, (error) => setErrorMessage(getErrorMessage(error)));
  }

  return (
    <EmployeePickerSheet
      title="Add members"
      selection={selection}
      onChange={setSelection}
      isListed={({ id }) => !group.memberIds.includes(id)}
      onClose={onClose}
      footer={
        <>
          {errorMessage !== null && <Notice tone="danger">{errorMessage}</Notice>}
          <AppButton
            label={selection.length === 0 ? 'Add colleagues' : `Add ${formatCount(selection.length, 'colleague')}`}
            isDisabled={selection.length === 0}
            isLoading={adding.isPending}
            onPress={addSelectedMembers}
          />
        </>
      }
    />
  );
}
