<app-form-dialog heading="Set an assignment" editHeading="Edit assignment" action="Set assignment" [form]="form">
  @if (!courseId() && !form.editingId()) {
    <app-picker name="id" label="Course" [source]="courses" />
  }
  <app-field name="title" label="Title" />
  @if (form.value().formatted) {
    <app-text-editor name="brief" label="Brief" optional [rows]="5" />
  } @else {
    <app-field name="brief" label="Brief" type="multiline" optional [rows]="5" />
    <app-field name="formatted" type="checkbox" label="Use formatting and maths in the brief" />
  }
  <div class="columns fields">
    <app-field name="dueAt" label="Due" type="instant" hint="Later work is accepted, and marked late." />
    <app-field name="maxMarks" label="Out of" type="number" />
  </div>
  @if (rescaling(); as choice) {
    <app-field
      name="rescale"
      label="Marks already given"
      type="select"
      [hint]="choice.hint"
      [options]="choice.options"
    />
  }
  @if (groups().length + units().length > 0) {
    <div class="columns fields">
      @if (groups().length > 0) {
        <app-field name="groupId" label="For" type="select" placeholder="The whole course" [options]="groupOptions()" />
      }
      @if (units().length > 0) {
        <app-field name="unitId" label="Unit" type="select" optional [options]="units()" />
      }
    </div>
  }
  @if (groups().length > 0 && (!form.value().groupId || form.value().groupDueTimes.length > 0)) {
    <app-group-times-field name="groupDueTimes" [groups]="groups()" />
  }
  <app-files-field name="fileIds" label="Files" optional [most]="mostFiles" [current]="edited()?.files" />
  <app-rubric-field name="rubric" />
  <div>
    <app-field name="gradesHeld" type="checkbox" label="Hold the grades, to release them together" />
    <app-field name="practice" type="checkbox" label="Practice: it does not count in the result" />
  </div>
</app-form-dialog>
