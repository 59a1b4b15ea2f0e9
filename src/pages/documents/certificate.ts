import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { downloadOutline } from 'ionicons/icons';
import { certificatesApi } from '#models/documents/certificates.api';
import { DOCUMENT_TITLES } from '#models/documents/document';
import { query } from '../../data/query';
import { Session } from '../../services/accounts/session';
import { CertificateDesk } from '../shared/documents/certificate-desk';
import { StatementView } from '../shared/documents/statement';
import { Notice } from '../shared/feedback/notice';
import { State } from '../shared/feedback/state';
import { injectDownload } from '../shared/files/download-button';
import type { Action } from '../shared/layout/action';
import { Copyable } from '../shared/layout/copyable';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { QrCode } from '../shared/layout/qr-code';
import { CertificateStamp } from './certificate-stamp';

@Component({
  selector: 'app-certificate',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CertificateStamp, Copyable, FORMAT_PIPES, Notice, Page, QrCode, State, StatementView],
  template: `
    @let it = certificate.data();
    <app-page
      back="/certificates"
      narrow
      [heading]="it ? titles[it.kind] : 'Certificate'"
      [subheading]="it?.serial ?? undefined"
      [actions]="actions()"
    >
      @if (it) {
        <app-certificate-stamp pageStatus [status]="it.status" />
      }
      <app-state [of]="certificate" />
      @if (it) {
        @if (it.answer) {
          <app-notice tone="bad" heading="The reason given">{{ it.answer }}</app-notice>
        } @else if (it.document && it.document.standing !== 'valid') {
          <app-notice tone="warn" heading="It no longer holds"
            >The record has changed since it was issued, so a new one is needed.</app-notice
          >
        }
        @if (it.document?.standing === 'valid' && it.document; as document) {
          <section class="sheet stack">
            <app-statement [of]="document.statement" />
            <app-qr-code label="The code that confirms it" [value]="document.link" />
            <app-copyable label="Link that confirms it" [value]="document.link" />
          </section>
        } @else {
          <dl class="sheet facts">
            <dt>Student</dt>
            <dd>{{ it.studentName }} {{ it.studentNo }}</dd>
            <dt>Asked</dt>
            <dd>{{ it.requestedAt | dateTime }}</dd>
            <dt>Purpose</dt>
            <dd>{{ it.purpose ?? '–' }}</dd>
          </dl>
        }
      }
    </app-page>
  `,
  styles: `
    app-qr-code {
      align-self: center;
      inline-size: min(12rem, 100%);
    }
  `,
})
export class CertificatePage {
  readonly id = input.required<string>();

  private readonly desk = inject(CertificateDesk);
  private readonly download = injectDownload();
  private readonly isOffice = inject(Session).can(certificatesApi.approve);
  protected readonly certificate = query(certificatesApi.read, () => ({ id: this.id() }));
  protected readonly titles = DOCUMENT_TITLES;

  protected readonly actions = computed((): Action[] => {
    const certificate = this.certificate.data();
    if (!certificate) return [];
    const { id, status, document } = certificate;
    return [
      {
        label: status === 'issued' ? 'Revoke' : 'Refuse',
        danger: true,
        hidden: !this.isOffice || !['requested', 'issued'].includes(status),
        run: () => this.desk.refuse([certificate]),
      },
      {
        label: 'Issue',
        primary: true,
        hidden: !this.isOffice || status !== 'requested',
        run: () => this.desk.approve([certificate]),
      },
      {
        label: 'Download',
        icon: downloadOutline,
        primary: true,
        hidden: document?.standing !== 'valid',
        run: () => this.download(certificatesApi.pdf, { id }),
      },
    ];
  });
}
