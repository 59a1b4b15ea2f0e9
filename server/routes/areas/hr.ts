import { developmentApi } from '#models/hr/development.api';
import { leaveApi } from '#models/hr/leave.api';
import { payrollApi, payslipsApi } from '#models/hr/payroll.api';
import { applicantsApi, openingsApi } from '#models/hr/recruitment.api';
import { applicantsHandlers } from '../../services/hr/applicants';
import { developmentHandlers } from '../../services/hr/development';
import { leaveHandlers } from '../../services/hr/leave/leave';
import { openingsHandlers } from '../../services/hr/openings';
import { payslipsHandlers } from '../../services/hr/payroll/payslips';
import { payrollHandlers } from '../../services/hr/payroll/runs';
import { serve, type Area } from '../area';

export const hr: Area = {
  endpoints: [
    ...serve(leaveApi, leaveHandlers),
    ...serve(payslipsApi, payslipsHandlers),
    ...serve(payrollApi, payrollHandlers),
    ...serve(openingsApi, openingsHandlers),
    ...serve(applicantsApi, applicantsHandlers),
    ...serve(developmentApi, developmentHandlers),
  ],
};
