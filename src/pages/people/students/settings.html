<app-page heading="Fields and numbers" back="/students" narrow>
  <section class="sheet rows">
    <div class="sheet-head">
      <h2>Your own fields</h2>
      <button type="button" class="button" (click)="fieldForm.open()">Add a field</button>
    </div>
    <app-state [of]="fields" />
    @for (field of fields.data()?.items; track field.id) {
      <div class="row">
        <div class="grow stack tight">
          <span class="strong">{{ field.name }}</span>
          <span class="soft small">{{ field.choices.join(', ') || kindLabels[field.kind] }}</span>
        </div>
        <app-action-menu [label]="'Actions for ' + field.name" [actions]="actionsFor(field)" />
      </div>
    } @empty {
      <p class="row soft">
        Keep up to 30 more things about each student, such as a hostel or a bus route. They import, filter and export.
      </p>
    }
  </section>

  <section class="sheet stack">
    <h2>Student numbers</h2>
    @if (numbering.data(); as state) {
      @if (state.next) {
        <p>
          A student who is added without a number gets one. The next is
          <span class="strong mono">{{ state.next }}</span>.
        </p>
      } @else {
        <p class="soft">You give each student their number. The portal can generate them instead.</p>
      }
      <div class="cluster">
        <button type="button" class="button" (click)="numberForm.open(state.numbering ?? {})">
          {{ state.next ? 'Change the pattern' : 'Generate numbers' }}
        </button>
        @if (state.next) {
          <button type="button" class="button plain" (click)="stopNumbering()">Stop generating</button>
        }
      </div>
    }
  </section>

  <app-form-dialog heading="Add a field" editHeading="Edit field" action="Add field" [form]="fieldForm">
    <app-field name="name" label="Name" hint="An import finds the column with this heading." />
    <app-field name="kind" label="Kind" type="select" [options]="kinds" [disabled]="!!fieldForm.editingId()" />
    @if (fieldForm.value().kind === 'choice') {
      <app-field name="choices" label="Choices" type="multiline" hint="One on each line." />
    }
  </app-form-dialog>

  <app-form-dialog heading="Generate student numbers" [form]="numberForm">
    <div class="columns fields">
      <app-field name="prefix" label="Begins with" optional hint="{year} stands for the year of joining." />
      <app-field name="digits" label="Digits" type="number" />
    </div>
    @if (example(); as example) {
      <p>
        Such as <span class="strong mono">{{ example }}</span>.
      </p>
    }
    @if (numbering.data()?.unnumbered; as count) {
      <app-notice>Saving also numbers the {{ count | counted: 'student' }} with no number yet.</app-notice>
    }
  </app-form-dialog>
</app-page>
