import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  effect,
  inject,
  linkedSignal,
  untracked,
} from '@angular/core';
import { Router } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { counted } from '#models/base/plural';
import { Session } from '../../../services/accounts/session';
import { Dialog } from '../../shared/layout/dialog';
import { injectFindings, type Finding } from './findings';
import { Search } from './search-button';

const PROMPTS = {
  student: 'A course or a screen',
  faculty: 'A student, a course or a screen',
  admin: 'A person, a course or a screen',
};

@Component({
  selector: 'app-search-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Dialog, IonIcon],
  host: {
    '(document:keydown.control.k)': 'toggle($event)',
    '(document:keydown.meta.k)': 'toggle($event)',
    '(document:keydown)': 'catchEarlyKey($event)',
  },
  templateUrl: './search-dialog.html',
  styleUrl: './search-dialog.scss',
})
export class SearchDialog {
  private readonly router = inject(Router);
  protected readonly isOpen = inject(Search).isOpen;
  /** The dialog is made at its first use, since making it would slow every start. */
  protected readonly wasOpened = linkedSignal<boolean, boolean>({
    source: this.isOpen,
    computation: (isOpen, previous) => isOpen || !!previous?.value,
  });
  protected readonly prompt = PROMPTS[inject(Session).role() ?? 'student'];
  protected readonly text = linkedSignal({ source: this.isOpen, computation: () => '' });
  protected readonly found = injectFindings(computed(() => (this.isOpen() ? this.text() : undefined)));
  protected readonly all = computed(() => this.found.groups().flatMap(({ items }) => items));
  /** By its link, so that it stays put when more arrives. */
  private readonly chosen = linkedSignal({ source: this.text, computation: () => '' });
  private readonly opensOnArrival = linkedSignal({ source: this.text, computation: () => false });
  protected readonly active = computed(() => this.all().find(({ link }) => link === this.chosen()) ?? this.all()[0]);

  protected readonly status = computed(() => {
    if (!this.text().trim()) return '';
    if (this.found.offline()) return 'Offline: only screens and saved courses were searched.';
    if (this.all().length > 0) return counted(this.all().length, 'result');
    return this.found.pending() ? 'Searching…' : 'Nothing matches. Try fewer words, a code or a number.';
  });

  constructor() {
    inject(DestroyRef).onDestroy(() => this.isOpen.set(false));
    effect(() => {
      const first = this.active();
      if (first && this.opensOnArrival()) untracked(() => this.open(first));
    });
  }

  protected toggle(event: Event): void {
    event.preventDefault();
    if (this.isOpen() || !document.querySelector('ion-modal.show-modal')) this.isOpen.update((open) => !open);
  }

  /** The dialog takes a few frames to get the focus, and a quick typist has begun by then. */
  protected catchEarlyKey(event: KeyboardEvent): void {
    const hasFocus = event.target instanceof Element && event.target.matches('ion-modal :is(input, button)');
    if (!this.isOpen() || hasFocus || event.ctrlKey || event.metaKey) return;
    if (event.key === 'Enter') this.enter();
    else if (event.key.length === 1) this.text.update((text) => text + event.key);
    else return;
    event.preventDefault();
  }

  protected move(step: number, event: Event): void {
    event.preventDefault();
    const [all, active] = [this.all(), this.active()];
    const next = active && all.at((all.indexOf(active) + step) % all.length);
    if (!next) return;
    this.chosen.set(next.link);
    document.getElementById(this.idOf(next))?.scrollIntoView({ block: 'nearest' });
  }

  /** A quick typist presses Enter before the server has answered. */
  protected enter(): void {
    this.opensOnArrival.set(true);
  }

  protected open({ link }: Finding): void {
    this.isOpen.set(false);
    void this.router.navigateByUrl(link);
  }

  protected idOf(finding: Finding): string {
    return `finding-${this.all().indexOf(finding)}`;
  }
}
