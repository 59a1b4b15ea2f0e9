import { inject, Injectable } from '@angular/core';
import { fingerprintOf, MOST_READS, READS_PATH, type ReadOutcome } from '#models/base/reads';
import { Refusal } from '#models/base/refusal';
import { TIMING } from '../config/timing';
import { Credentials } from './credentials';

interface Wanted {
  owner: string | null;
  url: string;
  held: unknown;
  resolve(answer: unknown): void;
  reject(error: unknown): void;
}

function lineFor({ url, held }: Wanted): string {
  return held === undefined ? url : `${url} ${fingerprintOf(JSON.stringify(held))}`;
}

/** Gathers reads that nobody is waiting for into one request, which brings back only the answers that have changed. */
@Injectable({ providedIn: 'root' })
export class ReadBatches {
  private readonly credentials = inject(Credentials);
  private waiting: Wanted[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Gives `held` itself if the server's answer is the same. */
  read(owner: string | null, url: string, held: unknown): Promise<unknown> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ owner, url, held, resolve, reject });
      clearTimeout(this.timer);
      this.timer = setTimeout(() => this.sendAll(), TIMING.gatherReadsMs);
    });
  }

  private sendAll(): void {
    while (this.waiting[0]) {
      const { owner } = this.waiting[0];
      const batch = new Set(this.waiting.filter((wanted) => wanted.owner === owner).slice(0, MOST_READS));
      this.waiting = this.waiting.filter((wanted) => !batch.has(wanted));
      this.send(owner, [...batch]).catch((error: unknown) => batch.forEach(({ reject }) => reject(error)));
    }
  }

  private async send(owner: string | null, batch: Wanted[]): Promise<void> {
    const reads = batch.map(lineFor);
    const { body } = await this.credentials.exchangeAs(owner, { method: 'POST', url: READS_PATH, body: { reads } });
    const outcomes = new Map((body as { outcomes: ReadOutcome[] }).outcomes.map((outcome) => [outcome.at, outcome]));
    for (const [at, { held, resolve, reject }] of batch.entries()) {
      const outcome = outcomes.get(at) ?? { body: held };
      if ('body' in outcome) resolve(outcome.body);
      else reject(new Refusal(outcome.status, outcome.code, outcome.message, outcome.fields));
    }
  }
}
