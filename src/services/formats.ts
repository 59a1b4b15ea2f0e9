import { Injectable, computed, inject, untracked } from '@angular/core';
import { DAY_MS, daysBetween, HOUR_MS, MINUTE_MS } from '#models/base/days';
import { formatMoney, type DecimalMark } from '#models/base/money';
import { wallClockAt } from '#models/base/wall-clock';
import { Clock } from '../data/clock';
import { Session } from './accounts/session';

const DATE_STYLES = {
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

/** Further from today than this, a date without its year would be taken for another. */
const YEAR_GOES_UNSAID_MS = 180 * DAY_MS;

const TIME: Intl.DateTimeFormatOptions = { timeStyle: 'short' };

/** Dates, numbers and money in the device's locale, and in the institution's time zone and currency. */
@Injectable({ providedIn: 'root' })
export class Formats {
  private readonly clock = inject(Clock);
  private readonly session = inject(Session);
  private readonly dateFormats = new Map<string, Intl.DateTimeFormat>();
  private readonly numberFormats = new Map<string, Intl.NumberFormat>();
  private readonly relativeFormat = new Intl.RelativeTimeFormat('en', { numeric: 'auto' });
  private readonly deviceZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  private readonly locale = new Intl.NumberFormat().resolvedOptions().locale;

  readonly decimalMark: DecimalMark = (0.5).toLocaleString(this.locale).includes(',') ? ',' : '.';
  readonly timeZone = computed(() => this.session.institution()?.timeZone ?? 'UTC');
  readonly currency = computed(() => this.session.institution()?.currency ?? 'USD');
  readonly today = computed(() => this.dateOf(this.clock.now()));

  /** The institution's calendar date at an instant, as `YYYY-MM-DD`. */
  dateOf(instant: string | number): string {
    return wallClockAt(instant, this.timeZone()).slice(0, 10);
  }

  /** Whether the device would give this instant another time of day than the institution does. */
  isAwayAt(instant: string): boolean {
    return wallClockAt(instant, this.deviceZone) !== wallClockAt(instant, this.timeZone());
  }

  /** Takes an instant, a plain date or a month. */
  day(value: string, style: DateStyle = 'medium'): string {
    const isFar = Math.abs(Date.parse(value) - Date.parse(untracked(this.today))) > YEAR_GOES_UNSAID_MS;
    const options = isFar ? { ...DATE_STYLES[style], year: 'numeric' as const } : DATE_STYLES[style];
    return this.dateFormat(value, options).format(new Date(value));
  }

  dayRange(from: string, to: string, style: DateStyle = 'medium'): string {
    return this.dateFormat(from, DATE_STYLES[style]).formatRange(new Date(from), new Date(to));
  }

  /** Takes an instant or a wall-clock `HH:mm`. */
  time(value: string): string {
    return this.dateFormat(value, TIME).format(new Date(value.length === 5 ? `2000-01-01T${value}Z` : value));
  }

  dateTime(instant: string, style: DateStyle = 'medium'): string {
    return `${this.day(instant, style)}, ${this.time(instant)}`;
  }

  /** "5 minutes ago", "tomorrow", "in 3 days"; beyond a month, the date. */
  relative(value: string): string {
    const isInstant = value.includes('T');
    const ahead = Date.parse(value) - Date.parse(this.clock.now());
    if (isInstant && Math.abs(ahead) < MINUTE_MS) return 'just now';
    if (isInstant && Math.abs(ahead) < HOUR_MS)
      return this.relativeFormat.format(Math.trunc(ahead / MINUTE_MS), 'minute');
    const days = daysBetween(this.today(), isInstant ? this.dateOf(value) : value);
    if (isInstant && days === 0) return this.relativeFormat.format(Math.trunc(ahead / HOUR_MS), 'hour');
    return Math.abs(days) <= 30 ? this.relativeFormat.format(days, 'day') : this.day(value);
  }

  /** With exactly `decimals` decimals, or else as many as it has, up to two. */
  decimal(value: number, decimals?: number): string {
    return this.numberFormat({ minimumFractionDigits: decimals, maximumFractionDigits: decimals ?? 2 }).format(value);
  }

  /** Takes a figure out of 100. */
  percentage(value: number, decimals = 1): string {
    return `${this.decimal(value, decimals)}%`;
  }

  money(minorUnits: number, currency = this.currency()): string {
    return formatMoney(minorUnits, currency, this.locale);
  }

  bytes(size: number): string {
    if (size < 1024) return `${size} B`;
    const power = Math.min(3, Math.floor(Math.log2(size) / 10));
    const figure = this.numberFormat({ maximumFractionDigits: power > 1 ? 1 : 0 }).format(size / 1024 ** power);
    return `${figure} ${['kB', 'MB', 'GB'][power - 1]}`;
  }

  private dateFormat(value: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    // A plain date belongs to no zone. It is parsed as UTC, so it must be shown as UTC.
    const zoned = { ...options, timeZone: value.includes('T') ? this.timeZone() : 'UTC' };
    return kept(this.dateFormats, zoned, () => new Intl.DateTimeFormat(this.locale, zoned));
  }

  private numberFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
    return kept(this.numberFormats, options, () => new Intl.NumberFormat(this.locale, options));
  }
}

/** Building an `Intl` format costs far more than using one. */
function kept<Format>(formats: Map<string, Format>, options: object, build: () => Format): Format {
  const key = JSON.stringify(options);
  const format = formats.get(key) ?? build();
  formats.set(key, format);
  return format;
}
