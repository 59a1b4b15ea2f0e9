<app-dialog heading="Make groups" [(open)]="isOpen">
  <div class="columns fields">
    <app-field label="Kind of group" hint="A student is in one group of each kind." [(value)]="typedKind" />
    @if (method() !== 'sheet') {
      <app-field label="How many" type="number" [(value)]="typedCount" />
    }
  </div>
  <div class="segments" role="group" aria-label="How to divide them">
    @for (choice of methods; track choice[0]) {
      <button type="button" class="button" [attr.aria-pressed]="method() === choice[0]" (click)="method.set(choice[0])">
        {{ choice[1] }}
      </button>
    }
  </div>
  @if (method() === 'sheet') {
    <app-import-panel noun="student" [route]="importRoute" [input]="{ id: course().id, kind: kind() }">
      <p class="soft">It needs two columns: the student's number or e-mail address, and their group.</p>
    </app-import-panel>
  } @else {
    <div class="sheet rows">
      @for (group of groups(); track $index; let index = $index) {
        <div class="row">
          <span class="grow strong">{{ group.name }}</span>
          <span class="soft">{{ group.members.length | counted: 'student' }}</span>
          @if (method() === 'range') {
            <div class="columns range">
              <app-field
                label="First number"
                [value]="ranges()[index]?.from ?? ''"
                (valueChange)="setRange(index, 'from', $event)"
              />
              <app-field
                label="Last number"
                [value]="ranges()[index]?.to ?? ''"
                (valueChange)="setRange(index, 'to', $event)"
              />
            </div>
          } @else if (group.members.length > 0) {
            <span class="soft small range">{{ group.span }}</span>
          }
        </div>
      }
    </div>
    @if (leftOut() > 0) {
      <p class="warn" role="status">
        Students in none of these ranges: {{ leftOut() | decimal }}. They stay as they are.
      </p>
    }
    @if (moving() > 0) {
      <p class="warn" role="status">
        Students who change group: {{ moving() | decimal }}. They keep their attendance, work and marks.
      </p>
    }
  }
  @if (method() === 'sheet') {
    <button dialogActions type="button" class="button" (click)="isOpen.set(false)">Done</button>
  } @else {
    <button dialogActions type="button" class="button primary" (click)="save()">Save groups</button>
  }
</app-dialog>
