<app-page
  heading="Status"
  [subheading]="status.data() && 'Campus Portal ' + status.data()?.version"
  [actions]="actions"
>
  <app-state [of]="status" />
  @if (status.data(); as status) {
    <div class="columns" style="--least: 22rem; align-items: start">
      <section class="stack snug">
        <h2>Storage</h2>
        <div class="sheet rows">
          <app-status-row
            name="Backup"
            [state]="status.backup.lastAt ? (isBackupOverdue() ? 'Overdue' : 'Recent') : 'Never taken'"
            [tone]="isBackupOverdue() ? 'warn' : 'good'"
          >
            @if (status.backup.lastAt; as at) {
              Last taken {{ at | dateTime }}.
            }
            @if (isBackupOverdue()) {
              Run <span class="mono">campus-portal backup FILE</span> on the server each night, and keep the file
              elsewhere.
            }
          </app-status-row>
          <app-status-row name="Database" state="Working" tone="good">
            {{ status.database.engine === 'sqlite' ? 'Embedded' : 'PostgreSQL' }}, {{ status.database.bytes | bytes }}.
            @if (status.backup.copiedAt; as at) {
              Last copied on the server {{ at | dateTime }}.
            }
          </app-status-row>
          <app-status-row
            name="File store"
            [state]="status.files.problem ? 'Failing' : 'Working'"
            [tone]="status.files.problem ? 'bad' : 'good'"
          >
            {{ status.files.count | counted: 'upload' }}, {{ status.files.bytes | bytes }}, in
            {{ status.files.bucket ? 'the bucket ' + status.files.bucket : 'the data folder' }}.
            {{ status.files.problem }}
          </app-status-row>
          @if (status.freeBytes !== null) {
            <app-status-row
              name="Disk"
              [state]="isSpaceLow() ? 'Nearly full' : 'Has room'"
              [tone]="isSpaceLow() ? 'bad' : 'good'"
            >
              {{ status.freeBytes | bytes }} free for the data folder.
            </app-status-row>
          }
        </div>
      </section>

      <section class="stack snug">
        <h2>Outside services</h2>
        <div class="sheet rows">
          @if (status.mail; as mail) {
            <app-status-row name="Mail" state="On" tone="info">
              From {{ mail.from }}, through {{ mail.host }}.
              <div rowAction><app-action-button [action]="testMail" /></div>
            </app-status-row>
          } @else {
            <app-status-row name="Mail" state="Off">
              Invitations and password resets cannot be mailed. Set SMTP_URL and MAIL_FROM on the server.
            </app-status-row>
          }
          @if (status.push; as push) {
            <app-status-row name="Push" state="On" tone="info">
              To {{ push.browsers ? 'phones and browsers' : 'phones' }}, through the Firebase project
              {{ push.project }}. {{ push.devices | counted: 'device' }} registered.
            </app-status-row>
          } @else {
            <app-status-row name="Push" state="Off">
              Notifications appear only in the app. Set FCM_SERVICE_ACCOUNT on the server.
            </app-status-row>
          }
          @if (status.stripe; as stripe) {
            <app-status-row
              name="Stripe"
              [state]="stripe.live ? 'Live' : 'Test mode'"
              [tone]="stripe.live ? 'info' : 'warn'"
            >
              @if (!stripe.live) {
                No real money is taken.
              }
              @if (stripe.lastEventAt; as at) {
                Its last webhook came {{ at | dateTime }}.
              } @else {
                No recent webhook has come.
              }
            </app-status-row>
          } @else {
            <app-status-row name="Stripe" state="Off">
              Students cannot pay by card. Set the three STRIPE keys on the server.
            </app-status-row>
          }
          @if (status.signOn; as provider) {
            <app-status-row name="Single sign-on" state="On" tone="info"
              >People can sign in with {{ provider }}.</app-status-row
            >
          } @else {
            <app-status-row name="Single sign-on" state="Off">People sign in with a password.</app-status-row>
          }
        </div>
      </section>
    </div>

    <section class="stack snug">
      <h2>Failed jobs</h2>
      @if (status.dueJobs > 0) {
        <p class="soft">Waiting to run: {{ status.dueJobs | counted: 'job' }}.</p>
      }
      <app-failed-jobs />
    </section>
  }
</app-page>
