@let hall = roll.hall.data();
@let counts = roll.counts();
<app-page
  [heading]="hall?.room ?? 'Hall'"
  [subheading]="when()"
  [back]="isOffice && hall ? '/exams/' + hall.examId + '/seating' : '/invigilation'"
  [actions]="actions()"
>
  <app-state [of]="roll.hall" />
  @if (hall) {
    @if (!isMarking() && !hall.isPublished) {
      <app-notice>Attendance is taken here from {{ opens() | dateTime }}, also without a connection.</app-notice>
    }
    <dl class="sheet facts">
      <dt>Papers</dt>
      <dd>
        @for (paper of hall.papers; track paper.id) {
          <div>{{ paper.label }}</div>
        }
      </dd>
      <dt>Invigilators</dt>
      <dd>{{ invigilators() || 'None yet' }}</dd>
    </dl>
    <app-search-box label="Search by name, number or seat" [value]="search()" (valueChange)="find($event)" />
    <ul class="sheet rows" aria-label="Candidates">
      @for (seat of rows(); track seat.seat) {
        <li class="row" [attr.aria-label]="seat.name">
          <span class="seat serif"><span class="visually-hidden">Seat </span>{{ seat.seat }}</span>
          <span class="grow">
            <span class="strong">{{ seat.name }}</span><br />
            <span class="soft small">{{ seat.studentNo }} {{ papers().get(seat.paperId)?.code }}</span>
            @if (seat.extraMinutes > 0) {
              &ngsp;<app-stamp tone="info">{{ duration(seat.extraMinutes) }} extra</app-stamp>
            }
            @if (seat.isPending && !seat.isTapped) {
              &ngsp;<app-stamp tone="info">Pending</app-stamp>
            }
          </span>
          @if (isMarking()) {
            <div class="segments">
              <button
                type="button"
                class="button present"
                aria-label="Present"
                [attr.aria-pressed]="seat.status === 'present'"
                (click)="roll.mark([seat], seat.status === 'present' ? null : 'present')"
              >
                {{ isWide() ? 'Present' : 'P' }}
              </button>
              <button
                type="button"
                class="button absent"
                aria-label="Absent"
                [attr.aria-pressed]="seat.status === 'absent'"
                (click)="roll.mark([seat], seat.status === 'absent' ? null : 'absent')"
              >
                {{ isWide() ? 'Absent' : 'A' }}
              </button>
            </div>
          } @else if (seat.status) {
            <app-stamp [tone]="seat.status === 'present' ? 'good' : 'bad'">{{
              seat.status === 'present' ? 'Present' : 'Absent'
            }}</app-stamp>
          }
          @if (isOffice && !hall.isPublished) {
            <app-action-menu
              [label]="'Change the seat of ' + seat.name"
              [actions]="
                mover.actionsFor({
                  paperId: seat.paperId,
                  studentId: seat.studentId,
                  name: seat.name,
                  roomId: hall.roomId,
                })
              "
            />
          }
        </li>
      } @empty {
        <li class="row soft">Nobody here matches.</li>
      }
    </ul>
  }

  @if (isMarking()) {
    <div pageFooter class="cluster end footer">
      <p class="state small" role="status">
        {{ counts.present | decimal }} present, {{ counts.absent | decimal }} absent,
        {{ counts.unmarked | decimal }} unmarked.
        @if (counts.tapped > 0) {
          <span class="strong">{{ counts.tapped | counted: 'change' }} to save.</span>
        } @else if (counts.pending > 0) {
          <span class="strong info">{{ counts.pending | counted: 'mark' }} pending.</span>
        }
      </p>
      @if (counts.unmarked > 0) {
        <button type="button" class="button" (click)="roll.markRest('present')">Rest present</button>
        <button type="button" class="button" (click)="roll.markRest('absent')">Rest absent</button>
      }
      <app-action-button [action]="save()" />
    </div>
  }

  <app-ticket-scanner
    [admit]="admit"
    progress="{{ counts.present }} of {{ roll.seats().length }} present"
    [(open)]="isScanning"
  />
  <app-move-seat-form #mover [rooms]="rooms()" />
  <app-form-dialog heading="Invigilators" [form]="staffing">
    <app-tick-list
      name="userIds"
      label="Staff who are free then"
      hint="Those with the fewest duties come first."
      [options]="staffTicks()"
    />
  </app-form-dialog>
</app-page>
