@let version = shown();
<div class="stack snug">
  @if (newest(); as newest) {
    @if (newest.id !== version?.id) {
      <app-notice tone="warn">
        This version has been replaced. Only the newest is graded.
        <button noticeAction type="button" class="button" (click)="shownId.set(newest.id)">
          Open version {{ newest.version }}
        </button>
      </app-notice>
    }
  }
  @if (version && !version.direct) {
    @if (version.deviceTime && wasDelayed()) {
      @let isAccepted = version.submittedAt !== version.receivedAt;
      <app-notice>
        @if (isAccepted) {
          It counts from {{ version.deviceTime | dateTime }}, by their device. It arrived on
          {{ version.receivedAt | dateTime }}.
        } @else {
          Their device says that Submit was pressed on {{ version.deviceTime | dateTime }} (unverified).
        }
        @if (isAccepted || version.late) {
          <button noticeAction type="button" class="button" (click)="acceptTime(version, !isAccepted)">
            {{ isAccepted ? 'Undo' : 'Accept that time' }}
          </button>
        }
      </app-notice>
    }
    @if (version.text; as text) {
      <div class="sheet"><app-linked-text [text]="text" /></div>
    }
    @for (file of version.files; track file.id) {
      <app-file-view [file]="file" />
    }
  } @else {
    <app-empty
      class="sheet"
      heading="Nothing was handed in"
      text="You can grade work that was done on paper or in class, or give a zero."
    />
  }
</div>

<div class="marking stack">
  <form class="sheet" [action]="isLast() ? 'Save' : 'Save and next'" [appForm]="form">
    @for (criterion of assignment().rubric; track $index; let index = $index) {
      <app-field
        type="number"
        [label]="criterion.name + ', out of ' + (criterion.outOf | decimal)"
        [hint]="criterion.guide"
        [value]="form.value().rubricMarks[index] ?? null"
        (valueChange)="score(index, $event)"
      />
    }
    <app-field
      name="marks"
      type="number"
      autocomplete="off"
      [label]="'Marks out of ' + (assignment().maxMarks | decimal)"
    />
    <app-field name="feedback" label="Feedback" type="multiline" optional [rows]="4" />
    <app-file-field
      name="feedbackFileId"
      label="Feedback file"
      optional
      hint=""
      [current]="newest()?.feedbackFile"
      [attachment]="attachment"
    />
    @if (version && version.status === 'graded') {
      <button formActions type="button" class="button plain danger" (click)="removeGrade(version)">Remove grade</button>
    }
  </form>

  @if (version && !version.direct) {
    <div class="sheet rows">
      @for (other of versions(); track other.id) {
        <button type="button" class="row" [attr.aria-current]="other.id === version.id" (click)="shownId.set(other.id)">
          <span class="grow strong">Version {{ other.version }}</span>
          <span class="soft small">{{ other.submittedAt | dateTime: 'short' }}{{ other.late ? ', late' : '' }}</span>
        </button>
      }
    </div>
  }
  <p class="soft small">
    Due {{ student().dueAt | dateTime }}{{ student().extended ? ', with an extension' : '' }}.
    @if (assignment().gradesHeld) {
      Grades are held until you release them.
    }
  </p>
  <p class="soft small desk-only">Enter saves, or Ctrl+Enter from the feedback. Alt+↓ and Alt+↑ change student.</p>
</div>
