import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { NavController } from '@ionic/angular/nav-controller';
import { chevronBack, chevronForward } from 'ionicons/icons';
import { screenOf } from '#models/coursework/assignment';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { query } from '../../../data/query';
import { Empty } from '../../shared/feedback/empty';
import { Page } from '../../shared/layout/page';
import { State } from '../../shared/feedback/state';
import { UnsavedWork } from '../../shared/forms/unsaved-work';
import { urlParam } from '../../shared/lists/url-params';
import { WorkStamps } from '../../shared/coursework/work-stamps';
import { classWork, isMissing, needsGrading, type ShownWork } from './class-work';
import { GradingDesk } from './grading-desk';

function hasHandedIn(work: ShownWork | undefined): boolean {
  return !!work?.submission && !work.submission.direct;
}

/** Goes through an assignment's submissions, one student after another. */
@Component({
  selector: 'app-grading',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, GradingDesk, IonIcon, Page, RouterLink, State, WorkStamps],
  host: { '(keydown.alt.arrowdown)': 'step(1, $event)', '(keydown.alt.arrowup)': 'step(-1, $event)' },
  templateUrl: './grading.html',
})
export class GradingPage {
  readonly id = input.required<string>();

  private readonly navigation = inject(NavController);
  private readonly unsavedWork = inject(UnsavedWork);
  private readonly studentId = urlParam('student');
  private readonly group = urlParam('group');

  protected readonly classList = computed(
    () =>
      `${screenOf({ id: this.id(), isQuiz: !!this.assignment.data()?.isQuiz })}${this.group() ? `?group=${this.group()}` : ''}`,
  );
  protected readonly icons = { chevronBack, chevronForward };
  protected readonly assignment = query(assignmentsApi.read, () => ({ id: this.id() }));
  protected readonly work = classWork(this.id);
  protected readonly queue = computed(() => {
    const rows = this.work.rows();
    // Work done on paper is graded down the whole list, and work that was handed in among those who did.
    const isOnPaper = !hasHandedIn(rows.find(({ studentId }) => studentId === this.studentId()));
    return isOnPaper ? rows : rows.filter(hasHandedIn);
  });
  protected readonly place = computed(() => this.queue().findIndex(({ studentId }) => studentId === this.studentId()));
  protected readonly student = computed<ShownWork | undefined>(() => this.queue()[this.place()]);
  protected readonly versions = query(submissionsApi.versions, () => this.addressOf(this.student()));
  protected readonly toGrade = computed(() => this.queue().filter(needsGrading).length);

  /** The next who has no marks, going round to the top of the list. */
  protected readonly next = computed(() =>
    [...this.queue().slice(this.place() + 1), ...this.queue().slice(0, Math.max(0, this.place()))].find(
      hasHandedIn(this.student()) ? needsGrading : isMissing,
    ),
  );

  constructor() {
    // Read ahead, so that the next student's work is there as soon as this one is saved.
    query(submissionsApi.versions, () => this.addressOf(this.next()));
  }

  protected async step(by: number, event?: Event): Promise<void> {
    event?.preventDefault();
    const other = this.queue()[this.place() + by];
    if (other && (await this.unsavedWork.mayDiscard())) this.studentId.set(other.studentId);
  }

  protected moveOn(): void {
    const next = this.next();
    if (next) this.studentId.set(next.studentId);
    else void this.navigation.navigateBack(this.classList());
  }

  private addressOf(student: ShownWork | undefined): { id: string; studentId: string } | undefined {
    return student && { id: this.id(), studentId: student.studentId };
  }
}
