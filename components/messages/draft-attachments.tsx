import { ScrollView } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Attachment } from '@/lib/messages/outbox-state';
import { PhotoImage } from '../photos/photo-image';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/stack';
import { FileSummary } from './bubble';

const THUMBNAIL_SIZE = SIZES.touchTarget + 2 * SPACING.sm;
const MAX_FILE_WIDTH = 220;

interface DraftAttachmentsProps {
  attachments: Attachment[];
  onRemove(attachmentId: string): void;
}

/** What the next Send includes, so that a wrong pick can be removed first. */
export function DraftAttachments({ attachments, onRemove }: DraftAttachmentsProps) {
  const styles = useStyles();
  if (attachments.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.attachments}
    >
      {attachments.map(({ id, uri, imageSize, fileName, byteSize }, index) => (
        <Row key={id} style={styles.attachment}>
          {imageSize ? (
            <PhotoImage photo={{ id, localUri: uri }} style={styles.thumbnail} />
          ) : (
            <Column style={styles.file}>
              <FileSummary fileName={fileName} byteSize={byteSize} />
            </Column>
          )}
          <IconButton
            icon="cancel"
            label={`Remove ${imageSize ? `photo ${index + 1}` : fileName}`}
            color="secondaryText"
            onPress={() => onRemove(id)}
          />
        </Row>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroll: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  attachments: { gap: SPACING.sm, alignItems: 'center', paddingHorizontal: SPACING.gutter },
  attachment: { gap: 0, borderRadius: RADII.button, overflow: 'hidden', backgroundColor: colors.cardFill },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  file: { maxWidth: MAX_FILE_WIDTH, padding: SPACING.sm },
}));
