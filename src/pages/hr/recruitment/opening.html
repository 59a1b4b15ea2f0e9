@let post = opening.data();
<app-page
  back="/openings"
  [heading]="post?.title"
  [subheading]="post?.departmentName ?? undefined"
  [actions]="actions()"
>
  @if (post) {
    <app-stamp pageStatus [tone]="post.status === 'open' ? 'good' : 'neutral'">{{
      post.status === 'open' ? 'Open' : 'Closed'
    }}</app-stamp>
  }
  <app-state [of]="opening" />
  @if (post) {
    @if (post.application; as own) {
      <section class="sheet stack">
        <div class="cluster between">
          <h2>Your application</h2>
          <app-stage-stamp [stage]="own.stage" />
        </div>
        @if (own.stage === 'rejected') {
          <p>Your application was not taken further this time.</p>
        } @else {
          <ol aria-label="Stages">
            @for (stage of path; track stage) {
              <li
                class="small"
                [class.reached]="$index <= path.indexOf(own.stage)"
                [class.strong]="stage === own.stage"
                [attr.aria-current]="stage === own.stage ? 'step' : null"
              >
                {{ labels[stage] }}
              </li>
            }
          </ol>
        }
        <p class="soft">Sent on {{ own.createdAt | day }}. You are notified when its stage changes.</p>
        @if (own.statement) {
          <p class="prose">{{ own.statement }}</p>
        }
        @if (own.cv) {
          <div><app-file-link [file]="own.cv" /></div>
        }
      </section>
    }
    @if (isAdmin) {
      <app-stage-board [opening]="post" />
      <app-opening-form />
    }
    <section class="sheet stack snug">
      <h2>About the post</h2>
      <p class="soft">Closing date: {{ post.closesAt | day: 'long' }}</p>
      <app-linked-text [text]="post.description" />
    </section>
  }
  <app-form-dialog action="Send application" [heading]="'Apply for ' + post?.title" [form]="form">
    <app-file-field name="fileId" label="CV" hint="Up to 25 MB. Only administrators can read it." [attachment]="cv" />
    <app-field name="statement" label="Covering note" type="multiline" optional [rows]="6" />
  </app-form-dialog>
</app-page>
