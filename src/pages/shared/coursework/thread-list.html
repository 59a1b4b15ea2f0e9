<app-list
  #list
  noun="question"
  prefix="threads-"
  [emptyText]="isStudent ? 'Ask the class, or only your lecturers.' : 'Students can ask the class, or only you.'"
  [asRows]="true"
  [route]="route"
  [input]="{ id: courseId(), assignmentId: assignmentId() }"
  [filters]="assignmentId() ? [] : filters"
  [searchable]="!assignmentId()"
  [link]="link"
  [createLabel]="askLabel"
  (create)="ask()"
>
  @if (list.total() > 0) {
    <button listTools type="button" class="button" [class.primary]="!assignmentId()" (click)="ask()">
      {{ askLabel }}
    </button>
  }
  @for (entry of unsent(); track entry.id) {
    <div class="sheet cluster between">
      <span class="strong">{{ entry.input.title }}</span>
      <app-stamp tone="warn">Not sent yet</app-stamp>
    </div>
  }
  <ng-template appColumn="Question" [of]="list" let-thread>{{ thread.title }}</ng-template>
  <ng-template appColumn="From" [of]="list" let-thread>{{ factsOf(thread) }}</ng-template>
  <ng-template appColumn="Latest" [of]="list" let-thread>{{ thread.lastPostAt | relative }}</ng-template>
  <ng-template appColumn="Status" kind="end" [of]="list" let-thread>
    @if (thread.audience !== 'class') {
      <app-stamp>Private</app-stamp>&ngsp;
    }
    @if (thread.status === 'answered') {
      <app-stamp tone="good">Answered</app-stamp>
    } @else if (thread.status === 'waiting') {
      <app-stamp tone="info">Waiting</app-stamp>
    }
  </ng-template>
</app-list>

<app-form-dialog action="Post" [heading]="askLabel" [form]="form">
  <app-field name="title" label="Subject" />
  <app-text-editor name="body" [label]="isStudent ? 'Your question' : 'Text'" />
  @if (isStudent) {
    <app-field name="onlyLecturers" label="Who can read it" type="select" [options]="audiences" />
  }
</app-form-dialog>
