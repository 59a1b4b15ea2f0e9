import { computed, inject, type Signal } from '@angular/core';
import { addMonths, monthOf } from '#models/base/days';
import { month as monthRule } from '#models/base/fields';
import { Formats } from '../../../services/formats';
import { urlParam } from './url-params';

export type MonthParam = Signal<string> & { step(direction: 1 | -1): void };

/** The month in the address, or else this one. */
export function monthParam(): MonthParam {
  const formats = inject(Formats);
  const param = urlParam('month');
  const month = computed(() => monthRule.safeParse(param()).data ?? monthOf(formats.today()));
  const step = (direction: 1 | -1): void => param.set(addMonths(month(), direction));
  return Object.assign(month, { step });
}
