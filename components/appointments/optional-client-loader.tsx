import type { ReactNode } from 'react';
import { useClient } from '@/hooks/clients/use-clients';
import type { Schemas } from '@/lib/api/types';
import { RecordLoader } from '../screens/record-loader';

interface OptionalClientLoaderProps {
  clientId: string | undefined;
  children(client?: Schemas['Client']): ReactNode;
}

/** Loads the client that a new record starts from, when the link names one. */
export function OptionalClientLoader({ clientId, children }: OptionalClientLoaderProps) {
  return clientId ? <ClientLoader clientId={clientId}>{children}</ClientLoader> : children();
}

function ClientLoader({ clientId, children }: OptionalClientLoaderProps & { clientId: string }) {
  return <RecordLoader query={useClient(clientId)}>{children}</RecordLoader>;
}
