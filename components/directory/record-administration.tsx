import { router, type Href } from 'expo-router';
import { useHasRole } from '@/hooks/auth/use-account';
import { useArchiveActions, type ArchivableResource } from '@/hooks/directory/use-archive-actions';
import { ActionMenu, type MenuAction } from '../ui/action-menu';
import { Notice } from '../ui/notice';

interface RecordMenuProps {
  resource: ArchivableResource;
  record: { id: string; archived: boolean };
  name: string;
  editHref: Href;
}

/** Edit, archive and restore, for administrators. */
export function RecordMenu({ resource, record, name, editHref }: RecordMenuProps) {
  const isAdmin = useHasRole('admin');
  const { archiveRecord, restoreRecord } = useArchiveActions(resource, record.id);
  if (!isAdmin) return null;
  const archiveAction: MenuAction = record.archived
    ? { label: 'Restore', icon: 'unarchive', onPress: restoreRecord }
    : { label: 'Archive', icon: 'archive', isDestructive: true, onPress: () => void archiveRecord(name) };
  return (
    <ActionMenu
      title={name}
      actions={[{ label: 'Edit', icon: 'edit', onPress: () => router.push(editHref) }, archiveAction]}
    />
  );
}

export function ArchivedNotice({ resource, record }: Pick<RecordMenuProps, 'resource' | 'record'>) {
  const isAdmin = useHasRole('admin');
  const { restoreRecord } = useArchiveActions(resource, record.id);
  if (!record.archived) return null;
  return (
    <Notice icon="archive" action={isAdmin ? { label: 'Restore', onPress: restoreRecord } : undefined}>
      Archived. It no longer appears in searches.
    </Notice>
  );
}
