@let id = binding.id;
@let error = binding.error();

<div class="cluster between">
  <div class="field-label">
    <label [for]="id">{{ label() }}</label>
    @if (optional()) {
      <span class="optional small"> (optional)</span>
    }
  </div>
  <button type="button" class="button plain preview" (click)="isPreviewing.set(!isPreviewing())">
    {{ isPreviewing() ? 'Write' : 'Preview' }}
  </button>
</div>
<div class="cluster tools" role="group" aria-label="Formatting">
  @for (tool of tools; track tool.label) {
    <button
      type="button"
      class="button plain"
      tabindex="-1"
      [title]="tool.label"
      [attr.aria-label]="tool.label"
      [disabled]="isPreviewing()"
      (click)="apply(tool)"
    >
      {{ tool.face }}
    </button>
  }
  @if (pictures()) {
    <button
      type="button"
      class="button plain"
      [attr.aria-busy]="isUploading()"
      [disabled]="isPreviewing()"
      (click)="addPicture()"
    >
      Picture
    </button>
  }
</div>
<textarea
  #area
  class="control"
  dir="auto"
  [id]="id"
  [rows]="rows()"
  [hidden]="isPreviewing()"
  [value]="value() ?? ''"
  [attr.aria-invalid]="error ? true : null"
  [attr.aria-describedby]="error || hint() ? id + '-note' : null"
  (input)="binding.enter(area.value)"
></textarea>
@if (isPreviewing()) {
  <div class="sheet"><app-formatted-text [text]="value() || 'Nothing is written yet.'" /></div>
}
@if (error) {
  <p class="field-error" [id]="id + '-note'">{{ error }}</p>
} @else if (hint()) {
  <p class="field-hint" [id]="id + '-note'">{{ hint() }}</p>
}
