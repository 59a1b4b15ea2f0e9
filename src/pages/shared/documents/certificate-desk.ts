import { inject, Injectable } from '@angular/core';
import { idsOf } from '#models/base/ids';
import { counted } from '#models/base/plural';
import {
  CARDS_A_BATCH,
  certificatesApi,
  type Certificate,
  type IssueOutcome,
} from '#models/documents/certificates.api';
import { CERTIFICATE_KINDS, DOCUMENT_TITLES } from '#models/documents/document';
import { Downloads } from '../../../services/files/downloads';
import { Feedback } from '../feedback/feedback';
import { Writer } from '../feedback/writer';
import type { Option } from '../forms/field-types';

export const CERTIFICATE_OPTIONS: Option[] = CERTIFICATE_KINDS.map((kind) => ({
  value: kind,
  label: DOCUMENT_TITLES[kind],
}));

export function describeIssue({ issued, leftOut }: IssueOutcome): string {
  const [first] = leftOut;
  return first
    ? `${issued} issued, and ${leftOut.length} left out. ${first.name}: ${first.reason}`
    : `${issued} issued`;
}

/** What the office does with certificates and ID cards, from any screen. */
@Injectable({ providedIn: 'root' })
export class CertificateDesk {
  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly downloads = inject(Downloads);

  approve(requests: Certificate[]): Promise<unknown> {
    return this.writer.write(certificatesApi.approve, { ids: idsOf(requests) }, { done: describeIssue });
  }

  async refuse(all: Certificate[]): Promise<unknown> {
    const issued = all.filter(({ status }) => status === 'issued').length;
    const question =
      issued > 0
        ? {
            title: `Revoke ${counted(issued, 'document')}?`,
            message: 'Their codes will no longer confirm them. Any that wait are refused.',
            action: 'Revoke',
          }
        : {
            title: `Refuse ${counted(all.length, 'request')}?`,
            message: 'The student reads the reason.',
            action: 'Refuse',
          };
    const reason = await this.feedback.askReason({ ...question, danger: true });
    return reason
      ? this.writer.write(
          certificatesApi.refuse,
          { ids: idsOf(all), reason },
          { done: issued > 0 ? 'Revoked' : 'Refused' },
        )
      : undefined;
  }

  /** One file for each batch. */
  printCards(studentIds: string[]): Promise<unknown> {
    const confirm = {
      title: `Print ${counted(studentIds.length, 'ID card')}?`,
      message:
        'Whoever has no card that still holds is issued one. Those who have left are passed over. Print at full size: ten fit on an A4 sheet.',
      action: 'Make the sheets',
    };
    return this.feedback.run(
      async () => {
        for (let first = 0; first < studentIds.length; first += CARDS_A_BATCH)
          await this.downloads.share(certificatesApi.cards, {
            studentIds: studentIds.slice(first, first + CARDS_A_BATCH),
          });
        return true;
      },
      { confirm },
    );
  }
}
