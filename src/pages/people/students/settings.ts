import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { nextStudentNumbers, numbering } from '#models/people/student';
import { FIELD_KIND_LABELS, type FieldKind, type StudentField } from '#models/people/student-fields';
import { studentSettingsApi } from '#models/people/students.api';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import { Notice } from '../../shared/feedback/notice';
import { State } from '../../shared/feedback/state';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { optionsOf } from '../../shared/forms/field-types';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import type { Action } from '../../shared/layout/action';
import { ActionMenu } from '../../shared/layout/action-menu';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';

@Component({
  selector: 'app-student-settings',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionMenu, Field, FormDialog, FORMAT_PIPES, Notice, Page, State],
  templateUrl: './settings.html',
})
export class StudentSettingsPage {
  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  protected readonly fields = query(studentSettingsApi.fields, () => ({}));
  protected readonly numbering = query(studentSettingsApi.numbering, () => ({}));
  protected readonly kindLabels = FIELD_KIND_LABELS;
  protected readonly kinds = optionsOf(FIELD_KIND_LABELS);

  protected readonly fieldForm = routeForm(studentSettingsApi.addField, {
    update: studentSettingsApi.editField,
    fields: { name: '', kind: 'text' as FieldKind, choices: '' },
    input: (field) => ({ ...field, choices: field.choices.split('\n').filter((line) => line.trim()) }),
    done: 'Field saved',
  });

  protected readonly numberForm = routeForm(studentSettingsApi.setNumbering, {
    fields: { prefix: '{year}-', digits: 4 },
    input: (pattern) => ({ numbering: pattern }),
    done: 'Student numbers are now generated',
  });

  protected readonly example = computed(() => {
    const { data } = numbering.safeParse(this.numberForm.value());
    return data && nextStudentNumbers(data, this.formats.today(), [], 1)[0];
  });

  protected actionsFor(field: StudentField): Action[] {
    const confirm = {
      title: `Delete ${field.name}?`,
      message: 'Every student’s value in it is deleted too.',
      action: 'Delete',
      danger: true,
    };
    return [
      { label: 'Edit', run: () => this.fieldForm.edit({ ...field, choices: field.choices.join('\n') }) },
      {
        label: 'Delete',
        danger: true,
        run: () => this.writer.write(studentSettingsApi.removeField, field, { confirm, done: 'Field deleted' }),
      },
    ];
  }

  protected stopNumbering(): Promise<unknown> {
    return this.writer.write(
      studentSettingsApi.setNumbering,
      { numbering: null },
      { done: 'Student numbers are no longer generated' },
    );
  }
}
