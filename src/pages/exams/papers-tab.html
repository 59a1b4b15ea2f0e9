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
      <app-stamp>Resit</app-stamp>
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
  }
  <div class="columns fields">
    <app-field name="date" label="Starts" type="instant" [optional]="isPlanned()" />
    <app-field name="durationMinutes" label="Length in minutes" type="number" />
  </div>
  <div class="columns fields">
    <app-room-field seats="examSeats" />
    <app-field name="maxMarks" label="Maximum marks" type="number" />
  </div>
  <div class="columns fields">
    <app-field name="name" label="Name" optional hint="For a course with several papers, such as Practical." />
    <app-field
      name="weight"
      label="Weight"
      type="number"
      optional
      hint="Its share where the course has no assessment plan. Otherwise, its maximum marks."
    />
  </div>
  @if (rescaling(); as preview) {
    <app-rescale-choice [of]="preview" [from]="editing()?.maxMarks ?? 0" [to]="form.value().maxMarks" />
  }
  @if (exam().kind === 'final') {
    <app-field name="role" label="This paper is" type="select" [options]="roles" />
    @if (form.value().role === 'resit' && ordinary().length > 1) {
      <fieldset class="stack tight">
        <legend class="field-label">It takes the place of</legend>
        @for (paper of ordinary(); track paper.id) {
          <label class="check">
            <input
              #box
              type="checkbox"
              [checked]="form.value().replacesIds.includes(paper.id)"
              (change)="name(paper.id, box.checked)"
            />
            {{ paper.title }}
          </label>
        }
        <p class="field-hint">With none ticked, it takes the place of every final paper. The other marks are kept.</p>
      </fieldset>
    }
  }
</app-form-dialog>

<app-form-dialog heading="Add all courses" action="Add papers" [form]="termForm">
  <p>Each course of {{ exam().termName }} that has no paper in this exam gets one. Set their times afterwards.</p>
  <div class="columns fields">
    <app-field name="maxMarks" label="Maximum marks" type="number" />
    <app-field name="durationMinutes" label="Length in minutes" type="number" />
  </div>
</app-form-dialog>
