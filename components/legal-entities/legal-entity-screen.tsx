import { useLegalEntityClients } from '@/hooks/clients/use-clients';
import { useLegalEntity } from '@/hooks/legal-entities/use-legal-entities';
import { useProperties } from '@/hooks/properties/use-properties';
import type { Schemas } from '@/lib/api/types';
import { ClientListItem } from '../clients/client-list-item';
import { AddressItem, PhoneItem } from '../directory/contact-items';
import { PROFILE_TILE_SIZE, ProfileHeader } from '../directory/profile-header';
import { ArchivedNotice, RecordMenu } from '../directory/record-administration';
import { RelatedSection } from '../directory/related-section';
import { PropertyListItem } from '../properties/property-list-item';
import { DetailScreen } from '../screens/detail-screen';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { LegalEntityTile } from './legal-entity-list-item';

export function LegalEntityScreen({ id }: { id: string }) {
  return (
    <DetailScreen
      query={useLegalEntity(id)}
      relatedResources={['clients', 'properties']}
      getChrome={(legalEntity) => ({
        headerRight: (
          <RecordMenu
            resource="legalEntities"
            record={legalEntity}
            name={legalEntity.name}
            editHref={`/legal-entities/${id}/edit`}
          />
        ),
      })}
    >
      {(legalEntity) => <LegalEntityProfile legalEntity={legalEntity} />}
    </DetailScreen>
  );
}

function LegalEntityProfile({ legalEntity }: { legalEntity: Schemas['LegalEntity'] }) {
  const { id, name, registrationNumber, fullAddress, phone } = legalEntity;
  const [clientsQuery, propertiesQuery] = [useLegalEntityClients(id), useProperties({ legalEntityId: id })];
  return (
    <>
      <ProfileHeader leading={<LegalEntityTile size={PROFILE_TILE_SIZE} />} title={name} subtitle="Legal entity" />
      <ArchivedNotice resource="legalEntities" record={legalEntity} />
      <ListSection>
        <ListItem icon="tag" label="Registration number" value={registrationNumber} />
        <AddressItem address={fullAddress} />
        {phone ? <PhoneItem phone={phone} /> : null}
      </ListSection>
      <RelatedSection
        title="Clients"
        query={clientsQuery}
        renderItem={(client) => <ClientListItem client={client} />}
      />
      <RelatedSection
        title="Properties"
        query={propertiesQuery}
        renderItem={(property) => <PropertyListItem property={property} />}
      />
    </>
  );
}
