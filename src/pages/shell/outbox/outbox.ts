import { Component, inject, signal } from '@angular/core';
import { Router, RouterLink, type UrlTree } from '@angular/router';
import type { Route } from '#models/base/contract';
import { Connection } from '../../../data/connection';
import { Drafts, type ListedDraft } from '../../../data/drafts';
import { Formats } from '../../../services/formats';
import { Outbox, type Pending } from '../../../data/outbox';
import { OutboxSender } from '../../../data/outbox-sender';
import { DeviceShare } from '../../../providers/share';
import { Empty } from '../../shared/feedback/empty';
import { Feedback } from '../../shared/feedback/feedback';
import { DateTimePipe } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { enteredIn } from './entered';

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
    dd {
      white-space: pre-wrap;
    }
    summary {
      padding-block: 10px;
      cursor: pointer;
    }
    .row > .grow {
      flex-basis: 12rem;
    }
    .row > .grow:has(details) {
      flex-basis: 100%;
    }
  `,
})
export class OutboxPage {
  private readonly router = inject(Router);
  private readonly feedback = inject(Feedback);
  private readonly device = inject(DeviceShare);
  private readonly sender = inject(OutboxSender);
  private readonly formats = inject(Formats);
  protected readonly drafts = inject(Drafts);
  protected readonly outbox = inject(Outbox);
  protected readonly online = inject(Connection).online;
  protected readonly sending = signal(false);

  protected formFor(editLink: string, id: string): UrlTree {
    const link = this.router.parseUrl(editLink);
    link.queryParams = { ...link.queryParams, entry: id };
    return link;
  }

  protected enteredIn(entry: Pending<Route>): ReturnType<typeof enteredIn> {
    return enteredIn(entry, this.formats);
  }

  protected linkTo({ link }: ListedDraft): UrlTree {
    return this.router.parseUrl(link);
  }

  protected retry(entry: Pending<Route>): void {
    void this.feedback.run(() => this.outbox.retry(entry as Parameters<Outbox['retry']>[0]));
  }

  /** This may be the only copy, and the record that it was meant for may be gone. */
  protected async saveFile(entry: Pending<Route>, index: number): Promise<void> {
    const name = this.fileNamesIn(entry)[index];
    const files = entry.file ? [await this.outbox.fileOf(entry)] : await this.outbox.filesOf(entry);
    // A camera gives every photograph the same name.
    const file = [files[index], ...files].find((each) => each instanceof File && each.name === name);
    if (file instanceof File) await this.feedback.run(() => this.device.share(file));
    else await this.feedback.toast('The file is no longer on this device.', 'bad');
  }

  protected fileNamesIn({ file, files }: Pending<Route>): string[] {
    return (file ? [file] : (files?.list ?? [])).map(({ name }) => name);
  }

  protected async sendNow(): Promise<void> {
    this.sending.set(true);
    await this.sender.flush().finally(() => this.sending.set(false));
    if (this.outbox.unsent().length > 0)
      await this.feedback.toast('The server did not answer. Your work is kept and will be sent.');
  }

  protected discard(work: Pending<Route> | ListedDraft): void {
    const { label } = work;
    void this.feedback.run(
      () => ('key' in work ? this.drafts.keep(work.key, undefined) : this.outbox.discard(work.id)),
      {
        confirm: {
          title: 'Discard this change?',
          message: `“${label}” will be removed from this device for good.`,
          action: 'Discard',
          danger: true,
        },
      },
    );
  }
}
