import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import type { CourseDetail } from '#models/courses/courses.api';
import type { Item } from '#models/courses/outline';
import type { Material } from '#models/coursework/materials.api';
import { Offline } from '../../../data/offline';
import { Clock } from '../../../data/clock';
import { OfflineMaterials } from '../../../services/coursework/offline-materials';
import type { Action } from '../../shared/layout/action';
import { ActionMenu } from '../../shared/layout/action-menu';
import { Meter } from '../../shared/layout/meter';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Feedback } from '../../shared/feedback/feedback';
import { problemText } from '../../shared/feedback/problem-text';
import type { FileViewer } from '../../shared/files/file-viewer';
import { NgTemplateOutlet } from '@angular/common';
import { checkmarkCircle, cloudDownloadOutline, stopCircleOutline } from 'ionicons/icons';

/** A file, a link or a page in a course's content. */
@Component({
  selector: 'app-material-row',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionMenu, FORMAT_PIPES, IonIcon, Meter, NgTemplateOutlet, RouterLink],
  host: { class: 'row-with-tools' },
  templateUrl: './material-row.html',
  styles: `
    .row {
      overflow-wrap: anywhere;
    }
    .button[aria-checked='true'] {
      --tone: var(--accent);
    }
  `,
})
export class MaterialRow {
  readonly course = input.required<CourseDetail>();
  readonly item = input.required<Item>();
  readonly viewer = input.required<FileViewer>();
  readonly actions = input<Action[]>([]);

  private readonly feedback = inject(Feedback);
  private readonly clock = inject(Clock);
  private readonly offline = inject(OfflineMaterials);
  protected readonly icons = { saved: checkmarkCircle, absent: cloudDownloadOutline, stop: stopCircleOutline };
  protected readonly file = computed(() => {
    const item = this.item();
    return 'fileId' in item ? item : undefined;
  });
  protected readonly url = computed(() => {
    const item = this.item();
    return 'url' in item ? item.url : null;
  });
  protected readonly kind = computed(() => {
    const [file, url] = [this.file(), this.url()];
    if (file) return /\.(\w{1,4})$/.exec(file.name)?.[1]?.toUpperCase() ?? 'File';
    return url ? `Link to ${url.split('/')[2]}` : 'Page';
  });
  protected readonly isToCome = computed(
    () => this.item().shownFrom > this.item().createdAt && this.item().shownFrom > this.clock.now(),
  );
  protected readonly fraction = computed(() => this.offline.progress().get(this.item().id));
  protected readonly isSaved = computed(() => this.offline.saved().has(this.item().id));

  protected open(file: Material): void {
    this.viewer().open({ ...file, id: file.fileId }, file.title);
  }

  protected toggle(file: Material): void {
    const change =
      this.isSaved() || this.fraction() !== undefined
        ? this.offline.drop(file)
        : this.offline.keep(this.course(), file);
    change.catch((error: unknown) =>
      this.feedback.toast(
        error instanceof Offline ? `${file.title} was not downloaded. Connect and try again.` : problemText(error),
        'bad',
      ),
    );
  }
}
