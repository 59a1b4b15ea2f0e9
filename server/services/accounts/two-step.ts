import { conflict, invalid, type Refusal } from '#models/base/refusal';
import { ROLE_LABELS, ROLES, type Role } from '#models/access/roles';
import type { twoStepApi } from '#models/accounts/two-step.api';
import { findAccount } from '../../data/accounts/credentials';
import { lockName } from '../../data/query/locks';
import {
  countTwoStepUse,
  deleteTwoStep,
  findTwoStep,
  requiredRoles,
  saveRequiredRoles,
  saveTwoStep,
} from '../../data/accounts/two-step';
import { newTotpKey, stepOfCode } from '../../providers/accounts/totp';
import { audit } from '../engine/audit';
import { changeCredentials, confirmIdentity } from './confirmation';
import type { Handlers } from '../engine/handlers';
import { issueRecoveryCodes } from './second-step';
import { endSignInsOf } from './sign-ins';
import { tell } from '../engine/transaction';
import { deletePasskeysOf } from '../../data/accounts/passkeys';
import { lockKeptPerson } from '../people/keepers';
import { tellOfCredentials } from './credential-notices';

const notOn = (): Refusal => conflict('two_step_off', 'Two-step codes are not turned on.');

export const twoStepHandlers: Handlers<typeof twoStepApi> = {
  async newKey({ db, user, institution }) {
    const hasPassword = Boolean((await findAccount(db, 'id', user.id))?.passwordHash);
    return { ...newTotpKey(institution.name, user.email), hasPassword };
  },

  turnOn: {
    async staged(context, { key, code, password }) {
      const lastStep = stepOfCode(key, code, context.now);
      if (lastStep === undefined)
        throw invalid({
          code: "That code is not right. Enter the newest, and check that your phone's clock is right.",
        });
      await confirmIdentity(context, password);
      return changeCredentials(context, async (tx) => {
        const userId = tx.user.id;
        const summary = (await findTwoStep(tx.db, userId))
          ? 'Moved two-step codes to a new app'
          : 'Turned two-step codes on';
        await saveTwoStep(tx.db, { userId, key, lastStep, since: tx.now });
        await endSignInsOf(tx, userId, tx.signInId);
        await audit(tx, { action: 'two-step.on', personId: userId, summary });
        await tellOfCredentials(tx, userId, 'Two-step codes were set up for your account');
        return { recoveryCodes: await issueRecoveryCodes(tx, userId) };
      });
    },
  },

  turnOff: {
    async staged(context, { password }) {
      await confirmIdentity(context, password);
      return changeCredentials(context, async (tx) => {
        if ((await requiredRoles(tx.db)).includes(tx.user.role))
          throw conflict('two_step_required', `${tx.institution.name} requires two-step codes for your role.`);
        if (!(await deleteTwoStep(tx.db, tx.user.id))) return {};
        await audit(tx, { action: 'two-step.off', personId: tx.user.id, summary: 'Turned two-step codes off' });
        await tellOfCredentials(tx, tx.user.id, 'Your two-step codes were turned off');
        return {};
      });
    },
  },

  renewRecoveryCodes: {
    async staged(context, { password }) {
      await confirmIdentity(context, password);
      return changeCredentials(context, async (tx) => {
        if (!(await findTwoStep(tx.db, tx.user.id))) throw notOn();
        await audit(tx, { action: 'two-step.renew', personId: tx.user.id, summary: 'Made new recovery codes' });
        await tellOfCredentials(tx, tx.user.id, 'Your recovery codes were replaced');
        return { recoveryCodes: await issueRecoveryCodes(tx, tx.user.id) };
      });
    },
  },

  async reset(tx, { id }) {
    const { name } = await lockKeptPerson(tx, id);
    if (id === tx.user.id) throw conflict('own_account', 'Change your own two-step codes under Security.');
    if (!(await deleteTwoStep(tx.db, id))) throw notOn();
    // The lost phone may still be signed in, or hold a passkey.
    await deletePasskeysOf(tx.db, id);
    await endSignInsOf(tx, id);
    await tellOfCredentials(tx, id, 'Your two-step codes were turned off');
    await audit(tx, { action: 'two-step.reset', personId: id, summary: `Reset the two-step codes of ${name}` });
    return {};
  },

  async policy({ db }) {
    const required = await requiredRoles(db);
    const counts = await countTwoStepUse(db);
    const countsFor = (role: string): object | undefined => counts.find((count) => count.role === role);
    return {
      roles: ROLES.map((role) => ({
        role,
        people: 0,
        using: 0,
        ...countsFor(role),
        required: required.includes(role),
      })),
    };
  },

  async setPolicy(tx, input) {
    await lockName(tx.db, 'two-step roles');
    const before = await requiredRoles(tx.db);
    const opened = input.opened?.roles ?? before;
    const isEdited = (role: Role): boolean => input.roles.includes(role) !== opened.includes(role);
    const roles = ROLES.filter((role) => (isEdited(role) ? input.roles : before).includes(role));
    if (roles.includes('admin') && !(await findTwoStep(tx.db, tx.user.id)))
      throw invalid({ roles: 'Turn on your own two-step codes first, under Security.' });
    await saveRequiredRoles(tx.db, roles);
    await audit(tx, {
      action: 'two-step.policy',
      summary: `Required two-step codes for: ${roles.map((role) => ROLE_LABELS[role]).join(', ') || 'nobody'}`,
      details: { from: before, to: roles },
    });
    tell(tx, { roles: ROLES.filter((role) => roles.includes(role) !== before.includes(role)) });
    return { roles };
  },
};
