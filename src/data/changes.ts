import { Injectable } from '@angular/core';
import { Subject } from 'rxjs';
import type { Tag } from '#models/base/tags';

export interface Change {
  /** `all` after a gap in the event stream, when anything may have changed. */
  tags: readonly Tag[] | 'all';
  /** This device made the change, so its user is waiting to see it. */
  own: boolean;
}

export function touches({ tags }: Pick<Change, 'tags'>, read: readonly Tag[]): boolean {
  return tags === 'all' || tags.some((tag) => read.includes(tag));
}

/** Tells open screens that the server's data has changed. */
@Injectable({ providedIn: 'root' })
export class Changes {
  private readonly subject = new Subject<Change>();
  readonly stream = this.subject.asObservable();
  /** Rises with each change. A read that began under a lower count may be out of date. */
  count = 0;

  announce(change: Change): void {
    this.count++;
    this.subject.next(change);
  }
}
