import { ChangeDetectionStrategy, Component, computed, inject, viewChild } from '@angular/core';
import { HOUR_MS } from '#models/base/days';
import { statusApi } from '#models/operations/operations.api';
import { query } from '../../data/query';
import type { Action } from '../shared/layout/action';
import { ActionButton } from '../shared/layout/action-button';
import { Writer } from '../shared/feedback/writer';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { State } from '../shared/feedback/state';
import { FailedJobs } from './failed-jobs';
import { StatusRow } from './status-row';

/** A nightly backup has been missed by then. */
const BACKUP_OVERDUE_MS = 36 * HOUR_MS;
const LOW_SPACE_BYTES = 1024 ** 3;

@Component({
  selector: 'app-status',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, FailedJobs, FORMAT_PIPES, Page, State, StatusRow],
  templateUrl: './status.html',
})
export class StatusPage {
  private readonly writer = inject(Writer);
  private readonly failedJobs = viewChild(FailedJobs);
  protected readonly status = query(statusApi.read, () => ({}));

  protected readonly isBackupOverdue = computed(() => {
    const status = this.status.data();
    return !status?.backup.lastAt || Date.parse(status.now) - Date.parse(status.backup.lastAt) > BACKUP_OVERDUE_MS;
  });
  protected readonly isSpaceLow = computed(() => (this.status.data()?.freeBytes ?? Infinity) < LOW_SPACE_BYTES);

  protected readonly actions: Action[] = [
    { label: 'Check again', run: () => Promise.all([this.status.reload(), this.failedJobs()?.reload()]) },
  ];
  protected readonly testMail: Action = {
    label: 'Send me a test message',
    run: () => this.writer.write(statusApi.testMail, {}, { done: ({ to }) => `Sent to ${to}` }),
  };
}
