import { router } from 'expo-router';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/text';
import { IconTile } from '../ui/icon-tile';
import { ListItem, type ListItemProps } from '../ui/list-item';

export function LegalEntityTile({ size }: { size?: number }) {
  return <IconTile icon="account-balance" tone="success" size={size} />;
}

export function LegalEntityListItem({
  legalEntity,
  ...props
}: { legalEntity: Schemas['LegalEntity'] } & Pick<ListItemProps, 'trailing' | 'onPress'>) {
  return (
    <ListItem
      leading={<LegalEntityTile />}
      label={legalEntity.name}
      description={joinDetails(legalEntity.registrationNumber, legalEntity.city)}
      onPress={() => router.push(`/legal-entities/${legalEntity.id}`)}
      {...props}
    />
  );
}

/** The row of another profile that opens its legal entity. */
export function LegalEntityLink({ id, name }: { id: string; name: string | null }) {
  return (
    <ListItem
      icon="account-balance"
      label="Legal entity"
      value={name ?? ''}
      onPress={() => router.push(`/legal-entities/${id}`)}
    />
  );
}
