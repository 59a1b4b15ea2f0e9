import { ChangeDetectionStrategy, Component, computed, effect, inject, input, signal, untracked } from '@angular/core';
import { isLate, MOST_FILES, type Assignment } from '#models/coursework/assignment';
import { submissionsApi } from '#models/coursework/assignments.api';
import type { StoredFile } from '#models/files/files.api';
import { Clock } from '../../../data/clock';
import { Drafts } from '../../../data/drafts';
import { Outbox, type Pending, type SendOptions } from '../../../data/outbox';
import { ChosenFiles } from '../../shared/files/chosen-files';
import { Field } from '../../shared/forms/field';
import { FilesField } from '../../shared/files/files-field';
import { RouteFormView } from '../../shared/forms/form';
import { Notice } from '../../shared/feedback/notice';
import { routeForm } from '../../shared/forms/route-form';
import { UnsavedWork } from '../../shared/forms/unsaved-work';
import { urlParam } from '../../shared/lists/url-params';

@Component({
  selector: 'app-submit-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FilesField, Notice, RouteFormView],
  template: `
    @if (isShown()) {
      <section class="sheet stack">
        <h2>{{ hasSubmitted() ? 'A new version' : 'Submit your work' }}</h2>
        @if (isGraded()) {
          <app-notice tone="warn">Your work has been graded, so a new version cannot be submitted.</app-notice>
        } @else if (assignment().excused) {
          <app-notice>You are excused from this, and it does not count.</app-notice>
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
            hint="Write here, attach files, or both."
            [rows]="6"
          />
          <app-files-field name="fileIds" label="Files" photos [most]="mostFiles" [list]="chosen" />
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
  /** The newest version that the server's answer does not show yet. It will be the one that counts. */
  readonly waiting = input<Pending<typeof submissionsApi.submit>>();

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

  protected readonly chosen = new ChosenFiles();
  protected readonly mostFiles = MOST_FILES;
  protected readonly newest = computed(() => this.assignment().versions?.[0]);
  protected readonly isGraded = computed(() => this.newest()?.status === 'graded');
  protected readonly form = routeForm(submissionsApi.submit, {
    fields: { text: '', fileIds: [] as string[] },
    input: (value) => ({ ...value, id: this.assignment().id, deviceTime: new Date().toISOString() }),
    queue: ({ fileIds }): SendOptions<typeof submissionsApi.submit> => ({
      label: `Submission: ${this.assignment().title}`,
      attachAll: { field: 'fileIds', files: this.chosen.of(fileIds) },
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
      if (refused) untracked(() => void this.correct(refused));
    });
    effect(() => {
      const key = this.draftKey();
      untracked(() => void this.restoreDraft(key));
    });
    effect(() => {
      // While it is being sent, the outbox holds it.
      const text = this.form.dirty() && !this.form.busy() ? this.form.value().text : '';
      const { id, title } = this.assignment();
      const about = { label: `Your answer to ${title}`, link: `/assignments/${id}`, tags: submissionsApi.submit.tags };
      if (this.hasLookedForDraft()) void this.drafts.keep(this.draftKey(), text || undefined, about);
    });
  }

  protected isPastDue(): boolean {
    return isLate(this.clock.now(), this.assignment().dueAt);
  }

  protected async revise(): Promise<void> {
    const waiting = this.waiting();
    if (waiting) await this.correct(waiting);
    else this.startFrom(this.newest()?.text, this.newest()?.files ?? []);
  }

  private startFrom(text: string | null | undefined, files: (File | StoredFile)[]): void {
    this.form.reset({ text, fileIds: files.map((file) => this.chosen.add(file)) });
    this.isRevising.set(true);
  }

  private async correct(entry: Pending<typeof submissionsApi.submit>): Promise<void> {
    const { text, fileId } = entry.input;
    // An entry that 1.0.0 queued has a single file, on the device or already uploaded.
    const single =
      (await this.outbox.fileOf(entry)) ??
      (fileId ? { id: fileId, name: 'Your file', mimeType: '', sizeBytes: 0 } : undefined);
    this.startFrom(text ?? null, single ? [single] : await this.outbox.filesOf(entry));
  }

  protected async cancel(): Promise<void> {
    if (await this.unsavedWork.mayDiscard([this.form])) this.close();
  }

  private async restoreDraft(key: string): Promise<void> {
    const text = await this.drafts.read<string>(key);
    if (text && !this.form.dirty() && !this.refused()) {
      if (this.hasSubmitted()) await this.revise();
      this.form.patch({ text });
    }
    this.hasLookedForDraft.set(true);
  }

  private close(): void {
    this.form.reset();
    this.isRevising.set(false);
  }
}
