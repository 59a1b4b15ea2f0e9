import { ChangeDetectionStrategy, Component, computed, effect, inject, input, untracked } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { counted } from '#models/base/plural';
import { threadsApi, type Post, type Thread } from '#models/coursework/threads.api';
import { query } from '../../../data/query';
import { Outbox } from '../../../data/outbox';
import { Session } from '../../../services/accounts/session';
import type { Action } from '../../shared/layout/action';
import { ActionMenu } from '../../shared/layout/action-menu';
import { Page } from '../../shared/layout/page';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Writer } from '../../shared/feedback/writer';
import { Stamp } from '../../shared/feedback/stamp';
import { State } from '../../shared/feedback/state';
import { RouteFormView } from '../../shared/forms/form';
import { routeForm } from '../../shared/forms/route-form';
import { urlParam } from '../../shared/lists/url-params';
import { TextEditor } from '../../shared/text/text-editor';
import { FormattedText } from '../../shared/text/formatted-text';

const AUDIENCE_LABELS = { class: '', lecturers: 'Only the lecturers', student: 'Private' };

@Component({
  selector: 'app-thread',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionMenu, FORMAT_PIPES, FormattedText, Page, RouteFormView, Stamp, State, TextEditor],
  templateUrl: './thread.html',
  styles: `
    .answer {
      border-color: var(--good);
    }
    header {
      flex-wrap: nowrap;
    }
    app-action-menu {
      margin-block: -12px;
      margin-inline-end: -12px;
    }
  `,
})
export class ThreadPage {
  readonly id = input.required<string>();

  private readonly writer = inject(Writer);
  private readonly outbox = inject(Outbox);
  private readonly navigation = inject(NavController);
  private readonly user = inject(Session).user;
  private readonly replies = this.outbox.pending(threadsApi.reply);
  private readonly entry = urlParam('entry');
  private readonly refused = computed(() => this.outbox.refused(threadsApi.reply, this.entry()), {
    equal: (a, b) => a?.id === b?.id,
  });

  protected readonly audienceLabels = AUDIENCE_LABELS;
  protected readonly thread = query(threadsApi.read, () => ({ id: this.id() }));
  protected readonly posts = computed(() => {
    const thread = this.thread.data();
    return thread?.posts.map((post) => ({ ...post, actions: this.actionsFor(thread, post) })) ?? [];
  });
  protected readonly unsent = computed(() =>
    this.replies().filter((entry) => entry.state === 'queued' && entry.input.id === this.id()),
  );
  protected readonly place = computed(() => {
    const { courseCode, assignmentTitle, studentName, audience } = this.thread.data() ?? {};
    return [courseCode, assignmentTitle, audience === 'student' && `To ${studentName}`].filter(Boolean).join(' · ');
  });

  protected readonly form = routeForm(threadsApi.reply, {
    fields: { body: '' },
    input: (value) => ({ ...value, id: this.id() }),
    queue: () => ({
      label: `Reply: ${this.thread.data()?.title}`,
      editLink: `/threads/${this.id()}`,
      replaces: this.refused()?.id,
    }),
    after: (): void => this.form.reset(),
    queued: (): void => this.form.reset(),
  });

  constructor() {
    effect(() => {
      const body = this.refused()?.input.body;
      if (body) untracked(() => this.form.patch({ body }));
    });
  }

  private actionsFor(thread: Thread, post: Post): Action[] {
    const { id, isAnswer } = post;
    const isQuestion = post === thread.posts[0];
    const marking = {
      queue: { label: `The answer to ${thread.title}` },
      done: isAnswer ? 'Mark removed' : 'Marked as the answer',
    };
    return [
      {
        label: isAnswer ? 'Unmark as the answer' : 'Mark as the answer',
        hidden: isQuestion || !thread.mayModerate || thread.audience === 'student',
        run: () => this.writer.write(threadsApi.markAnswer, { id, isAnswer: !isAnswer }, marking),
      },
      {
        label: 'Remove',
        danger: true,
        hidden: !thread.mayModerate && post.authorId !== this.user()?.id,
        run: () => this.remove(thread, id, isQuestion),
      },
    ];
  }

  private async remove({ title, replies, courseId }: Thread, id: string, isQuestion: boolean): Promise<void> {
    const question = isQuestion ? `Remove this question, with ${counted(replies, 'reply')}?` : 'Remove this reply?';
    const options = {
      confirm: { title: question, action: 'Remove', danger: true },
      queue: { label: `Remove a post in ${title}` },
      done: 'Removed',
    };
    if ((await this.writer.write(threadsApi.removePost, { id }, options)) && isQuestion)
      await this.navigation.navigateBack(`/courses/${courseId}?tab=questions`);
  }
}
