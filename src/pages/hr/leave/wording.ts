import { inject, Pipe, type PipeTransform } from '@angular/core';
import type { LeavePeriod } from '#models/hr/leave-days';
import { daysOver } from '#models/hr/leave';
import { LEAVE_TYPE_LABELS, type AllowanceUse, type LeaveType } from '#models/hr/leave-request';
import { counted } from '#models/base/plural';
import { Formats } from '../../../services/formats';

@Pipe({ name: 'span' })
export class SpanPipe implements PipeTransform {
  private readonly formats = inject(Formats);

  transform({ from, to, fromMidday, toMidday }: LeavePeriod): string {
    const days = this.formats.dayRange(from, to);
    if (fromMidday && toMidday) return `${days}, midday to midday`;
    if (fromMidday) return from === to ? `${days}, afternoon` : `${days}, from midday`;
    if (toMidday) return from === to ? `${days}, morning` : `${days}, until midday`;
    return days;
  }
}

@Pipe({ name: 'leaveType' })
export class LeaveTypePipe implements PipeTransform {
  transform(type: LeaveType): string {
    return LEAVE_TYPE_LABELS[type];
  }
}

/** "7 of 8 days in 2027", or "9 days in 2027, 1 over the allowance of 8". */
export function describeUse(use: AllowanceUse): string {
  const used = `${counted(use.used, 'day')} in ${use.year}`;
  if (use.allowed === null) return used;
  if (daysOver(use) > 0) return `${used}, ${daysOver(use)} over the allowance of ${use.allowed}`;
  return `${use.used} of ${counted(use.allowed, 'day')} in ${use.year}`;
}
