import { computed, inject, type Signal } from '@angular/core';
import type { ExamStatus } from '#models/exams/exam';
import { examsApi } from '#models/exams/exams.api';
import { LIMITS } from '#models/base/limits';
import { query } from '../../data/query';
import { Session } from '../../services/accounts/session';
import type { Option } from '../shared/forms/field-types';

/** The caller's exams of these statuses, the latest first, for a filter. */
export function examOptions(...statuses: ExamStatus[]): Signal<Option[]> {
  const withDepartment = inject(Session).can(['head']) || undefined;
  const exams = query(examsApi.list, () => ({ limit: LIMITS.pageRows, withDepartment }));
  return computed(() =>
    (exams.data()?.items ?? [])
      .filter(({ status }) => statuses.includes(status))
      .map(({ id, name, termName }) => ({ value: id, label: `${name}, ${termName}` })),
  );
}
