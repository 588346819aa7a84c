import { useMarkRoof } from '@/hooks/open-roofs/use-mark-roof';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { AppButton } from '../ui/app-button';
import { RoofCard } from './roof-card';

/** Whether the job's roof is open, with the action that changes it. A covered roof shows only to those who can open it. */
export function RoofStateSection({ job }: { job: Schemas['Job'] }) {
  const { markRoof, pendingState } = useMarkRoof(job.id);
  const { formatInstant } = useFormatters();
  const buttonProps = { variant: 'secondary', isCompact: true, isLoading: pendingState !== undefined } as const;

  if (job.roofOpenedAt) {
    return (
      <RoofCard
        tone="warning"
        title="Roof is open"
        description={`${formatInstant(job.roofOpenedAt)}\nThe crew and their managers are warned of rain or high wind.`}
      >
        {job.allowedActions.includes('cover_roof') && (
          <AppButton {...buttonProps} label="Mark roof as covered" onPress={() => markRoof('covered')} />
        )}
      </RoofCard>
    );
  }
  if (!job.allowedActions.includes('open_roof')) return null;
  return (
    <RoofCard tone="success" title="Roof is covered" description="Mark it as open to be warned of rain or high wind.">
      <AppButton {...buttonProps} label="Mark roof as open" onPress={() => markRoof('open')} />
    </RoofCard>
  );
}
