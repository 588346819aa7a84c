import { router } from 'expo-router';
import { useCallouts } from '@/hooks/callouts/use-callouts';
import { useJobPhotoReport } from '@/hooks/callouts/use-photo-report';
import { useUnsentCallouts } from '@/hooks/callouts/use-unsent-callouts';
import { isConnectionError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { SectionLabel } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { SkeletonList } from '../ui/skeleton-list';
import { CalloutCard } from './callout-card';
import { UnsentCalloutList } from './unsent-callouts-section';

export function JobCalloutsSection({ job }: { job: Schemas['Job'] }) {
  const [query, report] = [useCallouts({ jobId: job.id }), useJobPhotoReport()];
  const unsentCallouts = useUnsentCallouts().filter(({ fields }) => fields.job?.id === job.id);
  // After a lost response a callout is in both lists until its retry.
  const callouts = query.data?.filter(({ id }) => !unsentCallouts.some((unsentCallout) => unsentCallout.id === id));

  return (
    <>
      <SectionLabel>Callouts</SectionLabel>
      <UnsentCalloutList callouts={unsentCallouts} hidesSite />
      {!callouts && <CalloutsPlaceholder error={query.error} onRetry={() => void query.refetch()} />}
      {callouts?.length === 0 && unsentCallouts.length === 0 && (
        <AppText variant="secondary" color="secondaryText">
          No callouts yet. Add one to keep photos and notes with this job.
        </AppText>
      )}
      {callouts?.map((callout) => (
        <CalloutCard key={callout.id} callout={callout} updatedAt={query.dataUpdatedAt} hidesSite />
      ))}
      {query.hasNextPage && (
        <AppButton
          variant="text"
          label="Show older callouts"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      <AppButton
        variant="secondary"
        icon="add"
        label="Callout"
        aria-label="New callout"
        onPress={() => router.push({ pathname: '/callouts/new', params: { jobId: job.id } })}
      />
      {Boolean(callouts?.length) && (
        <AppButton
          variant="text"
          icon="picture-as-pdf"
          label="Share photo report"
          isLoading={report.isPending}
          onPress={() => report.run(job)}
        />
      )}
    </>
  );
}

function CalloutsPlaceholder({ error, onRetry }: { error: unknown; onRetry(): void }) {
  if (!error) return <SkeletonList rowCount={1} />;
  if (isConnectionError(error))
    return <Notice icon="cloud-off">Earlier callouts will load when you have signal.</Notice>;
  return (
    <Notice tone="warning" action={{ label: 'Retry', onPress: onRetry }}>
      Earlier callouts did not load.
    </Notice>
  );
}
