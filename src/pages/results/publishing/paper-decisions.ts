import { ChangeDetectionStrategy, Component, signal } from '@angular/core';
import { outlookApi } from '#models/results/course-results.api';
import type { MarkedPaper } from '#models/results/marks.api';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { Picker } from '../../shared/forms/picker';
import { STUDENTS } from '../../shared/forms/picker-sources';
import { routeForm } from '../../shared/forms/route-form';

type Decided = Pick<MarkedPaper, 'paperId' | 'courseCode' | 'addedMarks' | 'liftWithin'>;

/** The exam office's dialogs on one unpublished paper. */
@Component({
  selector: 'app-paper-decisions',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, Picker],
  host: { style: 'display: contents' },
  template: `
    <app-form-dialog [heading]="'Moderate ' + paper()?.courseCode" action="Save" [form]="moderation">
      <p>The publishing page shows the effect at once, and you can change it until you publish. Raw marks are kept.</p>
      <app-field
        name="addedMarks"
        type="number"
        label="Marks to add"
        hint="For everyone who sat it, up to the maximum."
      />
      <app-field
        name="liftWithin"
        type="number"
        label="Lift results within"
        hint="Percentage points. With 1, a course result of 39% becomes a pass at 40%."
      />
      <app-field name="reason" type="multiline" label="Reason" [rows]="2" />
    </app-form-dialog>
    <app-form-dialog [heading]="'Excuse from ' + paper()?.courseCode" action="Save" [form]="excusal">
      <p>
        The paper is left out of their result. Someone who is excused from the whole final is incomplete, and may resit.
      </p>
      <app-picker name="studentId" label="Student" [source]="students" />
      <app-field name="excused" type="checkbox" label="Excused (untick to take an excusal back)" />
      <app-field name="reason" type="multiline" label="Reason" hint="The student sees this." [rows]="2" />
    </app-form-dialog>
  `,
})
export class PaperDecisions {
  protected readonly paper = signal<Decided | undefined>(undefined);
  protected readonly students = STUDENTS;
  protected readonly moderation = routeForm(outlookApi.moderate, {
    fields: { addedMarks: 0, liftWithin: 0, reason: '' },
    done: 'Moderation saved',
  });
  protected readonly excusal = routeForm(outlookApi.excuse, {
    fields: { studentId: null as string | null, excused: true, reason: '' },
    done: 'Saved',
  });

  moderate(paper: Decided): void {
    this.paper.set(paper);
    this.moderation.open({ addedMarks: paper.addedMarks, liftWithin: paper.liftWithin }, { id: paper.paperId });
  }

  excuse(paper: Decided): void {
    this.paper.set(paper);
    this.excusal.open({}, { id: paper.paperId });
  }
}
