<app-page heading="Students" [actions]="actions">
  <app-list
    #list
    noun="student"
    emptyText="Import your class lists, or add students under People."
    [route]="route"
    [input]="{ having: having() }"
    [filters]="filters()"
    [link]="link"
    [bulk]="bulk()"
  >
    @if (fieldOptions().length > 0) {
      <app-field
        listTools
        hideLabel
        type="select"
        label="Filter by a field of your own"
        placeholder="Any own field"
        [options]="fieldOptions()"
        [value]="field()?.id"
        (valueChange)="filterBy($event)"
      />
    }
    @if (field(); as field) {
      <app-own-field
        listTools
        placeholder="Any value"
        [field]="field"
        [value]="value() ?? ''"
        (valueChange)="value.set($event)"
      />
    }
    <ng-template appColumn="Name" [of]="list" let-student>{{ student.name }}</ng-template>
    <ng-template appColumn="Student number" [of]="list" let-student>{{ student.studentNo }}</ng-template>
    <ng-template appColumn="Programme" [of]="list" let-student>{{ student.programmeName }}</ng-template>
    <ng-template appColumn="Cohort" kind="desk" [of]="list" let-student>{{ student.cohortName }}</ng-template>
    @if (field(); as field) {
      <ng-template labelled [appColumn]="field.name" [of]="list" let-student>{{
        student.fields[field.id]
      }}</ng-template>
    } @else {
      <ng-template appColumn="Phone" kind="desk" [of]="list" let-student>{{ student.phone }}</ng-template>
    }
    <ng-template appColumn="Status" kind="end" [of]="list" let-student
      ><app-study-stamp [status]="student.status"
    /></ng-template>
  </app-list>

  <app-status-dialog (changed)="list.selection.clear()" />
  <app-form-dialog
    action="Put on programme"
    [heading]="'Programme for ' + (list.selection.items().length | counted: 'student')"
    [form]="programmeForm"
  >
    <app-field
      name="id"
      label="Programme"
      type="select"
      hint="They follow the version in force today. Those already on it keep theirs."
      [options]="programmes()"
    />
  </app-form-dialog>
  <app-form-dialog
    action="Issue"
    [heading]="'A certificate for ' + (list.selection.items().length | counted: 'student')"
    [form]="certificateForm"
  >
    <app-field
      name="kind"
      label="Document"
      type="select"
      hint="Anyone who is not entitled to it is left out."
      [options]="certificateKinds"
    />
  </app-form-dialog>
</app-page>
