import { CdkConnectedOverlay } from '@angular/cdk/overlay';
import {
  ChangeDetectionStrategy,
  Component,
  afterRenderEffect,
  booleanAttribute,
  computed,
  inject,
  input,
  linkedSignal,
  model,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { IonIcon } from '@ionic/angular/ion-icon';
import { close } from 'ionicons/icons';
import { debounceTime } from 'rxjs';
import type { Page } from '#models/base/fields';
import { searchFor } from '#models/base/search';
import { Connection } from '../../../data/connection';
import { bindToForm } from './form-binding';
import { lateQuery } from '../lists/late-query';
import { PickedName } from './picked-name';
import type { Choice, PickerSource } from './picker-source';

const SHOWN_MATCHES = 20;
const TYPING_PAUSE_MS = 150;

/** Finds people or courses by typing. Its value is an id, or with `multiple` a list of ids. */
@Component({
  selector: 'app-picker',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CdkConnectedOverlay, IonIcon, PickedName],
  host: { class: 'field', '[attr.name]': 'null' },
  templateUrl: './picker.html',
  styleUrl: './picker.scss',
})
export class Picker<Item, Value extends string | readonly string[] | null | undefined = string | null> {
  readonly label = input.required<string>();
  readonly source = input.required<PickerSource<Item>>();
  /** Narrows the search, as `{ termId }` does. */
  readonly where = input<object>({});
  readonly name = input<string>();
  readonly value = model<Value>(null as Value);
  /** In place of the source's prompt. With `hideLabel` it must say what the field is for. */
  readonly placeholder = input<string>();
  readonly hint = input<string>();
  readonly multiple = input(false, { transform: booleanAttribute });
  readonly optional = input(false, { transform: booleanAttribute });
  readonly hideLabel = input(false, { transform: booleanAttribute });
  readonly picked = output<Item>();

  protected readonly binding = bindToForm(this.name, this.value);
  protected readonly closeIcon = close;
  protected readonly isOpen = signal(false);
  protected readonly text = linkedSignal({ source: this.binding.resets, computation: () => '' });
  protected readonly known = new Map<string, Choice>();
  private readonly online = inject(Connection).online;
  private readonly overlay = viewChild.required(CdkConnectedOverlay);
  private readonly search = toSignal(toObservable(this.text).pipe(debounceTime(TYPING_PAUSE_MS)), { initialValue: '' });
  /** It holds until the next search, or one that the server fails on would be sent again and again. */
  private readonly isOffline = linkedSignal<{ search: string; online: boolean }, boolean>({
    source: () => ({ search: this.search(), online: this.online() }),
    computation: ({ search, online }, before) => !online || (before?.source.search === search && before.value),
  });

  protected readonly ids = computed(() => [this.value() ?? []].flat().filter(Boolean) as string[]);
  protected readonly query = lateQuery(
    () => this.source().search,
    () => {
      const [where, q] = [{ ...this.source().where, ...this.where() }, this.search().trim()];
      if (!this.isOpen()) return undefined;
      // The list's plain first page is the one that is saved on the device.
      return q && !this.isOffline() ? { ...where, q, limit: SHOWN_MATCHES } : where;
    },
  );
  protected readonly found = computed(() => this.query().data() as Page<Item> | undefined);
  protected readonly isCurrent = computed(() => this.text() === this.search() && !this.query().loading());
  protected readonly matches = computed(() => {
    const fits = searchFor(this.isOffline() ? this.search() : '');
    return (this.found()?.items ?? [])
      .map((item) => ({ item, ...this.source().describe(item) }))
      .filter(({ id, label, detail }) => !this.ids().includes(id) && fits(label, detail ?? ''))
      .slice(0, SHOWN_MATCHES);
  });
  protected readonly active = linkedSignal({ source: this.matches, computation: () => 0 });

  protected readonly status = computed(() => {
    const found = this.found();
    if (!found)
      return this.query().offline() ? 'Connect to continue.' : (this.query().error()?.message ?? 'Searching…');
    const total = found.total.toLocaleString('en');
    if (this.isOffline() && found.total > found.items.length) return `Connect to search all ${total}.`;
    if (this.matches().length === 0) return this.text() ? 'Nothing matches.' : 'Nothing to choose from.';
    if (found.total <= SHOWN_MATCHES || (this.isOffline() && this.search())) return '';
    return this.search() ? `${total} match. Keep typing to narrow them.` : `Type to search all ${total}.`;
  });

  constructor() {
    // The list opens before its matches arrive, and may then no longer fit below the field.
    afterRenderEffect(() => {
      this.matches();
      if (this.isOpen()) this.overlay().overlayRef?.updatePosition();
    });
  }

  protected type(text: string): void {
    this.text.set(text);
    this.isOpen.set(true);
  }

  protected leave(): void {
    this.isOpen.set(false);
    // Typed and never chosen: sending the form now would silently leave that person out.
    this.binding.enter(
      this.value(),
      this.text().trim() ? 'Choose a match from the list, or clear the search.' : undefined,
    );
  }

  protected pick(item: Item): void {
    const choice = this.source().describe(item);
    this.known.set(choice.id, choice);
    this.text.set('');
    this.isOpen.set(false);
    this.enter([...this.ids(), choice.id]);
    this.picked.emit(item);
  }

  protected remove(id: string, box: HTMLInputElement): void {
    this.enter(this.ids().filter((other) => other !== id));
    box.focus();
  }

  protected press(event: KeyboardEvent): void {
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (step) {
      const count = this.matches().length;
      if (this.isOpen() && count > 0) this.active.update((index) => (index + step + count) % count);
      this.isOpen.set(true);
      document.getElementById(`${this.binding.id}-${this.active()}`)?.scrollIntoView({ block: 'nearest' });
    } else if (event.key === 'Enter' && this.isOpen()) {
      const match = this.matches()[this.active()];
      // Until the answer for this text has come, the first match is somebody else.
      if (match && this.isCurrent()) this.pick(match.item);
    } else if (event.key === 'Escape' && this.isOpen()) {
      this.isOpen.set(false);
    } else {
      return;
    }
    event.preventDefault();
    event.stopPropagation();
  }

  private enter(ids: readonly string[]): void {
    this.binding.enter((this.multiple() ? ids : (ids.at(-1) ?? null)) as Value);
  }
}
