import { ChangeDetectionStrategy, Component, computed, input, output } from '@angular/core';
import { sumOf } from '#models/base/sum';
import { hundredths } from '#models/results/mark';
import { SOURCE_LABELS, type Component as Part } from '#models/results/rule/scheme';
import { Field } from '../../shared/forms/field';
import { optionsOf } from '../../shared/forms/field-types';
import { DecimalPipe } from '../../shared/layout/format-pipes';

const part = (name: string, weight: number, source: Part['source']): Part => ({
  name,
  weight,
  source,
  dropLowest: 0,
  minimum: null,
});

export const USUAL_PLAN = [
  part('Coursework', 20, 'coursework'),
  part('Mid-term', 30, 'interim'),
  part('Final', 50, 'final'),
];

export function describePlan(components: readonly Pick<Part, 'name' | 'weight'>[]): string {
  return components.map(({ name, weight }) => `${name} ${weight}%`).join(' · ');
}

@Component({
  selector: 'app-components-editor',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DecimalPipe, Field],
  host: { class: 'stack' },
  template: `
    @for (part of value(); track $index; let index = $index) {
      <div class="sheet stack snug" role="group" [attr.aria-label]="'Component ' + (index + 1)">
        <div class="columns fields">
          <app-field
            label="Name"
            [disabled]="disabled()"
            [value]="part.name"
            (valueChange)="edit(index, 'name', $event)"
          />
          <app-field
            label="Draws on"
            type="select"
            [disabled]="disabled()"
            [options]="sources"
            [value]="part.source"
            (valueChange)="edit(index, 'source', $event)"
          />
        </div>
        <div class="columns figures-row">
          <app-field
            label="Weight (%)"
            type="number"
            [disabled]="disabled()"
            [value]="part.weight"
            (valueChange)="edit(index, 'weight', $event)"
          />
          <app-field
            label="Drop worst"
            type="number"
            [disabled]="disabled()"
            [value]="part.dropLowest || null"
            placeholder="None"
            (valueChange)="edit(index, 'dropLowest', $event ?? 0)"
          />
          <app-field
            label="Minimum (%)"
            type="number"
            [disabled]="disabled()"
            [value]="part.minimum"
            placeholder="None"
            (valueChange)="edit(index, 'minimum', $event)"
          />
          <button
            type="button"
            class="button plain"
            [hidden]="disabled() || value().length === 1"
            [attr.aria-label]="'Remove ' + part.name"
            (click)="valueChange.emit(value().toSpliced(index, 1))"
          >
            Remove
          </button>
        </div>
      </div>
    }
    <div class="cluster between">
      <button type="button" class="button" [hidden]="disabled()" (click)="add()">Add a component</button>
      <p class="strong" role="status" [class.bad]="total() !== 100">Weights add up to {{ total() | decimal }}%</p>
    </div>
  `,
  styles: '.figures-row { --least: 6rem; align-items: end; }',
})
export class ComponentsEditor {
  readonly value = input.required<Part[]>();
  readonly disabled = input(false);
  readonly valueChange = output<Part[]>();

  protected readonly sources = optionsOf(SOURCE_LABELS);
  protected readonly total = computed(() => sumOf(this.value(), ({ weight }) => hundredths(Number(weight) || 0)) / 100);

  protected edit(index: number, field: keyof Part, to: unknown): void {
    this.valueChange.emit(this.value().map((each, at) => (at === index ? { ...each, [field]: to } : each)));
  }

  protected add(): void {
    this.valueChange.emit([...this.value(), part('', Math.max(0, 100 - this.total()), 'coursework')]);
  }
}
