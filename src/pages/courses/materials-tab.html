@let hasAny = course().materials.length > 0 || unsent().length > 0;

@if (hasAny) {
  <div class="cluster between">
    <label class="check">
      <input type="checkbox" role="switch" [checked]="isFollowed()" (change)="toggleCourse()" />
      Keep all offline
    </label>
    @if (isStaff) {
      <button type="button" class="button primary" (click)="forms()?.adding?.open()">Add a material</button>
    }
  </div>
}
@if (hasSearch()) {
  <app-search-box label="Search materials" [(value)]="search" />
}

<div class="sheet rows">
  @for (entry of unsent(); track entry.id) {
    <div class="row">
      <span class="grow strong">{{ entry.input.title }}</span>
      <app-stamp tone="warn">Not sent yet</app-stamp>
    </div>
  }
  @for (row of rows(); track row.material.id) {
    @let material = row.material;
    @let fraction = offline.progress().get(material.id);
    @let isSaved = offline.saved().has(material.id);
    <div class="row-with-tools">
      <button type="button" class="row" (click)="viewer.open(row.file, material.title)">
        <span class="kind eyebrow" aria-hidden="true">{{ row.kind }}</span>
        <span class="grow stack tight">
          <span class="strong" dir="auto">{{ material.title }}</span>
          @if (fraction !== undefined) {
            <app-meter label="Downloading" [value]="fraction" [max]="1" />
          }
          <span class="soft small">
            {{ material.sizeBytes | bytes }} ·
            @if (isSaved) {
              <span class="good nowrap">Available offline</span>
            } @else {
              {{ material.createdAt | day }}
            }
          </span>
        </span>
      </button>
      <button
        type="button"
        class="button icon"
        role="switch"
        [title]="isSaved ? 'Remove from this device' : fraction === undefined ? 'Keep offline' : 'Stop downloading'"
        [attr.aria-label]="'Keep ' + material.title + ' offline'"
        [attr.aria-checked]="isSaved || fraction !== undefined"
        (click)="toggle(material)"
      >
        <ion-icon
          aria-hidden="true"
          [icon]="isSaved ? icons.saved : fraction === undefined ? icons.absent : icons.stop"
        />
      </button>
      @if (isStaff) {
        <app-action-menu [label]="'Actions for ' + material.title" [actions]="row.actions" />
      }
    </div>
  } @empty {
    @if (search()) {
      <app-empty role="status" heading="No materials match" text="Check the spelling, or try fewer words." />
    } @else if (unsent().length === 0) {
      <app-empty
        heading="No materials yet"
        [text]="
          isStaff
            ? 'Add slides, notes or readings. Students can keep them offline.'
            : 'Slides, notes and readings from your lecturer appear here.'
        "
      >
        @if (isStaff) {
          <button type="button" class="button primary" (click)="forms()?.adding?.open()">Add a material</button>
        }
      </app-empty>
    }
  }
</div>

@if (course().materials.length; as count) {
  <p class="soft small">{{ count | counted: 'material' }}, {{ totalBytes() | bytes }}</p>
}

<app-file-viewer #viewer />
@if (isStaff) {
  <app-material-forms [courseId]="course().id" />
}
