import type { ReactNode } from 'react';
import { useHasRole } from '@/hooks/auth/use-account';
import type { Role } from '@/lib/auth/roles';
import { ForbiddenView } from '../ui/error-view';
import { ScrollScreen } from './scroll-screen';

/** Wraps the screen of a route that needs more than the field role, so that a link cannot open it. */
export function RoleGuard({ requiredRole, children }: { requiredRole: Role; children: ReactNode }) {
  if (useHasRole(requiredRole)) return children;
  return (
    <ScrollScreen>
      <ForbiddenView />
    </ScrollScreen>
  );
}
