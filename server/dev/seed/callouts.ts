import { subMinutes } from 'date-fns';
import type { Context } from '../../src/context.ts';
import { createCallout } from '../../src/modules/callouts/service.ts';
import { addDaysToDate, getToday, toInstant } from '../../src/time/calendar.ts';
import { drawRoof, uploadPicture } from './pictures.ts';
import { createActorContext, type SampleCompany, type SeedStep } from './sample-company.ts';

interface SampleCallout {
  author: keyof SampleCompany['employees'];
  /** A job, which supplies the client and address, or a site that has no job yet. */
  site: keyof SampleCompany['jobs'] | { clientId?: string; clientName?: string; address: string };
  dayOffset: number;
  time: string;
  comments: string;
  urgent?: boolean;
  photos: { style: Parameters<typeof drawRoof>[0]; caption?: string; tag?: 'before' | 'after' }[];
}

function listSampleCallouts({ clients }: SampleCompany): SampleCallout[] {
  return [
    {
      author: 'roofer',
      site: 'leakSurvey',
      dayOffset: -3,
      time: '10:15',
      comments: 'Water enters at the hatch kerb. The lead flashing has split along 40 cm and needs replacing.',
      photos: [{ style: 'slate', caption: 'Split flashing at the hatch', tag: 'before' }, { style: 'evening' }],
    },
    {
      author: 'southForeman',
      site: { clientName: 'Paul Mercier', address: '21 Tanners Row, Oullins' },
      dayOffset: -2,
      time: '16:20',
      comments: 'Neighbour asked for a quote. Moss on the whole north side, gutters full.',
      photos: [{ style: 'evening', caption: 'North side from the lane' }],
    },
    {
      author: 'foreman',
      site: 'ridgeRepair',
      dayOffset: -1,
      time: '15:35',
      comments: 'Ridge rebedded over 9 m. Two ridge tiles were cracked and have been replaced.',
      photos: [
        { style: 'evening', caption: 'Loose mortar along the ridge', tag: 'before' },
        { style: 'clay', caption: 'Ridge rebedded and pointed', tag: 'after' },
      ],
    },
    {
      author: 'southRoofer',
      site: { clientId: clients.parish.id, address: clients.parish.address },
      dayOffset: 0,
      time: '08:05',
      comments: 'Slates sliding above the side door. I taped off the path. Needs a crew before the next wind.',
      urgent: true,
      photos: [{ style: 'slate', caption: 'Slipped slates above the side door', tag: 'before' }],
    },
    {
      author: 'foreman',
      site: 'northSlope',
      dayOffset: 0,
      time: '10:42',
      comments: 'Six cracked tiles near the valley. Underlay is wet, tarp fitted.',
      photos: [
        { style: 'clay', caption: 'Cracked tiles left of the valley', tag: 'before' },
        { style: 'slate', caption: 'Wet underlay', tag: 'before' },
        { style: 'evening', caption: 'Tarp fitted for the night', tag: 'after' },
      ],
    },
  ];
}

export const seedCallouts: SeedStep = async (context, company) => {
  for (const callout of listSampleCallouts(company)) await seedCallout(context, company, callout);
};

async function seedCallout(context: Context, { employees, jobs }: SampleCompany, callout: SampleCallout) {
  const { author, site, dayOffset, time, photos, ...values } = callout;
  const plannedTime = Date.parse(toInstant(addDaysToDate(getToday(context), dayOffset), time, context.timeZone));
  const submittedAt = new Date(Math.min(plannedTime, context.clock.now().getTime()));
  const actorContext = createActorContext({ ...context, clock: { now: () => submittedAt } }, employees[author]);
  const cameraContext = { ...actorContext, clock: { now: () => subMinutes(submittedAt, 5) } };

  const photoLabels = [];
  for (const { style, ...label } of photos) {
    photoLabels.push({ ...label, id: await uploadPicture(cameraContext, drawRoof(style)) });
  }
  const siteValues =
    typeof site === 'string'
      ? { jobId: jobs[site].id, clientId: jobs[site].clientId, address: jobs[site].address }
      : site;
  await createCallout(actorContext, {
    ...values,
    ...siteValues,
    photoIds: photoLabels.map(({ id }) => id),
    photoLabels,
  });
}
