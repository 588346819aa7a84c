import type { IconName } from './icons';
import type { Tone } from './theme';

export interface StatusAppearance {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** How every status of the API and of the callout queue is shown. */
export const STATUSES = {
  planned: { label: 'Planned', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'accent' },
  done: { label: 'Done', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  pending: { label: 'Pending', tone: 'warning', icon: 'schedule' },
  approved: { label: 'Approved', tone: 'success', icon: 'check' },
  rejected: { label: 'Rejected', tone: 'danger' },
  returned: { label: 'Returned', tone: 'neutral' },
  overdue: { label: 'Overdue', tone: 'danger', icon: 'error' },
  draft: { label: 'Draft', tone: 'neutral', icon: 'edit' },
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-done' },
  failed: { label: 'Failed', tone: 'danger', icon: 'error' },
  urgent: { label: 'Urgent', tone: 'danger', icon: 'priority-high' },
  available: { label: 'Available', tone: 'success' },
  reserved: { label: 'Reserved', tone: 'info' },
  in_maintenance: { label: 'In maintenance', tone: 'warning', icon: 'build' },
  out_of_service: { label: 'Out of service', tone: 'danger', icon: 'block' },
  low: { label: 'Low', tone: 'neutral' },
  medium: { label: 'Medium', tone: 'warning' },
  high: { label: 'High', tone: 'danger', icon: 'warning' },
  resolved: { label: 'Resolved', tone: 'success', icon: 'check' },
  archived: { label: 'Archived', tone: 'neutral' },
  deactivated: { label: 'Deactivated', tone: 'neutral' },
} satisfies Record<string, StatusAppearance>;

export type Status = keyof typeof STATUSES;
