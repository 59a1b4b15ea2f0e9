import { computed, inject, type Signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { bookOutline, personOutline } from 'ionicons/icons';
import { debounceTime } from 'rxjs';
import type { Course } from '#models/courses/course';
import { coursesApi, enrolmentsApi, coursesOpenTo } from '#models/courses/courses.api';
import { mapById } from '#models/base/ids';
import { peopleApi } from '#models/people/people.api';
import { ROLE_LABELS } from '#models/access/roles';
import { fold, searchFor, searchWords } from '#models/base/search';
import { sectionsFor } from '../../../config/navigation';
import { Connection } from '../../../data/connection';
import { query } from '../../../data/query';
import { Session } from '../../../services/accounts/session';
import { SEARCH_WORDS } from '../../../config/search-words';

export interface Finding {
  label: string;
  detail: string;
  icon: string;
  link: string;
}

export interface Findings {
  groups: Signal<{ heading: string; items: Finding[] }[]>;
  /** The server has yet to answer for this text. */
  pending: Signal<boolean>;
  /** Only what is on the device was searched. */
  offline: Signal<boolean>;
}

const MOST_OF_A_KIND = 6;
const TYPING_PAUSE_MS = 120;

function joined(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function courseFinding({ id, code, title, termName }: Course): Finding {
  return { label: `${code} ${title}`, detail: termName, icon: bookOutline, link: `/courses/${id}` };
}

/** What the signed-in person can open that matches `text`. Nothing is read while it is undefined. */
export function injectFindings(text: Signal<string | undefined>): Findings {
  const session = inject(Session);
  const { online } = inject(Connection);
  const typed = computed(() => text()?.trim() ?? '');
  const asked = toSignal(toObservable(typed).pipe(debounceTime(TYPING_PAUSE_MS)), { initialValue: '' });
  const request = computed(() => (asked() ? { q: asked(), limit: MOST_OF_A_KIND } : undefined));

  const openable = computed(() => coursesOpenTo(session.user()));
  const savedCourses = query(coursesApi.list, () => (text() === undefined ? undefined : openable()));
  const courses = query(coursesApi.list, () => openable() && request() && { ...openable(), ...request() });
  const people = query(peopleApi.list, () => (session.can(peopleApi.list) ? request() : undefined));
  const students = query(enrolmentsApi.search, () => (session.can(enrolmentsApi.search) ? request() : undefined));
  const remote = [courses, people, students];

  const groups = computed(() => {
    const words = searchWords(typed());
    // Answers to earlier text are sifted too, so that Enter never opens something that has stopped matching.
    const fits = searchFor(typed());
    const screens = sectionsFor(session.user()).flatMap(({ heading, screens }) =>
      screens.map(({ label, icon, path }) => ({ label, detail: heading === label ? '' : heading, icon, link: path })),
    );
    if (words.length === 0) return [{ heading: 'Screens', items: screens }];

    const known = [...(savedCourses.data()?.items ?? []), ...(courses.data()?.items ?? [])];
    const distinct = [...mapById(known).values()];
    const foundPeople = (people.data()?.items ?? [])
      .filter(({ name, email, studentNo }) => fits(name, email, studentNo))
      .map(({ id, name, email, studentNo, role, active }) => ({
        label: name,
        detail: joined(ROLE_LABELS[role], studentNo ?? email, !active && 'Deactivated'),
        icon: personOutline,
        link: `/people/${id}`,
      }));
    const foundStudents = (students.data()?.items ?? [])
      .filter(({ name, email, studentNo }) => fits(name, email, studentNo))
      .map(({ name, email, studentNo, courseId, courseCode }) => ({
        label: name,
        detail: joined(studentNo, courseCode),
        icon: personOutline,
        link: `/courses/${courseId}?tab=roster&q=${encodeURIComponent(studentNo ?? email)}`,
      }));
    const begins = (name: string): boolean => words.every((word) => ` ${fold(name)}`.includes(` ${word}`));
    const byName = screens.filter(({ label }) => begins(label));
    const byHeading = screens.filter(
      ({ label, detail, link }) => !begins(label) && begins(`${detail} ${label} ${SEARCH_WORDS[link] ?? ''}`),
    );
    return [
      { heading: 'Screens', items: [...byName, ...byHeading] },
      { heading: 'Courses', items: distinct.filter(({ code, title }) => fits(code, title)).map(courseFinding) },
      { heading: 'People', items: foundPeople },
      { heading: 'Your students', items: foundStudents },
    ]
      .filter(({ items }) => items.length > 0)
      .map(({ heading, items }) => ({ heading, items: items.slice(0, MOST_OF_A_KIND) }));
  });

  return {
    groups,
    pending: computed(() => online() && (typed() !== asked() || remote.some((each) => each.loading()))),
    offline: computed(() => !online() || remote.some((each) => each.offline() || each.error())),
  };
}
