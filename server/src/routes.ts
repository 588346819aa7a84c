import type { Route } from './http/route.ts';
import { appointmentRoutes } from './modules/appointments/routes.ts';
import { approvalRoutes } from './modules/approvals/routes.ts';
import { articleRoutes } from './modules/articles/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { callLogRoutes } from './modules/call-logs/routes.ts';
import { calloutRoutes } from './modules/callouts/routes.ts';
import { clientRoutes } from './modules/clients/routes.ts';
import { companyRoutes } from './modules/company/routes.ts';
import { conversationRoutes } from './modules/conversations/routes.ts';
import { employeeRoutes } from './modules/employees/routes.ts';
import { equipmentRoutes } from './modules/equipment/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { homeRoutes } from './modules/home/routes.ts';
import { importRoutes } from './modules/imports/routes.ts';
import { incidentRoutes } from './modules/incidents/routes.ts';
import { jobRoutes } from './modules/jobs/routes.ts';
import { leaveRequestRoutes } from './modules/leave-requests/routes.ts';
import { legalEntityRoutes } from './modules/legal-entities/routes.ts';
import { maintenanceRecordRoutes } from './modules/maintenance-records/routes.ts';
import { mediaRoutes } from './modules/media/routes.ts';
import { messageRoutes } from './modules/messages/routes.ts';
import { notificationRoutes } from './modules/notifications/routes.ts';
import { openRoofRoutes } from './modules/open-roofs/routes.ts';
import { photoRoutes } from './modules/photos/routes.ts';
import { planningRoutes } from './modules/planning/routes.ts';
import { profileRoutes } from './modules/profile/routes.ts';
import { propertyRoutes } from './modules/properties/routes.ts';
import { reservationRoutes } from './modules/reservations/routes.ts';
import { scheduleRoutes } from './modules/schedule/routes.ts';
import { timeEntryRoutes } from './modules/time-entries/routes.ts';
import { timesheetRoutes } from './modules/timesheets/routes.ts';
import { weatherRoutes } from './modules/weather/routes.ts';

export const routes: Route[] = [
  ...appointmentRoutes,
  ...approvalRoutes,
  ...articleRoutes,
  ...authRoutes,
  ...callLogRoutes,
  ...calloutRoutes,
  ...clientRoutes,
  ...companyRoutes,
  ...conversationRoutes,
  ...employeeRoutes,
  ...equipmentRoutes,
  ...healthRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...incidentRoutes,
  ...jobRoutes,
  ...leaveRequestRoutes,
  ...legalEntityRoutes,
  ...maintenanceRecordRoutes,
  ...mediaRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...openRoofRoutes,
  ...photoRoutes,
  ...planningRoutes,
  ...profileRoutes,
  ...propertyRoutes,
  ...reservationRoutes,
  ...scheduleRoutes,
  ...timeEntryRoutes,
  ...timesheetRoutes,
  ...weatherRoutes,
];
