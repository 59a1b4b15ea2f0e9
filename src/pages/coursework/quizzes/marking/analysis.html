<app-page narrow heading="Questions and keys" [back]="'/quizzes/' + id()" [subheading]="assignment.data()?.title">
  <app-state [of]="analysis" />
  @if (isTaken()) {
    <p class="soft">
      These figures are from each student's first attempt. Discrimination runs from −1 to 1, and is high where those who
      did well on the rest also did well here.
    </p>
    <label class="check"
      ><input #box type="checkbox" [checked]="!!order()" (change)="order.set(box.checked ? 'hardest' : null)" />Hardest
      first</label
    >
  }
  @for (question of questions(); track question.id) {
    <div class="sheet stack snug" role="group" [attr.aria-label]="question.name">
      <div class="cluster between">
        <h2>{{ question.name }}</h2>
        @if ((question.discrimination ?? 0) <= -0.2) {
          <app-stamp tone="warn">Check the key</app-stamp>
        }
      </div>
      @if (question.text !== question.name) {
        <app-formatted-text [text]="question.text" [format]="question.format" />
      }
      @if (question.asked > 0) {
        <dl class="facts small">
          <dt>Average score</dt>
          <dd>{{ question.facility | percentage: 0 }}</dd>
          <dt>Discrimination</dt>
          <dd>{{ question.discrimination | decimal: 2 }}</dd>
          <dt>Answered by</dt>
          <dd>{{ question.asked - question.blank | decimal }} of {{ question.asked | decimal }}</dd>
        </dl>
      }
      @for (tally of question.tallies; track $index) {
        <div class="stack tight">
          <div class="cluster tally">
            @if (tally.isFormatted) {
              <app-formatted-text [text]="tally.text" [format]="question.format" />
            } @else {
              <span dir="auto">{{ tally.text }}</span>
            }
            @if (question.kind !== 'matching' && tally.percent > 0) {
              <app-stamp tone="good">{{ tally.percent === 100 ? 'Right' : (tally.percent | percentage: 0) }}</app-stamp>
            }
            @if (question.asked > 0) {
              <span class="number">{{ tally.count | decimal }}{{ question.kind === 'matching' ? ' right' : '' }}</span>
            }
          </div>
          @if (question.asked > 0) {
            <app-meter
              label="Students"
              [tone]="tally.percent > 0 ? 'good' : 'neutral'"
              [value]="tally.count"
              [max]="question.asked"
            />
          }
        </div>
      }
      <div class="cluster between">
        <span class="soft small">{{ kinds[question.kind] }}</span>
        <button type="button" class="button" (click)="editor.edit(question.id)">Mend</button>
      </div>
    </div>
  }
  <app-question-form #editor inQuiz [ownerId]="id()" />
</app-page>
