import { useMarkRoof, type RoofState } from '@/hooks/open-roofs/use-mark-roof';
import { useNow } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { listDueRoofChecks } from '@/lib/home/day-plan';
import { AppButton } from '../ui/app-button';
import { Row } from '../ui/stack';
import { RoofCard } from './roof-card';

/** Home's questions at the end of the day. Reading the clock here keeps its ticks from rendering the whole screen. */
export function RoofQuestions({ home }: { home: Schemas['Home'] }) {
  return listDueRoofChecks(home, useNow()).map((job) => <RoofQuestionCard key={job.id} job={job} />);
}

function RoofQuestionCard({ job }: { job: Schemas['Job'] }) {
  const { markRoof, pendingState } = useMarkRoof(job.id);
  const getButtonProps = (state: RoofState) => ({
    isFlexible: true,
    isLoading: pendingState === state,
    isDisabled: pendingState !== undefined && pendingState !== state,
    onPress: () => markRoof(state),
  });
  return (
    <RoofCard isProminent tone="warning" title="How are you leaving the roof?" description={job.title}>
      <Row canWrap>
        <AppButton {...getButtonProps('open')} label="Still open" variant="secondary" />
        <AppButton {...getButtonProps('covered')} label="Covered" variant="secondary" />
      </Row>
    </RoofCard>
  );
}
