import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { downloadOutline } from 'ionicons/icons';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { query } from '../../data/query';
import { Session } from '../../services/accounts/session';
import type { Action } from '../shared/layout/action';
import { injectDownload } from '../shared/files/download-button';
import { Empty } from '../shared/feedback/empty';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { IssuedDocuments } from '../shared/documents/issued-documents';
import { Page } from '../shared/layout/page';
import { QrCode } from '../shared/layout/qr-code';
import { State } from '../shared/feedback/state';
import { StatementView } from '../shared/documents/statement';

@Component({
  selector: 'app-hall-ticket',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, FORMAT_PIPES, IssuedDocuments, Page, QrCode, RouterLink, State, StatementView],
  template: `
    <app-page
      heading="Hall ticket"
      [back]="'/exams/' + id()"
      [subheading]="session.institution()?.name"
      [actions]="actions()"
    >
      @if (ticket.data(); as ticket) {
        <div class="ticket">
          <div class="sheet stack snug code">
            <app-qr-code label="Code that confirms this hall ticket" [value]="ticket.link" />
            <p class="soft small">
              Show this, with proof of who you are, at every paper. It opens without a connection. Issued
              {{ ticket.issuedAt | day }}.
            </p>
          </div>
          <app-statement [of]="ticket.statement" />
        </div>
        @if (session.can(['exams']) && studentId(); as studentId) {
          <app-issued-documents [studentId]="studentId" />
        }
      } @else if (ticket.error()?.status === 404) {
        <app-empty heading="No hall ticket" text="There is one once the exam form has been accepted.">
          <a class="button" [routerLink]="['/exams', id()]">Open the exam</a>
        </app-empty>
      } @else {
        <app-state [of]="ticket" />
      }
    </app-page>
  `,
  styles: `
    .ticket {
      display: flex;
      flex-wrap: wrap;
      align-items: start;
      gap: 16px 24px;
    }
    .code {
      flex: 1 1 14rem;
      align-items: center;
      text-align: center;
    }
    app-statement {
      flex: 100 1 24rem;
    }
  `,
})
export class HallTicketPage {
  readonly id = input.required<string>();
  /** For an administrator. */
  readonly studentId = input<string>();

  private readonly download = injectDownload();
  private readonly request = computed(() => ({ id: this.id(), studentId: this.studentId() }));
  protected readonly session = inject(Session);
  protected readonly ticket = query(examFormsApi.ticket, this.request);
  protected readonly actions = computed<Action[]>(() => [
    {
      label: 'Download PDF',
      icon: downloadOutline,
      primary: true,
      hidden: !this.ticket.data(),
      run: () => this.download(examFormsApi.ticketPdf, this.request()),
    },
  ]);
}
