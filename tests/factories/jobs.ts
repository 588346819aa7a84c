/** A planned job on the test clock's default day, from 08:00 to 16:00 in Europe/Paris, assigned to `buildProfile()`. */
export function buildJob(values = {}) {
  return {
    id: 'job-1',
    title: 'Re-tile north slope',
    clientId: 'client-1',
    clientName: 'Orchard Residences',
    clientPhone: '+33 4 65 71 10 01',
    propertyId: null,
    propertyLabel: null,
    roofType: '',
    accessNotes: '',
    hazards: '',
    address: '18 Orchard Road, Lyon',
    lat: 45.76,
    lng: 4.84,
    start: '2027-06-02T06:00:00.000Z',
    end: '2027-06-02T14:00:00.000Z',
    assigneeIds: ['employee-1'],
    assignees: [{ id: 'employee-1', name: 'Sam Rivière', photoUrl: null, active: true }],
    status: 'planned',
    notes: '',
    roofOpenedAt: null,
    allowedActions: ['start', 'open_roof'],
    ...values,
  };
}
