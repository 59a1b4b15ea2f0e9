import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { filesApi, uploadsApi } from '#models/files/files.api';
import { materialsApi, unitsApi } from '#models/coursework/materials.api';
import { threadsApi } from '#models/coursework/threads.api';
import { courseGroupsApi } from '#models/courses/groups.api';
import { courseGroupsHandlers } from '../../services/courses/groups';
import { importGroups } from '../../services/courses/groups-sheet';
import { remindOfDeadlines } from '../../services/coursework/assignment-notices';
import { assignmentsHandlers } from '../../services/coursework/assignments';
import { filesHandlers, forgetUnattachedFiles, removeFileBytes } from '../../services/files/files';
import { materialsHandlers } from '../../services/coursework/materials';
import { submissionsHandlers } from '../../services/coursework/submissions';
import { uploadsHandlers } from '../../services/files/uploads';
import { threadsHandlers } from '../../services/coursework/threads';
import { unitsHandlers } from '../../services/coursework/units';
import { serve, type Area } from '../area';

export const coursework: Area = {
  endpoints: [
    ...serve(filesApi, filesHandlers),
    ...serve(uploadsApi, uploadsHandlers),
    ...serve(materialsApi, materialsHandlers),
    ...serve(unitsApi, unitsHandlers),
    ...serve(courseGroupsApi, { ...courseGroupsHandlers, import: importGroups }),
    ...serve(threadsApi, threadsHandlers),
    ...serve(assignmentsApi, assignmentsHandlers),
    ...serve(submissionsApi, submissionsHandlers),
  ],
  jobs: [forgetUnattachedFiles, removeFileBytes, remindOfDeadlines],
};
