import { passkeysApi } from '#models/accounts/passkeys.api';
import { securityApi } from '#models/accounts/security.api';
import { signOnApi } from '#models/accounts/sign-on.api';
import { twoStepApi } from '#models/accounts/two-step.api';
import { mailCredentialNotice } from '../../services/accounts/credential-notices';
import { passkeysHandlers } from '../../services/accounts/passkeys';
import { securityHandlers } from '../../services/accounts/security';
import { signOnHandlers } from '../../services/accounts/sign-on';
import { twoStepHandlers } from '../../services/accounts/two-step';
import { serve, type Area } from '../area';

export const security: Area = {
  endpoints: [
    ...serve(securityApi, securityHandlers),
    ...serve(twoStepApi, twoStepHandlers),
    ...serve(passkeysApi, passkeysHandlers),
    ...serve(signOnApi, signOnHandlers),
  ],
  jobs: [mailCredentialNotice],
};
