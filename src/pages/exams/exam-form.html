<app-page narrow heading="Exam form" [back]="'/exams/' + id()" [subheading]="exam.data()?.name">
  <app-state [of]="exam" />
  @if (exam.data(); as exam) {
    <app-form-notice [exam]="exam" />
    <app-hold-notice on="exam-form" />
    @if (isOpen()) {
      <form [appForm]="form">
        <div class="sheet rows" role="group" aria-labelledby="papers-to-sit">
          <h2 id="papers-to-sit" class="sheet-head">Papers that you will sit</h2>
          @for (paper of exam.papers; track paper.id) {
            <label class="row check">
              <input #box type="checkbox" [checked]="chosen().includes(paper)" (change)="tick(paper, box.checked)" />
              <app-paper-line [paper]="paper" />
            </label>
          } @empty {
            <p class="row soft">You have no paper to sit in this exam.</p>
          }
        </div>

        @if (hasLinkedPapers()) {
          <p class="soft small">A course's papers make one grade, so they are chosen together.</p>
        }
        <app-overlap-notice [papers]="chosen()" />
        <app-replacement-notice [papers]="chosen()" />
        @if (warnings.data(); as warnings) {
          @if (warnings.lowAttendance.length > 0) {
            <app-notice tone="warn" heading="Your attendance is below {{ threshold() }}%">
              @for (course of warnings.lowAttendance; track course.courseId) {
                {{ course.courseCode }}: {{ course.percent | percentage }}.
              }
              The exam office will see this with your form.
            </app-notice>
          }
          @if (warnings.hasOverdueFees) {
            <app-notice tone="warn" heading="{{ warnings.overdueFees | money }} of fees is overdue">
              The exam office will see this with your form.
              <a noticeAction class="button" routerLink="/fees" [queryParams]="{ status: 'overdue' }">Open fees</a>
            </app-notice>
          }
        }
        @if (exam.form?.status === 'accepted' && form.dirty()) {
          <app-notice tone="warn"
            >A changed form must be accepted again, and your present hall ticket will stop being valid.</app-notice
          >
        }
        @if (!online()) {
          <app-notice tone="warn" heading="Connect to continue.">An exam form cannot be sent later.</app-notice>
        }
        <button class="button primary block" [disabled]="!online()" [attr.aria-busy]="form.busy()">
          Submit form for {{ chosen().length | counted: 'paper' }}
        </button>
      </form>
    } @else {
      <a class="button" [routerLink]="['/exams', id()]">See the schedule</a>
    }
  }
</app-page>
