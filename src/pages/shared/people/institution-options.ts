import { CURRENCIES } from '#models/base/currency';
import type { Option } from '../forms/field-types';

/** `current` is always offered: browsers differ over which of a zone's names they list. */
export function timeZoneOptions(current: string): Option[] {
  return [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC', current])]
    .sort()
    .map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}

export function currencyOptions(): Option[] {
  const names = new Intl.DisplayNames('en', { type: 'currency' });
  return CURRENCIES.map((value) => ({ value, label: `${value} – ${names.of(value)}` }));
}
