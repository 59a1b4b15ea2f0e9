@if (courses().length > 0) {
  <div class="sheet figures">
    <app-figure label="GPA" [value]="gpa() | gpa">{{
      isWithheld() ? 'Hidden while a result is withheld' : 'Of these results'
    }}</app-figure>
    <app-figure label="Courses passed" [value]="graded().length > 0 ? passed() + ' of ' + graded().length : '–'">
      @if (courses().length - graded().length; as others) {
        Not counting {{ others }} with no grade
      }
    </app-figure>
  </div>

  <section class="sheet rows" aria-label="Course results">
    <div class="sheet-head"><h2>Course results</h2></div>
    @for (course of courses(); track $index) {
      @if (linked()) {
        <a class="row" [routerLink]="['/results/courses', course.courseId]"><app-attempt-row [of]="course" /></a>
      } @else {
        <div class="row"><app-attempt-row [of]="course" /></div>
      }
    }
  </section>
} @else {
  <app-notice
    >These marks give no credit and no GPA by themselves. Each course's result follows its last exam.</app-notice
  >
}

@if (sentence(); as sentence) {
  <p>{{ sentence }}</p>
}

@if (results().length > 0) {
  <section class="sheet flush">
    <div class="sheet-head"><h2>Exam papers</h2></div>
    <ul class="rows" aria-label="Papers">
      @for (result of results(); track result.paperId) {
        <li class="row paper">
          <div class="grow">
            <p class="strong">{{ title(result) }}</p>
            <p class="soft small">
              {{ result.courseCode }}
              @if (result.retake) {
                · Resit
              }
            </p>
          </div>
          <span class="number">{{ result | mark }}</span>
          <span class="grade serif" [class.bad]="result.grade === 'F'">{{ result.grade ?? '–' }}</span>
          @if (actions()?.(result); as actions) {
            <app-action-menu [label]="'Actions for ' + title(result)" [actions]="actions" />
          }
          <div class="below stack tight small">
            @if (result.marks !== null) {
              <app-meter
                [label]="'Your mark in ' + title(result)"
                [value]="result.marks"
                [max]="result.maxMarks"
                [mark]="result.classAverage ?? undefined"
                [tone]="result.grade === 'F' ? 'bad' : 'neutral'"
              />
              @if (result.classAverage !== null) {
                @let by = lead(result);
                <p class="soft">
                  {{ by === 0 ? 'Level with' : by > 0 ? (by | decimal) + ' above' : (-by | decimal) + ' below' }} the
                  class average of {{ result.classAverage | decimal }}
                </p>
              }
            } @else {
              <p class="soft">{{ codeSentences[result.code ?? 'WH'] }}</p>
            }
            @if (result.rawMarks !== null) {
              <p class="soft">Marked {{ result.rawMarks | decimal }}, and raised by moderation.</p>
            }
            @if (result.reEvaluation === 'pending') {
              <app-stamp tone="info">Re-evaluation requested</app-stamp>
            } @else if (result.reEvaluation === 'upheld') {
              <p><app-stamp>Mark kept</app-stamp> {{ result.reEvaluationAnswer }}</p>
            } @else if (result.revisedFrom !== null) {
              <p>
                <app-stamp tone="info">Revised from {{ result.revisedFrom }}</app-stamp> {{ result.revisionReason }}
              </p>
            }
          </div>
        </li>
      }
    </ul>
  </section>
}
