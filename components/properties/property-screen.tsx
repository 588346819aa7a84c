import { router } from 'expo-router';
import { useHasRole } from '@/hooks/auth/use-account';
import { useProperty } from '@/hooks/properties/use-properties';
import type { Schemas } from '@/lib/api/types';
import { AddressItem, PhoneItem } from '../directory/contact-items';
import { PROFILE_TILE_SIZE, ProfileHeader } from '../directory/profile-header';
import { ArchivedNotice, RecordMenu } from '../directory/record-administration';
import { WorkHistory } from '../directory/work-history';
import { LegalEntityLink } from '../legal-entities/legal-entity-list-item';
import { DetailScreen } from '../screens/detail-screen';
import { AppText } from '../ui/app-text';
import { TextCard } from '../ui/card';
import { IconTile } from '../ui/icon-tile';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';

export function PropertyScreen({ id }: { id: string }) {
  const isManager = useHasRole('manager');
  return (
    <DetailScreen
      query={useProperty(id)}
      relatedResources={['jobs', 'callouts']}
      getChrome={(property) => ({
        headerRight: (
          <RecordMenu
            resource="properties"
            record={property}
            name={property.label}
            editHref={`/properties/${id}/edit`}
          />
        ),
        floatingAction: isManager &&
          !property.archived && {
            label: 'Job',
            'aria-label': 'New job here',
            onPress: () => router.push(`/jobs/new?propertyId=${id}`),
          },
      })}
    >
      {(property) => <PropertyProfile property={property} />}
    </DetailScreen>
  );
}

function PropertyProfile({ property }: { property: Schemas['Property'] }) {
  const { id, label, phone, roofType, hazards, accessNotes, clientId, clientName, legalEntityId, legalEntityName } =
    property;
  return (
    <>
      <ProfileHeader leading={<IconTile icon="roofing" size={PROFILE_TILE_SIZE} />} title={label} subtitle="Property" />
      <ArchivedNotice resource="properties" record={property} />
      {hazards !== '' && (
        <Notice tone="warning">
          <AppText variant="secondaryStrong" color="warning">
            Hazards:{' '}
          </AppText>
          {hazards}
        </Notice>
      )}
      <ListSection>
        <AddressItem address={property.fullAddress} />
        {phone ? <PhoneItem phone={phone} /> : null}
        {roofType !== '' && <ListItem icon="roofing" label="Roof type" value={roofType} />}
      </ListSection>
      {accessNotes !== '' && <TextCard label="Access notes" text={accessNotes} />}
      <ListSection title="Owner">
        {clientId ? (
          <ListItem
            icon="person"
            label="Client"
            value={clientName ?? ''}
            onPress={() => router.push(`/clients/${clientId}`)}
          />
        ) : null}
        {legalEntityId ? <LegalEntityLink id={legalEntityId} name={legalEntityName} /> : null}
      </ListSection>
      <WorkHistory filter={{ propertyId: id }} />
    </>
  );
}
