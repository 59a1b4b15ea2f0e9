import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { materialsApi } from '#models/coursework/materials.api';
import { Attachment } from '../shared/files/attachment';
import { Field } from '../shared/forms/field';
import { FileField } from '../shared/files/file-field';
import { FormDialog } from '../shared/forms/form-dialog';
import { routeForm } from '../shared/forms/route-form';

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

  protected readonly attachment = new Attachment();

  readonly adding = routeForm(materialsApi.add, {
    fields: { title: '', fileId: null as string | null },
    input: (value) => ({ ...value, id: this.courseId() }),
    queue: ({ title }) => ({ label: `Material: ${title}` }),
    attachment: this.attachment,
    done: 'Material added',
  });
  readonly renaming = routeForm(materialsApi.update, {
    fields: { title: '' },
    queue: ({ title }) => ({ label: `Rename a material to ${title}` }),
    done: 'Material renamed',
  });

  protected suggestTitle({ name }: File): void {
    if (!this.adding.value().title.trim()) this.adding.patch({ title: name.replace(/\.\w+$/, '').replace(/_+/g, ' ') });
  }
}
