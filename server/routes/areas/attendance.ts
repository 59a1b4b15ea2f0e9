import { attendanceApi, registerApi } from '#models/attendance/attendance.api';
import { checkInApi } from '#models/attendance/check-in.api';
import { attendanceHandlers, registerHandlers } from '../../services/attendance/attendance';
import { checkInHandlers } from '../../services/attendance/check-in';
import { serve, type Area } from '../area';

export const attendance: Area = {
  endpoints: [
    ...serve(registerApi, registerHandlers),
    ...serve(attendanceApi, attendanceHandlers),
    ...serve(checkInApi, checkInHandlers),
  ],
};
