@let it = form.value();
<app-form-dialog
  wide
  heading="Write a question"
  action="Add question"
  [editHeading]="inQuiz ? 'Mend the question' : 'Edit question'"
  [form]="form"
>
  @if (form.isOpen()) {
    @if (inQuiz) {
      <p class="soft">Saving marks every attempt again, and tells the students whose grade changes.</p>
    } @else {
      @if (form.editingId()) {
        <p class="soft">A quiz that has been started keeps its own copy. To mend its key, open that quiz.</p>
      }
      <div class="columns fields">
        <app-field label="Kind" type="select" [options]="kinds" [value]="it.kind" (valueChange)="setKind($event)" />
        <app-field name="marks" label="Marks" type="number" />
      </div>
    }
    @if (it.format === 'html') {
      <app-field name="text" label="Question" type="multiline" hint="It was imported, so it is written in HTML." />
    } @else {
      <app-text-editor name="text" label="Question" [rows]="3" />
    }
    @if (preview(); as text) {
      <div class="sheet"><app-formatted-text [text]="text" [format]="it.format" /></div>
    }
    <div><button type="button" class="button" (click)="addPicture()">Add a picture</button></div>
    @if (it.kind === 'essay') {
      <app-field name="guide" label="Marking guide" type="multiline" optional hint="Only staff see it." [rows]="2" />
    } @else {
      <app-answers-field name="answers" [kind]="it.kind" />
    }
    @if (it.kind === 'matching') {
      <app-stems-field name="stems" [answers]="it.answers" />
    } @else if (it.kind === 'short') {
      <app-field name="caseSensitive" type="checkbox" label="Capital letters must match" />
    } @else if (it.kind === 'numerical') {
      <app-units-field name="units" />
    }
    @if (canShuffle()) {
      <app-field name="keepOrder" type="checkbox" label="Never shuffle this question's order" />
    }
    <app-field
      name="feedback"
      label="Explanation"
      type="multiline"
      optional
      hint="Shown with the right answer."
      [rows]="2"
    />
    <div class="columns fields">
      <app-field name="name" label="Name" optional hint="Only staff see it." />
      @if (!inQuiz) {
        <app-field name="category" label="Category" optional hint="Such as a topic or a week." />
      }
    </div>
  }
</app-form-dialog>
