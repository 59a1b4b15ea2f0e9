import fc from 'fast-check';
import { test } from 'vitest';
import { openCampus } from '../../campus.testing';
import { HOUR } from '../../config/lifetimes';
import { College, type Part } from './college.testing';

const setting = (name: string, usual: number) => Number(process.env[`SIMULATION_${name}`] ?? usual);
const [FIRST_SEED, SEEDS, STEPS] = [setting('SEED', 1), setting('SEEDS', 2), setting('STEPS', 300)];
const ONLY = process.env['SIMULATION_PARTS']?.split(',');
const THOROUGH_EVERY = 100;
const DIARY_LINES = setting('LINES', 30);

const PARTS = Object.entries(import.meta.glob<Part>('./parts/*.testing.ts', { eager: true, import: 'part' }))
  .map(([file, open]) => ({ name: /([\w-]+)\.testing/.exec(file)![1], open }))
  .filter(({ name }) => ONLY?.includes(name) ?? true);

type Parts = Map<string, Awaited<ReturnType<Part>>>;

/** Does one thing, and gives the part that it belonged to. */
async function act(college: College, parts: Parts): Promise<string> {
  const { campus, waiting, diary } = college;
  campus.later(college.between(20, 300));
  if (college.chance(0.02)) {
    campus.later(college.between(1, 36) * HOUR);
    diary.push(`${college.now()} time passes, and the jobs run`);
    await campus.runJobs();
    return college.pick(parts.keys());
  }
  if (college.chance(waiting.length / (waiting.length + 20))) {
    const [{ part, deliver }] = waiting.splice(college.between(0, waiting.length - 1), 1);
    diary.push(`${college.now()} a phone reconnects`);
    await deliver();
    return part;
  }
  const all = [...parts].flatMap(([part, { commands }]) => Object.entries(commands).map((one) => [part, ...one]));
  const [part, name, command] = college.pick(all);
  diary.push(`${college.now()} ${part}.${name}`);
  college.part = part;
  await command();
  return part;
}

async function check(college: College, parts: Parts, only?: string): Promise<void> {
  college.thorough = only === undefined;
  for (const [part, { invariants }] of parts) {
    for (const [name, invariant] of part === (only ?? part) ? Object.entries(invariants) : [])
      await invariant().catch((error: Error) => {
        throw Object.assign(error, { message: `${part}: "${name}" is broken: ${error.message}` });
      });
  }
}

async function simulate(steps: number[]): Promise<void> {
  const campus = await openCampus({ now: '2027-03-01T08:00:00Z' });
  const college = await new College(campus).open();
  try {
    const parts: Parts = new Map();
    for (const { name, open } of PARTS) parts.set(name, await open(college));
    for (const [index, dice] of steps.entries()) {
      college.reseed(dice);
      const part = await act(college, parts);
      await check(college, parts, (index + 1) % THOROUGH_EVERY === 0 ? undefined : part);
    }
    while (college.waiting.length > 0) await college.waiting.shift()!.deliver();
    await check(college, parts);
    if (ONLY) process.stdout.write(`Succeeded: ${JSON.stringify(Object.fromEntries(college.successes))}\n`);
  } catch (error) {
    throw Object.assign(error, { message: `${error.message}\n${college.diary.slice(-DIARY_LINES).join('\n')}` });
  } finally {
    await campus.close();
  }
}

test.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))(
  'the simulated college keeps its invariants, seed %i',
  { timeout: 0 },
  async (seed) => {
    const dice = fc.noBias(fc.noShrink(fc.nat()));
    const steps = fc.sample(dice, { seed, numRuns: STEPS });
    await simulate(steps);
  },
);
