import { useState } from 'react';
import { useAccount } from '@/hooks/auth/use-account';
import { useReservationTransition } from '@/hooks/reservations/use-reservations';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { requestConfirmation, type Confirmation } from '@/stores/feedback-store';
import { ReasonSheet } from '../fields/reason-sheet';
import { AppButton, type AppButtonProps } from '../ui/app-button';
import { Row } from '../ui/stack';

type Reservation = Schemas['Reservation'];
type ButtonAction = Exclude<Reservation['allowedActions'][number], 'edit'>;

const BUTTONS: Record<ButtonAction, Pick<AppButtonProps, 'label' | 'icon' | 'variant'>> = {
  reject: { label: 'Reject', variant: 'secondary' },
  approve: { label: 'Approve', icon: 'check' },
  cancel: { label: 'Cancel reservation', variant: 'secondary' },
  return: { label: 'Return', icon: 'assignment-return', variant: 'secondary' },
};

/** A reviewer declines a pending request with Reject, so Cancel is not offered beside it. */
export function listButtonActions({ allowedActions }: Reservation): ButtonAction[] {
  const actions = (Object.keys(BUTTONS) as ButtonAction[]).filter((action) => allowedActions.includes(action));
  return actions.includes('reject') && !allowedActions.includes('edit')
    ? actions.filter((action) => action !== 'cancel')
    : actions;
}

export function ReservationActions({ reservation, isCompact }: { reservation: Reservation; isCompact?: boolean }) {
  const { id, equipment, requester } = reservation;
  const [reasonAction, setReasonAction] = useState<'reject' | 'cancel' | null>(null);
  const transition = useReservationTransition(id);
  const isRequester = useAccount().profile.id === requester.id;
  const summary = `${equipment.name}, ${useFormatters().formatDateRange(reservation)}`;
  const actions = listButtonActions(reservation);
  if (actions.length === 0) return null;

  const confirmations: Record<'cancel' | 'return', Confirmation> = {
    cancel: {
      title: 'Cancel this reservation?',
      message: `${summary}. Others will be able to book these days.`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      isDestructive: true,
    },
    return: {
      title: 'Is the item back?',
      message: `${summary}. It becomes free for others to reserve.`,
      confirmLabel: 'Yes, it is back',
      cancelLabel: 'Not yet',
    },
  };

  async function handlePress(action: ButtonAction) {
    if (action === 'approve') transition.run({ action });
    else if (action === 'reject' || (action === 'cancel' && !isRequester)) setReasonAction(action);
    else if (await requestConfirmation(confirmations[action])) transition.run({ action });
  }

  return (
    <Row canWrap>
      {actions.map((action) => {
        const isRunning = transition.isPending && transition.variables?.action === action;
        return (
          <AppButton
            key={action}
            {...BUTTONS[action]}
            {...(reservation.isOverdue && { variant: 'primary' })}
            aria-label={`${BUTTONS[action].label}: ${summary}, ${requester.name}`}
            isCompact={isCompact}
            isFlexible
            isLoading={isRunning}
            isDisabled={transition.isPending && !isRunning}
            onPress={() => void handlePress(action)}
          />
        );
      })}
      <ReasonSheet
        isVisible={reasonAction !== null}
        title={reasonAction === 'cancel' ? 'Cancel this reservation?' : 'Reject this request?'}
        message={`${summary}. ${requester.name} will see your reason.`}
        submitLabel={reasonAction === 'cancel' ? 'Cancel and notify' : 'Reject request'}
        onSubmit={(reason) => transition.mutateAsync({ action: reasonAction ?? 'reject', reason })}
        onClose={() => setReasonAction(null)}
      />
    </Row>
  );
}
