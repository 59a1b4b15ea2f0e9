import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { counted, listed } from '#models/base/plural';
import { barOfWindow, creditsOf, judgeRegistration, type Verdict } from '#models/programmes/registration-rules';
import { registrationApi, type Offer, type TermOnOffer } from '#models/programmes/registration.api';
import { Clock } from '../../../data/clock';
import { Empty } from '../../shared/feedback/empty';
import { Notice } from '../../shared/feedback/notice';
import { Stamp } from '../../shared/feedback/stamp';
import type { Tone } from '../../shared/feedback/tone';
import { Writer } from '../../shared/feedback/writer';
import type { Action } from '../../shared/layout/action';
import { ActionButton } from '../../shared/layout/action-button';
import { Dialog } from '../../shared/layout/dialog';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { describeTimes, Week } from './week';

interface JudgedOffer extends Offer {
  verdict: Verdict;
  isEnrolled: boolean;
  isFull: boolean;
  details: string;
  times: string;
  caution: string | undefined;
  standing: string;
  tone: Tone;
}

function standingOf({ seats, taken, position }: Offer, isEnrolled: boolean): [string, Tone] {
  if (isEnrolled) return ['Registered', 'good'];
  if (position) return [`Waiting, no. ${position}`, 'info'];
  return taken >= seats ? ['Full', 'warn'] : [`${counted(seats - taken, 'seat')} left`, 'neutral'];
}

function judged(offer: Offer, { student, window }: TermOnOffer): JudgedOffer {
  const isEnrolled = student.taking.some(({ id }) => id === offer.id);
  const { bars, provisionalOn } = judgeRegistration(offer, student, window.creditLimit);
  // A seat that is held can only be lost to a prerequisite.
  const verdict = { bars: isEnrolled ? bars.filter(({ code }) => code === 'prerequisite') : bars, provisionalOn };
  const provisional = provisionalOn.length > 0 ? `Provisional until you pass ${listed(provisionalOn)}.` : undefined;
  const [standing, tone] = standingOf(offer, isEnrolled);
  const need = student.passedIds.includes(offer.subjectId) ? 'Already passed' : offer.need;
  return {
    ...{ ...offer, verdict, isEnrolled, standing, tone, isFull: offer.taken >= offer.seats },
    details: [offer.code, counted(offer.credits, 'credit'), need].filter(Boolean).join(' · '),
    times: describeTimes(offer),
    caution: verdict.bars.find(({ code }) => code !== 'on_hold')?.message ?? provisional,
  };
}

/** One term's courses, beside the week that the student has so far. */
@Component({
  selector: 'app-term-offers',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, Dialog, Empty, FORMAT_PIPES, Notice, Stamp, Week],
  templateUrl: './term-offers.html',
})
export class TermOffers {
  readonly term = input.required<TermOnOffer>();

  private readonly writer = inject(Writer);
  private readonly clock = inject(Clock);
  private readonly offers = computed(() => this.term().offers.map((offer) => judged(offer, this.term())));
  protected readonly chosenId = signal<string | undefined>(undefined);
  protected readonly chosen = computed(() => this.offers().find(({ id }) => id === this.chosenId()));
  protected readonly others = computed(() => this.term().student.taking.filter(({ id }) => id !== this.chosenId()));
  protected readonly credits = computed(() => creditsOf(this.term().student.taking));

  protected readonly groups = computed(() => {
    const hasNeeds = this.offers().some(({ need }) => need);
    const rest = hasNeeds ? 'Other courses' : 'On offer';
    const headingOf = ({ isEnrolled, position, need }: JudgedOffer): string =>
      isEnrolled || position ? 'Your courses' : need ? 'Your programme needs' : rest;
    return ['Your courses', 'Your programme needs', rest]
      .map((heading) => ({ heading, offers: this.offers().filter((offer) => headingOf(offer) === heading) }))
      .filter(({ offers }) => offers.length > 0);
  });

  protected readonly action = computed((): Action | undefined => {
    const offer = this.chosen();
    if (!offer) return undefined;
    if (offer.position) return { label: 'Leave the waiting list', run: () => this.drop(offer) };
    const closed = barOfWindow(this.term().window, this.clock.now());
    if (closed) return { label: closed.message, disabled: true };
    if (offer.isEnrolled) return { label: 'Give up my seat', danger: true, run: () => this.drop(offer) };
    return {
      label: offer.isFull ? 'Join the waiting list' : 'Register',
      primary: true,
      disabled: offer.verdict.bars.length > 0,
      run: () => this.register(offer),
    };
  });

  private async register({ id, code }: Offer): Promise<void> {
    const reply = await this.writer.write(
      registrationApi.register,
      { id },
      {
        done: ({ position }) =>
          position
            ? `${code} is full. You are number ${position} on its waiting list`
            : `You are registered for ${code}`,
      },
    );
    if (reply) this.chosenId.set(undefined);
  }

  private async drop({ id, code, position }: Offer): Promise<void> {
    const confirm = position
      ? {
          title: `Leave the waiting list of ${code}?`,
          message: 'If you join again, it is at the end.',
          action: 'Leave',
          danger: true,
        }
      : {
          title: `Give up your seat in ${code}?`,
          message: 'It goes at once to anyone who is waiting.',
          action: 'Give it up',
          danger: true,
        };
    if (await this.writer.write(registrationApi.drop, { id }, { confirm, done: `You are no longer down for ${code}` }))
      this.chosenId.set(undefined);
  }
}
