import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { Touchable } from '../ui/touchable';
import { PhotoTagBadge, PhotoUploadBadge } from './photo-badge';
import { PhotoImage, type DisplayPhoto } from './photo-image';
import { PhotoViewer } from './photo-viewer';

interface PhotoGridProps<Photo extends DisplayPhoto> {
  photos: Photo[];
  /** Upload progress from 0 to 1, by photo id. */
  progressById?: Record<string, number | undefined>;
  onRemove?(photo: Photo): void;
  /** Replaces opening the full-screen viewer. */
  onPress?(photo: Photo): void;
}

export function PhotoGrid<Photo extends DisplayPhoto>({
  photos,
  progressById = {},
  onRemove,
  onPress,
}: PhotoGridProps<Photo>) {
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const progress = progressById[photo.id];
        return (
          <View key={photo.id} style={styles.cell}>
            <View>
              <Touchable
                aria-label={`Photo ${index + 1}`}
                onPress={() => (onPress ? onPress(photo) : setViewerIndex(index))}
                style={styles.photo}
              >
                <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
              </Touchable>
              <View style={styles.overlay}>
                <PhotoTagBadge tag={photo.tag} />
                {progress !== undefined && <PhotoUploadBadge fraction={progress} photoNumber={index + 1} />}
              </View>
            </View>
            {Boolean(photo.caption) && (
              <AppText variant="detail" color="secondaryText" numberOfLines={2} isCompact>
                {photo.caption}
              </AppText>
            )}
            {onRemove && (
              <Touchable
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => onRemove(photo)}
                style={styles.removeButton}
              >
                <View style={styles.removeIcon}>
                  <AppIcon name="close" size={18} color="onAccent" />
                </View>
              </Touchable>
            )}
          </View>
        );
      })}
      {viewerIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', gap: SPACING.xs, padding: SPACING.xs },
  photo: { aspectRatio: 1, borderRadius: RADII.field, overflow: 'hidden', backgroundColor: colors.controlFill },
  overlay: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    gap: SPACING.xs,
    pointerEvents: 'none',
  },
  removeButton: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: { padding: 5, borderRadius: RADII.pill, backgroundColor: colors.scrim },
}));
