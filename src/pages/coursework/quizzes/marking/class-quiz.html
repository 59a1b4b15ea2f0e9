@let it = assignment.data();
@let rules = quiz.data();
<app-page
  back="/assignments"
  [heading]="it?.title ?? 'Quiz'"
  [subheading]="it && it.courseCode + ' ' + it.courseTitle + (it.groupName ? ' · ' + it.groupName : '')"
  [actions]="actions()"
>
  <app-state [of]="it ? quiz : assignment" />
  @if (it && rules) {
    <div class="sheet figures">
      <app-figure [label]="it.practice ? 'Due' : 'Closes'" [value]="it.dueAt | day: 'short'"
        >{{ it.dueAt | time }} · {{ it.dueAt | relative }}</app-figure
      >
      @if (work.query.data()) {
        <app-figure label="Finished" [value]="tally().finished | decimal"
          >of {{ work.rows().length | counted: 'student' }}</app-figure
        >
        @if (tally().running > 0) {
          <app-figure label="Under way" [value]="tally().running | decimal" />
        }
        <app-figure label="Average" [value]="tally().average | decimal: 1"
          >out of {{ it.maxMarks | decimal }}</app-figure
        >
      }
    </div>
    @if (sharedWith()) {
      <app-notice tone="warn" heading="A practice quiz shows its answers">
        Some of these questions are also in {{ sharedWith() }}. Take them out of one of the two if that is not meant.
      </app-notice>
    }
    @if (late().length > 0) {
      <app-notice tone="warn" [heading]="'Late answers in ' + (late().length | counted: 'attempt')">
        They arrived after the end, as when a connection is lost. Open a student to see theirs, and whether the right
        answers were showing by then.
        <div noticeAction class="cluster">
          <button type="button" class="button" (click)="decideLate(it.id, late(), true)">Accept all</button>
          <button type="button" class="button" (click)="decideLate(it.id, late(), false)">Decline all</button>
        </div>
      </app-notice>
    }
    @if (it.gradesHeld) {
      <app-notice heading="Grades are held">
        Students see no marks and no answers until you release them.
        <button noticeAction type="button" class="button" (click)="common.release(it, everyone())">
          Release grades
        </button>
      </app-notice>
    }
    <details class="sheet">
      <summary>Rules</summary>
      <app-quiz-facts [quiz]="rules" [assignment]="it" />
    </details>
    <app-group-filter [assignment]="it" />
    <app-state [of]="work.query" />
    @if (work.query.data()) {
      <app-class-list [assignment]="it" [rows]="work.rows()" [extras]="extras()" />
    }
    <section class="stack snug">
      <h2>Students' questions</h2>
      <app-thread-list [courseId]="it.courseId" [assignmentId]="it.id" />
    </section>
  }
  <app-form-dialog [heading]="'Extra time or attempts for ' + student()?.name" [form]="allowance">
    <app-field
      name="extraMinutes"
      label="Extra minutes"
      type="number"
      hint="They also run past the close, and reach an attempt that is under way."
    />
    <app-field
      name="extraAttempts"
      label="Extra attempts"
      type="number"
      hint="Once the quiz has closed, give an extension too."
    />
  </app-form-dialog>
</app-page>
