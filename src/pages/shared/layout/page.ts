import { NgComponentOutlet } from '@angular/common';
import type { ElementRef } from '@angular/core';
import {
  ChangeDetectionStrategy,
  Component,
  afterRenderEffect,
  booleanAttribute,
  computed,
  effect,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { Title } from '@angular/platform-browser';
import { ActivatedRoute } from '@angular/router';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonRefresher } from '@ionic/angular/ion-refresher';
import { IonRefresherContent } from '@ionic/angular/ion-refresher-content';
import { IonBackButton } from '@ionic/angular/ion-back-button';
import { IonToolbar } from '@ionic/angular/ion-toolbar';
import { chevronBack } from 'ionicons/icons';
import { isUnderMore, tabAround } from '../../../config/navigation';
import { Changes } from '../../../data/changes';
import { injectPresence } from '../../../data/on-screen';
import { Session } from '../../../services/accounts/session';
import { shownActions, type Action } from './action';
import { ActionBar } from './action-bar';
import { ActionMenu } from './action-menu';
import { HEADER_TOOLS } from './header-tools';
import { SectionStrip } from './section-strip';
import { injectIsDesk, injectWiderThan } from './width';
import { UnsentWork } from '../feedback/unsent-work';

const REFRESH_SHOWN_MS = 600;

/** The frame of every signed-in screen: header, heading, actions and the scrolling column. */
@Component({
  selector: 'app-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    ActionBar,
    ActionMenu,
    IonBackButton,
    IonContent,
    IonHeader,
    IonRefresher,
    IonRefresherContent,
    IonToolbar,
    NgComponentOutlet,
    SectionStrip,
    UnsentWork,
  ],
  host: { class: 'ion-page', '[class.in-section]': 'section()' },
  templateUrl: './page.html',
  styleUrl: './page.scss',
})
export class Page {
  readonly heading = input.required<string | undefined>();
  /** What the screen is called in the header and the browser's tab, where that is not its heading. */
  readonly name = input<string>();
  readonly subheading = input<string>();
  /** Where Back leads when there is no history, as after following a link. */
  readonly back = input<string>();
  readonly actions = input<readonly Action[]>([]);
  /** A reading column, for forms and text. */
  readonly narrow = input(false, { transform: booleanAttribute });
  /** The content fills the height and scrolls by itself, as a virtual list does. */
  readonly fill = input(false, { transform: booleanAttribute });

  private readonly changes = inject(Changes);
  private readonly isWide = injectWiderThan(44);
  private readonly title = viewChild.required<ElementRef<Element>>('title');
  protected readonly institution = inject(Session).institution;
  protected readonly tools = inject(HEADER_TOOLS, { optional: true }) ?? [];
  /** With a mouse, selecting text would pull the page. */
  protected readonly isTouch = matchMedia('(pointer: coarse)').matches;
  protected readonly backIcon = chevronBack;
  protected readonly scrolledPastTitle = signal(false);

  private readonly user = inject(Session).user;
  private readonly isDesk = injectIsDesk();
  protected readonly path = `/${inject(ActivatedRoute).snapshot.routeConfig?.path}`;
  /** Stands in for the heading of a record that is still loading, or was not found. */
  protected readonly screenName = inject(ActivatedRoute).snapshot.title;
  /** On a phone, a tab's own screens are headed by its name and a strip of them, in place of a heading each. */
  protected readonly section = computed(() => (this.isDesk() ? undefined : tabAround(this.user(), this.path)));
  protected readonly backTo = computed(
    () => this.back() ?? (!this.isDesk() && isUnderMore(this.user(), this.path) ? '/more' : undefined),
  );
  private readonly isCompact = computed(() => !this.isWide() || !!this.section());
  /** On a phone, one action at most takes room from the content. The others go in the header's menu. */
  protected readonly mainActions = computed(() => {
    const all = shownActions(this.actions());
    if (!this.isCompact()) return all;
    const standIn = this.section() ? undefined : all.find(({ danger, minor }) => !danger && !minor);
    const main = all.find(({ primary }) => primary) ?? standIn;
    return main ? [main] : [];
  });
  protected readonly lesserActions = computed(() =>
    shownActions(this.actions()).filter((action) => !this.mainActions().includes(action)),
  );

  constructor() {
    const documentTitle = inject(Title);
    const { isOnScreen, returns } = injectPresence();
    const nameDocument = (): void => {
      const name = [this.name() ?? this.heading(), this.institution()?.name].filter(Boolean).join(' · ');
      if (isOnScreen()) documentTitle.setTitle(name);
    };
    effect(nameDocument);
    returns.pipe(takeUntilDestroyed()).subscribe(nameDocument);

    afterRenderEffect((onCleanup) => {
      const observer = new IntersectionObserver((entries) => {
        const last = entries.at(-1);
        this.scrolledPastTitle.set(!!last && !last.isIntersecting && last.boundingClientRect.height > 0);
      });
      observer.observe(this.title().nativeElement);
      onCleanup(() => observer.disconnect());
    });
  }

  protected refresh(refresher: IonRefresher): void {
    this.changes.announce({ tags: 'all', own: true });
    setTimeout(() => void refresher.complete(), REFRESH_SHOWN_MS);
  }
}
