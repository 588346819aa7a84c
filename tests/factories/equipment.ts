export function buildEquipment(values = {}) {
  return {
    id: 'equipment-1',
    name: 'Tile hoist',
    reference: 'HOI-002',
    category: 'Lifting',
    photoId: null,
    photoUrl: null,
    condition: 'in_service',
    archived: false,
    status: 'available',
    reservedUntil: null,
    nextDue: null,
    isMaintenanceDue: false,
    openIncidentCount: 0,
    bookings: [],
    allowedActions: ['reserve', 'report_incident'],
    ...values,
  };
}

/** A pending request of the signed-in employee for 8–10 June 2027. */
export function buildReservation(values = {}) {
  return {
    id: 'reservation-1',
    equipmentId: 'equipment-1',
    equipment: buildEquipment(),
    requesterId: 'employee-1',
    requester: { id: 'employee-1', name: 'Sam Rivière', photoUrl: null },
    jobId: null,
    jobTitle: null,
    from: '2027-06-08',
    to: '2027-06-10',
    status: 'pending',
    isOverdue: false,
    reviewerId: null,
    reviewerName: null,
    reason: null,
    createdAt: '2027-06-01T08:00:00.000Z',
    isEquipmentOverdue: false,
    competingRequestCount: 0,
    approvalBlockedReason: null,
    allowedActions: ['edit', 'cancel'],
    ...values,
  };
}

export function buildIncident(values = {}) {
  return {
    id: 'incident-1',
    equipmentId: 'equipment-1',
    equipment: buildEquipment(),
    reporterId: 'employee-2',
    reporterName: 'Léa Martin',
    description: 'The cable is frayed.',
    severity: 'high',
    photoIds: [],
    photos: [],
    createdAt: '2027-06-01T08:00:00.000Z',
    resolved: false,
    allowedActions: [],
    ...values,
  };
}
