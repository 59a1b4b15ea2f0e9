import { sum } from '../../base/sum';
import type { Random } from './random';

export interface Replica {
  slots: Int32Array;
  /** Averaged over its last turn, which says more about its promise than the cost of one moment. */
  meanCost: number;
}

/** Draws `size` replicas, each as often as it deserves after one over the temperature has risen by `pressure`. */
export function resample(replicas: Replica[], size: number, pressure: number, random: Random): Replica[] {
  const lowest = fittest(replicas).meanCost;
  const shares = replicas.map(({ meanCost }) => Math.exp(pressure * (lowest - meanCost)));
  const total = sum(shares);
  const drawn: Replica[] = [];
  let owed = random.fraction();
  replicas.forEach((replica, index) => {
    for (owed += (shares[index]! / total) * size; owed >= 1; owed--) drawn.push(replica);
  });
  return drawn.length > 0 ? drawn : [fittest(replicas)];
}

export function fittest(replicas: Replica[]): Replica {
  return replicas.reduce((best, replica) => (replica.meanCost < best.meanCost ? replica : best));
}
