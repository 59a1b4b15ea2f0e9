import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { coursesApi, type CourseDetail } from '#models/courses/courses.api';
import { counted } from '#models/base/plural';
import { query } from '../../data/query';
import { Session } from '../../services/accounts/session';
import type { Action } from '../shared/layout/action';
import { Writer } from '../shared/feedback/writer';
import { Page } from '../shared/layout/page';
import { Stamp } from '../shared/feedback/stamp';
import { State } from '../shared/feedback/state';
import { Tabs, type Tab } from '../shared/layout/tabs';
import { ThreadList } from '../shared/coursework/thread-list';
import { AssignmentsTab } from './assignments-tab';
import { ClassesTab } from './classes-tab';
import { CourseForm } from './course-form';
import { ContentTab } from './content/content-tab';
import { GroupsTab } from './groups/groups-tab';
import { RosterTab } from './roster-tab';

@Component({
  selector: 'app-course',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AssignmentsTab,
    ClassesTab,
    CourseForm,
    ContentTab,
    GroupsTab,
    ThreadList,
    Page,
    RosterTab,
    Stamp,
    State,
    Tabs,
  ],
  template: `
    <app-page back="/courses" [heading]="course.data()?.title ?? 'Course'" [subheading]="facts()" [actions]="actions()">
      @if (course.data()?.archived) {
        <app-stamp pageStatus>Archived</app-stamp>
      }
      <app-state [of]="course" />
      @if (course.data(); as course) {
        <app-tabs #sections [tabs]="tabs">
          @switch (sections.current()) {
            @case ('materials') {
              <app-content-tab [course]="course" />
            }
            @case ('assignments') {
              <app-assignments-tab [course]="course" />
            }
            @case ('classes') {
              <app-classes-tab [course]="course" />
            }
            @case ('questions') {
              <app-thread-list [courseId]="course.id" />
            }
            @case ('groups') {
              <app-groups-tab [course]="course" />
            }
            @case ('roster') {
              <app-roster-tab [course]="course" />
            }
          }
        </app-tabs>
      }
      @if (isAdmin) {
        <app-course-form />
      }
    </app-page>
  `,
})
export class CoursePage {
  readonly id = input.required<string>();

  private readonly session = inject(Session);
  private readonly writer = inject(Writer);
  private readonly navigation = inject(NavController);
  private readonly editor = viewChild(CourseForm);
  protected readonly role = inject(Session).role();
  protected readonly isAdmin = inject(Session).can(coursesApi.update);
  protected readonly course = query(coursesApi.read, () => ({ id: this.id() }));

  protected readonly tabs: Tab[] = [
    { id: 'materials', label: 'Content' },
    { id: 'assignments', label: 'Assignments' },
    { id: 'questions', label: 'Questions' },
    { id: 'classes', label: 'Classes' },
    { id: 'roster', label: 'Roster', hidden: this.role === 'student' },
    { id: 'groups', label: 'Groups', hidden: this.role === 'student' },
  ];

  protected readonly facts = computed(() => {
    const course = this.course.data();
    if (!course) return undefined;
    const teachers = course.faculty.map(({ name }) => name).join(', ');
    const credits = course.credits === null ? 'Credits not entered' : counted(course.credits, 'credit');
    const ownGroups = this.role === 'student' ? course.groups.map(({ name }) => name) : [];
    return [course.code, ...ownGroups, course.termName, credits, teachers].filter(Boolean).join(' · ');
  });

  protected readonly actions = computed<Action[]>(() => {
    const course = this.course.data();
    if (!course) return [];
    const attendance = { label: 'Attendance', minor: true, link: `/attendance/${course.id}` };
    const gradebook = {
      label: 'Gradebook',
      minor: true,
      hidden: !this.keepsGradebook(course),
      link: `/courses/${course.id}/gradebook`,
    };
    if (!this.isAdmin) return [gradebook, attendance];
    return [
      { label: 'Edit course', run: () => this.editor()?.form.edit(course) },
      gradebook,
      attendance,
      { label: 'Restore', hidden: !course.archived, run: () => this.setArchived(course, false) },
      { label: 'Archive', hidden: course.archived, run: () => this.setArchived(course, true) },
      { label: 'Delete', danger: true, run: () => this.remove(course) },
    ];
  });

  private keepsGradebook({ facultyIds }: CourseDetail): boolean {
    return this.session.can(['exams']) || facultyIds.includes(this.session.user()?.id ?? '');
  }

  private setArchived({ id, code, studentCount }: CourseDetail, archived: boolean): Promise<unknown> {
    const message = `It moves to the archived courses of its staff and ${counted(studentCount, 'student')}. Its records stay, and you can restore it.`;
    return this.writer.write(
      coursesApi.update,
      { id, archived },
      {
        confirm: archived ? { title: `Archive ${code}?`, message, action: 'Archive' } : undefined,
        queue: { label: `${archived ? 'Archive' : 'Restore'} ${code}` },
        done: `${code} ${archived ? 'archived' : 'restored'}`,
      },
    );
  }

  private async remove({ id, code, studentCount }: CourseDetail): Promise<void> {
    const message = `Its ${counted(studentCount, 'enrolment goes', 'enrolments go')} with it. A course that has attendance, work or marks cannot be deleted; archive it instead.`;
    const outcome = await this.writer.write(
      coursesApi.remove,
      { id },
      {
        confirm: { title: `Delete ${code}?`, message, action: 'Delete', danger: true },
        queue: { label: `Delete ${code}` },
        done: `${code} deleted`,
      },
    );
    if (outcome) await this.navigation.navigateBack('/courses');
  }
}
