import { Linking } from 'react-native';
import { usePhotoPicker, type PhotoPickerOptions } from '@/hooks/photos/use-photo-picker';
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
      Camera access is off. Choose from the gallery, or allow the camera in settings.
    </Notice>
  );
}

export function PhotoSourceButtons(options: PhotoPickerOptions) {
  const { openPicker, activeSource, isCameraDenied } = usePhotoPicker(options);
  const sharedProps = {
    variant: 'secondary',
    isFlexible: true,
    isDisabled: options.remainingCount <= 0 || activeSource !== null,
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
