import type { StatusAppearance } from '@/constants/statuses';
import type { Schemas } from '../api/types';

type CallLog = Schemas['CallLog'];

export const DIRECTION_LABELS: Record<CallLog['direction'], string> = { out: 'Outgoing', in: 'Incoming' };

export const OUTCOME_LABELS: Record<CallLog['outcome'], string> = {
  reached: 'Reached',
  voicemail: 'Voicemail',
  no_answer: 'No answer',
};

const OUTCOME_TONES = { reached: 'success', voicemail: 'warning', no_answer: 'danger' } as const;

export function getCallAppearance({ direction, outcome }: CallLog): Required<StatusAppearance> {
  return {
    label: OUTCOME_LABELS[outcome],
    tone: OUTCOME_TONES[outcome],
    icon: direction === 'in' ? 'phone-callback' : 'call',
  };
}
