<div class="cluster">
  <app-search-box
    class="grow"
    label="Search by name or number"
    [value]="search() ?? ''"
    (valueChange)="search.set($event)"
  />
  <label class="check">
    <input #below type="checkbox" [checked]="!!onlyBelow()" (change)="onlyBelow.set(below.checked ? 'true' : null)" />
    Only below {{ threshold() }}%
  </label>
</div>

@if (matching().length === 0) {
  <app-empty class="sheet" heading="No students match">
    <button type="button" class="button" (click)="params.set({ q: null, below: null })">Show everyone</button>
  </app-empty>
} @else {
  <div class="sheet flush scroll-x">
    <table class="table">
      <thead>
        <tr>
          <th scope="col" class="who">Student</th>
          <th scope="col" class="number">Total</th>
          @for (session of sessions(); track session.id) {
            <th scope="col" class="mark">
              <a class="nowrap" [routerLink]="book().isReadOnly ? null : ['/sessions', session.id, 'register']">
                {{ session.start | day: 'short' }}<br /><span class="time">{{ session.start | time }}</span>
              </a>
            </th>
          }
          <td class="spare"></td>
        </tr>
      </thead>
      <tbody>
        @for (row of rows(); track row.student.id) {
          <tr>
            <th scope="row" class="who">
              {{ row.student.name }}
              <span class="soft small">{{ row.student.studentNo }}{{ row.hasLeft ? ' · left' : '' }}</span>
            </th>
            <td class="number nowrap">
              <span class="strong" [class.bad]="row.flagged">{{ row.percent | percentage }}</span>
              <span class="soft small">{{ row.attended }} of {{ row.held }}</span>
              @if (row.excused > 0) {
                <span class="soft small">raw {{ row.rawPercent | percentage }}</span>
              }
            </td>
            @for (cell of row.cells; track cell.session.id) {
              <td class="mark">
                <button
                  type="button"
                  [class]="cell.tone"
                  [attr.aria-label]="cell.label"
                  [disabled]="book().isReadOnly"
                  (click)="
                    history.show(book(), cell.session, row.student, '/sessions/' + cell.session.id + '/register')
                  "
                >
                  {{ cell.letter }}
                </button>
              </td>
            }
            <td class="spare"></td>
          </tr>
        }
      </tbody>
    </table>
  </div>
  <div class="cluster between">
    <p class="soft small">
      P present, L late, A absent, E excused. {{ book().isReadOnly ? '' : 'Press a mark for its history.' }}
    </p>
    @if (matching().length > pageRows) {
      <div class="cluster">
        <span class="soft small" role="status">
          {{ offset() + 1 | decimal }}–{{ offset() + rows().length | decimal }} of {{ matching().length | decimal }}
        </span>
        <button type="button" class="button" [disabled]="offset() === 0" (click)="offset.set(offset() - pageRows)">
          Previous
        </button>
        <button
          type="button"
          class="button"
          [disabled]="offset() + pageRows >= matching().length"
          (click)="offset.set(offset() + pageRows)"
        >
          Next
        </button>
      </div>
    }
  </div>
}
<app-mark-history #history />
