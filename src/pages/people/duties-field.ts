import { ChangeDetectionStrategy, Component, input, model } from '@angular/core';
import { DUTIES, DUTY_DETAILS, type Duty } from '#models/access/duties';
import { bindToForm } from '../shared/forms/form-binding';

@Component({
  selector: 'app-duties-field',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <fieldset class="field" [attr.aria-describedby]="binding.id">
      <legend class="field-label">Duties</legend>
      @for (duty of all; track duty) {
        <label class="check">
          <input #box type="checkbox" [checked]="value().includes(duty)" (change)="tick(duty, box.checked)" />
          <span>
            {{ details[duty].label }}
            <span class="soft small covers">{{ details[duty].covers }}</span>
          </span>
        </label>
      }
      <p class="small" [id]="binding.id" [class.bad]="binding.error()" [class.soft]="!binding.error()">
        {{ binding.error() ?? 'With none, they have the directory, announcements and their own leave and pay.' }}
      </p>
    </fieldset>
  `,
  styles: `
    fieldset {
      gap: 12px;
      margin: 0;
      padding: 0;
      border: 0;
    }
    legend {
      padding: 0 0 8px;
    }
    .covers {
      display: block;
    }
  `,
})
export class DutiesField {
  readonly name = input.required<string>();
  readonly value = model<Duty[]>([]);

  protected readonly binding = bindToForm(this.name, this.value);
  protected readonly all = DUTIES;
  protected readonly details = DUTY_DETAILS;

  protected tick(ticked: Duty, isHeld: boolean): void {
    this.binding.enter(DUTIES.filter((duty) => (duty === ticked ? isHeld : this.value().includes(duty))));
  }
}
