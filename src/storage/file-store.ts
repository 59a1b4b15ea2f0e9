import type { DeviceFiles } from '../providers/filesystem';
import type { KeyValue } from './key-value';

interface Version {
  number: number;
  kind: 'json' | 'bytes';
}

const PLAIN_KEY = /^[\w.-]{1,120}$/;
const WHOLE_FILE = /^(.+)~(\d+)\.(json|bytes)$/;

/** A key that cannot be a file's name is listed by its hash, which serves as the key just as well. */
async function nameOf(key: string): Promise<string> {
  if (PLAIN_KEY.test(key)) return key;
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(key));
  return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
}

/**
 * Values as files in a phone's own storage, which the system does not evict as it may a web view's.
 * A value is written under a spare name and then renamed to its next version, so a crash at any point leaves the old
 * value or the new. Renaming over the old file would not: the plugin deletes it first.
 */
export class FileStore implements KeyValue {
  private readonly versions = new Map<string, Version>();
  private readonly turns = new Map<string, Promise<unknown>>();

  private constructor(
    private readonly files: DeviceFiles,
    private readonly folder: string,
  ) {}

  static async open(files: DeviceFiles, name: string): Promise<FileStore> {
    const store = new FileStore(files, `stores/${name}`);
    for (const file of await files.list(store.folder)) {
      const [, key, number, kind] = WHOLE_FILE.exec(file) ?? [];
      if (key) await store.keepLatest(key, { number: Number(number), kind: kind as Version['kind'] });
      else await files.remove('kept', `${store.folder}/${file}`);
    }
    return store;
  }

  get<T>(key: string): Promise<T | null> {
    return this.inTurn(key, async (name) => {
      const version = this.versions.get(name);
      if (!version) return null;
      const path = this.pathOf(name, version);
      if (version.kind === 'bytes') return ((await (await this.files.read('kept', path))?.arrayBuffer()) ?? null) as T;
      const text = await this.files.readText(path);
      // A phone that loses power can leave a file's name without its content.
      return new Response(text).json().catch(() => null) as Promise<T | null>;
    });
  }

  set(key: string, value: unknown): Promise<void> {
    const content = value instanceof ArrayBuffer ? new Blob([value]) : JSON.stringify(value);
    return this.inTurn(key, async (name) => {
      const spare = `${this.folder}/${name}~part`;
      const isText = typeof content === 'string';
      const next: Version = { number: (this.versions.get(name)?.number ?? 0) + 1, kind: isText ? 'json' : 'bytes' };
      await (isText ? this.files.writeText(spare, content) : this.files.write('kept', spare, content));
      await this.files.rename(spare, this.pathOf(name, next));
      await this.keepLatest(name, next);
    });
  }

  remove(key: string): Promise<void> {
    return this.inTurn(key, async (name) => {
      const version = this.versions.get(name);
      if (version) await this.files.remove('kept', this.pathOf(name, version));
      this.versions.delete(name);
    });
  }

  async keys(): Promise<string[]> {
    return [...this.versions.keys()];
  }

  async clear(): Promise<void> {
    await Promise.allSettled(this.turns.values());
    this.versions.clear();
    await this.files.removeFolder('kept', this.folder);
  }

  private async keepLatest(name: string, version: Version): Promise<void> {
    const other = this.versions.get(name);
    const [latest, stale] = other && other.number > version.number ? [other, version] : [version, other];
    this.versions.set(name, latest);
    if (stale) await this.files.remove('kept', this.pathOf(name, stale));
  }

  /** Work on one key happens in the order it was asked for. */
  private inTurn<T>(key: string, work: (name: string) => Promise<T>): Promise<T> {
    const begin = async (): Promise<T> => work(await nameOf(key));
    const turn = (this.turns.get(key) ?? Promise.resolve()).then(begin, begin).finally(() => {
      if (this.turns.get(key) === turn) this.turns.delete(key);
    });
    this.turns.set(key, turn);
    return turn;
  }

  private pathOf(name: string, { number, kind }: Version): string {
    return `${this.folder}/${name}~${number}.${kind}`;
  }
}
