@let all = data();
@switch (tile()) {
  @case ('classes') {
    <app-tile tile="classes" link="/timetable" [params]="{ view: 'day' }">
      <div class="lines">
        @for (session of all.classes; track session.id) {
          <app-class-row
            [session]="session"
            [heading]="session.title"
            [detail]="session.room ? session.code + ' · ' + session.room : session.code"
            [link]="
              isStudent || session.cancelled ? '/courses/' + session.courseId : '/sessions/' + session.id + '/register'
            "
            [now]="isPast(session.start) && !isPast(session.end)"
          />
        }
      </div>
      @if (!all.classes?.length) {
        <p class="body soft">No classes today.</p>
      }
    </app-tile>
  }
  @case ('assignments') {
    <app-tile tile="assignments" link="/assignments" [params]="{ status: 'due' }">
      @if (all.assignments; as due) {
        <div class="lines rows">
          @for (item of due.first; track item.id) {
            <a class="row" [routerLink]="screenOf(item)">
              <span class="grow stack tight">
                <span class="strong">{{ item.title }}</span>
                <span class="small soft">{{ item.courseCode }} · due {{ item.dueAt | relative }}</span>
              </span>
              @if (isPast(item.dueAt)) {
                <app-stamp tone="bad">Overdue</app-stamp>
              }
            </a>
          }
        </div>
        @if (due.total === 0) {
          <p class="body soft">Nothing to hand in.</p>
        } @else if (due.total > due.first.length) {
          <p class="body small soft">And {{ due.total - due.first.length }} more</p>
        }
      }
    </app-tile>
  }
  @case ('attendance') {
    <app-tile tile="attendance" link="/attendance">
      @if (all.attendance; as own) {
        @let isLow = (own.percent ?? threshold) < threshold;
        <div class="body stack snug">
          <p class="cluster between">
            <span class="figure" [class.bad]="isLow">{{ own.percent | percentage }}</span>
            @if (own.flagged) {
              <app-stamp tone="bad">{{ own.weakest?.code }} is below {{ threshold() }}%</app-stamp>
            }
          </p>
          @if (own.weakest; as weakest) {
            <app-meter
              label="Attendance in all courses"
              [tone]="isLow ? 'bad' : 'good'"
              [value]="own.percent"
              [mark]="threshold()"
            />
            <p class="soft">
              Lowest: {{ weakest.code }}, {{ weakest.percent | percentage }}. {{ forecast() ? forecast() + '.' : '' }}
            </p>
          } @else {
            <p class="soft">No classes held yet.</p>
          }
        </div>
      }
    </app-tile>
  }
  @case ('balance') {
    <app-tile tile="balance" link="/fees" [params]="all.balance?.balance ? { status: 'unpaid' } : undefined">
      @if (all.balance; as fees) {
        <div class="body stack snug">
          <p class="cluster between">
            @let balance = fees.balance | money;
            <span class="figure" [style.--characters]="balance.length">{{ balance }}</span>
            @if (fees.overdue > 0) {
              <app-stamp tone="bad">{{ fees.overdue | money }} overdue</app-stamp>
            }
          </p>
          <p class="soft">
            @if (fees.unpaidCount === 0) {
              Nothing to pay.
            } @else {
              {{ fees.unpaidCount | counted: 'invoice'
              }}{{ fees.nextDueDate ? '; the next is due on ' + (fees.nextDueDate | day: 'short') : '' }}.
            }
          </p>
        </div>
      }
    </app-tile>
  }
  @case ('nextExam') {
    <app-tile tile="nextExam" [link]="all.nextExam ? '/exams/' + all.nextExam.examId : '/exams'">
      @if (all.nextExam; as next) {
        <div class="body stack tight">
          <p class="figure">{{ next.date | day: 'weekday' }}</p>
          <p class="strong">{{ next.paper }}</p>
          <p class="soft">{{ next.examName }} · {{ next.date | time }}{{ next.room ? ' · ' + next.room : '' }}</p>
        </div>
      } @else {
        <p class="body soft">No exam is scheduled.</p>
      }
    </app-tile>
  }
  @case ('grading') {
    <app-tile tile="grading" link="/assignments" [params]="all.grading?.waiting ? { status: 'submitted' } : undefined">
      <div class="body counted">
        <p class="figure">{{ all.grading?.waiting | decimal }}</p>
        <p class="soft">{{ all.grading?.waiting === 1 ? 'submission is' : 'submissions are' }} waiting to be graded.</p>
      </div>
    </app-tile>
  }
  @case ('leave') {
    <app-tile tile="leave" link="/leave" [params]="all.leave?.pending ? { status: 'pending' } : undefined">
      <div class="body counted">
        <p class="figure">{{ all.leave?.pending | decimal }}</p>
        <p class="soft">of your requests {{ all.leave?.pending === 1 ? 'awaits' : 'await' }} a decision.</p>
      </div>
    </app-tile>
  }
  @case ('takings') {
    <app-tile tile="takings" link="/cashier" [params]="{ tab: 'totals' }">
      <div class="body stack">
        @defer (on immediate) {
          <app-find-payer />
        }
        @if (all.takings; as own) {
          <div class="stack tight">
            @let net = own.net | money;
            <p class="figure" [style.--characters]="net.length">{{ net }}</p>
            <p class="soft">taken by you today, in {{ own.payments | counted: 'payment' }}</p>
          </div>
        }
      </div>
    </app-tile>
  }
  @case ('collection') {
    <app-tile tile="collection" link="/reports/fees">
      @if (all.collection; as fees) {
        <div class="body stack tight">
          @let collected = fees.collected | money;
          <p class="figure" [style.--characters]="collected.length">{{ collected }}</p>
          <p class="soft">collected in {{ fees.month | month }}</p>
        </div>
        <div class="lines rows">
          <a class="row" routerLink="/fees" [queryParams]="{ status: 'unpaid' }">
            <span class="grow">Outstanding</span><span class="number strong">{{ fees.outstanding | money }}</span>
          </a>
          <a class="row" routerLink="/fees" [queryParams]="{ status: 'overdue' }">
            <span class="grow">Of which overdue</span
            ><span class="number strong" [class.bad]="fees.overdue > 0">{{ fees.overdue | money }}</span>
          </a>
        </div>
      }
    </app-tile>
  }
  @case ('approvals') {
    @let first = approvals()[0];
    <app-tile tile="approvals" [link]="first?.link ?? '/leave/approvals'" [params]="first?.params">
      <div class="lines rows">
        @for (queue of approvals(); track queue.link) {
          <a class="row" [routerLink]="queue.link" [queryParams]="queue.params">
            <span class="grow">{{ queue.label }}</span>
            <span class="number strong">{{ queue.count | decimal }}</span>
          </a>
        }
      </div>
      @if (!first) {
        <p class="body soft">Nothing is waiting for you.</p>
      }
    </app-tile>
  }
  @case ('results') {
    <app-tile tile="results" link="/gradebooks">
      <div class="lines rows">
        @for (queue of results(); track queue.label) {
          <a class="row" [routerLink]="queue.link" [queryParams]="queue.params">
            <span class="grow">{{ queue.label }}</span>
            <span class="number strong">{{ queue.figure }}</span>
          </a>
        }
      </div>
      @if (results().length === 0) {
        <p class="body soft">Nothing is waiting to be marked, signed off or published.</p>
      }
    </app-tile>
  }
  @case ('departmentResults') {
    <app-tile tile="departmentResults" link="/reports/results">
      <div class="lines rows">
        @if (all.departmentResults?.latest; as exam) {
          <a class="row" routerLink="/reports/results" [queryParams]="{ examId: exam.examId }">
            <span class="grow">Pass rate in {{ exam.examName }}, {{ exam.termName }}</span>
            <span class="number strong">{{ exam.passRate | percentage }}</span>
          </a>
        }
        @if (all.departmentResults?.toSign; as toSign) {
          <a class="row" routerLink="/gradebooks" [queryParams]="{ state: 'to-sign' }">
            <span class="grow">Gradebooks to be signed off</span>
            <span class="number strong">{{ toSign | decimal }}</span>
          </a>
        }
      </div>
      @if (!all.departmentResults?.latest) {
        <p class="body soft">No exam results have been published for your department yet.</p>
      }
    </app-tile>
  }
  @case ('lowAttendance') {
    <app-tile tile="lowAttendance" link="/attendance" [params]="{ tab: 'below' }">
      <div class="body counted">
        <p class="figure" [class.bad]="all.lowAttendance?.students">{{ all.lowAttendance?.students | decimal }}</p>
        <p class="soft">
          {{ all.lowAttendance?.students === 1 ? 'student falls' : 'students fall' }} short in at least one course.
        </p>
      </div>
    </app-tile>
  }
  @case ('announcements') {
    <app-tile tile="announcements" link="/announcements">
      <div class="lines rows">
        @for (item of all.announcements; track item.id) {
          <a class="row" [routerLink]="['/announcements', item.id]">
            <span class="grow stack tight">
              <span class="strong">{{ item.title }}</span>
              <span class="small soft"
                >{{ item.pinned ? 'Pinned · ' : '' }}{{ item.audienceName }} · {{ item.createdAt | relative }}</span
              >
            </span>
          </a>
        }
      </div>
      @if (!all.announcements?.length) {
        <p class="body soft">No news yet.</p>
      }
    </app-tile>
  }
}
