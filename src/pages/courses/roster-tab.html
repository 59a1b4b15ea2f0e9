<app-list
  #list
  noun="student"
  emptyHeading="Nobody is enrolled yet"
  [emptyText]="isAdmin ? 'Enrol students one by one, or a whole cohort at once.' : 'An administrator enrols students.'"
  [route]="api.list"
  [input]="{ id: course().id }"
  [filters]="filters"
  [link]="link"
  [actions]="isAdmin ? rowActions : undefined"
  [bulk]="isAdmin ? bulk() : []"
>
  @if (isAdmin) {
    <button listTools type="button" class="button primary" (click)="enrolForm.open()">Enrol students</button>
  }
  <ng-template appColumn="Name" [of]="list" let-student>
    @if (student.photoId) {
      <app-photo [fileId]="student.photoId" [name]="student.name" />
    }
    {{ student.name }}</ng-template
  >
  <ng-template appColumn="Student number" [of]="list" let-student>{{ student.studentNo }}</ng-template>
  <ng-template appColumn="E-mail" [kind]="isAdmin ? 'desk' : 'detail'" [of]="list" let-student>{{
    student.email
  }}</ng-template>
  <ng-template appColumn="Notes" kind="end" [of]="list" let-student>
    @if (!student.active) {
      <app-stamp>Deactivated</app-stamp>
    } @else if (student.to) {
      <app-stamp tone="warn">Last day {{ student.to | day: 'short' }}</app-stamp>
    } @else if (student.from) {
      <app-stamp>From {{ student.from | day: 'short' }}</app-stamp>
    }
  </ng-template>
</app-list>

@if (isAdmin) {
  <app-form-dialog action="Enrol" [heading]="'Enrol in ' + course().code" [form]="enrolForm">
    <app-picker name="studentIds" label="Students" multiple [source]="students" />
    @if (cohorts().length > 0) {
      <app-field name="cohortId" label="A whole cohort" type="select" optional [options]="cohorts()" />
    }
    <app-field
      name="from"
      label="First day"
      type="date"
      optional
      hint="For those who join late. Otherwise, the start of term."
    />
  </app-form-dialog>

  <app-form-dialog action="Withdraw" danger [heading]="'Withdraw ' + leaving() + '?'" [form]="withdrawForm">
    <p>
      They leave {{ course().code }} and its registers. Their attendance, work and marks stay, and you can enrol them
      again.
    </p>
    <app-field name="to" label="Last day" type="date" optional hint="Leave this empty to withdraw at once." />
  </app-form-dialog>
}
