import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { PHOTO_TAG_LABELS, type PhotoLabel } from '@/lib/callouts/local-callout';
import { AppText } from '../ui/app-text';
import { StatusTag } from '../ui/status-tag';

/** A photo's tag and the start of its caption, drawn over its thumbnail. */
export function PhotoLabelOverlay({ label: { caption, tag } }: { label: PhotoLabel }) {
  const styles = useStyles();
  return (
    <>
      {tag && <StatusTag label={PHOTO_TAG_LABELS[tag]} tone={tag === 'after' ? 'success' : 'accent'} />}
      {caption.trim() !== '' && (
        <View style={styles.caption}>
          <AppText variant="caption" color="onAccent" numberOfLines={1} isCompact>
            {caption}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    padding: SPACING.xs,
    borderRadius: RADII.bar,
    backgroundColor: colors.scrim,
  },
}));
