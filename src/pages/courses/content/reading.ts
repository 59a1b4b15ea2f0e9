import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { coursesApi } from '#models/courses/courses.api';
import { materialsApi } from '#models/coursework/materials.api';
import { query } from '../../../data/query';
import { Outbox } from '../../../data/outbox';
import { Session } from '../../../services/accounts/session';
import type { Action } from '../../shared/layout/action';
import { Page } from '../../shared/layout/page';
import { State } from '../../shared/feedback/state';
import { FormattedText } from '../../shared/text/formatted-text';
import { MaterialForms } from './material-forms';

/** A page of a course's content. */
@Component({
  selector: 'app-reading',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FormattedText, MaterialForms, Page, State],
  template: `
    @let it = page.data();
    <app-page
      narrow
      [back]="it ? '/courses/' + it.courseId : '/courses'"
      [heading]="it?.title ?? 'Page'"
      [subheading]="place()"
      [actions]="actions()"
    >
      <app-state [of]="page" />
      @if (it) {
        <article class="sheet"><app-formatted-text [text]="body()" /></article>
      }
      @if (isStaff && course.data(); as course) {
        <app-material-forms [course]="course" />
      }
    </app-page>
  `,
})
export class ReadingPage {
  readonly id = input.required<string>();

  private readonly forms = viewChild(MaterialForms);
  private readonly edits = inject(Outbox).pending(materialsApi.update);
  protected readonly isStaff = inject(Session).role() !== 'student';
  protected readonly page = query(materialsApi.read, () => ({ id: this.id() }));
  protected readonly course = query(coursesApi.read, () => {
    const id = this.page.data()?.courseId;
    return id ? { id } : undefined;
  });
  protected readonly body = computed(
    () =>
      this.edits().findLast((edit) => edit.input.id === this.id() && edit.input.body)?.input.body ??
      this.page.data()?.body,
  );
  protected readonly place = computed(() => {
    const course = this.course.data();
    const unit = course?.units.find(({ id }) => id === this.page.data()?.unitId);
    return [course?.code, unit?.title].filter(Boolean).join(' · ');
  });
  protected readonly actions = computed<Action[]>(() => {
    const page = this.page.data();
    return this.isStaff && page?.body ? [{ label: 'Edit', run: () => this.forms()?.page.edit(page) }] : [];
  });
}
