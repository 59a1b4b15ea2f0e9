import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { Router } from '@angular/router';
import { add } from 'ionicons/icons';
import { PATH_TO_HIRE, STAGE_LABELS, type Opening, type OpeningStatus } from '#models/hr/recruitment';
import { openingsApi } from '#models/hr/recruitment.api';
import { Outbox } from '../../../data/outbox';
import { query } from '../../../data/query';
import { Session } from '../../../services/accounts/session';
import { Formats } from '../../../services/formats';
import type { Action } from '../../shared/layout/action';
import { Attachment } from '../../shared/files/attachment';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { FileField } from '../../shared/files/file-field';
import { FileLink } from '../../shared/files/file-link';
import { FormDialog } from '../../shared/forms/form-dialog';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LinkedText } from '../../shared/layout/linked-text';
import { Page } from '../../shared/layout/page';
import { routeForm } from '../../shared/forms/route-form';
import { Stamp } from '../../shared/feedback/stamp';
import { State } from '../../shared/feedback/state';
import { StageBoard } from './board';
import { OpeningForm } from './opening-form';
import { StageStamp } from './stage-stamp';

@Component({
  selector: 'app-opening',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Field,
    FileField,
    FileLink,
    FormDialog,
    FORMAT_PIPES,
    LinkedText,
    OpeningForm,
    Page,
    StageBoard,
    StageStamp,
    Stamp,
    State,
  ],
  templateUrl: './opening.html',
  styles: `
    ol {
      display: flex;
      flex-wrap: wrap;

      gap: 8px 4px;
      margin: 0;
      padding: 0;
      list-style: none;
    }
    li {
      flex: 1 1 auto;
      padding-block-start: 4px;
      border-block-start: 4px solid var(--rule);
    }
    .reached {
      border-color: var(--accent);
    }
  `,
})
export class OpeningPage {
  readonly id = input.required<string>();

  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  private readonly router = inject(Router);
  private readonly editor = viewChild(OpeningForm);
  private readonly board = viewChild(StageBoard);
  private readonly queued = inject(Outbox).pending(openingsApi.apply);
  protected readonly isAdmin = inject(Session).can(['hr']);
  protected readonly opening = query(openingsApi.read, () => ({ id: this.id() }));
  private readonly unsent = computed(() => this.queued().filter(({ input }) => input.id === this.id()));
  protected readonly path = PATH_TO_HIRE;
  protected readonly labels = STAGE_LABELS;
  protected readonly cv = new Attachment();
  protected readonly form = routeForm(openingsApi.apply, {
    fields: { fileId: null as string | null, statement: '' },
    queue: () => ({ label: `Application for ${this.opening.data()?.title}` }),
    attachment: this.cv,
    done: 'Application sent',
  });

  protected readonly actions = computed<Action[]>(() => {
    const opening = this.opening.data();
    if (!opening) return [];
    const isOpen = opening.status === 'open';
    const apply: Action = {
      label: 'Apply',
      primary: !this.isAdmin,
      hidden: !isOpen || !!opening.application || this.unsent().length > 0,
      run: () => this.form.open({}, { id: opening.id }),
    };
    if (!this.isAdmin) return [apply];
    return [
      { label: 'Add an applicant', icon: add, primary: true, run: () => this.board()?.editor().add() },
      { label: 'Edit', run: () => this.editor()?.form.edit(opening) },
      {
        label: isOpen ? 'Close early' : 'Reopen',
        run: () => (isOpen ? this.setStatus(opening, 'closed') : this.reopen(opening)),
      },
      apply,
      { label: 'Delete', danger: true, hidden: !!opening.applicantCount, run: () => this.remove(opening) },
    ];
  });

  private reopen(opening: Opening): unknown {
    return opening.closesAt < this.formats.today() ? this.editor()?.reopen(opening) : this.setStatus(opening, 'open');
  }

  private setStatus({ id, title }: Opening, status: OpeningStatus): Promise<unknown> {
    const done = `${title} is ${status}`;
    return this.writer.write(openingsApi.update, { id, status }, { done, queue: { label: done } });
  }

  private async remove({ id, title }: Opening): Promise<void> {
    const confirm = { title: `Delete ${title}?`, action: 'Delete', danger: true };
    const options = { confirm, done: 'Opening deleted', queue: { label: `Delete ${title}` } };
    if (await this.writer.write(openingsApi.remove, { id }, options)) await this.router.navigate(['/openings']);
  }
}
