import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { counted } from '#models/base/plural';
import { programmesApi, type Programme } from '#models/programmes/programmes.api';
import { query } from '../../data/query';
import { Formats } from '../../services/formats';
import { State } from '../shared/feedback/state';
import { Writer } from '../shared/feedback/writer';
import { Field } from '../shared/forms/field';
import type { Action } from '../shared/layout/action';
import { Figure } from '../shared/layout/figure';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { urlParam } from '../shared/lists/url-params';
import { ProgrammeForm } from './programme-form';

@Component({
  selector: 'app-programme',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, Figure, FORMAT_PIPES, Page, ProgrammeForm, State],
  templateUrl: './programme.html',
})
export class ProgrammePage {
  readonly id = input.required<string>();

  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  private readonly navigation = inject(NavController);
  private readonly editor = viewChild.required(ProgrammeForm);
  protected readonly programme = query(programmesApi.read, () => ({ id: this.id() }));
  protected readonly chosen = urlParam('version');

  protected readonly version = computed(() => {
    const versions = this.programme.data()?.versions ?? [];
    return versions.find(({ versionId }) => versionId === this.chosen()) ?? versions[0];
  });
  protected readonly versions = computed(() =>
    (this.programme.data()?.versions ?? []).map(({ versionId, inForceFrom }, index, all) => ({
      value: versionId,
      label: `Version ${all.length - index}, from ${this.formats.day(inForceFrom)}`,
    })),
  );
  protected readonly parts = computed(() => {
    const { required = [], baskets = [] } = this.version() ?? {};
    return [
      ...(required.length > 0 ? [{ name: 'Required', rule: 'All of these', subjects: required }] : []),
      ...baskets.map((basket) => ({ ...basket, rule: `${counted(basket.credits, 'credit')} from these` })),
    ];
  });

  protected readonly actions = computed((): Action[] => {
    const programme = this.programme.data();
    if (!programme) return [];
    const queryParams = { programmeId: programme.id };
    return [
      { label: 'Delete', danger: true, hidden: programme.studentCount > 0, run: () => this.remove(programme) },
      { label: 'Students', link: '/students', queryParams },
      { label: 'Who can graduate', link: '/graduation', queryParams },
      { label: 'Edit', primary: true, run: () => this.editor().edit(programme) },
    ];
  });

  private async remove({ id, name }: Programme): Promise<void> {
    const confirm = { title: `Delete ${name}?`, action: 'Delete', danger: true };
    if (await this.writer.write(programmesApi.remove, { id }, { confirm, done: 'Programme deleted' }))
      await this.navigation.navigateBack('/programmes');
  }
}
