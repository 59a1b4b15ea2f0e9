import { ChangeDetectionStrategy, Component, effect, inject, signal, untracked } from '@angular/core';
import { Router } from '@angular/router';
import type { Reply } from '#models/base/contract';
import { guardianApi } from '#models/insights/track.api';
import { Api } from '../../../data/api';
import { Notice } from '../../shared/feedback/notice';
import { problemText } from '../../shared/feedback/problem-text';
import { CourseTrack } from '../../shared/insights/course-track';
import { TrackFigures } from '../../shared/insights/track-figures';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { linkToken } from '../../shared/layout/link-token';
import { PublicPage } from '../../shared/layout/public-page';

/** What a guardian's link opens. It is no account, and nothing of it is kept on the device. */
@Component({
  selector: 'app-guardian',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CourseTrack, FORMAT_PIPES, Notice, PublicPage, TrackFigures],
  template: `
    <app-public-page tabindex="0" [heading]="view()?.name ?? 'Guardian’s link'">
      @if (problem()) {
        <app-notice tone="bad">{{ problem() }}</app-notice>
      }
      @if (view(); as view) {
        <app-track-figures class="compact" [track]="view" [currency]="view.currency" />
        @if (view.fees?.overdue || view.fees?.next?.amount; as amount) {
          <button type="button" class="button primary block" (click)="pay()">
            Pay {{ amount | money: view.currency }}
          </button>
        }
        @if (view.courses.length > 0) {
          <section class="sheet rows">
            <div class="sheet-head"><h2>Course by course</h2></div>
            @for (course of view.courses; track course.id) {
              <app-course-track [course]="course" [threshold]="view.attendance?.threshold" />
            }
          </section>
        }
        @if (view.results?.latest?.length) {
          <section class="sheet rows">
            <div class="sheet-head"><h2>Latest results</h2></div>
            @for (result of view.results?.latest; track result.code) {
              <p class="row">
                <span class="grow">{{ result.title }}</span><span class="strong">{{ result.grade ?? '–' }}</span>
              </p>
            }
          </section>
        }
        <p class="soft small">
          {{ view.name }} chose what this shows, and can see when it was last opened. It works until
          {{ view.lastDay | day }}.
        </p>
      }
    </app-public-page>
  `,
})
export class GuardianPage {
  private readonly api = inject(Api);
  private readonly router = inject(Router);
  private readonly token = linkToken();
  protected readonly view = signal<Reply<typeof guardianApi.view> | undefined>(undefined);
  protected readonly problem = signal('');

  constructor() {
    effect(() => {
      const token = this.token() ?? '';
      this.view.set(undefined);
      void untracked(() => this.attempt(async () => this.view.set(await this.api.call(guardianApi.view, { token }))));
    });
  }

  protected pay(): Promise<void> {
    return this.attempt(async () => {
      const { pathname, hash } = new URL((await this.api.call(guardianApi.pay, { token: this.token() ?? '' })).url);
      await this.router.navigateByUrl(pathname + hash);
    });
  }

  private async attempt(work: () => Promise<void>): Promise<void> {
    this.problem.set('');
    await work().catch((error: unknown) => this.problem.set(problemText(error)));
  }
}
