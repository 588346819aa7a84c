import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '@/constants/theme';
import { MediaImage } from '../photos/media-image';
import { PhotoViewer } from '../photos/photo-viewer';
import { Touchable } from '../ui/touchable';

/** A wide crop that opens the whole photo. */
export function EquipmentPhoto({ url }: { url: string }) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable aria-label="Open the photo" onPress={() => setIsViewerOpen(true)}>
        <MediaImage url={url} size="original" style={styles.photo} />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer photos={[{ id: url, url }]} initialIndex={0} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 1.8, borderRadius: RADII.card } });
