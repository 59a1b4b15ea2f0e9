import { invalid } from '#models/base/refusal';
import type { feeRulesApi } from '#models/fees/setup.api';
import { lateFeeSetting, setLateFee } from '../../../data/fees/fee-settings';
import { audit } from '../../engine/audit';
import type { Handlers } from '../../engine/handlers';
import { importOpening } from './opening-balances';

export const feeRulesHandlers: Handlers<typeof feeRulesApi> = {
  lateFee: async ({ db }) => ({ rule: await lateFeeSetting(db) }),

  async setLateFee(tx, { rule }) {
    if (rule && !rule.amount === !rule.percent)
      throw invalid({ 'rule.amount': 'Give either an amount or a percentage.' });
    const from = await lateFeeSetting(tx.db);
    // Fewer days of grace must not reach back either.
    const since = from && rule && rule.graceDays >= from.graceDays ? from.since : tx.today;
    await setLateFee(tx.db, rule && { ...rule, since });
    const summary = rule ? 'Set the late fee' : 'Turned late fees off';
    await audit(tx, { action: 'fees.late-fee', summary, details: { from, to: rule } });
    return { rule };
  },

  importOpening,
};
