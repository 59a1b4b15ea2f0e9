<app-page heading="Results report" [actions]="actions()">
  <app-list
    #list
    noun="paper"
    emptyHeading="No published results"
    emptyText="The report covers exams once their results are published."
    [route]="api.report"
    [filters]="filters()"
    [keyOf]="keyOf"
    [link]="link"
  >
    @if (list.total() > 0 && list.reply()?.overall; as all) {
      <div class="sheet figures">
        <app-figure label="Results" [value]="all.candidates | decimal"
          >In {{ list.total() | counted: 'paper' }}</app-figure
        >
        <app-figure label="Pass rate" [value]="all.passRate | percentage">Of {{ all.sat | decimal }} sat</app-figure>
      </div>
      <div class="split aside">
        <app-grade-chart [of]="all" />
        <div class="sheet flush">
          <div class="sheet-head"><h2>Students by grade</h2></div>
          <div class="bands">
            @for (band of bandsOf(all); track band) {
              <a class="row" routerLink="/results" [queryParams]="studentsIn(band)">
                <span class="serif">{{ labels[band] ?? band }}</span>
                <span class="number">{{ all.bands[band] | decimal }}</span>
              </a>
            }
          </div>
        </div>
      </div>
    }
    <ng-template appColumn="Paper" [of]="list" let-paper>{{ paper | paperLabel }}</ng-template>
    <ng-template appColumn="Exam" [of]="list" let-paper>{{ paper.examName }}, {{ paper.termName }}</ng-template>
    <ng-template appColumn="Candidates" kind="desk" [of]="list" let-paper>{{ paper.candidates | decimal }}</ng-template>
    <ng-template appColumn="Average" kind="desk" [of]="list" let-paper
      >{{ paper.average | decimal: 1 }} / {{ paper.maxMarks | decimal }}</ng-template
    >
    <ng-template appColumn="Grades" kind="end" [of]="list" let-paper><app-grade-bar [of]="paper" /></ng-template>
    <ng-template appColumn="Passed" kind="number" [of]="list" let-paper>{{ paper.passRate | percentage }}</ng-template>
  </app-list>
</app-page>
