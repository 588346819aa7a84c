import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '@/constants/theme';
import { composeEmail } from '@/services/links';
import { AppButton, type AppButtonProps } from '../ui/app-button';
import { Row } from '../ui/stack';

/** Fits the longest label at the default text size. */
const MIN_TILE_WIDTH = 88;

interface ContactButtonsProps {
  phone: string | null;
  email: string | null;
  onCall(): void;
  messageAction?: Pick<AppButtonProps, 'onPress' | 'isLoading'>;
}

export function ContactButtons({ phone, email, onCall, messageAction }: ContactButtonsProps) {
  const { fontScale } = useWindowDimensions();
  if (!phone && !email && !messageAction) return null;
  const tileProps = { isCompact: true, style: [styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }] };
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
  tile: { flexGrow: 1, flexDirection: 'column', gap: 2, paddingHorizontal: SPACING.sm },
});
