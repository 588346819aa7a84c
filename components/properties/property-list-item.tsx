import { router } from 'expo-router';
import type { Schemas } from '@/lib/api/types';
import { IconTile } from '../ui/icon-tile';
import { ListItem, type ListItemProps } from '../ui/list-item';
import { StatusTag } from '../ui/status-tag';

export function PropertyListItem({
  property,
  ...props
}: { property: Schemas['Property'] } & Pick<ListItemProps, 'trailing' | 'onPress'>) {
  return (
    <ListItem
      leading={<IconTile icon="roofing" />}
      label={property.label}
      description={property.fullAddress}
      onPress={() => router.push(`/properties/${property.id}`)}
      {...props}
    >
      {property.hazards !== '' && <StatusTag label="Hazards" tone="warning" icon="warning" />}
    </ListItem>
  );
}
