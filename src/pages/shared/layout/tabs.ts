import type { ElementRef } from '@angular/core';
import { ChangeDetectionStrategy, Component, afterRenderEffect, computed, input, viewChild } from '@angular/core';
import { injectUrlParams } from '../lists/url-params';

export interface Tab {
  id: string;
  label: string;
  count?: number;
  hidden?: boolean;
}

/** Tabs within a page, around their panel. The chosen one is kept in the address as `?tab=`. */
@Component({
  selector: 'app-tabs',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <div #strip role="tablist" class="strip no-print" [attr.aria-label]="label()">
      @for (tab of shown(); track tab.id) {
        @let isCurrent = tab.id === current();
        <button
          type="button"
          role="tab"
          [attr.aria-selected]="isCurrent"
          [tabIndex]="isCurrent ? 0 : -1"
          (click)="choose(tab)"
          (keydown)="move($event, $index)"
        >
          {{ tab.label }}
          @if (tab.count !== undefined) {
            <span class="count small">{{ tab.count.toLocaleString() }}</span>
          }
        </button>
      }
    </div>
    <div role="tabpanel" class="stack" [attr.aria-label]="chosen()?.label"><ng-content /></div>
  `,
  styleUrl: './tabs.scss',
})
export class Tabs {
  readonly tabs = input<readonly Tab[]>([]);
  readonly label = input('Sections');
  /** Parameters of the address that hold for every tab. */
  readonly keep = input<readonly string[]>([]);

  private readonly strip = viewChild.required<ElementRef<HTMLElement>>('strip');
  private readonly params = injectUrlParams();
  protected readonly shown = computed(() => this.tabs().filter(({ hidden }) => !hidden));
  protected readonly chosen = computed(
    () => this.shown().find(({ id }) => id === this.params.get('tab')) ?? this.shown()[0],
  );

  readonly current = computed(() => this.chosen()?.id);

  constructor() {
    afterRenderEffect(() => {
      const strip = this.strip().nativeElement;
      const tab = strip.children[this.shown().findIndex(({ id }) => id === this.current())] as HTMLElement | undefined;
      if (tab) strip.scrollLeft = tab.offsetLeft - (strip.clientWidth - tab.offsetWidth) / 2;
    });
  }

  protected choose({ id }: Tab): void {
    // One tab's search and filters mean nothing to the next.
    const kept = Object.fromEntries(this.keep().map((name) => [name, this.params.get(name) ?? null]));
    this.params.set({ ...kept, tab: id }, 'replace');
  }

  protected move(event: KeyboardEvent, from: number): void {
    const to = { ArrowLeft: from - 1, ArrowRight: from + 1, Home: 0, End: -1 }[event.key];
    if (to === undefined) return;
    event.preventDefault();
    const buttons = [...((event.target as Element).parentElement?.querySelectorAll('button') ?? [])];
    const next = buttons.at(to % buttons.length);
    next?.focus();
    next?.click();
  }
}
