<app-page heading="Registration" [actions]="actions()">
  @if (termId(); as id) {
    <section class="sheet cluster between" aria-label="Window">
      <app-field
        label="Term"
        type="select"
        hideLabel
        [options]="terms()"
        [value]="id"
        (valueChange)="chosen.set($event)"
      />
      @if (window(); as window) {
        <p>
          <app-stamp [tone]="state() === 'Open' ? 'good' : 'neutral'">{{ state() }}</app-stamp>
          {{ window.opens | dateTime }} to {{ window.closes | dateTime }}
          @if (window.creditLimit !== null) {
            <span class="soft">· up to {{ window.creditLimit | counted: 'credit' }}</span>
          }
        </p>
      } @else {
        <p class="soft">Set a window, and students can register for the courses that have seats.</p>
      }
    </section>

    <app-tabs
      #tabs
      [tabs]="[
        { id: 'seats', label: 'Seats' },
        { id: 'unmet', label: 'Prerequisites not met' },
      ]"
    >
      @if (tabs.current() === 'seats') {
        <app-list
          #list
          noun="course"
          emptyHeading="No course has seats"
          emptyText="Edit a course and give it seats, or import the courses with a seats column."
          [route]="api.term"
          [input]="{ id }"
          [open]="openCourse"
        >
          <ng-template appColumn="Course" [of]="list" let-course>{{ course.title }}</ng-template>
          <ng-template appColumn="Code" [of]="list" let-course>{{ course.code }}</ng-template>
          <ng-template appColumn="Waiting" labelled [of]="list" let-course>{{ course.waiting | decimal }}</ng-template>
          <ng-template appColumn="Taken" kind="number" [of]="list" let-course
            ><span class="nowrap" [class.warn]="course.taken >= course.seats"
              >{{ course.taken | decimal }} of {{ course.seats | decimal }}</span
            ></ng-template
          >
        </app-list>
      } @else {
        <app-list
          #list
          noun="enrolment"
          prefix="unmet-"
          emptyHeading="Every prerequisite is passed"
          [route]="api.unmet"
          [input]="{ id }"
          [keyOf]="unmetKey"
          [link]="studentLink"
          [actions]="unmetActions"
        >
          <ng-template appColumn="Name" [of]="list" let-row>{{ row.name }}</ng-template>
          <ng-template appColumn="Course" [of]="list" let-row>{{ row.courseCode }}</ng-template>
          <ng-template appColumn="Requires" labelled [of]="list" let-row>{{ row.prerequisiteCode }}</ng-template>
          <ng-template appColumn="State" kind="end" [of]="list" let-row
            ><app-stamp [tone]="row.state === 'failed' ? 'bad' : row.state === 'not-taken' ? 'warn' : 'neutral'">{{
              stateLabels[row.state]
            }}</app-stamp></ng-template
          >
        </app-list>
      }
    </app-tabs>
    <app-required-dialog [termId]="id" />
  } @else {
    <app-empty class="sheet" heading="No terms yet" text="Registration is set for each term."
      ><a class="button" routerLink="/terms">Add a term</a></app-empty
    >
  }

  <app-offered-course />
  <app-form-dialog heading="Registration window" [form]="form">
    <app-field name="opens" label="Opens" type="instant" />
    <app-field name="closes" label="Closes" type="instant" hint="Students who are studying are told of both." />
    <app-field name="creditLimit" label="Most credits for one student" type="number" optional />
  </app-form-dialog>
</app-page>
