import { extentOf } from '#models/base/intervals';
import { found, invalid } from '#models/base/refusal';
import { paperLabel } from '#models/exams/exam';
import { Floor } from '#models/exams/seating/floor';
import type { seatingApi } from '#models/exams/seating/seating.api';
import { findPaper } from '../../../data/exams/papers';
import { openHalls } from '../../../data/exams/seating/halls';
import { findSeating, saveSeating } from '../../../data/exams/seating/seatings';
import { seatKey, seatsDuring, seatsOfPapers, updateSeat, type StoredSeat } from '../../../data/exams/seating/seats';
import { findUser } from '../../../data/people/users';
import { allRooms } from '../../../data/timetable/rooms';
import { audit } from '../../engine/audit';
import type { Handler } from '../../engine/handlers';
import { lockRooms } from '../../timetable/rooms/room-rules';
import { lockUnpublishedExam } from '../exams';
import { announceSeats } from './follow';
import { asExamRoom, closuresOf } from './place';
import { restaffHalls } from './staffing';

function describeObstacle(obstacle: ReturnType<Floor['obstacleTo']>, room: string, seat: number): string | undefined {
  if (obstacle === 'no-seat') return `${room} has no exam seat ${seat}.`;
  if (obstacle === 'closed') return `A class or another exam has ${room} at that time.`;
  if (obstacle === 'apart') return `${room} would mix a candidate who is owed a separate room with others.`;
  return obstacle && `Seat ${seat} in ${room} is taken at that time.`;
}

export const moveSeat: Handler<typeof seatingApi.move> = async (tx, { id: paperId, studentId, roomId, seat, swap }) => {
  const { db } = tx;
  const paper = found(await findPaper(db, paperId), 'paper');
  const exam = await lockUnpublishedExam(tx, paper.examId);
  await lockRooms(tx);
  const own = found(
    (await seatsOfPapers(db, [paperId])).find((each) => each.studentId === studentId),
    'seat',
  );
  const rooms = (await allRooms(db)).filter(({ id }) => id === roomId || id === own.roomId).map(asExamRoom);
  const room = rooms.find(({ id }) => id === roomId);
  if (!room) throw invalid({ roomId: 'Choose a room from the list.' });

  const hallOf = await openHalls(db, exam.id, [{ ...own, roomId }]);
  const hallId = hallOf({ ...own, roomId });
  const others = (await seatsDuring(db, [roomId], own)).filter((each) => seatKey(each) !== seatKey(own));
  const partner = swap ? others.find((each) => each.hallId === hallId && each.seat === seat) : undefined;
  const movers = partner ? [own, partner] : [own];
  const time = extentOf(movers) ?? own;
  const staying = (await seatsDuring(db, [roomId, own.roomId], time)).filter(
    (each) => !movers.some((mover) => seatKey(mover) === seatKey(each)),
  );
  const floor = new Floor(staying, await closuresOf(tx, exam.id, rooms, time));

  const taken = new Set(floor.seatedDuring(roomId, own).map((each) => each.seat));
  const number =
    seat ?? Array.from({ length: room.examSeats }, (_, index) => index + 1).find((each) => !taken.has(each));
  if (!number) throw invalid({ roomId: `${room.name} has no free seat at that time.` });
  const moved: StoredSeat[] = [{ ...own, roomId, hallId, seat: number }];
  if (partner) moved.push({ ...partner, roomId: own.roomId, hallId: own.hallId, seat: own.seat });
  for (const each of moved) {
    const into = rooms.find(({ id }) => id === each.roomId) ?? room;
    const problem = describeObstacle(floor.obstacleTo(each, into, each.seat), into.name, each.seat);
    if (problem) throw invalid({ seat: problem });
  }

  // No seat is numbered 0, so the first can wait there while the second takes its place.
  await updateSeat(db, own, { hallId: own.hallId, seat: 0 });
  for (const each of moved.toReversed()) await updateSeat(db, each, { hallId: each.hallId, seat: each.seat });
  const choices = found(await findSeating(db, exam.id), 'seating');
  if (!choices.roomIds.includes(roomId))
    await saveSeating(db, exam.id, { ...choices, roomIds: [...choices.roomIds, roomId] });
  await announceSeats(tx, exam, moved, movers);
  await restaffHalls(tx, exam, { topUp: new Set(hallId === own.hallId ? [] : [hallId]) });
  const { name } = found(await findUser(db, 'id', studentId), 'student');
  const summary = `Moved ${name} to seat ${number} in ${room.name} for ${paperLabel(paper)}`;
  await audit(tx, { action: 'paper.move-seat', recordId: paperId, personId: studentId, summary });
  return { seat: number };
};
