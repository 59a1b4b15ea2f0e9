import { formatMoney } from '#models/base/money';
import { sumOf } from '#models/base/sum';
import type { CertificateKind, Statement } from '#models/documents/document';
import { hasGone, type Student } from '#models/people/student';
import { shownGpa } from '#models/programmes/degree-audit';
import { paidInvoices } from '../../data/documents/certificates';
import { statusesOf } from '../../data/people/statuses';
import { findStudent } from '../../data/people/students';
import { degreesOf, type Degree } from '../../data/programmes/degrees';
import { asMember } from '../../data/query/scopes';
import type { SystemContext } from '../engine/context';
import { describeDate } from '../engine/time';
import { factsAbout, type Draft, type Drafter } from './issue';

/** A draft, or why the student is not entitled to one. */
type Drafting = (context: SystemContext, student: Student) => Promise<Draft | string>;

function statementOf({ name, studentNo }: Student, more: Record<string, string | null>): Statement {
  const facts = Object.entries({ Name: name, 'Student number': studentNo, ...more });
  return { facts: facts.flatMap(([label, value]) => (value ? { label, value } : [])), tables: [], totals: [] };
}

const DRAFTS: Record<CertificateKind, Drafting> = {
  async enrolment(_, student) {
    const { status, active, programmeId, programmeName } = student;
    if (status !== 'studying' || !active) return 'Only a student who is studying has a certificate of enrolment.';
    return {
      facts: factsAbout(student, [[programmeId]]),
      statement: statementOf(student, { Programme: programmeName, Status: 'Studying' }),
    };
  },

  async 'id-card'(_, student) {
    const { status, active, programmeId, programmeName, photoId } = student;
    if (hasGone(status) || !active) return 'Someone who has left or graduated has no ID card.';
    return {
      facts: factsAbout(student, [[programmeId, photoId]]),
      statement: statementOf(student, { Programme: programmeName }),
    };
  },

  async leaving({ db, today }, student) {
    const spell = (await statusesOf(db, student.id)).find(({ from }) => from <= today);
    if (!spell || !hasGone(spell.status)) return 'A leaving certificate is for someone who has left or graduated.';
    return {
      facts: factsAbout(student, [[spell.status, spell.from, student.programmeId]]),
      statement: statementOf(student, {
        Programme: student.programmeName,
        [spell.status === 'left' ? 'Left on' : 'Graduated on']: describeDate(spell.from),
      }),
    };
  },

  async degree({ db }, student) {
    const degrees = await degreesOf(db, [student.id]);
    const latest = degrees.at(-1);
    if (!latest) return 'No degree has been conferred yet.';
    const factsOf = ({ programmeName, conferredOn, credits, gpa }: Degree): string =>
      factsAbout(student, [[programmeName, conferredOn, credits, gpa]]);
    const { programmeName, conferredOn, credits, gpa } = latest;
    return {
      facts: factsOf(latest),
      alsoTrue: degrees.map(factsOf),
      statement: statementOf(student, {
        Degree: programmeName,
        'Conferred on': describeDate(conferredOn),
        Credits: String(credits),
        'Cumulative GPA': gpa === null ? null : shownGpa(gpa),
      }),
    };
  },

  async 'fees-paid'({ db, institution }, student) {
    const paid = await paidInvoices(db, student.id);
    if (paid.length === 0) return 'No invoice has been paid yet.';
    const factsUpTo = (count: number): string =>
      factsAbout(
        student,
        paid.slice(0, count).map(({ number, amount }) => [number, amount]),
      );
    const money = (amount: number): string => formatMoney(amount, institution.currency);
    const columns = [{ heading: 'For' }, { heading: 'Invoice' }, { heading: 'Paid', figures: true }];
    return {
      facts: factsUpTo(paid.length),
      // Paying the next invoice takes nothing from a certificate of the earlier ones.
      alsoTrue: paid.map((_, index) => factsUpTo(index + 1)),
      statement: {
        ...statementOf(student, { Programme: student.programmeName }),
        tables: [{ columns, rows: paid.map(({ title, number, amount }) => [title, number, money(amount)]) }],
        totals: [{ label: 'Total paid', value: money(sumOf(paid, ({ amount }) => amount)) }],
      },
    };
  },
};

export function draftCertificate(
  context: SystemContext,
  kind: CertificateKind,
  student: Student,
): Promise<Draft | string> {
  return DRAFTS[kind](context, student);
}

export function certificateDrafter(kind: CertificateKind): Drafter {
  return async (context, { studentId: id }) => {
    const student = await findStudent(asMember(context, { id, role: 'student' }), id);
    const draft = student && (await draftCertificate(context, kind, student));
    return typeof draft === 'string' ? undefined : draft;
  };
}
