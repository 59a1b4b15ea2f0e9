import { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import { checkInApi } from '#models/attendance/check-in.api';
import { attendanceHandlers, attendanceBookHandlers } from '../../services/attendance/attendance';
import { checkInHandlers } from '../../services/attendance/check-in';
import { serve, type Area } from '../area';
import { absencesApi } from '#models/attendance/absences.api';
import { absencesHandlers } from '../../services/attendance/absences/absences';

export const attendance: Area = {
  endpoints: [
    ...serve(attendanceBookApi, attendanceBookHandlers),
    ...serve(absencesApi, absencesHandlers),
    ...serve(attendanceApi, attendanceHandlers),
    ...serve(checkInApi, checkInHandlers),
  ],
};
