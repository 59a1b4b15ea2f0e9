@if (exam().formCounts; as counts) {
  <div class="cluster between">
    <p>
      <strong [class.warn]="counts.submitted">{{ counts.submitted | decimal }} to decide</strong>
      <span class="soft"> · {{ counts.accepted | decimal }} accepted · {{ counts.rejected | decimal }} rejected</span>
    </p>
    @if (!isPublished() && exam().papers.length > 0) {
      <div class="cluster">
        @if (counts.submitted) {
          <app-action-button [action]="acceptClear" />
        }
        <app-action-button [action]="register" />
      </div>
    }
  </div>
}

<app-list
  #list
  noun="form"
  emptyText="Students send theirs while the exam is scheduled and forms are open. Or register everyone enrolled."
  [route]="route"
  [input]="{ id: exam().id }"
  [filters]="filters"
  [actions]="rowActions"
  [bulk]="isPublished() ? [] : bulk"
>
  <ng-template appColumn="Student" [of]="list" let-form>{{ form.name }}</ng-template>
  <ng-template appColumn="Number" [of]="list" let-form>{{ form.studentNo }}</ng-template>
  <ng-template appColumn="Papers" [of]="list" let-form
    ><span class="small">{{ form.courseCodes.join(', ') }}</span></ng-template
  >
  <ng-template appColumn="Warnings and notes" [of]="list" let-form>
    @if (form.warnings.lowAttendance.length > 0) {
      <div class="warn small">
        Attendance:
        @for (course of form.warnings.lowAttendance; track course.courseId) {
          {{ course.courseCode }}&nbsp;{{ course.percent | percentage }}{{ $last ? '' : ',' }}
        }
      </div>
    }
    @if (form.warnings.hasOverdueFees) {
      <div class="warn small">
        Fees overdue{{ form.warnings.overdueFees ? ': ' + (form.warnings.overdueFees | money) : '' }}
      </div>
    }
    @if (form.reason) {
      <div class="soft small">{{ form.reason }}</div>
    }
  </ng-template>
  <ng-template appColumn="Status" kind="end" [of]="list" let-form>
    <app-stamp [tone]="stamps[form.status].tone">{{ stamps[form.status].label }}</app-stamp>
  </ng-template>
</app-list>
