import { test } from './support/fixtures';
import { PHONE } from './support/screens';
import { backUpAndRestore, openNextTerm } from './whole-term/closing';
import { enterMarks, publish, reEvaluate, registerCandidates, scheduleExam } from './whole-term/exams';
import { billCohort, payAtTheDesk, refund } from './whole-term/fees';
import { fillTimetable, importRoster, invitePeople, setUp } from './whole-term/opening';
import { hire, runPayroll, takeLeave } from './whole-term/staff';
import { shareMaterial, submitAndGrade, teachOffline } from './whole-term/teaching';

const STEPS = {
  'set up the college': setUp,
  'import the roster': importRoster,
  'fill the timetable': fillTimetable,
  'get people signed in': invitePeople,
  'bill a cohort': billCohort,
  'share a material': shareMaterial,
  'take a register offline': teachOffline,
  'submit and grade': submitAndGrade,
  'schedule the exam': scheduleExam,
  'register its candidates': registerCandidates,
  'enter marks': enterMarks,
  'publish results': publish,
  're-evaluate a paper': reEvaluate,
  'pay at the desk': payAtTheDesk,
  'refund a part': refund,
  'take leave': takeLeave,
  'run payroll': runPayroll,
  'hire a lecturer': hire,
  'back up and restore': backUpAndRestore,
  'open the next term': openNextTerm,
};

// Nothing here calls the API, and the only addresses opened are the set-up link and the invitations.
test('a new college runs a whole term through the screens', async ({ server, page, newPage }) => {
  test.slow();
  const college = {
    server,
    registrar: page,
    lecturer: await newPage({ viewport: PHONE, serviceWorkers: 'allow' }),
    student: await newPage({ viewport: PHONE }),
  };
  for (const [title, step] of Object.entries(STEPS)) await test.step(title, () => step(college));
});
