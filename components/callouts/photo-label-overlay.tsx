import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { PHOTO_TAG_LABELS, type PhotoLabel } from '@/lib/callouts/local-callout';
import { joinDetails } from '@/lib/text';
import { AppText } from '../ui/app-text';

/** A photo's tag and the start of its caption, drawn over its thumbnail. */
export function PhotoLabelOverlay({ label: { caption, tag } }: { label: PhotoLabel }) {
  const styles = useStyles();
  const text = joinDetails(tag && PHOTO_TAG_LABELS[tag], caption.trim());
  if (text === '') return null;
  return (
    <View style={styles.label}>
      <AppText variant="caption" color="onAccent" numberOfLines={2} isCompact>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    padding: SPACING.xs,
    borderRadius: RADII.bar,
    backgroundColor: colors.scrim,
  },
}));
