import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { Outbox } from '../../../data/outbox';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import { Figure } from '../../shared/layout/figure';
import { FileLink } from '../../shared/files/file-link';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LinkedText } from '../../shared/layout/linked-text';
import { Page } from '../../shared/layout/page';
import { Stamp } from '../../shared/feedback/stamp';
import { State } from '../../shared/feedback/state';
import { WorkStamps } from '../../shared/coursework/work-stamps';
import { ThreadList } from '../../shared/coursework/thread-list';
import { Brief, hasBrief } from './brief';
import { SubmitForm } from './submit-form';

/** An assignment as its student sees it. */
@Component({
  selector: 'app-own-assignment',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Brief, ThreadList, Figure, FileLink, FORMAT_PIPES, LinkedText, Page, Stamp, State, SubmitForm, WorkStamps],
  templateUrl: './own-assignment.html',
  styles: 'summary { padding-block: 8px; min-block-size: var(--target); } summary .soft { font-weight: 400; }',
})
export class OwnAssignmentPage {
  readonly id = input.required<string>();

  private readonly pending = inject(Outbox).pending(submissionsApi.submit);
  protected readonly hasBrief = hasBrief;
  protected readonly formats = inject(Formats);
  protected readonly assignment = query(assignmentsApi.read, () => ({ id: this.id() }));

  /** The newest first, until the server's answer shows them. */
  protected readonly waiting = computed(() => {
    const received = this.assignment.data()?.versions ?? [];
    return this.pending()
      .filter(
        ({ input }) => input.id === this.id() && !received.some(({ deviceTime }) => deviceTime === input.deviceTime),
      )
      .reverse();
  });
  protected readonly isUnsent = computed(() => this.waiting().some(({ state }) => state === 'queued'));
}
