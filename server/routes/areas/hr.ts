import { developmentApi } from '#models/hr/development.api';
import { leaveApi } from '#models/hr/leave.api';
import { payrollApi, payslipsApi } from '#models/hr/payroll.api';
import { applicantsApi, openingsApi } from '#models/hr/recruitment.api';
import { applicantsHandlers } from '../../services/applicants';
import { developmentHandlers } from '../../services/development';
import { leaveHandlers } from '../../services/leave';
import { openingsHandlers } from '../../services/openings';
import { payslipsHandlers } from '../../services/payroll/payslips';
import { payrollHandlers } from '../../services/payroll/runs';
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
