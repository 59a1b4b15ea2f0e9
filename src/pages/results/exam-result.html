<div class="sheet figures">
  <app-figure label="GPA" [value]="gpa() | gpa">{{
    isWithheld() ? 'Hidden while a result is withheld' : 'Out of 10'
  }}</app-figure>
  <app-figure label="Courses passed" [value]="graded().length > 0 ? passed() + ' of ' + graded().length : '–'">
    @if (courses().length - graded().length; as withheld) {
      Not counting {{ withheld }} withheld
    }
  </app-figure>
</div>

@if (sentence(); as sentence) {
  <p>{{ sentence }}</p>
}

<ul class="sheet rows" aria-label="Papers">
  @for (result of results(); track result.paperId) {
    <li class="row paper">
      <div class="grow">
        <p class="strong">{{ title(result) }}</p>
        <p class="soft small">
          {{ result.courseCode }} · {{ result.credits | counted: 'credit' }}
          @if (result.retake) {
            · Retake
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
              {{ by === 0 ? 'Level with' : by > 0 ? (by | decimal) + ' above' : (-by | decimal) + ' below' }} the class
              average of {{ result.classAverage | decimal }}
            </p>
          }
        } @else {
          <p class="soft">
            {{
              result.code === 'AB'
                ? 'You were absent, which counts as 0.'
                : 'Withheld. The exam office can tell you why.'
            }}
          </p>
        }
        @if (result.reEvaluation === 'pending') {
          <app-stamp tone="info">Re-evaluation requested</app-stamp>
        } @else if (result.reEvaluation === 'upheld') {
          <p><app-stamp>Mark kept</app-stamp> {{ result.reEvaluationAnswer }}</p>
        }
        @if (result.revisedFrom !== null) {
          <p>
            <app-stamp tone="info">Revised from {{ result.revisedFrom }}</app-stamp> {{ result.revisionReason }}
          </p>
        }
      </div>
    </li>
  }
</ul>

@if (combined().length > 0) {
  <div class="sheet rows">
    <div class="sheet-head"><h2>Papers combined for the GPA</h2></div>
    @for (course of combined(); track course.courseCode) {
      <div class="row">
        <span class="grow">{{ course.courseCode }} {{ course.courseTitle }}</span>
        <span class="number">{{ course.code ?? (course.percent | decimal) + '%' }}</span>
        <span class="grade serif" [class.bad]="course.grade === 'F'">{{ course.grade ?? '–' }}</span>
      </div>
    }
  </div>
}
