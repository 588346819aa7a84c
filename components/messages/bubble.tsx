import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-calendar';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { formatByteSize, splitLinks } from '@/lib/messages/presentation';
import { openLink } from '@/services/links';
import { PhotoImage, type DisplayPhoto } from '../photos/photo-image';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { IconTile } from '../ui/icon-tile';
import { Column, Row } from '../ui/stack';

// The parts that a sent and an outgoing message share.

const PHOTO_WIDTH = 220;
const MIN_PHOTO_ASPECT_RATIO = 0.75;
const MAX_PHOTO_ASPECT_RATIO = 1.8;
const FILE_TILE_SIZE = 44;

/** A bubble and what is shown under it. Consecutive messages of one sender sit closer. */
export function BubbleRow({ isFirstOfSender, children }: { isFirstOfSender: boolean; children: ReactNode }) {
  return (
    <Column gap="xs" style={{ paddingTop: isFirstOfSender ? SPACING.md : SPACING.xs }}>
      {children}
    </Column>
  );
}

interface BubbleProps {
  isOwn: boolean;
  /** A photo fills the bubble, and its footer lies on it. */
  isPhotoOnly?: boolean;
  senderName?: string;
  footer: { text: string; icon?: IconName; iconLabel?: string };
  children: ReactNode;
}

export function Bubble({ isOwn, isPhotoOnly, senderName, footer, children }: BubbleProps) {
  const styles = useStyles();
  const footerColor = isOwn || isPhotoOnly ? 'onAccent' : 'secondaryText';
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.incoming, isPhotoOnly ? styles.photoOnly : styles.padded]}>
      {senderName !== undefined && (
        <AppText variant="detailStrong" color="info" numberOfLines={1} style={isPhotoOnly && styles.nameAbovePhoto}>
          {senderName}
        </AppText>
      )}
      {children}
      <Row gap="xs" style={[styles.footer, isPhotoOnly && styles.footerOnPhoto]}>
        <AppText variant="caption" color={footerColor} isCompact>
          {footer.text}
        </AppText>
        {footer.icon && (
          <View
            {...(footer.iconLabel !== undefined && { accessible: true, role: 'img', 'aria-label': footer.iconLabel })}
          >
            <AppIcon name={footer.icon} size={15} color={footerColor} />
          </View>
        )}
      </Row>
    </View>
  );
}

export function BubbleText({ text, isOwn }: { text: string; isOwn: boolean }) {
  return (
    <AppText selectable color={isOwn ? 'onAccent' : 'text'}>
      {splitLinks(text).map((part, index) =>
        part.isLink ? (
          <AppText
            key={index}
            role="link"
            color={isOwn ? 'onAccent' : 'accent'}
            onPress={() => void openLink(part.text)}
            style={{ textDecorationLine: 'underline' }}
          >
            {part.text}
          </AppText>
        ) : (
          part.text
        ),
      )}
    </AppText>
  );
}

/** Takes its final size before the image loads, so the list does not jump. */
export function BubblePhoto({ photo, width, height }: { photo: DisplayPhoto; width: number; height: number }) {
  const aspectRatio = Math.min(Math.max(width / height, MIN_PHOTO_ASPECT_RATIO), MAX_PHOTO_ASPECT_RATIO);
  return (
    <View style={{ width: PHOTO_WIDTH, maxWidth: '100%', aspectRatio }}>
      <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
    </View>
  );
}

interface FileSummaryProps {
  fileName: string;
  byteSize: number;
  isOnAccent?: boolean;
  isLoading?: boolean;
}

export function FileSummary({ fileName, byteSize, isOnAccent, isLoading }: FileSummaryProps) {
  const [styles, colors, { formatNumber }] = [useStyles(), useTheme(), useFormatters()];
  const getColor = (colorName: ColorName) => (isOnAccent ? 'onAccent' : colorName);
  return (
    <Row gap="md">
      {isLoading ? (
        <ActivityIndicator color={colors[getColor('accent')]} aria-hidden style={styles.fileSpinner} />
      ) : (
        <IconTile icon="description" size={FILE_TILE_SIZE} />
      )}
      <Column style={styles.fileTexts}>
        <AppText variant="bodyStrong" color={getColor('text')} numberOfLines={2}>
          {fileName}
        </AppText>
        <AppText variant="detail" color={getColor('secondaryText')}>
          {formatByteSize(byteSize, formatNumber)}
        </AppText>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: { maxWidth: '82%', minWidth: 72, borderRadius: RADII.card, overflow: 'hidden' },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: RADII.bar, backgroundColor: colors.accentFill },
  incoming: { alignSelf: 'flex-start', borderBottomLeftRadius: RADII.bar, backgroundColor: colors.cardFill },
  padded: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  photoOnly: { maxWidth: PHOTO_WIDTH, backgroundColor: colors.cardFill },
  nameAbovePhoto: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  footer: { alignSelf: 'flex-end' },
  footerOnPhoto: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  fileSpinner: { width: FILE_TILE_SIZE, height: FILE_TILE_SIZE },
  fileTexts: { flexShrink: 1 },
}));
