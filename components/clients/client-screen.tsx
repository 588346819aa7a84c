import { router } from 'expo-router';
import { useHasRole } from '@/hooks/auth/use-account';
import { useClientCall } from '@/hooks/call-logs/use-client-call';
import { useClient } from '@/hooks/clients/use-clients';
import { useProperties } from '@/hooks/properties/use-properties';
import type { Schemas } from '@/lib/api/types';
import { CLIENT_TYPE_LABELS } from '@/lib/directory/client-types';
import { ClientSalesSections } from '../appointments/client-sales-sections';
import { ContactButtons } from '../directory/contact-buttons';
import { AddressItem, EmailItem, PhoneItem } from '../directory/contact-items';
import { PROFILE_TILE_SIZE, ProfileHeader } from '../directory/profile-header';
import { ArchivedNotice, RecordMenu } from '../directory/record-administration';
import { RelatedSection } from '../directory/related-section';
import { WorkHistory } from '../directory/work-history';
import { LegalEntityLink } from '../legal-entities/legal-entity-list-item';
import { PropertyListItem } from '../properties/property-list-item';
import { DetailScreen } from '../screens/detail-screen';
import { ListSection } from '../ui/list-section';
import { ClientTile } from './client-list-item';

export function ClientScreen({ id }: { id: string }) {
  return (
    <DetailScreen
      query={useClient(id)}
      relatedResources={['properties', 'jobs', 'callouts', 'appointments', 'callLogs']}
      getChrome={(client) => ({
        headerRight: (
          <RecordMenu resource="clients" record={client} name={client.name} editHref={`/clients/${id}/edit`} />
        ),
      })}
    >
      {(client) => <ClientProfile client={client} />}
    </DetailScreen>
  );
}

function ClientProfile({ client }: { client: Schemas['Client'] }) {
  const { id, name, phone, email, legalEntityId, legalEntityName } = client;
  const propertiesQuery = useProperties({ clientId: id });
  const canAddProperty = useHasRole('admin') && !client.archived;
  const callClient = useClientCall();
  const handleCall = () => phone && callClient({ id, name, phone });
  return (
    <>
      <ProfileHeader
        leading={<ClientTile client={client} size={PROFILE_TILE_SIZE} />}
        title={name}
        subtitle={`Client · ${CLIENT_TYPE_LABELS[client.type]}`}
      />
      <ArchivedNotice resource="clients" record={client} />
      <ContactButtons phone={phone} email={email} onCall={handleCall} />
      <ListSection>
        <AddressItem address={client.fullAddress} />
        {phone ? <PhoneItem phone={phone} onCall={handleCall} /> : null}
        {email ? <EmailItem email={email} /> : null}
        {legalEntityId ? <LegalEntityLink id={legalEntityId} name={legalEntityName} /> : null}
      </ListSection>
      <RelatedSection
        title="Properties"
        query={propertiesQuery}
        addAction={
          canAddProperty && { label: 'Add a property', onPress: () => router.push(`/properties/new?clientId=${id}`) }
        }
        renderItem={(property) => <PropertyListItem property={property} />}
      />
      <WorkHistory filter={{ clientId: id }} />
      <ClientSalesSections clientId={id} />
    </>
  );
}
