@if (shown(); as version) {
  <div class="stack snug">
    @if (newest(); as newest) {
      @if (newest.id !== version.id) {
        <app-notice tone="warn">
          This version has been replaced. Only the newest is graded.
          <button noticeAction type="button" class="button" (click)="shownId.set(newest.id)">
            Open version {{ newest.version }}
          </button>
        </app-notice>
      }
    }
    @if (version.text; as text) {
      <div class="sheet"><app-linked-text [text]="text" /></div>
    }
    @if (version.file; as file) {
      <app-file-view [file]="file" />
    }
  </div>

  <div class="marking stack">
    <form class="sheet" [action]="isLast() ? 'Save' : 'Save and next'" [appForm]="form">
      <app-field
        name="marks"
        type="number"
        autocomplete="off"
        [label]="'Marks out of ' + (assignment().maxMarks | decimal)"
      />
      <app-field name="feedback" label="Feedback" type="multiline" optional [rows]="5" />
      @if (version.status === 'graded') {
        <button formActions type="button" class="button plain danger" (click)="removeGrade(version)">
          Remove grade
        </button>
      }
    </form>

    <div class="sheet rows">
      @for (other of versions(); track other.id) {
        <button type="button" class="row" [attr.aria-current]="other.id === version.id" (click)="shownId.set(other.id)">
          <span class="grow strong">Version {{ other.version }}</span>
          <span class="soft small">{{ other.submittedAt | dateTime: 'short' }}{{ other.late ? ', late' : '' }}</span>
        </button>
      }
    </div>
    <p class="soft small">
      Due {{ student().dueAt | dateTime }}{{ student().extended ? ', with an extension' : '' }}.
      @if (wasDelayed()) {
        Their device says that Submit was pressed on {{ version.deviceTime | dateTime }} (unverified).
      }
    </p>
    <p class="soft small desk-only">Enter saves, or Ctrl+Enter from the feedback. Alt+↓ and Alt+↑ change student.</p>
  </div>
}
