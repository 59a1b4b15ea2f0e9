import { DestroyRef, Injectable, inject } from '@angular/core';
import type { CanActivateChildFn } from '@angular/router';
import { Feedback } from '../feedback/feedback';

export interface Draft {
  dirty(): boolean;
  discard(): void;
  /** Finishes what needs no question, such as a save that is under way. */
  settle?(): unknown;
}

/** Knows what has been typed and not saved, and asks before it is lost. */
@Injectable({ providedIn: 'root' })
export class UnsavedWork {
  private readonly feedback = inject(Feedback);
  private readonly drafts = new Set<Draft>();

  constructor() {
    addEventListener('beforeunload', (event) => {
      if ([...this.drafts].some((draft) => draft.dirty())) event.preventDefault();
    });
  }

  /** Watches a draft for as long as the calling component lives. */
  watch(draft: Draft, owner = inject(DestroyRef)): void {
    this.drafts.add(draft);
    owner.onDestroy(() => this.drafts.delete(draft));
  }

  async mayDiscard(drafts: Iterable<Draft> = this.drafts): Promise<boolean> {
    const unsaved = [...drafts].filter((draft) => draft.dirty());
    // What is on its way cannot be discarded, and its refusal needs the form to show it.
    await Promise.all(unsaved.map((draft) => draft.settle?.()));
    const dirty = unsaved.filter((draft) => draft.dirty());
    if (dirty.length === 0) return true;
    const agreed = await this.feedback.confirm({
      title: 'Discard what you typed?',
      message: 'It has not been saved.',
      action: 'Discard',
      cancel: 'Keep editing',
      danger: true,
    });
    if (agreed) dirty.forEach((draft) => draft.discard());
    return agreed;
  }
}

export const unsavedWorkGuard: CanActivateChildFn = () => inject(UnsavedWork).mayDiscard();
