import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { filesApi, uploadsApi } from '#models/files/files.api';
import { materialsApi } from '#models/coursework/materials.api';
import { remindOfDeadlines } from '../../services/coursework/assignment-notices';
import { assignmentsHandlers } from '../../services/coursework/assignments';
import { filesHandlers, forgetUnattachedFiles, removeFileBytes } from '../../services/files/files';
import { materialsHandlers } from '../../services/coursework/materials';
import { submissionsHandlers } from '../../services/coursework/submissions';
import { uploadsHandlers } from '../../services/files/uploads';
import { serve, type Area } from '../area';

export const coursework: Area = {
  endpoints: [
    ...serve(filesApi, filesHandlers),
    ...serve(uploadsApi, uploadsHandlers),
    ...serve(materialsApi, materialsHandlers),
    ...serve(assignmentsApi, assignmentsHandlers),
    ...serve(submissionsApi, submissionsHandlers),
  ],
  jobs: [forgetUnattachedFiles, removeFileBytes, remindOfDeadlines],
};
