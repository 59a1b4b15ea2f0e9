import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { conflict, found } from '#models/base/refusal';
import type { printsApi } from '#models/exams/seating/halls.api';
import { PRINT_LABELS, type PrintKind } from '#models/exams/seating/seating';
import { findExam } from '../../../data/exams/exams';
import { hallsOf } from '../../../data/exams/seating/halls';
import {
  findPrint,
  forgetPrints,
  insertPrints,
  printsOf,
  updatePrint,
  type PrintRow,
} from '../../../data/exams/seating/prints';
import { filesById, insertFile } from '../../../data/files/files';
import { wholeList } from '../../../data/query/paging';
import type { PdfDocument } from '../../../providers/pdf/document';
import { PDF_TYPE } from '../../../providers/pdf/renderer';
import type { SystemContext } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { enqueue, type Job, type JobContext } from '../../engine/jobs';
import { tell, transact } from '../../engine/transaction';
import { fileStoreOf } from '../../files/files';
import { lockUnpublishedExam } from '../exams';
import { doorList, signatureSheet } from './hall-sheets';
import { hallReader } from './halls';
import { ticketHolderIds } from '../../../data/exams/seating/seats';
import { hallTicketPage } from '../hall-ticket';

/** Gives a way to make each document of a batch, in order. One may turn out to have nothing to print. */
type Batch = (context: SystemContext, examId: string) => Promise<(() => Promise<PdfDocument | undefined>)[]>;

const ofHalls =
  (sheet: typeof doorList): Batch =>
  async (context, examId) => {
    const read = await hallReader(context, examId);
    return (await hallsOf(context.db, examId)).map((hall) => async () => sheet(context, await read(hall)));
  };

const tickets: Batch = async (context, examId) =>
  (await ticketHolderIds(context.db, examId)).map((id) => () => hallTicketPage(context, examId, id));

/** A file holds about a thousand pages at most, which a printer and a phone can both take. */
const BATCHES: Record<PrintKind, { documents: Batch; inAFile: number }> = {
  'door-lists': { documents: ofHalls(doorList), inAFile: 200 },
  'signature-sheets': { documents: ofHalls(signatureSheet), inAFile: 100 },
  tickets: { documents: tickets, inAFile: 1000 },
};

const REPORT_EVERY_MS = 500;

/** False once the batch has been replaced, or a seat has changed. */
function report(context: SystemContext, id: string, change: Partial<PrintRow>): Promise<boolean> {
  return transact(context, (tx) => {
    tell(tx, 'overseers', ['prints']);
    return updatePrint(tx.db, id, change);
  });
}

async function* documentsOf(context: JobContext, print: PrintRow): AsyncGenerator<PdfDocument> {
  const all = await BATCHES[print.kind].documents(context, print.examId);
  let reportedAt = performance.now();
  for (const [done, make] of all.slice(print.skipped, print.skipped + print.total).entries()) {
    context.stopping.throwIfAborted();
    if (performance.now() - reportedAt > REPORT_EVERY_MS) {
      if (!(await report(context, print.id, { done }))) return;
      reportedAt = performance.now();
    }
    const document = await make();
    if (document) yield document;
  }
}

async function makeFile(context: JobContext, print: PrintRow, uploadedBy: string): Promise<void> {
  const { id, kind, skipped, total } = print;
  const bytes = await context.runtime.pdf.renderAll(documentsOf(context, print));
  const exam = await findExam(context.db, print.examId);
  if (!exam || !(await findPrint(context.db, id))) return;
  const storageKey = randomUUID();
  await fileStoreOf(context.runtime).put(storageKey, Readable.from([bytes]));
  const name = `${PRINT_LABELS[kind]} ${skipped + 1}-${skipped + total}.pdf`;
  const file = { name, mimeType: PDF_TYPE, sizeBytes: bytes.length, storageKey, uploadedBy, createdAt: context.now };
  await report(context, id, { done: total, fileId: (await transact(context, (tx) => insertFile(tx.db, file))).id });
}

export const printJob: Job<{ id: string; userId: string }> = {
  kind: 'exam-print',
  lanes: 1,
  retryAfter: () => undefined,
  async run(context, { id, userId }) {
    const print = await findPrint(context.db, id);
    if (!print || print.fileId) return;
    try {
      await makeFile(context, print, userId);
    } catch (error) {
      if (!context.stopping.aborted) await report(context, id, { failed: true });
      throw error;
    }
  },
};

export const printsHandlers: Handlers<typeof printsApi> = {
  async list({ db }, { id }) {
    found(await findExam(db, id), 'exam');
    const prints = await printsOf(db, id);
    const files = await filesById(
      db,
      prints.map(({ fileId }) => fileId),
    );
    return wholeList(prints.map((print) => ({ ...print, file: files.get(print.fileId) ?? null })));
  },

  async start(tx, { id: examId, kind }) {
    const exam = await lockUnpublishedExam(tx, examId);
    const { documents, inAFile } = BATCHES[kind];
    const total = (await documents(tx, examId)).length;
    if (total === 0 || exam.status === 'draft')
      throw conflict('nothing_to_print', 'There is nothing to print yet. Schedule and seat the exam first.');
    await forgetPrints(tx.db, [examId], kind);
    const parts = Array.from({ length: Math.ceil(total / inAFile) }, (_, index) => index * inAFile).map((skipped) => ({
      examId,
      kind,
      skipped,
      total: Math.min(inAFile, total - skipped),
      done: 0,
      failed: false,
    }));
    await enqueue(
      tx,
      printJob,
      (await insertPrints(tx.db, parts)).map((id) => ({ id, userId: tx.user.id })),
    );
    return { total };
  },
};
