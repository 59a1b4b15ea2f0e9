import { filesApi } from '#models/files.api';
import { filesHandlers, forgetUnattachedFiles, removeFileBytes } from '../../services/files';
import { serve, type Area } from '../area';

export const coursework: Area = {
  endpoints: [...serve(filesApi, filesHandlers)],
  jobs: [forgetUnattachedFiles, removeFileBytes],
};
