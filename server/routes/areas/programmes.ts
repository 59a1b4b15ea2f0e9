import { advancementApi } from '#models/programmes/advancement.api';
import { programmesApi } from '#models/programmes/programmes.api';
import { progressApi } from '#models/programmes/progress.api';
import { registrationApi, registrationOfficeApi } from '#models/programmes/registration.api';
import { graduate, listGraduands } from '../../services/programmes/graduation';
import { programmesHandlers } from '../../services/programmes/programmes';
import { progressHandlers } from '../../services/programmes/progress';
import { previewPromotion, promote } from '../../services/programmes/promotion';
import { registrationOfficeHandlers } from '../../services/programmes/registration/office';
import { registrationHandlers } from '../../services/programmes/registration/registration';
import { tendWaitingLists } from '../../services/programmes/registration/waiting-lists';
import { serve, type Area } from '../area';

export const programmes: Area = {
  endpoints: [
    ...serve(programmesApi, programmesHandlers),
    ...serve(progressApi, progressHandlers),
    ...serve(advancementApi, { graduands: listGraduands, graduate, previewPromotion, promote }),
    ...serve(registrationApi, registrationHandlers),
    ...serve(registrationOfficeApi, registrationOfficeHandlers),
  ],
  jobs: [tendWaitingLists],
};
