import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import * as z from 'zod/mini';
import { authApi } from '#models/accounts/auth.api';
import { collegeAddress } from '#models/accounts/college-address';
import { College } from '../../../services/accounts/college';
import { Field } from '../../shared/forms/field';
import { RouteFormView } from '../../shared/forms/form';
import { PublicPage } from '../../shared/layout/public-page';
import { routeForm } from '../../shared/forms/route-form';

@Component({
  selector: 'app-college',
  imports: [Field, PublicPage, RouteFormView, RouterLink],
  template: `
    <app-public-page heading="Find your college">
      <p class="soft">Enter your portal's web address, or paste any link to it.</p>
      <form [appForm]="form" action="Continue">
        <app-field name="address" type="url" label="Portal address" placeholder="portal.college.edu" />
      </form>
      @if (college.current) {
        <a class="button plain" routerLink="/sign-in">Back to sign-in</a>
      }
    </app-public-page>
  `,
})
export class CollegePage {
  protected readonly college = inject(College);
  protected readonly form = routeForm(
    { ...authApi.campus, input: z.object({ address: collegeAddress }) },
    {
      fields: { address: '' },
      send: ({ address }) => this.college.choose(address),
      after: () => location.replace('/'),
      askBeforeLeaving: false,
    },
  );
}
