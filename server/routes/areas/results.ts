import { marksApi } from '#models/results/marks.api';
import { publishingApi, resultsApi, revisionsApi } from '#models/results/results.api';
import { marksHandlers } from '../../services/results/marks';
import { publishingHandlers } from '../../services/results/publishing';
import { resultsHandlers } from '../../services/results/results';
import { revisionsHandlers } from '../../services/results/revisions';
import { serve, type Area } from '../area';

export const results: Area = {
  endpoints: [
    ...serve(marksApi, marksHandlers),
    ...serve(publishingApi, publishingHandlers),
    ...serve(resultsApi, resultsHandlers),
    ...serve(revisionsApi, revisionsHandlers),
  ],
};
