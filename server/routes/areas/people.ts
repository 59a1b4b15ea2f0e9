import { coursesApi, enrolmentsApi } from '#models/courses.api';
import { groupsApi } from '#models/groups.api';
import { institutionApi } from '#models/institution.api';
import { peopleApi } from '#models/people.api';
import { termsApi } from '#models/terms.api';
import { coursesHandlers } from '../../services/courses';
import { enrolmentsHandlers } from '../../services/enrolments';
import { groupsHandlers } from '../../services/groups';
import { institutionHandlers } from '../../services/institution';
import { peopleHandlers } from '../../services/people';
import { termsHandlers } from '../../services/terms';
import { serve, type Area } from '../area';

export const people: Area = {
  endpoints: [
    ...serve(institutionApi, institutionHandlers),
    ...serve(peopleApi, peopleHandlers),
    ...serve(groupsApi, groupsHandlers),
    ...serve(termsApi, termsHandlers),
    ...serve(coursesApi, coursesHandlers),
    ...serve(enrolmentsApi, enrolmentsHandlers),
  ],
};
