import { attemptsApi } from '#models/coursework/quizzes/attempts.api';
import { questionsApi } from '#models/coursework/quizzes/questions.api';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import { CAPITAL, classWithQuiz } from '../../services/coursework/quizzes/quizzes.testing';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /courses/:id/questions': 'faculty head records',
    'GET /courses/:id/questions/:questionId': 'faculty head records',
    'POST /courses/:id/questions': 'faculty head records',
    'PUT /courses/:id/questions/:questionId': 'faculty head records',
    'POST /courses/:id/questions/removal': 'faculty head records',
    'POST /courses/:id/questions/import': 'faculty head records',
    'POST /courses/:id/quizzes': 'faculty head records',
    'GET /quizzes/:id': 'student faculty head records',
    'PUT /quizzes/:id': 'faculty head records',
    'GET /quizzes/:id/questions/:questionId': 'faculty head records',
    'PUT /quizzes/:id/questions/:questionId': 'faculty head records',
    'GET /quizzes/:id/analysis': 'faculty head records',
    'PUT /quizzes/:id/students/:studentId/allowance': 'faculty head records',
    'GET /quizzes/:id/practice': 'student faculty head records',
    'POST /quizzes/:id/practice': 'student',
    'POST /quizzes/:id/attempts': 'student',
    'GET /quizzes/:id/attempts': 'faculty head records',
    'PUT /quizzes/:id/late-answers': 'faculty head records',
    'GET /quiz-attempts/:id': 'student faculty head records',
    'PUT /quiz-attempts/:id/answers/:position': 'student',
    'POST /quiz-attempts/:id/finish': 'student',
    'PUT /quiz-attempts/:id/marks/:position': 'faculty head records',
  },

  async strangers(campus) {
    const { id, course, student, classmate, bankIds, details, design } = await classWithQuiz(campus, [CAPITAL]);
    const [lecturer, outsider] = [await campus.person('faculty'), await campus.person('student')];
    const own = await campus.course({ faculty: [lecturer], students: [outsider] });
    const attempt = await student.call(attemptsApi.start, { id });
    const inBank = { ...CAPITAL, id: course.id, questionId: bankIds[0] };
    const inQuiz = { ...CAPITAL, id, questionId: design.questions[0].id };
    const now = campus.clock.now();
    return [
      [lecturer, questionsApi.list, { id: course.id }],
      [lecturer, questionsApi.read, { id: course.id, questionId: bankIds[0] }],
      [lecturer, questionsApi.read, { id: own.id, questionId: bankIds[0] }],
      [lecturer, questionsApi.create, inBank],
      [lecturer, questionsApi.update, inBank],
      [lecturer, questionsApi.update, { ...inBank, id: own.id }],
      [lecturer, questionsApi.remove, { id: course.id, questionIds: bankIds }],
      [lecturer, questionsApi.import, { id: course.id }, new File(['Two? {T}'], 'bank.gift')],
      [lecturer, quizzesApi.create, { ...details, id: course.id }],
      [lecturer, quizzesApi.read, { id }],
      [outsider, quizzesApi.read, { id }],
      [lecturer, quizzesApi.update, { ...details, id }],
      [lecturer, quizzesApi.question, { id, questionId: inQuiz.questionId }],
      [lecturer, quizzesApi.mend, inQuiz],
      [lecturer, quizzesApi.analysis, { id }],
      [lecturer, quizzesApi.allow, { id, studentId: student.id, extraMinutes: 5 }],
      [lecturer, quizzesApi.practice, { id }],
      [outsider, quizzesApi.practice, { id }],
      [outsider, quizzesApi.practised, { id, marks: 1 }],
      [outsider, attemptsApi.start, { id }],
      [lecturer, attemptsApi.list, { id }],
      [lecturer, attemptsApi.decideLate, { id, attemptIds: [attempt.id], accepted: true, upTo: now }],
      [lecturer, attemptsApi.read, attempt],
      [classmate, attemptsApi.read, attempt],
      [classmate, attemptsApi.answer, { ...attempt, position: 0, picks: [0], givenAt: now }],
      [classmate, attemptsApi.finish, attempt],
      [lecturer, attemptsApi.mark, { ...attempt, position: 0, marks: 1 }],
    ];
  },
};
