import { CdkScrollable } from '@angular/cdk/scrolling';
import { ChangeDetectionStrategy, Component, booleanAttribute, inject, input, model, output } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { GuardsCheckEnd, Router } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonModal } from '@ionic/angular/ion-modal';
import { close } from 'ionicons/icons';
import { pathOf } from '../lists/url-params';

/** A sheet on a phone and a dialog at a desk. Buttons marked `dialogActions` stay in view at its foot. */
@Component({
  selector: 'app-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CdkScrollable, IonIcon, IonModal],
  template: `
    <ion-modal
      #modal
      class="dialog"
      [class.wide]="wide()"
      [class.quick]="quick()"
      [animated]="!quick()"
      (willPresent)="name($event)"
      [isOpen]="open()"
      [canDismiss]="canDismiss"
      (didPresent)="focusFirstField($event)"
      (willDismiss)="open.set(false)"
      (didDismiss)="closed.emit()"
    >
      <ng-template>
        <div class="dialog-head">
          <h2>{{ heading() }}</h2>
          <button type="button" class="button icon" aria-label="Close" (click)="modal.dismiss()">
            <ion-icon [icon]="closeIcon" aria-hidden="true" />
          </button>
        </div>
        <div class="dialog-body stack" cdkScrollable><ng-content /></div>
        <div class="dialog-foot"><ng-content select="[dialogActions]" /></div>
      </ng-template>
    </ion-modal>
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class Dialog {
  readonly open = model(false);
  readonly heading = input.required<string>();
  readonly wide = input(false, { transform: booleanAttribute });
  /** For a dialog that is opened in order to type: it appears at once, at a steady height, with the keyboard up. */
  readonly quick = input(false, { transform: booleanAttribute });
  /** Asked when the person closes it. */
  readonly mayClose = input<() => Promise<boolean>>();
  /** Once it has gone from the screen. */
  readonly closed = output();

  protected readonly closeIcon = close;
  protected readonly canDismiss = async (): Promise<boolean> => !this.open() || ((await this.mayClose()?.()) ?? true);

  constructor() {
    // Ionic keeps a page alive after leaving it, and its dialog would stay over the next one.
    const router = inject(Router);
    router.events.pipe(takeUntilDestroyed()).subscribe((event) => {
      const isAllowed = event instanceof GuardsCheckEnd && event.shouldActivate;
      if (isAllowed && pathOf(event.urlAfterRedirects) !== pathOf(router.url)) this.open.set(false);
    });
  }

  /** Ionic reads `aria-label` once, at load, and the heading may have changed since. */
  protected name({ target }: Event): void {
    (target as Element).shadowRoot?.querySelector('[role="dialog"]')?.setAttribute('aria-label', this.heading());
  }

  /** Not on a touch screen, where the keyboard would cover the form before it has been read. */
  protected focusFirstField({ target }: Event): void {
    const modal = target as HTMLElement;
    if ((matchMedia('(pointer: coarse)').matches && !this.quick()) || modal.querySelector('.dialog-body :focus'))
      return;
    modal.querySelector<HTMLElement>('.dialog-body :is(input, select, textarea):enabled')?.focus();
  }
}
