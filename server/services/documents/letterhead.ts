import { invalid } from '#models/base/refusal';
import type { letterheadApi } from '#models/documents/letterhead.api';
import { readLetterhead, saveLetterhead } from '../../data/documents/letterhead';
import { audit, changedFields } from '../engine/audit';
import type { Context } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { commit } from '../engine/transaction';

/** A crest that cannot be drawn would stop every document. */
async function checkCrest({ runtime, institution }: Context, crest: string): Promise<void> {
  const letterhead = { address: '', crest: Buffer.from(crest, 'base64') };
  await runtime.pdf.render({ institution, letterhead, title: '', blocks: [] }).catch(() => {
    throw invalid({ crest: 'This picture is damaged. Choose another.' });
  });
}

export const letterheadHandlers: Handlers<typeof letterheadApi> = {
  read: ({ db }) => readLetterhead(db),
  update: {
    async staged(context, letterhead) {
      if (letterhead.crest) await checkCrest(context, letterhead.crest);
      return commit(context, async (tx) => {
        const before = await readLetterhead(tx.db);
        const { crest, ...texts } = letterhead;
        await saveLetterhead(tx.db, letterhead);
        const summary = crest === before.crest ? 'Edited the letterhead' : 'Edited the letterhead and its crest';
        await audit(tx, { action: 'institution.letterhead', summary, details: changedFields(before, texts) });
        return letterhead;
      });
    },
  },
};
