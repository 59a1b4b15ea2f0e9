@let own = !id();
<app-page
  [heading]="own ? 'My degree' : (progress.data()?.name ?? 'Degree')"
  [subheading]="progress.data()?.curriculum?.name"
  [back]="own ? undefined : '/people/' + id()"
  [actions]="actions()"
>
  <app-state [of]="progress" />
  @if (progress.data(); as progress) {
    @for (degree of progress.degrees; track $index) {
      <app-notice tone="good" [heading]="degree.programmeName"
        >Conferred on {{ degree.conferredOn | day: 'long' }}.</app-notice
      >
    }
    @if (doubt(); as doubt) {
      <app-notice tone="warn">{{ doubt.message }}</app-notice>
    }
    @if (progress.curriculum; as curriculum) {
      <section class="sheet stack" aria-labelledby="standing">
        <div class="cluster between">
          <h2 id="standing" class="verdict">{{ verdictOn(progress) }}</h2>
          @if (curriculum.minimumGpa > 0) {
            <span class="soft"
              >GPA <span class="strong" [class.bad]="isGpaShort()">{{ shownGpa(progress.gpa) }}</span>, of
              {{ shownGpa(curriculum.minimumGpa) }} needed</span
            >
          }
        </div>
        <app-credit-bar
          hopedLabel="ticked"
          [earned]="progress.creditsEarned"
          [hoped]="supposedCredits()"
          [remaining]="audit()?.creditsRemaining ?? 0"
        />
        @if (!progress.eligible) {
          <div class="cluster between">
            <p class="soft grow hint">What if? Tick subjects below to see what would remain once they are passed.</p>
            @if (progress.underWay.length > 0) {
              <button type="button" class="button" (click)="supposeUnderWay(progress)">Tick those under way</button>
            }
          </div>
        }
      </section>

      <div class="columns">
        @for (part of parts(); track part.name) {
          <section class="sheet rows" [attr.aria-label]="part.name">
            <div class="sheet-head">
              <h2>{{ part.name }}</h2>
              <app-stamp [tone]="part.met ? 'good' : 'neutral'">{{ part.tally }}</app-stamp>
            </div>
            @for (line of part.lines; track line.id) {
              <ng-template #words>
                <span class="grow">
                  {{ line.title }}
                  <span class="soft small detail"
                    >{{ line.code }} · {{ line.credits ?? 0 | counted: 'credit'
                    }}{{ line.note ? ' · ' + line.note : '' }}</span
                  >
                </span>
                @if (line.stamp; as stamp) {
                  <app-stamp [tone]="stamp.tone">{{ stamp.text }}</app-stamp>
                }
              </ng-template>
              @if (line.isOpen) {
                <label class="row">
                  <input type="checkbox" [checked]="supposed().has(line.id)" (change)="toggle(line)" />
                  <ng-container [ngTemplateOutlet]="words" />
                </label>
              } @else {
                <div class="row">
                  <ion-icon class="good" aria-hidden="true" [icon]="tick" />
                  <ng-container [ngTemplateOutlet]="words" />
                </div>
              }
            }
          </section>
        }
      </div>
    } @else {
      <app-empty
        class="sheet"
        heading="No programme"
        [text]="
          own
            ? 'Once the records office puts you on a programme, this shows what your degree still needs.'
            : 'Put them on a programme to audit their degree.'
        "
      />
    }
    @if (id(); as id) {
      <app-degree-office [studentId]="id" [progress]="progress" />
    }
  }
  @if (supposed().size > 0 && !progress.data()?.eligible && audit(); as audit) {
    <div pageFooter class="cluster between">
      <p class="grow" role="status">
        <span class="strong">{{
          audit.eligible ? 'With these passed, every requirement is met.' : 'With these passed:'
        }}</span>
        {{ remainderOf(audit) }}
      </p>
      <button type="button" class="button" (click)="clear()">Clear</button>
    </div>
  }
</app-page>
