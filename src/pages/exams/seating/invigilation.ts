import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { hallsApi } from '#models/exams/seating/halls.api';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import { Empty } from '../../shared/feedback/empty';
import { State } from '../../shared/feedback/state';
import { Page } from '../../shared/layout/page';
import { HallRows } from './hall-rows';

@Component({
  selector: 'app-invigilation',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, HallRows, Page, State],
  template: `
    <app-page heading="Invigilation" back="/home" narrow>
      <app-state [of]="halls" />
      @if (halls.data()?.total === 0) {
        <app-empty
          class="sheet"
          heading="You have no halls to watch"
          text="You are told when the exam office gives you one."
        />
      }
      <app-hall-rows heading="Coming up" [halls]="groups().coming" />
      <app-hall-rows heading="Earlier" [halls]="groups().past" />
    </app-page>
  `,
})
export class InvigilationPage {
  private readonly formats = inject(Formats);
  protected readonly halls = query(hallsApi.own, () => ({}));
  protected readonly groups = computed(() => {
    const all = this.halls.data()?.items ?? [];
    const coming = all.filter(({ end }) => this.formats.dateOf(end) >= this.formats.today());
    return { coming, past: all.filter((hall) => !coming.includes(hall)).reverse() };
  });
}
