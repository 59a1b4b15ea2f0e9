import { computed, inject, type Signal } from '@angular/core';
import type { Route } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { searchFor } from '#models/base/search';
import { Connection } from '../../../data/connection';
import type { Query } from '../../../data/query';
import { lateQuery } from './late-query';

/** The fields of a row that say who or what it is, which are what the server searches. */
const NAMING_FIELD = /(name|title|code|number|studentNo|email|body)$/i;

function namesOf(item: object): string[] {
  return Object.entries(item).flatMap(([field, value]) =>
    typeof value === 'string' && NAMING_FIELD.test(field) ? value : [],
  );
}

/** While a search gets no answer: its matches in the saved first page of the same list, and that page. */
export function savedSearch<Item>(
  route: () => Route,
  search: () => Query<unknown>,
  input: () => object | undefined,
): Signal<(Page<Item> & { of: Page<Item> }) | undefined> {
  const { online } = inject(Connection);
  const unanswered = computed(() => {
    const q = (input() as { q?: string } | undefined)?.q;
    return q && route().offline === 'cache' && (search().offline() || (search().loading() && !online()))
      ? q
      : undefined;
  });
  const saved = lateQuery(route, () => (unanswered() ? { ...input(), q: undefined } : undefined));
  return computed(() => {
    const page = unanswered() && (saved().data() as Page<Item> | undefined);
    if (!page) return undefined;
    const fits = searchFor(unanswered());
    const items = page.items.filter((item) => fits(...namesOf(item as object)));
    return { items, total: items.length, of: page };
  });
}
