<app-page heading="Unsent work" narrow>
  @if (outbox.needsAttention().length) {
    <section class="sheet rows">
      <div class="sheet-head">
        <h2>Needs attention</h2>
        <span class="soft small">The server did not save these</span>
      </div>
      @for (entry of outbox.needsAttention(); track entry.id) {
        @let names = fileNamesIn(entry);
        <article class="row" [attr.aria-label]="entry.label">
          <div class="grow stack tight">
            <p class="strong">{{ entry.label }}</p>
            <ul class="bad" [attr.tabindex]="entry.reasons.length > 3 ? 0 : null">
              @for (reason of entry.reasons; track $index) {
                <li>{{ reason }}</li>
              }
            </ul>
            @let entered = enteredIn(entry);
            @if (entered.length > 0) {
              <details>
                <summary>What you entered</summary>
                <dl class="facts">
                  @for (part of entered; track $index) {
                    <dt>{{ part.label }}</dt>
                    <dd>{{ part.text }}</dd>
                  }
                </dl>
              </details>
            }
            <p class="soft small">
              Made {{ entry.queuedAt | dateTime }}{{ names.length ? ', with ' + names.join(', ') : '' }}
            </p>
          </div>
          @for (name of names; track $index) {
            <button type="button" class="button" (click)="saveFile(entry, $index)">
              {{ names.length > 1 ? 'Save ' + name : 'Save the file' }}
            </button>
          }
          @if (entry.editLink; as link) {
            <a class="button" [routerLink]="formFor(link, entry.id)">Edit</a>
          }
          <button type="button" class="button" (click)="retry(entry)">Try again</button>
          <button type="button" class="button danger" (click)="discard(entry)">Discard</button>
        </article>
      }
    </section>
  }

  @if (drafts.listed().length) {
    <section class="sheet rows">
      <div class="sheet-head">
        <h2>Not saved yet</h2>
        <span class="soft small">Open each one, and save it</span>
      </div>
      @for (draft of drafts.listed(); track draft.key) {
        <article class="row" [attr.aria-label]="draft.label">
          <p class="grow strong">{{ draft.label }}</p>
          <a class="button" [routerLink]="linkTo(draft)">Open</a>
          <button type="button" class="button danger" (click)="discard(draft)">Discard</button>
        </article>
      }
    </section>
  }

  @if (outbox.unsent().length) {
    <section class="sheet rows">
      <div class="sheet-head">
        <h2>Waiting to be sent</h2>
        <button type="button" class="button plain" [attr.aria-busy]="sending()" (click)="sendNow()">Try now</button>
      </div>
      @for (entry of outbox.unsent(); track entry.id) {
        @let names = fileNamesIn(entry);
        <article class="row" [attr.aria-label]="entry.label">
          <div class="grow stack tight">
            <p class="strong">{{ entry.label }}</p>
            <p class="soft small">
              Made {{ entry.queuedAt | dateTime }}{{ names.length ? ', with ' + names.join(', ') : '' }}
            </p>
          </div>
          <button type="button" class="button danger" (click)="discard(entry)">Discard</button>
        </article>
      }
    </section>
    <p class="soft">
      These are saved on this device, and are sent by themselves {{ online() ? 'in a moment' : 'when you reconnect' }}.
    </p>
  } @else if (outbox.loaded() && !outbox.needsAttention().length && !drafts.listed().length) {
    <app-empty
      class="sheet"
      heading="Everything is sent"
      text="Work that you do without a connection waits here until the server has it."
    />
  }
</app-page>
