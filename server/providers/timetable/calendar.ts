export interface CalendarEvent {
  /** The same on every fetch, so that a calendar moves the event instead of adding another. */
  uid: string;
  title: string;
  start: string;
  /** None for a deadline: the standard wants an end that is later than the start. */
  end?: string;
  location?: string | null;
  description?: string | null;
  url: string;
  cancelled?: boolean;
}

export const CALENDAR_TYPE = 'text/calendar; charset=utf-8';

const REFRESH_INTERVAL = 'PT1H';

/** The library leaves a carriage return as it is, where it could begin a line of its own. */
const plain = (text: string): string => text.replace(/\r\n?/g, '\n');
const utc = (instant: string): string => `${instant.slice(0, 19)}Z`;

/** In jCal, the JSON form of iCalendar. */
function eventOf(
  { uid, title, start, end, location, description, url, cancelled }: CalendarEvent,
  now: string,
): unknown[] {
  const texts = {
    uid,
    summary: cancelled ? `Cancelled: ${title}` : title,
    status: cancelled ? 'CANCELLED' : 'CONFIRMED',
    location,
    description,
  };
  const properties = [
    ...Object.entries(texts).flatMap(([name, text]) => (text ? [[name, {}, 'text', plain(text)]] : [])),
    ...Object.entries({ dtstamp: now, dtstart: start, dtend: end }).flatMap(([name, at]) =>
      at ? [[name, {}, 'date-time', utc(at)]] : [],
    ),
    ['url', {}, 'uri', url],
  ];
  return ['vevent', properties, []];
}

/** Times are written in UTC, which needs no time zone definitions. */
export async function writeCalendar(name: string, events: CalendarEvent[], now: string): Promise<string> {
  const { default: ICAL } = await import('ical.js');
  const properties = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Campus Education Portal//Timetable//EN'],
    ['name', {}, 'text', plain(name)],
    ['x-wr-calname', {}, 'text', plain(name)],
    ['refresh-interval', {}, 'duration', REFRESH_INTERVAL],
    ['x-published-ttl', {}, 'unknown', REFRESH_INTERVAL],
  ];
  return ICAL.stringify(['vcalendar', properties, events.map((event) => eventOf(event, now))]);
}
