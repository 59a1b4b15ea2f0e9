import { pathFields, type Route } from '#models/base/contract';
import { date, instant } from '#models/base/fields';
import type { Pending } from '../../../data/outbox';
import type { Formats } from '../../../services/formats';

type Values = Record<string, unknown>;

/** What the app added, or what means nothing without the record that it points to. */
const UNREADABLE = /^(id|opened|was|sentAt|markedAt|deviceTime|rest|confirmed|notesWere)$|Ids?$/;

function capitalised(field: string): string {
  return field.charAt(0).toUpperCase() + field.slice(1).replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

function said(field: string, value: unknown, formats: Formats): string {
  if (UNREADABLE.test(field) || value === null || value === undefined) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return field === 'amount' ? formats.money(value) : String(value);
  if (typeof value === 'string') {
    if (date.safeParse(value).success) return formats.day(value);
    return instant.safeParse(value).success ? formats.dateTime(value) : value;
  }
  const parts = Object.entries(value).map(([inner, each]) => said(inner, each, formats));
  return parts.filter(Boolean).join(Array.isArray(value) ? '\n' : ', ');
}

/** All that its owner put into a write, in words. It must stay within reach when its record and its form are gone. */
export function enteredIn({ route, input, rows }: Pending<Route>, formats: Formats): { label: string; text: string }[] {
  const inPath = pathFields(route as Route);
  return Object.entries(input as Values)
    .filter(([field]) => !inPath.includes(field))
    .flatMap(([field, value]) => {
      if (field !== rows?.field) return [{ label: capitalised(field), text: said(field, value, formats) }];
      return (value as Values[]).map((row) => ({
        label: rows.names[String(row[rows.key])] ?? '',
        text: capitalised(said('', row, formats)) || 'Cleared',
      }));
    })
    .filter(({ text }) => text);
}
