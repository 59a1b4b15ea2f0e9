import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { injectUrlParams } from './url-params';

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
    <div role="tablist" class="no-print" [attr.aria-label]="label()">
      @for (tab of shown(); track tab.id) {
        @let isCurrent = tab.id === current();
        <button
          type="button"
          role="tab"
          [attr.aria-selected]="isCurrent"
          [tabIndex]="isCurrent ? 0 : -1"
          (click)="choose(tab, $event)"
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
  styles: `
    [role='tablist'] {
      display: flex;
      flex: none;
      overflow-x: auto;
      box-shadow: inset 0 -1px var(--rule);
      scrollbar-width: none;
    }
    button {
      flex: none;
      min-block-size: var(--target);
      padding: 8px 16px;
      border: 0;
      background: none;
      color: var(--ink-soft);
      font-weight: 600;
      outline-offset: -2px;
      cursor: pointer;
    }
    button:hover {
      color: var(--ink);
    }
    button:active {
      background: var(--wash);
    }
    button[aria-selected='true'] {
      box-shadow: inset 0 -2px var(--accent);
      color: var(--accent);
    }
    .count {
      font-weight: 400;
      font-variant-numeric: tabular-nums;
    }
    @media (max-width: 575px) {
      button {
        flex: 1 0 auto;
        padding-inline: 6px;
      }
    }
  `,
})
export class Tabs {
  readonly tabs = input<readonly Tab[]>([]);
  readonly label = input('Sections');

  private readonly params = injectUrlParams();
  protected readonly shown = computed(() => this.tabs().filter(({ hidden }) => !hidden));
  protected readonly chosen = computed(
    () => this.shown().find(({ id }) => id === this.params.get('tab')) ?? this.shown()[0],
  );

  readonly current = computed(() => this.chosen()?.id);

  protected choose({ id }: Tab, { currentTarget }: Event): void {
    // One tab's search and filters mean nothing to the next.
    this.params.set({ tab: id }, 'replace');
    (currentTarget as Element).scrollIntoView({ block: 'nearest', inline: 'nearest' });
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
