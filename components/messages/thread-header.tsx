import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/auth/use-account';
import { findColleague, getConversationIdentity } from '@/lib/messages/presentation';
import type { Conversation } from '@/lib/messages/thread';
import { formatCount } from '@/lib/text';
import { goBack } from '../screens/navigation-header';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/stack';
import { Touchable } from '../ui/touchable';

export function ThreadHeader({ conversation }: { conversation: Conversation }) {
  const employeeId = useAccount().profile.id;
  const identity = getConversationIdentity(conversation, employeeId);
  const colleague = findColleague(conversation, employeeId);

  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={goBack} />
      <Touchable
        aria-label={`${identity.name}, ${colleague ? 'profile' : 'group details'}`}
        onPress={() =>
          router.push(colleague ? `/employees/${colleague.id}` : `/conversations/${conversation.id}/details`)
        }
        style={styles.identity}
      >
        <EmployeeAvatar employee={identity} />
        <Column isFlexible>
          <AppText variant="button" numberOfLines={1} isCompact>
            {identity.name}
          </AppText>
          <AppText variant="detail" color="secondaryText" numberOfLines={1} isCompact>
            {colleague ? 'View profile' : formatCount(conversation.members.length, 'member')}
          </AppText>
        </Column>
        <AppIcon name="info-outline" size={24} color="accent" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.xs, paddingRight: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  identity: { flex: 1, minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
