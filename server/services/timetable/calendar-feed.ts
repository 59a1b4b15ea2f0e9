import { screenOf } from '#models/coursework/assignment';
import type { calendarApi } from '#models/timetable/calendar.api';
import { addDays } from '#models/base/days';
import { paperEnd, paperLabel } from '#models/exams/exam';
import { found } from '#models/base/refusal';
import { LONGEST_SPAN_DAYS, RECENT_DAYS } from '#models/timetable/timetable';
import { deleteFeeds, findFeedCreatedAt, findFeedOwner, saveFeed } from '../../data/timetable/calendar-feeds';
import { papersBetween } from '../../data/exams/exam-schedule';
import { hallsWatchedBy } from '../../data/exams/seating/halls';
import { findCampus } from '../../data/people/institution';
import { asMember, type Viewer } from '../../data/query/scopes';
import { listClasses } from '../../data/timetable/classes';
import { CALENDAR_TYPE, writeCalendar, type CalendarEvent } from '../../providers/timetable/calendar';
import { digest, randomToken } from '../../providers/accounts/tokens';
import { dueDatesFrom } from '../coursework/assignment-lists';
import type { PublicContext } from '../engine/context';
import { Download, type Handlers } from '../engine/handlers';

async function eventsOf(context: PublicContext, viewer: Viewer): Promise<CalendarEvent[]> {
  const { publicUrl } = context.runtime.settings;
  // Not the server's address, which can change: calendars would then show every event twice.
  const campus = (await findCampus(context.db))?.campusId;
  const span = { from: addDays(context.today, -RECENT_DAYS), to: addDays(context.today, LONGEST_SPAN_DAYS) };
  const classes = (await listClasses(viewer, span)).map((session) => ({
    ...session,
    uid: `class-${session.id}@${campus}`,
    title: `${session.code} ${session.title}`,
    location: session.room,
    description: session.note,
    url: `${publicUrl}/courses/${session.courseId}`,
  }));
  const papers = (await papersBetween(viewer, span.from, span.to)).map((paper) => ({
    uid: `paper-${paper.id}@${campus}`,
    title: `${paper.examName}: ${paperLabel(paper)}`,
    start: paper.date,
    end: paperEnd(paper),
    location: paper.room,
    url: `${publicUrl}/exams/${paper.examId}`,
  }));
  const deadlines = (await dueDatesFrom({ ...viewer, now: context.now }, span.from)).map(
    ({ id, isQuiz, title, courseCode, dueAt }) => ({
      uid: `assignment-${id}@${campus}`,
      title: `Due: ${title} (${courseCode})`,
      start: dueAt,
      url: `${publicUrl}${screenOf({ id, isQuiz })}`,
    }),
  );
  const halls = (await hallsWatchedBy(context.db, { userId: viewer.user.id, from: span.from })).map((hall) => ({
    uid: `hall-${hall.id}@${campus}`,
    title: `Invigilate: ${hall.examName}`,
    start: hall.start,
    end: hall.end,
    location: hall.room,
    url: `${publicUrl}/halls/${hall.id}`,
  }));
  return [...classes, ...papers, ...halls, ...deadlines];
}

export const calendarHandlers: Handlers<typeof calendarApi> = {
  status: async ({ db, user }) => ({ createdAt: await findFeedCreatedAt(db, user.id) }),

  async create({ db, user, now, runtime }) {
    const token = randomToken();
    await saveFeed(db, { userId: user.id, tokenHash: digest(token), createdAt: now });
    return { url: `${runtime.settings.publicUrl}/api/calendar/${token}/campus.ics` };
  },

  async revoke({ db, user }) {
    await deleteFeeds(db, [user.id]);
    return {};
  },

  async feed(context, { token }) {
    const owner = found(await findFeedOwner(context.db, digest(token)), 'calendar');
    const events = await eventsOf(context, asMember(context, owner));
    return new Download(
      'campus.ics',
      CALENDAR_TYPE,
      await writeCalendar(context.institution.name, events, context.now),
    );
  },
};
