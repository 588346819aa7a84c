import { useState } from 'react';
import { useCalloutPhotos, type CalloutPhotoOptions } from '@/hooks/callouts/use-callout-photos';
import { MAX_PHOTO_COUNT } from '@/lib/callouts/local-callout';
import { FailedPhotosNotice } from '../photos/failed-photos-notice';
import { PhotoGrid } from '../photos/photo-grid';
import { PhotoSourceButtons } from '../photos/photo-source-buttons';
import { AppText } from '../ui/app-text';
import { SectionLabel } from '../ui/list-section';
import { PhotoLabelSheet } from './photo-label-sheet';

/** The photo section of the callout form. */
export function CalloutPhotoEditor({ calloutId, ...options }: { calloutId: string } & CalloutPhotoOptions) {
  const { photos, source, failedPhotos, canAddPhotos, labelPhoto, removePhoto } = useCalloutPhotos(calloutId, options);
  const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null);
  const selectedPhoto = photos.find((photo) => photo.id === selectedPhotoId);

  return (
    <>
      <SectionLabel>{`Photos · ${photos.length} of ${MAX_PHOTO_COUNT}`}</SectionLabel>
      {/* Above the grid, so that the buttons do not move as photos are added. */}
      <PhotoSourceButtons source={source} isDisabled={!canAddPhotos} />
      <FailedPhotosNotice failedPhotos={failedPhotos} />
      <PhotoGrid photos={photos} onPress={(photo) => setSelectedPhotoId(photo.id)} onRemove={removePhoto} />
      {photos.length > 0 && (
        <AppText variant="detail" color="secondaryText">
          Tap a photo to add a caption, or to tag it before or after.
        </AppText>
      )}
      {selectedPhoto && (
        <PhotoLabelSheet
          photo={selectedPhoto}
          savesAsTyped
          onSave={(label) => labelPhoto(selectedPhoto.id, label)}
          onClose={() => setSelectedPhotoId(null)}
        />
      )}
    </>
  );
}
