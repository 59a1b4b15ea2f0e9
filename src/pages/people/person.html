<app-page
  back="/people"
  [heading]="person.data()?.name ?? 'Person'"
  [subheading]="person.data()?.email"
  [actions]="actions()"
>
  @if (person.data(); as person) {
    <app-account-stamp pageStatus [person]="person" />
  }
  <app-state [of]="person" />
  @if (person.data(); as person) {
    @let isStudent = person.role === 'student';
    @if (isStudent && session.can(trackRoute)) {
      <app-student-overview [studentId]="person.id" />
    }
    <div class="split">
      <div class="stack">
        @if (isStudent && isKept()) {
          <app-record-panel [studentId]="person.id" />
        }
        <dl class="sheet facts">
          <dt>Role</dt>
          <dd>{{ roleLabels[person.role] }}</dd>
          @if (duties(); as duties) {
            <dt>Duties</dt>
            <dd>{{ duties }}</dd>
          }
          @if (isStudent) {
            <dt>Student number</dt>
            <dd>{{ person.studentNo ?? '–' }}</dd>
            <dt>Cohort</dt>
            <dd>{{ person.cohortName ?? '–' }}</dd>
          }
          <dt>Department</dt>
          <dd>{{ person.departmentName ?? '–' }}</dd>
          <dt>Added</dt>
          <dd>{{ person.createdAt | day }}</dd>
        </dl>
        <nav class="cluster" aria-label="Their records">
          @if (isStudent && session.can(['records', 'exams'])) {
            <a class="button" [routerLink]="['/people', person.id, 'degree']">Degree</a>
          }
          @if (isStudent && session.can(['exams'])) {
            <a class="button" [routerLink]="['/records', person.id]">Academic record</a>
          }
          @if (isStudent && session.can(['fees'])) {
            <a class="button" [routerLink]="['/accounts', person.id]">Fee account</a>
          }
          @if (session.can(auditRoute)) {
            <a class="button" routerLink="/audit" [queryParams]="{ personId: person.id }">Audit log</a>
          }
          @if (isKept()) {
            <app-download-button label="Export their data" [route]="exportRoute" [input]="{ id: person.id }" />
          }
        </nav>
        @if (isKept()) {
          <app-person-security [person]="person" />
        }
      </div>

      @if (session.can(isStudent ? ['records', 'exams'] : ['records', 'exams', 'hr'])) {
        <section class="stack snug">
          <div class="cluster between">
            <h2>{{ isStudent ? 'Enrolled in' : 'Teaches' }}</h2>
            @if (isStudent && person.active && isKept()) {
              <button
                type="button"
                class="button primary"
                (click)="enrolment.open(person.name, { studentIds: [person.id] })"
              >
                Enrol in courses
              </button>
            }
          </div>
          <app-list
            #list
            noun="course"
            emptyHeading="No courses"
            [emptyText]="
              isStudent
                ? 'They are not enrolled in any course.'
                : 'Add them to a course’s teaching staff from its own page.'
            "
            [route]="coursesRoute"
            [input]="{ personId: person.id }"
            [searchable]="false"
            [link]="courseLink"
          >
            <ng-template appColumn="Course" [of]="list" let-course>{{ course.title }}</ng-template>
            <ng-template appColumn="Code" [of]="list" let-course>{{ course.code }}</ng-template>
            <ng-template appColumn="Term" [of]="list" let-course>{{ course.termName }}</ng-template>
          </app-list>
        </section>
      }
    </div>
  }

  <app-person-editor />
  <app-enrol-form #enrolment />
</app-page>
