@let id = binding.id;
@let invalid = shownError() ? true : null;
@let notes = shownError() || shownHint() ? id + '-note' : null;

@if (type() === 'checkbox') {
  <label class="check">
    <input
      #tickBox
      type="checkbox"
      [checked]="!!value()"
      [disabled]="disabled()"
      [attr.aria-invalid]="invalid"
      [attr.aria-describedby]="notes"
      (change)="tick(tickBox.checked)"
    />
    {{ label() }}
  </label>
} @else {
  <div class="field-label" [class.visually-hidden]="hideLabel()">
    <label [for]="id">{{ label() }}</label>
    @if (optional()) {
      <span class="optional small"> (optional)</span>
    }
  </div>
  @switch (type()) {
    @case ('select') {
      <select
        #menu
        class="control"
        [id]="id"
        [disabled]="disabled()"
        [attr.aria-invalid]="invalid"
        [attr.aria-describedby]="notes"
        (change)="choose(menu.value)"
      >
        @if (optional() || placeholder() || chosen() < 0) {
          <option value="" [selected]="chosen() < 0">{{ placeholder() ?? (optional() ? 'None' : 'Choose…') }}</option>
        }
        @for (option of options(); track option.value) {
          <option [value]="$index" [selected]="$index === chosen()">{{ option.label }}</option>
        }
      </select>
    }
    @case ('multiline') {
      <textarea
        #area
        class="control"
        dir="auto"
        [id]="id"
        [rows]="rows()"
        [value]="text()"
        [disabled]="disabled()"
        [attr.placeholder]="placeholder()"
        [attr.aria-invalid]="invalid"
        [attr.aria-describedby]="notes"
        (input)="typed(area)"
      ></textarea>
    }
    @default {
      <div class="box">
        <input
          #box
          class="control"
          [id]="id"
          [type]="revealed() ? 'text' : kind().type"
          [value]="text()"
          [disabled]="disabled()"
          [attr.name]="name()"
          [attr.inputmode]="signed() ? null : kind().keypad"
          [attr.autocomplete]="autocomplete()"
          [attr.autocapitalize]="type() === 'text' ? null : 'off'"
          [attr.spellcheck]="type() === 'text' ? null : false"
          [attr.placeholder]="placeholder() ?? (type() === 'month' ? 'YYYY-MM' : null)"
          [attr.list]="suggestions().length > 0 ? id + '-suggestions' : null"
          [attr.min]="min()"
          [attr.max]="max()"
          [attr.aria-invalid]="invalid"
          [attr.aria-describedby]="notes"
          (input)="typed(box)"
          (focus)="left.set(false)"
          (blur)="leave(box)"
        />
        @if (suggestions().length > 0) {
          <datalist [id]="id + '-suggestions'">
            @for (suggestion of suggestions(); track suggestion) {
              <option [value]="suggestion"></option>
            }
          </datalist>
        }
        @if (type() === 'password') {
          <button
            type="button"
            class="button plain reveal"
            [attr.aria-controls]="id"
            (click)="revealed.set(!revealed())"
          >
            {{ revealed() ? 'Hide' : 'Show' }}
          </button>
        } @else if (type() === 'money') {
          <span class="unit small">{{ context().currency }}</span>
        }
      </div>
    }
  }
}

@if (shownError(); as message) {
  <p class="field-error" [id]="notes">{{ message }}</p>
} @else if (shownHint(); as message) {
  <p class="field-hint" [id]="notes">{{ message }}</p>
}
