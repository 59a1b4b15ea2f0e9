<app-page heading="Unsent work" narrow>
  @if (outbox.needsAttention().length) {
    <section class="sheet rows">
      <div class="sheet-head">
        <h2>Needs attention</h2>
        <span class="soft small">The server did not save these</span>
      </div>
      @for (entry of outbox.needsAttention(); track entry.id) {
        <article class="row" [attr.aria-label]="entry.label">
          <div class="grow stack tight">
            <p class="strong">{{ entry.label }}</p>
            <ul class="bad" [attr.tabindex]="entry.reasons.length > 3 ? 0 : null">
              @for (reason of entry.reasons; track $index) {
                <li>{{ reason }}</li>
              }
            </ul>
            @if (writingIn(entry); as writing) {
              <details>
                <summary>What you wrote</summary>
                <p class="prose">{{ writing }}</p>
              </details>
            }
            <p class="soft small">
              Made {{ entry.queuedAt | dateTime }}{{ entry.file ? ', with ' + entry.file.name : '' }}
            </p>
          </div>
          @if (entry.file) {
            <button type="button" class="button" (click)="saveFile(entry)">Save the file</button>
          }
          @if (entry.editLink; as link) {
            <a class="button" [routerLink]="formFor(link, entry.id)">Edit</a>
          }
          <button type="button" class="button danger" (click)="discard(entry)">Discard</button>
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
        <article class="row" [attr.aria-label]="entry.label">
          <div class="grow stack tight">
            <p class="strong">{{ entry.label }}</p>
            <p class="soft small">
              Made {{ entry.queuedAt | dateTime }}{{ entry.file ? ', with ' + entry.file.name : '' }}
            </p>
          </div>
          <button type="button" class="button danger" (click)="discard(entry)">Discard</button>
        </article>
      }
    </section>
    <p class="soft">
      These are saved on this device, and are sent by themselves {{ online() ? 'in a moment' : 'when you reconnect' }}.
    </p>
  } @else if (outbox.loaded() && !outbox.needsAttention().length) {
    <app-empty
      class="sheet"
      heading="Everything is sent"
      text="Work that you do without a connection waits here until the server has it."
    />
  }
</app-page>
