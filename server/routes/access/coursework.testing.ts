import { filesApi } from '#models/files.api';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'POST /files': 'student faculty admin',
    'GET /files/:id': 'student faculty admin',
  },
  async strangers(campus) {
    const [student, lecturer] = [await campus.person('student'), await campus.person('faculty')];
    const file = await campus.admin.call(filesApi.upload, {}, { file: new File(['Notes'], 'notes.txt') });
    return [
      [student, filesApi.download, { id: file.id }],
      [lecturer, filesApi.download, { id: file.id }],
    ];
  },
};
