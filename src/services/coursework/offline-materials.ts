import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import pLimit from 'p-limit';
import { coursesApi, type CourseDetail } from '#models/courses/courses.api';
import { filesApi } from '#models/files/files.api';
import { mapById } from '#models/base/ids';
import type { Material } from '#models/coursework/materials.api';
import { Refusal } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import { Answers, readOf, withdrawsAccess } from '../../data/answers';
import { Api } from '../../data/api';
import { Identity } from '../../data/identity';
import { DeviceShare } from '../../providers/share';
import { SavedFiles, type SavedMaterial } from '../../storage/saved-files';
import { Session } from '../accounts/session';
import { attachedTo, HOLDER_KEY, holdersIn, type Holder } from './attached-files';

export type { SavedMaterial };
type Course = Pick<CourseDetail, 'id' | 'code' | 'materials' | 'readings' | 'assignments'>;

function entryFor(course: Course, { id, fileId, title, sizeBytes }: Material): SavedMaterial {
  return { id, fileId, title, sizeBytes, courseId: course.id, courseCode: course.code };
}

function without<Value>(map: ReadonlyMap<string, Value>, key: string): Map<string, Value> {
  return new Map([...map].filter(([other]) => other !== key));
}

/** The materials that the signed-in person keeps on this device, singly or by the course with its attached files. */
@Injectable({ providedIn: 'root' })
export class OfflineMaterials {
  private readonly api = inject(Api);
  private readonly answers = inject(Answers);
  private readonly identity = inject(Identity);
  private readonly store = inject(SavedFiles);
  private readonly share = inject(DeviceShare);
  private readonly oneAtATime = pLimit(1);
  private readonly kept = signal<ReadonlyMap<string, SavedMaterial>>(new Map());
  private readonly followed = signal<readonly string[]>([]);
  private readonly fractions = signal<ReadonlyMap<string, number>>(new Map());
  private readonly transfers = new Map<string, { courseId: string; stop: AbortController; done: Promise<void> }>();
  private loading: Promise<void> = Promise.resolve();

  /** By material id. */
  readonly saved = this.kept.asReadonly();
  /** From 0 to 1, for each material that is downloading or waiting its turn. */
  readonly progress = this.fractions.asReadonly();
  readonly courseIds = this.followed.asReadonly();
  readonly totalBytes = computed(() => sumOf(this.kept().values(), ({ sizeBytes }) => sizeBytes));

  constructor() {
    effect(() => {
      const owner = this.identity.owner();
      // Loading asks for each course again, and drops those that a lost duty no longer opens.
      this.identity.access();
      if (owner) untracked(() => (this.loading = this.load(owner)));
    });
    inject(Session).whenEnded((owner) => this.clear(owner));
    this.identity.accessChanged.subscribe(() => void this.share.forget());
    this.answers.arrivals.subscribe(({ key, data }) => {
      // Nobody is waiting, and what fails is tried again with the course's next answer.
      if (/^\/courses\/\d+$/.test(key)) this.catchUp(data as Course).catch(() => undefined);
      if (HOLDER_KEY.test(key)) this.catchUpWithHolder(key, data as Holder).catch(() => undefined);
    });
  }

  /** The saved bytes of a file, if any material that holds it is kept. */
  async read(fileId: string): Promise<Blob | undefined> {
    await this.loading;
    const material = [...this.kept().values()].find((saved) => saved.fileId === fileId);
    const bytes = material && (await this.store.read(this.owner(), material.id));
    if (material && !bytes) await this.forget(material.id);
    return bytes;
  }

  /** Resolves quietly if it is cancelled by `drop`. */
  keep(course: Course, material: Material): Promise<void> {
    return this.save(entryFor(course, material));
  }

  /** Also stops following its course, which would fetch it again. */
  async drop({ id, courseId }: Pick<SavedMaterial, 'id' | 'courseId'>): Promise<void> {
    await Promise.all([this.follow(courseId, false), this.forget(id)]);
  }

  async keepCourse(course: Course): Promise<void> {
    await this.follow(course.id, true);
    try {
      await Promise.all([
        ...course.materials.map((material) => this.keep(course, material)),
        ...holdersIn(course).map(async (read) => {
          const holder = (await this.answers.held(read)) ?? (await this.answers.refresh(read));
          await this.keepAttached(course, read.key, holder as Holder);
        }),
      ]);
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'device_full')) throw error;
      // Fetching the rest, now and after every refresh, would only spend the person's data.
      for (const [id, { courseId }] of [...this.transfers]) if (courseId === course.id) this.endTransfer(id);
      await this.follow(course.id, false);
      throw error;
    }
  }

  async dropCourse(courseId: string): Promise<void> {
    const all = [...this.kept(), ...this.transfers].filter(([, material]) => material.courseId === courseId);
    await Promise.all([this.follow(courseId, false), ...all.map(([id]) => this.forget(id))]);
  }

  /** Leaves the outbox alone. */
  async clear(owner = this.owner()): Promise<void> {
    for (const id of [...this.transfers.keys()]) this.endTransfer(id);
    this.followed.set([]);
    this.kept.set(new Map());
    await this.oneAtATime(() => Promise.all([this.store.clear(owner), this.share.forget()]));
  }

  private async load(owner: string): Promise<void> {
    const { materials, courseIds } = await this.store.list(owner).catch(() => ({ materials: [], courseIds: [] }));
    if (owner !== this.identity.owner()) return;
    this.kept.set(mapById(materials));
    this.followed.set(courseIds);
    for (const id of new Set([...courseIds, ...materials.map(({ courseId }) => courseId)]))
      this.answers.refresh(readOf(coursesApi.read, { id })).catch((error: unknown) => {
        if (withdrawsAccess(error) && owner === this.identity.owner()) void this.dropCourse(id);
      });
  }

  /** Removes what the course no longer has, renames what it has renamed and, if it is followed, fetches the rest. */
  private async catchUp(course: Course): Promise<void> {
    await this.loading;
    const holders = new Set(holdersIn(course).map(({ key }) => key));
    for (const saved of [...this.kept().values()].filter(({ courseId }) => courseId === course.id)) {
      if (saved.heldBy && holders.has(saved.heldBy)) continue;
      const material = course.materials.find(({ id }) => id === saved.id);
      if (!material) await this.forget(saved.id);
      else if (material.title !== saved.title) await this.record(this.owner(), entryFor(course, material));
    }
    if (this.followed().includes(course.id)) await this.keepCourse(course);
  }

  private async catchUpWithHolder(key: string, holder: Holder): Promise<void> {
    await this.loading;
    if (!this.followed().includes(holder.courseId)) return;
    const course = (await this.answers.held(readOf(coursesApi.read, { id: holder.courseId }))) as Course | undefined;
    if (course) await this.keepAttached(course, key, holder);
  }

  private async keepAttached({ id, code }: Course, key: string, holder: Holder): Promise<void> {
    const wanted = attachedTo(holder, key, code);
    for (const saved of [...this.kept().values()])
      if (saved.heldBy === key && !wanted.some((entry) => entry.id === saved.id)) await this.forget(saved.id);
    // It may have been switched off while the holder was being read.
    if (this.followed().includes(id)) await Promise.all(wanted.map((entry) => this.save(entry)));
  }

  private save(entry: SavedMaterial): Promise<void> {
    const { id, courseId } = entry;
    const running = this.transfers.get(id);
    if (running || this.kept().has(id)) return running?.done ?? Promise.resolve();
    const stop = new AbortController();
    const owner = this.owner();
    this.fractions.update((all) => new Map(all).set(id, 0));
    const done = this.oneAtATime(() => this.download(owner, entry, stop.signal)).finally(() => {
      if (!stop.signal.aborted) this.endTransfer(id);
    });
    this.transfers.set(id, { courseId, stop, done });
    return done;
  }

  private async download(owner: string, material: SavedMaterial, signal: AbortSignal): Promise<void> {
    const onProgress = (fraction: number): void =>
      this.fractions.update((all) => new Map(all).set(material.id, fraction));
    try {
      const bytes = await this.api.download(filesApi.download, { id: material.fileId }, { signal, onProgress });
      await this.record(owner, { ...material, sizeBytes: bytes.size }, bytes);
      if (signal.aborted) await this.unrecord(owner, material.id);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  private async record(owner: string, material: SavedMaterial, bytes?: Blob): Promise<void> {
    await this.store.put(owner, material, bytes).catch(() => {
      const message = `There is no room on this device for ${material.title}. Free some space and try again.`;
      throw new Refusal(507, 'device_full', message);
    });
    this.kept.update((all) => new Map(all).set(material.id, material));
  }

  private unrecord(owner: string, id: string): Promise<void> {
    this.kept.update((all) => without(all, id));
    return this.store.remove(owner, id);
  }

  private forget(id: string): Promise<void> {
    this.endTransfer(id);
    return this.unrecord(this.owner(), id);
  }

  private endTransfer(id: string): void {
    this.transfers.get(id)?.stop.abort();
    this.transfers.delete(id);
    this.fractions.update((all) => without(all, id));
  }

  private async follow(courseId: string, on: boolean): Promise<void> {
    if (this.followed().includes(courseId) === on) return;
    this.followed.update((ids) => (on ? [...ids, courseId] : ids.filter((id) => id !== courseId)));
    await this.store.follow(this.owner(), courseId, on);
  }

  private owner(): string {
    const owner = this.identity.owner();
    if (!owner) throw new Refusal(401, 'signed_out', 'Sign in to continue.');
    return owner;
  }
}
