import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Router } from '@angular/router';
import type { Payer } from '#models/fees/accounts.api';
import { Picker } from '../forms/picker';
import { PAYERS } from './payers';

/** Finds a student, and opens the cash desk for them. */
@Component({
  selector: 'app-find-payer',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Picker],
  template:
    '<app-picker #picker label="Find a student" [source]="payers" (picked)="serve($event); picker.value.set(null)" />',
})
export class FindPayer {
  private readonly router = inject(Router);
  protected readonly payers = PAYERS;

  protected serve({ id }: Payer): void {
    void this.router.navigate(['/cashier'], { queryParams: { studentId: id } });
  }
}
