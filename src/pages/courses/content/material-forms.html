<app-form-dialog heading="Add files" action="Add to course" [form]="files">
  <app-files-field name="fileIds" label="Files" [most]="mostAtOnce" [list]="chosen" />
  @if (files.value().fileIds.length === 1) {
    <app-field name="title" label="Title" optional hint="Otherwise, the file's name." />
  }
  <app-placing-fields [course]="course()" />
</app-form-dialog>

<app-form-dialog heading="Edit material" [form]="file">
  <app-field name="title" label="Title" />
  <app-placing-fields [course]="course()" />
</app-form-dialog>

<app-form-dialog heading="Add a link" editHeading="Edit link" action="Add link" [form]="link">
  <app-field name="url" label="Address" type="url" placeholder="https://" />
  <app-field name="title" label="Title" />
  <app-placing-fields [course]="course()" />
</app-form-dialog>

<app-form-dialog wide heading="Add a page" editHeading="Edit page" action="Add page" [form]="page">
  <app-field name="title" label="Title" />
  <app-text-editor name="body" label="Text" pictures [rows]="12" />
  <app-placing-fields [course]="course()" />
</app-form-dialog>

<app-form-dialog heading="Add a unit" editHeading="Edit unit" action="Add unit" [form]="unit">
  <app-field name="title" label="Title" placeholder="Week 1: Introduction" />
  <app-field
    name="appearsAt"
    label="Appears"
    type="instant"
    optional
    hint="Its files, links and pages are hidden until then. Assignments show from when they are set."
  />
</app-form-dialog>

<app-form-dialog heading="Copy from another course" action="Copy" [form]="copy">
  <app-picker name="fromCourseId" label="Course" [source]="courses" />
  <p class="soft">
    Its units, materials, groups, assignments and quizzes come here, with their dates moved to the same weeks of this
    term. Nothing of its students comes.
  </p>
</app-form-dialog>
