import { useState } from 'react';
import { useCallout, useUpdatePhotoLabel } from '@/hooks/callouts/use-callouts';
import { useCalloutPhotoReport } from '@/hooks/callouts/use-photo-report';
import { useAreUnsentCalloutsLoaded, useUnsentCallout } from '@/hooks/callouts/use-unsent-callouts';
import type { Schemas } from '@/lib/api/types';
import { getCalloutFields } from '@/lib/callouts/fields';
import { PhotoGrid } from '../photos/photo-grid';
import { DetailScreen } from '../screens/detail-screen';
import { AppButton } from '../ui/app-button';
import { SectionLabel } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { Row } from '../ui/stack';
import { CalloutSkeletonScreen } from './callout-skeleton-screen';
import { CalloutSummary } from './callout-summary';
import { CreateJobButton } from './create-job-button';
import { PhotoLabelSheet } from './photo-label-sheet';
import { UnsentCalloutDetail } from './unsent-callout-detail';

/** Shows the phone's copy until the server has confirmed the callout, and the server's from then on. */
export function CalloutDetailScreen({ id }: { id: string }) {
  const [isLoaded, unsentCallout] = [useAreUnsentCalloutsLoaded(), useUnsentCallout(id)];
  if (unsentCallout) return <UnsentCalloutDetail callout={unsentCallout} />;
  return isLoaded ? <SyncedCalloutDetail id={id} /> : <CalloutSkeletonScreen />;
}

function SyncedCalloutDetail({ id }: { id: string }) {
  const [query, report] = [useCallout(id), useCalloutPhotoReport()];
  return (
    <DetailScreen query={query} getChrome={({ clientName }) => ({ title: clientName })}>
      {(callout) => (
        <>
          <CalloutSummary
            fields={getCalloutFields(callout)}
            status="synced"
            createdAt={callout.createdAt}
            authorName={callout.authorName}
          >
            <CreateJobButton callout={callout} />
          </CalloutSummary>
          {callout.photos.length > 0 && <CalloutPhotos callout={callout} />}
          <AppButton
            variant="secondary"
            icon="picture-as-pdf"
            label="Share photo report"
            isLoading={report.isPending}
            onPress={() => report.run(callout)}
          />
        </>
      )}
    </DetailScreen>
  );
}

function CalloutPhotos({ callout: { photos, allowedActions } }: { callout: Schemas['Callout'] }) {
  const updateLabel = useUpdatePhotoLabel();
  const [isLabelling, setIsLabelling] = useState(false);
  const [selectedPhoto, setSelectedPhoto] = useState<Schemas['Photo'] | null>(null);

  return (
    <>
      <Row justify="space-between" align="baseline" canWrap>
        <SectionLabel>{`Photos · ${photos.length}`}</SectionLabel>
        {allowedActions.includes('label_photos') && (
          <AppButton
            variant="text"
            label={isLabelling ? 'Finish' : 'Edit captions'}
            onPress={() => setIsLabelling(!isLabelling)}
          />
        )}
      </Row>
      {isLabelling && (
        <Notice tone="accent" icon="touch-app">
          Tap a photo to change its caption or tag.
        </Notice>
      )}
      <PhotoGrid photos={photos} onPress={isLabelling ? (photo) => setSelectedPhoto(photo) : undefined} />
      {selectedPhoto && (
        <PhotoLabelSheet
          photo={selectedPhoto}
          onSave={(label) => updateLabel.mutateAsync({ ...label, id: selectedPhoto.id })}
          onClose={() => setSelectedPhoto(null)}
        />
      )}
    </>
  );
}
