import { createConflictError, createForbiddenError } from '../../http/errors.ts';
import { hasRole, type Actor } from '../employees/access.ts';
import type { Job, JobAction } from './schemas.ts';

type JobState = Pick<Job, 'status' | 'assigneeIds' | 'roofOpenedAt'>;

interface ActionRule {
  /** Managers may take every action. */
  allowsAssignees: boolean;
  isApplicable(job: JobState): boolean;
}

export const ACTIVE_JOB_STATUSES: Job['status'][] = ['planned', 'in_progress'];

export function isJobActive({ status }: Pick<Job, 'status'>): boolean {
  return ACTIVE_JOB_STATUSES.includes(status);
}

const ACTION_RULES: Record<JobAction, ActionRule> = {
  start: { allowsAssignees: true, isApplicable: (job) => job.status === 'planned' },
  complete: { allowsAssignees: true, isApplicable: (job) => job.status === 'in_progress' },
  edit: { allowsAssignees: false, isApplicable: () => true },
  reschedule: { allowsAssignees: false, isApplicable: isJobActive },
  cancel: { allowsAssignees: false, isApplicable: isJobActive },
  reopen: { allowsAssignees: false, isApplicable: (job) => !isJobActive(job) },
  open_roof: { allowsAssignees: true, isApplicable: (job) => isJobActive(job) && job.roofOpenedAt === null },
  cover_roof: { allowsAssignees: true, isApplicable: (job) => job.roofOpenedAt !== null },
};

/** Whether `actor` may take `action` on `job`, whatever its status. */
export function isActionPermitted(actor: Actor, job: JobState, action: JobAction): boolean {
  return hasRole(actor, 'manager') || (ACTION_RULES[action].allowsAssignees && job.assigneeIds.includes(actor.id));
}

export function listAllowedActions(actor: Actor, job: JobState): JobAction[] {
  return (Object.keys(ACTION_RULES) as JobAction[]).filter(
    (action) => isActionPermitted(actor, job, action) && ACTION_RULES[action].isApplicable(job),
  );
}

const STATUS_MESSAGES: Record<Job['status'], string> = {
  planned: 'This job has not started yet.',
  in_progress: 'This job is already in progress.',
  done: 'This job is already done.',
  cancelled: 'This job was cancelled.',
};

/** Throws a 403 if `actor` may never take `action` on `job`, and a 409 if its status prevents it. */
export function assertActionAllowed(actor: Actor, job: JobState, action: JobAction): void {
  if (!isActionPermitted(actor, job, action)) throw createForbiddenError('Only the crew or a manager can do this.');
  if (!ACTION_RULES[action].isApplicable(job)) throw createConflictError('invalid_status', STATUS_MESSAGES[job.status]);
}
