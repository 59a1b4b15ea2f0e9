import { ChangeDetectionStrategy, Component, input, model } from '@angular/core';
import { questionsApi } from '#models/coursework/quizzes/questions.api';
import { ImportPanel } from '../../../shared/imports/import-panel';
import type { Action } from '../../../shared/layout/action';
import { Dialog } from '../../../shared/layout/dialog';

@Component({
  selector: 'app-bank-import',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Dialog, ImportPanel],
  template: `
    <app-dialog wide heading="Import questions" [(open)]="open">
      @if (open()) {
        <app-import-panel
          noun="question"
          prompt="A Moodle XML, GIFT or Aiken file"
          [route]="route"
          [input]="{ id: courseId() }"
          [extensions]="extensions"
          [next]="next"
        >
          <p class="soft">In Moodle, open the question bank and choose Export. Only Moodle XML brings the pictures.</p>
        </app-import-panel>
      }
    </app-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class BankImport {
  readonly courseId = input.required<string>();
  readonly open = model(false);

  protected readonly route = questionsApi.import;
  protected readonly extensions = ['.xml', '.gift', '.txt'];
  protected readonly next: Action[] = [{ label: 'Done', primary: true, run: () => this.open.set(false) }];
}
