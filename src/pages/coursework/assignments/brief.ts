import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Assignment } from '#models/coursework/assignment';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { FileLink } from '../../shared/files/file-link';
import { FormattedText } from '../../shared/text/formatted-text';
import { LinkedText } from '../../shared/layout/linked-text';

/** An assignment's text, files and rubric. */
@Component({
  selector: 'app-brief',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FileLink, FORMAT_PIPES, FormattedText, LinkedText],
  host: { class: 'stack snug' },
  template: `
    @let it = assignment();
    @if (it.brief && it.formatted) {
      <app-formatted-text [text]="it.brief" />
    } @else if (it.brief) {
      <app-linked-text [text]="it.brief" />
    }
    @for (file of it.files; track file.id) {
      <app-file-link [file]="file" />
    }
    @if (it.rubric.length > 0) {
      <h3>How it is graded</h3>
      @for (criterion of it.rubric; track $index) {
        <div class="cluster between">
          <span class="grow stack tight"
            ><span class="strong">{{ criterion.name }}</span
            ><span class="soft small">{{ criterion.guide }}</span></span
          >
          <span class="number">{{ criterion.outOf | counted: 'mark' }}</span>
        </div>
      }
    }
  `,
})
export class Brief {
  readonly assignment = input.required<Assignment>();
}

export function hasBrief({ brief, files, rubric }: Assignment): boolean {
  return brief.length + files.length + rubric.length > 0;
}
