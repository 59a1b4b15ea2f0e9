<app-state [of]="roll" />
@if (roll.data()) {
  @if (kinds().length === 0) {
    <app-empty
      class="sheet"
      heading="No groups"
      text="Divide the class into sections or lab batches, each with its own classes and due times. Materials and papers stay shared."
    >
      <button type="button" class="button primary" (click)="divider.open()">Make groups</button>
    </app-empty>
  } @else {
    <div class="split">
      <div class="stack">
        @for (set of kinds(); track set.kind) {
          <section class="sheet rows" [attr.aria-label]="set.kind">
            <div class="sheet-head">
              <h2>{{ set.kind }}</h2>
              @if (set.ungrouped > 0) {
                <span class="warn small">{{ set.ungrouped | counted: 'student' }} in none</span>
              }
            </div>
            @for (group of set.rows; track group.id) {
              <div class="row-with-tools">
                <div class="row">
                  <span class="grow stack tight">
                    <span class="strong">{{ group.name }}</span>
                    <span class="soft small"
                      >{{ group.size | counted: 'student'
                      }}{{ group.teacherName ? ' · ' + group.teacherName : '' }}</span
                    >
                  </span>
                </div>
                <app-action-menu [label]="'Actions for ' + group.name" [actions]="group.actions" />
              </div>
            }
          </section>
        }
        <div><button type="button" class="button" (click)="divider.open()">Make groups</button></div>
      </div>

      <div class="stack snug">
        <app-search-box label="Search students or groups" [(value)]="search" />
        <div class="sheet rows">
          @for (student of matching().slice(0, room()); track student.studentId) {
            <div class="row">
              <span class="grow stack tight">
                <span class="strong">{{ student.name }}</span>
                <span class="soft small">{{ student.studentNo }}</span>
              </span>
              @for (place of student.places; track place.kind) {
                <button type="button" class="button plain" (click)="move(student, place)">
                  <span class="visually-hidden">Move {{ student.name }}: </span>
                  <span [class.warn]="!place.name">{{ place.name ?? place.kind + ': none' }}</span>
                </button>
              }
            </div>
          } @empty {
            <app-empty
              role="status"
              heading="Nobody here"
              [text]="search() ? 'No student matches your search.' : 'Students appear once they are enrolled.'"
            />
          }
        </div>
        @if (matching().length > room()) {
          <button type="button" class="button" (click)="showMore()">
            Show more ({{ matching().length - room() | decimal }} left)
          </button>
        }
      </div>
    </div>
  }
}

<app-divide-dialog #divider [course]="course()" [students]="students()" />

<app-form-dialog heading="Edit group" [form]="editing">
  <app-field name="name" label="Name" />
  <app-field
    name="teacherId"
    label="Teacher"
    type="select"
    optional
    hint="They take its coming classes, and hear its students' questions."
    [options]="teachers()"
  />
</app-form-dialog>

<app-form-dialog action="Move" [heading]="'Move ' + mover()" [form]="moving">
  <app-field
    name="name"
    label="Group"
    type="select"
    optional
    hint="They keep their attendance, work and marks."
    [options]="destinations()"
  />
  <app-field
    name="fromTheStart"
    type="checkbox"
    label="They have been in it all along"
    hint="To mend a mistake: its earlier classes and assignments become theirs too."
  />
</app-form-dialog>
