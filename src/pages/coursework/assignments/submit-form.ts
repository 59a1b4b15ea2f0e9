import { ChangeDetectionStrategy, Component, computed, effect, inject, input, signal, untracked } from '@angular/core';
import { isLate, type Assignment } from '#models/coursework/assignment';
import { submissionsApi } from '#models/coursework/assignments.api';
import { Clock } from '../../../data/clock';
import { Drafts } from '../../../data/drafts';
import { Outbox, type SendOptions } from '../../../data/outbox';
import { Attachment } from '../../shared/files/attachment';
import { Field } from '../../shared/forms/field';
import { FileField } from '../../shared/files/file-field';
import { RouteFormView } from '../../shared/forms/form';
import { Notice } from '../../shared/feedback/notice';
import { routeForm } from '../../shared/forms/route-form';
import { UnsavedWork } from '../../shared/forms/unsaved-work';
import { urlParam } from '../../shared/lists/url-params';

@Component({
  selector: 'app-submit-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FileField, Notice, RouteFormView],
  template: `
    @if (isShown()) {
      <section class="sheet stack">
        <h2>{{ hasSubmitted() ? 'A new version' : 'Submit your work' }}</h2>
        @if (isGraded()) {
          <app-notice tone="warn">Your work has been graded, so a new version cannot be submitted.</app-notice>
        } @else if (isPastDue()) {
          <app-notice tone="warn"
            >The due time has passed. You can still submit, and it will be marked late.</app-notice
          >
        }
        <form action="Submit" [appForm]="form">
          <app-field
            name="text"
            label="Your answer"
            type="multiline"
            hint="Write here, attach a file, or both."
            [rows]="6"
          />
          <app-file-field name="fileId" label="File" [current]="newest()?.file" [attachment]="attachment" />
          @if (hasSubmitted()) {
            <button formActions type="button" class="button plain" (click)="cancel()">Cancel</button>
          }
        </form>
      </section>
    } @else if (!isGraded()) {
      <div class="cluster">
        <button type="button" class="button" (click)="revise()">Submit a new version</button>
        <span class="soft small">You can do this until it is graded.</span>
      </div>
    }
  `,
})
export class SubmitForm {
  readonly assignment = input.required<Assignment>();
  readonly hasSubmitted = input.required<boolean>();

  private readonly clock = inject(Clock);
  private readonly drafts = inject(Drafts);
  private readonly outbox = inject(Outbox);
  private readonly unsavedWork = inject(UnsavedWork);
  private readonly entry = urlParam('entry');
  private readonly refused = computed(() => this.outbox.refused(submissionsApi.submit, this.entry()), {
    equal: (a, b) => a?.id === b?.id,
  });
  private readonly isRevising = signal(false);
  private readonly draftKey = computed(() => `submission.${this.assignment().id}`);
  private readonly hasLookedForDraft = signal(false);

  protected readonly attachment = new Attachment();
  protected readonly newest = computed(() => this.assignment().versions?.[0]);
  protected readonly isGraded = computed(() => this.newest()?.status === 'graded');
  protected readonly form = routeForm(submissionsApi.submit, {
    fields: { text: '', fileId: null as string | null },
    input: (value) => ({ ...value, id: this.assignment().id, deviceTime: new Date().toISOString() }),
    queue: (): SendOptions<typeof submissionsApi.submit> => ({
      label: `Submission: ${this.assignment().title}`,
      attach: this.attachment.unsent(),
      editLink: `/assignments/${this.assignment().id}`,
      replaces: this.refused()?.id,
    }),
    done: ({ late }) => (late ? 'Submitted after the due time' : 'Submitted on time'),
    after: (): void => this.close(),
    queued: (): void => this.close(),
  });
  // What has been typed stays on screen, even if a grade or another device's version arrives meanwhile.
  protected readonly isShown = computed(() => !this.hasSubmitted() || this.isRevising() || this.form.dirty());

  constructor() {
    effect(() => {
      const refused = this.refused();
      if (!refused) return;
      untracked(() => this.revise({ text: refused.input.text, fileId: refused.file ? null : refused.input.fileId }));
      if (refused.file) void this.outbox.fileOf(refused).then((file) => this.attachment.choose(file));
    });
    effect(() => {
      const key = this.draftKey();
      untracked(() => void this.restoreDraft(key));
    });
    effect(() => {
      // While it is being sent, the outbox holds it.
      const text = this.form.dirty() && !this.form.busy() ? this.form.value().text : '';
      if (this.hasLookedForDraft()) void this.drafts.keep(this.draftKey(), text || undefined);
    });
  }

  protected isPastDue(): boolean {
    return isLate(this.clock.now(), this.assignment().dueAt);
  }

  protected revise(from: object | undefined = this.newest()): void {
    this.form.reset(from);
    this.isRevising.set(true);
  }

  protected async cancel(): Promise<void> {
    if (await this.unsavedWork.mayDiscard([this.form])) this.close();
  }

  private async restoreDraft(key: string): Promise<void> {
    const text = await this.drafts.read<string>(key);
    if (text && !this.form.dirty() && !this.refused()) {
      if (this.hasSubmitted()) this.revise();
      this.form.patch({ text });
    }
    this.hasLookedForDraft.set(true);
  }

  private close(): void {
    this.form.reset();
    this.isRevising.set(false);
  }
}
