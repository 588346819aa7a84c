import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { useStoredImageUri } from '@/hooks/articles/use-articles';
import { useMediaSource } from '@/hooks/photos/use-media-source';
import { createThemedStyles } from '@/hooks/use-theme';
import { PhotoImage, type DisplayPhoto } from '../photos/photo-image';
import { PhotoViewer } from '../photos/photo-viewer';
import { AppIcon } from '../ui/app-icon';
import { Notice } from '../ui/notice';
import { Touchable } from '../ui/touchable';

const INITIAL_ASPECT_RATIO = 4 / 3;

/** A cropped, decorative image that uses the offline copy when there is one. */
export function ArticleThumbnail({ url, style }: { url: string } & Pick<ImageProps, 'style'>) {
  return <PhotoImage photo={{ id: url, url, localUri: useStoredImageUri(url) }} contentFit="cover" style={style} />;
}

interface ArticleImageProps extends Pick<DisplayPhoto, 'url' | 'localUri'> {
  label: string;
}

/** An image at its own proportions, which opens full screen to zoom. */
export function ArticleImage({ url = '', localUri: pickedUri, label }: ArticleImageProps) {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const storedUri = useStoredImageUri(url);
  const localUri = pickedUri ?? storedUri;
  const remoteImage = useMediaSource(url, 'original');
  if (!localUri && remoteImage.hasFailed)
    return <Notice icon="cloud-off">This picture will load when you have signal.</Notice>;

  return (
    <>
      <Touchable
        aria-label={`Enlarge ${label}`}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, { aspectRatio }]}
      >
        <Image
          source={localUri || remoteImage.source}
          accessibilityLabel={label}
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height || INITIAL_ASPECT_RATIO)}
          onError={localUri ? undefined : remoteImage.handleError}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.zoomMark}>
          <AppIcon name="zoom-in" color="onAccent" />
        </View>
      </Touchable>
      {isViewerOpen && <PhotoViewer photos={[{ id: url, url, localUri }]} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { width: '100%', borderRadius: RADII.card, overflow: 'hidden', backgroundColor: colors.controlFill },
  zoomMark: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
}));
