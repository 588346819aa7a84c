import { router } from 'expo-router';
import { useAccount } from '@/hooks/auth/use-account';
import { useJobStatusChange } from '@/hooks/jobs/use-job-actions';
import { useOpenConversation } from '@/hooks/messages/use-conversations';
import type { Schemas } from '@/lib/api/types';
import { ActionMenu } from '../ui/action-menu';

export function JobMenu({ job }: { job: Schemas['Job'] }) {
  const employeeId = useAccount().profile.id;
  const { changeStatus } = useJobStatusChange(job);
  const openConversation = useOpenConversation();
  const memberIds = job.assignees.filter(({ id, active }) => active && id !== employeeId).map(({ id }) => id);
  // Without a title, two people share their direct conversation.
  const title = memberIds.length > 1 ? job.title : undefined;

  return (
    <ActionMenu
      title={job.title}
      actions={[
        job.allowedActions.includes('edit') && {
          label: 'Edit job',
          icon: 'edit',
          onPress: () => router.push(`/jobs/${job.id}/edit`),
        },
        memberIds.length > 0 && {
          label: 'Message the crew',
          icon: 'chat-bubble',
          onPress: () => openConversation.run({ memberIds, title }),
        },
        job.allowedActions.includes('cancel') && {
          label: 'Cancel job',
          icon: 'event-busy',
          isDestructive: true,
          onPress: () => void changeStatus('cancel'),
        },
      ]}
    />
  );
}
