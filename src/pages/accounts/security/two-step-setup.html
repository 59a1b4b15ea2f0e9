<app-public-page [heading]="recoveryCodes() ? 'Save your recovery codes' : 'Set up two-step codes'">
  @if (recoveryCodes(); as codes) {
    <app-notice tone="good">Two-step codes are on. Your other devices were signed out.</app-notice>
    <app-recovery-codes [codes]="codes" />
    <button type="button" class="button primary" (click)="goOn()">I have saved them</button>
  } @else {
    @if (isForced) {
      <app-notice>{{ session.institution()?.name }} requires them for your role. Set them up to continue.</app-notice>
    }
    @if (draft(); as draft) {
      <section class="stack snug">
        <h2>1. Add the portal to an authenticator app</h2>
        <p class="soft">Scan this with Google Authenticator, Microsoft Authenticator or a password manager.</p>
        <app-qr-code label="QR code for your authenticator app" [value]="draft.uri" />
        <a class="button phone-only" [href]="draft.uri">Open an app on this phone</a>
        <app-copyable label="Or type this key" [value]="inGroups(draft.key)" />
      </section>
      <hr />
      <form action="Turn on" [appForm]="form">
        <h2>2. Enter the code that it shows</h2>
        <app-field name="code" type="digits" label="Code" autocomplete="one-time-code" />
        @if (draft.hasPassword) {
          <app-field name="password" type="password" label="Password" autocomplete="current-password" />
        }
      </form>
    } @else if (problem()) {
      <app-notice tone="bad">
        {{ problem() }}
        <button noticeAction type="button" class="button" (click)="load()">Try again</button>
      </app-notice>
    } @else {
      <p class="soft" role="status">Making your key…</p>
    }
    @if (isForced) {
      <button type="button" class="button plain" (click)="session.signOut()">Sign out</button>
    } @else {
      <a class="button plain" routerLink="/security">Cancel</a>
    }
  }
</app-public-page>
