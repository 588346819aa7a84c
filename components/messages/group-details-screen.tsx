import { router } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '@/hooks/auth/use-account';
import { useConversation, useLeaveGroup } from '@/hooks/messages/use-conversations';
import { getConversationIdentity } from '@/lib/messages/presentation';
import type { Conversation } from '@/lib/messages/thread';
import { formatCount } from '@/lib/text';
import { requestConfirmation } from '@/stores/feedback-store';
import { DetailScreen } from '../screens/detail-screen';
import { AppButton } from '../ui/app-button';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { StatusTag } from '../ui/status-tag';
import { AddMembersSheet, RenameGroupSheet } from './group-sheets';

export function GroupDetailsScreen({ id }: { id: string }) {
  const employeeId = useAccount().profile.id;
  return (
    <DetailScreen
      query={useConversation(id)}
      getChrome={(group) => ({
        title: getConversationIdentity(group, employeeId).name,
        subtitle: formatCount(group.members.length, 'member'),
      })}
    >
      {(group) => <GroupDetails group={group} employeeId={employeeId} />}
    </DetailScreen>
  );
}

function GroupDetails({ group, employeeId }: { group: Conversation; employeeId: string }) {
  const [openSheet, setOpenSheet] = useState<'rename' | 'addMembers' | null>(null);
  const leaving = useLeaveGroup(group.id);
  const { allowedActions, members } = group;

  async function confirmLeaving() {
    const isConfirmed = await requestConfirmation({
      title: 'Leave this group?',
      message: 'You will no longer see its messages, photos or files. A member can add you again.',
      confirmLabel: 'Yes, leave',
      isDestructive: true,
    });
    if (isConfirmed) leaving.run();
  }

  return (
    <>
      <ListSection>
        {allowedActions.includes('rename') && (
          <ListItem icon="edit" label="Rename group" onPress={() => setOpenSheet('rename')} />
        )}
        {allowedActions.includes('addMembers') && (
          <ListItem icon="person-add" label="Add members" onPress={() => setOpenSheet('addMembers')} />
        )}
      </ListSection>
      <ListSection title="Members">
        {members.map((member) => (
          <ListItem
            key={member.id}
            leading={<EmployeeAvatar employee={member} size="small" />}
            label={member.name}
            value={member.id === employeeId ? 'You' : undefined}
            onPress={() => router.push(`/employees/${member.id}`)}
          >
            {!member.active && <StatusTag status="deactivated" />}
          </ListItem>
        ))}
      </ListSection>
      {allowedActions.includes('leave') && (
        <AppButton
          variant="danger"
          icon="logout"
          label="Leave group"
          isLoading={leaving.isPending}
          onPress={confirmLeaving}
        />
      )}
      {openSheet === 'rename' && <RenameGroupSheet group={group} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'addMembers' && <AddMembersSheet group={group} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
