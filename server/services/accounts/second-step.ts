import { invalid, Refusal } from '#models/base/refusal';
import {
  deleteRecoveryCode,
  findTwoStep,
  recoveryCodeHashes,
  replaceRecoveryCodes,
  saveTwoStep,
  type TwoStep,
} from '../../data/accounts/two-step';
import { readableSecret } from '../../providers/accounts/passwords';
import { digest } from '../../providers/accounts/tokens';
import { stepOfCode } from '../../providers/accounts/totp';
import { audit } from '../engine/audit';
import type { SystemContext, SystemTx } from '../engine/context';
import { throttled } from '../engine/throttle';

const RECOVERY_CODES = 10;
/** 118 bits, which is enough for a fast hash. */
const RECOVERY_CODE_GROUPS = 6;

type Match = { step: number } | { codeHash: string };

const codeRequired = (): Refusal => new Refusal(401, 'code_required', 'Enter the code from your authenticator app.');
const wrongCode = (): Refusal =>
  invalid({ code: 'That code is not right, or has been used. Each code works once.' }, 'wrong_code');

const hashOf = (userId: string, code: string): string => digest(`${userId} ${code.replaceAll('-', '')}`);

export async function issueRecoveryCodes({ db }: SystemTx, userId: string): Promise<string[]> {
  const codes = Array.from({ length: RECOVERY_CODES }, () => readableSecret(RECOVERY_CODE_GROUPS));
  await replaceRecoveryCodes(
    db,
    userId,
    codes.map((code) => hashOf(userId, code)),
  );
  return codes;
}

async function matchCode({ db, now }: SystemContext, twoStep: TwoStep, code: string): Promise<Match | undefined> {
  const step = stepOfCode(twoStep.key, code, now);
  if (step !== undefined) return step > twoStep.lastStep ? { step } : undefined;
  const codeHash = hashOf(twoStep.userId, code);
  return (await recoveryCodeHashes(db, twoStep.userId)).includes(codeHash) ? { codeHash } : undefined;
}

/** Counts a wrong guess, so it runs before the transaction. Every way of signing in shares the one count. */
export async function checkSecondStep(context: SystemContext, userId: string, code: string | undefined): Promise<void> {
  const twoStep = code === undefined ? undefined : await findTwoStep(context.db, userId);
  if (!twoStep || code === undefined) return;
  if (!(await throttled(context, `two-step ${userId}`, () => matchCode(context, twoStep, code)))) throw wrongCode();
}

/** Demands the code and uses it up. The caller has called `lockCredentials`, so a code lets only one request in. */
export async function spendSecondStep(tx: SystemTx, userId: string, code: string | undefined): Promise<void> {
  const twoStep = await findTwoStep(tx.db, userId);
  if (!twoStep) return;
  if (code === undefined) throw codeRequired();
  const match = await matchCode(tx, twoStep, code);
  if (!match) throw wrongCode();
  if ('step' in match) return saveTwoStep(tx.db, { ...twoStep, lastStep: match.step });
  await deleteRecoveryCode(tx.db, userId, match.codeHash);
  await audit(tx, { action: 'two-step.recover', personId: userId, summary: 'Signed in with a recovery code' });
}
