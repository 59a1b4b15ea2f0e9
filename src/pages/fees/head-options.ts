import { computed, type Signal } from '@angular/core';
import { BUILT_IN_HEADS, isBuiltIn } from '#models/fees/heads';
import { feeHeadsApi } from '#models/fees/setup.api';
import { query } from '../../data/query';
import { namedOptions, type Option } from '../shared/forms/field-types';

/** The heads that a line may have. Empty until the college has added one, so that its forms do not ask. */
export function headOptions(isWanted: () => boolean = () => true): Signal<Option[]> {
  const heads = query(feeHeadsApi.list, () => (isWanted() ? {} : undefined));
  return computed(() => {
    const offered = (heads.data()?.items ?? []).filter(({ id }) => !isBuiltIn(id) || id === BUILT_IN_HEADS.general);
    return offered.length > 1 ? namedOptions(offered) : [];
  });
}
