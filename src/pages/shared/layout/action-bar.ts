import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { shownActions, type Action } from './action';
import { ActionButton } from './action-button';
import { ActionMenu } from './action-menu';

/** Actions as buttons, the main one last. Destructive ones, and any that there is no room for, go in a menu. */
@Component({
  selector: 'app-action-bar',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, ActionMenu],
  host: { class: 'cluster', '[hidden]': 'shown().length === 0' },
  template: `
    @for (action of placed().buttons; track action.label) {
      <app-action-button [action]="action" />
    }
    @if (placed().menu.length > 0) {
      <app-action-menu [actions]="placed().menu" [label]="menuLabel()" />
    }
  `,
})
export class ActionBar {
  readonly actions = input.required<readonly Action[]>();
  readonly room = input(3);
  readonly menuLabel = input('More actions');
  /** Destructive actions may be buttons too, where they are the everyday ones. */
  readonly showsDanger = input(false);

  protected readonly shown = computed(() => shownActions(this.actions()));

  protected readonly placed = computed(() => {
    const all = this.shown();
    const others = all.filter(({ primary, danger }) => !primary && (!danger || this.showsDanger()));
    const buttons = all.length === 1 ? all : [...all.filter(({ primary }) => primary), ...others].slice(0, this.room());
    return {
      buttons: [...buttons.filter(({ primary }) => !primary), ...buttons.filter(({ primary }) => primary)],
      menu: all.filter((action) => !buttons.includes(action)),
    };
  });
}
