import {
  ChangeDetectionStrategy,
  Component,
  computed,
  HostAttributeToken,
  inject,
  input,
  output,
  signal,
} from '@angular/core';
import type { Reply } from '#models/base/contract';
import { counted } from '#models/base/plural';
import {
  isChoice,
  KIND_LABELS,
  question,
  questionProblems,
  withPictures,
  type Kind,
  type Picture,
  type Question,
} from '#models/coursework/quizzes/question';
import { questionsApi, type QuestionSummary } from '#models/coursework/quizzes/questions.api';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import { Answers, readOf } from '../../../../data/answers';
import { Offline } from '../../../../data/offline';
import { DeviceFilePicker } from '../../../../providers/file-picker';
import { asEmbeddedPicture } from '../../../../providers/photos';
import { Feedback } from '../../../shared/feedback/feedback';
import { Field } from '../../../shared/forms/field';
import { optionsOf } from '../../../shared/forms/field-types';
import { FormDialog } from '../../../shared/forms/form-dialog';
import { routeForm } from '../../../shared/forms/route-form';
import { FormattedText } from '../../../shared/text/formatted-text';
import { TextEditor } from '../../../shared/text/text-editor';
import { AnswersField, startingAnswers } from './answers-field';
import { StemsField } from './stems-field';
import { UnitsField } from './units-field';

const NAME_FROM_TEXT = 60;
const BLANK_QUESTION: Question = {
  ...question.parse({ kind: 'single', name: '-', text: '-' }),
  ...{ name: '', text: '', answers: startingAnswers('single') },
};

/** Writes a question of a course's bank or, with the attribute `inQuiz`, mends one of a quiz. */
@Component({
  selector: 'app-question-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AnswersField, Field, FormattedText, FormDialog, StemsField, TextEditor, UnitsField],
  templateUrl: './question-form.html',
  styles: ':host { display: contents; }',
})
export class QuestionForm {
  /** The course, or the quiz. */
  readonly ownerId = input.required<string>();
  readonly created = output<QuestionSummary>();

  private readonly answers = inject(Answers);
  private readonly feedback = inject(Feedback);
  private readonly picker = inject(DeviceFilePicker);
  protected readonly inQuiz = inject(new HostAttributeToken('inQuiz'), { optional: true }) !== null;
  protected readonly kinds = optionsOf(KIND_LABELS);
  /** The server has these already, and they may be too large to send back. */
  private readonly heldPictures = signal<number[]>([]);

  protected readonly form = routeForm(questionsApi.create, {
    update: this.inQuiz ? quizzesApi.mend : questionsApi.update,
    fields: BLANK_QUESTION,
    input: (value): object => ({ ...this.questionFrom(value), id: this.ownerId(), questionId: this.form.editingId() }),
    check: (value) => {
      const { data } = question.safeParse(this.questionFrom(value));
      return data && questionProblems(data);
    },
    queue: (value) => ({ label: `Question: ${this.questionFrom(value).name}` }),
    about: [this.heldPictures],
    done: (reply: QuestionSummary | Reply<typeof quizzesApi.mend>) =>
      'changedGrades' in reply ? `Mended. This changed ${counted(reply.changedGrades, 'grade')}.` : 'Question saved',
    after: (reply): unknown => this.form.editingId() ?? this.created.emit(reply),
  });

  protected readonly canShuffle = computed(() => ['single', 'multiple', 'matching'].includes(this.form.value().kind));
  protected readonly preview = computed(() => {
    const { text, format, pictures } = this.form.value();
    return (format === 'html' && /[<&$\\]/.test(text)) || pictures.length > 0
      ? withPictures(text, pictures)
      : undefined;
  });

  open(category?: string): void {
    this.heldPictures.set([]);
    this.form.open({ category });
  }

  async edit(questionId: string): Promise<void> {
    const read = readOf(this.inQuiz ? quizzesApi.question : questionsApi.read, { id: this.ownerId(), questionId });
    const saved = async (error: unknown): Promise<unknown> =>
      (error instanceof Offline && (await this.answers.held(read))) || Promise.reject(error);
    const held = (await this.feedback.run(() => this.answers.refresh(read).catch(saved))) as
      Reply<typeof questionsApi.read> | undefined;
    if (!held) return;
    this.heldPictures.set(held.pictures.map(({ number }) => number));
    this.form.edit(held);
  }

  protected setKind(kind: Kind): void {
    const before = this.form.value();
    const keepsChoices = [before.kind, kind].every((each) => isChoice({ kind: each }) && each !== 'truefalse');
    const answers = keepsChoices ? before.answers.map((answer) => ({ ...answer, percent: 0 })) : startingAnswers(kind);
    this.form.patch({
      kind,
      answers,
      units: [],
      stems: kind === 'matching' ? [0, 1].map((answer) => ({ text: '', answer })) : [],
    });
  }

  protected async addPicture(): Promise<void> {
    const [photo] = (await this.feedback.run(() => this.picker.pickPhotos(1))) ?? [];
    const data = photo && (await this.feedback.run(() => asEmbeddedPicture(photo)));
    if (!data) return;
    const { text, format, pictures } = this.form.value();
    const picture: Picture = { number: Math.max(0, ...pictures.map(({ number }) => number)) + 1, data };
    // Not the file's name, which may well say what the picture is of.
    const markup =
      format === 'html'
        ? `<img src="picture:${picture.number}" alt="Picture">`
        : `![Picture](picture:${picture.number})`;
    this.form.patch({ text: `${text}\n\n${markup}`.trim(), pictures: [...pictures, picture] });
  }

  private questionFrom(value: Question): Question {
    const name =
      value.name.trim() || [...value.text.replace(/\s+/g, ' ').trim()].slice(0, NAME_FROM_TEXT).join('') || 'Question';
    const pictures = value.pictures.map((each) =>
      this.heldPictures().includes(each.number) ? { ...each, data: '' } : each,
    );
    return { ...value, name, pictures };
  }
}
