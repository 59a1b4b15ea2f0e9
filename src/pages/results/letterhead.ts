import { ChangeDetectionStrategy, Component, effect, inject, untracked } from '@angular/core';
import { letterheadApi } from '#models/documents/letterhead.api';
import { query } from '../../data/query';
import { crestFrom } from '../../providers/crest';
import { DeviceFilePicker } from '../../providers/file-picker';
import { Feedback } from '../shared/feedback/feedback';
import { State } from '../shared/feedback/state';
import { Field } from '../shared/forms/field';
import { RouteFormView } from '../shared/forms/form';
import { routeForm } from '../shared/forms/route-form';
import { Page } from '../shared/layout/page';

@Component({
  selector: 'app-letterhead',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, Page, RouteFormView, State],
  template: `
    <app-page narrow heading="Letterhead" subheading="On documents. The crest is also the app’s logo.">
      <app-state [of]="letterhead" />
      @if (letterhead.data()) {
        <form class="sheet" [appForm]="form" action="Save">
          <div class="cluster">
            @if (form.value().crest; as crest) {
              <img alt="The crest" [src]="'data:image/jpeg;base64,' + crest" />
            }
            <button type="button" class="button" (click)="chooseCrest()">Choose a crest</button>
            <button
              type="button"
              class="button plain"
              [hidden]="!form.value().crest"
              (click)="form.enter('crest', null)"
            >
              Remove
            </button>
          </div>
          <app-field name="address" label="Address" type="multiline" optional [rows]="3" />
          <div class="columns fields">
            <app-field name="signatoryName" label="Signatory" optional />
            <app-field name="signatoryTitle" label="Their title" optional placeholder="Registrar" />
          </div>
        </form>
      }
    </app-page>
  `,
  styles: 'img { max-inline-size: 6rem; max-block-size: 6rem; border: var(--hairline); }',
})
export class LetterheadPage {
  private readonly picker = inject(DeviceFilePicker);
  private readonly feedback = inject(Feedback);
  protected readonly letterhead = query(letterheadApi.read, () => ({}));
  protected readonly form = routeForm(letterheadApi.update, {
    fields: { address: '', signatoryName: '', signatoryTitle: '', crest: null as string | null },
    done: 'Letterhead saved',
  });

  constructor() {
    effect(() => {
      const letterhead = this.letterhead.data();
      if (letterhead && !untracked(this.form.dirty)) untracked(() => this.form.reset(letterhead));
    });
  }

  protected async chooseCrest(): Promise<void> {
    const picture = await this.feedback.run(() => this.picker.pick(['.png', '.jpg', '.jpeg', '.webp']));
    if (!picture) return;
    await crestFrom(picture).then(
      (crest) => this.form.enter('crest', crest),
      () => this.feedback.toast('That is not a picture. Choose a PNG or JPEG file.', 'bad'),
    );
  }
}
