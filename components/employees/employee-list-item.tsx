import { router } from 'expo-router';
import type { Schemas } from '@/lib/api/types';
import { ROLE_LABELS } from '@/lib/auth/roles';
import { joinDetails } from '@/lib/text';
import { dialPhoneNumber } from '@/services/links';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { IconButton } from '../ui/icon-button';
import { ListItem } from '../ui/list-item';

interface EmployeeListItemProps {
  employee: Schemas['Employee'];
  /** Replaces the role and team. */
  description?: string;
  hasCallButton?: boolean;
}

export function describeEmployee({ role, team }: Schemas['Employee']): string {
  return joinDetails(ROLE_LABELS[role], team);
}

export function EmployeeListItem({ employee, description, hasCallButton = true }: EmployeeListItemProps) {
  const { id, name, phone, active } = employee;
  const canCall = hasCallButton && active && phone !== '';
  return (
    <ListItem
      leading={<EmployeeAvatar employee={employee} />}
      label={name}
      description={description ?? describeEmployee(employee)}
      action={canCall && <IconButton icon="call" label={`Call ${name}`} onPress={() => void dialPhoneNumber(phone)} />}
      onPress={() => router.push(`/employees/${id}`)}
    />
  );
}
