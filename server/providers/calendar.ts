export interface CalendarEvent {
  /** The same on every fetch, so that a calendar moves the event instead of adding another. */
  uid: string;
  title: string;
  start: string;
  end: string;
  location?: string | null;
  description?: string | null;
  url: string;
  cancelled?: boolean;
}

export const CALENDAR_TYPE = 'text/calendar; charset=utf-8';

const REFRESH_SECONDS = 3600;

/** Times are written in UTC, which needs no time zone definitions. */
export async function writeCalendar(name: string, events: CalendarEvent[], now: string): Promise<string> {
  const { ICalCalendar, ICalEventStatus } = await import('ical-generator');
  return new ICalCalendar({
    name,
    prodId: { company: 'Campus Education Portal', product: 'Timetable' },
    ttl: REFRESH_SECONDS,
    events: events.map(({ uid, title, start, end, location, description, url, cancelled }) => ({
      id: uid,
      stamp: new Date(now),
      start: new Date(start),
      end: new Date(end),
      summary: cancelled ? `Cancelled: ${title}` : title,
      status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      location,
      description,
      url,
    })),
  }).toString();
}
