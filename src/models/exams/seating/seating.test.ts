import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupBy } from '../../base/group-by';
import { overlaps } from '../../base/intervals';
import { joinSteps, seatingSteps } from './assign-seats';
import { companyOf } from './floor';
import { assignInvigilators } from './invigilation';

const at = (hour) => new Date(Date.UTC(2027, 5, 1, hour)).toISOString();
const during = (hour, hours) => ({ start: at(hour), end: at(hour + hours) });
const roomsOf = (sizes) => sizes.map((examSeats, index) => ({ id: `r${index}`, examSeats }));
const paper = (paperId, size, time = during(9, 2), need = 'any') =>
  Array.from({ length: size }, (_, index) => ({ paperId, studentId: `${paperId}-${index}`, need, ...time }));
const seat = (problem) => joinSteps(seatingSteps({ seated: [], closures: [], ...problem }));
const alike = (placed) =>
  placed.filter((a) => placed.some((b) => b.roomId === a.roomId && b.seat === a.seat + 1 && b.paperId === a.paperId));

const time = fc.tuple(fc.nat(6), fc.integer({ min: 1, max: 4 })).map(([hour, hours]) => during(hour, hours));
const sizes = fc.array(fc.nat(12), { minLength: 1, maxLength: 5 });
const papersWith = (need, when = time) =>
  fc
    .array(fc.tuple(fc.integer({ min: 1, max: 9 }), when, need), { maxLength: 7 })
    .map((papers) => papers.flatMap((each, index) => paper(`p${index}`, ...each)));
const closures = fc.array(
  fc.tuple(fc.nat(4), time).map(([room, when]) => ({ roomId: `r${room}`, ...when })),
  { maxLength: 3 },
);

function expectSound(all, rooms, closed = []) {
  const faults = all.filter(
    (one) =>
      one.seat < 1 ||
      one.seat > rooms.find(({ id }) => id === one.roomId).examSeats ||
      closed.some((closure) => closure.roomId === one.roomId && overlaps(closure, one)) ||
      all.some(
        (other) =>
          other !== one &&
          other.roomId === one.roomId &&
          overlaps(one, other) &&
          (other.seat === one.seat || companyOf(other) !== companyOf(one)),
      ),
  );
  expect(faults).toEqual([]);
}

test('no seat is given twice, no room is overfull, and separate rooms stay separate, also when some come late', () => {
  const anyNeed = fc.constantFrom('any', 'any', 'any', 'small', 'alone');
  fc.assert(
    fc.property(sizes, papersWith(anyNeed), closures, fc.nat(40), (seats, candidates, closed, early) => {
      const rooms = roomsOf(seats);
      const first = seat({ rooms, closures: closed, candidates: candidates.slice(0, early) });
      const late = seat({ rooms, closures: closed, candidates: candidates.slice(early), seated: first.placed });
      expectSound([...first.placed, ...late.placed], rooms, closed);
      const accounted = [first, late].flatMap(({ placed, unplaced }) => [...placed, ...unplaced]);
      expect(accounted.map(({ studentId }) => studentId).sort()).toEqual(
        candidates.map(({ studentId }) => studentId).sort(),
      );
    }),
    { seed: 23, numRuns: 300 },
  );
});

test('everyone is seated exactly when the busiest moment fits', () => {
  fc.assert(
    fc.property(sizes, papersWith(fc.constant('any')), (seats, candidates) => {
      const present = ({ start }) => candidates.filter((other) => other.start <= start && start < other.end).length;
      const fits = Math.max(0, ...candidates.map(present)) <= seats.reduce((a, b) => a + b);
      const wishes = new Map([['p0', 'r0']]);
      expect(seat({ rooms: roomsOf(seats), candidates, wishes }).unplaced.length === 0).toBe(fits);
    }),
    { seed: 23, numRuns: 300 },
  );
});

test('with classes in the way, papers that start together are seated whenever they can be', () => {
  const together = fc.integer({ min: 1, max: 4 }).map((hours) => during(2, hours));
  fc.assert(
    fc.property(sizes, papersWith(fc.constant('any'), together), closures, (seats, candidates, closed) => {
      const rooms = roomsOf(seats);
      const fits = candidates.every((one) => {
        const open = rooms.filter(({ id }) => !closed.some((each) => each.roomId === id && overlaps(each, one)));
        return candidates.filter(({ end }) => end >= one.end).length <= open.reduce((sum, r) => sum + r.examSeats, 0);
      });
      expect(seat({ rooms, candidates, closures: closed }).unplaced.length === 0).toBe(fits);
    }),
    { seed: 23, numRuns: 300 },
  );
});

test.each([
  [[30], [10, 10, 10]],
  [
    [30, 30],
    [20, 20, 20],
  ],
  [
    [20, 20],
    [20, 20],
  ],
  [
    [100, 60, 40],
    [70, 50, 30, 20, 10, 5],
  ],
])('rooms of %j seat papers of %j with no two alike side by side', (seats, papers) => {
  const { placed } = seat({ rooms: roomsOf(seats), candidates: papers.flatMap((size, n) => paper(`p${n}`, size)) });
  expect(placed).toHaveLength(papers.reduce((a, b) => a + b));
  expect(alike(placed)).toEqual([]);
});

test('a paper takes the smallest room that holds it, or the one that it names, in the order given', () => {
  const problem = { rooms: roomsOf([200, 30, 12]), candidates: paper('p', 25) };
  const { placed } = seat(problem);
  expect([...groupBy(placed, ({ roomId }) => roomId).keys()]).toEqual(['r1']);
  expect(placed.toSorted((a, b) => a.seat - b.seat)).toMatchObject(problem.candidates);
  expect(seat({ ...problem, wishes: new Map([['p', 'r0']]) }).placed.every(({ roomId }) => roomId === 'r0')).toBe(true);
});

test('a candidate whose time has grown keeps their seat, unless the next sitting has it', () => {
  const [rooms, former] = [roomsOf([4]), { roomId: 'r0', seat: 4 }];
  const candidates = [{ ...paper('p', 1, during(9, 3))[0], former }];
  expect(seat({ rooms, candidates }).placed).toMatchObject([former]);
  const seated = [{ ...paper('q', 1, during(11, 1))[0], ...former }];
  expect(seat({ rooms, candidates, seated }).placed[0].seat).not.toBe(4);
});

test('invigilators are free, never in two halls, and even; a hall is short only if nobody is left', () => {
  const watches = fc
    .array(fc.tuple(time, fc.nat(3)), { maxLength: 10 })
    .map((all) => all.map(([when, wanted], n) => ({ id: `h${n}`, ...when, wanted, invigilatorIds: [] })));
  const people = fc
    .array(fc.array(time, { maxLength: 2 }), { maxLength: 8 })
    .map((all) => all.map((busy, n) => ({ id: `u${n}`, busy })));
  fc.assert(
    fc.property(watches, people, (halls, staff) => {
      const duties = assignInvigilators(halls, staff);
      const of = ({ id }) =>
        halls.filter((hall) => duties.some((duty) => duty.userId === id && duty.hallId === hall.id));
      const isFree = (person, hall) => ![...person.busy, ...of(person)].some((other) => overlaps(other, hall));
      for (const hall of halls) {
        const watching = staff.filter((person) => of(person).includes(hall));
        const spare = staff.filter((person) => isFree(person, hall));
        expect(duties.filter(({ hallId }) => hallId === hall.id)).toHaveLength(watching.length);
        expect(watching.length).toBeLessThanOrEqual(hall.wanted);
        if (watching.length < hall.wanted) expect(spare).toEqual([]);
        for (const person of watching) {
          expect([...person.busy, ...of(person)].filter((other) => overlaps(other, hall))).toEqual([hall]);
          for (const other of spare) expect(of(person).length - of(other).length).toBeLessThanOrEqual(1);
        }
      }
    }),
    { seed: 23, numRuns: 500 },
  );
});
