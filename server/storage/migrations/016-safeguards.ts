import type { Db } from '../database';
import { addColumns } from '../schema';

/** 1.0.0 took `ab-17` and `AB-17` for two numbers. Only the office knows whether they are two students, so it is asked. */
export async function reportTwinNumbers(db: Db): Promise<void> {
  const students = await db.selectFrom('users').select(['name', 'studentNo']).orderBy('id').execute();
  const holders = new Map<string, string[]>();
  for (const { name, studentNo } of students) {
    const key = studentNo?.normalize('NFC').toLowerCase();
    if (key) holders.set(key, [...(holders.get(key) ?? []), `${name} (${studentNo})`]);
  }
  for (const [key, names] of [...holders].filter(([, all]) => all.length > 1)) {
    const { id: noticeId } = await db
      .insertInto('notices')
      .values({
        topic: 'announcements',
        title: 'Students share a number',
        body: `${names.join(' and ')} differ only in letter case. Merge them, or change a number.`,
        link: `/people?q=${encodeURIComponent(key)}`,
        createdAt: new Date().toISOString(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const office = await db.selectFrom('users').select('id as userId').where('role', '=', 'admin').execute();
    if (office.length > 0)
      await db
        .insertInto('inbox')
        .values(office.map(({ userId }) => ({ userId, noticeId })))
        .execute();
  }
}

export async function addSafeguards(db: Db): Promise<void> {
  await addColumns(db, 'sessions', { displacement: 'text?' });
  await addColumns(db, 'passwordLinks', { purpose: 'text?' });
  await addColumns(db, 'receipts', { bodyHash: 'text?' });
  await reportTwinNumbers(db);
}
