@let id = binding.id;
@let error = problem() || binding.error();

<div class="field-label">
  <span [id]="id + '-label'">{{ label() }}</span>
  @if (optional()) {
    <span class="optional small"> (optional)</span>
  }
</div>

<div
  class="stack snug"
  role="group"
  [attr.aria-labelledby]="id + '-label'"
  [attr.aria-describedby]="id + '-note'"
  (appFileDrop)="add($event)"
  appFileDrop
>
  @if (rows().length > 0) {
    <div class="sheet rows">
      @for (row of rows(); track row.id) {
        <div class="row">
          <div class="grow stack tight">
            <bdi class="strong">{{ row.name }}</bdi>
            @if (progress()?.id === row.id) {
              <app-meter label="Uploading" [value]="progress()?.fraction ?? 0" [max]="1" />
            }
            <span class="small" [class]="row.failure ? 'bad' : 'soft'">
              {{ row.sizeBytes | bytes }} ·
              @if (!row.unsent) {
                Uploaded
              } @else if (row.failure === undefined) {
                Uploading…
              } @else if (row.failure) {
                {{ row.failure }}
              } @else if (list()) {
                Not uploaded yet. Carry on, and it is sent when you are connected.
              } @else {
                The upload was cut. It goes on when you are connected.
              }
            </span>
          </div>
          @if (row.failure) {
            <button type="button" class="button plain" (click)="retry()">Try again</button>
          }
          <button type="button" class="button icon" [attr.aria-label]="'Remove ' + row.name" (click)="remove(row.id)">
            <ion-icon [icon]="icons.close" aria-hidden="true" />
          </button>
        </div>
      }
    </div>
  }
  @if (rows().length < most()) {
    <div class="cluster">
      <button type="button" class="button choose" (click)="choose(picker.pickMany())">
        <ion-icon [icon]="icons.attachOutline" aria-hidden="true" />Choose files
      </button>
      @if (photos()) {
        <button
          type="button"
          class="button choose"
          [attr.aria-busy]="isReading()"
          (click)="choose(picker.pickPhotos())"
        >
          <ion-icon [icon]="icons.imagesOutline" aria-hidden="true" />Add photos
        </button>
        @if (picker.hasCamera) {
          <button type="button" class="button choose" (click)="choose(picker.takePhoto())">
            <ion-icon [icon]="icons.cameraOutline" aria-hidden="true" />Take a photo
          </button>
        }
      }
    </div>
  }
</div>

@if (error) {
  <p class="field-error form-problem" role="alert" tabindex="-1" [id]="id + '-note'">{{ error }}</p>
} @else {
  <p class="field-hint" [id]="id + '-note'">
    Up to {{ most() }} files of 25 MB each.
    @if (photos()) {
      Photos are made smaller; files are sent as they are.
    }
  </p>
}
