import { router } from 'expo-router';
import { useClientCall } from '@/hooks/call-logs/use-client-call';
import { IconButton } from '../ui/icon-button';
import { ListItem } from '../ui/list-item';

/** A row that opens a client's profile, with a button that calls them. */
export function CallableClientItem({ id, name, phone }: { id: string; name: string; phone: string | null }) {
  const callClient = useClientCall();
  return (
    <ListItem
      icon="person"
      label={name}
      onPress={() => router.push(`/clients/${id}`)}
      action={
        phone ? <IconButton icon="call" label={`Call ${name}`} onPress={() => callClient({ id, name, phone })} /> : null
      }
    />
  );
}
