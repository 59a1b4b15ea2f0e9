<app-page heading="Attendance">
  <app-tabs #tabs [tabs]="sections()">
    @switch (tabs.current()) {
      @case ('registers') {
        <app-state [of]="classes" />
        @if (classes.data()?.total === 0) {
          <app-empty class="sheet" heading="No classes yet" text="Each class on your timetable has a register here.">
            <a class="button" routerLink="/courses">Open your courses</a>
          </app-empty>
        } @else if (classes.data()) {
          <div class="columns">
            <div class="stack">
              <app-class-rows heading="Today" [classes]="groups().today" />
              @if (groups().today.length === 0) {
                <app-empty class="sheet" heading="No classes today" />
              }
              <app-class-rows heading="Not taken" [classes]="groups().untaken" />
              <app-class-rows heading="Coming up" [classes]="groups().coming" />
            </div>
            <app-class-rows heading="Taken lately" [classes]="groups().taken" />
          </div>
        }
      }
      @case ('courses') {
        <app-list
          #courses
          noun="course"
          emptyText="Courses show here once they are added to the term."
          [route]="api.courses"
          [filters]="filters()"
          [keyOf]="courseKey"
          [link]="courseLink"
        >
          <ng-template appColumn="Course" [of]="courses" let-course>{{ course.title }}</ng-template>
          <ng-template appColumn="Code" [of]="courses" let-course>{{ course.code }}</ng-template>
          <ng-template appColumn="Students" kind="desk" [of]="courses" let-course>{{
            course.students | decimal
          }}</ng-template>
          <ng-template [appColumn]="'Below ' + threshold() + '%'" [of]="courses" let-course>
            @if (course.percent === null) {
              <span class="soft">No register yet</span>
            } @else {
              <span [class.bad]="course.below > 0">{{ course.below | counted: 'student' }} below</span>
            }
          </ng-template>
          <ng-template appColumn="Against the threshold" kind="desk" [of]="courses" let-course>
            <app-meter
              [label]="course.code"
              [tone]="course.flagged ? 'bad' : 'good'"
              [value]="course.percent ?? 0"
              [mark]="threshold()"
            />
          </ng-template>
          <ng-template appColumn="Attendance" kind="number" [of]="courses" let-course>
            <span class="strong" [class.bad]="course.flagged">{{ course.percent | percentage }}</span>
          </ng-template>
        </app-list>
      }
      @case ('below') {
        <app-list
          #below
          noun="shortfall"
          [emptyHeading]="'Nobody is below ' + threshold() + '%'"
          emptyText="A student shows here for each course in which they fall short."
          [route]="api.below"
          [filters]="filters()"
          [keyOf]="shortfallKey"
          [link]="shortfallLink"
        >
          @if (below.reply()?.students; as students) {
            <p>
              {{ students | counted: 'student' }} below {{ threshold() }}% in at least one course, the lowest first.
            </p>
          }
          <ng-template appColumn="Student" [of]="below" let-row>{{ row.name }}</ng-template>
          <ng-template appColumn="Number" kind="desk" [of]="below" let-row>{{ row.studentNo }}</ng-template>
          <ng-template appColumn="Course" [of]="below" let-row>{{ row.code }} {{ row.title }}</ng-template>
          <ng-template appColumn="Attended" [of]="below" labelled let-row
            >{{ row.attended }} of {{ row.held
            }}{{ row.excused > 0 ? ', ' + row.excused + ' excused' : '' }}</ng-template
          >
          <ng-template appColumn="Attendance" kind="number" [of]="below" let-row>
            <span class="strong bad">{{ row.percent | percentage }}</span>
          </ng-template>
        </app-list>
      }
    }
  </app-tabs>
</app-page>
