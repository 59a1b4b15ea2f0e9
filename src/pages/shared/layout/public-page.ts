import { Component, computed, effect, inject, input } from '@angular/core';
import { authApi } from '#models/accounts/auth.api';
import { needsCollege } from '../../../config/server';
import { Connection } from '../../../data/connection';
import { query } from '../../../data/query';
import { Look } from '../../../services/accounts/look';
import { Session } from '../../../services/accounts/session';
import { Logo } from './logo';

/** The frame of a screen outside the shell: the institution's name over one sheet. */
@Component({
  selector: 'app-public-page',
  imports: [Logo],
  template: `
    <main class="stack loose">
      <header>
        @defer (when campus.data()) {
          <app-logo />
        }
        <p class="name serif">{{ name() }}</p>
        <p class="soft">Campus portal</p>
      </header>
      <section class="sheet stack">
        <h1>{{ heading() }}</h1>
        <ng-content />
        <p class="info" role="status" [hidden]="!waitSeconds()">
          @if (waitSeconds(); as seconds) {
            Many people are signing in just now. Keep this page open, and it will try again by itself.
            <span class="nowrap" aria-hidden="true">Next try in {{ seconds }} s.</span>
          }
        </p>
      </section>
    </main>
  `,
  styles: `
    :host {
      position: absolute;
      inset: 0;
      padding: calc(var(--ion-safe-area-top, 0px) + clamp(24px, 10vmin, 96px)) 16px
        calc(var(--ion-safe-area-bottom, 0px) + 32px);
      overflow-y: auto;
    }
    main {
      max-inline-size: 27rem;
      margin-inline: auto;
    }
    header {
      --size: 64px;
      padding-block-end: 16px;
      border-block-end: 3px double var(--edge);
    }
    .name {
      min-block-size: 1.25em;
      color: var(--accent);
      font-size: var(--text-figure);
    }
    .sheet {
      padding: clamp(16px, 5vw, 28px);
    }
  `,
})
export class PublicPage {
  readonly heading = input.required<string>();

  private readonly session = inject(Session);
  protected readonly waitSeconds = inject(Connection).waitSeconds;
  readonly campus = query(authApi.campus, () => (needsCollege() ? undefined : {}));
  private readonly institution = computed(() => this.campus.data()?.institution ?? this.session.institution());
  protected readonly name = computed(() => this.institution()?.name ?? (this.campus.loading() ? '' : 'Welcome'));

  constructor() {
    const look = inject(Look);
    effect(() => {
      const accent = this.institution()?.accent;
      if (accent) look.change({ accent });
    });
  }
}
