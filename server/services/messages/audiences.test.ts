import { expect, test } from 'vitest';
import { filesApi } from '#models/files/files.api';
import { announcementsApi } from '#models/messages/announcements.api';
import { groupsApi } from '#models/people/groups.api';
import { useCampus } from '../../campus.testing';
import { upload } from '../stage/actor';

const campus = useCampus();

test.each(['cohort', 'department'] as const)('an announcement and its file reach one %s alone', async (type) => {
  const { id } = await campus.admin.call(groupsApi.create, { kind: `${type}s`, name: 'Botany' });
  const [member, outsider] = [await campus.person('student', { [`${type}Id`]: id }), await campus.person('student')];
  const clerk = await campus.clerk();
  const fileId = await upload(clerk, 'map.txt', 'North gate');
  const post = { title: 'Field trip', body: 'Bring boots.', audience: { type, value: id }, fileId };
  expect(await clerk.call(announcementsApi.countRecipients, post.audience)).toEqual({ count: 1 });
  const posted = await clerk.call(announcementsApi.create, post);

  expect((await member.call(announcementsApi.list, {})).items).toMatchObject([
    { audienceName: 'Botany', attachment: { name: 'map.txt' } },
  ]);
  expect(await campus.noticesOf(member)).toEqual(['Field trip']);
  expect(String((await member.send(filesApi.download, { id: fileId })).bytes)).toBe('North gate');
  expect((await outsider.call(announcementsApi.list, {})).items).toEqual([]);
  expect((await outsider.send(filesApi.download, { id: fileId })).status).toBe(404);
  const lecturer = await campus.person('faculty');
  expect((await lecturer.send(announcementsApi.create, { ...post, fileId: null })).status).toBe(403);

  await clerk.call(announcementsApi.withdraw, { id: posted.id });
  expect((await member.send(filesApi.download, { id: fileId })).status).toBe(404);
});
