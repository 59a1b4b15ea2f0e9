import type { Parsed } from '#models/contract';
import type { peopleApi } from '#models/people.api';
import { PDF_TYPE } from '../providers/pdf/renderer';
import type { Context } from './context';
import { Download } from './handlers';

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
