import { attemptsApi } from '#models/coursework/quizzes/attempts.api';
import { questionsApi } from '#models/coursework/quizzes/questions.api';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import { attemptsHandlers } from '../../services/coursework/quizzes/attempts';
import { bankHandlers } from '../../services/coursework/quizzes/bank';
import { importQuestions } from '../../services/coursework/quizzes/bank-import';
import { quizzesHandlers } from '../../services/coursework/quizzes/quizzes';
import { finishExpiredAttempts } from '../../services/coursework/quizzes/taking';
import { serve, type Area } from '../area';

export const quizzes: Area = {
  endpoints: [
    ...serve(questionsApi, { ...bankHandlers, import: importQuestions }),
    ...serve(quizzesApi, quizzesHandlers),
    ...serve(attemptsApi, attemptsHandlers),
  ],
  jobs: [finishExpiredAttempts],
};
