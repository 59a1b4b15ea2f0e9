@let id = binding.id;
@let error = problem() || binding.error();
@let fraction = progress();

<div class="field-label">
  <span [id]="id + '-label'">{{ label() }}</span>
  @if (optional()) {
    <span class="optional small"> (optional)</span>
  }
</div>

<div role="group" [attr.aria-labelledby]="id + '-label'" [attr.aria-describedby]="id + '-note'">
  @if (shown(); as file) {
    <div class="sheet flush">
      <div class="row" tabindex="-1" [attr.aria-invalid]="error ? true : null">
        <ion-icon class="soft" [icon]="icons.documentOutline" aria-hidden="true" />
        <div class="grow stack tight">
          <bdi class="strong">{{ file.name }}</bdi>
          @if (fraction !== undefined) {
            <app-meter label="Uploading" [value]="fraction" [max]="1" />
            <span class="soft small">{{ fraction * file.sizeBytes | bytes }} of {{ file.sizeBytes | bytes }}</span>
          } @else {
            <span class="soft small" role="status">
              {{ file.sizeBytes | bytes }} ·
              @if (isUploaded()) {
                Uploaded
              } @else if (problem()) {
                Not uploaded
              } @else {
                Not uploaded yet. Carry on, and it is sent when you are connected.
              }
            </span>
          }
        </div>
        @if (fraction === undefined && problem()) {
          <button type="button" class="button plain" (click)="retry()">Try again</button>
        }
        <button type="button" class="button plain" (click)="remove()">
          {{ fraction === undefined ? 'Remove' : 'Cancel upload' }}
        </button>
      </div>
    </div>
  } @else {
    <button type="button" class="button block choose" [attr.aria-invalid]="error ? true : null" (click)="pick()">
      <ion-icon [icon]="icons.attachOutline" aria-hidden="true" />
      Choose a file
    </button>
  }
</div>

@if (error) {
  <p class="field-error" role="alert" [id]="id + '-note'">{{ error }}</p>
} @else if (!shown()) {
  <p class="field-hint" [id]="id + '-note'">{{ hint() }}</p>
}
