import { correctedMs } from '#models/attendance/attendance-marks';
import type { Reply } from '#models/base/contract';
import { counted } from '#models/base/plural';
import { conflict, found } from '#models/base/refusal';
import type { hallsApi } from '#models/exams/seating/halls.api';
import { attendanceOpens, replacesHallMark } from '#models/exams/seating/seating';
import { findHall } from '../../../data/exams/seating/halls';
import { dutiesIn } from '../../../data/exams/seating/invigilators';
import { rosterOf, seatKey, updateSeat, type RosterRow } from '../../../data/exams/seating/seats';
import { lockRow, shareRow } from '../../../data/query/locks';
import { audit } from '../../engine/audit';
import type { Handler } from '../../engine/handlers';
import { describeInstant } from '../../engine/time';
import { tell } from '../../engine/transaction';
import { enterAbsences } from './absentees';

type Result = Reply<typeof hallsApi.mark>['results'][number];

export const markHall: Handler<typeof hallsApi.mark> = async (tx, { id, sentAt, records }) => {
  const { db } = tx;
  await shareRow(db, 'exams', found(await findHall(tx, id), 'hall').examId);
  await lockRow(db, 'halls', id);
  const hall = found(await findHall(tx, id), 'hall');
  if (hall.examStatus === 'published')
    throw conflict('published', 'These results are published. The exam office can record a revision.');
  const opens = attendanceOpens(hall);
  if (tx.now < opens)
    throw conflict('too_early', `Attendance here is taken from ${describeInstant(tx.institution.timeZone, opens)}.`);

  const stored = new Map((await rosterOf(db, tx.today, id)).map((row) => [seatKey(row), row]));
  const marked = new Map<string, RosterRow>();
  for (const { status, filled, markedAt, ...record } of records) {
    const standing = marked.get(seatKey(record)) ?? stored.get(seatKey(record));
    const mark = {
      status,
      filled,
      markedMs: correctedMs(Date.parse(markedAt), Date.parse(sentAt), Date.parse(tx.now)),
    };
    if (standing && replacesHallMark(mark, standing)) marked.set(seatKey(record), { ...standing, ...mark });
  }
  for (const { status, filled, markedMs, ...seat } of marked.values())
    await updateSeat(db, seat, { status, filled, markedMs });

  const changed = [...marked.values()].filter((row) => row.status !== stored.get(seatKey(row))?.status);
  const absences = changed
    .filter((row) => row.status === 'absent' || stored.get(seatKey(row))?.status === 'absent')
    .map((row) => ({ ...row, isAbsent: row.status === 'absent' }));
  const alreadyMarked = hall.examStatus === 'evaluating' ? await enterAbsences(tx, absences) : new Set<string>();
  if (changed.length > 0) {
    const summary = `Marked ${counted(changed.length, 'candidate')} in ${hall.room}, ${hall.examName}`;
    const details = {
      changes: changed.map((row) => ({ student: row.name, from: stored.get(seatKey(row))?.status, to: row.status })),
    };
    await audit(tx, { action: 'exam.attendance', recordId: hall.examId, summary, details });
    tell(tx, { userIds: (await dutiesIn(db, { hallIds: [id] })).map(({ userId }) => userId) });
  }

  const results = records.map((record): Result => {
    const { studentId, status, filled } = record;
    const kept = marked.get(seatKey(record)) ?? stored.get(seatKey(record));
    if (!kept) return { studentId, outcome: 'refused', message: 'No longer seated in this room.' };
    if (alreadyMarked.has(seatKey(record)))
      return {
        studentId,
        outcome: 'superseded',
        message: 'Recorded as absent, but their script has a mark, which was kept.',
      };
    if (kept.status === status || filled) return { studentId, outcome: 'saved' };
    return { studentId, outcome: 'superseded', message: `A later mark was kept: ${kept.status ?? 'unmarked'}.` };
  });
  return { results };
};
