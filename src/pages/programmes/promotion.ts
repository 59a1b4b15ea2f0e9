import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  viewChild,
  type Signal,
} from '@angular/core';
import { Router } from '@angular/router';
import { counted } from '#models/base/plural';
import { sum } from '#models/base/sum';
import { advancementApi, type PromotionRow } from '#models/programmes/advancement.api';
import { promotionRule } from '#models/programmes/promotion';
import { Notice } from '../shared/feedback/notice';
import { Stamp } from '../shared/feedback/stamp';
import { groupOptions } from '../shared/forms/choices';
import { Field } from '../shared/forms/field';
import { RouteFormView } from '../shared/forms/form';
import { routeForm } from '../shared/forms/route-form';
import type { Action } from '../shared/layout/action';
import { Figure } from '../shared/layout/figure';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { LIST, List, type Filter } from '../shared/lists/list';

@Component({
  selector: 'app-promotion',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, Figure, FORMAT_PIPES, LIST, Notice, Page, RouteFormView, Stamp],
  templateUrl: './promotion.html',
})
export class PromotionPage {
  readonly id = input.required<string>();

  private readonly router = inject(Router);
  private readonly list = viewChild<List<typeof advancementApi.previewPromotion>>(List);
  private readonly cohorts = groupOptions('cohorts');
  private readonly byTheRule = computed(() => this.list()?.reply()?.moving ?? 0);
  protected readonly route = advancementApi.previewPromotion;
  protected readonly cohortName = computed(() => this.cohorts().find(({ value }) => value === this.id())?.label);
  protected readonly targets = computed(() => this.cohorts().filter(({ value }) => value !== this.id()));
  protected readonly filters: Filter[] = [
    {
      name: 'held',
      label: 'Outcome',
      options: [
        { value: false, label: 'Meets the rule' },
        { value: true, label: 'Does not meet it' },
      ],
    },
  ];

  protected readonly form = routeForm(advancementApi.promote, {
    fields: {
      toId: '',
      mostFailed: 0 as number | null,
      leastCredits: null as number | null,
      leastGpa: null as number | null,
      reason: '',
    },
    input: (fields): object => ({
      ...fields,
      id: this.id(),
      moving: this.byTheRule(),
      exceptIds: [...this.exceptions().keys()],
    }),
    askBeforeLeaving: false,
    done: ({ moved, held }) => `${counted(moved, 'student')} promoted, ${held} held back`,
    after: (): unknown => this.router.navigate(['/cohorts', this.form.value().toId]),
  });

  private readonly criteria: Signal<string> = computed(() =>
    JSON.stringify(promotionRule.safeParse(this.form.value()).data ?? {}),
  );
  protected readonly rule = computed(() => ({
    ...(JSON.parse(this.criteria()) as object),
    id: this.id(),
    toId: this.form.value().toId || undefined,
  }));
  /** For each, what it adds to the number who move. They are exceptions to one rule, so a new rule drops them. */
  protected readonly exceptions = linkedSignal<string, ReadonlyMap<string, number>>({
    source: this.criteria,
    computation: () => new Map(),
  });
  protected readonly movingCount = computed(() => this.byTheRule() + sum(this.exceptions().values()));

  protected readonly rowActions = (student: PromotionRow): Action[] => [
    { label: this.movesOn(student) ? 'Hold back' : 'Let them move on', run: () => this.reverse(student) },
    { label: 'Open their degree', link: `/people/${student.id}/degree` },
  ];

  protected movesOn({ id, reasons }: PromotionRow): boolean {
    return reasons.length > 0 === this.exceptions().has(id);
  }

  private reverse({ id, reasons }: PromotionRow): void {
    const exceptions = new Map(this.exceptions());
    if (!exceptions.delete(id)) exceptions.set(id, reasons.length > 0 ? 1 : -1);
    this.exceptions.set(exceptions);
  }
}
