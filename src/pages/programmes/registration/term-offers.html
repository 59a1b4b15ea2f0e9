@let it = term();
<div class="split aside">
  <div class="stack">
    @for (hold of it.student.holds; track $index) {
      <app-notice tone="bad" heading="Your registration is on hold">{{ hold }}</app-notice>
    }
    @for (group of groups(); track group.heading) {
      <section class="sheet rows" [attr.aria-label]="group.heading">
        <div class="sheet-head">
          <h2>{{ group.heading }}</h2>
        </div>
        @for (offer of group.offers; track offer.id) {
          <button type="button" class="row" (click)="chosenId.set(offer.id)">
            <span class="grow stack tight">
              <span class="strong">{{ offer.title }}</span>
              <span class="soft small">{{ offer.details }}</span>
              @if (offer.times) {
                <span class="soft small">{{ offer.times }}</span>
              }
              @if (offer.caution) {
                <span class="small" [class]="offer.verdict.bars.length > 0 ? 'bad' : 'warn'">{{ offer.caution }}</span>
              }
            </span>
            <app-stamp [tone]="offer.tone">{{ offer.standing }}</app-stamp>
          </button>
        }
      </section>
    } @empty {
      <app-empty class="sheet" heading="Nothing on offer" text="No course of your programme has seats in this term." />
    }
    <ng-content />
  </div>

  <section class="sheet stack snug week" aria-label="Your week">
    <div class="cluster between">
      <h2>Your week</h2>
      <span class="soft"
        >{{ it.window.creditLimit === null ? '' : credits() + ' of' }}
        {{ it.window.creditLimit ?? credits() | counted: 'credit' }}</span
      >
    </div>
    <app-week [courses]="it.student.taking" />
  </section>
</div>

<app-dialog [heading]="chosen()?.title ?? ''" [open]="!!chosen()" (openChange)="$event || chosenId.set(undefined)">
  @if (chosen(); as offer) {
    <div class="stack">
      <p class="soft">{{ offer.details }}</p>
      @for (bar of offer.verdict.bars; track $index) {
        <app-notice tone="bad">{{ bar.message }}</app-notice>
      } @empty {
        @if (offer.caution) {
          <app-notice tone="warn">{{ offer.caution }}</app-notice>
        }
        @if (!offer.isEnrolled && offer.isFull) {
          <app-notice
            >It is full.
            {{ offer.position ? 'You are number ' + offer.position : 'You would be number ' + (offer.waiting + 1) }} on
            its waiting list. A seat that comes free goes to the first in line who still qualifies, and they are
            told.</app-notice
          >
        }
      }
      @if (offer.times) {
        <app-week [courses]="others()" [added]="offer" />
        <p class="soft small">{{ offer.times }}</p>
      } @else {
        <p class="soft">Its classes are not on the timetable yet.</p>
      }
    </div>
  }
  <ng-container dialogActions>
    @if (action(); as action) {
      <app-action-button [action]="action" />
    }
  </ng-container>
</app-dialog>
