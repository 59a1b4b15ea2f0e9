import { computed, inject, type Signal } from '@angular/core';
import { thresholdOf } from '#models/attendance/attendance';
import { Session } from '../../../services/accounts/session';

/** The percentage below which this college flags a student. */
export function injectThreshold(): Signal<number> {
  const { institution } = inject(Session);
  return computed(() => thresholdOf(institution()));
}
