import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, inject, input, signal, viewChild } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { checkmark } from 'ionicons/icons';
import { counted } from '#models/base/plural';
import { auditIfPassed, describeRemaining, shownGpa, type Audit } from '#models/programmes/degree-audit';
import type { ListedSubject } from '#models/programmes/programme';
import { progressApi, type Progress } from '#models/programmes/progress.api';
import { query } from '../../../data/query';
import { Session } from '../../../services/accounts/session';
import { Empty } from '../../shared/feedback/empty';
import { Notice } from '../../shared/feedback/notice';
import { Stamp } from '../../shared/feedback/stamp';
import { State } from '../../shared/feedback/state';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { CreditBar } from '../../shared/programmes/credit-bar';
import { DegreeOffice } from './degree-office';
import { partsOf } from './parts';

const REASONS_SHOWN = 2;

/** A student's own degree audit, or with an id the office's view of it. */
@Component({
  selector: 'app-degree',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CreditBar, DegreeOffice, Empty, FORMAT_PIPES, IonIcon, NgTemplateOutlet, Notice, Page, Stamp, State],
  templateUrl: './degree.html',
  styles: `
    .verdict {
      font-size: var(--text-title);
    }
    .hint {
      flex-basis: 14rem;
    }
    .detail {
      display: block;
    }
    .row > ion-icon {
      flex: none;
      font-size: 20px;
    }
  `,
})
export class DegreePage {
  readonly id = input<string>();

  private readonly user = inject(Session).user;
  private readonly office = viewChild(DegreeOffice);
  protected readonly progress = query(progressApi.read, () => {
    const id = this.id() ?? this.user()?.id;
    return id ? { id } : undefined;
  });
  protected readonly tick = checkmark;
  /** The credits of each subject that "what if" has ticked. */
  protected readonly supposed = signal<ReadonlyMap<string, number>>(new Map());

  protected readonly audit = computed(() => {
    const progress = this.progress.data();
    if (!progress?.curriculum) return undefined;
    return auditIfPassed(
      progress.curriculum,
      progress,
      Array.from(this.supposed(), ([id, credits]) => ({ id, credits })),
    );
  });
  protected readonly supposedCredits = computed(
    () => (this.audit()?.creditsEarned ?? 0) - (this.progress.data()?.creditsEarned ?? 0),
  );
  protected readonly isGpaShort = computed(
    () => this.progress.data()?.gpa !== null && this.audit()?.missing.some(({ kind }) => kind === 'gpa'),
  );
  protected readonly doubt = computed(() => this.audit()?.missing.find(({ kind }) => kind === 'unsettled'));
  protected readonly parts = computed(() => {
    const [progress, audit] = [this.progress.data(), this.audit()];
    return progress?.curriculum && audit ? partsOf(progress, progress.curriculum, audit) : [];
  });
  protected readonly actions = computed(() => {
    const progress = this.progress.data();
    return (progress && this.office()?.actions(progress)) ?? [];
  });
  protected readonly verdictOn = describeRemaining;

  protected shownGpa(gpa: number | null): string {
    return gpa === null ? '–' : shownGpa(gpa);
  }

  protected remainderOf({ missing, creditsRemaining, isUnsettled }: Audit): string {
    if (isUnsettled) return `At most ${counted(creditsRemaining, 'credit')} to earn.`;
    if (missing.length > REASONS_SHOWN)
      return `${counted(creditsRemaining, 'credit')} to earn, and ${counted(missing.length, 'requirement')} to meet.`;
    return missing.map(({ message }) => message).join(' ');
  }

  protected toggle({ id, credits }: ListedSubject): void {
    const supposed = new Map(this.supposed());
    if (!supposed.delete(id)) supposed.set(id, credits ?? 0);
    this.supposed.set(supposed);
  }

  protected supposeUnderWay({ underWay }: Progress): void {
    this.supposed.update(
      (supposed) => new Map([...supposed, ...underWay.map(({ id, credits }) => [id, credits] as const)]),
    );
  }

  protected clear(): void {
    this.supposed.set(new Map());
  }
}
