import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import type { Input } from '#models/base/contract';
import { counted } from '#models/base/plural';
import { conflict } from '#models/base/refusal';
import { termsApi } from '#models/courses/terms.api';
import { storageApi, type SpaceUser } from '#models/operations/storage.api';
import { Api } from '../../data/api';
import { query } from '../../data/query';
import { Session } from '../../services/accounts/session';
import { Formats } from '../../services/formats';
import { Feedback } from '../shared/feedback/feedback';
import { Stamp } from '../shared/feedback/stamp';
import { Writer } from '../shared/feedback/writer';
import { Field } from '../shared/forms/field';
import { namedOptions } from '../shared/forms/field-types';
import { FormDialog } from '../shared/forms/form-dialog';
import { routeForm } from '../shared/forms/route-form';
import type { Action } from '../shared/layout/action';
import { Figure } from '../shared/layout/figure';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { LIST } from '../shared/lists/list';

type Scope = Input<typeof storageApi.free>;

const MB = 2 ** 20;
const NEARLY_FULL = 0.9;
const LOSSES = {
  replaced: 'These are the files of submissions that a newer version has replaced. The newest versions stay.',
  student: 'These are the files of submissions that they have since replaced, and uploads that they never handed in.',
  term: 'These are all the files that were handed in that term. Text, marks and feedback stay.',
};

@Component({
  selector: 'app-storage',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, Figure, FORMAT_PIPES, FormDialog, LIST, Page, Stamp],
  template: `
    <app-page heading="Storage" [actions]="actions">
      <app-list
        #list
        noun="person"
        plural="people"
        emptyHeading="Nothing has been uploaded"
        emptyText="Those who upload the most will be listed first."
        [route]="api.list"
        [actions]="rowActions"
      >
        @if (list.reply(); as reply) {
          <div class="sheet figures">
            <app-figure label="All uploads" [value]="reply.usedBytes | bytes" />
            <app-figure label="Student allowance" [value]="reply.usualBytes | bytes" />
          </div>
        }
        <ng-template appColumn="Name" [of]="list" let-person>{{ person.name }}</ng-template>
        <ng-template appColumn="Number" [of]="list" let-person>{{
          person.role === 'student' ? person.studentNo : 'Staff'
        }}</ng-template>
        <ng-template appColumn="Files" kind="desk-number" [of]="list" let-person>{{
          person.files | decimal
        }}</ng-template>
        <ng-template appColumn="Used" kind="number" [of]="list" let-person>
          @if (isNearlyFull(person)) {
            <app-stamp tone="warn">Nearly full</app-stamp>&ngsp;
          }
          {{ person.usedBytes | bytes }}
        </ng-template>
        <ng-template appColumn="Allowed" kind="desk-number" [of]="list" let-person>
          {{ person.allowedBytes === null ? 'No limit' : (person.allowedBytes | bytes) }}
        </ng-template>
      </app-list>

      <app-form-dialog heading="Change allowance" action="Save" [form]="allowance">
        <app-field
          name="megabytes"
          type="number"
          label="Megabytes"
          optional
          hint="Leave it empty for the usual allowance."
        />
      </app-form-dialog>
      <app-form-dialog heading="Remove a term's work" action="Count the files" [form]="oldTerm">
        <app-field
          name="termId"
          type="select"
          label="Term"
          [options]="endedTerms()"
          hint="Only terms that have ended."
        />
      </app-form-dialog>
    </app-page>
  `,
})
export class StoragePage {
  private readonly client = inject(Api);
  private readonly feedback = inject(Feedback);
  private readonly formats = inject(Formats);
  private readonly writer = inject(Writer);
  private readonly mayFree = inject(Session).can(storageApi.free);
  private readonly terms = query(termsApi.list, () => (this.mayFree ? {} : undefined));

  protected readonly api = storageApi;
  protected readonly endedTerms = computed(() =>
    namedOptions((this.terms.data()?.items ?? []).filter(({ end }) => end < this.formats.today())),
  );
  protected readonly allowance = routeForm(storageApi.setAllowance, {
    fields: { megabytes: null as number | null },
    done: 'Allowance saved',
  });
  protected readonly oldTerm = routeForm(storageApi.free, {
    fields: { termId: '' },
    check: ({ termId }) => (termId ? undefined : { termId: 'Choose a term.' }),
    after: (): void => void this.free({ termId: this.oldTerm.value().termId }, LOSSES.term),
    askBeforeLeaving: false,
  });

  protected readonly actions: Action[] = [
    { label: 'Remove replaced files', primary: true, hidden: !this.mayFree, run: () => this.free({}, LOSSES.replaced) },
    { label: "Remove a term's work", hidden: !this.mayFree, run: () => this.oldTerm.open() },
  ];
  protected readonly rowActions = ({ id, allowedBytes }: SpaceUser): Action[] =>
    this.mayFree && allowedBytes !== null
      ? [
          { label: 'Change allowance', run: () => this.allowance.open({ megabytes: allowedBytes / MB }, { id }) },
          { label: 'Free their space', danger: true, run: () => this.free({ studentId: id }, LOSSES.student) },
        ]
      : [];

  protected isNearlyFull({ usedBytes, allowedBytes }: SpaceUser): boolean {
    return allowedBytes !== null && usedBytes >= NEARLY_FULL * allowedBytes;
  }

  private async free(scope: Scope, message: string): Promise<void> {
    const found = await this.feedback.run(async () => {
      const counts = await this.client.call(storageApi.free, scope);
      if (counts.files === 0) throw conflict('nothing_to_free', 'There are no such files to remove.');
      return counts;
    });
    if (!found) return;
    const title = `Remove ${counted(found.files, 'file')} for good, to free ${this.formats.bytes(found.bytes)}?`;
    await this.writer.write(
      storageApi.free,
      { ...scope, apply: true },
      {
        confirm: { title, message, action: 'Remove', danger: true },
        done: ({ files }) => `Removed ${counted(files, 'file')}`,
      },
    );
  }
}
