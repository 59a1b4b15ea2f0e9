import { auditApi, personExportApi, statusApi } from '#models/operations/operations.api';
import { storageApi } from '#models/operations/storage.api';
import { storageHandlers } from '../../services/files/space';
import { auditHandlers } from '../../services/operations/audit-log';
import { copyDaily } from '../../services/operations/daily-copy';
import { personExportHandlers } from '../../services/operations/person-export';
import { statusHandlers } from '../../services/operations/status';
import { serve, type Area } from '../area';

export const operations: Area = {
  endpoints: [
    ...serve(auditApi, auditHandlers),
    ...serve(statusApi, statusHandlers),
    ...serve(storageApi, storageHandlers),
    ...serve(personExportApi, personExportHandlers),
  ],
  jobs: [copyDaily],
};
