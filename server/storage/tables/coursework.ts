import type { Generated } from 'kysely';

export interface CourseworkTables {
  files: {
    id: Generated<string>;
    name: string;
    mimeType: string;
    sizeBytes: number;
    storageKey: string;
    uploadedBy: string;
    createdAt: string;
  };
  materials: { id: Generated<string>; courseId: string; title: string; fileId: string; createdAt: string };
  assignments: {
    id: Generated<string>;
    courseId: string;
    title: string;
    brief: string;
    dueAt: string;
    maxMarks: number;
  };
}
