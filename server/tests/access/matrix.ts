import { createSession } from '../../src/modules/auth/sessions.ts';
import { createEmployee } from '../factories/employees.ts';
import { uploadFile } from '../factories/media.ts';
import { requestAnonymously, testServer } from '../support/test-server.ts';
import * as records from './records.ts';

// Who may call each operation, and a valid request for it. Everyone else must be refused.

const ADMIN = ['admin'];
const TEAM_MANAGERS = ['manager', ...ADMIN];
const MANAGERS = ['otherManager', ...TEAM_MANAGERS];
const SALES = ['sales', ...MANAGERS];
const STAFF = ['owner', 'colleague', ...SALES];
const EVERYONE = ['anonymous', 'deactivated', ...STAFF];
const OWNER = ['owner'];
const MEMBERS = ['owner', 'sales'];

const WEEK = { from: '2027-05-31', to: '2027-06-06' };
const PERIOD = { start: '2027-06-08T06:00:00.000Z', end: '2027-06-08T14:00:00.000Z' };
const SITE = { lat: 45.7, lng: 4.8 };
const REASON = { reason: 'Not that week.' };
const ARCHIVED = { archived: true };
const CLIENTS = { collection: 'clients' };

/** A request that needs no record. */
const withInput =
  (request = {}) =>
  async () =>
    request;

/** A request for the `{id}` of a new record. */
const withRecord = (addRecord, body, values) => async (callers) => ({
  params: { id: (await addRecord(callers, values)).id },
  body,
});

/** A request whose body refers to a new record. */
const withReference = (fieldName, addRecord, body) => async (callers) => ({
  body: { ...body, [fieldName]: (await addRecord(callers)).id },
});

const getOwner = ({ owner }) => owner;

async function buildVerification({ owner: { email } }) {
  await requestAnonymously().post('/auth/request').send({ email });
  return { body: { email, code: testServer.sentMails.at(-1).text.match(/\d{6}/)[0] } };
}

async function buildRefreshTokenRequest({ owner }) {
  return { body: { refreshToken: (await createSession(testServer.context, owner.id)).refreshToken } };
}

async function buildTimesheetApproval(callers) {
  await records.addTimeEntry(callers, { date: '2027-05-25' });
  return { body: { weekStart: '2027-05-24', timesheets: [{ employeeId: callers.owner.id }] } };
}

async function buildTimesheetReopening(callers) {
  await records.addApproval(callers, '2027-05-24');
  return { body: { weekStart: '2027-05-24', employeeId: callers.owner.id, ...REASON } };
}

async function buildSwap(callers) {
  const equipmentId = (await records.addEquipment(callers)).id;
  return withRecord(records.addReservation, { equipmentId }, { status: 'approved' })(callers);
}

async function buildMemberAddition(callers) {
  return withRecord(records.addConversation, { memberIds: [callers.colleague.id] })(callers);
}

export const MATRIX = {
  getHealth: [EVERYONE, withInput()],
  requestSignInCode: [EVERYONE, async ({ owner }) => ({ body: { email: owner.email } })],
  verifySignInCode: [EVERYONE, buildVerification],
  refreshSession: [EVERYONE, buildRefreshTokenRequest],
  signOut: [EVERYONE, buildRefreshTokenRequest],

  getProfile: [STAFF, withInput()],
  updateProfile: [STAFF, withInput({ body: { emailDigestEnabled: false } })],
  getCompany: [STAFF, withInput()],
  updateCompany: [ADMIN, withInput({ body: { name: 'Ridgecap Roofing' } })],
  getHome: [STAFF, withInput()],
  getSchedule: [STAFF, withInput({ query: WEEK })],
  getWeather: [STAFF, withInput({ query: SITE })],
  getForecast: [STAFF, withInput({ query: SITE })],
  listJobForecasts: [STAFF, async (callers) => ({ query: { jobIds: (await records.addJob(callers, SITE)).id } })],

  uploadMedia: [STAFF, withInput({ file: 'Quote' })],
  downloadMedia: [OWNER, withRecord(({ owner }) => uploadFile(owner))],
  listPhotos: [STAFF, async (callers) => ({ query: { calloutId: (await records.addCallout(callers)).id } })],
  getPhoto: [STAFF, withRecord(records.addPhoto)],
  updatePhoto: [[...OWNER, ...MANAGERS], withRecord(records.addPhoto, { caption: 'Valley' })],

  listNotifications: [STAFF, withInput()],
  countUnreadNotifications: [STAFF, withInput()],
  markAllNotificationsRead: [STAFF, withInput()],
  markNotificationRead: [OWNER, withRecord(records.addNotification)],

  listJobs: [STAFF, withInput()],
  getJob: [STAFF, withRecord(records.addJob)],
  createJob: [MANAGERS, withInput({ body: { title: 'Gutter', address: '4 Mill Lane', ...PERIOD } })],
  updateJob: [MANAGERS, withRecord(records.addJob, { title: 'Gutter' })],
  rescheduleJob: [MANAGERS, withRecord(records.addJob, { start: PERIOD.start })],
  startJob: [[...OWNER, ...MANAGERS], withRecord(records.addJob)],
  completeJob: [[...OWNER, ...MANAGERS], withRecord(records.addJob, {}, { status: 'in_progress' })],
  cancelJob: [MANAGERS, withRecord(records.addJob)],
  reopenJob: [MANAGERS, withRecord(records.addJob, {}, { status: 'done' })],
  markRoofOpen: [[...OWNER, ...MANAGERS], withRecord(records.addJob, {}, { status: 'in_progress' })],
  markRoofCovered: [
    [...OWNER, ...MANAGERS],
    withRecord(records.addJob, {}, { status: 'in_progress', roofOpenedAt: '2027-06-02T07:00:00Z' }),
  ],
  listJobEquipment: [STAFF, withRecord(records.addJob)],
  listConflicts: [MANAGERS, withInput()],
  previewConflicts: [MANAGERS, withInput({ body: { ...PERIOD, assigneeIds: [] } })],
  listCrewAvailability: [MANAGERS, withInput({ query: PERIOD })],

  listCallouts: [STAFF, withInput()],
  getCallout: [STAFF, withRecord(records.addCallout)],
  createCallout: [STAFF, withInput({ body: { clientName: 'Garnier', address: '4 Mill Lane' } })],
  updateCallout: [OWNER, withRecord(records.addCallout, { comments: 'Six tiles' })],

  listTimeEntries: [STAFF, withInput()],
  getTimeEntry: [[...OWNER, ...TEAM_MANAGERS], withRecord(records.addTimeEntry)],
  createTimeEntry: [STAFF, withInput({ body: { date: '2027-06-01', start: '07:30', end: '16:30', breakMinutes: 60 } })],
  updateTimeEntry: [OWNER, withRecord(records.addTimeEntry, { breakMinutes: 30 })],
  deleteTimeEntry: [OWNER, withRecord(records.addTimeEntry)],
  getOwnTimesheet: [STAFF, withInput({ query: { date: '2027-06-01' } })],
  listTimesheets: [MANAGERS, withInput({ query: WEEK })],
  exportTimesheets: [MANAGERS, withInput({ query: WEEK })],
  approveTimesheets: [TEAM_MANAGERS, buildTimesheetApproval],
  reopenTimesheet: [TEAM_MANAGERS, buildTimesheetReopening],

  listLeaveRequests: [STAFF, withInput()],
  getLeaveRequest: [[...OWNER, ...TEAM_MANAGERS], withRecord(records.addLeaveRequest)],
  createLeaveRequest: [STAFF, withInput({ body: { type: 'paid', startDate: '2027-06-08', endDate: '2027-06-09' } })],
  updateLeaveRequest: [OWNER, withRecord(records.addLeaveRequest, { comment: 'Wedding' })],
  approveLeaveRequest: [TEAM_MANAGERS, withRecord(records.addLeaveRequest)],
  rejectLeaveRequest: [TEAM_MANAGERS, withRecord(records.addLeaveRequest, REASON)],
  cancelLeaveRequest: [OWNER, withRecord(records.addLeaveRequest, REASON)],
  getApprovalCounts: [MANAGERS, withInput()],
  listLeaveRequestsToReview: [MANAGERS, withInput()],

  listAppointments: [STAFF, withInput()],
  getAppointment: [['sales', ...TEAM_MANAGERS], withRecord(records.addAppointment)],
  createAppointment: [
    SALES,
    withInput({ body: { title: 'Survey', date: '2027-06-03', start: '09:00', end: '10:00' } }),
  ],
  updateAppointment: [['sales', ...TEAM_MANAGERS], withRecord(records.addAppointment, { title: 'Quote' })],
  deleteAppointment: [['sales', ...TEAM_MANAGERS], withRecord(records.addAppointment)],
  listCallLogs: [STAFF, withInput()],
  getCallLog: [['sales', ...TEAM_MANAGERS], withRecord(records.addCallLog)],
  createCallLog: [
    SALES,
    withReference('clientId', records.addClient, {
      at: '2027-06-02T07:00:00Z',
      direction: 'out',
      durationMin: 5,
      outcome: 'reached',
    }),
  ],
  updateCallLog: [['sales'], withRecord(records.addCallLog, { notes: 'Call back' })],
  deleteCallLog: [['sales'], withRecord(records.addCallLog)],

  listEquipment: [STAFF, withInput()],
  getEquipment: [STAFF, withRecord(records.addEquipment)],
  createEquipment: [ADMIN, withInput({ body: { name: 'Ladder', reference: 'LAD-1', category: 'Access' } })],
  updateEquipment: [ADMIN, withRecord(records.addEquipment, { name: 'Ladder' })],
  archiveEquipment: [ADMIN, withRecord(records.addEquipment)],
  restoreEquipment: [ADMIN, withRecord(records.addEquipment, {}, ARCHIVED)],
  startMaintenance: [MANAGERS, withRecord(records.addEquipment)],
  listReservations: [STAFF, withInput()],
  getReservation: [[...OWNER, ...TEAM_MANAGERS], withRecord(records.addReservation)],
  createReservation: [
    STAFF,
    withReference('equipmentId', records.addEquipment, { from: '2027-06-08', to: '2027-06-09' }),
  ],
  updateReservation: [OWNER, withRecord(records.addReservation, { from: '2027-06-08', to: '2027-06-09' })],
  approveReservation: [TEAM_MANAGERS, withRecord(records.addReservation)],
  rejectReservation: [TEAM_MANAGERS, withRecord(records.addReservation, REASON)],
  cancelReservation: [[...OWNER, ...TEAM_MANAGERS], withRecord(records.addReservation, REASON)],
  returnReservation: [
    [...OWNER, ...TEAM_MANAGERS],
    withRecord(records.addReservation, {}, { status: 'approved', fromDate: '2027-06-01' }),
  ],
  swapReservation: [TEAM_MANAGERS, buildSwap],
  listIncidents: [STAFF, withInput()],
  getIncident: [STAFF, withRecord(records.addIncident)],
  createIncident: [
    STAFF,
    withReference('equipmentId', records.addEquipment, { description: 'Frayed cable', severity: 'high' }),
  ],
  updateIncident: [OWNER, withRecord(records.addIncident, { description: 'Cut cable' })],
  resolveIncident: [MANAGERS, withRecord(records.addIncident)],
  listMaintenanceRecords: [STAFF, withInput()],
  getMaintenanceRecord: [STAFF, withRecord(records.addMaintenanceRecord)],
  createMaintenanceRecord: [
    MANAGERS,
    withReference('equipmentId', records.addEquipment, { date: '2027-06-01', description: 'Greased' }),
  ],
  updateMaintenanceRecord: [MANAGERS, withRecord(records.addMaintenanceRecord, { description: 'Oiled' })],
  getMaintenanceSummary: [MANAGERS, withInput()],

  listEmployees: [STAFF, withInput()],
  getEmployee: [STAFF, withRecord(getOwner)],
  createEmployee: [
    ADMIN,
    withInput({ body: { name: 'Léa', email: 'lea@ridgecap.example', role: 'field', team: 'North' } }),
  ],
  updateEmployee: [ADMIN, withRecord(getOwner, { role: 'admin' })],
  getEmployeeHandover: [ADMIN, withRecord(getOwner)],
  deactivateEmployee: [ADMIN, withRecord(() => createEmployee())],
  reactivateEmployee: [ADMIN, withRecord(({ deactivated }) => deactivated)],
  listClients: [STAFF, withInput()],
  getClient: [STAFF, withRecord(records.addClient)],
  createClient: [ADMIN, withInput({ body: { name: 'Garnier', type: 'person', address: '4 Mill Lane' } })],
  updateClient: [ADMIN, withRecord(records.addClient, { name: 'Garnier' })],
  archiveClient: [ADMIN, withRecord(records.addClient)],
  restoreClient: [ADMIN, withRecord(records.addClient, {}, ARCHIVED)],
  listProperties: [STAFF, withInput()],
  getProperty: [STAFF, withRecord(records.addProperty)],
  createProperty: [ADMIN, withInput({ body: { label: 'Block B', address: '4 Mill Lane' } })],
  updateProperty: [ADMIN, withRecord(records.addProperty, { label: 'Block B' })],
  archiveProperty: [ADMIN, withRecord(records.addProperty)],
  restoreProperty: [ADMIN, withRecord(records.addProperty, {}, ARCHIVED)],
  listLegalEntities: [STAFF, withInput()],
  getLegalEntity: [STAFF, withRecord(records.addLegalEntity)],
  createLegalEntity: [
    ADMIN,
    withInput({ body: { name: 'Mill SCI', registrationNumber: '012', address: '4 Mill Lane' } }),
  ],
  updateLegalEntity: [ADMIN, withRecord(records.addLegalEntity, { name: 'Mill SCI' })],
  archiveLegalEntity: [ADMIN, withRecord(records.addLegalEntity)],
  restoreLegalEntity: [ADMIN, withRecord(records.addLegalEntity, {}, ARCHIVED)],
  getImportFormat: [ADMIN, withInput({ params: CLIENTS })],
  getImportTemplate: [ADMIN, withInput({ params: CLIENTS })],
  importFile: [ADMIN, withInput({ params: CLIENTS, file: 'name,type,address\nGarnier,person,4 Mill Lane' })],

  listConversations: [STAFF, withInput()],
  countUnreadMessages: [STAFF, withInput()],
  openConversation: [STAFF, async () => ({ body: { memberIds: [(await createEmployee()).id] } })],
  getConversation: [MEMBERS, withRecord(records.addConversation)],
  renameGroup: [MEMBERS, withRecord(records.addConversation, { title: 'Slaters' })],
  addGroupMembers: [MEMBERS, buildMemberAddition],
  leaveGroup: [MEMBERS, withRecord(records.addConversation)],
  markConversationRead: [MEMBERS, withRecord(records.addConversation)],
  listMessages: [
    MEMBERS,
    async (callers) => ({ query: { conversationId: (await records.addConversation(callers)).id } }),
  ],
  sendMessage: [MEMBERS, withReference('conversationId', records.addConversation, { text: 'Hello' })],

  listArticles: [STAFF, withInput()],
  getArticleManifest: [STAFF, withInput()],
  getArticle: [STAFF, withRecord(records.addArticle)],
  createArticle: [MANAGERS, withInput({ body: { section: 'news', title: 'Harnesses', body: 'Bring yours.' } })],
  updateArticle: [MANAGERS, withRecord(records.addArticle, { title: 'Ladders' })],
  deleteArticle: [MANAGERS, withRecord(records.addArticle, undefined, { isDraft: true })],
  publishArticle: [MANAGERS, withRecord(records.addArticle, {}, { isDraft: true })],
  unpublishArticle: [MANAGERS, withRecord(records.addArticle)],
  confirmArticle: [STAFF, withRecord(records.addProcess)],
  listArticleConfirmations: [MANAGERS, withRecord(records.addProcess)],
  getArticleConfirmationSummary: [MANAGERS, withRecord(records.addProcess)],
};
