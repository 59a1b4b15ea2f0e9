import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { CourseDetail } from '#models/courses/courses.api';
import { Formats } from '../../services/formats';
import { Session } from '../../services/accounts/session';
import { ClassEditor } from '../shared/timetable/class-editor';
import { ClassRow } from '../shared/timetable/class-row';
import { Empty } from '../shared/feedback/empty';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { urlParam } from '../shared/lists/url-params';
import { WeeklyClasses } from './weekly-classes';
import { injectUnsentClasses } from '../shared/timetable/unsent-classes';

@Component({
  selector: 'app-classes-tab',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ClassEditor, ClassRow, Empty, FORMAT_PIPES, WeeklyClasses],
  host: { class: 'stack' },
  template: `
    @if (isStaff) {
      <app-weekly-classes [course]="course()" />
    }
    <div class="cluster between">
      <div class="segments" role="group" aria-label="Which classes">
        <button type="button" class="button" [attr.aria-pressed]="!showsPast()" (click)="when.set(null)">Coming</button>
        <button type="button" class="button" [attr.aria-pressed]="showsPast()" (click)="when.set('past')">Past</button>
      </div>
      @if (isStaff) {
        <button type="button" class="button" (click)="editor.add(course())">Add one class</button>
      }
    </div>
    <div class="sheet flush">
      @for (session of shown(); track session.id) {
        <app-class-row
          [session]="session"
          [heading]="session.start | day: 'weekday'"
          [detail]="session.room"
          [link]="isStaff ? '/sessions/' + session.id + '/register' : undefined"
          [actions]="isStaff ? editor.actionsFor(session) : []"
        />
      } @empty {
        <app-empty
          [heading]="showsPast() ? 'No classes have been held' : 'No classes are scheduled'"
          text="Classes appear here once they are on the timetable."
        />
      }
    </div>
    <app-class-editor #editor />
  `,
})
export class ClassesTab {
  readonly course = input.required<CourseDetail>();
  private readonly today = inject(Formats).today;
  private readonly withUnsent = injectUnsentClasses();
  protected readonly isStaff = inject(Session).role() !== 'student';
  protected readonly when = urlParam('when');
  protected readonly showsPast = computed(() => this.when() === 'past');

  protected readonly shown = computed(() => {
    const { id, sessions, code, title } = this.course();
    const saved = sessions.map((session) => ({ ...session, code, title }));
    const chosen = this.withUnsent(saved, (courseId) => (courseId === id ? { code, title } : undefined)).filter(
      ({ day }) => day < this.today() === this.showsPast(),
    );
    return this.showsPast() ? chosen.reverse() : chosen;
  });
}
