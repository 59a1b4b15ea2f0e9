<app-page heading="Audit log" subheading="Who changed what. Entries cannot be edited or deleted.">
  <app-list
    #list
    noun="entry"
    plural="entries"
    [emptyHeading]="isNarrowed() ? 'No entries match' : 'No entries yet'"
    [emptyText]="isNarrowed() ? 'Try other people or a longer period.' : 'Changes appear here as they are made.'"
    [createLabel]="isNarrowed() ? 'Clear search and filters' : undefined"
    [route]="api.list"
    [input]="narrowing()"
    [filters]="filters"
    [open]="show"
    (create)="clear()"
  >
    @if (isNarrowed()) {
      <button listTools type="button" class="button" (click)="clear()">Show everything</button>
    } @else {
      <button
        listTools
        type="button"
        class="button"
        [attr.aria-expanded]="unfolded()"
        (click)="unfolded.set(!unfolded())"
      >
        People and dates
      </button>
    }
    @if (unfolded()) {
      <div class="sheet columns fields">
        <app-picker label="About" [source]="everyone" [value]="personId()" (valueChange)="personId.set($event)" />
        <app-picker label="Done by" [source]="everyone" [value]="actorId()" (valueChange)="actorId.set($event)" />
        <app-field label="From" type="date" [value]="from() ?? ''" (valueChange)="setDay(from, $event)" />
        <app-field label="To" type="date" [value]="to() ?? ''" [min]="from()" (valueChange)="setDay(to, $event)" />
      </div>
    }
    <ng-template appColumn="What happened" [of]="list" let-entry>{{ entry.summary }}</ng-template>
    <ng-template appColumn="About" kind="desk" [of]="list" let-entry>{{ entry.personName ?? '–' }}</ng-template>
    <ng-template appColumn="Done by" [of]="list" labelled let-entry>{{ actorOf(entry) }}</ng-template>
    <ng-template appColumn="When" [of]="list" let-entry>
      <span class="nowrap">{{ entry.at | dateTime }}</span>
    </ng-template>
  </app-list>
  <app-audit-entry [(entryId)]="shownId" />
</app-page>
