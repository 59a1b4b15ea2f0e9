<ng-template #line let-track>
  <div class="track" [attr.data-track]="track.key" [class.holiday]="holidayOn(track.day)" [style.--deep]="track.lanes">
    @for (gap of mover.gaps()?.get(track.key); track gap.from) {
      <div class="gap" [style]="placeOf(gap)"></div>
    }
    @for (block of track.blocks; track block.key) {
      <button
        type="button"
        [class]="'block ' + block.kind"
        [style]="block.style"
        [attr.data-entry]="block.key"
        [attr.aria-label]="block.label"
        [title]="block.label"
      >
        <b>{{ block.name }}</b>
        @if (!byRoom()) {
          <span>{{ block.time }}</span>
        }
        <span>{{ block.detail }}</span>
      </button>
    }
    @if (track.day === today() && now(); as now) {
      <div class="now no-print" [style]="now"></div>
    }
    @if (mover.target(); as target) {
      @if (target.track.key === track.key) {
        <div class="ghost" [class.blocked]="mover.isFree() === false" [style]="placeOf(target)">
          {{ timeAt(target.from) }}
        </div>
      }
    }
  </div>
</ng-template>

<ng-template #dayName let-day>
  {{ day | day: 'weekday' }}
  @if (holidayOn(day); as holiday) {
    <span class="small info">{{ holiday.name }}</span>
  } @else if (day === today()) {
    <span class="small no-print">Today</span>
  }
</ng-template>

<ng-template #axis>
  <div class="axis small soft" aria-hidden="true">
    @for (mark of marks(); track $index) {
      <span>{{ mark }}</span>
    }
  </div>
</ng-template>

@if (byRoom()) {
  @for (each of days(); track each.day) {
    <section class="sheet flush rooms" [style.--tracks]="each.tracks.length">
      <div class="head">
        <h3 [class.today]="each.day === today()">
          <ng-container *ngTemplateOutlet="dayName; context: { $implicit: each.day }" />
        </h3>
        <ng-container *ngTemplateOutlet="axis" />
      </div>
      @for (track of each.tracks; track track.key) {
        <div class="room" role="group" [attr.aria-label]="track.room?.name ?? 'No room'">
          <div class="name">
            {{ track.room?.name ?? 'No room' }} <span class="soft small">{{ track.room?.seats }}</span>
          </div>
          <ng-container *ngTemplateOutlet="line; context: { $implicit: track }" />
        </div>
      } @empty {
        <p class="row soft">No classes</p>
      }
    </section>
  }
} @else {
  <div class="sheet flush week">
    <div class="column">
      <div class="corner"></div>
      <ng-container *ngTemplateOutlet="axis" />
    </div>
    @for (each of days(); track each.day) {
      <section class="column">
        <h3 [class.today]="each.day === today()">
          <ng-container *ngTemplateOutlet="dayName; context: { $implicit: each.day }" />
        </h3>
        <ng-container *ngTemplateOutlet="line; context: { $implicit: each.tracks[0] }" />
      </section>
    }
  </div>
}

<div class="bar no-print" [class.floating]="mover.entry()">
  <p class="strong" role="status">{{ status() }}</p>
  @if (mover.entry(); as entry) {
    <p class="soft small grow">
      Moving {{ entry.code }}. Free places are shaded. Press one, or use the arrows and Enter.
    </p>
    <button type="button" class="button" (click)="mover.entry.set(undefined)">Leave it</button>
  }
</div>
