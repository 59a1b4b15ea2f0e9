@if (isLarge()) {
  <app-search-box label="Find a paper" [(value)]="search" />
}
<div class="sheet rows">
  @if (unplaced().length > 0) {
    <section class="day">
      <h3 class="bad">No slot yet</h3>
      <div class="slot cluster">
        @for (paper of unplaced(); track paper.id) {
          <button type="button" class="paper" (click)="chosen.emit(paper)">{{ paper.label }}</button>
        }
      </div>
    </section>
  }
  @for (row of days(); track row.day) {
    <section class="day">
      <h3>{{ row.day | day: 'weekday' }}</h3>
      @for (slot of row.slots; track slot.start) {
        @let isOverfull = slot.seats !== null && slot.used > slot.seats;
        <div class="slot stack tight" role="group" [attr.aria-label]="slot.start | dateTime">
          <p class="cluster between small soft">
            <span>{{ slot.start | time }}</span>
            @if (slot.seats !== null) {
              <span [class.bad]="isOverfull"
                >{{ isOverfull ? 'Overfull: ' : '' }}{{ slot.used | decimal }} of
                {{ slot.seats | counted: 'seat' }}</span
              >
            } @else {
              <span>{{ slot.used ? (slot.used | counted: 'seat') : 'Free' }}</span>
            }
          </p>
          @if (slot.seats !== null && slot.used > 0) {
            <app-meter
              label="Seats used"
              [tone]="isOverfull ? 'bad' : 'neutral'"
              [value]="slot.used"
              [max]="slot.seats"
            />
          }
          <div class="papers" [class.compact]="isLarge()">
            @for (paper of slot.papers; track paper.id) {
              <button
                type="button"
                class="paper"
                [class.clashes]="paper.clashes"
                [title]="paper.label"
                (click)="chosen.emit(paper)"
              >
                <span>{{ isLarge() ? paper.code : paper.label }}</span>
                @if (paper.clashes) {
                  <strong class="small bad">Clash</strong>
                } @else {
                  <span class="small soft nowrap"
                    >{{ paper.isPinned ? 'Pinned · ' : '' }}{{ paper.candidates | decimal }}</span
                  >
                }
              </button>
            }
          </div>
        </div>
      }
    </section>
  }
</div>
