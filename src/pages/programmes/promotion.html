@let preview = list.reply();
<app-page heading="Promote a cohort" [subheading]="cohortName()" [back]="'/cohorts/' + id()">
  <form class="sheet" [appForm]="form" [action]="'Promote ' + (movingCount() | counted: 'student')">
    <app-field
      name="toId"
      label="Move them to"
      type="select"
      hint="Their past results stay with this cohort. Add next year’s under Cohorts."
      [options]="targets()"
    />
    <div class="columns fields">
      <app-field name="mostFailed" label="Most subjects still failed" type="number" optional />
      <app-field name="leastCredits" label="Fewest credits earned" type="number" optional />
      <app-field name="leastGpa" label="Lowest cumulative GPA" type="number" optional />
    </div>
    @if (preview) {
      <div class="sheet figures">
        <app-figure label="Move on" [value]="movingCount() | decimal" />
        <app-figure label="Held back" [value]="preview.moving + preview.held - movingCount() | decimal" />
      </div>
      @if (preview.alreadyThere > 0) {
        <app-notice tone="warn"
          >That cohort still has {{ preview.alreadyThere | counted: 'student' }}. To keep them apart, promote it
          first.</app-notice
        >
      }
      @if (preview.awaiting > 0) {
        <app-notice
          >Results are still to come for {{ preview.awaiting | counted: 'student' }}, and are not counted
          here.</app-notice
        >
      }
    }
    @if (exceptions().size > 0) {
      <app-field name="reason" [label]="'Reason for ' + (exceptions().size | counted: 'exception')" />
    }
  </form>

  <app-list
    #list
    noun="student"
    emptyText="Nobody in this cohort is still here."
    [route]="route"
    [input]="rule()"
    [filters]="filters"
    [actions]="rowActions"
  >
    <ng-template appColumn="Name" [of]="list" let-student>{{ student.name }}</ng-template>
    <ng-template appColumn="Number" kind="desk" [of]="list" let-student>{{ student.studentNo }}</ng-template>
    <ng-template appColumn="Why" [of]="list" let-student>{{ student.reasons.join(' ') }}</ng-template>
    <ng-template appColumn="Outcome" kind="end" [of]="list" let-student>
      @let moves = movesOn(student);
      <app-stamp [tone]="moves ? 'good' : 'warn'"
        >{{ moves ? 'Moves on' : 'Held back' }}{{ exceptions().has(student.id) ? ', by exception' : '' }}</app-stamp
      >
    </ng-template>
  </app-list>
</app-page>
