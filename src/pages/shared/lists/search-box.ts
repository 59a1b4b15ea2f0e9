import type { ElementRef } from '@angular/core';
import { ChangeDetectionStrategy, Component, DestroyRef, effect, inject, input, model, viewChild } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { searchOutline } from 'ionicons/icons';
import { injectWiderThan } from '../layout/width';

/** Gives its text once typing pauses, or on Enter. */
@Component({
  selector: 'app-search-box',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IonIcon],
  template: `
    <ion-icon [icon]="icon" aria-hidden="true" />
    <input
      #box
      class="control"
      type="search"
      enterkeyhint="search"
      autocomplete="off"
      maxlength="200"
      [placeholder]="isWide() ? label() : 'Search'"
      [attr.aria-label]="label()"
      (input)="giveIn(pauseMs())"
      (keydown.enter)="giveIn(0)"
    />
  `,
  styles: `
    :host {
      position: relative;
      display: block;
      min-inline-size: 0;
    }
    ion-icon {
      position: absolute;
      inset-block: 0;
      inset-inline-start: 12px;
      margin: auto;
      color: var(--ink-soft);
      font-size: 18px;
      pointer-events: none;
    }
    input {
      padding-inline-start: 38px;
      text-overflow: ellipsis;
    }
  `,
})
export class SearchBox {
  readonly label = input('Search');
  readonly value = model('');
  readonly pauseMs = input(200);

  protected readonly isWide = injectWiderThan(14);
  protected readonly icon = searchOutline;
  private readonly box = viewChild.required<ElementRef<HTMLInputElement>>('box');
  private timer?: ReturnType<typeof setTimeout>;

  constructor() {
    effect(() => {
      const [box, value] = [this.box().nativeElement, this.value()];
      if (this.timer === undefined && box.value.trim() !== value) box.value = value;
    });
    inject(DestroyRef).onDestroy(() => clearTimeout(this.timer));
  }

  protected giveIn(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.value.set(this.box().nativeElement.value.trim());
    }, delayMs);
  }
}
