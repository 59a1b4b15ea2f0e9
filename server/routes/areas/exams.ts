import { documentsApi } from '#models/documents/documents.api';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi, papersApi } from '#models/exams/exams.api';
import { documentsHandlers } from '../../services/documents/verify';
import { examsHandlers } from '../../services/exams/exams';
import { formReminders } from '../../services/exams/form-reminders';
import { examFormsHandlers } from '../../services/exams/forms';
import { papersHandlers } from '../../services/exams/papers';
import { serve, type Area } from '../area';

export const exams: Area = {
  endpoints: [
    ...serve(examsApi, examsHandlers),
    ...serve(papersApi, papersHandlers),
    ...serve(examFormsApi, examFormsHandlers),
    ...serve(documentsApi, documentsHandlers),
  ],
  jobs: [formReminders],
};
