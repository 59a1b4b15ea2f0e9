<app-page heading="Timetabler" [back]="'/exams/' + id()" [subheading]="exam.data()?.name" [actions]="actions()">
  <app-state [of]="exam.data() ? progress : exam" />
  @let details = exam.data();
  @if (details && progress.data()) {
    @if (!isPlanned()) {
      <app-empty class="sheet" heading="The timetable is final" text="Marking has started for this exam." />
    } @else if (run(); as run) {
      @switch (run.state) {
        @case ('searching') {
          <section class="sheet stack snug">
            <h2 role="status">
              {{ run.crowding ? 'No clashes. Spreading the papers apart…' : 'Looking for a clash-free timetable…' }}
            </h2>
            <app-meter label="Search" [value]="run.progress ? run.progress * 100 : null" />
            <p class="soft small">
              The search goes on if you leave this page. No date changes until you apply the result.
            </p>
          </section>
          @if (run.crowding) {
            <app-crowding-table heading="Best so far" [proposed]="run.crowding" />
          }
        }
        @case ('stopped') {
          <app-notice heading="Stopped before there was a timetable"
            >Nothing has changed. Search again when you are ready.</app-notice
          >
        }
        @case ('failed') {
          <app-notice tone="bad" heading="The search broke down"
            >Nothing has changed. Search again, and if it fails again, see the server's log.</app-notice
          >
        }
      }

      @if (endedRunId()) {
        <app-state [of]="preview" />
      }
      @if (outcome(); as outcome) {
        @if (run.blockage && outcome.faults && run.state === 'blocked') {
          <app-notice
            tone="bad"
            [heading]="
              run.blockage.isImpossible
                ? 'No clash-free timetable fits these slots'
                : 'No clash-free timetable was found'
            "
          >
            <div class="stack snug">
              <p class="strong">
                @if (run.blockage.slotsNeeded; as needed) {
                  {{ needed | counted: 'slot' }} would do, and you gave {{ outcome.preview.slots.length }}.
                } @else {
                  More slots would not help. Change the pins or the seats.
                }
                Below is the closest timetable.
              </p>
              @for (cause of run.blockage.causes; track cause) {
                <p>{{ cause }}</p>
              }
            </div>
          </app-notice>
        } @else if (outcome.faults) {
          <app-notice tone="bad" heading="This timetable has problems"
            >{{ outcome.faults }} Move a paper, or search again.</app-notice
          >
        } @else if (outcome.moves) {
          <app-notice
            tone="good"
            heading="No clashes for any of {{ outcome.preview.studentCount | counted: 'student' }}"
          >
            This is a preview. Press a paper to move it, and apply the timetable when you are happy with it.
          </app-notice>
        } @else {
          <app-notice tone="good" heading="This is the exam's timetable">
            Every paper has the time shown here.
            @if (details.status === 'draft') {
              Students and lecturers see nothing until you schedule the exam.
            }
            <a noticeAction class="button" [routerLink]="['/exams', id()]">Go to the exam</a>
          </app-notice>
        }

        @if (outcome.clashingStudents) {
          <app-clash-list [clashes]="outcome.preview.clashes" />
        }
        <app-crowding-table
          [heading]="outcome.moves ? 'Proposed' : 'Now'"
          [proposed]="outcome.preview.proposed"
          [current]="outcome.moves ? outcome.preview.current : null"
        />
        <h2>{{ details.papers.length | counted: 'paper' }} in {{ outcome.preview.slots.length | counted: 'slot' }}</h2>
        <app-slot-grid
          [preview]="outcome.preview"
          [plan]="run.plan"
          [papers]="details.papers"
          (chosen)="moving.set($event)"
        />
        <app-move-dialog [examId]="id()" [preview]="outcome.preview" [(paper)]="moving" />
      }
    } @else {
      <app-empty
        class="sheet"
        heading="Work out the timetable"
        text="Give the days and daily slots. You get a timetable in which nobody has two papers at once and each student's papers are spread out. No date changes until you apply it."
      >
        <button type="button" class="button primary" (click)="editor()?.open()">Choose days and slots</button>
      </app-empty>
    }
    <app-plan-editor [exam]="details" />
  }
</app-page>
