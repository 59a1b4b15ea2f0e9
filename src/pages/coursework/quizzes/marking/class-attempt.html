@let it = attempt.data();
<app-page
  narrow
  [back]="it ? '/quizzes/' + it.quizId : '/assignments'"
  [heading]="it?.studentName ?? 'Attempt'"
  [subheading]="it && it.title + ' · attempt ' + it.number"
  [actions]="actions()"
>
  <app-state [of]="attempt" />
  @if (it) {
    <div class="sheet figures compact">
      <app-figure label="Marks" [value]="it.marks | decimal">out of {{ it.outOf | decimal }}</app-figure>
      <app-figure label="Started" [value]="it.startedAt | time">{{ it.startedAt | day: 'short' }}</app-figure>
      <app-figure
        [label]="it.finishedAt ? 'Finished' : 'Under way until'"
        [value]="it.finishedAt ?? it.endsAt | time"
        >{{ it.finishedAt ?? it.endsAt | day: 'short' }}</app-figure
      >
    </div>
    @if (late(); as late) {
      <app-notice tone="warn" [heading]="late.lateAnswers | counted: 'late answer'">
        Each is shown under its question.
        @if (late.followsKey) {
          The right answers could already be seen when the last one arrived.
        }
        <div noticeAction class="cluster">
          <button type="button" class="button" (click)="decide(true)">Accept</button>
          @if (late.isWaiting) {
            <button type="button" class="button" (click)="decide(false)">Decline</button>
          }
        </div>
      </app-notice>
    }
    @if (hasEssays() || siblings().length > 0) {
      <div class="cluster between">
        @if (hasEssays()) {
          <label class="check"
            ><input #box type="checkbox" [checked]="!!only()" (change)="only.set(box.checked ? 'essays' : null)" />Only
            essays</label
          >
        }
        <div class="cluster">
          @for (other of siblings(); track other.id) {
            <a class="button plain" [routerLink]="['/quiz-attempts', other.id]">Attempt {{ other.number }}</a>
          }
        </div>
      </div>
    }
    @for (question of it.questions; track $index) {
      @if (!only() || !hasEssays() || question.kind === 'essay' || question.lateAnswer) {
        <app-question-card
          [question]="question"
          [number]="$index + 1"
          [response]="question.answer"
          [review]="question.review"
          [locked]="true"
        >
          <app-late-answer [question]="question" />
          @if (it.finishedAt) {
            <app-answer-mark [attempt]="it" [position]="$index" [question]="question" />
          }
        </app-question-card>
      }
    }
  }
</app-page>
