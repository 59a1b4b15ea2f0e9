import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { GUARDIAN_PART_LABELS, GUARDIAN_PARTS } from '#models/insights/track';
import { guardianApi, type GuardianLink } from '#models/insights/track.api';
import { query } from '../../../data/query';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import { Copyable } from '../../shared/layout/copyable';
import { Dialog } from '../../shared/layout/dialog';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';

@Component({
  selector: 'app-guardian-links',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Copyable, Dialog, Field, FormDialog, FORMAT_PIPES],
  template: `
    <section class="sheet rows" aria-labelledby="sharing">
      <div class="sheet-head">
        <h2 id="sharing">Share with a guardian</h2>
        <button type="button" class="button" (click)="form.open()">Make a link</button>
      </div>
      @for (link of links.data()?.items; track link.id) {
        <div class="row">
          <span class="grow stack tight">
            <span class="strong">{{ link.label }}</span>
            <span class="soft small">{{ describe(link) }} · until {{ link.lastDay | day }}</span>
            <span class="soft small">{{
              link.openedAt ? 'Last opened ' + (link.openedAt | dateTime) : 'Not opened yet'
            }}</span>
          </span>
          <button
            type="button"
            class="button plain danger"
            [attr.aria-label]="'End the link for ' + link.label"
            (click)="revoke(link)"
          >
            End
          </button>
        </div>
      } @empty {
        <p class="row soft">
          Nobody outside the college sees this. A link shows only the parts that you choose, and you can end it at any
          time.
        </p>
      }
    </section>

    <app-form-dialog heading="Share with a guardian" action="Make the link" [form]="form">
      <app-field name="label" label="Who it is for" />
      <fieldset>
        <legend class="field-label">What they see</legend>
        @for (part of parts; track part) {
          <app-field type="checkbox" [name]="part" [label]="labels[part]" />
        }
      </fieldset>
      <app-field
        name="lastDay"
        label="Last day"
        type="date"
        optional
        hint="By default, and at most, a year from now."
      />
    </app-form-dialog>
    <app-dialog heading="Send them this link" [open]="!!made()" (openChange)="$event || made.set('')">
      <div class="stack">
        <app-copyable label="Guardian’s link" [value]="made()" />
        <p class="soft">It is shown only now. Anyone who has it can open it, so send it to that one person.</p>
      </div>
    </app-dialog>
  `,
})
export class GuardianLinks {
  private readonly writer = inject(Writer);
  protected readonly links = query(guardianApi.list, () => ({}));
  protected readonly parts = GUARDIAN_PARTS;
  protected readonly labels = GUARDIAN_PART_LABELS;
  protected readonly made = signal('');

  protected readonly form = routeForm(guardianApi.create, {
    fields: { label: '', attendance: false, results: false, fees: false, lastDay: '' },
    input: (fields) => ({ ...fields, parts: GUARDIAN_PARTS.filter((part) => fields[part]) }),
    after: ({ link }) => this.made.set(link ?? ''),
  });

  protected describe({ parts }: GuardianLink): string {
    return parts.map((part) => GUARDIAN_PART_LABELS[part]).join(' · ');
  }

  protected revoke({ id, label }: GuardianLink): Promise<unknown> {
    const confirm = {
      title: `End the link for ${label}?`,
      message: 'It stops working at once.',
      action: 'End it',
      danger: true,
    };
    return this.writer.write(guardianApi.revoke, { id }, { confirm, done: 'Link ended' });
  }
}
