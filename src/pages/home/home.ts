import { Component, inject } from '@angular/core';
import { Session } from '../../services/session';
import { Page } from '../shared/page';

@Component({
  selector: 'app-home',
  imports: [Page],
  template: `<app-page heading="Home"
    ><p>Welcome, {{ session.user()?.name }}.</p></app-page
  >`,
})
export class HomePage {
  protected readonly session = inject(Session);
}
