<app-list
  #list
  noun="assignment"
  [route]="api.list"
  [input]="{ courseId: courseId() }"
  [filters]="filters"
  [link]="link"
  [emptyText]="
    isStudent
      ? 'Work that your lecturers set appears here, with its due time.'
      : 'Set one, and its students are told at once.'
  "
  [createLabel]="isStudent ? undefined : 'Set an assignment'"
  (create)="create.emit()"
>
  @if (courseId() && !isStudent && list.total() > 0) {
    <button listTools type="button" class="button primary" (click)="create.emit()">Set an assignment</button>
  }
  @if (courseId() && !isStudent) {
    <a listTools class="button" [routerLink]="['/courses', courseId(), 'new-quiz']">Set a quiz</a>
  }
  @if (courseId() && !isStudent) {
    <a listTools class="button" [routerLink]="['/courses', courseId(), 'bank']">Question bank</a>
  }
  @for (entry of unsentAssignments(); track entry.id) {
    <div class="sheet cluster between">
      <span class="strong">{{ entry.input.title }}</span>
      <app-stamp tone="warn">Not sent yet</app-stamp>
    </div>
  }

  <ng-template appColumn="Assignment" [of]="list" let-item>
    {{ item.title }}
    @if (item.groupName && !isStudent) {
      <span class="soft">({{ item.groupName }})</span>
    }
  </ng-template>
  @if (!courseId()) {
    <ng-template appColumn="Course" [of]="list" let-item>{{ item.courseCode }}</ng-template>
  }
  <ng-template appColumn="Due" labelled [of]="list" let-item>
    {{ asEdited(item).dueAt | dateTime: 'weekday' }}{{ item.extended ? ' (extended)' : '' }}
  </ng-template>
  @if (isStudent) {
    <ng-template appColumn="Status" kind="end" [of]="list" let-item>
      <app-work-stamps [work]="item" [unsent]="isUnsent(item.id)" />
    </ng-template>
    <ng-template appColumn="Marks" kind="number" [of]="list" let-item>
      @if (item.submission?.status === 'graded') {
        {{ item.submission?.marks | decimal }} <span class="soft">/ {{ item.maxMarks | decimal }}</span>
      }
    </ng-template>
  } @else {
    <ng-template appColumn="Submitted" labelled [of]="list" let-item>
      @if (item.counts; as counts) {
        {{ counts.submitted | decimal }} of {{ counts.submitted + counts.missing | decimal }}
      }
    </ng-template>
    <ng-template appColumn="Grading" kind="end" [of]="list" let-item>
      @if (item.counts?.toGrade; as count) {
        <app-stamp tone="info">{{ count | decimal }} to grade</app-stamp>
      } @else if (item.counts?.submitted && item.gradesHeld) {
        <app-stamp tone="warn">Grades held</app-stamp>
      } @else if (item.counts?.submitted) {
        <app-stamp tone="good">Graded</app-stamp>
      }
    </ng-template>
  }
</app-list>
