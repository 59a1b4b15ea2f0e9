<div class="tools no-print">
  @if (hasSearch() && (total() > 0 || isFiltered() || !reply())) {
    <app-search-box [label]="'Search ' + nouns()" [value]="search()" (valueChange)="narrowBy({ q: $event || null })" />
  }
  @if (foldsFilters()) {
    <button type="button" class="button" [attr.aria-expanded]="unfolded()" (click)="unfolded.set(!unfolded())">
      Filters
    </button>
  }
  @for (filter of shownFilters(); track filter.name) {
    <select
      #menu
      class="control"
      [attr.aria-label]="filter.label"
      [class.active]="chosen(filter)"
      (change)="choose(filter, menu.value)"
    >
      @if (filter.all !== false) {
        <option value="" [selected]="!chosen(filter)">{{ filter.all ?? 'Any ' + filter.label.toLowerCase() }}</option>
      }
      @for (option of filter.options; track option.value) {
        <option [value]="option.value" [selected]="'' + option.value === chosen(filter)">{{ option.label }}</option>
      }
    </select>
  }
  <ng-content select="[listTools]" />
  @if (tableActions().length > 0) {
    <app-action-menu [label]="'Export or sort ' + nouns()" [actions]="tableActions()" />
  }
</div>

<ng-content />

@if (savedMatches()?.of; as saved) {
  @if (saved.items.length < saved.total) {
    <p class="soft small" role="status">
      Searching the {{ saved.items.length }} saved on this device. Connect to search all
      {{ saved.total.toLocaleString('en') }}.
    </p>
  }
}

<div class="sheet flush" [attr.aria-busy]="query().loading()">
  @if (!shown()) {
    <app-state [of]="query()" />
  } @else if (items().length > 0) {
    <app-list-rows
      [items]="items()"
      [columns]="columns()"
      [label]="nouns()"
      [asRows]="asRows()"
      [keyOf]="keyOf()"
      [nameOf]="nameOf()"
      [link]="link()"
      [open]="open()"
      [actions]="actions()"
      [current]="current()"
      [sorting]="sorting"
      [selection]="bulk().length > 0 ? selection : undefined"
    />
  } @else if (isFiltered() && !nothingToFilter()) {
    <app-empty
      role="status"
      [text]="search() ? 'Check the spelling, or try fewer filters.' : 'Try fewer filters.'"
      [heading]="'No ' + nouns() + ' match'"
      [icon]="searchIcon"
    >
      <button type="button" class="button" (click)="clearFilters()">Clear search and filters</button>
    </app-empty>
  } @else {
    <app-empty [heading]="emptyHeading() ?? 'No ' + nouns() + ' yet'" [text]="emptyText()">
      @if (createLabel()) {
        <button type="button" class="button" (click)="create.emit()">{{ createLabel() }}</button>
      }
      <ng-content select="[listEmpty]" />
    </app-empty>
  }
</div>

@if (items().length > 0 || page() > 1) {
  <div class="cluster between">
    <p class="soft small" role="status">{{ shown() ? summary() : '' }}</p>
    @if (page() > 1 || items().length < total()) {
      <div class="cluster no-print">
        <button type="button" class="button" [disabled]="page() === 1" (click)="turnTo(page() - 1)">Previous</button>
        <button
          type="button"
          class="button"
          [disabled]="offset() + items().length >= total()"
          (click)="turnTo(page() + 1)"
        >
          Next
        </button>
      </div>
    }
  </div>
}

@if (selection.items().length; as count) {
  <div class="bulk floating cluster no-print" role="group" aria-label="Selected rows">
    <strong role="status">{{ count.toLocaleString('en') }} selected</strong>
    @if (count < total()) {
      <span class="quiet"><app-action-button [action]="selectAll()" /></span>
    }
    <button type="button" class="button icon clear" aria-label="Clear" title="Clear" (click)="selection.clear()">
      <ion-icon [icon]="clearIcon" aria-hidden="true" />
    </button>
    <app-action-bar
      menuLabel="More actions for the selection"
      [actions]="bulkActions()"
      [room]="isWide() ? 3 : bulk().length > 2 ? 1 : 2"
      [showsDanger]="true"
    />
  </div>
}
