import { inject, Injectable } from '@angular/core';
import { authApi } from '#models/accounts/auth.api';
import type { Input } from '#models/base/contract';
import { Refusal } from '#models/base/refusal';
import { Api } from '../../data/api';
import { Offline } from '../../data/offline';
import { Session } from './session';

const IN_DOUBT =
  'No answer came, so the password may have been changed. Try again. If you are asked to sign in, try the new password first.';

@Injectable({ providedIn: 'root' })
export class PasswordChange {
  private readonly api = inject(Api);
  private readonly session = inject(Session);

  /** A change whose reply was lost has ended this sign-in, so whether it was made is found by signing in with it. */
  async send(input: Input<typeof authApi.changePassword>): Promise<void> {
    const email = this.session.user()?.email ?? '';
    try {
      await this.session.enter((delivery) => this.api.call(authApi.changePassword, { ...input, ...delivery }));
    } catch (error) {
      if (!(error instanceof Offline) && !(error instanceof Refusal && error.status === 401)) throw error;
      await this.session.signIn({ email, password: input.newPassword }).catch((second: unknown) => {
        if (second instanceof Refusal && second.code === 'wrong_credentials') throw error;
        throw new Refusal(409, 'in_doubt', IN_DOUBT);
      });
    }
  }
}
