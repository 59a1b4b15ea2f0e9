import {
  ChangeDetectionStrategy,
  Component,
  effect,
  inject,
  input,
  model,
  signal,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { QrScanner } from '../../../providers/qr-scanner';
import { Notice } from '../../shared/feedback/notice';
import type { Tone } from '../../shared/feedback/tone';
import { Dialog } from '../../shared/layout/dialog';

export interface Verdict {
  tone: Tone;
  heading: string;
  text: string;
}

/** Keeps the camera running while a queue of candidates holds up their tickets. */
@Component({
  selector: 'app-ticket-scanner',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Dialog, Notice],
  host: { style: 'display: contents' },
  template: `
    <app-dialog heading="Scan tickets" [(open)]="open">
      @if (open()) {
        <video #camera muted playsinline aria-label="Camera" [hidden]="hasFailed()"></video>
      }
      <div aria-live="assertive">
        @if (hasFailed()) {
          <app-notice tone="warn" heading="The camera could not be used"
            >Allow it in the device's settings, or mark candidates by tap.</app-notice
          >
        } @else if (verdict(); as verdict) {
          <app-notice [tone]="verdict.tone" [heading]="verdict.heading">{{ verdict.text }}</app-notice>
        } @else {
          <p class="soft">Hold the code of a hall ticket in front of the camera.</p>
        }
      </div>
      <ng-container dialogActions>
        <span class="grow strong progress">{{ progress() }}</span>
        <button type="button" class="button primary" (click)="open.set(false)">Done</button>
      </ng-container>
    </app-dialog>
  `,
  styles: `
    .progress {
      align-self: center;
    }
    video {
      flex: none;
      inline-size: 100%;
      block-size: min(40vh, 20rem);
      border-radius: var(--radius);
      background: #000;
      object-fit: cover;
    }
  `,
})
export class TicketScanner {
  readonly open = model(false);
  readonly admit = input.required<(code: string) => Verdict>();
  readonly progress = input('');

  private readonly camera = viewChild<ElementRef<HTMLVideoElement>>('camera');
  protected readonly verdict = signal<Verdict | undefined>(undefined);
  protected readonly hasFailed = signal(false);

  constructor() {
    const scanner = inject(QrScanner);
    effect((onCleanup) => {
      const video = this.camera()?.nativeElement;
      if (!video) return;
      const stop = new AbortController();
      onCleanup(() => stop.abort());
      this.verdict.set(undefined);
      this.hasFailed.set(false);
      let last = '';
      const onCode = (code: string): void => {
        if (code !== last) this.verdict.set(this.admit()((last = code)));
      };
      scanner.scan(video, onCode, stop.signal).catch(() => this.hasFailed.set(!stop.signal.aborted));
    });
  }
}
