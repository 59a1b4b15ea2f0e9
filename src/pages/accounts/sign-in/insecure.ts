import { Component } from '@angular/core';

/** Shown in place of the app on a plain HTTP address, where browsers allow neither offline storage nor secure cookies. */
@Component({
  selector: 'app-root',
  template: `
    <main class="stack narrow">
      <h1>This address is not secure</h1>
      <p>
        The portal was opened over plain HTTP. Browsers protect your password and keep your work for offline use only on
        an
        <code>https://</code> address, so it cannot run here.
      </p>
      <p><a class="button primary" [href]="secureAddress">Try the secure address</a></p>
      <section class="sheet stack snug">
        <h2>If you run this server</h2>
        <p>
          Set <code>TLS_CERT</code> and <code>TLS_KEY</code> to your certificate and key files, or put the server behind
          an HTTPS proxy and set <code>TRUST_PROXY</code>.
        </p>
        <p>Then set <code>PUBLIC_URL</code> to the <code>https://</code> address and restart it.</p>
        <p>To try it out without a certificate, open it as <code>localhost</code> on the machine that runs it.</p>
      </section>
    </main>
  `,
  styles: `
    :host {
      position: absolute;
      inset: 0;
      overflow-y: auto;
    }
    main {
      margin-inline: auto;
      padding: 48px var(--gutter);
    }
  `,
})
export class InsecurePage {
  protected readonly secureAddress = `https://${location.hostname}/`;
}
