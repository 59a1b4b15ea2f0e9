@let data = record.data();

<app-page
  narrow
  [back]="id() && '/records'"
  [heading]="id() && data ? data.studentName : 'Academic record'"
  [subheading]="id() && data ? 'Academic record' + (data.studentNo ? ' · ' + data.studentNo : '') : undefined"
  [actions]="actions()"
>
  <app-state [of]="record" />

  @if (data) {
    @if (data.terms.length > 0) {
      <div class="sheet figures">
        <app-figure label="Cumulative GPA" [value]="data.cumulativeGpa | gpa">
          {{
            data.cumulativeGpa === null && data.creditsAttempted > 0 ? 'Hidden while a result is withheld' : 'Out of 10'
          }}
        </app-figure>
        <app-figure label="Credits earned" [value]="data.creditsEarned | decimal"
          >Of {{ data.creditsAttempted | decimal }} attempted</app-figure
        >
      </div>

      @for (term of data.terms; track term.name) {
        <section class="sheet flush">
          <div class="sheet-head">
            <h2>{{ term.name }}</h2>
            <span class="soft small"
              >{{ term.creditsEarned | counted: 'credit' }} earned · GPA
              <span class="strong">{{ term.gpa | gpa }}</span></span
            >
          </div>
          <ul class="rows">
            @for (attempt of term.attempts; track $index) {
              <li class="row" [class.soft]="!attempt.counts">
                <div class="grow">
                  <p [class.strong]="attempt.counts">{{ attempt.courseTitle }}</p>
                  <p class="soft small">
                    {{ attempt.courseCode }} · {{ attempt.credits | counted: 'credit' }} · {{ attempt.examName }}
                    @if (attempt.retake) {
                      <app-stamp tone="info">Retake</app-stamp>
                    }
                  </p>
                  @if (instead(attempt); as exam) {
                    <p class="small"><app-stamp>Not counted</app-stamp> {{ exam }} counts instead</p>
                  }
                </div>
                <span class="number">{{ attempt.code ?? (attempt.percent | decimal) + '%' }}</span>
                <span class="grade serif" [class.bad]="attempt.grade === 'F'">{{ attempt.grade ?? '–' }}</span>
              </li>
            }
          </ul>
        </section>
      }

      <p class="soft small">
        Each course counts once in the cumulative GPA, by the latest exam that was sat, even if an earlier one went
        better. AB is absent, and WH is withheld.
      </p>
    } @else {
      <app-empty
        class="sheet"
        heading="Nothing on record yet"
        text="Courses are listed here once their results are published."
        [icon]="icon"
      />
    }

    @if (id(); as studentId) {
      <app-issued-documents [studentId]="studentId" />
    }
  }
</app-page>
