import { createArticle, createProcess } from '../factories/articles.ts';
import { createCallout } from '../factories/callouts.ts';
import { createClient } from '../factories/clients.ts';
import { createMessage, openConversation } from '../factories/conversations.ts';
import { createLegalEntity, createProperty } from '../factories/directory.ts';
import { createEmployee } from '../factories/employees.ts';
import { createEquipment, createIncident, createReservation } from '../factories/equipment.ts';
import { buildForecast, setForecast } from '../factories/forecasts.ts';
import { createLeaveRequest, createTimeEntry, createTimesheetApproval } from '../factories/hours.ts';
import { createJob } from '../factories/jobs.ts';
import { createAppointment, createCallLog } from '../factories/sales.ts';
import { resetTables } from '../support/test-database.ts';
import { insertRow, testServer } from '../support/test-server.ts';

/**
 * Empties the database and creates one caller of each kind. `owner` is the field employee whom the personal records
 * belong to, and `sales` owns the sales records. `colleague` is a field employee of their team who owns nothing.
 */
export async function createCallers() {
  await resetTables(testServer.context.database);
  setForecast(buildForecast());
  const [owner, colleague, sales, manager, otherManager, admin, deactivated] = await Promise.all([
    createEmployee(),
    createEmployee(),
    createEmployee({ role: 'sales' }),
    createEmployee({ role: 'manager' }),
    createEmployee({ role: 'manager', team: 'South' }),
    createEmployee({ role: 'admin', team: 'Office' }),
    createEmployee({ role: 'admin', active: false }),
  ]);
  return { anonymous: { accessToken: '' }, owner, colleague, sales, manager, otherManager, admin, deactivated };
}

// Each function creates a record for the callers. `values` selects the state that an operation needs.

export const addArticle = ({ manager }, values) => createArticle(manager, values);
export const addProcess = ({ manager }) => createProcess(manager);
export const addCallout = ({ owner }) => createCallout(owner);
export const addClient = ({ admin }, values) => createClient(admin, values);
export const addLegalEntity = ({ admin }, values) => createLegalEntity(admin, values);
export const addProperty = ({ admin }, values) => createProperty(admin, values);
export const addEquipment = ({ admin }, values) => createEquipment(admin, values);
export const addJob = ({ manager, owner }, values) => createJob(manager, { assignees: [owner], ...values });
export const addAppointment = ({ sales }) => createAppointment(sales);
export const addLeaveRequest = ({ owner }) => createLeaveRequest(owner);
export const addTimeEntry = ({ owner }, values) => createTimeEntry(owner, values);
export const addApproval = ({ owner, manager }, weekStart) => createTimesheetApproval(owner, manager, weekStart);
export const addCallLog = async (callers) => createCallLog(callers.sales, await addClient(callers));
export const addIncident = async (callers) => createIncident(callers.owner, await addEquipment(callers));
export const addReservation = async (callers, values) =>
  createReservation(callers.owner, await addEquipment(callers), values);

/** A group of `owner` and `sales`, with one message. */
export async function addConversation({ owner, sales }) {
  const conversation = await openConversation(owner, [sales], { title: 'North crew' });
  await createMessage(sales, conversation);
  return conversation;
}

export async function addMaintenanceRecord(callers) {
  const equipmentId = (await addEquipment(callers)).id;
  return insertRow('maintenanceRecords', {
    equipmentId,
    date: '2027-06-01',
    description: 'Greased',
    doneBy: 'Depot',
    createdById: callers.manager.id,
  });
}

export function addNotification({ owner }) {
  return insertRow('notifications', { employeeId: owner.id, category: 'news', title: 'News', body: '', target: '/' });
}

export async function addPhoto(callers) {
  const image = { kind: 'image', contentType: 'image/jpeg', fileName: 'photo.jpg', byteSize: 1, width: 1, height: 1 };
  const ownerId = (await addCallout(callers)).id;
  return insertRow('media', {
    ...image,
    uploaderId: callers.owner.id,
    takenAt: testServer.now,
    ownerType: 'callout',
    ownerId,
  });
}
