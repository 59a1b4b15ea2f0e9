<fieldset class="stack snug">
  <legend class="field-label">Answers</legend>
  <p class="field-hint">{{ hint() }}</p>
  @for (answer of value(); track $index; let index = $index) {
    @let place = 'Answer ' + (index + 1);
    <div class="line">
      @if (isChoice()) {
        <label class="check">
          <input
            #box
            [type]="kind() === 'multiple' ? 'checkbox' : 'radio'"
            [name]="binding.id"
            [attr.aria-label]="place + ' is right'"
            [checked]="answer.percent > 0 && (kind() === 'multiple' || answer.percent === best())"
            (change)="markRight(index, box.checked)"
          />
        </label>
      }
      <div class="cells">
        <app-field
          [hideLabel]="kind() !== 'numerical' && !showsDetail()"
          [label]="place"
          [value]="answer.text"
          [error]="errorAt(index, 'text')"
          (valueChange)="change(index, { text: $event })"
        />
        @if (kind() === 'numerical') {
          <app-field
            class="figure"
            type="number"
            label="Give or take"
            [value]="answer.tolerance"
            [error]="errorAt(index, 'tolerance')"
            (valueChange)="change(index, { tolerance: $event })"
          />
        }
        @if (showsDetail() && kind() !== 'matching') {
          <app-field
            class="figure"
            type="number"
            signed
            label="Earns (%)"
            [value]="answer.percent"
            [error]="errorAt(index, 'percent')"
            (valueChange)="change(index, { percent: $event })"
          />
          <app-field
            label="Feedback"
            optional
            [value]="answer.feedback"
            [error]="errorAt(index, 'feedback')"
            (valueChange)="change(index, { feedback: $event })"
          />
        }
      </div>
      @if (kind() !== 'truefalse') {
        <button type="button" class="button icon" [attr.aria-label]="'Remove ' + place" (click)="remove(index)">
          <ion-icon [icon]="closeIcon" aria-hidden="true" />
        </button>
      }
    </div>
  }
  @if (errorAt(); as message) {
    <p class="field-error form-problem" tabindex="-1">{{ message }}</p>
  }
  <div class="cluster">
    @if (kind() !== 'truefalse') {
      <button type="button" class="button" (click)="add()">Add an answer</button>
    }
    @if (kind() !== 'matching' && !showsDetail()) {
      <button type="button" class="button plain" (click)="showsDetail.set(true)">Partial marks and feedback</button>
    }
  </div>
</fieldset>
