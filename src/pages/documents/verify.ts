import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { DOCUMENT_TITLES, type Standing } from '#models/documents/document';
import { documentsApi } from '#models/documents/documents.api';
import { query } from '../../data/query';
import { Notice } from '../shared/feedback/notice';
import { PublicPage } from '../shared/layout/public-page';
import { State } from '../shared/feedback/state';
import { StatementView } from '../shared/documents/statement';
import type { Tone } from '../shared/feedback/tone';

const VERDICTS: Record<Standing, { tone: Tone; heading: string; advice: string }> = {
  valid: {
    tone: 'good',
    heading: 'Genuine and current',
    advice: 'Check that the copy before you says the same as this page.',
  },
  superseded: {
    tone: 'warn',
    heading: 'Superseded',
    advice: 'The record has changed since. Ask its holder for the current one.',
  },
  revoked: { tone: 'bad', heading: 'Revoked', advice: 'It has been withdrawn. Do not accept it.' },
};

@Component({
  selector: 'app-verify',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Notice, PublicPage, State, StatementView],
  template: `
    <!-- It has no control, and must still scroll by keyboard. -->
    <app-public-page tabindex="0" [heading]="verdict()?.title ?? 'Document check'">
      @if (verdict(); as verdict) {
        <app-notice [tone]="verdict.tone" [heading]="verdict.heading">
          {{ verdict.institution }} issued this on {{ verdict.issuedOn
          }}{{ verdict.serial ? ', as ' + verdict.serial : '' }}. {{ verdict.advice }}
        </app-notice>
        @if (verdict.statement) {
          <app-statement [of]="verdict.statement" />
        }
      } @else if (isUnknown()) {
        <app-notice tone="bad" heading="Not recognised">
          No document has this code. Scan it again, and if this page comes back, do not accept the document.
        </app-notice>
      } @else {
        <app-state [of]="check" />
      }
    </app-public-page>
  `,
})
export class VerifyPage {
  readonly token = input.required<string>();

  protected readonly check = query(documentsApi.verify, () => ({ token: this.token() }));
  protected readonly isUnknown = computed(() => [404, 422].includes(this.check.error()?.status ?? 0));
  protected readonly verdict = computed(() => {
    const document = this.check.data();
    if (!document) return undefined;
    // A visitor has no session to give the campus's zone.
    const issuedOn = new Date(document.issuedAt).toLocaleDateString(undefined, {
      dateStyle: 'long',
      timeZone: document.timeZone,
    });
    return { ...document, ...VERDICTS[document.standing], title: DOCUMENT_TITLES[document.kind], issuedOn };
  });
}
