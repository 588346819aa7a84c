import { router } from 'expo-router';
import { useEmployee, useEmployeeActivation, useHandover } from '@/hooks/employees/use-employees';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/text';
import { requestConfirmation } from '@/stores/feedback-store';
import { DetailScreen } from '../screens/detail-screen';
import { RecordLoader } from '../screens/record-loader';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { EmptyView } from '../ui/empty-view';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { StatusTag } from '../ui/status-tag';

type Handover = Schemas['EmployeeHandover'];

/** What an employee leaves unfinished, before and after their deactivation. */
export function HandoverScreen({ employeeId }: { employeeId: string }) {
  const handoverQuery = useHandover(employeeId);
  return (
    <RecordLoader query={useEmployee(employeeId)}>
      {(employee) => (
        <DetailScreen query={handoverQuery} getChrome={() => ({ title: 'Work to hand over', subtitle: employee.name })}>
          {(handover) => (
            <>
              {!employee.active && <Notice icon="person-off">Deactivated and signed out everywhere.</Notice>}
              <HandoverLists handover={handover} />
              {employee.active && <DeactivateButton employee={employee} isLastAdmin={handover.isLastAdmin} />}
            </>
          )}
        </DetailScreen>
      )}
    </RecordLoader>
  );
}

function HandoverLists({ handover: { jobs, reservations } }: { handover: Handover }) {
  const { formatInstantRange, formatDateRange } = useFormatters();
  if (jobs.length + reservations.length === 0) {
    return (
      <EmptyView
        icon="task-alt"
        tone="success"
        title="Nothing to hand over"
        message="No unfinished jobs and no equipment."
      />
    );
  }
  return (
    <>
      <ListSection title={`Jobs · ${jobs.length}`} footer="Open a job to change its crew.">
        {jobs.map(({ id, title, address, start, end, isOnlyAssignee }) => (
          <ListItem
            key={id}
            label={title}
            description={formatInstantRange(start, end)}
            onPress={() => router.push(`/jobs/${id}`)}
          >
            <AppText variant="detail" color="secondaryText">
              {address}
            </AppText>
            {isOnlyAssignee && <StatusTag label="Nobody else assigned" tone="danger" icon="error" />}
          </ListItem>
        ))}
      </ListSection>
      <ListSection
        title={`Equipment · ${reservations.length}`}
        footer="Open a reservation to record its return or cancel it."
      >
        {reservations.map(({ id, equipmentName, equipmentReference, isHeld, ...dates }) => (
          <ListItem
            key={id}
            label={equipmentName}
            description={joinDetails(equipmentReference, formatDateRange(dates))}
            onPress={() => router.push(`/reservations/${id}`)}
          >
            {isHeld && <StatusTag label="Not returned yet" tone="warning" icon="schedule" />}
          </ListItem>
        ))}
      </ListSection>
    </>
  );
}

function DeactivateButton({ employee, isLastAdmin }: { employee: Schemas['Employee']; isLastAdmin: boolean }) {
  const activation = useEmployeeActivation(employee.id);

  async function confirmDeactivation() {
    const isConfirmed = await requestConfirmation({
      title: `Deactivate ${employee.name}?`,
      message: 'They are signed out at once and can no longer sign in. Their hours, callouts and messages are kept.',
      confirmLabel: 'Yes, deactivate',
      isDestructive: true,
    });
    if (isConfirmed) activation.run('deactivate');
  }

  return (
    <>
      {isLastAdmin && (
        <Notice tone="warning">This is the only administrator. Give someone else that role first.</Notice>
      )}
      <AppButton
        label="Deactivate employee"
        icon="person-off"
        variant="danger"
        isDisabled={isLastAdmin}
        isLoading={activation.isPending}
        onPress={() => void confirmDeactivation()}
      />
    </>
  );
}
