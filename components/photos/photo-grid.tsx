import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppIcon } from '../ui/app-icon';
import { ProgressBar } from '../ui/progress-bar';
import { Touchable } from '../ui/touchable';
import { PhotoImage, type DisplayPhoto } from './photo-image';
import { PhotoViewer } from './photo-viewer';

interface PhotoGridProps<Photo extends DisplayPhoto> {
  photos: Photo[];
  /** Upload progress from 0 to 1, by photo id. */
  progressById?: Record<string, number | undefined>;
  onRemove?(photo: Photo): void;
  /** Replaces opening the full-screen viewer. */
  onPress?(photo: Photo): void;
  /** Drawn over the bottom edge of a photo. */
  renderOverlay?(photo: Photo): ReactNode;
}

export function PhotoGrid<Photo extends DisplayPhoto>({
  photos,
  progressById = {},
  onRemove,
  onPress,
  renderOverlay,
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
            <Touchable
              aria-label={`Photo ${index + 1}`}
              onPress={() => (onPress ? onPress(photo) : setViewerIndex(index))}
              style={styles.photo}
            >
              <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
            </Touchable>
            <View style={styles.overlay}>
              {renderOverlay?.(photo)}
              {progress !== undefined && <ProgressBar fraction={progress} label={`Uploading photo ${index + 1}`} />}
            </View>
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
  cell: { width: '33.33%', padding: SPACING.xs },
  photo: { aspectRatio: 1, borderRadius: RADII.field, overflow: 'hidden', backgroundColor: colors.controlFill },
  overlay: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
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
