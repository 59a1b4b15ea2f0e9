import { addDays } from '#models/base/days';
import { found } from '#models/base/refusal';
import type { timetableApi } from '#models/timetable/timetable.api';
import { classBookings, classSize, examBookings } from '../../data/timetable/bookings';
import { findOwnSession } from '../../data/timetable/classes';
import { classesOfItsStudents } from '../../data/timetable/student-classes';
import { classesTakenDuring } from '../../data/timetable/taught-classes';
import type { Handler } from '../engine/handlers';
import { instantAt } from '../engine/time';
import { commitmentsDuring } from './commitments';

export const obstaclesToMoving: Handler<typeof timetableApi.obstacles> = async (context, { id, week }) => {
  const { db, today, institution } = context;
  const session = found(await findOwnSession(context, id), 'class');
  const days = { from: week, to: addDays(week, 6) };
  const time = { start: instantAt(institution.timeZone, week), end: instantAt(institution.timeZone, addDays(week, 7)) };
  const teacherIds = (await classesTakenDuring(db, session))
    .filter((each) => each.id === id)
    .map(({ userId }) => userId);
  const commitments = [...(await commitmentsDuring(context, time, teacherIds)).values()].flat();
  const classes = (await classBookings(db, time)).filter(({ sessionId }) => sessionId !== id);
  return {
    size: await classSize(db, today, session),
    people: [
      ...commitments.filter((each) => each.kind !== 'class' || each.id !== id),
      ...(await classesOfItsStudents(db, today, session, days)),
    ],
    rooms: [...classes, ...(await examBookings(db, time))],
  };
};
