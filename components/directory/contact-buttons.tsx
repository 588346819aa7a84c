import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { composeEmail } from '@/services/links';
import { AppButton, type AppButtonProps } from '../ui/app-button';
import { Row } from '../ui/stack';

interface ContactButtonsProps {
  phone: string | null;
  email: string | null;
  onCall(): void;
  messageAction?: Pick<AppButtonProps, 'onPress' | 'isLoading'>;
}

export function ContactButtons({ phone, email, onCall, messageAction }: ContactButtonsProps) {
  const isLargeText = useIsLargeText();
  if (!phone && !email && !messageAction) return null;
  const tileProps = { isCompact: true, style: isLargeText ? styles.fullWidth : styles.tile };
  return (
    <Row align="stretch" canWrap>
      {phone ? <AppButton {...tileProps} label="Call" icon="call" onPress={onCall} /> : null}
      {messageAction && (
        <AppButton {...tileProps} {...messageAction} label="Message" icon="chat-bubble" variant="secondary" />
      )}
      {email ? (
        <AppButton
          {...tileProps}
          label="E-mail"
          icon="mail"
          variant="secondary"
          onPress={() => void composeEmail(email)}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  tile: { flexGrow: 1, flexBasis: 88, flexDirection: 'column', gap: 2, paddingHorizontal: SPACING.sm },
});
