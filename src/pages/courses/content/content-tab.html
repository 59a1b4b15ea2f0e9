<app-new-and-due [course]="course()" [viewer]="viewer" />

@if (isStaff || hasAnyToKeep()) {
  <div class="cluster between">
    @if (isStaff) {
      <div class="cluster">
        <button type="button" class="button primary" (click)="forms()?.addFiles()">Add files</button>
        <button type="button" class="button" (click)="addUnit()">Add a unit</button>
        <app-action-menu label="Add something else" [actions]="additions()" />
      </div>
    }
    @if (hasAnyToKeep()) {
      <label class="check">
        <input #all type="checkbox" role="switch" [checked]="isFollowed()" (change)="toggleCourse(all)" />
        Keep all offline
      </label>
    }
  </div>
}
@if (hasSearch()) {
  <app-search-box label="Search materials" [(value)]="search" />
}

@if (unsent().length > 0) {
  <div class="sheet rows">
    @for (entry of unsent(); track entry.id) {
      <div class="row">
        <span class="grow strong">{{ entry.input.title }}</span>
        <app-stamp tone="warn">Not sent yet</app-stamp>
      </div>
    }
  </div>
}

@for (section of sections(); track section.unit?.id) {
  <section
    class="sheet rows"
    appFileDrop
    [attr.aria-label]="section.unit?.title ?? 'Materials'"
    [takesFiles]="isStaff"
    (appFileDrop)="forms()?.addFiles(section.unit?.id, $event)"
  >
    @if (section.unit; as unit) {
      <div class="sheet-head">
        <div class="grow cluster">
          <h2 dir="auto">{{ unit.title }}</h2>
          @if (unit.appearsAt && unit.appearsAt > clock.now()) {
            <app-stamp tone="warn">Appears {{ unit.appearsAt | dateTime: 'short' }}</app-stamp>
          }
        </div>
        <app-action-menu [label]="'Actions for ' + unit.title" [actions]="section.actions" />
      </div>
    }
    @for (row of section.rows; track row.item.id) {
      <app-material-row [course]="course()" [item]="row.item" [viewer]="viewer" [actions]="row.actions" />
    }
    @for (work of section.work; track work.id) {
      <app-work-row [course]="course()" [work]="work" />
    }
    @if (section.rows.length + section.work.length === 0) {
      <p class="row soft">Nothing here yet. Use this unit's menu, or drop files on it.</p>
    }
  </section>
} @empty {
  @if (search()) {
    <app-empty
      class="sheet"
      role="status"
      heading="No materials match"
      text="Check the spelling, or try fewer words."
    />
  } @else if (unsent().length === 0) {
    <app-empty
      class="sheet"
      heading="No materials yet"
      appFileDrop
      [text]="
        isStaff
          ? 'Drop slides, notes or readings here, or add a unit for each week.'
          : 'Slides, notes and readings from your lecturer appear here.'
      "
      [takesFiles]="isStaff"
      (appFileDrop)="forms()?.addFiles(undefined, $event)"
    >
      @if (isStaff && isBare()) {
        <button type="button" class="button" (click)="forms()?.copy?.open({}, { id: course().id })">
          Copy from another course
        </button>
      }
    </app-empty>
  }
}

@if (course().materials.length; as count) {
  <p class="soft small">{{ count | counted: 'file' }}, {{ totalBytes() | bytes }}</p>
}

<app-file-viewer #viewer />
@if (isStaff) {
  <app-material-forms [course]="course()" />
  <app-assignment-form [courseId]="course().id" />
}
