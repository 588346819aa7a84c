import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/auth/use-account';
import { useDraft } from '@/hooks/messages/use-composer';
import { showConversation } from '@/hooks/messages/use-conversations';
import { useOutgoingMessages } from '@/hooks/messages/use-outgoing-messages';
import { useFormatters, useTimeZone, useToday } from '@/hooks/use-calendar';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { countDaysBetween } from '@/lib/dates/calendar';
import { toLocalDate } from '@/lib/dates/time-zone';
import { isDraftEmpty } from '@/lib/messages/outbox-state';
import { describeLastMessage, getConversationIdentity } from '@/lib/messages/presentation';
import type { Conversation } from '@/lib/messages/thread';
import { formatCount } from '@/lib/text';
import { AppText } from '../ui/app-text';
import { CountBadge } from '../ui/count-badge';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { Column, Row } from '../ui/stack';
import { Touchable } from '../ui/touchable';

export function ConversationItem({ conversation }: { conversation: Conversation }) {
  const identity = getConversationIdentity(conversation, useAccount().profile.id);
  const preview = usePreview(conversation);
  const time = useRecencyLabel(conversation.lastMessageAt);
  const isLargeText = useIsLargeText();
  const { unreadCount } = conversation;
  const isUnread = unreadCount > 0;

  return (
    <Touchable onPress={() => showConversation(conversation)} style={styles.row}>
      {!isLargeText && <EmployeeAvatar employee={identity} />}
      <Column isFlexible style={styles.texts}>
        <Row justify="space-between">
          <AppText variant="bodyStrong" numberOfLines={isLargeText ? 2 : 1}>
            {identity.name}
          </AppText>
          <AppText
            variant={isUnread ? 'detailStrong' : 'detail'}
            color={isUnread ? 'accent' : 'secondaryText'}
            isCompact
            style={styles.time}
          >
            {time}
          </AppText>
        </Row>
        <Row justify="space-between" align="flex-start">
          <AppText variant="secondary" color={preview.color} numberOfLines={2}>
            {preview.text}
          </AppText>
          {isUnread && (
            <View role="img" aria-label={`${unreadCount} unread`}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

/** What still waits on this phone takes the place of the last message. */
function usePreview(conversation: Conversation) {
  const employeeId = useAccount().profile.id;
  const draft = useDraft(conversation.id);
  const failedCount = useOutgoingMessages(conversation.id).filter(({ errorMessage }) => errorMessage).length;
  const lastMessageText = describeLastMessage(conversation, employeeId);

  if (failedCount > 0) return { text: `${formatCount(failedCount, 'message')} not sent`, color: 'danger' } as const;
  if (conversation.unreadCount > 0) return { text: lastMessageText, color: 'text' } as const;
  if (isDraftEmpty(draft)) return { text: lastMessageText, color: 'secondaryText' } as const;
  const draftText = draft.text.trim() || formatCount(draft.attachments.length, 'attachment');
  return { text: `Draft: ${draftText}`, color: 'accent' } as const;
}

/** `10:42`, `Yesterday`, `Thursday` or `13 Jan` */
function useRecencyLabel(instant: string): string {
  const { formatInstantTime, formatDay, formatDate } = useFormatters();
  const date = toLocalDate(instant, useTimeZone());
  const dayCount = countDaysBetween(date, useToday());
  if (dayCount <= 0) return formatInstantTime(instant);
  if (dayCount === 1) return formatDay(date);
  return formatDate(date, dayCount < 7 ? 'weekday' : 'short');
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { gap: 2 },
  time: { flexShrink: 0 },
});
