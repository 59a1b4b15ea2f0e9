import { inject, Injectable } from '@angular/core';
import type { ColumnMatch, SheetOutline } from '#models/sheets/matching';
import type { KeyValue } from '../storage/key-value';
import { Stores } from '../storage/stores';
import { Identity } from './identity';

function keyOf({ columns, fields }: SheetOutline): string {
  const [headings, keys] = [columns.map(({ heading }) => heading), fields.map(({ key }) => key)];
  return JSON.stringify([keys[0], keys[1], headings.toSorted()]);
}

const KEY = 'column-matches';
const MOST_REMEMBERED = 50;

/**
 * How this person last matched a file with these headings. It is kept here and not on the server, so that it only ever
 * applies through a preview: "all are students" must not reach a script's list of staff.
 */
@Injectable({ providedIn: 'root' })
export class ColumnMatches {
  private readonly stores = inject(Stores);
  private readonly identity = inject(Identity);

  async recall(outline: SheetOutline): Promise<ColumnMatch | undefined> {
    const match = (await this.all()).get(keyOf(outline));
    // An import may ask what a column holds only once it has found the others.
    const known = [...outline.fields.map(({ key }) => key), ...outline.columns.map(({ heading }) => heading)];
    return match && Object.keys(match).every((key) => known.includes(key)) ? match : undefined;
  }

  async remember(outline: SheetOutline, match: ColumnMatch): Promise<void> {
    const all = await this.all();
    all.delete(keyOf(outline));
    all.set(keyOf(outline), match);
    // A full device only means matching again next time.
    await (await this.open())?.set(KEY, JSON.stringify([...all].slice(-MOST_REMEMBERED))).catch(() => undefined);
  }

  private async all(): Promise<Map<string, ColumnMatch>> {
    const json = await (await this.open())?.get<string>(KEY);
    return new Map(JSON.parse(json ?? '[]') as [string, ColumnMatch][]);
  }

  private async open(): Promise<KeyValue | undefined> {
    const owner = this.identity.owner();
    return owner ? this.stores.open(owner, 'outbox') : undefined;
  }
}
