import type { NotNull } from 'kysely';
import { listActiveEmployeeIds, listReviewerIds } from '../modules/employees/access.ts';
import { formatEquipmentName } from '../modules/equipment/availability.ts';
import { selectDueEquipment } from '../modules/maintenance-records/queries.ts';
import { sendNotifications } from '../modules/notifications/send.ts';
import { isReservationOverdue } from '../modules/reservations/queries.ts';
import { formatDate } from '../time/format.ts';
import type { Task } from './task.ts';

// Each deduplicationKey holds the due date, so a new due date earns a new reminder.

export const remindOverdueReturnsTask: Task = {
  name: 'remind-overdue-returns',
  schedule: '0 8 * * *',
  async run(context) {
    const reservations = await context.database
      .selectFrom('reservations')
      .innerJoin('equipment', 'equipment.id', 'reservations.equipmentId')
      .innerJoin('employees', 'employees.id', 'reservations.requesterId')
      .select(['reservations.id', 'toDate', 'requesterId', 'equipment.name', 'reference', 'active', 'teamKey'])
      .where(isReservationOverdue(context))
      .execute();

    for (const { id, toDate, requesterId, active, teamKey, ...equipment } of reservations) {
      await sendNotifications(context, {
        employeeIds: active ? [requesterId] : await listReviewerIds(context, { id: requesterId, teamKey }),
        category: 'reminder',
        title: 'Equipment return overdue',
        body: `${formatEquipmentName(equipment)} was due back on ${formatDate(toDate)}.`,
        target: `/reservations/${id}`,
        deduplicationKey: `return-overdue:${id}:${toDate}`,
      });
    }
  },
};

export const remindDueMaintenanceTask: Task = {
  name: 'remind-due-maintenance',
  schedule: '0 8 * * *',
  async run(context) {
    const managerIds = await listActiveEmployeeIds(context, 'manager');
    const dueEquipment = await selectDueEquipment(context)
      .select(['id', 'name', 'reference', 'nextDue'])
      .$narrowType<{ nextDue: NotNull }>()
      .execute();

    for (const equipment of dueEquipment) {
      await sendNotifications(context, {
        employeeIds: managerIds,
        category: 'reminder',
        title: 'Maintenance due',
        body: `${formatEquipmentName(equipment)} is due for maintenance on ${formatDate(equipment.nextDue)}.`,
        target: `/equipment/${equipment.id}`,
        deduplicationKey: `maintenance-due:${equipment.id}:${equipment.nextDue}`,
      });
    }
  },
};

export const equipmentReminderTasks: Task[] = [remindOverdueReturnsTask, remindDueMaintenanceTask];
