@let it = assignment.data();
<app-page
  narrow
  back="/assignments"
  [heading]="it?.title ?? 'Assignment'"
  [subheading]="it && it.courseCode + ' ' + it.courseTitle"
>
  @if (it) {
    <app-work-stamps pageStatus [work]="it" [unsent]="isUnsent()" />
  }
  <app-state [of]="assignment" />
  @if (it) {
    @let versions = it.versions ?? [];
    @let graded = versions[0]?.status === 'graded' ? versions[0] : undefined;
    <div class="sheet figures">
      <app-figure [label]="it.extended ? 'Due, with your extension' : 'Due'" [value]="it.dueAt | day: 'short'">
        {{ it.dueAt | time }}{{ formats.isAwayAt(it.dueAt) ? ' campus time' : '' }} · {{ it.dueAt | relative }}
      </app-figure>
      <app-figure label="Marks" [value]="graded?.marks | decimal">out of {{ it.maxMarks | decimal }}</app-figure>
    </div>

    @if (graded?.feedback; as feedback) {
      <section class="sheet stack snug">
        <h2>Feedback</h2>
        <app-linked-text [text]="feedback" />
      </section>
    }
    @if (it.brief) {
      <section class="sheet stack snug">
        <h2>Brief</h2>
        <app-linked-text [text]="it.brief" />
      </section>
    }

    @if (versions.length > 0 || waiting().length > 0) {
      <section class="sheet rows">
        <div class="sheet-head"><h2>Your submission</h2></div>
        @for (entry of waiting(); track entry.id) {
          <div class="row">
            <div class="grow stack snug">
              @if (entry.state === 'queued') {
                <p class="warn">
                  <strong>Not sent yet.</strong> It is saved on this device, and goes when you are connected and the app
                  is open. It counts from the time that it arrives.
                </p>
              } @else {
                <p class="strong">Received</p>
              }
              @if (entry.input.text; as text) {
                <app-linked-text [text]="text" />
              }
              @if (entry.file; as file) {
                <bdi class="soft">{{ file.name }}</bdi>
              }
            </div>
          </div>
        }
        @for (version of versions; track version.id) {
          <div class="row">
            <details class="grow" [open]="$first">
              <summary>
                <strong>Version {{ version.version }}</strong>
                <span class="soft"> · received {{ version.submittedAt | dateTime }} </span>
                @if (!$first) {
                  <app-stamp>Replaced</app-stamp>
                }
              </summary>
              @if (version.text; as text) {
                <app-linked-text [text]="text" />
              }
              @if (version.file; as file) {
                <app-file-link [file]="file" />
              }
            </details>
          </div>
        }
      </section>
    }

    <app-submit-form [assignment]="it" [hasSubmitted]="versions.length > 0 || waiting().length > 0" />
  }
</app-page>
