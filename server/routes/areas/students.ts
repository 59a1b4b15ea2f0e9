import { studentsApi, studentSettingsApi } from '#models/people/students.api';
import { studentSettingsHandlers } from '../../services/people/students/settings';
import { studentsHandlers } from '../../services/people/students/students';
import { serve, type Area } from '../area';

export const students: Area = {
  endpoints: [...serve(studentsApi, studentsHandlers), ...serve(studentSettingsApi, studentSettingsHandlers)],
};
