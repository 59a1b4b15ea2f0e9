<app-tabs label="Students" [keep]="['group']" [tabs]="tabs()">
  @if (rows().length > 0) {
    <app-search-box label="Search students" [(value)]="search" />
  }
  <div class="sheet rows">
    @for (row of shown(); track row.studentId) {
      <div class="row-with-tools">
        <a
          class="row"
          [routerLink]="row.link ?? ['/assignments', assignment().id, 'grade']"
          [queryParams]="row.link ? null : { student: row.studentId, group: group() }"
        >
          <span class="grow stack tight">
            <span class="strong">{{ row.name }}</span>
            <span class="soft small">{{ row.facts }}</span>
            @if (row.note) {
              <span class="info small">{{ row.note }}</span>
            }
            @if (row.extended) {
              <span class="info small">Extended to {{ row.dueAt | dateTime: 'short' }}</span>
            }
          </span>
          <app-work-stamps [work]="row" [unsent]="row.unsent" />
          @if (row.submission?.status === 'graded') {
            <span class="marks strong">{{ row.submission?.marks | decimal }}</span>
          }
        </a>
        <app-action-menu [label]="'Actions for ' + row.name" [actions]="row.actions" />
      </div>
    } @empty {
      @if (rows().length === 0) {
        <app-empty heading="No students yet" text="They appear here once an administrator enrols them." />
      } @else {
        <app-empty
          role="status"
          heading="Nobody here"
          [text]="search() ? 'No student matches your search.' : 'Choose All to see the whole class.'"
        />
      }
    }
  </div>
  @if (matching().length > shown().length) {
    <button type="button" class="button" (click)="showMore()">
      Show more ({{ matching().length - shown().length | decimal }} left)
    </button>
  }
</app-tabs>

<app-form-dialog action="Save extension" [heading]="'Extension for ' + student()?.name" [form]="extension">
  <app-field
    name="dueAt"
    label="Their due time"
    type="instant"
    [hint]="'The rest of the class is due ' + (assignment().dueAt | dateTime) + '.'"
  />
</app-form-dialog>

<app-form-dialog action="Excuse" [heading]="'Excuse ' + student()?.name" [form]="excusal">
  <p>They need not do it, and it does not count in their result. They are told.</p>
  <app-field name="reason" label="Reason" optional hint="Kept in the audit log." />
</app-form-dialog>
