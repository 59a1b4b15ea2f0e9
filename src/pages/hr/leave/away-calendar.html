<div class="cluster between">
  <app-stepper unit="month" [label]="month() | month" (step)="month.step($event)" />
  @if (isAdmin) {
    <select #menu class="control" aria-label="Department" (change)="departmentId.set(menu.value)">
      <option value="">Any department</option>
      @for (option of departments(); track option.value) {
        <option [value]="option.value" [selected]="option.value === departmentId()">{{ option.label }}</option>
      }
    </select>
  }
</div>
<app-state [of]="away" />
@if (listed(); as listed) {
  <div class="split aside">
    <div class="sheet flush month">
      @for (name of weekdays; track name) {
        <span class="weekday small soft" aria-hidden="true">{{ name }}</span>
      }
      @for (day of days(); track day.date) {
        <button
          type="button"
          class="day"
          [class.today]="day.date === today()"
          [style.grid-column]="day.weekday"
          [attr.aria-label]="(day.date | day: 'long') + ': ' + day.away.length + ' away'"
          [attr.aria-pressed]="day.date === chosenDay()"
          (click)="chosenDay.set(day.date === chosenDay() ? undefined : day.date)"
        >
          <span class="date">{{ $index + 1 }}</span>
          @if (day.away.length > 0) {
            <span class="tag count">{{ day.away.length }}</span>
          }
          @for (absence of day.away.slice(0, namesShown); track absence.id) {
            <span class="tag name" [class.pending]="absence.status === 'pending'">{{ absence.userName }}</span>
          }
          @if (day.away.length > namesShown) {
            <span class="name soft">{{ day.away.length - namesShown }} more</span>
          }
        </button>
      }
    </div>
    <section class="sheet rows" aria-live="polite">
      <div class="sheet-head">
        <h3>{{ chosenDay() ? (chosenDay() | day: 'weekday') : 'Away this month' }}</h3>
        @if (chosenDay()) {
          <button type="button" class="button plain" (click)="chosenDay.set(undefined)">Whole month</button>
        }
      </div>
      @for (absence of listed; track absence.id) {
        <div class="row">
          <div class="grow">
            <div class="strong">{{ absence.userName }}</div>
            <div class="soft small">{{ absence | span }}</div>
          </div>
          <app-leave-stamp [status]="absence.status" />
        </div>
      } @empty {
        <p class="row soft">{{ isAdmin ? 'Nobody is away.' : 'Nobody in your department is away.' }}</p>
      }
    </section>
  </div>
}
