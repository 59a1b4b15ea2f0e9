<ng-template #words>
  <span class="grow stack tight">
    <span class="strong" dir="auto">{{ item().title }}</span>
    @if (fraction() !== undefined) {
      <app-meter label="Downloading" [value]="fraction() ?? 0" [max]="1" />
    }
    <span class="soft small">
      {{ kind() }} ·
      @if (file(); as file) {
        {{ file.sizeBytes | bytes }} ·
      }
      @if (isToCome()) {
        <span class="warn">Appears {{ item().shownFrom | dateTime: 'short' }}</span>
      } @else if (isSaved()) {
        <span class="good">Available offline</span>
      } @else {
        {{ item().shownFrom | day }}
      }
    </span>
  </span>
</ng-template>

@if (file(); as file) {
  <button type="button" class="row" (click)="open(file)"><ng-container [ngTemplateOutlet]="words" /></button>
  <button
    type="button"
    class="button icon"
    role="switch"
    [title]="isSaved() ? 'Remove from this device' : fraction() === undefined ? 'Keep offline' : 'Stop downloading'"
    [attr.aria-label]="'Keep ' + file.title + ' offline'"
    [attr.aria-checked]="isSaved() || fraction() !== undefined"
    (click)="toggle(file)"
  >
    <ion-icon
      aria-hidden="true"
      [icon]="isSaved() ? icons.saved : fraction() === undefined ? icons.absent : icons.stop"
    />
  </button>
} @else if (url(); as url) {
  <a class="row" target="_blank" rel="noopener noreferrer" [href]="url"><ng-container [ngTemplateOutlet]="words" /></a>
} @else {
  <a class="row" [routerLink]="['/materials', item().id]"><ng-container [ngTemplateOutlet]="words" /></a>
}
@if (actions().length > 0) {
  <app-action-menu [label]="'Actions for ' + item().title" [actions]="actions()" />
}
