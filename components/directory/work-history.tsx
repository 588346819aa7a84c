import { useCallouts } from '@/hooks/callouts/use-callouts';
import { useJobs } from '@/hooks/jobs/use-jobs';
import { CalloutCard } from '../callouts/callout-card';
import { JobListItem } from '../jobs/job-list-item';
import { RelatedSection } from './related-section';

/** The jobs and callouts of a client or of a property. */
export function WorkHistory({ filter }: { filter: { clientId: string } | { propertyId: string } }) {
  const [jobsQuery, calloutsQuery] = [useJobs(filter), useCallouts(filter)];
  return (
    <>
      <RelatedSection title="Jobs" query={jobsQuery} renderItem={(job) => <JobListItem job={job} />} />
      <RelatedSection
        title="Callouts"
        query={calloutsQuery}
        hasCards
        renderItem={(callout) => <CalloutCard callout={callout} hidesSite={'propertyId' in filter} />}
      />
    </>
  );
}
