import { useQuery } from '@tanstack/react-query';
import { hasRole, type Role } from '@/lib/auth/roles';
import { refreshAccount, useSessionStore, type Account } from '@/stores/session-store';

/** For screens under `app/(app)`, which are mounted only while an employee is signed in. */
export function useAccount(): Account {
  const account = useSessionStore((state) => state.account);
  if (!account) throw new Error('useAccount was called without a signed-in employee');
  return account;
}

export function useHasRole(requiredRole: Role): boolean {
  return hasRole(useAccount().profile.role, requiredRole);
}

/** Keeps the stored profile and company settings current. */
export function useAccountRefresh(): void {
  useQuery({ queryKey: ['account'], queryFn: refreshAccount, notifyOnChangeProps: [] });
}
