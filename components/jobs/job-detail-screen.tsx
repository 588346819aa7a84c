import { useJob } from '@/hooks/jobs/use-jobs';
import { JobCalloutsSection } from '../callouts/job-callouts-section';
import { JobEquipmentSection } from '../equipment/job-equipment-section';
import { JobEquipmentWarning } from '../equipment/job-equipment-warning';
import { RoofStateSection } from '../open-roofs/roof-state-section';
import { DetailScreen } from '../screens/detail-screen';
import { TextCard } from '../ui/card';
import { Notice } from '../ui/notice';
import { JobForecastSection } from '../weather/job-forecast-section';
import { JobMenu } from './job-menu';
import { JobSiteSection } from './job-site-section';
import { JobStatusSection } from './job-status-section';

export function JobDetailScreen({ id }: { id: string }) {
  return (
    <DetailScreen
      query={useJob(id)}
      getChrome={(job) => ({ title: job.title, headerRight: <JobMenu job={job} /> })}
      relatedResources={['callouts', 'reservations', 'jobForecasts']}
    >
      {(job) => (
        <>
          <JobStatusSection job={job} />
          <JobEquipmentWarning jobId={job.id} />
          {job.hazards !== '' && <Notice tone="warning">Hazards: {job.hazards}</Notice>}
          {job.roofOpenedAt !== null && <RoofStateSection job={job} />}
          <JobSiteSection job={job} />
          {job.accessNotes !== '' && <TextCard label="Access" text={job.accessNotes} />}
          {job.notes !== '' && <TextCard label="Notes" text={job.notes} />}
          {job.roofOpenedAt === null && <RoofStateSection job={job} />}
          <JobCalloutsSection job={job} />
          <JobForecastSection job={job} />
          <JobEquipmentSection job={job} />
        </>
      )}
    </DetailScreen>
  );
}
