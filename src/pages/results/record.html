@let data = record.data();

<app-page
  narrow
  [back]="id() && '/records'"
  [heading]="id() && data ? data.studentName : 'Academic record'"
  [subheading]="id() && data ? 'Academic record' + (data.studentNo ? ' · ' + data.studentNo : '') : undefined"
  [actions]="actions()"
>
  <app-state [of]="record" />
  <app-hold-notice on="transcript" [studentId]="id()" />

  @if (data) {
    @if (data.terms.length > 0) {
      <div class="sheet figures">
        <app-figure label="Cumulative GPA" [value]="data.cumulativeGpa | gpa">
          {{
            data.cumulativeGpa === null && data.creditsAttempted > 0
              ? 'Hidden while a result is withheld'
              : 'Out of ' + data.highestPoint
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
          <div class="rows">
            @for (attempt of term.attempts; track $index) {
              <a
                class="row"
                [routerLink]="attempt.courseId ? ['/results/courses', attempt.courseId] : null"
                [queryParams]="{ studentId: id() }"
              >
                <app-attempt-row [of]="attempt">
                  @if (instead(attempt); as other) {
                    <p class="small"><app-stamp>Not counted</app-stamp> {{ other }} counts instead</p>
                  }
                </app-attempt-row>
              </a>
            }
          </div>
        </section>
      }

      <p class="soft small">
        A subject counts once, by the latest attempt that was sat, even if an earlier one went better. Only a pass given
        on revision outranks a worse resit. What is not counted is in no GPA. Open a course to see how its result was
        worked out.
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
