import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /campus': 'anyone',
    'POST /setup': 'anyone',
    'POST /auth/login': 'anyone',
    'POST /auth/refresh': 'anyone',
    'POST /auth/reset': 'anyone',
    'POST /auth/check-link': 'anyone',
    'POST /auth/set-password': 'anyone',
    'POST /auth/logout': 'anyone',
    'POST /auth/change-password': 'student staff',
    'GET /me': 'student staff',
    'GET /preferences': 'student staff',
    'PUT /preferences': 'student staff',
  },
  whileRestricted: ['POST /auth/change-password'],
};
