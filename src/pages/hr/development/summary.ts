import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { developmentApi } from '#models/hr/development.api';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import { groupOptions } from '../../shared/forms/choices';
import { DownloadButton } from '../../shared/files/download-button';
import { FileLink } from '../../shared/files/file-link';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LIST, type Filter } from '../../shared/lists/list';
import { State } from '../../shared/feedback/state';
import { Stepper } from '../../shared/forms/stepper';
import { urlParam } from '../../shared/lists/url-params';

/** For administrators: one year by department, and the entries behind it. */
@Component({
  selector: 'app-development-summary',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DownloadButton, FileLink, FORMAT_PIPES, LIST, State, Stepper],
  host: { class: 'stack' },
  template: `
    <div class="cluster between">
      <app-stepper unit="year" [label]="'' + year()" (step)="chosenYear.set('' + (year() + $event))" />
      <div class="cluster">
        <app-download-button
          label="Export departments"
          [route]="api.summary"
          [input]="{ year: year(), format: 'csv' }"
        />
        <app-download-button
          label="Export people"
          [route]="api.summary"
          [input]="{ year: year(), format: 'csv', by: 'person' }"
        />
      </div>
    </div>
    <app-state [of]="summary" />
    @if (summary.data(); as summary) {
      <div class="sheet scroll-x flush" tabindex="0" role="group" aria-label="By department">
        <table class="table">
          <thead>
            <tr>
              <th scope="col">Department</th>
              <th scope="col" class="number">Took part</th>
              <th scope="col" class="number">Hours</th>
            </tr>
          </thead>
          <tbody>
            @for (row of summary.items; track row.departmentId) {
              <tr>
                <th scope="row">{{ row.name }}</th>
                <td class="number">{{ row.participants }} of {{ row.staff }}</td>
                <td class="number">{{ row.hours | decimal }}</td>
              </tr>
            }
          </tbody>
          <tfoot>
            <tr>
              <th scope="row">Total</th>
              <td class="number">{{ summary.all.participants }} of {{ summary.all.staff }}</td>
              <td class="number">{{ summary.all.hours | decimal }}</td>
            </tr>
          </tfoot>
        </table>
      </div>
    }
    <app-list
      #list
      noun="entry"
      [emptyHeading]="'No entries in ' + year()"
      [route]="api.list"
      [input]="{ year: year() }"
      [filters]="filters()"
    >
      <ng-template appColumn="Name" [of]="list" let-entry>{{ entry.userName }}</ng-template>
      <ng-template appColumn="Activity" [of]="list" let-entry>{{ entry.title }}</ng-template>
      <ng-template appColumn="Date" [of]="list" let-entry>{{ entry.date | day }}</ng-template>
      <ng-template appColumn="Certificate" [of]="list" let-entry>
        @if (entry.certificate) {
          <app-file-link class="nowrap" label="Certificate" [file]="entry.certificate" />
        }
      </ng-template>
      <ng-template appColumn="Hours" kind="number" [of]="list" let-entry>{{ entry.hours | decimal }} h</ng-template>
    </app-list>
  `,
})
export class DevelopmentSummary {
  private readonly thisYear = Number(inject(Formats).today().slice(0, 4));
  private readonly departments = groupOptions('departments');
  protected readonly api = developmentApi;
  protected readonly chosenYear = urlParam('year');
  protected readonly year = computed(() => Number(this.chosenYear()) || this.thisYear);
  protected readonly summary = query(developmentApi.summary, () => ({ year: this.year() }));
  protected readonly filters = computed<Filter[]>(() => [
    { name: 'departmentId', label: 'Department', options: this.departments() },
  ]);
}
