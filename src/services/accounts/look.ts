import { computed, effect, inject, Injectable, signal } from '@angular/core';
import type { Accent } from '#models/people/institution';
import type { Preferences } from '#models/accounts/preferences';
import { matchStatusBar } from '../../providers/status-bar';
import { DeviceNotes } from '../../storage/device-notes';
import { Session } from './session';

type Personal = Pick<Preferences, 'theme' | 'textScale'>;

const PLAIN: Personal = { theme: 'system', textScale: 1 };

/** Applies the theme, text size and accent, and notes them for the next start's first paint. */
@Injectable({ providedIn: 'root' })
export class Look {
  private readonly notes = inject(DeviceNotes);
  private readonly system = matchMedia('(prefers-color-scheme: dark)');
  private readonly systemIsDark = signal(this.system.matches);
  private readonly look = signal(this.notes.get('look') ?? { ...PLAIN, accent: 'forest' as Accent });

  readonly dark = computed(() => (this.look().theme === 'system' ? this.systemIsDark() : this.look().theme === 'dark'));

  constructor() {
    const session = inject(Session);
    this.system.addEventListener('change', ({ matches }) => this.systemIsDark.set(matches));
    effect(() => this.change(session.institution() ? { accent: session.institution()?.accent } : PLAIN));
    effect(() => {
      const root = document.documentElement;
      root.classList.toggle('dark', this.dark());
      root.dataset['accent'] = this.look().accent;
      root.style.setProperty('--text-scale', String(this.look().textScale));
      this.notes.set('look', this.look());
      void matchStatusBar(this.dark());
    });
  }

  change(change: Partial<Personal & { accent: Accent }>): void {
    this.look.update((look) => ({ ...look, ...change }));
  }
}
