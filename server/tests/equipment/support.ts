import { createEmployee } from '../factories/employees.ts';
import { createEquipment } from '../factories/equipment.ts';
import { listRows, requestAs } from '../support/test-server.ts';

// Around the test clock's default day, 2 June 2027.
export const PERIODS = {
  future: { fromDate: '2027-06-03', toDate: '2027-06-05' },
  starting: { fromDate: '2027-06-02', toDate: '2027-06-05' },
  ending: { fromDate: '2027-05-31', toDate: '2027-06-02' },
  past: { fromDate: '2027-05-30', toDate: '2027-06-01' },
};

/** A field employee, their manager, and one item. */
export async function createTeamWithEquipment(equipmentValues = {}) {
  const requester = await createEmployee();
  const manager = await createEmployee({ role: 'manager', name: 'Marc Lefèvre' });
  const equipment = await createEquipment(manager, { reference: 'HOI-002', ...equipmentValues });
  return { requester, manager, equipment };
}

export function sendAction(employee, reservation, action, body = { reason: 'Needed elsewhere' }) {
  return requestAs(employee).post(`/reservations/${reservation.id}/${action}`).send(body);
}

export function reportIncident(employee, equipment, values = {}) {
  return requestAs(employee)
    .post('/incidents')
    .send({ equipmentId: equipment.id, description: 'The brake fails.', severity: 'high', ...values });
}

export async function fetchEquipment(employee, equipment) {
  return (await requestAs(employee).get(`/equipment/${equipment.id}`).expect(200)).body;
}

export async function readReservation({ id }) {
  return (await listRows('reservations', { id }))[0];
}

export function listNotifications(employee) {
  return listRows('notifications', { employeeId: employee.id });
}
