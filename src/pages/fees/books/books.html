<app-page heading="Books" subheading="By the day of recording, so a past day never changes." [actions]="actions()">
  <app-test-money-notice />
  <app-tabs #tabs [tabs]="sections">
    <div class="stack">
      @if (tabs.current() !== 'defaulters') {
        <div class="columns narrow" style="--least: 9.5rem">
          <app-field label="From" type="date" [value]="period().from" (valueChange)="from.set($event)" />
          <app-field label="To" type="date" [value]="period().to" (valueChange)="to.set($event)" />
        </div>
      }
      @switch (tabs.current()) {
        @case ('journal') {
          <app-state [of]="journal" />
          @if (journal.data(); as it) {
            @if (it.accounts.length === 0) {
              <app-empty class="sheet" heading="Nothing in this period" text="Choose other days." />
            } @else {
              <div class="sheet flush scroll-x" tabindex="0" role="group" aria-label="Journal by account">
                <table class="table">
                  <thead>
                    <tr>
                      <th scope="col">Account</th>
                      <th scope="col" class="number">Debit</th>
                      <th scope="col" class="number">Credit</th>
                    </tr>
                  </thead>
                  <tbody>
                    @for (row of it.accounts; track row.account) {
                      <tr>
                        <th scope="row">
                          {{ row.account }} <span class="soft">{{ row.code }}</span>
                        </th>
                        <td class="number">{{ row.debit || null | money }}</td>
                        <td class="number">{{ row.credit || null | money }}</td>
                      </tr>
                    }
                  </tbody>
                  <tfoot>
                    <tr>
                      <th scope="row">Total</th>
                      <td class="number">{{ it.debit | money }}</td>
                      <td class="number">{{ it.credit | money }}</td>
                    </tr>
                  </tfoot>
                </table>
              </div>
              <p class="soft">
                An export has a balanced voucher for each day and kind of entry, to post in your own ledger.
              </p>
            }
          }
        }
        @case ('defaulters') {
          <app-list
            #late
            noun="student"
            emptyHeading="Nobody is overdue"
            emptyText="A student is listed from the day after a due date."
            [route]="api.defaulters"
            [filters]="filters()"
            [link]="link"
          >
            <ng-template appColumn="Student" [of]="late" let-row>{{ row.studentName }}</ng-template>
            <ng-template appColumn="Number" [of]="late" let-row>{{ row.studentNo }}</ng-template>
            <ng-template appColumn="Cohort" kind="desk" [of]="late" let-row>{{ row.cohortName }}</ng-template>
            <ng-template appColumn="Overdue since" labelled [of]="late" let-row>{{ row.since | day }}</ng-template>
            <ng-template appColumn="Invoices" kind="desk-number" [of]="late" let-row>{{ row.invoices }}</ng-template>
            <ng-template appColumn="Overdue" kind="number" [of]="late" let-row>{{ row.overdue | money }}</ng-template>
          </app-list>
        }
        @default {
          <app-list
            #book
            noun="entry"
            plural="entries"
            emptyHeading="No money in this period"
            emptyText="Choose other days."
            [route]="api.dayBook"
            [input]="period()"
            [filters]="filters()"
            [link]="link"
          >
            @if (book.reply(); as sums) {
              @if (sums.total > 0) {
                <div class="columns">
                  @for (
                    part of [
                      { heading: 'By method', rows: sums.byMethod },
                      { heading: 'By fee head', rows: sums.byHead },
                    ];
                    track part.heading
                  ) {
                    <section class="sheet stack snug" [attr.aria-label]="part.heading">
                      <h2>{{ part.heading }}</h2>
                      @for (row of part.rows; track row.name) {
                        <p class="cluster between">
                          <span>{{ row.name }}</span><span class="number">{{ row.amount | money }}</span>
                        </p>
                      }
                      <p class="total">
                        <span>Net</span><span>{{ sums.net | money }}</span>
                      </p>
                    </section>
                  }
                </div>
              }
            }
            <ng-template appColumn="Student" [of]="book" let-line>{{ line.studentName }}</ng-template>
            <ng-template appColumn="Entry" [of]="book" let-line>{{ labelOf(line) }}</ng-template>
            <ng-template appColumn="Receipt" kind="desk" [of]="book" let-line>{{ line.number }}</ng-template>
            <ng-template appColumn="Recorded" [of]="book" let-line>{{ line.day | day }}</ng-template>
            <ng-template appColumn="Amount" kind="number" [of]="book" let-line>{{
              line.cash || null | money
            }}</ng-template>
          </app-list>
        }
      }
    </div>
  </app-tabs>
</app-page>
