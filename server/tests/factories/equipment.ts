import { randomUUID } from 'node:crypto';
import { insertRow } from '../support/test-server.ts';

export function createEquipment(author, values = {}) {
  return insertRow('equipment', {
    name: 'Tile hoist',
    reference: `HOI-${randomUUID().slice(0, 8)}`,
    category: 'Lifting',
    createdById: author.id,
    ...values,
  });
}

/** A pending request for 8–10 June 2027, the week after the test clock's default day. */
export function createReservation(requester, equipment, values = {}) {
  return insertRow('reservations', {
    equipmentId: equipment.id,
    requesterId: requester.id,
    fromDate: '2027-06-08',
    toDate: '2027-06-10',
    ...values,
  });
}

/** An open low-severity incident of 1 June 2027. It leaves the item's condition unchanged. */
export function createIncident(reporter, equipment, values = {}) {
  return insertRow('incidents', {
    equipmentId: equipment.id,
    reporterId: reporter.id,
    description: 'The cable is frayed.',
    severity: 'low',
    createdAt: '2027-06-01T08:00:00.000Z',
    ...values,
  });
}
