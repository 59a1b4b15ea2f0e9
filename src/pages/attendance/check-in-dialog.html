@if (open()) {
  <app-notice>
    Check-in is open.
    <button noticeAction type="button" class="button" (click)="show()">Show the code</button>
  </app-notice>
}
<app-dialog wide [heading]="'Check in to ' + marks().book.data()?.code" [(open)]="isShown">
  @let counts = marks().counts();
  @if (checkIn.offline()) {
    <app-notice tone="warn" heading="Connect to continue.">
      Check-in needs a connection. The register works without one.
    </app-notice>
  } @else if (open(); as open) {
    <div class="show cluster">
      <app-qr-code label="Check-in link" [value]="open.link" />
      <div class="words stack tight">
        <p>Scan, or type in Attendance › Check in</p>
        <p class="code serif nowrap" role="timer" aria-label="Check-in code">
          {{ open.code.slice(0, 3) }} {{ open.code.slice(3) }}
        </p>
        <p class="soft small">It changes every {{ codeSeconds }} seconds.</p>
      </div>
    </div>
    <div class="stack snug">
      <p class="strong">{{ counts.present + counts.late | decimal }} of {{ counts.all | decimal }} here</p>
      <app-meter label="Students here" tone="good" [value]="counts.present + counts.late" [max]="counts.all" />
    </div>
    <div class="cluster between">
      <span id="arrivals">Mark arrivals as</span>
      <div class="segments" role="group" aria-labelledby="arrivals">
        @for (choice of choices; track choice) {
          <button
            type="button"
            class="button"
            [attr.aria-pressed]="open.marksAs === choice"
            (click)="markArrivalsAs(choice)"
          >
            {{ labels[choice] }}
          </button>
        }
      </div>
    </div>
  } @else {
    <p>This check-in has closed.</p>
  }
  <ng-container dialogActions>
    @if (open()) {
      @if (counts.unmarked > 0) {
        <button type="button" class="button" (click)="close(false)">Close, leave the rest</button>
      }
      <button type="button" class="button primary" (click)="close(true)">
        {{ counts.unmarked > 0 ? 'Close, mark the rest absent' : 'Close check-in' }}
      </button>
    }
  </ng-container>
</app-dialog>
