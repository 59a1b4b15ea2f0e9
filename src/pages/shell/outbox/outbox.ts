import { Component, inject, signal } from '@angular/core';
import { Router, RouterLink, type UrlTree } from '@angular/router';
import type { Route } from '#models/base/contract';
import { Connection } from '../../../data/connection';
import { Outbox, type Pending } from '../../../data/outbox';
import { OutboxSender } from '../../../data/outbox-sender';
import { DeviceShare } from '../../../providers/share';
import { Empty } from '../../shared/feedback/empty';
import { Feedback } from '../../shared/feedback/feedback';
import { DateTimePipe } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';

/** The fields that hold someone's own writing, which must stay within reach when its record and form are gone. */
const WRITING = ['text', 'body', 'brief', 'description', 'statement', 'feedback', 'notes', 'reason'];

@Component({
  selector: 'app-outbox',
  imports: [DateTimePipe, Empty, Page, RouterLink],
  templateUrl: './outbox.html',
  styles: `
    ul {
      max-block-size: 14rem;
      margin: 0;
      padding: 0;
      overflow-y: auto;
      list-style: none;
    }
    summary {
      padding-block: 10px;
      cursor: pointer;
    }
    .row > .grow {
      flex-basis: 12rem;
    }
  `,
})
export class OutboxPage {
  private readonly router = inject(Router);
  private readonly feedback = inject(Feedback);
  private readonly device = inject(DeviceShare);
  private readonly sender = inject(OutboxSender);
  protected readonly outbox = inject(Outbox);
  protected readonly online = inject(Connection).online;
  protected readonly sending = signal(false);

  protected formFor(editLink: string, id: string): UrlTree {
    const link = this.router.parseUrl(editLink);
    link.queryParams = { ...link.queryParams, entry: id };
    return link;
  }

  protected writingIn({ input }: Pending<Route>): string {
    const fields = input as Record<string, unknown>;
    return WRITING.flatMap((field) => fields[field] || []).join('\n\n');
  }

  /** This may be the only copy, and the record that it was meant for may be gone. */
  protected async saveFile(entry: Pending<Route>): Promise<void> {
    const file = await this.outbox.fileOf(entry);
    if (file) await this.feedback.run(() => this.device.share(file));
    else await this.feedback.toast('The file is no longer on this device.', 'bad');
  }

  protected async sendNow(): Promise<void> {
    this.sending.set(true);
    await this.sender.flush().finally(() => this.sending.set(false));
    if (this.outbox.unsent().length > 0)
      await this.feedback.toast('The server did not answer. Your work is kept and will be sent.');
  }

  protected discard({ id, label }: Pending<Route>): void {
    void this.feedback.run(() => this.outbox.discard(id), {
      confirm: {
        title: 'Discard this change?',
        message: `“${label}” will be removed from this device for good.`,
        action: 'Discard',
        danger: true,
      },
    });
  }
}
