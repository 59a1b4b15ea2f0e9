@let it = question();
@let key = review();
<div class="cluster between">
  <h2>Question {{ number() }}</h2>
  <div class="cluster">
    @if (unsent()) {
      <app-stamp tone="warn">Pending</app-stamp>
    }
    @if (verdict(); as verdict) {
      <app-stamp [tone]="verdict.tone">{{ verdict.label }}</app-stamp>
    }
    @if (key && key.marks !== null) {
      <span class="number"
        ><strong>{{ key.marks | decimal }}</strong> / {{ it.outOf | decimal }}</span
      >
    } @else {
      <span class="soft small">{{ it.outOf | counted: 'mark' }}</span>
    }
  </div>
</div>
<app-formatted-text [id]="id" [text]="it.text" [format]="it.format" />

@if (it.kind === 'matching') {
  @for (stem of it.stems; track $index; let row = $index) {
    @let picked = answer().picks[row] ?? -1;
    <div class="cluster pair">
      <app-formatted-text [id]="id + '-' + row" [text]="stem" [format]="it.format" />
      <div class="stack tight">
        @if (locked()) {
          <p class="given">{{ it.choices[picked] ?? 'No answer' }}</p>
        } @else {
          <select #menu class="control" [attr.aria-labelledby]="id + '-' + row" (change)="match(row, menu.value)">
            <option value="-1" [selected]="picked < 0">Choose</option>
            @for (choice of it.choices; track $index) {
              <option [value]="$index" [selected]="picked === $index">{{ choice }}</option>
            }
          </select>
        }
        @if (key && key.rightPicks[row] !== picked) {
          <p class="good small">Right answer: {{ it.choices[key.rightPicks[row] ?? -1] }}</p>
        }
      </div>
    </div>
  }
} @else if (it.choices.length > 0) {
  @let isSeveral = it.kind === 'multiple';
  @if (isSeveral) {
    <p class="soft small">Choose all that apply.</p>
  }
  <div class="stack snug" [attr.role]="isSeveral ? 'group' : 'radiogroup'" [attr.aria-labelledby]="id">
    @for (choice of it.choices; track $index) {
      <label class="check choice" [class.wrong]="key && !key.rightPicks.includes($index)">
        <input
          #box
          [type]="isSeveral ? 'checkbox' : 'radio'"
          [name]="id"
          [checked]="answer().picks.includes($index)"
          [disabled]="locked()"
          (change)="pick($index, box.checked)"
        />
        <span class="grow cluster">
          <app-formatted-text [text]="choice" [format]="it.format" />
          @if (key?.rightPicks?.includes($index)) {
            <app-stamp tone="good">Right answer</app-stamp>
          }
        </span>
      </label>
    }
  </div>
  @if (!isSeveral && !locked()) {
    <button
      type="button"
      class="button plain clear"
      [style.visibility]="isBlank() ? 'hidden' : null"
      (click)="pick(0, false)"
    >
      Clear my choice
    </button>
  }
} @else if (locked()) {
  <p class="given prose" dir="auto">{{ isBlank() ? 'No answer' : answer().text }}</p>
} @else if (it.kind === 'essay') {
  <textarea
    #essay
    class="control"
    dir="auto"
    rows="8"
    [attr.maxlength]="longest.essay"
    [attr.aria-label]="'Answer to question ' + number()"
    [value]="answer().text"
    (input)="type(essay.value)"
  ></textarea>
} @else {
  <input
    #line
    class="control"
    dir="auto"
    autocomplete="off"
    autocapitalize="off"
    autocorrect="off"
    spellcheck="false"
    [attr.maxlength]="longest.line"
    [attr.aria-label]="'Answer to question ' + number()"
    [attr.aria-describedby]="id + '-hint'"
    [value]="answer().text"
    (input)="type(line.value)"
  />
  <p class="field-hint" [id]="id + '-hint'" [hidden]="it.kind !== 'numerical'">
    {{ reading() ?? 'Enter a number.' }} {{ it.needsUnit ? 'Give its unit too.' : '' }}
  </p>
}

@if (key?.rightText) {
  <p class="good">Right answer: {{ key?.rightText }}</p>
}
@for (feedback of key?.feedback; track $index) {
  <app-formatted-text class="feedback" [text]="feedback" [format]="it.format" />
}
<ng-content />
