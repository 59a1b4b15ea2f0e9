import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import type { Dashboard } from '#models/insights/dashboard.api';
import { shortcutsFor } from '../../../config/navigation';
import { attendanceBookApi } from '#models/attendance/attendance.api';
import { Outbox } from '../../../data/outbox';
import { prefetched } from '../../../data/prefetched';
import { Clock } from '../../../data/clock';
import { Session } from '../../../services/accounts/session';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';

/** The head of Home: the class that is on or next, and the role's everyday screens. */
@Component({
  selector: 'app-up-next',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, IonIcon, RouterLink],
  styleUrl: './up-next.scss',
  template: `
    @if (next(); as class) {
      <a class="next" [routerLink]="isStudent ? ['/courses', class.courseId] : ['/sessions', class.id, 'register']">
        <span class="small strong">{{ hasBegun() ? 'Now, until ' + (class.end | time) : 'Next class' }}</span>
        <span class="serif title">{{ class.title }}</span>
        <span>{{ class.start | time }}{{ class.room ? ' · ' + class.room : '' }} · {{ class.code }}</span>
        @if (!isStudent) {
          <span class="button">{{ isTaken() ? 'Open register' : 'Take register' }}</span>
        }
      </a>
    }
    <nav aria-label="Shortcuts">
      @for (shortcut of shortcuts; track shortcut.path) {
        <a [routerLink]="shortcut.path"><ion-icon [icon]="shortcut.icon" aria-hidden="true" />{{ shortcut.label }}</a>
      }
    </nav>
  `,
})
export class UpNext {
  readonly classes = input<Dashboard['classes']>();

  private readonly clock = inject(Clock);
  private readonly user = inject(Session).user();
  private readonly now = computed(() => Date.parse(this.clock.now()));
  protected readonly isStudent = this.user?.role === 'student';
  protected readonly shortcuts = shortcutsFor(this.user);
  protected readonly next = computed(() =>
    this.classes()?.find(({ cancelled, end }) => !cancelled && Date.parse(end) > this.now()),
  );
  private readonly registers = prefetched(attendanceBookApi.classes, {});
  private readonly unsent = inject(Outbox).pending(attendanceBookApi.sync);
  protected readonly isTaken = computed(() => {
    const id = this.next()?.id;
    const isWaiting = this.unsent().some(({ input }) => input.records[0]?.sessionId === id);
    return isWaiting || !!this.registers()?.items.find((session) => session.id === id)?.marked;
  });
  protected readonly hasBegun = computed(() => Date.parse(this.next()?.start ?? '') <= this.now());
}
