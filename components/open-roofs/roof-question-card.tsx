import { useMarkRoof, type RoofState } from '@/hooks/open-roofs/use-mark-roof';
import type { Schemas } from '@/lib/api/types';
import { AppButton } from '../ui/app-button';
import { Row } from '../ui/stack';
import { RoofCard } from './roof-card';

/** Home's question at the end of the day. */
export function RoofQuestionCard({ job }: { job: Schemas['Job'] }) {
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
