import type { Context, RequestContext } from '../../src/context.ts';
import { createEquipment } from '../../src/modules/equipment/service.ts';
import { addDaysToDate, getIsoWeekday, getNow, getToday } from '../../src/time/calendar.ts';
import { drawEquipment } from './equipment-pictures.ts';
import { insertEach } from './insert-each.ts';
import { insertSampleJob } from './jobs.ts';
import { uploadPicture } from './pictures.ts';
import { createActorContext, type SampleCompany, type SeedStep } from './sample-company.ts';

const FRIDAY = 5;

const EQUIPMENT = {
  hoist: { name: 'Slate hoist', reference: 'HOI-003', category: 'Lifting', drawing: 'hoist' },
  damagedHarness: { name: 'Rope access kit', reference: 'SAF-031', category: 'Safety', drawing: 'harness' },
  spareHarness: { name: 'Rope access kit', reference: 'SAF-032', category: 'Safety', drawing: 'harness' },
} as const;

/** One conflict of each kind. The next three weekdays are always within the next 7 days. */
export const seedPlanning: SeedStep = async (context, company) => {
  const firstDate = getNextWeekday(getToday(context));
  const secondDate = getNextWeekday(firstDate);
  await seedWeatherAndEquipmentConflicts(context, company, firstDate, secondDate);
  await seedLeaveConflict(context, company, secondDate);
  await seedDoubleAssignment(context, company, getNextWeekday(secondDate));
};

async function seedWeatherAndEquipmentConflicts(
  context: Context,
  company: SampleCompany,
  stormDate: string,
  date: string,
) {
  const { database } = context;
  const { admin, foreman, manager, southForeman, southManager } = company.employees;
  // The parish is in the storm area of the sample weather provider.
  const stormJob = await insertSampleJob(context, company, {
    title: 'Slate roof, St Anne’s hall',
    client: 'parish',
    date: stormDate,
    start: '08:00',
    end: '16:00',
    crew: ['foreman', 'roofer'],
    notes: 'Replace the slipped slates above the porch.',
  });
  const skylightJob = await insertSampleJob(context, company, {
    title: 'Skylight fitting',
    client: 'nguyen',
    date,
    start: '08:00',
    end: '12:00',
    crew: ['southForeman', 'southRoofer'],
  });
  const equipment = await insertEquipment(createActorContext(context, admin));
  await database
    .insertInto('reservations')
    .values([
      {
        equipmentId: equipment.hoist.id,
        jobId: stormJob.id,
        requesterId: foreman.id,
        reviewerId: manager.id,
        fromDate: stormDate,
        toDate: stormDate,
        status: 'approved',
      },
      {
        equipmentId: equipment.damagedHarness.id,
        jobId: skylightJob.id,
        requesterId: southForeman.id,
        reviewerId: southManager.id,
        fromDate: date,
        toDate: date,
        status: 'approved',
      },
    ])
    .execute();
}

async function insertEquipment(adminContext: RequestContext) {
  const equipment = await insertEach(EQUIPMENT, async ({ drawing, ...values }) => {
    const photoId = await uploadPicture(adminContext, drawEquipment(drawing));
    return (await createEquipment(adminContext, { ...values, photoId })).record;
  });
  await adminContext.database
    .updateTable('equipment')
    .set({ condition: 'out_of_service' })
    .where('id', '=', equipment.damagedHarness.id)
    .execute();
  await adminContext.database
    .insertInto('incidents')
    .values({
      equipmentId: equipment.damagedHarness.id,
      reporterId: adminContext.actor.id,
      description: 'The rope sheath is cut near the anchor end.',
      severity: 'high',
      createdAt: getNow(adminContext),
    })
    .execute();
  return equipment;
}

async function seedLeaveConflict(context: Context, company: SampleCompany, date: string) {
  const { apprentice, manager } = company.employees;
  await insertSampleJob(context, company, {
    title: 'Flat roof repair',
    client: 'school',
    date,
    start: '08:00',
    end: '16:00',
    crew: ['foreman', 'apprentice'],
  });
  await context.database
    .insertInto('leaveRequests')
    .values({
      employeeId: apprentice.id,
      type: 'other',
      startDate: date,
      endDate: date,
      comment: 'Roofing certificate exam.',
      status: 'approved',
      reviewerId: manager.id,
    })
    .execute();
}

async function seedDoubleAssignment(context: Context, company: SampleCompany, date: string) {
  await insertSampleJob(context, company, {
    title: 'Valley relining',
    client: 'orchard',
    date,
    start: '08:00',
    end: '12:00',
    crew: ['foreman', 'roofer'],
  });
  await insertSampleJob(context, company, {
    title: 'Downpipe replacement',
    client: 'bakery',
    date,
    start: '10:00',
    end: '15:00',
    crew: ['roofer', 'apprentice'],
  });
}

function getNextWeekday(date: string): string {
  const nextDate = addDaysToDate(date, 1);
  return getIsoWeekday(nextDate) <= FRIDAY ? nextDate : getNextWeekday(nextDate);
}
