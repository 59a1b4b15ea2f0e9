import { calendarApi } from '#models/timetable/calendar.api';
import { newTermApi } from '#models/timetable/new-term.api';
import { holidaysApi, patternsApi, timetableApi } from '#models/timetable/timetable.api';
import { calendarHandlers } from '../../services/timetable/calendar-feed';
import { holidaysHandlers } from '../../services/timetable/holidays';
import { newTermHandlers } from '../../services/timetable/new-term';
import { patternsHandlers } from '../../services/timetable/patterns';
import { timetableHandlers } from '../../services/timetable/timetable';
import { serve, type Area } from '../area';
import { roomsApi } from '#models/timetable/rooms.api';
import { roomsHandlers } from '../../services/timetable/rooms/rooms';

export const timetable: Area = {
  endpoints: [
    ...serve(timetableApi, timetableHandlers),
    ...serve(patternsApi, patternsHandlers),
    ...serve(roomsApi, roomsHandlers),
    ...serve(holidaysApi, holidaysHandlers),
    ...serve(calendarApi, calendarHandlers),
    ...serve(newTermApi, newTermHandlers),
  ],
};
