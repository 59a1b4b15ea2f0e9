import type { Generated } from 'kysely';
import type { Audience } from '#models/messages/announcement';
import type { Platform } from '#models/messages/notifications.api';
import type { Role } from '#models/access/roles';

export interface MessagesTables {
  announcements: {
    id: Generated<string>;
    authorId: string;
    title: string;
    body: string;
    audienceType: Audience['type'];
    audienceRole: Role | null;
    courseId: string | null;
    audienceCohortId: string | null;
    audienceDepartmentId: string | null;
    fileId: string | null;
    pinned: boolean;
    search: string;
    createdAt: string;
    editedAt: string | null;
    withdrawnAt: string | null;
  };
  /** A push token belongs to a sign-in and goes with it, so nothing reaches a phone after sign-out. */
  devices: { id: Generated<string>; signInId: string; userId: string; token: string; platform: Platform };
}
