import { ChangeDetectionStrategy, Component } from '@angular/core';
import { logoApi } from '#models/documents/logo.api';
import { query } from '../../../data/query';

/** The college's crest, if it has one. Its name always stands beside it. Set `--size` for its height. */
@Component({
  selector: 'app-logo',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (logo.data()?.crest; as crest) {
      <img alt="" [src]="'data:image/jpeg;base64,' + crest" />
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    img {
      display: block;
      block-size: var(--size, 40px);
      max-inline-size: 100%;
      margin-block-end: 8px;
      border-radius: 3px;
      object-fit: contain;
    }
  `,
})
export class Logo {
  protected readonly logo = query(logoApi.read, () => ({}));
}
