import { z } from 'zod';
import { useAccount } from '@/hooks/auth/use-account';
import { useAppForm } from '@/hooks/forms/use-app-form';
import { useOpenConversation } from '@/hooks/messages/use-conversations';
import { EmployeePickerField } from '../employees/employee-picker';
import { FormScreen } from '../screens/form-screen';
import { ListSection } from '../ui/list-section';
import { GroupNameField, groupNameSchema } from './group-name-field';

const groupFormSchema = z.object({
  title: groupNameSchema,
  members: z.array(z.object({ id: z.string() })).min(1, 'Choose at least one colleague.'),
});

export function NewGroupScreen() {
  const employeeId = useAccount().profile.id;
  const opening = useOpenConversation('replace');
  const form = useAppForm({
    schema: groupFormSchema,
    defaultValues: { title: '', members: [] },
    onSubmit: ({ title, members }) => opening.mutateAsync({ title, memberIds: members.map(({ id }) => id) }),
  });

  return (
    <FormScreen title="New group" form={form} submitLabel="Create group">
      <GroupNameField control={form.control} name="title" />
      <ListSection footer="Only members can read a group. Any of them can rename it or add colleagues later.">
        <EmployeePickerField
          control={form.control}
          name="members"
          label="Members"
          isListed={({ id }) => id !== employeeId}
        />
      </ListSection>
    </FormScreen>
  );
}
