<app-page heading="Seating" [back]="'/exams/' + id()" [subheading]="exam.data()?.name" [actions]="actions()">
  <app-state [of]="summary" />
  @if (summary.data(); as summary) {
    @if (summary.undatedPapers > 0) {
      <app-notice heading="{{ summary.undatedPapers | counted: 'paper has' : 'papers have' }} no time yet">
        Their candidates are seated once they have one.
      </app-notice>
    }
    @if (isSeated()) {
      @if (summary.unseated > 0 && isOpen()) {
        <app-notice tone="bad" heading="{{ summary.unseated | counted: 'candidate has' : 'candidates have' }} no seat">
          Add a room. Nobody who has a seat will be moved.
        </app-notice>
      }
      @if (summary.shortHalls > 0) {
        <app-notice
          tone="warn"
          heading="{{ summary.shortHalls | counted: 'hall is' : 'halls are' }} short of invigilators"
        >
          Open a hall to choose from the staff who are free, administrators too.
        </app-notice>
      }
      <div class="sheet figures">
        <app-figure label="Seats given" [value]="summary.seated | decimal"
          >Latecomers are seated as they come</app-figure
        >
        <app-figure label="Neighbours with one paper" [value]="summary.alikeNeighbours | decimal">
          of {{ summary.neighbours | counted: 'pair' }}
        </app-figure>
        <app-figure
          label="Duties for each lecturer"
          value="{{ summary.fewestDuties }}{{
            summary.mostDuties > summary.fewestDuties ? ' to ' + summary.mostDuties : ''
          }}"
        />
      </div>
      <app-tabs #sections [tabs]="tabs()">
        @switch (sections.current()) {
          @case ('seats') {
            <app-list
              #seats
              noun="seat"
              prefix="seat"
              [route]="routes.seats"
              [input]="{ id: id() }"
              [keyOf]="seatKey"
              [actions]="isOpen() ? mover.actionsFor : undefined"
            >
              <ng-template appColumn="Candidate" [of]="seats" let-seat>{{ seat.name }}</ng-template>
              <ng-template appColumn="Number" kind="desk" [of]="seats" let-seat>{{ seat.studentNo }}</ng-template>
              <ng-template appColumn="Paper" [of]="seats" let-seat>{{ seat.courseCode }}</ng-template>
              <ng-template appColumn="Starts" [of]="seats" let-seat
                >{{ seat.start | day: 'weekday' }}, {{ seat.start | time }}</ng-template
              >
              <ng-template appColumn="Room" [of]="seats" let-seat>{{ seat.room }}</ng-template>
              <ng-template appColumn="Seat" kind="number" [of]="seats" let-seat>{{ seat.seat }}</ng-template>
            </app-list>
          }
          @case ('print') {
            <app-prints [examId]="id()" />
          }
          @default {
            <app-list
              #halls
              noun="hall"
              emptyText="Halls appear once forms have been accepted."
              [route]="routes.halls"
              [input]="{ id: id() }"
              [link]="hallLink"
            >
              <ng-template appColumn="Room" [of]="halls" let-hall>{{ hall.room }}</ng-template>
              <ng-template appColumn="Starts" [of]="halls" let-hall
                >{{ hall.start | day: 'weekday' }}, {{ hall.start | time }}</ng-template
              >
              <ng-template appColumn="Papers" [of]="halls" let-hall>{{ hall.codes.join(', ') }}</ng-template>
              <ng-template appColumn="Invigilators" [of]="halls" let-hall>
                {{ namesIn(hall) }}
                @if (hall.invigilators.length < hall.wanted) {
                  <app-stamp tone="warn">{{ hall.wanted - hall.invigilators.length }} short</app-stamp>
                }
              </ng-template>
              <ng-template appColumn="Attendance" [of]="halls" let-hall>
                @if (hall.present + hall.absent > 0) {
                  {{ hall.present | decimal }} present, {{ hall.absent | decimal }} absent
                }
              </ng-template>
              <ng-template appColumn="Candidates" kind="number" [of]="halls" let-hall>{{
                hall.candidates | decimal
              }}</ng-template>
            </app-list>
          }
        }
      </app-tabs>
    } @else if (!isOpen()) {
      <app-empty class="sheet" heading="This exam was not seated here" />
    } @else if (rooms() && roomTicks().length === 0) {
      <app-empty
        class="sheet"
        heading="No room has exam seats yet"
        text="The records office gives each room its seats."
      >
        <a class="button" routerLink="/rooms">Open the rooms</a>
      </app-empty>
    } @else {
      <app-empty
        class="sheet"
        heading="{{ summary.unseated | counted: 'seat' }} to give"
        text="Choose the rooms. Every accepted candidate then gets a seat, with papers alternating, and each hall its invigilators."
      />
    }
    @if (!isSeated() && exam.data()?.status === 'scheduled') {
      <app-prints [examId]="id()" [kinds]="['tickets']" />
    }
  }

  <app-form-dialog [heading]="isSeated() ? 'Change rooms' : 'Seat candidates'" action="Seat them" [form]="form">
    <app-tick-list
      name="roomIds"
      label="Rooms"
      hint="As few of them as will do are used at each time."
      [options]="roomTicks()"
    />
    <app-field name="candidatesEach" label="Candidates for each invigilator" type="number" hint="0 assigns nobody." />
    <app-picker name="exemptIds" label="Staff who do not invigilate" multiple optional [source]="employees" />
    @if (isSeated()) {
      <app-field
        name="afresh"
        label="Start afresh"
        type="checkbox"
        hint="Gives out every coming seat and duty again, so tickets must be printed again. Otherwise only those in a room that you untick move."
      />
    }
  </app-form-dialog>
  <app-move-seat-form #mover [rooms]="rooms()" />
</app-page>
