import type { KeyValue } from './key-value';

/** A store that goes with the tab, for a shared computer. With a name, what is not a file also outlives a reload. */
export class TabStore implements KeyValue {
  private readonly values = new Map<string, unknown>();

  constructor(private readonly name?: string) {
    for (const key of name ? Object.keys(sessionStorage) : []) {
      if (key.startsWith(`${name}/`))
        this.values.set(key.slice(`${name}/`.length), JSON.parse(sessionStorage.getItem(key) ?? 'null'));
    }
  }

  async get<T>(key: string): Promise<T | null> {
    return structuredClone(this.values.get(key) ?? null) as T | null;
  }

  async set(key: string, value: unknown): Promise<void> {
    if (this.name && !(value instanceof ArrayBuffer))
      sessionStorage.setItem(`${this.name}/${key}`, JSON.stringify(value));
    this.values.set(key, structuredClone(value));
  }

  async remove(key: string): Promise<void> {
    if (this.name) sessionStorage.removeItem(`${this.name}/${key}`);
    this.values.delete(key);
  }

  async keys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async clear(): Promise<void> {
    for (const key of await this.keys()) await this.remove(key);
  }
}
