import { Directive, inject, input, model } from '@angular/core';
import { close } from 'ionicons/icons';
import { bindToForm, FormHost } from './form-binding';

/** A form's field whose value is a list of rows. */
@Directive()
export abstract class RowsField<Row> {
  readonly name = input.required<string>();
  readonly value = model<readonly Row[]>([]);

  protected readonly host = inject(FormHost);
  protected readonly binding = bindToForm(this.name, this.value);
  protected readonly closeIcon = close;

  protected errorAt(...path: (string | number)[]): string | undefined {
    return this.host.form().errors()[[this.name(), ...path].join('.')];
  }

  protected enter(rows: readonly Row[]): void {
    this.binding.enter(rows);
  }

  protected change(index: number, change: Partial<Row>): void {
    this.enter(this.value().map((row, at) => (at === index ? { ...row, ...change } : row)));
  }

  protected append(row: Row): void {
    this.enter([...this.value(), row]);
  }

  protected remove(index: number): void {
    this.enter(this.value().toSpliced(index, 1));
  }
}
