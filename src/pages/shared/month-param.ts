import { computed, inject, type Signal } from '@angular/core';
import { addDays } from '#models/days';
import { month as monthRule } from '#models/fields';
import { Formats } from '../../services/formats';
import { urlParam } from './url-params';

export type MonthParam = Signal<string> & { step(direction: 1 | -1): void };

/** The month in the address, or else this one. */
export function monthParam(): MonthParam {
  const formats = inject(Formats);
  const param = urlParam('month');
  const month = computed(() => monthRule.safeParse(param()).data ?? formats.today().slice(0, 7));
  const step = (direction: 1 | -1): void => param.set(addDays(`${month()}-15`, 30 * direction).slice(0, 7));
  return Object.assign(month, { step });
}
