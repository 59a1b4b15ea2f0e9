@let book = marks.book.data();
@let session = marks.session();
@let counts = marks.counts();
<app-page fill back="/attendance" [heading]="book?.code ?? 'Register'" [subheading]="when()" [actions]="actions()">
  @if (!book) {
    <app-state [of]="marks.awaited()" />
  } @else if (!session) {
    <app-empty heading="This class is not on the timetable" text="It may have been deleted, or added a moment ago." />
  } @else {
    <div class="scroller grow ion-content-scroll-host" cdkVirtualScrollingElement>
      <div class="tools stack snug">
        @for (batch of marks.setbacks(); track batch.id) {
          <app-notice tone="warn" [heading]="(batch.input.records.length | counted: 'mark') + ' not saved'">
            @for (reason of batch.reasons.slice(0, shownReasons); track $index) {
              <p>{{ reason }}</p>
            }
            @if (batch.reasons.length > shownReasons) {
              <p>And {{ batch.reasons.length - shownReasons }} more, listed under Unsent work.</p>
            }
            <div noticeAction class="cluster">
              @if (!session.cancelled) {
                <button type="button" class="button" (click)="marks.markAgain(batch)">Mark again</button>
              }
              <button type="button" class="button plain" (click)="marks.dismiss(batch)">Dismiss</button>
            </div>
          </app-notice>
        }
        @if (session.cancelled) {
          <app-notice heading="This class was cancelled">
            Its marks are kept, and count only if it is put back on.
            <button noticeAction type="button" class="button" (click)="putBack()">Put back on</button>
          </app-notice>
        } @else if (isOnLaterDay()) {
          <app-notice tone="warn"
            >This class is {{ session.day | relative }}. Check that it is the one you want.</app-notice
          >
        }

        <app-check-in-dialog [marks]="marks" />

        <div class="find">
          <div class="kinds" role="group" aria-label="Show only">
            @for (kind of kinds; track kind.id) {
              <button
                type="button"
                [attr.aria-pressed]="only() === kind.id"
                (click)="only.set(only() === kind.id ? undefined : kind.id)"
              >
                <span class="count serif">{{ counts[kind.id] | decimal }}</span>&ngsp;<span class="small">{{
                  kind.label
                }}</span>
              </button>
            }
          </div>
          <app-search-box label="Search by name or number" [pauseMs]="0" [(value)]="search" />
          @if (hasNumbers()) {
            <div class="cluster between numbers">
              <button type="button" class="button plain" (click)="isByNumber.set(!isByNumber())">
                {{ isByNumber() ? 'By name' : 'By number' }}
              </button>
              <button type="button" class="button plain" [hidden]="session.cancelled" (click)="absentees.show()">
                Type absentees
              </button>
            </div>
          }
        </div>
      </div>

      <div class="sheet flush" [hidden]="rows().length === 0">
        <cdk-virtual-scroll-viewport
          [itemSize]="rowPixels()"
          [minBufferPx]="3 * rowPixels()"
          [maxBufferPx]="6 * rowPixels()"
        >
          <app-register-row
            *cdkVirtualFor="let student of rows(); trackBy: idOf"
            [style.block-size.px]="rowPixels()"
            [student]="student"
            [status]="marks.statusOf(student.id)"
            [excused]="isExcusedOn(student, session.day, marks.statusOf(student.id))"
            [pending]="marks.pendingIds().has(student.id)"
            [locked]="session.cancelled"
            [wide]="isWide()"
            [standing]="standings()?.get(student.id)"
            (marked)="marks.mark([{ studentId: student.id, status: $event }])"
            (tabbedOut)="focusFooter($event)"
            (opened)="history.show(book, session, student)"
          />
        </cdk-virtual-scroll-viewport>
      </div>
      @if (counts.all === 0) {
        <app-empty heading="Nobody is enrolled for this class" text="An administrator enrols students on the course." />
      } @else if (rows().length === 0) {
        <app-empty heading="No students match">
          <button type="button" class="button" (click)="showEveryone()">Show everyone</button>
        </app-empty>
      }
    </div>
  }
  <app-mark-history #history />
  <app-absentees-dialog #absentees [marks]="marks" />

  @if (session && !session.cancelled && counts.all > 0) {
    <div #footer pageFooter class="footer">
      <p class="state small" role="status" [class.beside]="counts.unmarked === 0">
        @if (marks.dirty()) {
          <span class="strong">{{ marks.changes().length | counted: 'change' }} to save.</span>
        } @else if (marks.pendingIds().size; as pending) {
          <span class="strong info">{{ pending | counted: 'mark' }} pending.</span>
        } @else if (counts.unmarked < counts.all) {
          <span class="strong good">Saved.</span>
        }
        @if (counts.unmarked === counts.all) {
          <span class="soft"> Mark all present, then the exceptions.</span>
        } @else if (counts.unmarked > 0) {
          <span class="soft"> {{ counts.unmarked | decimal }} unmarked, not absent.</span>
        }
      </p>
      <span class="soft small desk-only">P, L or A marks a student; ↑ and ↓ move.</span>
      @if (counts.unmarked > 0) {
        <button type="button" class="button" (click)="marks.markRest('present')">
          {{ counts.unmarked === counts.all ? 'All present' : 'Rest present' }}
        </button>
        <button type="button" class="button" (click)="marks.markRest('absent')">
          {{ counts.unmarked === counts.all ? 'All absent' : 'Rest absent' }}
        </button>
      }
      <button
        type="button"
        class="button primary"
        [disabled]="!marks.dirty()"
        [attr.aria-busy]="isSaving()"
        (click)="save()"
      >
        Save
      </button>
    </div>
  }
</app-page>
