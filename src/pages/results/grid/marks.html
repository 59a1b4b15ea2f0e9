@let paper = book.paper();
@let total = book.rows().length;

<app-page
  back="/marks"
  fill
  narrow
  [heading]="heading()"
  [subheading]="paper && paper.examName + ', ' + paper.termName"
  [actions]="actions()"
>
  <app-state [of]="book.grid" />

  @if (paper) {
    @if (book.disputes().size > 0) {
      <app-disputes />
    } @else if (paper.status === 'published') {
      <app-notice>These results are published. Only an administrator's revision can change a mark.</app-notice>
    } @else if (paper.addedMarks > 0) {
      <app-notice
        >Enter raw marks. Moderation adds {{ paper.addedMarks | decimal }} to each when they are published.</app-notice
      >
    } @else if (!book.isOpen()) {
      <app-notice>Marks can be entered once an administrator starts the marking of this exam.</app-notice>
    }

    @if (total > 0) {
      <div class="tools cluster">
        <app-search-box class="grow" label="Search students" [(value)]="search" />
        @if (book.isOpen() && book.blankCount() > 0) {
          <button type="button" class="button" (click)="nextBlank()">Next blank</button>
        }
      </div>
    }

    @if (rows().length > 0) {
      <app-mark-grid class="grow" [rows]="rows()">
        <div class="headings">
          <span>Student</span>
          <span class="number">Out of {{ paper.maxMarks }}</span>
          <span>Grade</span>
        </div>
        <ng-template #studentRow let-row>
          @if (book.columns()[0]; as column) {
            <app-mark-row [row]="row" [column]="column" />
          }
        </ng-template>
      </app-mark-grid>
    } @else if (total > 0) {
      <app-empty role="status" heading="No students match" text="Check the name or number." [icon]="searchIcon" />
    } @else {
      <app-empty heading="No candidates" text="Students appear here once their exam forms have been accepted." />
    }
  }

  @if (book.isOpen() && total > 0) {
    <div pageFooter class="foot cluster between">
      <p class="small" role="status">
        @if (book.firstInvalid(); as invalid) {
          <button type="button" class="problem bad" (click)="goTo(invalid)">
            {{ invalid.row.studentName }}: {{ invalid.problem }}
          </button>
        } @else {
          <span class="strong">{{ total - book.blankCount() | decimal }} of {{ total | decimal }} marked</span>
          @if (book.unsentCount(); as unsent) {
            · <span class="warn">{{ unsent | decimal }} waiting to be sent</span>
          }
          <span class="soft desk-only"> · Enter moves down. You can paste a column.</span>
        }
      </p>
      @if (grid(); as grid) {
        <!-- A phone's number pad has no letters, and on some no Enter. These keys leave it open. -->
        <div
          class="keys"
          role="group"
          aria-label="Current student"
          [hidden]="!grid.current()"
          (mousedown)="$event.preventDefault()"
        >
          <button type="button" class="button" (click)="grid.enter('AB')">Absent</button>
          <button type="button" class="button" (click)="grid.enter('WH')">Withheld</button>
          <button type="button" class="button primary" (click)="grid.move(1)">Next</button>
        </div>
      }
    </div>
  }

  <app-dialog heading="Import marks" wide [(open)]="importing">
    @if (importing()) {
      <app-import-panel noun="mark" [route]="api.import" [input]="{ id: id() }" [next]="afterImport">
        <app-download-button importTemplate label="Download sheet" [route]="api.sheet" [input]="{ id: id() }" />
        <p class="soft">
          The sheet needs a column of student numbers or e-mail addresses, and a column of marks. Write AB for absent
          and WH for withheld. An empty cell keeps the mark that is saved.
        </p>
      </app-import-panel>
    }
  </app-dialog>
</app-page>
