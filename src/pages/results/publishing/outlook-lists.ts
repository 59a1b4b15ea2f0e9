import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { outlookApi, type CourseOutlook, type NamedCase } from '#models/results/course-results.api';
import { explanationOf } from '#models/results/rule/outcome';
import { Stamp } from '../../shared/feedback/stamp';
import { Writer } from '../../shared/feedback/writer';
import { optionsOf } from '../../shared/forms/field-types';
import type { Action } from '../../shared/layout/action';
import { CountedPipe, DecimalPipe } from '../../shared/layout/format-pipes';
import { LIST, type Filter } from '../../shared/lists/list';
import { OutcomePipe } from '../result-pipes';
import { SignOffStamp } from './sign-off-stamp';

const EFFECTS = {
  results: '',
  revises: 'Revises its published results.',
  resit: 'A resit.',
  marks: 'Shows marks, and gives no result.',
};

/** Each course with the weights in use. */
@Component({
  selector: 'app-course-outlooks',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CountedPipe, DecimalPipe, LIST, SignOffStamp, Stamp],
  template: `
    <app-list
      #list
      noun="course"
      emptyText="Add papers on the exam's page."
      [route]="route()"
      [input]="{ id: id() }"
      [keyOf]="keyOf"
      [nameOf]="nameOf"
      [link]="link"
      [actions]="mayAnswer() ? actions : undefined"
    >
      <ng-template appColumn="Course" [of]="list" let-course
        >{{ course.courseCode }} {{ course.courseTitle }}</ng-template
      >
      <ng-template appColumn="Weights in use" [of]="list" let-course>
        <span>
          @for (part of course.weights; track $index) {
            {{ $first ? '' : '·' }} {{ part.name }} {{ part.weight | decimal }}%
          }
          {{ effectOf(course) }} {{ course.remarks.join(' ') }}
          @if (course.obstacles.length > 0) {
            <app-stamp tone="bad">Not ready</app-stamp> {{ course.obstacles.join(' ') }}
          }
        </span>
      </ng-template>
      <ng-template appColumn="Credits" kind="desk-number" [of]="list" let-course>{{
        course.credits | decimal
      }}</ng-template>
      <ng-template appColumn="Passes" [of]="list" let-course>
        @if (course.resultCount > 0) {
          <span class="nowrap">{{ course.passCount | counted: 'pass' }} of {{ course.resultCount | decimal }}</span>
        }
      </ng-template>
      <ng-template appColumn="Gradebook" kind="end" [of]="list" let-course>
        @if (course.weights.length > 0) {
          <app-sign-off-stamp [state]="course.signOff" />
        }
      </ng-template>
    </app-list>
  `,
})
export class CourseOutlooks {
  readonly route = input.required<typeof outlookApi.ofExam | typeof outlookApi.ofCourse>();
  readonly id = input.required<string>();
  /** Whether the exam is a final that is still to be published. */
  readonly mayAnswer = input(false);

  private readonly writer = inject(Writer);
  protected readonly keyOf = ({ courseId }: CourseOutlook): string => courseId;
  protected readonly nameOf = ({ courseCode }: CourseOutlook): string => courseCode;
  protected readonly link = ({ courseId }: CourseOutlook): string => `/courses/${courseId}/gradebook`;
  protected readonly actions = ({ courseId, courseCode, question, effect }: CourseOutlook): Action[] => {
    const say = (role: 'part' | 'resit', title: string) => (): Promise<unknown> =>
      this.writer.write(
        outlookApi.sayRole,
        { id: this.id(), courseIds: [courseId], role },
        { confirm: { title, action: 'Yes' }, done: 'Saved' },
      );
    return [
      { label: 'Assessment plan', link: `/courses/${courseId}/plan` },
      {
        label: 'It is a further part',
        hidden: !question,
        run: say('part', `Make this a further part of ${courseCode}?`),
      },
      { label: 'It is a resit', hidden: effect === 'resit', run: say('resit', `Make this a resit of ${courseCode}?`) },
    ];
  };

  protected effectOf({ effect, waitsFor }: CourseOutlook): string {
    return effect === 'waits' ? `Its result waits for ${waitsFor}.` : EFFECTS[effect];
  }
}

/** Those who get no grade, or a zero for something missed. */
@Component({
  selector: 'app-named-cases',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LIST, OutcomePipe],
  template: `
    <app-list
      #list
      noun="case"
      emptyHeading="Nobody to name"
      emptyText="Everyone gets a grade, and nobody has a zero for something missed."
      [route]="route()"
      [input]="{ id: id() }"
      [filters]="filters"
      [keyOf]="keyOf"
    >
      <ng-template appColumn="Student" [of]="list" let-each
        >{{ each.studentName }} <span class="soft small">{{ each.studentNo }}</span></ng-template
      >
      <ng-template appColumn="Course" [of]="list" let-each>{{ each.courseCode }}</ng-template>
      <ng-template appColumn="Why" [of]="list" let-each>{{ why(each) }}</ng-template>
      <ng-template appColumn="Result" kind="end" [of]="list" let-each
        >{{ each | outcome }} {{ each.grade }}</ng-template
      >
    </app-list>
  `,
})
export class NamedCases {
  readonly route = input.required<typeof outlookApi.examCases | typeof outlookApi.courseCases>();
  readonly id = input.required<string>();

  protected readonly filters: Filter[] = [
    { name: 'only', label: 'Case', options: optionsOf({ 'no-grade': 'No grade', zeros: 'Zeros' }) },
  ];
  protected readonly keyOf = ({ courseId, studentId, outcome }: NamedCase): string =>
    `${courseId} ${studentId} ${outcome}`;

  protected why(each: NamedCase): string | undefined {
    return each.zeros.length > 0 ? `0 for ${each.zeros.join(', ')}.` : explanationOf(each);
  }
}
