import { ChangeDetectionStrategy, Component, computed, inject, signal, viewChild } from '@angular/core';
import { ABSENCE_STATUS_LABELS, type AbsenceRequest } from '#models/attendance/absence';
import { absencesApi } from '#models/attendance/absences.api';
import { query } from '../../../data/query';
import { Session } from '../../../services/accounts/session';
import { Formats } from '../../../services/formats';
import { Feedback } from '../../shared/feedback/feedback';
import { State } from '../../shared/feedback/state';
import { Writer } from '../../shared/feedback/writer';
import { FileLink } from '../../shared/files/file-link';
import { optionsOf } from '../../shared/forms/field-types';
import type { Action } from '../../shared/layout/action';
import { ActionButton } from '../../shared/layout/action-button';
import { Dialog } from '../../shared/layout/dialog';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { LIST, type Filter } from '../../shared/lists/list';
import { AbsenceStamp } from './absence-stamp';
import { AbsenceConsequences } from './consequences';
import { TeamAbsenceForm } from './team-form';

@Component({
  selector: 'app-absence-office',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AbsenceConsequences,
    AbsenceStamp,
    ActionButton,
    Dialog,
    FileLink,
    FORMAT_PIPES,
    LIST,
    Page,
    State,
    TeamAbsenceForm,
  ],
  templateUrl: './absence-office.html',
})
export class AbsenceOfficePage {
  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  private readonly team = viewChild(TeamAbsenceForm);
  protected readonly mayGrant = inject(Session).can(absencesApi.grant);
  protected readonly route = absencesApi.list;
  protected readonly filters: Filter[] = [
    { name: 'status', label: 'Status', options: optionsOf(ABSENCE_STATUS_LABELS) },
  ];
  protected readonly actions: Action[] = [
    { label: 'Excuse a team', hidden: !this.mayGrant, run: () => this.team()?.form.open() },
  ];

  protected readonly shown = signal<AbsenceRequest | undefined>(undefined);
  protected readonly isOpen = signal(false);
  protected readonly preview = query(absencesApi.preview, () => {
    const absence = this.shown();
    return this.isOpen() && absence?.status === 'pending' ? { id: absence.id } : undefined;
  });
  /** While the next request's preview loads, the query still holds the last one's. */
  protected readonly consequences = computed(() => (this.preview.loading() ? undefined : this.preview.data()));

  protected readonly decisions = computed((): Action[] => {
    const absence = this.shown();
    if (absence?.status === 'approved')
      return [{ label: 'Withdraw approval', danger: true, run: () => this.withdraw(absence) }];
    if (absence?.status !== 'pending') return [];
    return [
      { label: 'Reject', danger: true, run: () => this.reject(absence) },
      { label: 'Approve', primary: true, disabled: !this.consequences(), run: () => this.approve(absence) },
    ];
  });

  protected readonly datesOf = ({ from, to }: AbsenceRequest): string => this.formats.dayRange(from, to);

  protected readonly show = (absence: AbsenceRequest): void => {
    this.shown.set(absence);
    this.isOpen.set(true);
  };

  private async approve({ id, name }: AbsenceRequest): Promise<void> {
    if (await this.writer.write(absencesApi.decide, { id, status: 'approved' }, { done: `${name} is excused` }))
      this.isOpen.set(false);
  }

  private async reject({ id, name }: AbsenceRequest): Promise<void> {
    const question = {
      title: `Reject the request of ${name}?`,
      message: 'They are told your reason.',
      action: 'Reject',
      danger: true,
    };
    const note = await this.feedback.askReason(question);
    if (
      note &&
      (await this.writer.write(absencesApi.decide, { id, status: 'rejected', note }, { done: 'Request rejected' }))
    )
      this.isOpen.set(false);
  }

  private async withdraw({ id, name }: AbsenceRequest): Promise<void> {
    const message = 'Their absences count again, and their deadlines go back. They and their lecturers are told.';
    const reason = await this.feedback.askReason({
      title: `Withdraw the approval for ${name}?`,
      message,
      action: 'Withdraw',
      danger: true,
    });
    if (reason && (await this.writer.write(absencesApi.withdraw, { id, reason }, { done: 'Approval withdrawn' })))
      this.isOpen.set(false);
  }
}
