import { Component, effect, inject, input, signal, untracked } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import type { Reply } from '#models/base/contract';
import { twoStepApi } from '#models/accounts/two-step.api';
import { Api } from '../../../data/api';
import { Identity } from '../../../data/identity';
import { Session } from '../../../services/accounts/session';
import { Copyable } from '../../shared/layout/copyable';
import { Field } from '../../shared/forms/field';
import { RouteFormView } from '../../shared/forms/form';
import { Notice } from '../../shared/feedback/notice';
import { problemText } from '../../shared/feedback/problem-text';
import { PublicPage } from '../../shared/layout/public-page';
import { QrCode } from '../../shared/layout/qr-code';
import { routeForm } from '../../shared/forms/route-form';
import { RecoveryCodes } from './recovery-codes';

/** Outside the shell, since someone whose role requires two-step codes can open nothing else yet. */
@Component({
  selector: 'app-two-step-setup',
  imports: [Copyable, Field, Notice, PublicPage, QrCode, RecoveryCodes, RouteFormView, RouterLink],
  templateUrl: './two-step-setup.html',
  styles: `
    app-qr-code {
      --qr-size: 224px;
      align-self: center;
    }
  `,
})
export class TwoStepSetupPage {
  readonly next = input<string>();

  private readonly api = inject(Api);
  private readonly identity = inject(Identity);
  private readonly router = inject(Router);
  protected readonly session = inject(Session);
  protected readonly isForced = this.session.restricted();
  /** Not a query, which would fetch another key while this one is being typed into the other app. */
  protected readonly draft = signal<Reply<typeof twoStepApi.newKey> | undefined>(undefined);
  protected readonly problem = signal('');
  protected readonly recoveryCodes = signal<string[] | undefined>(undefined);

  protected readonly form = routeForm(twoStepApi.turnOn, {
    fields: { code: '', password: '' },
    input: (fields) => ({ ...fields, key: this.draft()?.key }),
    after: ({ recoveryCodes }) => {
      this.recoveryCodes.set(recoveryCodes);
      this.identity.update({ mustSetUpTwoStep: false });
    },
    askBeforeLeaving: false,
  });

  constructor() {
    void this.load();
    effect(() => {
      const isExcused = this.isForced && this.session.user() && !this.session.restricted();
      if (isExcused && !this.form.busy() && !this.recoveryCodes()) untracked(() => this.goOn());
    });
  }

  protected async load(): Promise<void> {
    this.problem.set('');
    try {
      this.draft.set(await this.api.call(twoStepApi.newKey, {}));
    } catch (error) {
      this.problem.set(problemText(error));
    }
  }

  protected goOn(): void {
    void this.router.navigateByUrl(this.next() ?? (this.isForced ? '/home' : '/security'), { replaceUrl: true });
  }

  protected inGroups(key: string): string {
    return key.replace(/.{4}(?!$)/g, '$& ');
  }
}
