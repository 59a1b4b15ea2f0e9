import { securityApi } from '#models/security.api';
import { signOnApi } from '#models/sign-on.api';
import { twoStepApi } from '#models/two-step.api';
import { securityHandlers } from '../../services/accounts/security';
import { signOnHandlers } from '../../services/accounts/sign-on';
import { twoStepHandlers } from '../../services/accounts/two-step';
import { serve, type Area } from '../area';

export const security: Area = {
  endpoints: [
    ...serve(securityApi, securityHandlers),
    ...serve(twoStepApi, twoStepHandlers),
    ...serve(signOnApi, signOnHandlers),
  ],
};
