import { hallsApi, printsApi } from '#models/exams/seating/halls.api';
import { arrangementsApi, seatingApi } from '#models/exams/seating/seating.api';
import { hallsHandlers } from '../../services/exams/seating/halls';
import { printJob, printsHandlers } from '../../services/exams/seating/prints';
import { arrangementsHandlers, seatingHandlers } from '../../services/exams/seating/seating';
import { serve, type Area } from '../area';

export const seating: Area = {
  endpoints: [
    ...serve(seatingApi, seatingHandlers),
    ...serve(arrangementsApi, arrangementsHandlers),
    ...serve(hallsApi, hallsHandlers),
    ...serve(printsApi, printsHandlers),
  ],
  jobs: [printJob],
};
