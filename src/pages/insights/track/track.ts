import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import {
  addCircleOutline,
  checkmarkDoneOutline,
  chevronForward,
  createOutline,
  schoolOutline,
  walletOutline,
} from 'ionicons/icons';
import { nextSteps, verdictOf, type Step } from '#models/insights/next-steps';
import { trackApi } from '#models/insights/track.api';
import { query } from '../../../data/query';
import { Session } from '../../../services/accounts/session';
import { Formats } from '../../../services/formats';
import { State } from '../../shared/feedback/state';
import { CourseTrack } from '../../shared/insights/course-track';
import { TrackFigures } from '../../shared/insights/track-figures';
import { Page } from '../../shared/layout/page';
import { CreditBar } from '../../shared/programmes/credit-bar';
import { GuardianLinks } from './guardian-links';

const ICONS: Record<Step['area'], string> = {
  attendance: checkmarkDoneOutline,
  marks: createOutline,
  fees: walletOutline,
  degree: schoolOutline,
  registration: addCircleOutline,
};

@Component({
  selector: 'app-track',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CourseTrack, CreditBar, GuardianLinks, IonIcon, Page, RouterLink, State, TrackFigures],
  templateUrl: './track.html',
  styleUrl: './track.scss',
})
export class TrackPage {
  private readonly user = inject(Session).user;
  private readonly formats = inject(Formats);
  protected readonly icons = ICONS;
  protected readonly onward = chevronForward;
  protected readonly track = query(trackApi.read, () => {
    const id = this.user()?.id;
    return id ? { id } : undefined;
  });

  protected readonly steps = computed(() => {
    const [track, formats] = [this.track.data(), this.formats];
    const steps = track
      ? nextSteps(track, { money: (amount) => formats.money(amount), day: (day) => formats.day(day) })
      : [];
    return steps.map((step) => {
      const [path, search] = step.link.split('?');
      return { ...step, path, queryParams: Object.fromEntries(new URLSearchParams(search)) };
    });
  });
  protected readonly verdict = computed(() => {
    const track = this.track.data();
    return track && verdictOf(track, this.steps());
  });
}
