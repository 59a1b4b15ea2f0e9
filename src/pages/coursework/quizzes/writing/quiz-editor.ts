import { ChangeDetectionStrategy, Component, computed, effect, inject, input, signal, untracked } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { idsOf, mapById } from '#models/base/ids';
import { coursesApi } from '#models/courses/courses.api';
import { assignmentsApi } from '#models/coursework/assignments.api';
import type { QuestionSummary } from '#models/coursework/quizzes/questions.api';
import { COUNTING_LABELS, quizSettings, SHOWING_LABELS } from '#models/coursework/quizzes/quiz';
import { quizzesApi, type Part } from '#models/coursework/quizzes/quizzes.api';
import { query } from '../../../../data/query';
import { GroupTimesField } from '../../../shared/coursework/group-times-field';
import { Feedback } from '../../../shared/feedback/feedback';
import { State } from '../../../shared/feedback/state';
import { Field } from '../../../shared/forms/field';
import { namedOptions, optionsOf } from '../../../shared/forms/field-types';
import { RouteFormView } from '../../../shared/forms/form';
import { reopenRefused } from '../../../shared/forms/refused-entry';
import { routeForm } from '../../../shared/forms/route-form';
import { resumeUnsentEdits } from '../../../shared/forms/unsent-edits';
import { Dialog } from '../../../shared/layout/dialog';
import { Page } from '../../../shared/layout/page';
import type { BulkAction } from '../../../shared/lists/list';
import { TextEditor } from '../../../shared/text/text-editor';
import { BankImport } from './bank-import';
import { BankList } from './bank-list';
import { PartsField } from './parts-field';
import { QuestionForm } from './question-form';

/** Sets a quiz in the course `courseId`, or edits the quiz `id`. */
@Component({
  selector: 'app-quiz-editor',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    BankImport,
    BankList,
    Dialog,
    Field,
    GroupTimesField,
    Page,
    PartsField,
    QuestionForm,
    RouteFormView,
    State,
    TextEditor,
  ],
  templateUrl: './quiz-editor.html',
})
export class QuizEditorPage {
  readonly id = input<string>();
  readonly courseId = input<string>();
  readonly unit = input<string>();

  private readonly navigation = inject(NavController);
  private readonly feedback = inject(Feedback);
  private readonly quizInput = computed(() => (this.id() ? { id: this.id() ?? '' } : undefined));
  protected readonly assignment = query(assignmentsApi.read, this.quizInput);
  protected readonly quiz = query(quizzesApi.read, this.quizInput);
  protected readonly course = query(coursesApi.read, () => {
    const id = this.courseId() ?? this.assignment.data()?.courseId;
    return id ? { id } : undefined;
  });

  protected readonly counting = optionsOf(COUNTING_LABELS);
  protected readonly showing = optionsOf(SHOWING_LABELS);
  protected readonly groups = computed(() => namedOptions(this.course.data()?.groups));
  protected readonly units = computed(() =>
    (this.course.data()?.units ?? []).map(({ id, title }) => ({ value: id, label: title })),
  );
  protected readonly choosing = signal(false);
  protected readonly importing = signal(false);
  private readonly added = signal<QuestionSummary[]>([]);
  protected readonly chosen = computed(() => mapById(this.added()));
  protected readonly kept = computed(() => mapById(this.quiz.data()?.design?.questions ?? []));
  protected readonly isFilled = signal(false);

  protected readonly form = routeForm(quizzesApi.create, {
    update: quizzesApi.update,
    fields: {
      ...quizSettings.parse({}),
      title: '',
      brief: '',
      dueAt: null as string | null,
      unitId: null as string | null,
      groupId: null as string | null,
      groupDueTimes: [] as { groupId: string; dueAt: string }[],
      gradesHeld: false,
      practice: false,
      parts: [] as Part[],
    },
    queue: ({ title }) => ({ label: `Quiz: ${title}` }),
    about: [this.added],
    done: 'Quiz saved',
    after: ({ id }) => this.navigation.navigateBack(`/quizzes/${id}`, { replaceUrl: true }),
    queued: () => this.navigation.navigateBack(this.id() ? `/quizzes/${this.id()}` : `/courses/${this.courseId()}`),
  });

  protected readonly bulk: BulkAction<QuestionSummary>[] = [
    { label: 'Add each', run: (questions) => this.add(questions) },
    { label: 'Draw at random', run: (questions) => this.add(questions, { asDraw: true }) },
  ];

  constructor() {
    effect(() => {
      const [assignment, quiz, courseId] = [this.assignment.data(), this.quiz.data(), this.courseId()];
      untracked(() => {
        // The saved answer comes first and the server's after it, which must not undo any typing.
        if (this.form.dirty() || this.form.busy() || (!courseId && !(assignment && quiz))) return;
        if (assignment && quiz) this.form.edit({ ...assignment, ...quiz, parts: quiz.design?.parts });
        else this.form.open({ unitId: this.unit() }, { id: courseId });
        this.isFilled.set(true);
      });
    });
    reopenRefused(signal(this.form));
    resumeUnsentEdits(signal(this.form));
  }

  protected add(questions: QuestionSummary[], { asDraw = false } = {}): true {
    const { parts } = this.form.value();
    const present = new Set(
      parts.flatMap(({ keptIds, bankIds }) => [...bankIds, ...keptIds.map((id) => this.kept().get(id)?.bankId)]),
    );
    const fresh = questions.filter(({ id }) => !present.has(id));
    if (fresh.length < questions.length) void this.feedback.toast('Those that the quiz already has were left out.');
    const pools = asDraw && fresh.length > 0 ? [fresh] : fresh.map((question) => [question]);
    this.added.update((earlier) => [...earlier, ...fresh]);
    this.form.enter('parts', [
      ...parts,
      ...pools.map((pool) => ({ draw: 1, marks: pool[0]?.marks ?? 1, keptIds: [], bankIds: idsOf(pool) })),
    ]);
    this.choosing.set(false);
    return true;
  }
}
