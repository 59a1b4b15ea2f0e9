<app-page heading="Fee collection" subheading="Money counts in the month that it was recorded." [actions]="actions">
  <app-test-money-notice />
  <div class="columns no-print" style="--least: 9.5rem">
    <app-field
      label="From"
      type="select"
      [options]="monthChoices().from"
      [value]="from() ?? ''"
      (valueChange)="from.set($event)"
    />
    <app-field
      label="To"
      type="select"
      [options]="monthChoices().to"
      [value]="to() ?? ''"
      (valueChange)="to.set($event)"
    />
    <app-field
      label="Cohort"
      type="select"
      [options]="cohortChoices()"
      [value]="cohortId() ?? ''"
      (valueChange)="cohortId.set($event)"
    />
  </div>
  <app-state [of]="report" />
  @if (report.data(); as data) {
    @if (data.months.length === 0) {
      <app-empty
        class="sheet"
        [heading]="isFiltered() ? 'Nothing matches' : 'Nothing billed yet'"
        [text]="
          isFiltered() ? 'Try other months, or all cohorts.' : 'The report fills as invoices are issued and paid.'
        "
      >
        <a class="button" [routerLink]="isFiltered() ? '/reports/fees' : '/fee-runs/new'">{{
          isFiltered() ? 'Clear filters' : 'New fee run'
        }}</a>
      </app-empty>
    } @else {
      <div class="sheet figures compact">
        @for (figure of figures; track figure) {
          <app-figure class="third" [label]="labels[figure]" [value]="data.totals[figure] | money" />
        }
      </div>
      @let byMonth = charts().months;
      @let byCohort = charts().cohorts;
      <app-chart
        heading="Billed and collected"
        category="Month"
        unit="money"
        [labels]="byMonth.labels"
        [series]="byMonth.series"
      />
      <section class="sheet flush">
        <div class="sheet-head"><h2>By month</h2></div>
        <app-figures-table category="Month" [rows]="months()" [totals]="data.totals" />
      </section>

      <div class="columns">
        <section class="sheet rows">
          <div class="sheet-head">
            <h2>Age of debts</h2>
            <app-download-button label="Debts CSV" [route]="route" [input]="csvBy('age')" />
          </div>
          @for (band of ageing(); track band.age) {
            <a class="row" routerLink="/fees" [queryParams]="band.behind">
              <span class="grow"
                >{{ band.label }} <span class="soft small nowrap">{{ band.count | counted: 'invoice' }}</span></span
              >
              <span class="number">{{ band.amount | money }}</span>
              <app-meter
                style="flex-basis: 100%"
                [label]="band.label"
                [tone]="band.age === 'not-due' ? 'info' : 'bad'"
                [value]="band.share"
              />
            </a>
          }
        </section>
        <app-chart
          heading="Collected and outstanding"
          category="Cohort"
          unit="money"
          horizontal
          stacked
          [labels]="byCohort.labels"
          [series]="byCohort.series"
        />
      </div>

      <section class="sheet flush">
        <div class="sheet-head">
          <h2>By cohort</h2>
          <app-download-button label="Cohorts CSV" [route]="route" [input]="csvBy('cohort')" />
        </div>
        <app-figures-table category="Cohort" [rows]="cohorts()" [totals]="data.totals" />
      </section>
    }
  }
</app-page>
