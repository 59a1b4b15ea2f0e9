import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { lateQuery } from '../lists/late-query';
import type { Choice, PickerSource } from './picker-source';

/** Names a picker's value, and looks it up if the picker has not seen it. */
@Component({
  selector: 'app-picked-name',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `{{ choice().label }} <span class="soft small">{{ choice().detail }}</span>`,
  styles: `
    :host {
      min-inline-size: 0;
      padding-block: 4px;
      overflow-wrap: anywhere;
    }
    span {
      display: inline-block;
    }
  `,
})
export class PickedName<Item> {
  readonly source = input.required<PickerSource<Item>>();
  readonly recordId = input.required<string>();
  readonly known = input<Choice>();

  private readonly record = lateQuery(
    () => this.source().get ?? this.source().search,
    () => (this.known() || !this.source().get ? undefined : { id: this.recordId() }),
  );

  readonly choice = computed<Omit<Choice, 'id'>>(() => {
    const record = this.record().data() as Item | undefined;
    return (
      this.known() ??
      (record ? this.source().describe(record) : { label: this.record().loading() ? '…' : 'Name not available' })
    );
  });
}
