import type { Context } from '../../src/context.ts';
import { createEquipment } from '../../src/modules/equipment/service.ts';
import { createMaintenanceRecord } from '../../src/modules/maintenance-records/service.ts';
import { setAttachments } from '../../src/modules/media/attachments.ts';
import { addDaysToDate, getToday, toInstant } from '../../src/time/calendar.ts';
import { drawEquipment } from './equipment-pictures.ts';
import { insertEach } from './insert-each.ts';
import { uploadPicture } from './pictures.ts';
import { createActorContext, type SampleCompany, type SeedStep } from './sample-company.ts';

const EQUIPMENT = {
  shortLadder: { name: 'Roof ladder, 6 m', reference: 'LAD-014', category: 'Access', drawing: 'ladder' },
  longLadder: { name: 'Échelle de couvreur, 9 m', reference: 'LAD-015', category: 'Access', drawing: 'ladder' },
  scaffold: { name: 'Mobile scaffold tower', reference: 'SCA-001', category: 'Access', drawing: 'scaffold' },
  slateHoist: { name: 'Ladder hoist, 150 kg', reference: 'HOI-001', category: 'Lifting', drawing: 'hoist' },
  tileHoist: { name: 'Tile hoist', reference: 'HOI-002', category: 'Lifting', drawing: 'hoist' },
  harness: { name: 'Fall-arrest harness', reference: 'SAF-011', category: 'Safety', drawing: 'harness' },
  guardrail: { name: 'Guardrail kit, 12 m', reference: 'SAF-021', category: 'Safety', drawing: 'guardrail' },
  tipper: { name: 'Tipper truck', reference: 'VEH-002', category: 'Vehicles', drawing: 'truck' },
  flatbed: { name: 'Flatbed truck', reference: 'VEH-003', category: 'Vehicles', drawing: 'truck' },
  welder: { name: 'Hot-air welder', reference: 'TOO-120', category: 'Tools', drawing: 'welder' },
  nailer: { name: 'Coil nailer', reference: 'TOO-121', category: 'Tools', drawing: 'nailer' },
} as const;

type EquipmentKey = keyof typeof EQUIPMENT;
type SampleEquipment = Record<EquipmentKey, { id: string }>;

// Dates are day offsets from today.
const MAINTENANCE_RECORDS = [
  { item: 'tileHoist', date: -355, nextDue: -175, description: 'Cable and brake inspected. No fault found.' },
  { item: 'tileHoist', date: -172, nextDue: 9, description: 'Cable replaced, rails greased, load test passed.' },
  { item: 'shortLadder', date: -60, nextDue: 305, description: 'Rungs and ridge hook inspected.' },
  { item: 'scaffold', date: -186, nextDue: -4, description: 'Six-month inspection. Two wheel brakes replaced.' },
  { item: 'harness', date: -120, nextDue: 245, description: 'Annual inspection of webbing and buckles.' },
  { item: 'flatbed', date: -200, nextDue: 165, description: 'Oil, filters and front tyres changed.' },
] as const;

const INCIDENTS = [
  { item: 'nailer', date: -1, severity: 'high', description: 'The safety tip sticks, so it fires without contact.' },
  { item: 'flatbed', date: -2, severity: 'medium', description: 'The clutch slips on hills when loaded.' },
  { item: 'tileHoist', date: -3, severity: 'low', description: 'The cover of the remote control is cracked.' },
] as const;

const RESERVATIONS = [
  { item: 'tileHoist', requester: 'foreman', from: 0, to: 3, status: 'approved', job: 'northSlope' },
  { item: 'guardrail', requester: 'foreman', from: 0, to: 0, status: 'approved', job: 'northSlope' },
  { item: 'tileHoist', requester: 'southForeman', from: 11, to: 13, status: 'approved' },
  { item: 'longLadder', requester: 'foreman', from: -5, to: -2, status: 'approved' },
  { item: 'scaffold', requester: 'foreman', from: 9, to: 9, status: 'pending', job: 'mossTreatment' },
  { item: 'scaffold', requester: 'roofer', from: 8, to: 10, status: 'pending' },
  { item: 'tipper', requester: 'apprentice', from: 4, to: 5, status: 'pending' },
  { item: 'welder', requester: 'southRoofer', from: 14, to: 15, status: 'pending' },
  { item: 'shortLadder', requester: 'foreman', from: -3, to: -3, status: 'returned', job: 'leakSurvey' },
  { item: 'tipper', requester: 'foreman', from: -8, to: -7, status: 'rejected', reason: 'Take the flatbed instead.' },
] as const;

export const seedEquipment: SeedStep = async (context, company) => {
  const adminContext = createActorContext(context, company.employees.admin);
  const equipment = await insertEach(EQUIPMENT, async ({ drawing, ...values }) => {
    const photoId = await uploadPicture(adminContext, drawEquipment(drawing));
    return (await createEquipment(adminContext, { ...values, photoId })).record;
  });
  await seedMaintenanceRecords(context, company, equipment);
  await seedIncidents(context, company, equipment);
  await seedReservations(context, company, equipment);

  const updateEquipment = context.database.updateTable('equipment');
  await updateEquipment.set({ condition: 'out_of_service' }).where('id', '=', equipment.nailer.id).execute();
  await updateEquipment.set({ condition: 'in_maintenance' }).where('id', '=', equipment.flatbed.id).execute();
};

async function seedMaintenanceRecords(context: Context, { employees }: SampleCompany, equipment: SampleEquipment) {
  const today = getToday(context);
  for (const { item, date, nextDue, description } of MAINTENANCE_RECORDS) {
    await createMaintenanceRecord(createActorContext(context, employees.manager), {
      equipmentId: equipment[item].id,
      date: addDaysToDate(today, date),
      nextDue: addDaysToDate(today, nextDue),
      description,
    });
  }
}

async function seedIncidents(context: Context, { employees }: SampleCompany, equipment: SampleEquipment) {
  const reporterContext = createActorContext(context, employees.roofer);
  for (const { item, date, ...values } of INCIDENTS) {
    const { id } = await context.database
      .insertInto('incidents')
      .values({
        ...values,
        equipmentId: equipment[item].id,
        reporterId: employees.roofer.id,
        createdAt: toInstant(addDaysToDate(getToday(context), date), '15:40', context.timeZone),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    if (values.severity !== 'high') continue;
    const mediaIds = [await uploadPicture(reporterContext, drawEquipment(EQUIPMENT[item].drawing))];
    await setAttachments(reporterContext, { ownerType: 'incident', ownerId: id, mediaIds, fieldName: 'photoIds' });
  }
}

async function seedReservations(context: Context, { employees, jobs }: SampleCompany, equipment: SampleEquipment) {
  const today = getToday(context);
  const rows = RESERVATIONS.map((sample) => {
    const requester = employees[sample.requester];
    const reviewer = requester.team === 'South' ? employees.southManager : employees.manager;
    return {
      equipmentId: equipment[sample.item].id,
      requesterId: requester.id,
      jobId: 'job' in sample ? jobs[sample.job].id : null,
      fromDate: addDaysToDate(today, sample.from),
      toDate: addDaysToDate(today, sample.to),
      status: sample.status,
      reviewerId: sample.status === 'pending' ? null : reviewer.id,
      reason: 'reason' in sample ? sample.reason : null,
      createdAt: toInstant(addDaysToDate(today, Math.min(sample.from, 0) - 1), '17:10', context.timeZone),
    };
  });
  await context.database.insertInto('reservations').values(rows).execute();
}
