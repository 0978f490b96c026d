import { afterAll, beforeAll, expect, test } from 'vitest';
import { childFolder } from '@/server/adapters/file-store';
import { outcome } from '@/test/support/client';
import { newChild, newFamily } from '@/test/support/families';
import { startS3Server } from '@/test/support/s3';
import { startTestServer } from '@/test/support/server';

let s3;
let server;
beforeAll(async () => {
  s3 = await startS3Server();
  server = await startTestServer({ environment: s3.settings });
});
afterAll(() => Promise.all([server?.close(), s3?.close()]));

const photoOf = (child) => `${childFolder(child.id)}/papers/1.jpg`;

test("a bucket keeps each child's files until that child is deleted, and its outage deletes no one", async () => {
  const { files } = server.services;
  const { parent, child } = await newFamily(server);
  const sibling = await newChild(parent);
  for (const each of [child, sibling]) await files.put(photoOf(each), Buffer.from(each.id));

  expect(outcome(await parent.delete(`/children/${child.id}`))).toBe('204');
  expect(await files.exists(photoOf(child))).toBe(false);
  expect(Buffer.from(await files.getBytes(photoOf(sibling))).toString()).toBe(sibling.id);

  await s3.close();
  expect(outcome(await parent.delete(`/children/${sibling.id}`))).toBe('503 unavailable');
  expect((await parent.get('/children')).body).toEqual([sibling]);
});
