<app-page heading="Exams" [actions]="actions">
  @if (role === 'student') {
    <app-forms-to-send />
    <app-overlap-notice [papers]="upcoming()" />
  }

  @if (upcoming()[0]; as next) {
    <section class="sheet rows">
      <div class="sheet-head">
        <h2>Coming up</h2>
        @if (next.formStatus === 'accepted') {
          <a class="button plain" [routerLink]="['/exams', next.examId, 'ticket']">Hall ticket</a>
        }
      </div>
      @for (paper of upcoming(); track paper.id) {
        <a class="row" [routerLink]="['/exams', paper.examId]">
          <app-paper-line [paper]="paper" />
          <span class="soft small desk-only">{{ paper.examName }}</span>
        </a>
      }
    </section>
    <h2>All exams</h2>
  }

  <app-list
    #list
    noun="exam"
    [route]="api.list"
    [filters]="filters"
    [searchable]="isAdmin"
    [link]="link"
    [emptyText]="
      isAdmin
        ? 'An exam holds papers, takes forms and ends in results. It stays a draft until you schedule it.'
        : 'An exam appears here once it has been scheduled for one of your courses.'
    "
    [createLabel]="isAdmin ? 'Add the first exam' : undefined"
    (create)="editor()?.add()"
  >
    <ng-template appColumn="Exam" [of]="list" let-exam>{{ exam.name }}</ng-template>
    <ng-template appColumn="Term" kind="desk" [of]="list" let-exam>{{ exam.termName }}</ng-template>
    <ng-template appColumn="Dates" [of]="list" let-exam>{{ dates(exam) }}</ng-template>
    <ng-template appColumn="Papers" kind="desk" [of]="list" let-exam>{{ exam.paperCount | decimal }}</ng-template>
    @if (isAdmin) {
      <ng-template appColumn="Forms" [of]="list" let-exam>
        @if (exam.formsWaiting) {
          <span class="warn">{{ exam.formsWaiting | decimal }} to decide</span>
        }
      </ng-template>
    }
    <ng-template appColumn="Status" kind="end" [of]="list" let-exam>
      <app-stamp [tone]="stamp(exam).tone">{{ stamp(exam).label }}</app-stamp>
    </ng-template>
  </app-list>

  @if (isAdmin) {
    <app-exam-editor />
  }
</app-page>
