import { ChangeDetectionStrategy, Component, computed, effect, inject, input, signal } from '@angular/core';
import { STATUS_LABELS } from '#models/attendance/attendance';
import { checkInApi, CODE_SECONDS } from '#models/attendance/check-in.api';
import { counted } from '#models/base/plural';
import { query } from '../../data/query';
import { Dialog } from '../shared/layout/dialog';
import { Feedback } from '../shared/feedback/feedback';
import { Writer } from '../shared/feedback/writer';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Meter } from '../shared/layout/meter';
import { Notice } from '../shared/feedback/notice';
import { QrCode } from '../shared/layout/qr-code';
import type { RegisterMarks } from './register-marks';

const LEAST_WAIT_MS = 250;

/** The rotating code that a lecturer puts on the hall's screen. It names no student. */
@Component({
  selector: 'app-check-in-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Dialog, FORMAT_PIPES, Meter, Notice, QrCode],
  templateUrl: './check-in-dialog.html',
  styles: `
    :host {
      display: contents;
    }
    .show {
      --qr-size: min(26rem, 46vh, 62vw);

      justify-content: center;
      gap: 12px 32px;
      text-align: center;
    }
    .words {
      flex: 1 1 14rem;
      align-items: center;
    }
    .code {
      font-size: clamp(2.25rem, 11vw, 4rem);
      font-variant-numeric: lining-nums tabular-nums;
      line-height: 1.1;
    }
  `,
})
export class CheckInDialog {
  readonly marks = input.required<RegisterMarks>();

  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly id = computed(() => this.marks().sessionId());
  protected readonly checkIn = query(checkInApi.show, () => ({ id: this.id() }));
  protected readonly isShown = signal(false);
  protected readonly labels = STATUS_LABELS;
  protected readonly choices = ['present', 'late'] as const;
  protected readonly codeSeconds = CODE_SECONDS;

  protected readonly open = computed(() => this.checkIn.data()?.open);

  constructor() {
    effect((onCleanup) => {
      const open = this.open();
      if (!open || !this.isShown()) return;
      const timer = setInterval(() => void this.checkIn.reload(), open.secondsLeft * 1000 + LEAST_WAIT_MS);
      onCleanup(() => clearInterval(timer));
    });
  }

  async show(): Promise<void> {
    if (!this.open() && !(await this.writer.write(checkInApi.open, { id: this.id() }))) return;
    await this.checkIn.reload();
    this.isShown.set(true);
  }

  protected async markArrivalsAs(marksAs: 'present' | 'late'): Promise<void> {
    await this.writer.write(checkInApi.open, { id: this.id(), marksAs });
  }

  protected async close(markAbsent: boolean): Promise<void> {
    const rest = markAbsent ? this.marks().counts().unmarked : 0;
    const question = {
      title: `Close check-in and mark ${counted(rest, 'student')} absent?`,
      message: 'Marks already given stay, and you can change any mark afterwards.',
      action: 'Mark absent',
    };
    if (rest > 0 && !(await this.feedback.confirm(question))) return;
    // The lecturer's own taps go first, or those students would be told that they were absent.
    if (rest > 0 && this.marks().dirty() && !(await this.marks().save())) return;
    const input = { id: this.id(), markAbsent: rest > 0 };
    if (await this.writer.write(checkInApi.close, input, { done: 'Check-in closed' })) this.isShown.set(false);
  }
}
