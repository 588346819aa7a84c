import { router } from 'expo-router';
import type { Schemas } from '@/lib/api/types';
import { IconTile } from '../ui/icon-tile';
import { ListItem, type ListItemProps } from '../ui/list-item';

type Client = Schemas['Client'];

export function ClientTile({ client, size }: { client: Client; size?: number }) {
  return <IconTile icon={client.type === 'company' ? 'business' : 'person'} tone="info" size={size} />;
}

export function ClientListItem({ client, ...props }: { client: Client } & Pick<ListItemProps, 'trailing' | 'onPress'>) {
  return (
    <ListItem
      leading={<ClientTile client={client} />}
      label={client.name}
      description={client.fullAddress}
      onPress={() => router.push(`/clients/${client.id}`)}
      {...props}
    />
  );
}
