import { Directive, inject, input, output, signal } from '@angular/core';
import { copyOf } from '../../../providers/file-picker';
import { Feedback } from '../feedback/feedback';

/** Takes files that are dropped on the element. One that cannot be sent is named, and the rest go on. */
@Directive({
  selector: '[appFileDrop]',
  host: {
    '[style.outline]': 'isOver() ? "2px dashed var(--accent)" : null',
    '(dragover)': 'hover($event)',
    '(dragleave)': 'isOver.set(false)',
    '(drop)': 'drop($event)',
  },
})
export class FileDrop {
  readonly takesFiles = input(true);
  readonly appFileDrop = output<File[]>();

  private readonly feedback = inject(Feedback);
  protected readonly isOver = signal(false);

  protected hover(event: DragEvent): void {
    if (!this.takesFiles() || !event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    this.isOver.set(true);
  }

  protected async drop(event: DragEvent): Promise<void> {
    const dropped = [...(event.dataTransfer?.files ?? [])];
    if (!this.takesFiles() || dropped.length === 0) return;
    event.preventDefault();
    this.isOver.set(false);
    const copies = await Promise.all(dropped.map((file) => this.feedback.run(() => copyOf(file, file.name))));
    this.appFileDrop.emit(copies.filter((file) => file !== undefined));
  }
}
