import type { Settings } from '../../config/settings';
import type { FileStore } from './file-store';
import { FolderFileStore } from './folder-file-store';
import { S3FileStore } from './s3-file-store';

export function openFileStore({ dataDir, s3 }: Pick<Settings, 'dataDir' | 's3'>): FileStore {
  return s3 ? new S3FileStore(s3, dataDir) : new FolderFileStore(dataDir);
}
