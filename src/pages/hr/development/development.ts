import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { add } from 'ionicons/icons';
import { developmentErrors } from '#models/hr/development';
import { developmentApi, type DevelopmentEntry } from '#models/hr/development.api';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import { Session } from '../../../services/accounts/session';
import type { Action } from '../../shared/layout/action';
import { Attachment } from '../../shared/files/attachment';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { Figure } from '../../shared/layout/figure';
import { FileField } from '../../shared/files/file-field';
import { FileLink } from '../../shared/files/file-link';
import { FormDialog } from '../../shared/forms/form-dialog';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LIST, type Filter } from '../../shared/lists/list';
import { Page } from '../../shared/layout/page';
import { routeForm } from '../../shared/forms/route-form';
import { Tabs, type Tab } from '../../shared/layout/tabs';
import { urlParam } from '../../shared/lists/url-params';
import { DevelopmentSummary } from './summary';

@Component({
  selector: 'app-development',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DevelopmentSummary, Field, Figure, FileField, FileLink, FormDialog, FORMAT_PIPES, LIST, Page, Tabs],
  templateUrl: './development.html',
})
export class DevelopmentPage {
  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  private readonly totals = query(developmentApi.years, () => ({}));
  protected readonly api = developmentApi;
  protected readonly isAdmin = inject(Session).can(['hr']);
  protected readonly tab = urlParam('tab');
  protected readonly tabs: Tab[] = [
    { id: 'mine', label: 'My entries' },
    { id: 'staff', label: 'All staff' },
  ];
  protected readonly years = computed(() => this.totals.data()?.items ?? []);
  protected readonly filters = computed<Filter[]>(() => [
    { name: 'year', label: 'Year', options: this.years().map(({ year }) => ({ value: year, label: String(year) })) },
  ]);
  protected readonly editing = signal<DevelopmentEntry | undefined>(undefined);
  protected readonly certificate = new Attachment();

  protected readonly form = routeForm(developmentApi.create, {
    update: developmentApi.update,
    fields: { title: '', hours: null as number | null, date: '', fileId: null as string | null },
    check: (entry) => developmentErrors(entry, this.formats.today()),
    queue: ({ title }) => ({ label: title }),
    attachment: this.certificate,
    about: [this.editing],
    done: 'Entry saved',
  });

  protected readonly actions: Action[] = [{ label: 'Log an entry', icon: add, primary: true, run: () => this.add() }];

  protected readonly actionsFor = (entry: DevelopmentEntry): Action[] => [
    { label: 'Edit', run: () => this.edit(entry) },
    { label: 'Delete', danger: true, run: () => this.remove(entry) },
  ];

  protected add(): void {
    this.editing.set(undefined);
    this.form.open({ date: this.formats.today() });
  }

  private edit(entry: DevelopmentEntry): void {
    this.editing.set(entry);
    this.form.edit({ ...entry, fileId: entry.certificate?.id ?? null });
  }

  private remove({ id, title }: DevelopmentEntry): Promise<unknown> {
    const confirm = { title: `Delete ${title}?`, action: 'Delete', danger: true };
    return this.writer.write(
      developmentApi.remove,
      { id },
      { confirm, done: 'Entry deleted', queue: { label: `Delete ${title}` } },
    );
  }
}
