import * as Haptics from 'expo-haptics';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useComposer } from '@/hooks/messages/use-composer';
import { useIsOnline } from '@/hooks/use-is-online';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { FailedPhotosNotice } from '../photos/failed-photos-notice';
import { CameraDeniedNotice } from '../photos/photo-source-buttons';
import { ActionMenu } from '../ui/action-menu';
import { AppTextInput } from '../ui/app-text-input';
import { IconButton } from '../ui/icon-button';
import { Notice } from '../ui/notice';
import { Column, Row } from '../ui/stack';
import { DraftAttachments } from './draft-attachments';

const MAX_TEXT_LENGTH = 4000;
const MAX_INPUT_HEIGHT = 132;
const INPUT_PADDING = (SIZES.touchTarget - TYPOGRAPHY.body.lineHeight) / 2;

interface ComposerProps {
  conversationId: string;
  onRetryConnection(): void;
}

export function Composer({ conversationId, onRetryConnection }: ComposerProps) {
  const [styles, colors, isOnline] = [useStyles(), useTheme(), useIsOnline()];
  const composer = useComposer(conversationId);
  const { text, attachments } = composer.draft;
  const singleLineHeight = TYPOGRAPHY.body.lineHeight * useWindowDimensions().fontScale + 2 * INPUT_PADDING;

  function handleSend() {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    composer.sendDraft();
  }

  return (
    <Column gap="sm" style={styles.composer}>
      {!isOnline && (
        <Notice icon="cloud-off" action={{ label: 'Retry', onPress: onRetryConnection }}>
          Connection required
        </Notice>
      )}
      {composer.isCameraDenied && <CameraDeniedNotice />}
      <FailedPhotosNotice failedPhotos={composer.failedPhotos} />
      <DraftAttachments attachments={attachments} onRemove={composer.removeAttachment} />
      <Row align="flex-end" style={styles.controls}>
        {composer.isAttaching ? (
          <ActivityIndicator aria-label="Adding attachment" color={colors.accent} style={styles.spinner} />
        ) : (
          <ActionMenu
            icon="add-circle-outline"
            label="Attach"
            title="Attach"
            isDisabled={!composer.canAttach}
            actions={[
              { label: 'Camera', icon: 'photo-camera', onPress: () => void composer.attachPhotos('camera') },
              { label: 'Gallery', icon: 'photo-library', onPress: () => void composer.attachPhotos('gallery') },
              { label: 'File, up to 10 MB', icon: 'attach-file', onPress: composer.attachDocument },
            ]}
          />
        )}
        <AppTextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          value={text}
          onChangeText={composer.setText}
          maxLength={MAX_TEXT_LENGTH}
          // An explicit height collapses the field once its text is sent.
          style={[styles.input, text === '' && { height: singleLineHeight }]}
        />
        <IconButton
          icon="send"
          label="Send"
          color="onAccent"
          isDisabled={composer.isEmpty || composer.isAttaching || !isOnline}
          onPress={handleSend}
          style={styles.sendButton}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  controls: { marginLeft: -SPACING.sm },
  spinner: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    borderRadius: RADII.button,
    backgroundColor: colors.cardFill,
  },
  sendButton: { borderRadius: RADII.button, backgroundColor: colors.accentFill },
}));
