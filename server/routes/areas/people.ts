import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import { groupsApi } from '#models/people/groups.api';
import { institutionApi } from '#models/people/institution.api';
import { peopleApi } from '#models/people/people.api';
import { termsApi } from '#models/courses/terms.api';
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
