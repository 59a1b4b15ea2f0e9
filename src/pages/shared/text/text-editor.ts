import {
  ChangeDetectionStrategy,
  Component,
  booleanAttribute,
  inject,
  input,
  linkedSignal,
  model,
  signal,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { pictureMarkup } from '#models/files/formatted-text';
import { Uploads } from '../../../data/uploads';
import { DeviceFilePicker } from '../../../providers/file-picker';
import { Feedback } from '../feedback/feedback';
import { bindToForm } from '../forms/form-binding';
import { FormattedText } from './formatted-text';

interface Tool {
  label: string;
  face: string;
  before: string;
  /** Without it, `before` goes at the start of each line. */
  after?: string;
  sample: string;
}

const TOOLS: Tool[] = [
  { label: 'Bold', face: 'B', before: '**', after: '**', sample: 'bold' },
  { label: 'Italic', face: 'I', before: '*', after: '*', sample: 'italic' },
  { label: 'Heading', face: 'H', before: '## ', sample: 'Heading' },
  { label: 'List', face: '•', before: '- ', sample: 'item' },
  { label: 'Link', face: 'Link', before: '[', after: '](https://)', sample: 'words' },
  { label: 'Maths', face: '√x', before: '\\(', after: '\\)', sample: 'x^2' },
];

/** A field for Markdown with maths, with buttons for those who do not know it, and a preview. */
@Component({
  selector: 'app-text-editor',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FormattedText],
  host: { class: 'field', '[attr.name]': 'null' },
  templateUrl: './text-editor.html',
  styles: `
    .tools {
      gap: 0;
    }
    .tools .button {
      min-inline-size: var(--target);
      padding-inline: 8px;
    }
    .preview {
      margin-block: -10px;
    }
    .sheet {
      min-block-size: 6rem;
    }
  `,
})
export class TextEditor {
  readonly label = input.required<string>();
  readonly name = input<string>();
  readonly value = model<string | null>('');
  readonly hint = input<string>();
  readonly rows = input(6);
  readonly optional = input(false, { transform: booleanAttribute });
  /** Offers to upload a picture. The record must then hold the text's `pictureIdsIn`. */
  readonly pictures = input(false, { transform: booleanAttribute });

  private readonly feedback = inject(Feedback);
  private readonly picker = inject(DeviceFilePicker);
  private readonly uploads = inject(Uploads);
  private readonly area = viewChild.required<ElementRef<HTMLTextAreaElement>>('area');
  protected readonly binding = bindToForm(this.name, this.value);
  protected readonly tools = TOOLS;
  protected readonly isPreviewing = linkedSignal({ source: this.binding.resets, computation: () => false });
  protected readonly isUploading = signal(false);

  protected apply({ before, after, sample }: Tool): void {
    const area = this.area().nativeElement;
    const { value, selectionStart, selectionEnd } = area;
    const start = after ? selectionStart : value.slice(0, selectionStart).lastIndexOf('\n') + 1;
    const words = value.slice(start, selectionEnd) || sample;
    const marked = after ? before + words + after : words.replace(/^/gm, before);
    this.replace(start, selectionEnd, marked);
    area.setSelectionRange(start + before.length, start + marked.length - (after?.length ?? 0));
  }

  protected async addPicture(): Promise<void> {
    await this.feedback.run(async () => {
      const [photo] = await this.picker.pickPhotos(1);
      if (!photo) return;
      this.isUploading.set(true);
      const { id } = await this.uploads.send(photo);
      const { selectionEnd } = this.area().nativeElement;
      this.replace(selectionEnd, selectionEnd, `\n${pictureMarkup(id, photo.name.replace(/\.\w+$/, ''))}\n`);
    });
    this.isUploading.set(false);
  }

  private replace(start: number, end: number, text: string): void {
    const area = this.area().nativeElement;
    area.focus();
    area.setRangeText(text, start, end, 'end');
    this.binding.enter(area.value);
  }
}
