import { ChangeDetectionStrategy, Component, input, linkedSignal, model } from '@angular/core';
import type { CourseGroup } from '#models/courses/groups';
import { Field } from '../forms/field';
import { bindToForm } from '../forms/form-binding';

/** A later due time for any of a course's groups. */
@Component({
  selector: 'app-group-times-field',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field],
  template: `
    <details [open]="binding.error() || wasSet()">
      <summary>Give a group a later due time</summary>
      <div class="columns fields">
        @for (group of groups(); track group.id) {
          <app-field
            type="instant"
            optional
            [label]="group.name"
            [value]="timeOf(group.id)"
            (valueChange)="set(group.id, $event)"
          />
        }
      </div>
      @if (binding.error(); as message) {
        <p class="field-error form-problem" tabindex="-1">{{ message }}</p>
      }
    </details>
  `,
})
export class GroupTimesField {
  readonly name = input.required<string>();
  readonly groups = input.required<readonly CourseGroup[]>();
  readonly value = model<readonly { groupId: string; dueAt: string }[]>([]);

  protected readonly binding = bindToForm(this.name, this.value);
  /** Stays open while the last time is being cleared. */
  protected readonly wasSet = linkedSignal<number, boolean>({
    source: () => this.value().length,
    computation: (count, previous) => count > 0 || !!previous?.value,
  });

  protected timeOf(id: string): string | null {
    return this.value().find(({ groupId }) => groupId === id)?.dueAt ?? null;
  }

  protected set(groupId: string, dueAt: string | null): void {
    const others = this.value().filter((time) => time.groupId !== groupId);
    this.binding.enter(dueAt ? [...others, { groupId, dueAt }] : others);
  }
}
