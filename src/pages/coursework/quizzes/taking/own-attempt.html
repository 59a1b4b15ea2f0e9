@let it = sitting.isReady() ? attempt.data() : undefined;
@let unsent = sitting.unsent();
<app-page
  narrow
  [back]="it ? '/quizzes/' + it.quizId : '/assignments'"
  [heading]="it?.title ?? 'Quiz'"
  [subheading]="it && 'Attempt ' + it.number"
>
  <app-state [of]="attempt" />
  @if (it) {
    @if (sitting.failure(); as failure) {
      <app-notice tone="bad" heading="An answer was not saved">
        {{ problemText(failure) }}
        <button noticeAction type="button" class="button" (click)="sitting.sendTyped()">Try again</button>
      </app-notice>
    }
    @if (it.finishedAt) {
      <div class="sheet figures">
        <app-figure label="Marks" [value]="it.marks | decimal">{{
          it.marks === null ? 'Your lecturer will give them' : 'out of ' + (it.outOf | decimal)
        }}</app-figure>
        <app-figure label="Handed in" [value]="it.finishedAt | time">{{ it.finishedAt | day: 'short' }}</app-figure>
      </div>
    }
    @if (sitting.isOver() && unsent.size > 0) {
      <app-notice tone="warn" heading="Your answers are safe on this device">
        Connect as soon as you can. Those that arrive after {{ it.endsAt | dateTime: 'short' }} count only if your
        lecturer accepts them.
      </app-notice>
    } @else if (hasLateAnswers()) {
      <app-notice tone="warn" heading="Some answers arrived after the end"
        >They are kept, and your lecturer decides whether they count.</app-notice
      >
    } @else if (sitting.isOver() && !it.finishedAt && !sitting.isHandedIn()) {
      <app-notice heading="Time is up">Your answers are handed in for you, within a minute.</app-notice>
    }
    @for (question of it.questions; track $index) {
      <app-question-card
        [question]="question"
        [number]="$index + 1"
        [response]="it.finishedAt && !unsent.has($index) ? question.answer : sitting.answers()[$index]"
        [review]="question.review"
        [locked]="sitting.isOver()"
        [unsent]="unsent.has($index) && !online()"
        (given)="sitting.give($index, $event)"
        (focusout)="sitting.sendTyped()"
      >
        @if (question.comment) {
          <app-notice heading="From your lecturer"
            ><span class="prose">{{ question.comment }}</span></app-notice
          >
        }
        <app-late-answer [question]="question" />
      </app-question-card>
    }
  }
  @if (it && !sitting.isOver()) {
    <div pageFooter class="cluster between">
      <div class="stack progress">
        <span class="strong time" role="timer" [class.bad]="warning()">
          {{ countdown() ? countdown() + ' left' : 'Ends ' + (it.endsAt | dateTime: 'short') }}
        </span>
        <span class="small" [class.soft]="online()" [class.warn]="!online()">
          {{ it.questions.length - unanswered().length }} of {{ it.questions.length }} answered ·
          {{ unsent.size === 0 ? 'All sent' : online() ? 'Sending' : unsent.size + ' not sent yet' }}
        </span>
        <span class="visually-hidden" role="status">{{ warning() }}</span>
      </div>
      <app-action-button [action]="handIn" />
    </div>
  }
</app-page>
