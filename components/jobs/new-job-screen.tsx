import { router } from 'expo-router';
import { z } from 'zod';
import { useAccount } from '@/hooks/auth/use-account';
import { useCallout } from '@/hooks/callouts/use-callouts';
import { useProperty } from '@/hooks/properties/use-properties';
import { useToday } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { buildNewJobValues } from '@/lib/jobs/form-values';
import { formatCount } from '@/lib/text';
import { RecordLoader } from '../screens/record-loader';
import { JobFormScreen } from './job-form-screen';

export type NewJobParams = { date?: string; calloutId?: string; propertyId?: string };

export function NewJobScreen({ date, calloutId, propertyId }: NewJobParams) {
  if (calloutId) return <CalloutJobForm date={date} calloutId={calloutId} />;
  if (propertyId) return <PropertyJobForm date={date} propertyId={propertyId} />;
  return <NewJobForm date={date} />;
}

function CalloutJobForm({ date, calloutId }: { date?: string; calloutId: string }) {
  return (
    <RecordLoader query={useCallout(calloutId)}>
      {(callout) => <NewJobForm date={date} callout={callout} />}
    </RecordLoader>
  );
}

function PropertyJobForm({ date, propertyId }: { date?: string; propertyId: string }) {
  return (
    <RecordLoader query={useProperty(propertyId)}>
      {(property) => <NewJobForm date={date} property={property} />}
    </RecordLoader>
  );
}

interface NewJobFormProps {
  date?: string;
  callout?: Schemas['Callout'];
  property?: Schemas['Property'];
}

function NewJobForm({ date, callout, property }: NewJobFormProps) {
  const [{ company }, today] = [useAccount(), useToday()];
  const validDate = z.iso.date().catch(today).parse(date);
  return (
    <JobFormScreen
      initialValues={buildNewJobValues({ date: validDate, company, callout, property })}
      calloutId={callout?.id}
      introduction={callout && describeCallout(callout)}
      onSaved={({ id }) => router.replace(`/jobs/${id}`)}
    />
  );
}

function describeCallout({ authorName, photos }: Schemas['Callout']): string {
  const attachments = photos.length > 0 ? `, with its ${formatCount(photos.length, 'photo')}` : '';
  return `The callout by ${authorName} will be attached to this job${attachments}.`;
}
