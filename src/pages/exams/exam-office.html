<app-page back="/exams" [heading]="exam.data()?.name ?? 'Exam'" [subheading]="facts()" [actions]="actions()">
  @if (exam.data(); as exam) {
    <app-stamp pageStatus [tone]="stamps[exam.status].tone">{{ stamps[exam.status].label }}</app-stamp>
  }
  <app-state [of]="exam" />

  @if (exam.data(); as exam) {
    @if (studentsWithClashes(); as count) {
      <app-notice tone="bad" heading="{{ count | counted: 'student has' : 'students have' }} two papers at once">
        Move one of the papers, or let the timetabler find other times.
        @if (sections.current() !== 'clashes') {
          <a noticeAction class="button" replaceUrl [routerLink]="[]" [queryParams]="{ tab: 'clashes' }">See who</a>
        }
      </app-notice>
    }
    @if (roomClashes().length > 0 && sections.current() !== 'clashes') {
      <app-notice tone="bad" heading="{{ roomClashes().length | counted: 'room clash' }}">
        {{ roomClashes()[0] }}
        <a noticeAction class="button" replaceUrl [routerLink]="[]" [queryParams]="{ tab: 'clashes' }">See all</a>
      </app-notice>
    }
    @if (undated(); as count) {
      <app-notice heading="{{ count | counted: 'paper has' : 'papers have' }} no time yet">
        Set times by hand, or have them worked out from who sits what.
        <a noticeAction class="button" [routerLink]="['/exams', exam.id, 'timetabler']">Open the timetabler</a>
      </app-notice>
    }
    <app-tabs #sections [tabs]="tabs()">
      @switch (sections.current()) {
        @case ('papers') {
          <app-papers-tab [exam]="exam" />
        }
        @case ('forms') {
          <app-forms-tab [exam]="exam" />
        }
        @case ('clashes') {
          <app-state [of]="clashes" />
          @if (clashes.data(); as clashes) {
            @if (roomClashes().length > 0) {
              <section class="sheet rows">
                <div class="sheet-head">
                  <h2>Rooms</h2>
                  <a class="button" [routerLink]="['/exams', exam.id, 'seating']">Open the seating</a>
                </div>
                @for (sentence of roomClashes(); track sentence) {
                  <p class="row">{{ sentence }}</p>
                }
              </section>
            }
            @if (clashes.total > 0) {
              <app-clash-list [clashes]="clashes" />
            } @else if (roomClashes().length === 0) {
              <app-empty
                class="sheet"
                heading="No clashes"
                text="Nobody has two papers at once, in this exam or beside another, and no room is taken or known to be too small."
              />
            }
          }
        }
      }
    </app-tabs>
  }
  <app-exam-editor />
</app-page>
