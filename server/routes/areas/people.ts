import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import { groupsApi } from '#models/people/groups.api';
import { institutionApi } from '#models/people/institution.api';
import { peopleApi } from '#models/people/people.api';
import { subjectsApi } from '#models/courses/subjects.api';
import { termsApi } from '#models/courses/terms.api';
import { coursesHandlers } from '../../services/courses/courses';
import { enrolmentsHandlers } from '../../services/courses/enrolments';
import { groupsHandlers } from '../../services/people/groups';
import { institutionHandlers } from '../../services/people/institution';
import { peopleHandlers } from '../../services/people/people';
import { subjectsHandlers } from '../../services/courses/subjects';
import { termsHandlers } from '../../services/courses/terms';
import { serve, type Area } from '../area';

export const people: Area = {
  endpoints: [
    ...serve(institutionApi, institutionHandlers),
    ...serve(peopleApi, peopleHandlers),
    ...serve(groupsApi, groupsHandlers),
    ...serve(termsApi, termsHandlers),
    ...serve(subjectsApi, subjectsHandlers),
    ...serve(coursesApi, coursesHandlers),
    ...serve(enrolmentsApi, enrolmentsHandlers),
  ],
};
