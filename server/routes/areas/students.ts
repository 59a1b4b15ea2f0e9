import { certificatesApi } from '#models/documents/certificates.api';
import { logoApi } from '#models/documents/logo.api';
import { guardianApi, trackApi } from '#models/insights/track.api';
import { studentsApi, studentSettingsApi } from '#models/people/students.api';
import { readLetterhead } from '../../data/documents/letterhead';
import { certificatesHandlers } from '../../services/documents/certificates';
import { guardianHandlers } from '../../services/insights/guardian';
import { trackHandlers } from '../../services/insights/track';
import { studentSettingsHandlers } from '../../services/people/students/settings';
import { studentsHandlers } from '../../services/people/students/students';
import { serve, type Area } from '../area';
import { studentRemovalApi } from '#models/people/student-removal.api';
import { erase } from '../../services/people/students/erase';
import { merge, previewMerge } from '../../services/people/students/merge';

export const students: Area = {
  endpoints: [
    ...serve(studentsApi, studentsHandlers),
    ...serve(studentSettingsApi, studentSettingsHandlers),
    ...serve(studentRemovalApi, { previewMerge, merge, erase }),
    ...serve(trackApi, trackHandlers),
    ...serve(guardianApi, guardianHandlers),
    ...serve(certificatesApi, certificatesHandlers),
    ...serve(logoApi, { read: ({ db }) => readLetterhead(db) }),
  ],
};
