@let it = assignment.data();
@let who = student();
<app-page
  [back]="classList()"
  [heading]="who?.name ?? 'Grading'"
  [subheading]="it && (who?.studentNo ? who?.studentNo + ' · ' : '') + it.title"
>
  @if (who) {
    <app-work-stamps pageStatus [work]="who" [unsent]="who.unsent" />
  }
  @if (who) {
    <div pageActions class="cluster">
      <button
        type="button"
        class="button icon"
        aria-label="Previous student"
        aria-keyshortcuts="Alt+ArrowUp"
        [disabled]="place() === 0"
        (click)="step(-1)"
      >
        <ion-icon [icon]="icons.chevronBack" aria-hidden="true" />
      </button>
      <span class="soft small" role="status">{{ place() + 1 }} of {{ queue().length }} · {{ toGrade() }} to grade</span>
      <button
        type="button"
        class="button icon"
        aria-label="Next student"
        aria-keyshortcuts="Alt+ArrowDown"
        [disabled]="place() === queue().length - 1"
        (click)="step(1)"
      >
        <ion-icon [icon]="icons.chevronForward" aria-hidden="true" />
      </button>
    </div>
  }

  @if (!it) {
    <app-state [of]="assignment" />
  } @else if (!work.query.data()) {
    <app-state [of]="work.query" />
  } @else if (!who) {
    <app-empty heading="No submission here" text="Choose a student from the class list.">
      <a class="button" [routerLink]="['/assignments', id()]">Open the class list</a>
    </app-empty>
  } @else {
    <app-state [of]="versions" />
    @if (versions.data()?.items; as items) {
      <!-- A desk of its own for each student, so that nothing typed for one can be saved for another. -->
      @for (studentId of [who.studentId]; track studentId) {
        <app-grading-desk [assignment]="it" [student]="who" [versions]="items" [isLast]="!next()" (saved)="moveOn()" />
      }
    }
  }
</app-page>
