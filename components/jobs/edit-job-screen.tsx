import { useJob } from '@/hooks/jobs/use-jobs';
import { useTimeZone } from '@/hooks/use-calendar';
import { toFormValues } from '@/lib/jobs/form-values';
import { goBack } from '../screens/navigation-header';
import { RecordLoader } from '../screens/record-loader';
import { JobFormScreen } from './job-form-screen';

export function EditJobScreen({ id }: { id: string }) {
  const timeZone = useTimeZone();
  return (
    <RecordLoader query={useJob(id)}>
      {(job) => <JobFormScreen jobId={id} initialValues={toFormValues(job, timeZone)} onSaved={goBack} />}
    </RecordLoader>
  );
}
