import type { Context, RequestContext } from '../../src/context.ts';
import type { seedClients } from './clients.ts';
import type { seedEmployees } from './employees.ts';
import type { seedJobs } from './jobs.ts';

export interface SampleCompany {
  employees: Awaited<ReturnType<typeof seedEmployees>>;
  clients: Awaited<ReturnType<typeof seedClients>>;
  jobs: Awaited<ReturnType<typeof seedJobs>>;
}

export type SeedStep = (context: Context, company: SampleCompany) => Promise<void>;
export type SampleEmployee = SampleCompany['employees']['foreman'];

/** Lets a seed step call a service as `employee`. */
export function createActorContext(context: Context, employee: SampleEmployee): RequestContext {
  return { ...context, actor: { ...employee, sessionId: '' } };
}
