import { hasRole, type Actor } from '../employees/access.ts';

export const CALLOUT_ACTIONS = ['edit', 'label_photos', 'create_job'] as const;
type CalloutAction = (typeof CALLOUT_ACTIONS)[number];

export function listCalloutActions(actor: Actor, callout: { authorId: string; jobId: string | null }): CalloutAction[] {
  const isAuthor = callout.authorId === actor.id;
  const isManager = hasRole(actor, 'manager');
  const isAllowed = {
    edit: isAuthor,
    label_photos: isAuthor || isManager,
    create_job: isManager && callout.jobId === null,
  };
  return CALLOUT_ACTIONS.filter((action) => isAllowed[action]);
}
