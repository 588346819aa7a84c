import { useQuery } from '@tanstack/react-query';
import type { RequestBody } from '@/lib/api/types';
import { api } from '@/stores/api';
import { useActionMutation } from '../api/use-action-mutation';

/** Read afresh for the form, which would otherwise save outdated settings back. Other screens use `useAccount`. */
export function useCompanySettings() {
  return useQuery({ queryKey: ['company'], queryFn: () => api.get('/company'), gcTime: 0 });
}

export function useUpdateCompany() {
  return useActionMutation({
    resource: 'company',
    mutationFn: (body: RequestBody<'updateCompany'>) => api.patch('/company', { body }),
    successMessage: 'Company settings saved',
  }).mutateAsync;
}
