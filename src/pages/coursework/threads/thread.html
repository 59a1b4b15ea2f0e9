@let it = thread.data();
<app-page
  narrow
  [back]="it ? '/courses/' + it.courseId + '?tab=questions' : '/courses'"
  [heading]="it?.title ?? 'Question'"
  [subheading]="place()"
>
  @if (it && it.audience !== 'class') {
    <app-stamp pageStatus>{{ audienceLabels[it.audience] }}</app-stamp>
  }
  <app-state [of]="thread" />
  @if (it) {
    @for (post of posts(); track post.id) {
      <article class="sheet stack snug" [class.answer]="post.isAnswer">
        <header class="cluster">
          <div class="grow cluster">
            <span class="strong">{{ post.authorName }}</span>
            @if (post.byStaff) {
              <app-stamp>Staff</app-stamp>
            }
            @if (post.isAnswer) {
              <app-stamp tone="good">Answer</app-stamp>
            }
            <span class="soft small">{{ post.createdAt | dateTime: 'short' }}</span>
          </div>
          <app-action-menu [label]="'Actions for the post by ' + post.authorName" [actions]="post.actions" />
        </header>
        <app-formatted-text [text]="post.body" />
      </article>
    }
    @for (entry of unsent(); track entry.id) {
      <article class="sheet stack snug">
        <app-stamp tone="warn">Not sent yet</app-stamp>
        <app-formatted-text [text]="entry.input.body" />
      </article>
    }
    <form class="sheet" action="Send reply" [appForm]="form">
      <app-text-editor name="body" label="Your reply" [rows]="3" />
    </form>
  }
</app-page>
