import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { PHOTO_TAG_LABELS } from '@/lib/callouts/local-callout';
import { joinDetails } from '@/lib/text';
import { AppIcon } from '../ui/app-icon';
import { AppModal } from '../ui/app-modal';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/stack';
import { PhotoImage, type DisplayPhoto } from './photo-image';
import { ZoomableView } from './zoomable-view';

interface PhotoViewerProps {
  photos: DisplayPhoto[];
  initialIndex?: number;
  onClose(): void;
}

/** Full screen while it is mounted. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }: PhotoViewerProps) {
  const [index, setIndex] = useState(initialIndex);
  const [insets, colors] = [useSafeAreaInsets(), useTheme()];
  const photo = photos[index];
  if (!photo) return null;

  const caption = joinDetails(photo.tag && PHOTO_TAG_LABELS[photo.tag], photo.caption);
  const showNeighbour = (direction: 1 | -1) => setIndex(photos[index + direction] ? index + direction : index);
  return (
    <AppModal label="Photo viewer" onClose={onClose}>
      <StatusBar style="light" />
      <View
        style={{
          flex: 1,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          backgroundColor: colors.viewerBackground,
        }}
      >
        <Row justify="flex-end" style={styles.bar}>
          <IconButton icon="close" label="Close" color="onAccent" onPress={onClose} />
        </Row>
        <ZoomableView key={photo.id} onSwipe={showNeighbour}>
          {/* The cached thumbnail shows while the original loads. */}
          <PhotoImage photo={photo} contentFit="contain" style={StyleSheet.absoluteFill} fallback={<MissingPhoto />} />
          {!photo.localUri && (
            <PhotoImage
              photo={photo}
              size="original"
              contentFit="contain"
              style={StyleSheet.absoluteFill}
              fallback={<></>}
            />
          )}
        </ZoomableView>
        {caption !== '' && (
          <AppText color="onAccent" isCentered isCompact style={styles.bar}>
            {caption}
          </AppText>
        )}
        {photos.length > 1 && (
          <Row justify="space-between" style={styles.bar}>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              color="onAccent"
              isDisabled={index === 0}
              onPress={() => showNeighbour(-1)}
            />
            <AppText color="onAccent" aria-live="polite">
              {index + 1} of {photos.length}
            </AppText>
            <IconButton
              icon="chevron-right"
              label="Next photo"
              color="onAccent"
              isDisabled={index === photos.length - 1}
              onPress={() => showNeighbour(1)}
            />
          </Row>
        )}
      </View>
    </AppModal>
  );
}

function MissingPhoto() {
  return (
    <Column gap="sm" align="center" justify="center" style={[StyleSheet.absoluteFill, styles.bar]}>
      <AppIcon name="cloud-off" size={32} color="onAccent" />
      <AppText color="onAccent" isCentered>
        This photo did not load. Check your signal.
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { padding: SPACING.sm } });
