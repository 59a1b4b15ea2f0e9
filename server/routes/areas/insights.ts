import { attendanceReportApi } from '#models/attendance/attendance-report.api';
import { dashboardApi } from '#models/insights/dashboard.api';
import { earlyWarningApi } from '#models/insights/early-warning.api';
import { attendanceReportHandlers } from '../../services/attendance/attendance-report';
import { dashboardHandlers } from '../../services/insights/dashboard';
import { earlyWarningHandlers } from '../../services/insights/early-warning';
import { serve, type Area } from '../area';

export const insights: Area = {
  endpoints: [
    ...serve(dashboardApi, dashboardHandlers),
    ...serve(attendanceReportApi, attendanceReportHandlers),
    ...serve(earlyWarningApi, earlyWarningHandlers),
  ],
};
