import { Component } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Empty } from '../shared/feedback/empty';
import { Page } from '../shared/layout/page';

@Component({
  selector: 'app-not-found',
  imports: [Empty, Page, RouterLink],
  template: `
    <app-page heading="Page not found">
      <app-empty
        class="sheet"
        heading="Nothing for you at this address"
        text="The link may be out of date, or meant for someone in another role."
      >
        <a class="button primary" routerLink="/home">Go to Home</a>
      </app-empty>
    </app-page>
  `,
})
export class NotFoundPage {}
