import { Component, inject } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { authApi } from '#models/accounts/auth.api';
import { Api } from '../../../data/api';
import { Session } from '../../../services/accounts/session';
import { Field } from '../../shared/forms/field';
import { RouteFormView } from '../../shared/forms/form';
import { currencyOptions, timeZoneOptions } from '../../shared/people/institution-options';
import { PublicPage } from '../../shared/layout/public-page';
import { routeForm } from '../../shared/forms/route-form';
import { linkToken } from '../../shared/layout/link-token';
import { NewPasswordField } from './new-password-field';

const OWN_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

@Component({
  selector: 'app-setup',
  imports: [Field, NewPasswordField, PublicPage, RouteFormView, RouterLink],
  template: `
    <app-public-page #page heading="Set up your campus">
      @if (page.campus.data()?.institution && !form.busy()) {
        <p>This campus is already set up.</p>
        <a class="button primary" routerLink="/sign-in">Go to sign-in</a>
      } @else if (!token()) {
        <p>This link is incomplete. Open the whole set-up link that the server printed when it started.</p>
      } @else {
        <form [appForm]="form" action="Create campus">
          <app-field name="institution.name" label="Institution name" autocomplete="organization" />
          <app-field
            name="institution.timeZone"
            type="select"
            label="Time zone"
            hint="Deadlines and timetables follow it."
            [options]="timeZones"
          />
          <app-field
            name="institution.currency"
            type="select"
            label="Currency"
            hint="For fees and pay."
            [options]="currencies"
          />
          <hr />
          <h2>The first administrator</h2>
          <app-field name="admin.name" label="Your name" autocomplete="name" />
          <app-field name="admin.email" type="email" label="E-mail" autocomplete="username" />
          <app-new-password-field field="admin.password" label="Password" />
        </form>
      }
    </app-public-page>
  `,
})
export class SetupPage {
  private readonly api = inject(Api);
  private readonly session = inject(Session);
  private readonly router = inject(Router);

  protected readonly token = linkToken();
  protected readonly timeZones = timeZoneOptions(OWN_ZONE);
  protected readonly currencies = currencyOptions();

  protected readonly form = routeForm(authApi.setup, {
    fields: {
      institution: { name: '', timeZone: OWN_ZONE, currency: '' },
      admin: { name: '', email: '', password: '' },
    },
    input: (fields) => ({ ...fields, token: this.token() }),
    send: (input) => this.session.enter((delivery) => this.api.call(authApi.setup, { ...input, ...delivery })),
    after: () => this.router.navigateByUrl('/home', { replaceUrl: true }),
    askBeforeLeaving: false,
  });
}
