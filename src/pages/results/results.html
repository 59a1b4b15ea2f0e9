<app-page heading="Results">
  <app-state [of]="results" />

  @if (results.data() && !record.loading() && results.data(); as all) {
    @if (exam(); as exam) {
      @if (examId() && !asked()) {
        <app-notice>The results of that exam are not out yet. These are your latest.</app-notice>
      }
      <div class="split aside">
        <div class="stack">
          @if (exams().length > 1) {
            <app-field
              label="Exam"
              type="select"
              hideLabel
              [options]="options()"
              [value]="exam.id"
              (valueChange)="examId.set($any($event))"
            />
          } @else {
            <h2>{{ exam.name }}, {{ exam.termName }}</h2>
          }
          <app-exam-result [results]="shown()" [courses]="exam.courses" [linked]="true" [actions]="actions" />
        </div>
        <div class="stack">
          @if (graded().length > 1) {
            <app-chart
              heading="GPA by exam"
              category="Exam"
              kind="line"
              [min]="0"
              [max]="record.data()?.highestPoint"
              [labels]="labels()"
              [series]="trend()"
            />
          }
          <div class="sheet rows">
            <a class="row" routerLink="/transcript">
              <span class="grow"
                ><span class="strong">Cumulative GPA</span><br /><span class="soft small"
                  >Open your academic record</span
                ></span
              >
              <span class="serif number">{{ all.gpa ?? null | gpa }}</span>
            </a>
          </div>
        </div>
      </div>
    } @else {
      <app-empty
        class="sheet"
        heading="No results yet"
        text="You will be notified as soon as an exam's results are published."
        [icon]="icon"
      />
    }
  }

  <app-form-dialog heading="Ask for re-evaluation" action="Send request" [form]="form">
    @if (disputed(); as result) {
      <p>
        <span class="strong">{{ result | paperLabel }}</span>: {{ result | mark }}
      </p>
    }
    <app-field
      name="reason"
      type="multiline"
      label="What should be looked at again?"
      hint="You can ask once for each paper. The mark may go up, go down or stay."
    />
  </app-form-dialog>
</app-page>
