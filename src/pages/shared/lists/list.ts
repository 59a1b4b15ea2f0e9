import {
  ChangeDetectionStrategy,
  Component,
  ElementRef,
  computed,
  contentChildren,
  effect,
  inject,
  input,
  output,
  signal,
  untracked,
  type OnInit,
} from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { close, searchOutline } from 'ionicons/icons';
import type * as z from 'zod/mini';
import type { Input, Reply, Route } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { LIMITS } from '#models/base/limits';
import { counted, pluralOf } from '#models/base/plural';
import { Api } from '../../../data/api';
import type { Action } from '../layout/action';
import { ActionBar } from '../layout/action-bar';
import { ActionButton } from '../layout/action-button';
import { Column } from './column';
import { Empty } from '../feedback/empty';
import { Feedback } from '../feedback/feedback';
import { lateQuery } from './late-query';
import { ListRows } from './list-rows';
import { savedSearch } from './saved-search';
import { SearchBox } from './search-box';
import { Selection } from './selection';
import { State } from '../feedback/state';
import { injectUrlParams } from './url-params';
import { injectWiderThan } from '../layout/width';
import { ActionMenu } from '../layout/action-menu';
import { injectExports } from '../files/download-button';
import { Session } from '../../../services/accounts/session';
import { Sorting } from './sorting';

export type ItemOf<R extends Route> = Reply<R> extends { items: readonly (infer Item)[] } ? Item : never;

export interface Filter {
  /** A field of the route's input, and the parameter in the address. */
  name: string;
  label: string;
  options: readonly { value: unknown; label: string }[];
  /** The label of the choice that filters nothing; false to leave it out. */
  all?: string | false;
  initial?: string;
}

export interface BulkAction<Item> {
  label: string;
  danger?: boolean;
  /** The selection is cleared unless this gives undefined or false, as `Feedback.run` does on a failure. */
  run(items: Item[]): unknown;
}

const PAGE_ROWS = 50;

function fieldOf(item: unknown, ...names: string[]): unknown {
  return names.map((name) => (item as Record<string, unknown>)[name]).find(Boolean);
}

/** A route's `{items, total}`, with search, filters and paging kept in the address. */
@Component({
  selector: 'app-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionBar, ActionButton, ActionMenu, Empty, IonIcon, ListRows, SearchBox, State],
  host: { class: 'stack snug' },
  templateUrl: './list.html',
  styleUrl: './list.scss',
})
export class List<R extends Route> implements OnInit {
  readonly route = input.required<R>();
  /** The part of the route's input that the page fixes. Null waits. */
  readonly input = input<Partial<Input<R>> | null>({});
  /** What one row is: "invoice". */
  readonly noun = input.required<string>();
  readonly plural = input<string>();
  readonly filters = input<readonly Filter[]>([]);
  readonly searchable = input(true);
  /** Never a table: for a feed, whose rows are read rather than compared. */
  readonly asRows = input(false);
  readonly link = input<(item: ItemOf<R>) => string | undefined>();
  /** In place of `link`, for a row that opens a dialog or a detail beside the list. */
  readonly open = input<(item: ItemOf<R>) => unknown>();
  /** The key of the row whose detail is shown. */
  readonly current = input<unknown>();
  readonly actions = input<(item: ItemOf<R>) => readonly Action[]>();
  readonly bulk = input<readonly BulkAction<ItemOf<R>>[]>([]);
  readonly keyOf = input((item: ItemOf<R>): unknown => fieldOf(item, 'id', 'studentId', 'userId'));
  /** Names a row's checkbox and menu for screen readers. */
  readonly nameOf = input((item: ItemOf<R>): string =>
    String(fieldOf(item, 'name', 'title', 'studentName', 'number') ?? this.noun()),
  );
  readonly emptyHeading = input<string>();
  readonly emptyText = input<string>();
  /** The page knows that there are no rows whatever is searched for, so its own empty state says why. */
  readonly nothingToFilter = input(false);
  /** Gives the empty state a button, which emits `create`. */
  readonly createLabel = input<string>();
  /** Goes before this list's parameters in the address, where a page has two lists. */
  readonly prefix = input('');
  readonly create = output();

  private readonly api = inject(Api);
  private readonly feedback = inject(Feedback);
  private readonly params = injectUrlParams();
  private readonly element = inject<ElementRef<Element>>(ElementRef).nativeElement;
  protected readonly columns = contentChildren<Column<ItemOf<R>>>(Column);
  protected readonly isWide = injectWiderThan(42);
  protected readonly searchIcon = searchOutline;
  protected readonly clearIcon = close;
  protected readonly nouns = computed(() => this.plural() ?? pluralOf(this.noun()));
  protected readonly search = computed(() => this.param('q') ?? '');
  protected readonly page = computed(() => Math.max(1, Math.trunc(Number(this.param('page'))) || 1));
  protected readonly offset = computed(() => (this.page() - 1) * PAGE_ROWS);
  protected readonly isFiltered = computed(
    () => !!this.search() || this.filters().some((filter) => this.param(filter.name)),
  );
  protected readonly hasSearch = computed(
    () => this.searchable() && 'q' in (this.route().input as unknown as z.ZodMiniObject).shape,
  );

  /** The office's lists sort and export. A student's own few rows need neither. */
  private readonly isStaff = inject(Session).can(['staff']);
  private readonly table = computed(() => (this.isStaff ? this.route().table : undefined));
  protected readonly sorting = new Sorting(
    this.table,
    () => this.param('sort'),
    (sort) => this.narrowBy({ sort }),
  );
  private readonly exportsOf = injectExports();
  protected readonly tableActions = computed(() =>
    this.table() && this.total() > 0
      ? [
          ...this.exportsOf(this.route() as R & { download: string }, () => this.sorted()),
          ...(this.isWide() && !this.asRows()
            ? []
            : this.sorting.actionsFor(this.columns().map((column) => column.heading()))),
        ]
      : [],
  );

  private readonly hasInputs = signal(false);
  protected readonly unfolded = signal(false);
  protected readonly foldsFilters = computed(
    () => !this.isWide() && this.filters().length + Number(this.hasSearch()) > 2,
  );
  /** A filter that is in force is never folded away. */
  protected readonly shownFilters = computed(() =>
    this.filters().filter((filter) => !this.foldsFilters() || this.unfolded() || this.chosen(filter)),
  );

  /** The route's input for every matching row, as an export needs it. */
  readonly matching = computed(
    () => {
      const chosen = this.filters()
        .map((filter) => [filter.name, this.chosen(filter)])
        .filter(([, value]) => value);
      return { ...this.input(), ...Object.fromEntries(chosen), q: this.search() || undefined } as Input<R>;
    },
    { equal: (a, b) => JSON.stringify(a) === JSON.stringify(b) },
  );
  private readonly sorted = computed(() => ({ ...this.matching(), sort: this.sorting.current() }));
  readonly query = lateQuery(this.route, () =>
    this.input() ? { ...this.sorted(), offset: this.offset() || undefined } : undefined,
  );
  /** A page may read this before the list has been given its inputs. */
  readonly reply = computed(() => (this.hasInputs() ? this.query().data() : undefined));
  protected readonly savedMatches = savedSearch<ItemOf<R>>(this.route, this.query, () =>
    this.hasInputs() && this.input() && this.page() === 1 ? this.matching() : undefined,
  );
  protected readonly shown = computed(() => this.savedMatches() ?? (this.reply() as Page<ItemOf<R>> | undefined));
  readonly items = computed(() => this.shown()?.items ?? []);
  readonly total = computed(() => this.shown()?.total ?? this.items().length);
  readonly selection = new Selection<ItemOf<R>>((item) => this.keyOf()(item));

  protected readonly summary = computed(() => {
    const all = counted(this.total(), this.noun(), this.nouns());
    if (this.items().length >= this.total()) return all;
    return `${(this.offset() + 1).toLocaleString('en')}–${(this.offset() + this.items().length).toLocaleString('en')} of ${all}`;
  });

  protected readonly selectAll = computed<Action>(() => ({
    label: `Select all ${this.total().toLocaleString('en')}`,
    run: () => this.feedback.run(() => this.selectMatching()),
  }));

  protected readonly bulkActions = computed(() =>
    this.bulk().map((action): Action => ({
      ...action,
      run: async () => {
        const outcome = await action.run(this.selection.items());
        if (outcome !== undefined && outcome !== false) this.selection.clear();
      },
    })),
  );

  constructor() {
    effect(() => {
      this.matching();
      untracked(() => this.selection.clear());
    });
    effect(() => {
      const isPastTheEnd = this.page() > 1 && this.reply() && !this.query().loading() && this.items().length === 0;
      if (isPastTheEnd) untracked(() => this.turnTo(Math.min(this.page() - 1, Math.ceil(this.total() / PAGE_ROWS))));
    });
  }

  ngOnInit(): void {
    this.hasInputs.set(true);
  }

  protected chosen(filter: Filter): string {
    return this.param(filter.name) ?? filter.initial ?? '';
  }

  protected narrowBy(values: Record<string, string | null>): void {
    const entries = Object.entries({ page: null, ...values }).map(([name, value]) => [this.prefix() + name, value]);
    this.params.set(Object.fromEntries(entries));
  }

  protected choose({ name, initial = '' }: Filter, value: string): void {
    this.narrowBy({ [name]: value === initial ? null : value });
  }

  protected clearFilters(): void {
    this.narrowBy({ q: null, ...Object.fromEntries(this.filters().map(({ name }) => [name, null])) });
  }

  protected turnTo(page: number): void {
    this.narrowBy({ page: page > 1 ? String(page) : null });
    this.element.scrollIntoView({ block: 'start' });
  }

  private param(name: string): string | undefined {
    return this.params.get(this.prefix() + name);
  }

  private async selectMatching(): Promise<void> {
    const matching = this.matching();
    const all: ItemOf<R>[] = [];
    for (let offset = 0; offset < this.total(); offset += LIMITS.pageRows) {
      const reply = await this.api.call(this.route(), { ...matching, limit: LIMITS.pageRows, offset });
      if (matching !== this.matching()) return;
      all.push(...(reply as Page<ItemOf<R>>).items);
    }
    this.selection.set(all, true);
  }
}

export const LIST = [List, Column] as const;
