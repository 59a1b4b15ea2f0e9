import { mapById } from '#models/base/ids';
import { describeDuration } from '#models/exams/exam';
import type { HallDetail, HallSeat } from '#models/exams/seating/halls.api';
import type { Block, PdfDocument } from '../../../providers/pdf/document';
import type { SystemContext } from '../../engine/context';
import { describeInstant } from '../../engine/time';

function sheet({ institution }: SystemContext, hall: HallDetail, title: string, blocks: Block[]): PdfDocument {
  const starts = describeInstant(institution.timeZone, hall.start);
  const facts = [
    { label: 'Exam', value: hall.examName },
    { label: 'Starts', value: starts },
    { label: 'Candidates', value: String(hall.seats.length) },
  ];
  const papers = { kind: 'note', text: hall.papers.map(({ label }) => label).join('; ') } as const;
  return {
    institution,
    title: `${title}: ${hall.room}`,
    person: starts,
    blocks: [{ kind: 'facts', facts }, papers, ...blocks],
  };
}

function codeIn(hall: HallDetail): (seat: HallSeat) => string {
  const papers = mapById(hall.papers);
  return ({ paperId }) => papers.get(paperId)?.code ?? '';
}

/** It hangs in a corridor, so it names only those who have no number, and says nothing of extra time. */
export function doorList(context: SystemContext, hall: HallDetail): PdfDocument {
  const codeOf = codeIn(hall);
  const rows = hall.seats
    .map((seat): [string, string, string] => [seat.studentNo ?? seat.name, codeOf(seat), String(seat.seat)])
    .sort(([a], [b]) => a.localeCompare(b, 'en', { numeric: true }));
  const columns = [{ heading: 'Student number' }, { heading: 'Paper' }, { heading: 'Seat', figures: true }];
  return sheet(context, hall, 'Door list', [{ kind: 'table', columns, rows }]);
}

export function signatureSheet(context: SystemContext, hall: HallDetail): PdfDocument {
  const codeOf = codeIn(hall);
  const rows = hall.seats.map((seat) => [
    String(seat.seat),
    seat.studentNo ?? '',
    seat.name,
    seat.extraMinutes > 0 ? `${codeOf(seat)}, ${describeDuration(seat.extraMinutes)} extra` : codeOf(seat),
  ]);
  const columns = [
    { heading: 'Seat', figures: true },
    ...['Number', 'Name', 'Paper'].map((heading) => ({ heading })),
    { heading: 'Signature', forWriting: true },
  ];
  const labels = hall.invigilators.map(({ name }) => `Invigilator: ${name}`);
  return sheet(context, hall, 'Signature sheet', [
    { kind: 'table', columns, rows },
    { kind: 'signatures', labels: labels.length > 0 ? labels : ['Invigilator'] },
  ]);
}
