import { authApi } from '#models/accounts/auth.api';
import { preferencesApi } from '#models/accounts/preferences.api';
import { authHandlers } from '../../services/accounts/auth';
import { forgetExpired } from '../../services/operations/housekeeping';
import { mailPasswordLink, mailResetLink } from '../../services/accounts/password-links';
import { preferencesHandlers } from '../../services/accounts/preferences';
import { serve, type Area } from '../area';

export const accounts: Area = {
  endpoints: [...serve(authApi, authHandlers), ...serve(preferencesApi, preferencesHandlers)],
  jobs: [mailPasswordLink, mailResetLink, forgetExpired],
};
