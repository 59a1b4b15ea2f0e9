import { CdkDrag, CdkDropList, CdkDropListGroup } from '@angular/cdk/drag-drop';
import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { nextStage, STAGE_LABELS, STAGES, type Applicant, type Opening, type Stage } from '#models/hr/recruitment';
import { applicantsApi } from '#models/hr/recruitment.api';
import { Outbox } from '../../../data/outbox';
import { query } from '../../../data/query';
import type { Action } from '../../shared/layout/action';
import { ActionMenu } from '../../shared/layout/action-menu';
import { Writer } from '../../shared/feedback/writer';
import { State } from '../../shared/feedback/state';
import { ApplicantEditor } from './applicant-editor';

@Component({
  selector: 'app-stage-board',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionMenu, ApplicantEditor, CdkDrag, CdkDropList, CdkDropListGroup, State],
  host: { class: 'stack snug' },
  templateUrl: './board.html',
  styleUrl: './board.scss',
})
export class StageBoard {
  readonly opening = input.required<Opening>();
  readonly editor = viewChild.required(ApplicantEditor);

  private readonly writer = inject(Writer);
  private readonly moves = inject(Outbox).pending(applicantsApi.move);
  protected readonly applicants = query(applicantsApi.list, () => ({ id: this.opening().id }));
  protected readonly labels = STAGE_LABELS;
  protected readonly nextStage = nextStage;

  protected readonly columns = computed(() => {
    const moved = new Map(this.moves().map(({ input }) => [input.id, input.stage]));
    const all = (this.applicants.data()?.items ?? []).map((each) => ({
      ...each,
      stage: moved.get(each.id) ?? each.stage,
    }));
    return STAGES.map((stage) => ({ stage, applicants: all.filter((applicant) => applicant.stage === stage) }));
  });

  protected actionsFor(applicant: Applicant): Action[] {
    const moves = STAGES.filter((stage) => stage !== applicant.stage).map((stage) => ({
      label: `Move to ${STAGE_LABELS[stage]}`,
      run: () => this.move(applicant, stage),
    }));
    return [
      ...moves,
      { label: 'Delete', danger: true, hidden: !applicant.correctable, run: () => this.remove(applicant) },
    ];
  }

  protected async move({ id, name, userId, stage: was }: Applicant, stage: Stage): Promise<void> {
    if (stage === was) return;
    const label = `${name} moved to ${STAGE_LABELS[stage]}`;
    // Staff are notified at once, so a slip of the hand must not send them a verdict.
    const isVerdict = userId && ['offered', 'hired', 'rejected'].includes(stage);
    const confirm = {
      title: `Move ${name} to ${STAGE_LABELS[stage]}?`,
      message: 'They are notified at once.',
      action: 'Move',
    };
    await this.writer.write(
      applicantsApi.move,
      { id, stage },
      { confirm: isVerdict ? confirm : undefined, done: label, queue: { label } },
    );
  }

  private remove({ id, name }: Applicant): Promise<unknown> {
    const confirm = {
      title: `Delete ${name}?`,
      message: 'Their CV and your notes go too.',
      action: 'Delete',
      danger: true,
    };
    return this.writer.write(
      applicantsApi.remove,
      { id },
      { confirm, done: `${name} deleted`, queue: { label: `Delete ${name}` } },
    );
  }
}
