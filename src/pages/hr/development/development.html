<app-page heading="Development" [actions]="actions">
  @if (isAdmin) {
    <app-tabs [tabs]="tabs" />
  }
  @if (isAdmin && tab() === 'staff') {
    <app-development-summary />
  } @else {
    @if (years().length > 0) {
      <div class="sheet figures">
        @for (total of years(); track total.year) {
          <app-figure [label]="'Hours in ' + total.year" [value]="total.hours | decimal">{{
            total.entries | counted: 'entry'
          }}</app-figure>
        }
      </div>
    }
    <app-list
      #list
      noun="entry"
      createLabel="Log an entry"
      emptyText="Keep your courses, workshops and conferences here, with their certificates."
      [route]="api.list"
      [input]="{ mine: true }"
      [filters]="filters()"
      [actions]="actionsFor"
      (create)="add()"
    >
      <ng-template appColumn="Activity" [of]="list" let-entry>{{ entry.title }}</ng-template>
      <ng-template appColumn="Date" [of]="list" let-entry>{{ entry.date | day }}</ng-template>
      <ng-template appColumn="Certificate" [of]="list" let-entry>
        @if (entry.certificate) {
          <app-file-link class="nowrap" label="Certificate" [file]="entry.certificate" />
        }
      </ng-template>
      <ng-template appColumn="Hours" kind="number" [of]="list" let-entry>{{ entry.hours | decimal }} h</ng-template>
    </app-list>
  }
  <app-form-dialog heading="Log an entry" editHeading="Edit entry" action="Save entry" [form]="form">
    <app-field name="title" label="Title" />
    <div class="columns fields">
      <app-field name="hours" label="Hours" type="number" />
      <app-field name="date" label="Date" type="date" />
    </div>
    <app-file-field
      name="fileId"
      label="Certificate"
      optional
      [current]="editing()?.certificate"
      [attachment]="certificate"
    />
  </app-form-dialog>
</app-page>
