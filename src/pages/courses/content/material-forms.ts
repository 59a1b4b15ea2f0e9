import { ChangeDetectionStrategy, Component, effect, inject, input, untracked } from '@angular/core';
import { counted } from '#models/base/plural';
import type { CourseDetail } from '#models/courses/courses.api';
import { materialsApi, unitsApi } from '#models/coursework/materials.api';
import { Outbox } from '../../../data/outbox';
import { Feedback } from '../../shared/feedback/feedback';
import { FilesField } from '../../shared/files/files-field';
import { Attachment } from '../../shared/files/attachment';
import { ChosenFiles } from '../../shared/files/chosen-files';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import { Picker } from '../../shared/forms/picker';
import { COURSES } from '../../shared/forms/picker-sources';
import { TextEditor } from '../../shared/text/text-editor';
import { PlacingFields } from './placing-fields';

const MOST_AT_ONCE = 50;
const PLACING = { title: '', unitId: null as string | null, appearsAt: null as string | null };

function titleFrom(fileName: string): string {
  return (
    fileName
      .replace(/\.\w+$/, '')
      .replace(/[_\s]+/g, ' ')
      .trim()
      .slice(0, 200) || 'File'
  );
}

@Component({
  selector: 'app-material-forms',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FilesField, FormDialog, Picker, PlacingFields, TextEditor],
  templateUrl: './material-forms.html',
  styles: ':host { display: contents; }',
})
export class MaterialForms {
  readonly course = input.required<CourseDetail>();

  private readonly outbox = inject(Outbox);
  private readonly feedback = inject(Feedback);
  /** The file of a refused entry that 1.0.0 queued, when it is opened for correction. */
  private readonly refusedFile = new Attachment();
  protected readonly chosen = new ChosenFiles();
  protected readonly mostAtOnce = MOST_AT_ONCE;
  protected readonly courses = COURSES;

  /** Each file becomes a material of its own, so the route checks only what they share. */
  protected readonly files = routeForm(materialsApi.add, {
    fields: { ...PLACING, fileIds: [] as string[] },
    input: (value) => ({ ...value, id: this.course().id, fileId: '1', title: value.title.trim() || 'File' }),
    check: ({ fileIds }) => (fileIds.length > 0 ? undefined : { fileIds: 'Choose at least one file.' }),
    send: (): Promise<void> => this.sendFiles(),
    attachment: this.refusedFile,
  });
  readonly file = routeForm(materialsApi.update, {
    fields: PLACING,
    queue: ({ title }) => ({ label: `Material: ${title}` }),
    done: 'Material saved',
  });
  readonly link = routeForm(materialsApi.addLink, {
    update: materialsApi.update,
    fields: { ...PLACING, url: '' },
    queue: ({ title }) => ({ label: `Link: ${title}` }),
    done: 'Link saved',
  });
  readonly page = routeForm(materialsApi.addPage, {
    update: materialsApi.update,
    fields: { ...PLACING, body: '' },
    queue: ({ title }) => ({ label: `Page: ${title}` }),
    done: 'Page saved',
  });
  readonly unit = routeForm(unitsApi.create, {
    update: unitsApi.update,
    fields: { title: '', appearsAt: null as string | null },
    queue: ({ title }) => ({ label: `Unit: ${title}` }),
    done: 'Unit saved',
  });
  readonly copy = routeForm(unitsApi.copyFrom, {
    fields: { fromCourseId: null as string | null },
    done: 'Content copied',
  });

  constructor() {
    effect(() => {
      const file = this.refusedFile.file();
      if (file) untracked(() => this.files.patch({ fileIds: [this.chosen.add(file)] }));
    });
  }

  addFiles(unitId?: string, dropped: File[] = []): void {
    this.files.open({ unitId });
    this.files.patch({ fileIds: dropped.map((file) => this.chosen.add(file)) });
  }

  /** Each leaves the form as it is taken, so that a refusal part of the way adds none twice. */
  private async sendFiles(): Promise<void> {
    const { fileIds, title: typed, unitId, appearsAt } = this.files.value();
    const { id } = this.course();
    let isQueued = false;
    for (const file of this.chosen.of(fileIds)) {
      const title = (fileIds.length === 1 && typed.trim()) || titleFrom(file.name);
      const [fileId, attach] = 'id' in file ? [file.id, undefined] : ['', { file, field: 'fileId' as const }];
      const { state } = await this.outbox.send(
        materialsApi.add,
        { id, title, unitId, appearsAt, fileId },
        { label: `Material: ${title}`, attach },
      );
      isQueued ||= state === 'queued';
      this.files.patch({ fileIds: this.files.value().fileIds.slice(1) });
    }
    void this.feedback.toast(
      isQueued
        ? 'Saved on this device. It will be sent when you are connected.'
        : `${counted(fileIds.length, 'file')} added`,
    );
  }
}
