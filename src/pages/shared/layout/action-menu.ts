import { CdkMenu, CdkMenuItem, CdkMenuTrigger } from '@angular/cdk/menu';
import type { ConnectedPosition } from '@angular/cdk/overlay';
import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Router } from '@angular/router';
import { shownActions, type Action } from './action';

const POSITIONS: ConnectedPosition[] = [
  { originX: 'end', originY: 'bottom', overlayX: 'end', overlayY: 'top' },
  { originX: 'end', originY: 'top', overlayX: 'end', overlayY: 'bottom' },
  { originX: 'start', originY: 'bottom', overlayX: 'start', overlayY: 'top' },
  { originX: 'start', originY: 'top', overlayX: 'start', overlayY: 'bottom' },
];

/** A "⋯" button that opens a menu of actions. */
@Component({
  selector: 'app-action-menu',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CdkMenu, CdkMenuItem, CdkMenuTrigger],
  host: { '[hidden]': 'shown().length === 0' },
  template: `
    <button
      type="button"
      class="button icon"
      [attr.aria-label]="label()"
      [cdkMenuTriggerFor]="menu"
      [cdkMenuPosition]="positions"
    >
      <svg viewBox="0 0 20 4" width="20" height="4" fill="currentColor" aria-hidden="true">
        <circle cx="2" cy="2" r="2" />
        <circle cx="10" cy="2" r="2" />
        <circle cx="18" cy="2" r="2" />
      </svg>
    </button>
    <ng-template #menu>
      <div cdkMenu class="floating">
        @for (action of shown(); track action.label) {
          <button
            type="button"
            class="row"
            cdkMenuItem
            [class.bad]="action.danger"
            [cdkMenuItemDisabled]="!!action.disabled"
            (cdkMenuItemTriggered)="choose(action)"
          >
            {{ action.label }}
          </button>
        }
      </div>
    </ng-template>
  `,
  styles: `
    :host {
      display: inline-flex;
      flex: none;
    }
    .floating {
      min-inline-size: 12rem;
      max-inline-size: calc(100vw - 24px);
      padding-block: 4px;
    }
    .row {
      min-block-size: var(--target);
    }
    .bad {
      color: var(--bad);
    }
    [aria-disabled='true'] {
      opacity: 0.5;
    }
  `,
})
export class ActionMenu {
  readonly actions = input.required<readonly Action[]>();
  readonly label = input('More actions');

  private readonly router = inject(Router);
  protected readonly positions = POSITIONS;
  protected readonly shown = computed(() => shownActions(this.actions()));

  protected choose({ link, queryParams, run }: Action): void {
    if (link) void this.router.navigate([link], { queryParams });
    else run?.();
  }
}
