<h2>Applicants</h2>
<app-state [of]="applicants" />
@if (applicants.data()?.total) {
  <div class="board" cdkDropListGroup>
    @for (column of columns(); track column.stage) {
      <section
        class="column"
        cdkDropList
        cdkDropListSortingDisabled
        [attr.aria-label]="labels[column.stage]"
        (cdkDropListDropped)="move($event.item.data, column.stage)"
      >
        <h3 class="eyebrow">{{ labels[column.stage] }} · {{ column.applicants.length }}</h3>
        @for (applicant of column.applicants; track applicant.id) {
          <article class="sheet card" cdkDrag [cdkDragData]="applicant" [cdkDragStartDelay]="{ touch: 350, mouse: 0 }">
            <button type="button" class="who" (click)="editor().edit(applicant)">
              <span class="strong">{{ applicant.name }}</span>
              <span class="soft small gist">{{
                applicant.notes || (applicant.userId ? 'Member of staff' : 'Outside applicant')
              }}</span>
            </button>
            <div class="moves">
              @if (nextStage(applicant.stage); as next) {
                <button
                  type="button"
                  class="button plain"
                  [attr.aria-label]="'Move ' + applicant.name + ' to ' + labels[next]"
                  (click)="move(applicant, next)"
                >
                  → {{ labels[next] }}
                </button>
              } @else if (applicant.stage === 'hired' && !applicant.userId) {
                <button type="button" class="button plain" (click)="editor().hire(applicant)">Create account</button>
              }
              <app-action-menu [label]="'Actions for ' + applicant.name" [actions]="actionsFor(applicant)" />
            </div>
          </article>
        }
      </section>
    }
  </div>
} @else if (applicants.data()) {
  <p class="sheet soft">Nobody has applied yet. Staff apply from this page, and you can add outside applicants.</p>
}
<app-applicant-editor [opening]="opening()" />
