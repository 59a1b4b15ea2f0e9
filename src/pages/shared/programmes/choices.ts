import { computed, type Signal } from '@angular/core';
import { LIMITS } from '#models/base/limits';
import { programmesApi } from '#models/programmes/programmes.api';
import { query } from '../../../data/query';
import { namedOptions, type Option } from '../forms/field-types';

export function programmeOptions(): Signal<Option[]> {
  const programmes = query(programmesApi.list, () => ({ limit: LIMITS.pageRows }));
  return computed(() => namedOptions(programmes.data()?.items));
}
