@let it = assignment.data();
@let rules = quiz.data();
<app-page
  narrow
  back="/assignments"
  [heading]="it?.title ?? 'Quiz'"
  [subheading]="it && it.courseCode + ' ' + it.courseTitle"
  [actions]="actions()"
>
  @if (it && !it.practice) {
    <app-work-stamps pageStatus [work]="it" />
  }
  <app-state [of]="it ? quiz : assignment" />
  @if (it && rules) {
    @if (bar(); as reason) {
      <app-notice>{{ reason }}</app-notice>
    }
    <div class="sheet figures">
      <app-figure
        [label]="it.practice ? 'Due' : it.extended ? 'Closes, with your extension' : 'Closes'"
        [value]="it.dueAt | day: 'short'"
      >
        {{ it.dueAt | time }} · {{ it.dueAt | relative }}
      </app-figure>
      <app-figure [label]="it.practice ? 'Your best' : 'Marks'" [value]="it.submission?.marks | decimal"
        >out of {{ it.maxMarks | decimal }}</app-figure
      >
    </div>
    @if (it.versions?.[0]?.feedback; as feedback) {
      <app-notice heading="Feedback">{{ feedback }}</app-notice>
    }
    <app-quiz-facts class="sheet" [quiz]="rules" [assignment]="it" />
    @if (attempts().length > 0) {
      <div class="sheet rows">
        @for (attempt of attempts(); track attempt.id) {
          <a class="row" [routerLink]="['/quiz-attempts', attempt.id]">
            <span class="grow stack tight">
              <span class="strong">Attempt {{ attempt.number }}</span>
              <span class="soft small">{{ attempt.startedAt | dateTime: 'short' }}</span>
            </span>
            @if (attempt.marks !== null) {
              <span class="number strong">{{ attempt.marks | decimal }}</span>
            } @else {
              <app-stamp [tone]="attempt.finishedAt ? 'info' : 'warn'">{{
                attempt.finishedAt ? 'Awaiting marks' : 'Under way'
              }}</app-stamp>
            }
          </a>
        }
      </div>
    }
    <section class="stack snug">
      <h2>Ask about it</h2>
      <app-thread-list [courseId]="it.courseId" [assignmentId]="it.id" />
    </section>
  }
</app-page>
