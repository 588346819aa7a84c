import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMediaSource, type MediaSize } from '@/hooks/photos/use-media-source';
import { useTheme } from '@/hooks/use-theme';
import { AppIcon } from '../ui/app-icon';

interface MediaImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** The `url` of a photo, or a record's `photoUrl`. */
  url: string;
  size?: MediaSize;
  /** Without it the image is decorative. */
  label?: string;
  fallback?: ReactNode;
}

/** An image stored on the server. */
export function MediaImage({
  url,
  size = 'thumbnail',
  label = '',
  fallback,
  style,
  contentFit = 'cover',
}: MediaImageProps) {
  const { source, hasFailed, handleError } = useMediaSource(url, size);
  const backgroundColor = useTheme().controlFill;
  if (hasFailed) {
    return (
      fallback ?? (
        <View style={[style, { alignItems: 'center', justifyContent: 'center', backgroundColor }]}>
          <AppIcon name="cloud-off" />
        </View>
      )
    );
  }
  return (
    <Image
      source={source}
      recyclingKey={url}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      accessibilityLabel={label}
      onError={handleError}
      style={[contentFit === 'cover' && { backgroundColor }, style]}
    />
  );
}
