import { api } from '@/stores/api';
import { requestConfirmation } from '@/stores/feedback-store';
import { useActionMutation } from '../api/use-action-mutation';

const COLLECTION_PATHS = { clients: '/clients', properties: '/properties', legalEntities: '/legal-entities' } as const;

export type ArchivableResource = keyof typeof COLLECTION_PATHS;

/** Archives a record after a confirmation, or restores it. */
export function useArchiveActions(resource: ArchivableResource, id: string) {
  const mutation = useActionMutation({
    resource,
    mutationFn: (action: 'archive' | 'restore') =>
      api.post(`${COLLECTION_PATHS[resource]}/{id}/${action}`, { path: { id } }),
    successMessage: (_record, action) => (action === 'archive' ? 'Archived' : 'Restored'),
  });

  async function archiveRecord(name: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Archive ${name}?`,
      message: 'It leaves the directory and the pickers. Its history stays, and you can restore it at any time.',
      confirmLabel: 'Yes, archive',
      isDestructive: true,
    });
    if (isConfirmed) mutation.run('archive');
  }

  return { archiveRecord, restoreRecord: () => mutation.run('restore') };
}
