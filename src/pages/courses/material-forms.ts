import { ChangeDetectionStrategy, Component, computed, effect, inject, input, untracked } from '@angular/core';
import { materialsApi } from '#models/materials.api';
import { Outbox, type SendOptions } from '../../data/outbox';
import { Attachment } from '../shared/attachment';
import { Field } from '../shared/field';
import { FileField } from '../shared/file-field';
import { FormDialog } from '../shared/form-dialog';
import { routeForm } from '../shared/route-form';
import { urlParam } from '../shared/url-params';

@Component({
  selector: 'app-material-forms',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FileField, FormDialog],
  template: `
    <app-form-dialog heading="Add a material" action="Add material" [form]="adding">
      <app-file-field
        name="fileId"
        label="File"
        hint="Up to 25 MB. PDFs, pictures and text open in the app."
        [attachment]="attachment"
        (picked)="suggestTitle($event)"
      />
      <app-field name="title" label="Title" />
    </app-form-dialog>
    <app-form-dialog heading="Rename material" [form]="renaming">
      <app-field name="title" label="Title" />
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class MaterialForms {
  readonly courseId = input.required<string>();

  private readonly outbox = inject(Outbox);
  private readonly entry = urlParam('entry');
  private readonly refused = computed(() => this.outbox.refused(materialsApi.add, this.entry()), {
    equal: (a, b) => a?.id === b?.id,
  });
  protected readonly attachment = new Attachment();

  readonly adding = routeForm(materialsApi.add, {
    fields: { title: '', fileId: null as string | null },
    input: (value) => ({ ...value, id: this.courseId() }),
    queue: ({ title }): SendOptions<typeof materialsApi.add> => ({
      label: `Material: ${title}`,
      attach: this.attachment.unsent(),
      editLink: `/courses/${this.courseId()}`,
      replaces: this.refused()?.id,
    }),
    done: 'Material added',
  });
  readonly renaming = routeForm(materialsApi.rename, {
    fields: { title: '' },
    queue: ({ title }) => ({ label: `Rename a material to ${title}` }),
    done: 'Material renamed',
  });

  constructor() {
    effect(() => {
      const refused = this.refused();
      if (!refused) return;
      untracked(() => this.adding.open({ title: refused.input.title }));
      void this.outbox.fileOf(refused).then((file) => this.attachment.choose(file));
    });
  }

  protected suggestTitle({ name }: File): void {
    if (!this.adding.value().title.trim()) this.adding.patch({ title: name.replace(/\.\w+$/, '').replace(/_+/g, ' ') });
  }
}
