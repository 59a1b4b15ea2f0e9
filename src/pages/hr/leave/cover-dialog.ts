import { ChangeDetectionStrategy, Component, inject, signal, viewChild } from '@angular/core';
import type { LeaveRequest } from '#models/hr/leave-request';
import { leaveApi } from '#models/hr/leave.api';
import { Writer } from '../../shared/feedback/writer';
import type { Action } from '../../shared/layout/action';
import { ActionButton } from '../../shared/layout/action-button';
import { Dialog } from '../../shared/layout/dialog';
import { CoverPicker } from './cover-picker';

/** Changes what becomes of the classes in leave that has been approved. */
@Component({
  selector: 'app-cover-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, CoverPicker, Dialog],
  host: { style: 'display: contents' },
  template: `
    <app-dialog [heading]="'Cover for ' + request()?.userName" [(open)]="isOpen">
      @if (isOpen() && request(); as request) {
        <app-cover-picker [leaveId]="request.id" />
      }
      <app-action-button dialogActions [action]="save" />
    </app-dialog>
  `,
})
export class CoverDialog {
  private readonly writer = inject(Writer);
  private readonly picker = viewChild(CoverPicker);
  protected readonly request = signal<LeaveRequest | undefined>(undefined);
  protected readonly isOpen = signal(false);

  protected readonly save: Action = {
    label: 'Save',
    primary: true,
    run: async (): Promise<void> => {
      const [id, cover] = [this.request()?.id, this.picker()?.choices() ?? []];
      if (
        !id ||
        cover.length === 0 ||
        (await this.writer.write(leaveApi.setCover, { id, cover }, { done: 'Cover saved' }))
      )
        this.isOpen.set(false);
    },
  };

  show(request: LeaveRequest): void {
    this.request.set(request);
    this.isOpen.set(true);
  }
}
