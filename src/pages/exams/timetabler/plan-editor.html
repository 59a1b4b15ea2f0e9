<app-form-dialog wide heading="Days and slots" action="Find a timetable" [form]="form">
  <div class="columns">
    <div class="stack">
      <div class="columns fields" style="--least: 8.5rem">
        <app-field label="First day" type="date" [value]="first()" (valueChange)="setPeriod($event, last())" />
        <app-field
          label="Last day"
          type="date"
          [min]="first()"
          [value]="last()"
          (valueChange)="setPeriod(first(), $event)"
        />
      </div>
      <app-day-picker name="days" [first]="first()" [last]="last()" />
    </div>

    <div class="stack snug">
      @for (sitting of form.value().sittings; track $index; let index = $index) {
        <div class="line">
          <app-field
            type="time"
            label="Slot {{ index + 1 }} starts"
            [error]="form.errorAt('sittings.' + index + '.time')"
            [value]="sitting.time"
            (valueChange)="change('sittings', index, { time: $event })"
          />
          <app-field
            type="number"
            label="Seats in slot {{ index + 1 }}"
            [placeholder]="form.value().roomIds.length > 0 ? 'As the rooms' : 'No limit'"
            [error]="form.errorAt('sittings.' + index + '.seats')"
            [value]="sitting.seats"
            (valueChange)="change('sittings', index, { seats: $event })"
          />
          @if ($count > 1) {
            <button
              type="button"
              class="button icon"
              [attr.aria-label]="'Remove slot ' + (index + 1)"
              (click)="change('sittings', index)"
            >
              ✕
            </button>
          }
        </div>
      }
      <div class="cluster between">
        <span class="soft small" role="status"
          >{{ slots().length | counted: 'slot' }} for {{ exam().papers.length | counted: 'paper' }}</span
        >
        @if (form.value().sittings.length < mostSittings) {
          <button type="button" class="button plain" (click)="add('sittings', { time: '', seats: null })">
            Add a daily slot
          </button>
        }
      </div>
    </div>
  </div>

  @if (roomTicks().length > 0) {
    <app-tick-list
      name="roomIds"
      label="Rooms"
      hint="A slot has the exam seats that classes and other exams leave free in these."
      [options]="roomTicks()"
    />
  }

  @for (pin of form.value().pins; track pin.paperId; let index = $index) {
    <div class="line">
      <app-field
        type="select"
        label="{{ labels().get(pin.paperId) }} is fixed at"
        [options]="slots()"
        [error]="form.errorAt('pins.' + index)"
        [value]="pin.at"
        (valueChange)="change('pins', index, { at: $event })"
      />
      <button
        type="button"
        class="button icon"
        [attr.aria-label]="'Unpin ' + labels().get(pin.paperId)"
        (click)="change('pins', index)"
      >
        ✕
      </button>
    </div>
  }
  <div class="columns">
    <label class="field">
      <span class="field-label">Pin a paper whose time is fixed</span>
      <select #menu class="control" (change)="pin(menu.value); menu.value = ''">
        <option value="">Choose…</option>
        @for (paper of unpinned(); track paper.value) {
          <option [value]="paper.value">{{ paper.label }}</option>
        }
      </select>
    </label>
    <app-field name="seconds" type="select" label="Search for" [options]="efforts" />
  </div>
</app-form-dialog>
