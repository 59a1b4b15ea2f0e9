@let data = book.gradebook.data();

<app-page
  back="/gradebooks"
  fill
  [heading]="data ? data.courseCode + ' ' + data.courseTitle : 'Gradebook'"
  [subheading]="weights()"
  [actions]="actions()"
>
  @if (data?.isPublished) {
    <app-stamp pageStatus tone="good">Published</app-stamp>
  } @else if (data) {
    <app-sign-off-stamp pageStatus [state]="data.signOff.state" />
  }
  <app-state [of]="book.gradebook" />

  @if (data) {
    @if (book.disputes().size > 0) {
      <app-disputes />
    } @else if (data.isPublished) {
      <app-notice
        >Totals are as published. A change here alters a result only when the exam office revises it.</app-notice
      >
    } @else if (isUnplaced()) {
      <app-notice tone="warn"
        >Some work is in no component yet.
        @if (mayPlan()) {
          <a noticeAction class="button" [routerLink]="['/courses', id(), 'plan']">Open the plan</a>
        }
      </app-notice>
    }

    @if (data.total === 0 || data.columns.length === 0) {
      <app-empty
        heading="Nothing to mark yet"
        text="The gradebook has a row for each student, and a column for each assignment, quiz and exam paper."
      />
    } @else {
      <div class="cluster">
        <app-search-box class="grow" label="Search students" [(value)]="search" />
        <app-group-select [groups]="groups.data()?.items" />
      </div>
      @if (rows().length > 0) {
        <app-mark-grid class="grow" [rows]="rows()">
          <div class="headings">
            <span class="student">Student</span>
            @for (piece of data.scheme.pieces; track piece.key) {
              <span class="figure" [title]="piece.title">
                <span class="title">{{ piece.title }}</span>
                <span class="scale"
                  >{{ piece.component === null ? 'Not counted' : data.columns[$index]?.isHeld ? 'Held' : '' }} /{{
                    piece.maxMarks | decimal
                  }}</span
                >
              </span>
            }
            @for (component of data.hasPlan ? data.scheme.components : []; track $index) {
              <span class="figure"
                ><span class="title">{{ component.name }}</span
                ><span class="scale">%</span></span
              >
            }
            <span class="figure sum">Total %</span>
          </div>
          <ng-template #studentRow let-row><app-gradebook-row [of]="data" [row]="row" /></ng-template>
        </app-mark-grid>
      } @else {
        <app-empty role="status" heading="No students match" text="Check the name, the number or the group." />
      }
    }
  }

  @if (grid(); as grid) {
    <div pageFooter class="cluster between">
      <p class="small grow" role="status">
        @if (book.firstInvalid(); as invalid) {
          <button type="button" class="problem bad" (click)="grid.goTo(invalid)">
            {{ invalid.row.studentName }}: {{ invalid.problem }}
          </button>
        } @else if (book.unsentCount(); as unsent) {
          <span class="warn">{{ unsent | decimal }} waiting to be sent</span>
        } @else {
          <span class="soft"
            >Totals are of the marks so far.<span class="desk-only">
              Arrows and Enter move. You can paste from a spreadsheet.</span
            ></span
          >
        }
      </p>
      <!-- A phone's number pad has no letters, and on some no Enter. These keys leave it open. -->
      <div class="cluster phone-only" [hidden]="!grid.current()?.column?.isOpen" (mousedown)="$event.preventDefault()">
        <button type="button" class="button" [hidden]="grid.current()?.column?.isWork" (click)="grid.enter('AB')">
          Absent
        </button>
        <button type="button" class="button" (click)="grid.move(1)">Next</button>
      </div>
    </div>
  }

  <app-dialog heading="Import marks" wide [(open)]="importing">
    @if (importing()) {
      <app-import-panel noun="mark" [route]="api.import" [input]="{ id: id() }" [next]="afterImport">
        <app-download-button importTemplate label="Download gradebook" [route]="api.export" [input]="{ id: id() }" />
        <p class="soft">
          The sheet needs a column of student numbers or e-mail addresses, and a column headed by the title of each
          piece that it marks. An empty cell keeps the mark that is saved.
        </p>
      </app-import-panel>
    }
  </app-dialog>
  @if (isOffice) {
    <app-course-revision />
  }
</app-page>
