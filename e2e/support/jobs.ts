import { toInstant } from '../../lib/dates/time-zone';
import { getDate } from './actions';
import { COMPANY_TIME_ZONE } from './system';

/** Creates a job from 08:00 to 16:00, today unless `dayOffset` is given. */
export function createJob(manager, { dayOffset = 0, ...values } = {}) {
  const [start, end] = ['08:00', '16:00'].map((time) => toInstant(getDate(dayOffset), time, COMPANY_TIME_ZONE));
  return manager.post('/jobs', { title: 'Verge repair', address: '4 Mill Lane, Lyon', start, end, ...values });
}
