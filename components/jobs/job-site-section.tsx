import { router } from 'expo-router';
import { SPACING } from '@/constants/theme';
import { useClientCall } from '@/hooks/call-logs/use-client-call';
import type { Schemas } from '@/lib/api/types';
import { openMaps } from '@/services/links';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { JobCrewItem } from './job-crew-item';

/** Where the job is, whom it is for and who works on it. */
export function JobSiteSection({ job }: { job: Schemas['Job'] }) {
  const callClient = useClientCall();
  const { address, clientId, clientName, clientPhone, propertyId, propertyLabel, roofType } = job;
  return (
    <ListSection>
      <ListItem
        icon="place"
        label={address}
        aria-label={`Open ${address} in maps`}
        trailingIcon="north-east"
        onPress={() => void openMaps(address)}
      />
      {clientName !== null && (
        <ListItem
          icon="person"
          label={clientName}
          onPress={clientId === null ? undefined : () => router.push(`/clients/${clientId}`)}
          action={
            clientId && clientPhone ? (
              <IconButton
                icon="call"
                label={`Call ${clientName}`}
                style={{ marginRight: -SPACING.sm }}
                onPress={() => callClient({ id: clientId, name: clientName, phone: clientPhone })}
              />
            ) : undefined
          }
        />
      )}
      {propertyLabel !== null && (
        <ListItem icon="home-work" label={propertyLabel} onPress={() => router.push(`/properties/${propertyId}`)}>
          {roofType !== '' && (
            <AppText variant="detail" color="secondaryText">
              {roofType}
            </AppText>
          )}
        </ListItem>
      )}
      <JobCrewItem job={job} />
    </ListSection>
  );
}
