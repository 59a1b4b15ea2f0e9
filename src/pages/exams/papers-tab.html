<app-list
  #list
  noun="paper"
  emptyText="Add one for each of the term's courses in one step, or add them one by one."
  [route]="api.list"
  [input]="{ id: exam().id }"
  [nameOf]="label"
  [open]="isPlanned() ? open : undefined"
  [link]="isPlanned() ? undefined : marksLink"
  [actions]="isPublished() ? undefined : rowActions"
>
  @if (isPlanned()) {
    <button
      listTools
      type="button"
      class="button"
      [class.primary]="exam().papers.length === 0"
      (click)="termForm.open({}, { id: exam().id })"
    >
      Add all courses
    </button>
  }
  @if (!isPublished()) {
    <button listTools type="button" class="button" (click)="add()">Add a paper</button>
  }
  <ng-template appColumn="Paper" [of]="list" let-paper>
    {{ label(paper) }}
    @if (paper.retake) {
      <app-stamp>Retake</app-stamp>
    }
  </ng-template>
  <ng-template appColumn="Starts" [of]="list" let-paper>
    @if (paper.date) {
      {{ paper.date | day: 'weekday' }}, {{ paper.date | time }}
    } @else {
      <span class="warn">No time yet</span>
    }
  </ng-template>
  <ng-template appColumn="Length" kind="desk" [of]="list" let-paper>{{ duration(paper.durationMinutes) }}</ng-template>
  <ng-template appColumn="Room" [of]="list" let-paper>{{ paper.room }}</ng-template>
  <ng-template appColumn="Out of" kind="desk" [of]="list" let-paper>{{ paper.maxMarks | decimal }}</ng-template>
  <ng-template appColumn="Candidates" labelled [of]="list" let-paper>{{ paper.candidateCount | decimal }}</ng-template>
</app-list>

<app-form-dialog heading="Add a paper" action="Add paper" [editHeading]="'Edit ' + editing()?.courseCode" [form]="form">
  @if (!form.editingId()) {
    <app-picker name="courseId" label="Course" [source]="courses" (picked)="picked($event)" />
    @if (!form.value().retake && form.value().courseId; as courseId) {
      <app-second-exam-notice [examId]="exam().id" [courseId]="courseId" />
    }
  }
  <div class="columns fields">
    <app-field name="date" label="Starts" type="instant" [optional]="isPlanned()" />
    <app-field name="durationMinutes" label="Length in minutes" type="number" />
  </div>
  <div class="columns fields">
    <app-field name="room" label="Room" optional />
    <app-field name="maxMarks" label="Maximum marks" type="number" />
  </div>
  <div class="columns fields">
    <app-field name="name" label="Name" optional hint="For a course with several papers, such as Practical." />
    <app-field
      name="weight"
      label="Weight"
      type="number"
      optional
      hint="Its share among them. Otherwise, its maximum marks."
    />
  </div>
  <app-field name="retake" label="Retake: only for students who have not passed the course" type="checkbox" />
</app-form-dialog>

<app-form-dialog heading="Add all courses" action="Add papers" [form]="termForm">
  <p>Each course of {{ exam().termName }} that has no paper in this exam gets one. Set their times afterwards.</p>
  @if (termForm.isOpen()) {
    <app-second-exam-notice [examId]="exam().id" [termId]="exam().termId" />
  }
  <div class="columns fields">
    <app-field name="maxMarks" label="Maximum marks" type="number" />
    <app-field name="durationMinutes" label="Length in minutes" type="number" />
  </div>
</app-form-dialog>
