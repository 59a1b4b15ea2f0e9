import type { Parsed } from '#models/base/contract';
import { idsOf } from '#models/base/ids';
import type { peopleApi } from '#models/people/people.api';
import { invalid } from '#models/base/refusal';
import { keepsAccountsOf } from '#models/access/who';
import { ROLES } from '#models/access/roles';
import { type Access, listUninvited } from '../../data/people/users';
import { PDF_TYPE } from '../../providers/pdf/renderer';
import { createPasswordLinks, mailPasswordLink } from './password-links';
import { audit } from '../engine/audit';
import type { Context } from '../engine/context';
import { Download, type Handler } from '../engine/handlers';
import { enqueue } from '../engine/jobs';

export function accessOf({ runtime, now, user }: Context): Access {
  return { issuer: runtime.settings.signOn?.issuer, now, kept: ROLES.filter((role) => keepsAccountsOf(user, role)) };
}

export const invite: Handler<typeof peopleApi.invite> = async (tx, input) => {
  const { by } = input;
  if (by === 'mail' && !tx.runtime.settings.mail)
    throw invalid({ by: 'Mail is not set up on this server. Print the invitations instead.' });
  const people = await listUninvited(tx.db, input, accessOf(tx));
  await audit(
    tx,
    people.map(({ id, name }) => ({
      action: 'user.invite' as const,
      recordId: id,
      personId: id,
      summary: by === 'mail' ? `Invited ${name} by mail` : `Made an invitation link for ${name}`,
    })),
  );
  if (by === 'mail') {
    const payloads = people.map(({ email }) => ({ email, purpose: 'invitation' as const }));
    await enqueue(tx, mailPasswordLink, payloads, { onceKey: ({ email }) => email });
    return { invited: people.length, links: [] };
  }
  const links = await createPasswordLinks(tx, idsOf(people), 'invitation');
  return { invited: people.length, links: people.map((person, index) => ({ ...person, link: links[index] })) };
};

/** The server keeps only a hash of each link, so the app hands back the slips that it was given. */
export async function slipsPdf(
  { runtime, institution }: Context,
  { slips }: Parsed<typeof peopleApi.slips>,
): Promise<Download> {
  const blocks = slips.map(({ name, email, studentNo, link }) => ({
    kind: 'qr' as const,
    value: link,
    heading: name,
    caption: `${[studentNo, email].filter(Boolean).join(', ')}\nScan this to choose your password. It works once.\n${link}`,
  }));
  const pdf = await runtime.pdf.render({ institution, title: 'Invitations', blocks });
  return new Download('Invitations.pdf', PDF_TYPE, pdf);
}
