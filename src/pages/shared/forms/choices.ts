import { computed, type Signal } from '@angular/core';
import type { Reply } from '#models/base/contract';
import { groupsApi, type GroupKind } from '#models/people/groups.api';
import { LIMITS } from '#models/base/limits';
import { termsApi } from '#models/courses/terms.api';
import { query } from '../../../data/query';
import { namedOptions, type Option } from './field-types';

/** Every term, the latest first. */
export function allTerms(): Signal<Reply<typeof termsApi.list>['items']> {
  const terms = query(termsApi.list, () => ({ limit: LIMITS.pageRows }));
  return computed(() => terms.data()?.items ?? []);
}

/** The same for a select or a filter. */
export function termOptions(): Signal<Option[]> {
  const terms = allTerms();
  return computed(() => namedOptions(terms()));
}

/** Every department or cohort. Only staff may ask, so `wanted` can hold the request back. */
export function groupOptions(kind: GroupKind, wanted = (): boolean => true): Signal<Option[]> {
  const groups = query(groupsApi.list, () => (wanted() ? { kind, limit: LIMITS.pageRows } : undefined));
  return computed(() => namedOptions(groups.data()?.items));
}
