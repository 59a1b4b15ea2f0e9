import { ChangeDetectionStrategy, Component, booleanAttribute, computed, inject, input } from '@angular/core';
import { downloadOutline } from 'ionicons/icons';
import type { Input } from '#models/base/contract';
import { Downloads, type DownloadRoute } from '../../../services/files/downloads';
import type { Action } from '../layout/action';
import { ActionButton } from '../layout/action-button';
import { Feedback } from '../feedback/feedback';

/** For an `Action`: shares or saves what a download route answers, and shows any failure. */
export function injectDownload(): <R extends DownloadRoute>(route: R, input: Input<R>) => Promise<void> {
  const downloads = inject(Downloads);
  const feedback = inject(Feedback);
  return (route, request) => feedback.run(() => downloads.share(route, request));
}

/** The button for a CSV export or a PDF. */
@Component({
  selector: 'app-download-button',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton],
  template: '<app-action-button [action]="action()" />',
  styles: ':host { display: contents; }',
})
export class DownloadButton<R extends DownloadRoute> {
  readonly label = input.required<string>();
  readonly route = input.required<R>();
  readonly input = input.required<Input<R>>();
  readonly primary = input(false, { transform: booleanAttribute });

  private readonly download = injectDownload();
  protected readonly action = computed<Action>(() => ({
    label: this.label(),
    icon: downloadOutline,
    primary: this.primary(),
    run: () => this.download(this.route(), this.input()),
  }));
}
