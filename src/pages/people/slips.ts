import { ChangeDetectionStrategy, Component, computed, inject, linkedSignal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { printOutline } from 'ionicons/icons';
import { peopleApi, SLIPS_A_BATCH } from '#models/people/people.api';
import { counted } from '#models/base/plural';
import { DeviceShare } from '../../providers/share';
import { Session } from '../../services/accounts/session';
import type { Action } from '../shared/layout/action';
import { injectDownload } from '../shared/files/download-button';
import { Empty } from '../shared/feedback/empty';
import { Field } from '../shared/forms/field';
import { Notice } from '../shared/feedback/notice';
import { Page } from '../shared/layout/page';
import { QrCode } from '../shared/layout/qr-code';
import { Invitations } from '../shared/people/invitations';

@Component({
  selector: 'app-slips',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, Field, Notice, Page, QrCode, RouterLink],
  template: `
    <app-page heading="Invitations" back="/people" [subheading]="summary()" [actions]="actions()">
      @if (slips().length > 0) {
        <app-notice class="no-print" tone="warn"
          >Whoever holds a slip can open that account, so hand each one to its owner. The slips are gone once you close
          or reload the app.</app-notice
        >
        @if (batches().length > 1) {
          <app-field
            class="no-print narrow"
            label="Batch to print"
            type="select"
            [options]="batches()"
            [(value)]="first"
          />
        }
        <div class="slips">
          @for (slip of shown(); track slip.id) {
            <section class="sheet">
              <app-qr-code [value]="slip.link ?? ''" [label]="'Invitation for ' + slip.name" />
              <div class="stack tight grow">
                <p class="eyebrow">{{ institution()?.name }}</p>
                <h2>{{ slip.name }}</h2>
                <p class="small">{{ slip.studentNo }} {{ slip.email }}</p>
                <p class="small">Scan this to choose your password. It works once.</p>
              </div>
              <code class="soft">{{ slip.link }}</code>
            </section>
          }
        </div>
      } @else {
        <app-empty
          class="sheet"
          heading="No slips to print"
          text="Slips are not kept. Make new ones for anyone who still needs one."
        >
          <a class="button" routerLink="/people" [queryParams]="{ invite: 1 }">Invite people</a>
        </app-empty>
      }
    </app-page>
  `,
  styles: `
    .slips {
      display: grid;
      grid-template-columns: repeat(auto-fill, minmax(min(20rem, 100%), 1fr));
      gap: 12px;
    }
    section {
      --qr-size: 112px;
      display: flex;
      flex-wrap: wrap;
      gap: 8px 12px;
      border-style: dashed;
      border-color: var(--edge);
      overflow-wrap: anywhere;
      break-inside: avoid;
    }
    .grow {
      flex-basis: 8rem;
    }
    code {
      flex-basis: 100%;
      font-size: 0.75rem;
    }
    @media print {
      .slips {
        grid-template-columns: 1fr 1fr;
      }
    }
  `,
})
export class SlipsPage {
  private readonly download = injectDownload();
  private readonly shares = inject(DeviceShare).hasSheet;
  protected readonly institution = inject(Session).institution;
  protected readonly slips = inject(Invitations).slips;
  protected readonly first = linkedSignal({ source: this.slips, computation: () => 0 });
  protected readonly shown = computed(() => this.slips().slice(this.first(), this.first() + SLIPS_A_BATCH));
  protected readonly summary = computed(() =>
    this.slips().length > 0 ? counted(this.slips().length, 'slip') : undefined,
  );

  protected readonly batches = computed(() =>
    Array.from({ length: Math.ceil(this.slips().length / SLIPS_A_BATCH) }, (_, index) => {
      const first = index * SLIPS_A_BATCH;
      const last = Math.min(first + SLIPS_A_BATCH, this.slips().length) - 1;
      return { value: first, label: `${index + 1}: ${this.slips()[first]?.name} to ${this.slips()[last]?.name}` };
    }),
  );

  protected readonly actions = computed<Action[]>(() => [
    {
      label: this.shares ? 'Print or share' : 'Print',
      icon: printOutline,
      primary: true,
      hidden: this.slips().length === 0,
      run: () => this.print(),
    },
  ]);

  /** A phone's web view cannot print, and its share sheet can. */
  private async print(): Promise<void> {
    if (!this.shares) return window.print();
    await this.download(peopleApi.slips, { slips: this.shown().map((slip) => ({ ...slip, link: slip.link ?? '' })) });
  }
}
