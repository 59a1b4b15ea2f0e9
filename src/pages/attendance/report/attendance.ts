import { ChangeDetectionStrategy, Component, computed, viewChild } from '@angular/core';
import { downloadOutline } from 'ionicons/icons';
import { attendanceReportApi } from '#models/attendance/attendance-report.api';
import type { Action } from '../../shared/layout/action';
import { Chart } from '../../shared/layout/chart';
import { termOptions } from '../../shared/forms/choices';
import { injectDownload } from '../../shared/files/download-button';
import { Figure } from '../../shared/layout/figure';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LIST, type Filter, type ItemOf, type List } from '../../shared/lists/list';
import { Page } from '../../shared/layout/page';
import { injectThreshold } from '../../shared/attendance/threshold';

const COURSES_CHARTED = 12;

type Course = ItemOf<typeof attendanceReportApi.read>;

@Component({
  selector: 'app-attendance-report',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Chart, Figure, FORMAT_PIPES, LIST, Page],
  template: `
    <app-page heading="Attendance report" [actions]="actions">
      <app-list
        #list
        noun="course"
        emptyText="The report fills as registers are taken."
        [route]="route"
        [filters]="filters()"
        [keyOf]="keyOf"
        [link]="link"
      >
        @if (list.total() > 0 && list.reply(); as all) {
          <div class="sheet figures">
            <app-figure label="Attendance" [value]="all.percent | percentage"
              >Over {{ all.held | counted: 'mark' }}</app-figure
            >
            @if (all.excused > 0) {
              <app-figure label="Raw attendance" [value]="all.rawPercent | percentage"
                >Counting {{ all.excused | counted: 'excused absence' }}</app-figure
              >
            }
            <app-figure
              [label]="'Courses below ' + threshold() + '%'"
              [tone]="all.coursesBelow ? 'bad' : 'neutral'"
              [value]="all.coursesBelow | decimal"
              >Of {{ all.total | decimal }}</app-figure
            >
          </div>
          @if (chart().labels.length > 0) {
            <app-chart
              heading="Lowest attendance on this page"
              category="Course"
              unit="percent"
              kind="bar"
              horizontal
              [min]="0"
              [max]="100"
              [labels]="chart().labels"
              [series]="chart().series"
            />
          }
        }
        <ng-template appColumn="Course" [of]="list" let-course>{{ course.title }}</ng-template>
        <ng-template appColumn="Code" [of]="list" let-course>{{ course.code }}</ng-template>
        <ng-template appColumn="Term" kind="desk" [of]="list" let-course>{{ course.termName }}</ng-template>
        <ng-template [appColumn]="'Students below ' + threshold() + '%'" labelled [of]="list" let-course
          >{{ course.below | decimal }} of {{ course.students | decimal }}</ng-template
        >
        @if (list.reply()?.excused) {
          <ng-template appColumn="Raw" labelled [of]="list" let-course>{{
            course.rawPercent | percentage
          }}</ng-template>
        }
        <ng-template appColumn="Attendance" kind="number" [of]="list" let-course>
          <span class="strong" [class.bad]="course.flagged">{{ course.percent | percentage }}</span>
        </ng-template>
      </app-list>
    </app-page>
  `,
})
export class AttendanceReportPage {
  private readonly list = viewChild<List<typeof attendanceReportApi.read>>('list');
  private readonly terms = termOptions();
  private readonly download = injectDownload();
  protected readonly route = attendanceReportApi.read;
  protected readonly threshold = injectThreshold();
  protected readonly filters = computed<Filter[]>(() => [
    { name: 'termId', label: 'Term', all: 'Current term', options: this.terms() },
  ]);
  protected readonly keyOf = ({ courseId }: Course): string => courseId;
  protected readonly link = ({ courseId }: Course): string => `/attendance/${courseId}`;

  protected readonly chart = computed(() => {
    const courses = (this.list()?.items() ?? []).filter(({ held }) => held > 0).slice(0, COURSES_CHARTED);
    return {
      labels: courses.map(({ code }) => code),
      series: [{ label: 'Attendance', values: courses.map(({ percent }) => percent) }],
    };
  });

  protected readonly actions: Action[] = [
    {
      label: 'Export CSV',
      icon: downloadOutline,
      primary: true,
      run: () => this.download(this.route, { ...this.list()?.matching(), format: 'csv' }),
    },
  ];
}
