@if (wasOpened()) {
  <app-dialog heading="Search" quick [(open)]="isOpen">
    @let current = active();
    <input
      #box
      class="control"
      role="combobox"
      aria-label="Search for"
      aria-autocomplete="list"
      aria-controls="findings"
      autocomplete="off"
      autocapitalize="off"
      spellcheck="false"
      enterkeyhint="go"
      maxlength="200"
      [placeholder]="prompt"
      [value]="text()"
      [attr.aria-expanded]="!!current"
      [attr.aria-activedescendant]="current && idOf(current)"
      (input)="text.set(box.value)"
      (keydown.arrowDown)="move(1, $event)"
      (keydown.arrowUp)="move(-1, $event)"
      (keydown.enter)="enter()"
    />
    <p class="soft small" role="status" [class.visually-hidden]="!status() || (current && !found.offline())">
      {{ status() }}
    </p>
    <div id="findings" role="listbox" aria-label="Results" tabindex="-1" [hidden]="!current">
      @if (isOpen()) {
        @for (group of found.groups(); track group.heading) {
          <div role="group" [attr.aria-label]="group.heading">
            <p class="eyebrow" aria-hidden="true">{{ group.heading }}</p>
            @for (item of group.items; track item.link) {
              <button
                type="button"
                class="row"
                role="option"
                tabindex="-1"
                [id]="idOf(item)"
                [attr.aria-selected]="item === current"
                (click)="open(item)"
              >
                <ion-icon class="soft" [icon]="item.icon" aria-hidden="true" />
                <span class="grow strong">{{ item.label }}</span>
                <span class="soft small">{{ item.detail }}</span>
              </button>
            }
          </div>
        }
      }
    </div>
  </app-dialog>
}
