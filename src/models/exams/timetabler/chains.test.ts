import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Board } from './board';
import { Chains } from './chains';
import { buildGraph } from './graph';
import { plantedProblems } from './problems.testing';
import { Random } from './random';
import { review } from './review';

test('moves keep pins, seats and a running cost equal to a recount, and never make a clash', () => {
  fc.assert(
    // Up to 200 papers, so that a slot's bit set runs to several words.
    fc.property(plantedProblems(200, fc.nat(10)), ({ problem, slots, seed }) => {
      const board = new Board(buildGraph(problem));
      const chains = new Chains(board, new Random(seed));
      board.load(slots);
      for (const temperature of [1e6, 20, 0]) {
        const before = board.cost;
        chains.stir(40, temperature);
        expect(review(problem, board.slots)).toMatchObject({ cost: board.cost, clashes: [], overfull: [] });
        expect(problem.pins!.filter(({ paper, slot }) => board.slots[paper] !== slot)).toEqual([]);
        if (temperature === 0) expect(board.cost).toBeLessThanOrEqual(before);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('papers change places between slots that are both full', () => {
  const proximity = [
    [0, 16, 0, 0],
    [16, 0, 16, 0],
    [0, 16, 0, 16],
    [0, 0, 16, 0],
  ];
  const pins = [
    { paper: 0, slot: 0 },
    { paper: 2, slot: 2 },
  ];
  const problem = { paperCount: 4, students: [[0, 1], [2], [3]], proximity, seats: [1, 1, 1, 1], pins };
  const board = new Board(buildGraph(problem));
  board.load([0, 1, 2, 3]);
  new Chains(board, new Random(1)).stir(100, 0);
  expect([...board.slots]).toEqual([0, 3, 2, 1]);
});
