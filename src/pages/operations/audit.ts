import { ChangeDetectionStrategy, Component, computed, inject, linkedSignal, signal } from '@angular/core';
import { auditKindLabel, ACCOUNT_KINDS, auditKindsReadBy } from '#models/operations/audit';
import { date } from '#models/base/fields';
import { auditApi, type AuditLine } from '#models/operations/operations.api';
import { ACCOUNT_KEEPERS } from '#models/access/who';
import { Field } from '../shared/forms/field';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { LIST, type Filter } from '../shared/lists/list';
import { Page } from '../shared/layout/page';
import { Picker } from '../shared/forms/picker';
import { PEOPLE } from '../shared/forms/picker-sources';
import { injectUrlParams, urlParam, type UrlParam } from '../shared/lists/url-params';
import { actorOf, AuditEntryDialog } from './audit-entry';
import { Session } from '../../services/accounts/session';

@Component({
  selector: 'app-audit',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AuditEntryDialog, Field, FORMAT_PIPES, LIST, Page, Picker],
  templateUrl: './audit.html',
})
export class AuditPage {
  private readonly params = injectUrlParams();
  protected readonly api = auditApi;
  /** The log also names people who have left. */
  protected readonly everyone = { ...PEOPLE, where: {} };
  protected readonly personId = urlParam('personId');
  protected readonly actorId = urlParam('actorId');
  protected readonly from = urlParam('from');
  protected readonly to = urlParam('to');
  protected readonly narrowing = computed(() => ({
    personId: this.personId(),
    actorId: this.actorId(),
    from: this.from(),
    to: this.to(),
  }));
  protected readonly isNarrowed = computed(() => Object.values(this.narrowing()).some(Boolean));
  protected readonly unfolded = linkedSignal<boolean, boolean>({
    source: this.isNarrowed,
    computation: (isNarrowed, previous) => isNarrowed || (previous?.value ?? false),
  });
  private readonly session = inject(Session);
  private readonly kinds = [
    ...new Set([...(this.session.can(ACCOUNT_KEEPERS) ? ACCOUNT_KINDS : []), ...auditKindsReadBy(this.session.user())]),
  ];
  protected readonly filters: Filter[] = [
    { name: 'kind', label: 'Kind', options: this.kinds.map((value) => ({ value, label: auditKindLabel(value) })) },
  ];
  protected readonly shownId = signal<string | undefined>(undefined);
  protected readonly show = ({ id }: AuditLine): void => this.shownId.set(id);
  protected readonly actorOf = actorOf;

  /** A year that is still being typed, such as 0020, is not searched for. */
  protected setDay(param: UrlParam, day: unknown): void {
    if (!day) param.set(null);
    else if (date.safeParse(day).success) param.set(day as string);
  }

  protected clear(): void {
    this.params.set({}, 'replace');
  }
}
