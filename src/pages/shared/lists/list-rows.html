<ng-template #title let-row>
  @if (row.link) {
    <a class="opener" [routerLink]="row.link"
      ><ng-container *ngTemplateOutlet="columns()[0]?.template; context: row"
    /></a>
  } @else if (open(); as open) {
    <button type="button" class="opener" (click)="open(row.$implicit)">
      <ng-container *ngTemplateOutlet="columns()[0]?.template; context: row" />
    </button>
  } @else {
    <ng-container *ngTemplateOutlet="columns()[0]?.template; context: row" />
  }
</ng-template>

<ng-template #tick let-row>
  <label class="check">
    <input
      #box
      type="checkbox"
      [attr.aria-label]="'Select ' + row.name"
      [checked]="selection()?.has(row.$implicit)"
      (change)="selection()?.set([row.$implicit], box.checked)"
    />
  </label>
</ng-template>

@if (isTable()) {
  <div class="scroll-x">
    <table class="table" [attr.aria-label]="label()">
      <thead>
        <tr>
          @if (selection(); as selection) {
            <th scope="col" class="slim">
              <label class="check">
                <input
                  #all
                  type="checkbox"
                  aria-label="Select this page"
                  [checked]="ticked() === items().length"
                  [indeterminate]="ticked() > 0 && ticked() < items().length"
                  (change)="selection.set(items(), all.checked)"
                />
              </label>
            </th>
          }
          @for (column of columns(); track column) {
            @let heading = column.heading();
            <th
              scope="col"
              [class.number]="column.kind().endsWith('number')"
              [attr.aria-sort]="sorting()?.directionOf(heading)"
            >
              @if (sorting()?.fieldOf(heading)) {
                <button type="button" class="sort" (click)="sorting()?.turn(heading)">{{ heading }}</button>
              } @else {
                {{ heading }}
              }
            </th>
          }
          @if (actions()) {
            <th scope="col" class="slim"><span class="visually-hidden">Actions</span></th>
          }
        </tr>
      </thead>
      <tbody>
        @for (row of rows(); track row.key) {
          <tr class="item" [class.chosen]="row.key === current() || selection()?.has(row.$implicit)">
            @if (selection()) {
              <td class="slim"><ng-container *ngTemplateOutlet="tick; context: { $implicit: row }" /></td>
            }
            <td class="title"><ng-container *ngTemplateOutlet="title; context: { $implicit: row }" /></td>
            @for (column of others(); track column) {
              <td [class.number]="column.kind().endsWith('number')">
                <ng-container *ngTemplateOutlet="column.template; context: row" />
              </td>
            }
            @if (row.actions) {
              <td class="slim"><app-action-menu [actions]="row.actions" [label]="'Actions for ' + row.name" /></td>
            }
          </tr>
        }
      </tbody>
    </table>
  </div>
} @else {
  <ul class="rows" [attr.aria-label]="label()">
    @for (row of rows(); track row.key) {
      <li class="item" [class.chosen]="row.key === current() || selection()?.has(row.$implicit)">
        @if (selection()) {
          <ng-container *ngTemplateOutlet="tick; context: { $implicit: row }" />
        }
        <div class="row">
          <div class="grow">
            <div class="title"><ng-container *ngTemplateOutlet="title; context: { $implicit: row }" /></div>
            <div class="details soft small">
              @for (column of details(); track column) {
                <span [attr.data-label]="column.labelled() ? column.heading() : null"
                  ><ng-container *ngTemplateOutlet="column.template; context: row"
                /></span>
              }
            </div>
          </div>
          <div class="ends">
            @for (column of ends(); track column) {
              <span
                [class.number]="column.kind() === 'number'"
                [attr.data-label]="column.labelled() ? column.heading() : null"
                ><ng-container *ngTemplateOutlet="column.template; context: row"
              /></span>
            }
          </div>
        </div>
        @if (row.actions) {
          <app-action-menu [actions]="row.actions" [label]="'Actions for ' + row.name" />
        }
      </li>
    }
  </ul>
}
