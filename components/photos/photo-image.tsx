import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import type { MediaSize } from '@/hooks/photos/use-media-source';
import type { PhotoLabel } from '@/lib/callouts/local-callout';
import { MediaImage } from './media-image';

/** A photo on the phone (`localUri`) or on the server (`url`). */
export interface DisplayPhoto {
  id: string;
  url?: string;
  localUri?: string;
  caption?: string;
  tag?: PhotoLabel['tag'];
}

interface PhotoImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  photo: DisplayPhoto;
  size?: MediaSize;
  /** Shown when a photo on the server cannot be loaded. */
  fallback?: ReactNode;
}

export function PhotoImage({ photo, size, fallback, ...props }: PhotoImageProps) {
  if (photo.url && !photo.localUri) return <MediaImage url={photo.url} size={size} fallback={fallback} {...props} />;
  return <Image source={photo.localUri} recyclingKey={photo.id} accessibilityLabel="" {...props} />;
}
