import { inject, Injectable } from '@angular/core';
import type { Tag } from '#models/base/tags';
import { apiUrl } from '../config/server';
import { backOffMs, TIMING } from '../config/timing';
import { Changes } from './changes';
import { Connection } from './connection';
import { Credentials } from './credentials';
import { Identity } from './identity';

const LONGEST_PAUSE_MS = 10_000;
/** The server sends a comment more often than this, so a longer silence is a dead connection. */
const DEAD_AFTER_MS = 70_000;

/** The server's word on which tags changed. It is read through `fetch`, as `EventSource` cannot send a token. */
@Injectable({ providedIn: 'root' })
export class EventStream {
  private readonly credentials = inject(Credentials);
  private readonly identity = inject(Identity);
  private readonly connection = inject(Connection);
  private readonly changes = inject(Changes);

  /** Listens, and reconnects, until `stop` is aborted. After any gap it announces that everything may have changed. */
  async listen(owner: string, stop: AbortSignal, followsGap: boolean): Promise<void> {
    for (let failures = 0; !stop.aborted; followsGap = true) {
      const opened = await this.readOnce(owner, stop, followsGap);
      failures = opened ? 1 : failures + 1;
      await new Promise((resolve) => setTimeout(resolve, backOffMs(failures, LONGEST_PAUSE_MS)));
    }
  }

  private async readOnce(owner: string, stop: AbortSignal, followsGap: boolean): Promise<boolean> {
    const attempt = new AbortController();
    const abort = (): void => attempt.abort();
    stop.addEventListener('abort', abort);
    let watchdog = setTimeout(abort, TIMING.silenceMs);
    let opened = false;
    const heard = (): void => {
      this.connection.online.set(true);
      clearTimeout(watchdog);
      watchdog = setTimeout(abort, DEAD_AFTER_MS);
    };
    try {
      const body = await this.open(owner, attempt.signal);
      if (!body) return false;
      opened = true;
      heard();
      if (followsGap) this.changes.announce({ tags: 'all', own: false });
      await this.readEvents(body, heard);
    } catch {
      if (!opened && !stop.aborted && owner === this.identity.owner()) this.connection.online.set(false);
    } finally {
      clearTimeout(watchdog);
      stop.removeEventListener('abort', abort);
      abort();
    }
    return opened;
  }

  private async open(owner: string, signal: AbortSignal): Promise<ReadableStream<BufferSource> | null> {
    const headers = { Authorization: `Bearer ${await this.credentials.tokenFor(owner)}`, 'ngsw-bypass': 'true' };
    const response = await fetch(apiUrl('/events'), { headers, signal, cache: 'no-store' });
    if (response.ok && response.headers.get('Content-Type')?.startsWith('text/event-stream')) return response.body;
    // The renewal before the next attempt finds out whether the sign-in has ended.
    if (response.status === 401 || response.status === 403) this.identity.forgetAccessToken();
    else if (response.status !== 429) this.connection.online.set(false);
    return null;
  }

  private async readEvents(body: ReadableStream<BufferSource>, heard: () => void): Promise<void> {
    const reader = body.pipeThrough(new TextDecoderStream()).getReader();
    let unfinished = '';
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      heard();
      const lines = (unfinished + chunk.value).split('\n');
      unfinished = lines.pop() ?? '';
      for (const line of lines.filter((each) => each.startsWith('data:'))) {
        const { tags } = JSON.parse(line.slice('data:'.length)) as { tags: Tag[] };
        this.changes.announce({ tags, own: false });
      }
    }
  }
}
