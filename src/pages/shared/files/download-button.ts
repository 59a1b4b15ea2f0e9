import { ChangeDetectionStrategy, Component, booleanAttribute, computed, inject, input } from '@angular/core';
import { downloadOutline } from 'ionicons/icons';
import type { Input } from '#models/base/contract';
import { TABLE_FORMATS, type TableFormat } from '#models/sheets/export';
import { Downloads, type DownloadRoute } from '../../../services/files/downloads';
import type { Action } from '../layout/action';
import { ActionButton } from '../layout/action-button';
import { Feedback } from '../feedback/feedback';

const EXPORT_LABELS: Record<TableFormat, (what?: string) => string> = {
  csv: (what) => (what ? `${what} as CSV` : 'Export CSV'),
  xlsx: (what) => (what ? `${what} for Excel` : 'Export for Excel'),
};

/** For an `Action`: shares or saves what a download route answers, and shows any failure. */
export function injectDownload(): <R extends DownloadRoute>(route: R, input: Input<R>) => Promise<void> {
  const downloads = inject(Downloads);
  const feedback = inject(Feedback);
  return (route, request) => feedback.run(() => downloads.share(route, request));
}

/** For a page's or a list's actions: the same rows as CSV and as a workbook. The route's input takes `exportable`. */
export function injectExports(): <R extends DownloadRoute>(route: R, input: () => Input<R>, what?: string) => Action[] {
  const download = injectDownload();
  return (route, request, what) =>
    TABLE_FORMATS.map((format) => ({
      label: EXPORT_LABELS[format](what),
      icon: downloadOutline,
      minor: true,
      run: () => download(route, { ...request(), format }),
    }));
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
