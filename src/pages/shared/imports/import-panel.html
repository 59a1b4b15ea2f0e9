@let file = run.file();
@let report = run.report();
@let working = run.working();
@let outline = run.outline();

@if (run.failure(); as failure) {
  <app-notice tone="bad" [heading]="failure.mayRetry ? undefined : 'Nothing was imported'">
    {{ failure.message }}
    @if (failure.mayRetry) {
      <button noticeAction type="button" class="button" (click)="send(failure.applying)">Try again</button>
    }
  </app-notice>
}

@if (!file || !(report || working || outline)) {
  <div class="drop stack snug" [class.over]="dragging()">
    <ion-icon [icon]="uploadIcon" aria-hidden="true" />
    <p class="strong">{{ prompt() }}</p>
    <p class="soft">
      @if (online()) {
        <span class="desk-only">Drop it here, or choose it. </span>You will see a preview before anything is stored.
      } @else {
        Connect to continue.
      }
    </p>
    <div class="cluster">
      <button type="button" class="button primary" [disabled]="!online()" (click)="pick()">Choose a file</button>
      <ng-content select="[importTemplate]" />
    </div>
  </div>
  <ng-content />
} @else {
  <div class="sheet stack snug">
    <div class="cluster between">
      <div class="stack tight summary" role="status">
        <span class="soft small">{{ file.name }} · {{ file.size | bytes }}</span>
        <h2>{{ headline() }}</h2>
      </div>
      <div class="cluster actions">
        @if (working === 'preview') {
          <button type="button" class="button" (click)="run.reset()">Cancel</button>
        } @else if (!working) {
          <button type="button" class="button" (click)="pick()">Choose another file</button>
          @if (outline && report && !report.applied && !rematching()) {
            <button type="button" class="button" (click)="rematching.set(true)">Match columns</button>
          }
          @if (!report || rematching()) {
            <!-- The matcher below has the main action. -->
          } @else if (report.applied || toStore() === 0) {
            @for (action of next(); track action.label) {
              <app-action-button [action]="action" />
            }
          } @else {
            <button type="button" class="button primary" (click)="send(true)">
              Import {{ toStore() | counted: noun() }}
            </button>
          }
        }
      </div>
    </div>
    @if (working) {
      <app-meter [label]="headline()" [value]="run.percent()" />
    } @else if (report && matched().length > 0) {
      <dl class="facts small">
        @for (field of matched(); track field.key) {
          <dt>{{ field.label }}</dt>
          <dd>
            {{
              field.heading
                ? 'Column “' + field.heading + '”'
                : field.isColumn
                  ? field.value
                  : '“' + field.value + '” in every row'
            }}
          </dd>
        }
      </dl>
    }
  </div>
  @if (outline && !working && (!report || rematching())) {
    <app-column-matcher [outline]="outline" (matched)="useMatch($event)" />
  }
  @if (report) {
    <ng-content select="[importChoice]" />
    <app-import-findings [report]="report" [hasFigures]="!ownFigures()" [attr.aria-busy]="!!working" />
  }
}
