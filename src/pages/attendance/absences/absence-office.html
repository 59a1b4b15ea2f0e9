<app-page heading="Absences" [actions]="actions">
  <app-list
    #list
    noun="request"
    emptyHeading="No requests yet"
    emptyText="Students ask from their Attendance screen, with dates and a certificate. You are notified of each."
    [route]="route"
    [filters]="filters"
    [open]="show"
  >
    <ng-template appColumn="Student" [of]="list" let-absence>{{ absence.name }}</ng-template>
    <ng-template appColumn="Number" kind="desk" [of]="list" let-absence>{{ absence.studentNo }}</ng-template>
    <ng-template appColumn="Dates" [of]="list" let-absence>{{ datesOf(absence) }}</ng-template>
    <ng-template appColumn="Reason" kind="desk" [of]="list" let-absence>{{ absence.reason }}</ng-template>
    <ng-template appColumn="Status" kind="end" [of]="list" let-absence
      ><app-absence-stamp [status]="absence.status"
    /></ng-template>
  </app-list>

  <app-dialog [heading]="'Absence of ' + shown()?.name" [(open)]="isOpen">
    @if (shown(); as absence) {
      <dl class="facts">
        <dt>Dates</dt>
        <dd>{{ datesOf(absence) }}</dd>
        <dt>Reason</dt>
        <dd class="prose">{{ absence.reason }}</dd>
        <dt>Certificate</dt>
        <dd>
          @if (absence.file) {
            <app-file-link [file]="absence.file" />
          } @else {
            None
          }
        </dd>
        <dt>{{ absence.byOffice ? 'Granted' : 'Asked' }}</dt>
        <dd>{{ absence.createdAt | relative }}</dd>
        @if (absence.deciderName) {
          <dt>Decision</dt>
          <dd>
            <app-absence-stamp [status]="absence.status" /> {{ absence.deciderName
            }}{{ absence.note ? ': “' + absence.note + '”' : '' }}
          </dd>
        }
      </dl>
      @if (absence.status === 'pending') {
        <h3>If you approve</h3>
        <app-state [of]="preview" />
        @if (consequences(); as consequences) {
          <app-absence-consequences [preview]="consequences" />
        }
      }
    }
    <ng-container dialogActions>
      @for (action of decisions(); track action.label) {
        <app-action-button [action]="action" />
      }
    </ng-container>
  </app-dialog>
  @if (mayGrant) {
    <app-team-absence-form />
  }
</app-page>
