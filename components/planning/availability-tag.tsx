import { useCrewAvailability, type AvailabilityPeriod } from '@/hooks/planning/use-planning';
import { describeUnavailability } from '@/lib/planning/descriptions';
import { StatusTag } from '../ui/status-tag';

type AvailabilityTagProps = AvailabilityPeriod & { employeeId: string };

/** Whether an employee is free from `start` to `end`. It belongs in a row of the employee picker. */
export function AvailabilityTag({ employeeId, ...period }: AvailabilityTagProps) {
  const { data, isFetching } = useCrewAvailability(employeeId, period);
  if (!data) return <StatusTag label={isFetching ? 'Checking…' : 'Availability unknown'} tone="neutral" />;

  const unavailability = data.get(employeeId);
  if (unavailability === undefined) return <StatusTag status="deactivated" />;
  if (unavailability === null) return <StatusTag label="Free" tone="success" icon="check" />;
  const tone = unavailability.reason === 'other_job' ? 'warning' : 'danger';
  return <StatusTag label={describeUnavailability(unavailability)} tone={tone} icon="event-busy" />;
}
