import { assignmentsApi, submissionsApi } from '#models/assignments.api';
import { filesApi } from '#models/files.api';
import { materialsApi } from '#models/materials.api';
import { remindOfDeadlines } from '../../services/assignment-notices';
import { assignmentsHandlers } from '../../services/assignments';
import { filesHandlers, forgetUnattachedFiles, removeFileBytes } from '../../services/files';
import { materialsHandlers } from '../../services/materials';
import { submissionsHandlers } from '../../services/submissions';
import { serve, type Area } from '../area';

export const coursework: Area = {
  endpoints: [
    ...serve(filesApi, filesHandlers),
    ...serve(materialsApi, materialsHandlers),
    ...serve(assignmentsApi, assignmentsHandlers),
    ...serve(submissionsApi, submissionsHandlers),
  ],
  jobs: [forgetUnattachedFiles, removeFileBytes, remindOfDeadlines],
};
