import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { AbsencePreview, StudentConsequences } from '#models/attendance/absences.api';
import { listed } from '#models/base/plural';
import { sumOf } from '#models/base/sum';
import { injectThreshold } from '../../shared/attendance/threshold';
import { Stamp } from '../../shared/feedback/stamp';
import { Figure } from '../../shared/layout/figure';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';

/** What an approval will do: in full for one student, and a line each for a team. */
@Component({
  selector: 'app-absence-consequences',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Figure, FORMAT_PIPES, Stamp],
  host: { class: 'stack' },
  template: `
    <div class="sheet figures compact">
      <app-figure label="Classes excused" [value]="totals().classes | decimal"
        >{{ totals().absences | decimal }} marked absent</app-figure
      >
      <app-figure label="Deadlines moved" [value]="totals().deadlines | decimal" />
    </div>
    @if (only(); as student) {
      @if (student.courses.length > 0) {
        <ul class="sheet rows" aria-label="Courses">
          @for (course of student.courses; track course.courseId) {
            <li class="row">
              <span class="grow"
                ><span class="strong">{{ course.code }}</span
                >&ngsp;<span class="soft">{{ course.absences + course.unmarked | counted: 'class' }}</span></span
              >
              @if (course.wasFlagged) {
                <app-stamp [tone]="course.flagged ? 'bad' : 'good'"
                  >{{ course.flagged ? 'Still below' : 'No longer below' }} {{ threshold() }}%</app-stamp
                >
              }
              <span class="nowrap">
                @if (course.before !== course.after) {
                  <span class="soft">{{ course.before | percentage }} →</span>
                }
                {{ course.after | percentage }}
              </span>
            </li>
          }
        </ul>
      }
      @if (student.deadlines.length > 0) {
        <ul class="sheet rows" aria-label="Deadlines">
          @for (work of student.deadlines; track work.assignmentId) {
            <li class="row">
              <span class="grow strong">{{ work.title }}</span>
              <span
                ><span class="soft">{{ work.dueAt | day: 'short' }} →</span> {{ work.movedTo | day: 'weekday' }},
                {{ work.movedTo | time }}</span
              >
            </li>
          }
        </ul>
      }
    } @else {
      <ul class="sheet rows" aria-label="Students">
        @for (student of preview().students; track student.studentId) {
          <li class="row">
            <span class="grow strong">{{ student.name }}</span>
            <span class="soft"
              >{{ classesOf(student) | counted: 'class' }}, {{ student.deadlines.length | counted: 'deadline' }}</span
            >
          </li>
        }
      </ul>
    }
    <p class="soft">
      No mark changes, and an absence marked later on these days is excused too.
      @if (lecturers(); as lecturers) {
        The dates alone go to {{ lecturers }}.
      }
    </p>
  `,
})
export class AbsenceConsequences {
  readonly preview = input.required<AbsencePreview>();

  protected readonly threshold = injectThreshold();
  protected readonly only = computed(() =>
    this.preview().students.length === 1 ? this.preview().students[0] : undefined,
  );
  protected readonly lecturers = computed(() => listed(this.preview().lecturers));
  protected readonly totals = computed(() => {
    const { students } = this.preview();
    return {
      classes: sumOf(students, this.classesOf),
      absences: sumOf(students, ({ courses }) => sumOf(courses, ({ absences }) => absences)),
      deadlines: sumOf(students, ({ deadlines }) => deadlines.length),
    };
  });

  protected readonly classesOf = ({ courses }: StudentConsequences): number =>
    sumOf(courses, ({ absences, unmarked }) => absences + unmarked);
}
