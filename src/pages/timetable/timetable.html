<app-page heading="Timetable" [actions]="actions()">
  @if (seesCampus) {
    <div class="columns fields" [class.no-print]="!personId()">
      <app-search-box
        class="no-print"
        label="Search by course"
        [value]="search() ?? ''"
        (valueChange)="search.set($event)"
      />
      <app-picker
        label="One person's timetable"
        placeholder="Anyone"
        hideLabel
        [source]="people"
        [value]="personId() ?? null"
        (valueChange)="personId.set($event)"
      />
      @if (cohorts().length > 0) {
        <app-field
          class="no-print"
          label="Cohort"
          type="select"
          placeholder="Any cohort"
          hideLabel
          [options]="cohorts()"
          [value]="cohortId()"
          (valueChange)="cohortId.set($event)"
        />
      }
      @if (roomOptions().length > 0) {
        <app-field
          class="no-print"
          label="In room"
          type="select"
          placeholder="Any room"
          hideLabel
          [options]="roomOptions()"
          [value]="room()"
          (valueChange)="room.set($event)"
        />
      }
    </div>
  }

  <div class="cluster between no-print">
    <div class="cluster">
      <button
        type="button"
        class="button icon"
        [attr.aria-label]="isWeek() ? 'Previous week' : 'Previous day'"
        (click)="step(-1)"
      >
        <ion-icon [icon]="icons.chevronBack" aria-hidden="true" />
      </button>
      <button type="button" class="button" (click)="show(today())">Today</button>
      <button
        type="button"
        class="button icon"
        [attr.aria-label]="isWeek() ? 'Next week' : 'Next day'"
        (click)="step(1)"
      >
        <ion-icon [icon]="icons.chevronForward" aria-hidden="true" />
      </button>
      <input
        #jump
        class="control jump desk-only"
        type="date"
        aria-label="Go to a date"
        [value]="day()"
        (change)="show(jump.value)"
      />
    </div>
    @if (seesCampus && isDesk()) {
      <div class="segments layout" role="group" aria-label="Layout">
        <button type="button" class="button" [attr.aria-pressed]="!isByRoom()" (click)="layoutParam.set('day')">
          By time
        </button>
        <button type="button" class="button" [attr.aria-pressed]="isByRoom()" (click)="layoutParam.set('room')">
          By room
        </button>
      </div>
    }
    <div class="segments" role="group" aria-label="View">
      <button type="button" class="button" [attr.aria-pressed]="!isWeek()" (click)="viewParam.set('day')">Day</button>
      <button type="button" class="button" [attr.aria-pressed]="isWeek()" (click)="viewParam.set(null)">Week</button>
    </div>
  </div>
  <div class="cluster between">
    <h2 aria-live="polite">{{ title() }}{{ subject() ? ' · ' + subject() : '' }}</h2>
    @if (isAway()) {
      <p class="soft small">Campus time ({{ formats.timeZone().replaceAll('_', ' ') }})</p>
    }
  </div>
  <app-state [of]="timetable" />
  @if (timetable.data(); as all) {
    @if (isDesk()) {
      <app-time-grid
        [tracks]="tracks()"
        [byRoom]="isByRoom()"
        [holidays]="all.holidays"
        [mayMove]="mayMove"
        (opened)="details.show($event)"
        (moved)="move($event)"
      />
      @if (isStaff && all.total > 0) {
        <p class="soft small no-print">Drag a class to move it, or press M on it and use the arrows.</p>
      }
    } @else {
      <div class="sheet flush days">
        @for (entry of days(); track entry.day) {
          <section [class.today]="entry.day === today()">
            @if (isWeek()) {
              <h3>
                {{ entry.day | day: 'weekday' }}
                @if (entry.day === today()) {
                  <span class="small">Today</span>
                }
              </h3>
            }
            @if (entry.holiday) {
              <p class="quiet info">{{ entry.holiday.name }}</p>
            } @else if (entry.classes.length === 0) {
              <p class="quiet soft">No classes</p>
            }
            <div>
              @for (session of entry.classes; track session.key) {
                <app-class-row
                  [session]="session"
                  [heading]="session.title"
                  [detail]="detailOf(session)"
                  [link]="linkTo(session)"
                  [now]="isRunning(session)"
                  [actions]="editsOf(session)"
                />
              }
            </div>
            @if (entry.more > 0) {
              @if (isWeek()) {
                <a
                  class="button plain block"
                  routerLink="."
                  queryParamsHandling="merge"
                  [queryParams]="{ view: 'day', day: entry.day }"
                  >{{ entry.more }} more</a
                >
              } @else {
                <p class="quiet soft">And {{ entry.more }} more. Search to find one.</p>
              }
            }
          </section>
        }
      </div>
    }
    @if (isStaff && all.total === 0 && !isNarrowed()) {
      <p class="soft">
        To fill the timetable, open one of the <a routerLink="/courses">courses</a> and add a weekly class under
        Classes.
      </p>
    }
  }

  <app-entry-dialog #details [actionsFor]="actionsFor" />
  <app-class-editor />
  <app-calendar-link [(open)]="calendarOpen" />
</app-page>
