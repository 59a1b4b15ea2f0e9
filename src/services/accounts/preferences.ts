import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { preferencesApi } from '#models/accounts/preferences.api';
import { defaultPreferences, shownTiles, type Preferences } from '#models/accounts/preferences';
import { Outbox } from '../../data/outbox';
import { query } from '../../data/query';
import { Look } from './look';
import { Session } from './session';

/** The signed-in person's preferences. A change shows at once, works offline, and follows them to other devices. */
@Injectable({ providedIn: 'root' })
export class UserPreferences {
  private readonly session = inject(Session);
  private readonly outbox = inject(Outbox);
  private readonly saved = query(preferencesApi.read, () => (this.session.restricted() ? undefined : {}), {
    background: true,
  });
  private readonly queued = this.outbox.pending(preferencesApi.save);
  /** Changes on their way into the outbox. Without them, a second quick tap would build on the state before the first. */
  private readonly storing = signal<Partial<Preferences>[]>([]);

  /** False for the moment in which `current` holds only the defaults. */
  readonly loaded = computed(() => this.session.user() !== null && this.outbox.loaded() && !this.saved.loading());
  readonly current = computed<Preferences>(() =>
    Object.assign(
      defaultPreferences(this.session.user()),
      this.saved.data(),
      ...this.queued().map(({ input }) => input),
      ...this.storing(),
    ),
  );
  /** The dashboard's tiles, in order. */
  readonly tiles = computed(() => shownTiles(this.session.user(), this.current().tiles));

  constructor() {
    const look = inject(Look);
    effect(() => {
      const { theme, textScale } = this.current();
      if (this.loaded()) look.change({ theme, textScale });
    });
  }

  async change(change: Partial<Preferences>): Promise<void> {
    this.storing.update((changes) => [...changes, change]);
    try {
      await this.outbox.send(preferencesApi.save, change, { label: 'Change of settings' });
    } finally {
      // Earlier changes go too: they are stored by now, and would otherwise hide this one.
      this.storing.update((changes) => changes.slice(changes.indexOf(change) + 1));
    }
  }
}
