import { Component, computed, inject } from '@angular/core';
import { TEXT_SCALE, THEMES, type Preferences } from '#models/accounts/preferences';
import { UserPreferences } from '../../../services/accounts/preferences';
import { Feedback } from '../../shared/feedback/feedback';

const THEME_LABELS: Record<Preferences['theme'], string> = { system: 'System', light: 'Light', dark: 'Dark' };
const SCALES = [TEXT_SCALE.least, 1, 1.15, 1.3, TEXT_SCALE.most];

@Component({
  selector: 'app-appearance-section',
  template: `
    <section class="sheet rows">
      <div class="sheet-head"><h2>Appearance</h2></div>
      <div class="row" role="group" aria-labelledby="theme-label">
        <span id="theme-label" class="grow">Theme</span>
        <div class="segments">
          @for (theme of themes; track theme) {
            <button
              type="button"
              class="button"
              [attr.aria-pressed]="theme === current().theme"
              (click)="change({ theme })"
            >
              {{ themeLabels[theme] }}
            </button>
          }
        </div>
      </div>
      <div class="row" role="group" aria-labelledby="size-label">
        <span id="size-label" class="grow">Text size</span>
        <div class="cluster">
          <button
            type="button"
            class="button"
            aria-label="Smaller text"
            [attr.aria-disabled]="!smaller()"
            (click)="resize(smaller())"
          >
            A−
          </button>
          <output class="number">{{ percent() }}%</output>
          <button
            type="button"
            class="button"
            aria-label="Larger text"
            [attr.aria-disabled]="!larger()"
            (click)="resize(larger())"
          >
            A+
          </button>
        </div>
      </div>
    </section>
  `,
  styles: `
    .row > .grow {
      flex-basis: 4rem;
    }
    output {
      min-inline-size: 3em;
      text-align: center;
    }
  `,
})
export class AppearanceSection {
  private readonly preferences = inject(UserPreferences);
  private readonly feedback = inject(Feedback);

  protected readonly themes = THEMES;
  protected readonly themeLabels = THEME_LABELS;
  protected readonly current = this.preferences.current;
  protected readonly percent = computed(() => Math.round(this.current().textScale * 100));
  protected readonly smaller = computed(() => SCALES.findLast((scale) => scale < this.current().textScale));
  protected readonly larger = computed(() => SCALES.find((scale) => scale > this.current().textScale));

  protected change(change: Partial<Preferences>): void {
    void this.feedback.run(() => this.preferences.change(change));
  }

  protected resize(textScale: number | undefined): void {
    if (textScale) this.change({ textScale });
  }
}
