import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { DOCUMENT_TITLES, type Standing } from '#models/documents/document';
import { documentsApi } from '#models/documents/documents.api';
import type { Action } from '../layout/action';
import { Feedback } from '../feedback/feedback';
import { Writer } from '../feedback/writer';
import { FORMAT_PIPES } from '../layout/format-pipes';
import { LIST, type ItemOf } from '../lists/list';
import { Stamp } from '../feedback/stamp';
import type { Tone } from '../feedback/tone';

type Issued = ItemOf<typeof documentsApi.list>;

const STAMPS: Record<Standing, { label: string; tone: Tone }> = {
  valid: { label: 'Valid', tone: 'good' },
  superseded: { label: 'Superseded', tone: 'neutral' },
  revoked: { label: 'Revoked', tone: 'bad' },
};

/** For administrators: a student's hall tickets and transcripts, each of which can be revoked. */
@Component({
  selector: 'app-issued-documents',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, LIST, Stamp],
  host: { class: 'stack snug no-print' },
  template: `
    <h2>Documents issued</h2>
    <app-list
      #list
      noun="document"
      prefix="documents-"
      emptyText="A hall ticket or a transcript is listed here once it has been opened."
      [route]="api.list"
      [input]="{ studentId: studentId() }"
      [searchable]="false"
      [nameOf]="nameOf"
      [actions]="actions"
    >
      <ng-template appColumn="Document" [of]="list" let-document>{{ nameOf(document) }}</ng-template>
      <ng-template appColumn="Serial number" [of]="list" let-document>{{ document.serial }}</ng-template>
      <ng-template appColumn="Issued" [of]="list" labelled let-document>{{ document.issuedAt | dateTime }}</ng-template>
      <ng-template appColumn="Status" kind="end" [of]="list" let-document>
        <app-stamp [tone]="stamps[document.standing].tone">{{ stamps[document.standing].label }}</app-stamp>
      </ng-template>
    </app-list>
  `,
})
export class IssuedDocuments {
  readonly studentId = input.required<string>();

  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  protected readonly api = documentsApi;
  protected readonly stamps = STAMPS;
  protected readonly nameOf = ({ kind, examName }: Issued): string =>
    DOCUMENT_TITLES[kind] + (examName ? ` for ${examName}` : '');
  protected readonly actions = (document: Issued): Action[] => [
    { label: 'Revoke', danger: true, hidden: document.standing === 'revoked', run: () => this.revoke(document) },
  ];

  private async revoke(document: Issued): Promise<void> {
    const title = DOCUMENT_TITLES[document.kind].toLowerCase();
    const reason = await this.feedback.askReason({
      title: `Revoke this ${title}?`,
      message: `Every copy of it will be shown as revoked when its code is scanned. The student can get a new one, with a new code.${document.kind === 'hall-ticket' ? ' To bar them from the exam, reject their form.' : ''}`,
      action: 'Revoke',
      danger: true,
    });
    if (!reason) return;
    await this.writer.write(
      documentsApi.revoke,
      { id: document.id, reason },
      { done: 'Revoked', queue: { label: `Revoke a ${title}` } },
    );
  }
}
