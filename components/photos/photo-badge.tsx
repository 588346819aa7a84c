import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { PHOTO_TAG_LABELS } from '@/lib/callouts/local-callout';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { ProgressBar } from '../ui/progress-bar';
import type { DisplayPhoto } from './photo-image';

/** A photo's before or after tag. It renders nothing without one. */
export function PhotoTagBadge({ tag }: Pick<DisplayPhoto, 'tag'>) {
  const styles = useStyles();
  if (!tag) return null;
  return (
    <View style={[styles.badge, styles.tag]}>
      <AppText variant="caption" color="onAccent" isCompact>
        {PHOTO_TAG_LABELS[tag]}
      </AppText>
    </View>
  );
}

/** Has a backing of its own, because the accent colour disappears on clay tiles. */
export function PhotoUploadBadge({ fraction, photoNumber }: { fraction: number; photoNumber: number }) {
  const styles = useStyles();
  if (fraction === 1) {
    return (
      <View accessible role="img" aria-label={`Photo ${photoNumber} sent`} style={[styles.badge, styles.sent]}>
        <AppIcon name="check" size={16} color="onAccent" />
      </View>
    );
  }
  return (
    <View style={[styles.badge, styles.progress]}>
      <ProgressBar fraction={fraction} label={`Uploading photo ${photoNumber}`} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { padding: SPACING.xs, borderRadius: RADII.pill, backgroundColor: colors.scrim },
  tag: { alignSelf: 'flex-start', paddingHorizontal: SPACING.sm },
  sent: { alignSelf: 'flex-end' },
  progress: { backgroundColor: colors.cardFill },
}));
