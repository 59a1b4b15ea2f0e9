@let id = binding.id;
@let note = binding.error() ?? hint();

<div class="field-label" [class.visually-hidden]="hideLabel()">
  <label [for]="id">{{ label() }}</label>
  @if (optional()) {
    <span class="optional small"> (optional)</span>
  }
</div>

<div #frame class="control" [class.wrong]="binding.error()">
  @for (chosen of ids(); track chosen) {
    <span class="chip" [class.only]="!multiple()">
      <app-picked-name
        #picked
        [id]="id + '-chosen-' + $index"
        [source]="source()"
        [recordId]="chosen"
        [known]="known.get(chosen)"
      />
      <button
        type="button"
        class="button icon"
        [attr.aria-label]="'Remove ' + picked.choice().label"
        (click)="remove(chosen, box)"
      >
        <ion-icon [icon]="closeIcon" aria-hidden="true" />
      </button>
    </span>
  }
  <input
    #box
    role="combobox"
    autocomplete="off"
    autocapitalize="off"
    spellcheck="false"
    maxlength="200"
    aria-autocomplete="list"
    [id]="id"
    [class.settled]="!multiple() && ids().length > 0 && !text()"
    [value]="text()"
    [placeholder]="!multiple() && ids().length > 0 ? '' : (placeholder() ?? source().prompt)"
    [attr.aria-expanded]="isOpen()"
    [attr.aria-controls]="isOpen() ? id + '-matches' : null"
    [attr.aria-activedescendant]="isOpen() && matches().length > 0 ? id + '-' + active() : null"
    [attr.aria-invalid]="binding.error() ? true : null"
    [attr.aria-describedby]="note ? id + '-note' : ids().length > 0 ? id + '-chosen-0' : null"
    (input)="type(box.value)"
    (click)="isOpen.set(true)"
    (keydown)="press($event)"
    (blur)="leave()"
  />
</div>

<ng-template
  cdkConnectedOverlay
  cdkConnectedOverlayUsePopover="inline"
  [cdkConnectedOverlayDisableClose]="true"
  [cdkConnectedOverlayOrigin]="frame"
  [cdkConnectedOverlayOpen]="isOpen()"
  [cdkConnectedOverlayMatchWidth]="true"
>
  <!-- Pressing a match must not take the focus from the text, which would close the list first. -->
  <div class="floating" (mousedown)="$event.preventDefault()">
    <div role="listbox" tabindex="-1" [id]="id + '-matches'" aria-label="Matches" [hidden]="matches().length === 0">
      @for (match of matches(); track match.id) {
        <button
          type="button"
          class="row"
          role="option"
          tabindex="-1"
          [id]="id + '-' + $index"
          [attr.aria-selected]="$index === active()"
          (click)="pick(match.item)"
        >
          <span class="grow strong">{{ match.label }}</span>
          <span class="soft small">{{ match.detail }}</span>
        </button>
      }
    </div>
    <p class="soft small" role="status" [hidden]="!status()">{{ status() }}</p>
  </div>
</ng-template>

@if (note) {
  <p [id]="id + '-note'" [class]="binding.error() ? 'field-error' : 'field-hint'">{{ note }}</p>
}
