import type { Role } from '#models/access/roles';
import type { Person } from './campus';
import type { DemoCampus } from './demo-campus';

type Row = Record<string, string | number | null>;
/** The addresses to open for a route that needs more than its path. */
export type Addresses = Record<string, string[]>;

async function rows(person: Person, path: string): Promise<Row[]> {
  return (await person.api.send<{ items: Row[] }>('GET', path)).items;
}

async function first(person: Person, path: string, suits: (row: Row) => unknown = () => true): Promise<Row> {
  const row = (await rows(person, path)).find(suits);
  if (!row) throw new Error(`The demo has nothing suitable at ${path} for ${person.role}`);
  return row;
}

async function idAt(...query: Parameters<typeof first>): Promise<string> {
  return String((await first(...query))['id']);
}

/** The one course that the demo lays out in units. */
async function laidOut(faculty: Person): Promise<Addresses> {
  for (const { id } of await rows(faculty, '/courses')) {
    const { readings } = await faculty.api.send<{ readings: Row[] }>('GET', `/courses/${id}`);
    const page = readings.find(({ title }) => title === 'Reporting a measurement');
    if (!page) continue;
    return {
      '/courses/:id': [`/courses/${id}`],
      '/materials/:id': [`/materials/${page['id']}`],
      '/threads/:id': [`/threads/${await idAt(faculty, `/courses/${id}/threads?status=answered`)}`],
    };
  }
  throw new Error('The demo has no course with pages');
}

const isAssignment = (row: Row): boolean => !row['isQuiz'];

/** An unpaid one, unless an earlier test has paid them all. */
function invoiceOf(student: Person): Promise<string> {
  return idAt(student, '/invoices?status=unpaid').catch(() => idAt(student, '/invoices'));
}

async function common(person: Person, demo: DemoCampus): Promise<Addresses> {
  const { faculty, student } = demo;
  const course = await idAt(person.role === 'admin' ? faculty : person, '/courses');
  return {
    '/**': ['/no-such-screen'],
    '/announcements/:id': [`/announcements/${await idAt(person, '/announcements')}`],
    ...(await laidOut(faculty)),
    '/attendance/:id': [`/attendance/${course}`],
    '/exams/:id': [`/exams/${await idAt(person, '/exams?status=scheduled')}`],
    '/accounts/:id': [`/accounts/${student.id}`],
    '/certificates/:id': [`/certificates/${await idAt(student, '/certificates?status=issued')}`],
    '/results/courses/:id': [`/results/courses/${await gradedCourse(demo)}?studentId=${student.id}`],
    '/invoices/:id': [`/invoices/${await invoiceOf(student)}`],
  };
}

async function gradedCourse({ faculty }: DemoCampus): Promise<unknown> {
  return (await first(faculty, '/gradebooks?state=published'))['courseId'];
}

/** One that has closed with late answers and essays, one that is open, and one for practice. */
async function quizzes(person: Person, { student }: DemoCampus): Promise<Addresses> {
  const quiz = (title: string): Promise<Row> => first(student, '/assignments', (row) => row['title'] === title);
  const [closed, open, practice] = await Promise.all(
    ['Working with data', 'Checking your sources', 'Practice: citing sources'].map(quiz),
  );
  const address = `/quizzes/${closed?.['id']}`;
  const attempt =
    person.role === 'student'
      ? (await person.api.send<{ own: { attempts: Row[] } }>('GET', address)).own.attempts[0]
      : await first(person, `${address}/attempts`, (row) => row['lateAnswers']);
  return {
    '/quizzes/:id': [person.role === 'student' ? `/quizzes/${open?.['id']}` : address],
    '/quiz-attempts/:id': [`/quiz-attempts/${attempt?.['id']}`],
    '/quizzes/:id/practice': [`/quizzes/${practice?.['id']}/practice`],
    '/quizzes/:id/questions': [`${address}/questions`],
    '/quizzes/:id/edit': [`/quizzes/${open?.['id']}/edit`],
    '/courses/:courseId/new-quiz': [`/courses/${open?.['courseId']}/new-quiz`],
    '/courses/:id/bank': [`/courses/${open?.['courseId']}/bank`],
  };
}

async function forStudent({ student }: DemoCampus): Promise<Addresses> {
  return {
    '/assignments/:id': [
      `/assignments/${await idAt(student, '/assignments?status=due', isAssignment)}`,
      `/assignments/${await idAt(student, '/assignments?status=graded', isAssignment)}`,
    ],
    '/exams/:id/form': [`/exams/${await idAt(student, '/exams?status=scheduled')}/form`],
    '/exams/:id/ticket': [`/exams/${await ticketedExam(student)}/ticket`],
  };
}

function ticketedExam(student: Person): Promise<string> {
  return idAt(student, '/exams', (exam) => exam['formStatus'] === 'accepted');
}

async function forStaff({ faculty }: DemoCampus): Promise<Addresses> {
  const assignment = await idAt(faculty, '/assignments?status=submitted', isAssignment);
  const { studentId } = await first(faculty, `/assignments/${assignment}/students`, (row) => row['submission']);
  const { paperId } = await first(faculty, '/papers?status=evaluating');
  return {
    '/assignments/:id': [`/assignments/${assignment}`],
    '/assignments/:id/grade': [`/assignments/${assignment}/grade?student=${studentId}`],
    '/sessions/:id/register': [`/sessions/${await idAt(faculty, '/timetable', (row) => !row['cancelled'])}/register`],
    '/courses/:id/gradebook': [`/courses/${await idAt(faculty, '/courses')}/gradebook`],
    '/courses/:id/plan': [`/courses/${await idAt(faculty, '/courses')}/plan`],
    '/halls/:id': [`/halls/${await idAt(faculty, '/invigilation')}`],
    '/papers/:id/marks': [`/papers/${paperId}/marks`],
    '/openings/:id': [`/openings/${await idAt(faculty, '/openings')}`],
  };
}

async function forAdmin({ admin, student }: DemoCampus): Promise<Addresses> {
  return {
    '/terms/:id/copy': [`/terms/${await idAt(admin, '/terms')}/copy`],
    '/people/:id': [`/people/${student.id}`],
    '/programmes/:id': [`/programmes/${await idAt(admin, '/programmes')}`],
    '/people/:id/degree': [`/people/${student.id}/degree`],
    '/cohorts/:id/promotion': [`/cohorts/${await idAt(admin, '/groups/cohorts')}/promotion`],
    '/records/:id': [`/records/${student.id}`],
    '/cohorts/:id': [`/cohorts/${await idAt(admin, '/groups/cohorts')}`],
    '/departments/:id': [`/departments/${await idAt(admin, '/groups/departments')}`],
    '/exams/:id/ticket': [`/exams/${await ticketedExam(student)}/ticket?studentId=${student.id}`],
    '/exams/:id/seating': [`/exams/${await idAt(admin, '/exams?status=scheduled')}/seating`],
    '/exams/:id/timetabler': [`/exams/${await idAt(admin, '/exams?status=scheduled')}/timetabler`],
    '/courses/:id/publish': [`/courses/${await idAt(student, '/courses')}/publish`],
    '/exams/:id/board': [`/exams/${await idAt(admin, '/exams?status=published')}/board`],
    '/exams/:id/publish': [`/exams/${await idAt(admin, '/exams?status=evaluating')}/publish`],
  };
}

export async function addressesFor(role: Role, demo: DemoCampus): Promise<Addresses> {
  return {
    ...(await common(demo[role], demo)),
    ...(await quizzes(demo[role], demo)),
    ...(role === 'student' ? await forStudent(demo) : await forStaff(demo)),
    ...(role === 'admin' && (await forAdmin(demo))),
  };
}

export async function publicAddresses({ student }: DemoCampus): Promise<Addresses> {
  const ticket = await student.api.send<{ link: string }>('GET', `/exams/${await ticketedExam(student)}/ticket`);
  const invoice = await idAt(student, '/invoices?status=unpaid');
  const pay = new URL((await student.api.send<{ url: string }>('POST', `/invoices/${invoice}/pay-link`, {})).url);
  const shared = { label: 'Grandmother', parts: ['attendance', 'results', 'fees'] };
  const guardian = new URL((await student.api.send<{ link: string }>('POST', '/guardian-links', shared)).link);
  return {
    '/guardian': [guardian.pathname + guardian.hash],
    '/verify/:token': [new URL(ticket.link).pathname],
    '/pay': [pay.pathname + pay.hash],
    '/set-password': ['/set-password#token=used-up', '/set-password'],
  };
}
