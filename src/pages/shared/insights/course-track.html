@let it = course();
<h3>
  @if (link(); as link) {
    <a [routerLink]="link">{{ it.title }}</a>
  } @else {
    {{ it.title }}
  }
  <span class="soft small code">{{ it.code }}</span>
</h3>

@if (it.attendance; as attendance) {
  <div class="stack tight">
    <p class="cluster between">
      <span class="soft">Attendance</span>
      <span class="strong" [class.bad]="attendance.flagged">{{ attendance.percent | percentage: 1 }}</span>
    </p>
    <app-meter
      [label]="'Attendance in ' + it.code"
      [tone]="attendance.flagged ? 'bad' : 'neutral'"
      [value]="attendance.percent ?? 0"
      [mark]="threshold()"
    />
    <p class="small soft">{{ attendanceNote() }}</p>
  </div>
}

@if (it.marks; as marks) {
  <div class="stack tight">
    <p class="cluster between">
      <span class="soft">{{ marks.grade ? 'Result' : 'Marks so far' }}</span>
      <span class="strong" [class.warn]="isAtRisk()">{{ marks.grade ?? (marks.percent | percentage) }}</span>
    </p>
    <app-meter [label]="'Marks in ' + it.code" [tone]="isAtRisk() ? 'warn' : 'neutral'" [value]="marks.percent ?? 0" />
    @if (marks.outlook; as outlook) {
      @if (aim(); as aim) {
        <p class="small" aria-live="polite">
          <span class="strong">{{ describeNeed(outlook, aim) }}</span>
          <span class="soft"> {{ aim.isPass ? 'passes, with grade' : 'gives grade' }} {{ aim.grade }}</span>
        </p>
        @if (choosesGrade()) {
          <div class="grades" role="group" [attr.aria-label]="'Grade to aim for in ' + it.code">
            @for (need of outlook.needs; track need.grade) {
              <button type="button" [attr.aria-pressed]="need === aim" (click)="chosen.set(need.grade)">
                {{ need.grade }}
              </button>
            }
          </div>
        }
      } @else {
        <p class="small soft">Whatever is left, the grade is {{ outlook.secured }}</p>
      }
    } @else if (marks.percent === null && !marks.grade) {
      <p class="small soft">Nothing is marked yet</p>
    }
  </div>
}
