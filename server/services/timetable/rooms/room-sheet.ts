import { counted } from '#models/base/plural';
import { reportOf, type ImportReport } from '#models/imports/import-report';
import type { Columns } from '#models/sheets/columns';
import { unusable, type Sheet, type SheetRow } from '#models/sheets/sheet';
import {
  examSeatsProblem,
  listedRoom,
  MOST_ROOMS,
  MOST_SEATS,
  roomKey,
  roomsByKey,
  seatCount,
  type Room,
} from '#models/timetable/rooms';
import type { roomsApi } from '#models/timetable/rooms.api';
import { allRooms, upsertRooms, type RoomDetails } from '../../../data/timetable/rooms';
import { readSheet } from '../../../providers/sheets/read-sheet';
import { writeCsv } from '../../../providers/sheets/write-csv';
import { audit } from '../../engine/audit';
import type { Context } from '../../engine/context';
import { csvDownload, type Handler } from '../../engine/handlers';
import { commit, tell } from '../../engine/transaction';
import { importInTurn } from '../../imports/in-turn';
import { describeChange } from '../../imports/describe-change';
import { lockRooms, seatsInTheWay, unlistedNames } from './room-rules';

const count = { type: 'decimal', places: 0, words: { '': ['-', 'n/a'] } } as const;
const ROOM_COLUMNS = {
  name: {
    required: true,
    rule: listedRoom.shape.name,
    synonyms: ['room', 'room name', 'room no', 'room number', 'hall', 'venue', 'location'],
  },
  seats: { ...count, required: 'heading', synonyms: ['capacity', 'seating capacity', 'no of seats', 'size', 'places'] },
  examSeats: {
    ...count,
    label: 'exam seats',
    synonyms: ['exam capacity', 'examination seats', 'exam places', 'desks'],
  },
} satisfies Columns;
type Heading = keyof typeof ROOM_COLUMNS;

/** A blank cell keeps what is stored. Exam seats that were never set apart from the seats follow them. */
function roomIn({ cells }: SheetRow<Heading>, before: Room | undefined): RoomDetails {
  const seats = cells.seats ? Number(cells.seats) : (before?.seats ?? null);
  const kept = before && before.examSeats !== before.seats ? before.examSeats : seats;
  return { name: before?.name ?? cells.name, seats, examSeats: cells.examSeats ? Number(cells.examSeats) : kept };
}

function editsOf(before: Room, after: RoomDetails): string[] {
  return [
    describeChange('seats', before.seats?.toString(), after.seats?.toString()),
    describeChange('exam seats', before.examSeats?.toString(), after.examSeats?.toString()),
  ].filter(Boolean);
}

async function planImport(
  context: Context,
  sheet: Sheet<Heading>,
  apply: boolean,
): Promise<{ rooms: RoomDetails[]; report: ImportReport }> {
  const stored = roomsByKey(await allRooms(context.db));
  const inTheWay = await seatsInTheWay(context);
  const firstRows = new Map<string, number>();
  const counts = { created: 0, updated: 0, unchanged: 0 };

  const rooms = sheet.rows.flatMap((line) => {
    const reject = (heading: Heading, message: string): [] => (sheet.reject(line, heading, message), []);
    const key = roomKey(line.cells.name);
    if (firstRows.has(key)) return reject('name', `${line.cells.name} is already in row ${firstRows.get(key)}.`);
    firstRows.set(key, line.row);
    const before = stored.get(key);
    const room = roomIn(line, before);
    const wrong = (['seats', 'examSeats'] as const).find((heading) => !seatCount.safeParse(room[heading] ?? 0).success);
    if (wrong) return reject(wrong, `Enter a whole number from 0 to ${MOST_SEATS.toLocaleString('en')}.`);
    const problem = examSeatsProblem(room) ?? (before && inTheWay({ ...before, ...room }));
    if (problem) return reject('examSeats', problem);

    if (room.examSeats === null) sheet.remark(line, 'A room without a number of seats cannot be used for seating');
    const edits = before ? editsOf(before, room) : [];
    if (edits.length > 0) sheet.change(line, `${room.name}: ${edits.join('; ')}`);
    const outcome = !before ? 'created' : edits.length > 0 ? 'updated' : 'unchanged';
    counts[outcome]++;
    return outcome === 'unchanged' ? [] : room;
  });
  if (stored.size + counts.created > MOST_ROOMS) throw unusable(`A campus has at most ${counted(MOST_ROOMS, 'room')}.`);
  return { rooms, report: reportOf(apply, counts, sheet) };
}

export const importRooms: Handler<typeof roomsApi.import> = {
  staged: (context, { apply, columns }) =>
    importInTurn(context, async (bytes) => {
      const sheet = await readSheet(bytes, ROOM_COLUMNS, { matching: columns, mostRows: MOST_ROOMS });
      if (!apply) return (await planImport(context, sheet, apply)).report;
      return commit(context, async (tx) => {
        await lockRooms(tx);
        const { rooms, report } = await planImport(tx, sheet, apply);
        if (rooms.length === 0) return report;
        await upsertRooms(tx.db, rooms);
        const summary = `Imported rooms: ${report.created} added, ${report.updated} changed`;
        await audit(tx, { action: 'room.import', summary });
        tell(tx, { roles: ['faculty'] }, ['rooms']);
        return report;
      });
    }),
};

export const roomsTemplate: Handler<typeof roomsApi.template> = async (context) => {
  const listed = (await allRooms(context.db)).map(({ name, seats, examSeats }) => [name, seats, examSeats]);
  const unlisted = (await unlistedNames(context)).map((name) => [name, null, null]);
  return csvDownload('rooms', writeCsv(Object.keys(ROOM_COLUMNS), [...listed, ...unlisted]));
};
