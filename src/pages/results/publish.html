@let ready = readiness.data();

<app-page
  heading="Publish results"
  [back]="'/exams/' + id()"
  [subheading]="ready && ready.exam.name + ', ' + ready.exam.termName"
  [actions]="actions()"
>
  <app-state [of]="readiness" />

  @if (ready) {
    @let all = ready.overall;
    @if (ready.exam.status === 'published') {
      <app-notice tone="good" heading="Published"
        >Students were notified on {{ ready.exam.publishedAt | dateTime }}.</app-notice
      >
    } @else if (ready.exam.status !== 'evaluating') {
      <app-notice heading="Marking has not started"
        >Start it from the exam's page, once the papers have been sat.</app-notice
      >
    } @else {
      @if (all.blank > 0) {
        <app-notice tone="warn" [heading]="(all.blank | counted: 'mark is' : 'marks are') + ' still blank'">
          Every candidate needs a mark, AB or WH before you can publish.
          <a noticeAction class="button" routerLink="." replaceUrl [queryParams]="{ tab: 'students', only: 'blank' }"
            >See who</a
          >
        </app-notice>
      } @else if (ready.studentCount === 0) {
        <app-notice tone="warn" heading="This exam has no candidates">
          Accept their forms, or register everyone enrolled. Lecturers can then enter marks.
          <a noticeAction class="button" [routerLink]="['/exams', ready.exam.id]" [queryParams]="{ tab: 'forms' }"
            >Open the forms</a
          >
        </app-notice>
      } @else if (isBeyondDoubt()) {
        <app-notice tone="good" heading="Ready to publish"
          >No mark is blank. Students see nothing until you publish.</app-notice
        >
      }
      @if (ready.formsWaiting > 0) {
        <app-notice tone="warn">
          {{ ready.formsWaiting | counted: 'exam form is' : 'exam forms are' }} still undecided. Anyone who is not
          accepted will be incomplete.
          <a
            noticeAction
            class="button"
            [routerLink]="['/exams', id()]"
            [queryParams]="{ tab: 'forms', status: 'submitted' }"
            >Open the forms</a
          >
        </app-notice>
      }
      @if (ready.emptyPapers.length > 0 && ready.studentCount > 0) {
        <app-notice
          tone="warn"
          [heading]="(ready.emptyPapers.length | counted: 'paper has' : 'papers have') + ' no candidates'"
        >
          {{ ready.emptyPapers.slice(0, 10).join(', ') }}. Register their students or delete them before you publish.
        </app-notice>
      }
      <app-state [of]="outlook" />
      @if (outlook.data(); as outlook) {
        <app-outlook-notices [of]="outlook" [examId]="id()" />
      }
    }

    <div class="sheet figures">
      <app-figure label="Marked" [value]="all.candidates - all.blank | decimal"
        >Of {{ all.candidates | decimal }}, for {{ ready.studentCount | counted: 'student' }}</app-figure
      >
      <app-figure label="Pass rate" [value]="all.passRate | percentage"
        >Of {{ all.sat | counted: 'paper' }} sat</app-figure
      >
      <app-figure label="Absent" [value]="all.bands['AB'] | decimal">
        @if (all.bands['AB']) {
          <a routerLink="." replaceUrl [queryParams]="{ tab: 'students', only: 'AB' }">See the absentees</a>
        }
      </app-figure>
      <app-figure label="Withheld" [value]="all.bands['WH'] | decimal">
        @if (all.bands['WH']) {
          <a routerLink="." replaceUrl [queryParams]="{ tab: 'students', only: 'WH' }">See whose</a>
        }
      </app-figure>
    </div>

    <app-tabs #sections [tabs]="tabs()">
      @switch (sections.current()) {
        @case ('courses') {
          <app-course-outlooks
            [route]="outlookApi.ofExam"
            [id]="id()"
            [mayAnswer]="ready.exam.kind === 'final' && ready.exam.status !== 'published'"
          />
        }
        @case ('cases') {
          <app-named-cases [route]="outlookApi.examCases" [id]="id()" />
        }
        @case ('papers') {
          <app-list
            #list
            noun="paper"
            emptyText="Add papers on the exam's page."
            [route]="api.readiness"
            [input]="{ id: id() }"
            [keyOf]="paperKey"
            [link]="paperLink"
            [nameOf]="paperName"
            [actions]="ready.exam.status === 'published' ? undefined : paperActions"
          >
            <ng-template appColumn="Paper" [of]="list" let-paper>{{ paper | paperLabel }}</ng-template>
            <ng-template appColumn="Candidates" kind="desk" [of]="list" let-paper>{{
              paper.candidates | decimal
            }}</ng-template>
            <ng-template appColumn="Absent" kind="desk" [of]="list" let-paper>{{
              paper.bands['AB'] | decimal
            }}</ng-template>
            <ng-template appColumn="Average" labelled [of]="list" let-paper
              >{{ paper.average | decimal: 1 }} / {{ paper.maxMarks | decimal }}</ng-template
            >
            <ng-template appColumn="Passed" labelled [of]="list" let-paper>{{
              paper.passRate | percentage
            }}</ng-template>
            <ng-template appColumn="Grades" kind="end" [of]="list" let-paper
              ><app-grade-bar [of]="paper"
            /></ng-template>
            <ng-template appColumn="Status" [of]="list" let-paper>
              @if (paper.blank > 0) {
                <app-stamp tone="warn">{{ paper.blank | decimal }} blank</app-stamp>
              } @else if (paper.candidates === 0) {
                <app-stamp tone="warn">No candidates</app-stamp>
              } @else {
                <app-stamp tone="good">Complete</app-stamp>
              }
              @if (paper.addedMarks > 0 || paper.liftWithin > 0) {
                &ngsp;<app-stamp tone="info">Moderated</app-stamp>
              }
            </ng-template>
          </app-list>
        }
        @case ('students') {
          <app-list
            #list
            noun="mark"
            emptyHeading="No candidates"
            emptyText="Students appear here once their forms are accepted."
            [route]="api.candidates"
            [input]="{ id: id() }"
            [filters]="filters"
            [keyOf]="candidateKey"
            [open]="openPreview"
          >
            <p class="soft small">Choose a student to preview their results as they will see them.</p>
            <ng-template appColumn="Student" [of]="list" let-row
              >{{ row.studentName }} <span class="soft small">{{ row.studentNo }}</span></ng-template
            >
            <ng-template appColumn="Paper" [of]="list" let-row>{{ row | paperLabel }}</ng-template>
            <ng-template appColumn="Mark" kind="number" [of]="list" let-row>{{ row | mark }}</ng-template>
          </app-list>
        }
        @case ('grades') {
          <app-grade-chart [of]="all" />
        }
      }
    </app-tabs>
  }

  <app-dialog [heading]="'As ' + previewed()?.studentName + ' will see it'" [(open)]="previewing">
    @if (previewed()) {
      <app-state [of]="preview" />
    }
    @if (preview.data(); as view) {
      @if (view.total - view.items.length; as blank) {
        <app-notice tone="warn"
          >{{ blank | counted: 'paper is' : 'papers are' }} still blank, so there is no GPA yet.</app-notice
        >
      }
      @if (view.items.length > 0) {
        <app-exam-result [results]="view.items" [courses]="view.total > view.items.length ? [] : view.courses" />
      }
    }
  </app-dialog>
  <app-paper-decisions />
  @if (ready) {
    <app-kind-revision [exam]="ready.exam" />
  }
</app-page>
