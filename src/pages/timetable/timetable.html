<app-page heading="Timetable" [actions]="actions">
  @if (isAdmin) {
    <div class="columns">
      <app-search-box label="Search by course or room" [value]="search() ?? ''" (valueChange)="search.set($event)" />
      <app-picker
        label="One person's timetable"
        placeholder="Anyone's timetable"
        hideLabel
        [source]="people"
        [value]="personId() ?? null"
        (valueChange)="personId.set($event)"
      />
    </div>
  }

  <div class="cluster between">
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
    <div class="segments" role="group" aria-label="View">
      <button type="button" class="button" [attr.aria-pressed]="!isWeek()" (click)="viewParam.set('day')">Day</button>
      <button type="button" class="button" [attr.aria-pressed]="isWeek()" (click)="viewParam.set(null)">Week</button>
    </div>
  </div>
  <h2 aria-live="polite">{{ title() }}</h2>
  <app-state [of]="timetable" />
  @if (timetable.data()) {
    <div class="sheet flush days" [class.week]="isWeek()">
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
            @for (session of entry.classes; track session.id) {
              <app-class-row
                [session]="session"
                [heading]="session.title"
                [detail]="session.room ? session.code + ' · ' + session.room : session.code"
                [link]="linkTo(session)"
                [now]="isRunning(session)"
                [actions]="isStaff ? editor.actionsFor(session) : []"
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
    @if (isStaff && timetable.data()?.total === 0 && !search() && !personId()) {
      <p class="soft">
        To fill the timetable, open one of the <a routerLink="/courses">courses</a> and add a weekly class under
        Classes.
      </p>
    }
  }

  <app-class-editor #editor />
  <app-calendar-link [(open)]="calendarOpen" />
</app-page>
