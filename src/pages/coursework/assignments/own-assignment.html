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
    @let graded = it.versions?.[0]?.status === 'graded' ? it.versions?.[0] : undefined;
    @let versions = graded?.direct ? [] : (it.versions ?? []);
    <div class="sheet figures">
      <app-figure [label]="it.extended ? 'Due, with your extension' : 'Due'" [value]="it.dueAt | day: 'short'">
        {{ it.dueAt | time }}{{ formats.isAwayAt(it.dueAt) ? ' campus time' : '' }} · {{ it.dueAt | relative }}
      </app-figure>
      <app-figure label="Marks" [value]="graded?.marks | decimal"
        >out of {{ it.maxMarks | decimal }}{{ it.practice ? ', for practice' : '' }}</app-figure
      >
    </div>

    @if (graded && (graded.feedback || graded.feedbackFile || graded.rubric.length > 0)) {
      <section class="sheet stack snug">
        <h2>Feedback</h2>
        @for (criterion of graded.rubric; track $index) {
          <div class="cluster between">
            <span class="grow">{{ criterion.name }}</span>
            <span class="number"
              ><strong>{{ criterion.marks | decimal }}</strong> / {{ criterion.outOf | decimal }}</span
            >
          </div>
        }
        @if (graded.feedback) {
          <app-linked-text [text]="graded.feedback" />
        }
        @if (graded.feedbackFile; as file) {
          <app-file-link [file]="file" />
        }
      </section>
    }
    @if (hasBrief(it)) {
      <section class="sheet stack snug">
        <h2>Brief</h2>
        <app-brief [assignment]="it" />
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
              @for (file of entry.files?.list ?? (entry.file ? [entry.file] : []); track $index) {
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
                <span class="soft"> · received {{ version.receivedAt | dateTime }} </span>
                @if (!$first) {
                  <app-stamp>Replaced</app-stamp>
                }
              </summary>
              @if (version.text; as text) {
                <app-linked-text [text]="text" />
              }
              @for (file of version.files; track file.id) {
                <div><app-file-link [file]="file" /></div>
              }
            </details>
          </div>
        }
      </section>
    }

    <app-submit-form
      [assignment]="it"
      [waiting]="waiting()[0]"
      [hasSubmitted]="!!graded || versions.length > 0 || waiting().length > 0"
    />

    <section class="stack snug">
      <h2>Questions</h2>
      <app-thread-list [courseId]="it.courseId" [assignmentId]="it.id" />
    </section>
  }
</app-page>
