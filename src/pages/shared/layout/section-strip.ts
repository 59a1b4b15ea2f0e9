import { Component, ElementRef, afterNextRender, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonRouterLinkWithHref } from '@ionic/angular/ion-router-link';
import type { Section } from '../../../config/navigation';

/** The screens of one of a phone's tabs. They are links, since each has an address of its own. */
@Component({
  selector: 'app-section-strip',
  imports: [IonRouterLinkWithHref, RouterLink],
  template: `
    <nav class="strip" [attr.aria-label]="section().heading">
      @for (screen of section().screens; track screen.path) {
        <a
          [routerLink]="screen.path"
          routerDirection="root"
          [attr.aria-current]="screen.path === path() ? 'page' : null"
        >
          {{ screen.label }}
        </a>
      }
    </nav>
  `,
  styles: `
    :host {
      display: block;
      padding-inline: var(--inset-left) var(--inset-right);
    }
    nav {
      padding-inline: calc(var(--gutter) - 6px);
    }
    a {
      flex: 1 0 auto;
      padding-inline: 6px;
      font-size: var(--text-small);
    }
  `,
})
export class SectionStrip {
  readonly section = input.required<Section>();
  readonly path = input.required<string>();

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    // Ionic lays a page out after it has rendered, so the strip has no width until it is first resized.
    afterNextRender(() => {
      const observer = new ResizeObserver(() => {
        const [strip, link] = [host.querySelector('nav'), host.querySelector<HTMLElement>('[aria-current]')];
        if (!strip?.clientWidth || !link) return;
        strip.scrollLeft = link.offsetLeft - (strip.clientWidth - link.offsetWidth) / 2;
        observer.disconnect();
      });
      observer.observe(host);
    });
  }
}
