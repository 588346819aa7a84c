import { router } from 'expo-router';
import { useCallLog, useClearFollowUp, useDeleteCallLog } from '@/hooks/call-logs/use-call-logs';
import { useClientCall } from '@/hooks/call-logs/use-client-call';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { DIRECTION_LABELS, getCallAppearance } from '@/lib/call-logs/labels';
import { EditDeleteMenu } from '../appointments/edit-delete-menu';
import { DetailScreen } from '../screens/detail-screen';
import { goBack } from '../screens/navigation-header';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { TextCard } from '../ui/card';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';

type CallLog = Schemas['CallLog'];

export function CallLogScreen({ id }: { id: string }) {
  return (
    <DetailScreen
      query={useCallLog(id)}
      getChrome={(callLog) => ({ title: callLog.clientName, headerRight: <CallLogMenu callLog={callLog} /> })}
    >
      {(callLog) => <CallLogDetails callLog={callLog} />}
    </DetailScreen>
  );
}

function CallLogDetails({ callLog }: { callLog: CallLog }) {
  const { id, clientId, clientName, clientPhone, followUpDate, allowedActions } = callLog;
  const { formatDay, formatInstant } = useFormatters();
  const [callClient, clearFollowUp] = [useClientCall(), useClearFollowUp(id)];
  const { label, tone, icon } = getCallAppearance(callLog);

  return (
    <>
      <Row canWrap>
        <StatusTag label={label} tone={tone} />
        <AppText variant="secondary" color="secondaryText">
          {formatInstant(callLog.at)}
        </AppText>
      </Row>
      {clientPhone ? (
        <AppButton
          icon="call"
          label="Call back"
          onPress={() => callClient({ id: clientId, name: clientName, phone: clientPhone })}
        />
      ) : null}
      {followUpDate !== null && (
        <ListSection>
          <ListItem
            icon="flag"
            label="Follow up"
            description={formatDay(followUpDate)}
            action={
              allowedActions.includes('edit') && (
                <AppButton
                  variant="secondary"
                  isCompact
                  label="Done"
                  aria-label="Mark follow-up as done"
                  isLoading={clearFollowUp.isPending}
                  onPress={clearFollowUp.run}
                />
              )
            }
          />
        </ListSection>
      )}
      <ListSection>
        <ListItem icon="person" label="Client" value={clientName} onPress={() => router.push(`/clients/${clientId}`)} />
        <ListItem icon={icon} label="Direction" value={DIRECTION_LABELS[callLog.direction]} />
        <ListItem icon="timer" label="Duration" value={`${callLog.durationMin} min`} />
        <ListItem icon="badge" label="Logged by" value={callLog.ownerName} />
      </ListSection>
      {callLog.notes !== '' && <TextCard label="Notes" text={callLog.notes} />}
    </>
  );
}

function CallLogMenu({ callLog: { id, clientName, allowedActions } }: { callLog: CallLog }) {
  const deleteCallLog = useDeleteCallLog(id, goBack);

  return (
    <EditDeleteMenu
      recordName="Call"
      allowedActions={allowedActions}
      editHref={`/call-logs/${id}/edit`}
      deleteMessage={`Your log of the call with ${clientName} and its follow-up will be removed.`}
      onDelete={deleteCallLog.run}
    />
  );
}
