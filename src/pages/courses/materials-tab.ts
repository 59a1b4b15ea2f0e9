import { ChangeDetectionStrategy, Component, computed, inject, input, signal, viewChild } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { checkmarkCircle, cloudDownloadOutline, stopCircleOutline } from 'ionicons/icons';
import type { CourseDetail } from '#models/courses/courses.api';
import { materialsApi, type Material } from '#models/coursework/materials.api';
import { searchFor } from '#models/base/search';
import { sumOf } from '#models/base/sum';
import { Offline } from '../../data/offline';
import { Outbox } from '../../data/outbox';
import { OfflineMaterials } from '../../services/coursework/offline-materials';
import { Session } from '../../services/accounts/session';
import type { Action } from '../shared/layout/action';
import { ActionMenu } from '../shared/layout/action-menu';
import { Empty } from '../shared/feedback/empty';
import { Feedback } from '../shared/feedback/feedback';
import { Writer } from '../shared/feedback/writer';
import { FileViewer } from '../shared/files/file-viewer';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Meter } from '../shared/layout/meter';
import { problemText } from '../shared/feedback/problem-text';
import { SearchBox } from '../shared/lists/search-box';
import { Stamp } from '../shared/feedback/stamp';
import { MaterialForms } from './material-forms';

/** Fewer than this are quicker to scan than to search. */
const SEARCH_FROM = 10;

@Component({
  selector: 'app-materials-tab',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionMenu, Empty, FileViewer, FORMAT_PIPES, IonIcon, MaterialForms, Meter, SearchBox, Stamp],
  host: { class: 'stack snug' },
  templateUrl: './materials-tab.html',
  styles: `
    .row {
      overflow-wrap: anywhere;
    }
    .kind {
      flex: none;
      inline-size: 2.5rem;
      text-transform: uppercase;
    }
    @container screen (max-width: 19rem) {
      .kind {
        display: none;
      }
    }
    .button[aria-checked='true'] {
      --tone: var(--accent);
    }
  `,
})
export class MaterialsTab {
  readonly course = input.required<CourseDetail>();

  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly outbox = inject(Outbox);
  private readonly added = this.outbox.pending(materialsApi.add);
  private readonly renamed = this.outbox.pending(materialsApi.update);
  private readonly removed = this.outbox.pending(materialsApi.remove);

  protected readonly forms = viewChild(MaterialForms);
  protected readonly offline = inject(OfflineMaterials);
  protected readonly isStaff = inject(Session).role() !== 'student';
  protected readonly icons = { saved: checkmarkCircle, absent: cloudDownloadOutline, stop: stopCircleOutline };
  protected readonly search = signal('');
  protected readonly hasSearch = computed(() => this.course().materials.length >= SEARCH_FROM || !!this.search());
  protected readonly isFollowed = computed(() => this.offline.courseIds().includes(this.course().id));
  protected readonly totalBytes = computed(() => sumOf(this.course().materials, ({ sizeBytes }) => sizeBytes));
  protected readonly unsent = computed(() =>
    this.added().filter(({ state, input }) => state === 'queued' && input.id === this.course().id),
  );

  protected readonly rows = computed(() => {
    const titles = new Map(this.renamed().map(({ input }) => [input.id, input.title]));
    const fits = searchFor(this.search());
    return this.course()
      .materials.filter(({ id }) => !this.removed().some(({ input }) => input.id === id))
      .map((material) => ({ ...material, title: titles.get(material.id) ?? material.title }))
      .filter(({ title, name }) => fits(title, name))
      .map((material) => ({
        material,
        file: { ...material, id: material.fileId },
        kind: /\.(\w{1,4})$/.exec(material.name)?.[1] ?? 'File',
        actions: this.actionsFor(material),
      }));
  });

  protected toggle(material: Material): void {
    const isOn = this.offline.saved().has(material.id) || this.offline.progress().has(material.id);
    const change = isOn ? this.offline.drop(material) : this.offline.keep(this.course(), material);
    this.report(change, `${material.title} was not downloaded. Connect and try again.`);
  }

  protected toggleCourse(): void {
    const change = this.isFollowed()
      ? this.offline.dropCourse(this.course().id)
      : this.offline.keepCourse(this.course());
    this.report(change, 'Not everything is downloaded yet. The rest will follow when you are connected.');
  }

  private report(change: Promise<void>, whenOffline: string): void {
    change.catch((error: unknown) =>
      this.feedback.toast(error instanceof Offline ? whenOffline : problemText(error), 'bad'),
    );
  }

  private actionsFor(material: Material): Action[] {
    const { id, title } = material;
    const confirm = {
      title: `Remove ${title}?`,
      message: "Students' offline copies go too.",
      action: 'Remove',
      danger: true,
    };
    const removal = { confirm, queue: { label: `Remove ${title}` }, done: 'Material removed' };
    return [
      { label: 'Rename', run: () => this.forms()?.renaming.edit(material) },
      { label: 'Remove', danger: true, run: () => this.writer.write(materialsApi.remove, { id }, removal) },
    ];
  }
}
