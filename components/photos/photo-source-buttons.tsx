import { Linking } from 'react-native';
import type { PhotoSourceState } from '@/hooks/photos/use-photo-source';
import { AppButton } from '../ui/app-button';
import { Notice } from '../ui/notice';
import { Row } from '../ui/stack';

export function CameraDeniedNotice() {
  return (
    <Notice
      tone="warning"
      icon="no-photography"
      action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
    >
      Camera access is off. You can still use the gallery.
    </Notice>
  );
}

export function PhotoSourceButtons({ source, isDisabled }: { source: PhotoSourceState; isDisabled: boolean }) {
  const { openPicker, activeSource, isCameraDenied } = source;
  const sharedProps = {
    variant: 'secondary',
    isFlexible: true,
    isDisabled: isDisabled || activeSource !== null,
  } as const;
  return (
    <>
      {isCameraDenied && <CameraDeniedNotice />}
      <Row canWrap>
        <AppButton
          {...sharedProps}
          label="Camera"
          icon="photo-camera"
          isLoading={activeSource === 'camera'}
          onPress={() => void openPicker('camera')}
        />
        <AppButton
          {...sharedProps}
          label="Gallery"
          icon="photo-library"
          isLoading={activeSource === 'gallery'}
          onPress={() => void openPicker('gallery')}
        />
      </Row>
    </>
  );
}
