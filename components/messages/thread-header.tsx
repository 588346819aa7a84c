import { router } from 'expo-router';
import { SIZES, SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/auth/use-account';
import { createThemedStyles } from '@/hooks/use-theme';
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

interface ThreadHeaderProps {
  conversation: Conversation;
  /** Replaces the subtitle. With the keyboard open, a small phone has no room for a banner. */
  statusText?: string;
}

export function ThreadHeader({ conversation, statusText }: ThreadHeaderProps) {
  const styles = useStyles();
  const employeeId = useAccount().profile.id;
  const identity = getConversationIdentity(conversation, employeeId);
  const colleague = findColleague(conversation, employeeId);

  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={goBack} />
      <Touchable
        accessibilityHint={colleague ? 'Opens their profile' : 'Opens the group details'}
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
          <AppText variant="detail" color="secondaryText" numberOfLines={2} isCompact>
            {statusText ?? (colleague ? 'View profile' : formatCount(conversation.members.length, 'member'))}
          </AppText>
        </Column>
        <AppIcon name="info-outline" size={24} color="accent" />
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  identity: { flex: 1, minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
}));
