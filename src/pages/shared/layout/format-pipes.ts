import { Pipe, computed, inject, type PipeTransform } from '@angular/core';
import { counted } from '#models/base/plural';
import { Formats, type DateStyle } from '../../../services/formats';

type Maybe<Value> = Value | null | undefined;

function orDash<Value>(value: Maybe<Value>, format: (value: Value) => string): string {
  return value === null || value === undefined || value === '' ? '–' : format(value);
}

@Pipe({ name: 'day' })
export class DayPipe implements PipeTransform {
  private readonly formats = inject(Formats);

  transform(value: Maybe<string>, style?: DateStyle): string {
    return orDash(value, (known) => this.formats.day(known, style));
  }
}

@Pipe({ name: 'time' })
export class TimePipe implements PipeTransform {
  private readonly formats = inject(Formats);

  transform(value: Maybe<string>): string {
    return orDash(value, (known) => this.formats.time(known));
  }
}

@Pipe({ name: 'dateTime' })
export class DateTimePipe implements PipeTransform {
  private readonly formats = inject(Formats);

  transform(value: Maybe<string>, style?: DateStyle): string {
    return orDash(value, (known) => this.formats.dateTime(known, style));
  }
}

/** Impure, since its words change with the time. */
@Pipe({ name: 'relative', pure: false })
export class RelativePipe implements PipeTransform {
  private readonly formats = inject(Formats);
  private last?: { value: Maybe<string>; text: () => string };

  transform(value: Maybe<string>): string {
    if (!this.last || this.last.value !== value)
      this.last = { value, text: computed(() => orDash(value, (known) => this.formats.relative(known))) };
    return this.last.text();
  }
}

@Pipe({ name: 'month' })
export class MonthPipe implements PipeTransform {
  private readonly formats = inject(Formats);

  transform(value: Maybe<string>): string {
    return orDash(value, (known) => this.formats.day(known, 'month'));
  }
}

@Pipe({ name: 'decimal' })
export class DecimalPipe implements PipeTransform {
  private readonly formats = inject(Formats);

  transform(value: Maybe<number>, decimals?: number): string {
    return orDash(value, (known) => this.formats.decimal(known, decimals));
  }
}

@Pipe({ name: 'percentage' })
export class PercentagePipe implements PipeTransform {
  private readonly formats = inject(Formats);

  transform(value: Maybe<number>, decimals?: number): string {
    return orDash(value, (known) => this.formats.percentage(known, decimals));
  }
}

@Pipe({ name: 'money' })
export class MoneyPipe implements PipeTransform {
  private readonly formats = inject(Formats);

  transform(value: Maybe<number>, currency?: string): string {
    return orDash(value, (known) => this.formats.money(known, currency));
  }
}

@Pipe({ name: 'bytes' })
export class BytesPipe implements PipeTransform {
  private readonly formats = inject(Formats);

  transform(value: Maybe<number>): string {
    return orDash(value, (known) => this.formats.bytes(known));
  }
}

@Pipe({ name: 'counted' })
export class CountedPipe implements PipeTransform {
  transform(value: Maybe<number>, noun: string, plural?: string): string {
    return orDash(value, (known) => counted(known, noun, plural));
  }
}

export const FORMAT_PIPES = [
  DayPipe,
  TimePipe,
  DateTimePipe,
  RelativePipe,
  MonthPipe,
  DecimalPipe,
  PercentagePipe,
  MoneyPipe,
  BytesPipe,
  CountedPipe,
] as const;
