import { ChangeDetectionStrategy, Component, model } from '@angular/core';
import { RouterLink } from '@angular/router';
import { auditKindLabel } from '#models/operations/audit';
import { auditApi, type AuditLine } from '#models/operations/operations.api';
import { query } from '../../data/query';
import { Dialog } from '../shared/layout/dialog';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { State } from '../shared/feedback/state';

const DELETED = 'A deleted account';

export function actorOf({ actorId, actorName }: AuditLine): string {
  return actorName ?? (actorId ? DELETED : 'The server');
}

@Component({
  selector: 'app-audit-entry',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Dialog, FORMAT_PIPES, RouterLink, State],
  template: `
    <app-dialog heading="Audit entry" [open]="!!entryId()" (openChange)="$event || entryId.set(undefined)">
      <app-state [of]="entry" />
      @if (entry.data(); as entry) {
        <p class="strong">{{ entry.summary }}</p>
        <dl class="facts">
          <dt>When</dt>
          <dd>{{ entry.at | dateTime }}</dd>
          <dt>Done by</dt>
          <dd>{{ actorOf(entry) }}</dd>
          @if (entry.personId) {
            <dt>About</dt>
            <dd>
              @if (entry.personName) {
                <a [routerLink]="['/people', entry.personId]">{{ entry.personName }}</a>
              } @else {
                {{ deleted }}
              }
            </dd>
          }
          <dt>Kind</dt>
          <dd>{{ kindLabel(entry.kind) }}</dd>
        </dl>
        @if (entry.details.length > 0) {
          <h3>Details</h3>
          <dl class="facts">
            @for (line of entry.details; track $index) {
              <dt>{{ line.label }}</dt>
              <dd>
                @if (line.before !== undefined) {
                  <span class="soft">{{ line.before }} <span aria-hidden="true">→</span></span>
                  <span class="visually-hidden">became</span>
                }
                {{ line.value }}
              </dd>
            }
          </dl>
        }
      }
    </app-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class AuditEntryDialog {
  readonly entryId = model<string>();

  protected readonly entry = query(auditApi.read, () => {
    const id = this.entryId();
    return id ? { id } : undefined;
  });
  protected readonly deleted = DELETED;
  protected readonly kindLabel = auditKindLabel;
  protected readonly actorOf = actorOf;
}
