import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { registrationApi } from '#models/programmes/registration.api';
import { Clock } from '../../../data/clock';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import { Empty } from '../../shared/feedback/empty';
import { State } from '../../shared/feedback/state';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { urlParam } from '../../shared/lists/url-params';
import { TermOffers } from './term-offers';

@Component({
  selector: 'app-own-registration',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, FORMAT_PIPES, Page, State, TermOffers],
  template: `
    <app-page heading="Registration" [subheading]="subheading()">
      <app-state [of]="offers" />
      @if (terms().length > 1) {
        <div class="segments" role="group" aria-label="Term">
          @for (each of terms(); track each.id) {
            <button type="button" [attr.aria-pressed]="each === term()" (click)="termId.set(each.id)">
              {{ each.name }}
            </button>
          }
        </div>
      }
      @if (term(); as term) {
        <app-term-offers [term]="term">
          @if (term.others > 0) {
            <button type="button" class="button" (click)="all.set('1')">
              Show {{ term.others | counted: 'course' }} outside my programme
            </button>
          }
        </app-term-offers>
      } @else if (offers.data()) {
        <app-empty
          class="sheet"
          heading="Registration is not open"
          text="You will be told when it opens. Until then, the records office enrols you."
        />
      }
    </app-page>
  `,
})
export class OwnRegistrationPage {
  private readonly formats = inject(Formats);
  private readonly clock = inject(Clock);
  protected readonly all = urlParam('all');
  protected readonly termId = urlParam('termId');
  protected readonly offers = query(registrationApi.offers, () => ({ all: this.all() ? true : undefined }));
  protected readonly terms = computed(() => this.offers.data()?.items ?? []);
  protected readonly term = computed(() => this.terms().find(({ id }) => id === this.termId()) ?? this.terms()[0]);

  protected readonly subheading = computed(() => {
    const [term, now] = [this.term(), this.clock.now()];
    if (!term) return undefined;
    const { opens, closes } = term.window;
    if (now < opens) return `${term.name} opens on ${this.formats.dateTime(opens)}`;
    return now > closes ? `${term.name} has closed` : `${term.name} is open until ${this.formats.dateTime(closes)}`;
  });
}
