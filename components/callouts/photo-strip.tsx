import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { PhotoImage, type DisplayPhoto } from '../photos/photo-image';
import { PhotoViewer } from '../photos/photo-viewer';
import { AppText } from '../ui/app-text';
import { Row } from '../ui/stack';
import { Touchable } from '../ui/touchable';

const SLOT_COUNT = 4;

/** One row of thumbnails that open the viewer. The last shows how many more there are. */
export function PhotoStrip({ photos }: { photos: DisplayPhoto[] }) {
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const hiddenCount = photos.length - SLOT_COUNT;

  function renderSlot(index: number) {
    const photo = photos[index];
    if (!photo) return <View key={index} style={styles.slot} />;
    const showsHiddenCount = index === SLOT_COUNT - 1 && hiddenCount > 0;
    return (
      <Touchable
        key={index}
        aria-label={`Photo ${index + 1} of ${photos.length}${showsHiddenCount ? `, +${hiddenCount} more` : ''}`}
        onPress={() => setViewerIndex(index)}
        style={styles.slot}
      >
        <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
        {showsHiddenCount && (
          <View style={[StyleSheet.absoluteFill, styles.hiddenCount]}>
            <AppText variant="cardTitle" color="onAccent" isCompact>
              +{hiddenCount}
            </AppText>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View>
      <Row>{Array.from({ length: SLOT_COUNT }, (_, index) => renderSlot(index))}</Row>
      {viewerIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { flex: 1, aspectRatio: 1, borderRadius: RADII.field, overflow: 'hidden' },
  hiddenCount: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}));
