import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { counted } from '#models/base/plural';
import { Formats } from '../../../services/formats';
import { OfflineMaterials } from '../../../services/coursework/offline-materials';
import { Feedback } from '../../shared/feedback/feedback';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';

@Component({
  selector: 'app-downloads-section',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES],
  template: `
    <section class="sheet rows">
      <div class="sheet-head">
        <h2>Downloaded for offline</h2>
      </div>
      @for (material of materials(); track material.id) {
        <div class="row">
          <span class="grow stack tight">
            <span dir="auto">{{ material.title }}</span>
            <span class="soft small">{{ material.courseCode }} · {{ material.sizeBytes | bytes }}</span>
          </span>
          <button
            type="button"
            class="button plain"
            [attr.aria-label]="'Remove ' + material.title"
            (click)="offline.drop(material)"
          >
            Remove
          </button>
        </div>
      } @empty {
        <p class="row soft">Nothing is downloaded. Open a course to keep its materials on this device.</p>
      }
      @if (materials().length > 0) {
        <div class="row">
          <span class="grow strong"
            >{{ materials().length | counted: 'file' }}, {{ offline.totalBytes() | bytes }}</span
          >
          <button type="button" class="button danger" (click)="clear()">Clear downloads</button>
        </div>
      }
    </section>
  `,
})
export class DownloadsSection {
  private readonly feedback = inject(Feedback);
  private readonly formats = inject(Formats);
  protected readonly offline = inject(OfflineMaterials);
  protected readonly materials = computed(() =>
    [...this.offline.saved().values()].sort(
      (a, b) =>
        a.courseCode.localeCompare(b.courseCode) || a.title.localeCompare(b.title, undefined, { numeric: true }),
    ),
  );

  protected clear(): Promise<void> {
    const confirm = {
      title: `Clear ${counted(this.materials().length, 'download')}?`,
      message: `This frees ${this.formats.bytes(this.offline.totalBytes())}. Work that is waiting to be sent stays.`,
      action: 'Clear',
      danger: true,
    };
    return this.feedback.run(() => this.offline.clear(), { confirm, done: 'Downloads cleared' });
  }
}
