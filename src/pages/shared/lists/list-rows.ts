import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import type { Action } from '../layout/action';
import { ActionMenu } from '../layout/action-menu';
import type { Column } from './column';
import type { Selection } from './selection';
import { injectWiderThan } from '../layout/width';
import type { Sorting } from './sorting';

/** One page of a list: a table where there is room, and rows where there is not. */
@Component({
  selector: 'app-list-rows',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionMenu, NgTemplateOutlet, RouterLink],
  templateUrl: './list-rows.html',
  styleUrl: './list-rows.scss',
})
export class ListRows<Item> {
  readonly items = input.required<readonly Item[]>();
  readonly columns = input.required<readonly Column<Item>[]>();
  readonly label = input.required<string>();
  readonly keyOf = input.required<(item: Item) => unknown>();
  readonly nameOf = input.required<(item: Item) => string>();
  readonly link = input<(item: Item) => string | undefined>();
  readonly open = input<(item: Item) => unknown>();
  readonly actions = input<(item: Item) => readonly Action[]>();
  readonly current = input<unknown>();
  readonly sorting = input<Sorting>();
  readonly selection = input<Selection<Item>>();

  private readonly router = inject(Router);
  readonly asRows = input(false);
  private readonly isWide = injectWiderThan(42);
  protected readonly isTable = computed(() => this.isWide() && !this.asRows());
  protected readonly others = computed(() => this.columns().slice(1));
  protected readonly details = computed(() => this.others().filter((column) => column.kind() === 'detail'));
  protected readonly ends = computed(() => this.others().filter((column) => ['end', 'number'].includes(column.kind())));
  protected readonly ticked = computed(() => this.items().filter((item) => this.selection()?.has(item)).length);

  protected readonly rows = computed(() =>
    this.items().map((item) => {
      const link = this.link()?.(item);
      return {
        $implicit: item,
        key: this.keyOf()(item) ?? item,
        name: this.nameOf()(item),
        link: link ? this.router.parseUrl(link) : undefined,
        actions: this.actions()?.(item),
      };
    }),
  );
}
