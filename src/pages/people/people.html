<app-page heading="People" [actions]="actions">
  <app-list
    #list
    noun="person"
    [route]="route"
    [filters]="filters()"
    [link]="link"
    [actions]="rowActions"
    [bulk]="bulk()"
  >
    <ng-template appColumn="Name" [of]="list" let-person>{{ person.name }}</ng-template>
    <ng-template appColumn="Role" [of]="list" let-person>{{ roleLabels[person.role] }}</ng-template>
    <ng-template appColumn="Number" [of]="list" let-person>
      @if (person.studentNo) {
        <span class="nowrap">{{ person.studentNo }}</span>
      }
    </ng-template>
    <ng-template appColumn="E-mail" kind="desk" [of]="list" let-person
      ><span class="soft">{{ person.email }}</span></ng-template
    >
    <ng-template appColumn="Account" [of]="list" let-person
      ><app-account-stamp [person]="person"><span class="soft desk-only">Active</span></app-account-stamp></ng-template
    >
  </app-list>

  <app-person-editor />
  <app-invite-dialog [ticked]="list.selection.items()" [(open)]="inviting" />
  <app-form-dialog action="Move" [heading]="'Move ' + (moving().count | counted: 'person')" [form]="moveForm">
    <app-field
      name="id"
      type="select"
      hint="They leave the one that they are in now."
      [label]="groupLabels[moving().kind]"
      [options]="groups[moving().kind]()"
    />
    @if (moving().leftOut; as leftOut) {
      <p class="soft">Only students can be in a cohort, so this leaves out {{ leftOut | counted: 'person' }}.</p>
    }
  </app-form-dialog>
</app-page>
