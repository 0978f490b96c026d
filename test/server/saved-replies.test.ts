import { configureStore } from '@reduxjs/toolkit';
import { expect, test, vi } from 'vitest';
import { api } from '@/lib/api/base';
import '@/lib/api/children';
import { connection } from '@/lib/api/connection';
import '@/lib/api/courses';
import { cacheReducer, recordDeleted } from '@/lib/store/cache-reducer';
import { newFamily } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';

vi.mock('expo-localization', () => ({}));
vi.mock('@/lib/app-services', () => ({ appServices: () => ({ apiAddress: server.url }) }));

const server = serverForTests();

/** A phone that has shown a child's Home, and left it. */
async function phoneWithHome() {
  const { parent, child } = await newFamily(server);
  connection.token = parent.token;
  const { dispatch, getState } = configureStore({
    reducer: { api: cacheReducer },
    middleware: (usual) => usual().concat(api.middleware),
  });
  const fetch = (name, argument?) =>
    dispatch(api.endpoints[name].initiate(argument, { subscribe: false, forceRefetch: true }));
  await fetch('children');
  await fetch('home', child.id);
  return {
    dispatch,
    fetch,
    childId: child.id,
    deleteElsewhere: () => parent.delete(`/children/${child.id}`).expect(204),
    savedHome: () => api.endpoints.home.select(child.id)(getState()).data,
  };
}

test('a reply that has gone out of date stays, to be shown offline', async () => {
  const { dispatch, savedHome } = await phoneWithHome();
  dispatch(api.util.invalidateTags(['Progress']));
  expect(savedHome()).toMatchObject({ stars: 0 });
});

test.each([
  ['the list of children lacks it', ({ fetch }) => fetch('children')],
  ['the server no longer finds it', ({ fetch, childId }) => fetch('home', childId)],
  ['this phone deleted it', ({ dispatch, childId }) => dispatch(recordDeleted(childId))],
])('a deleted record leaves the phone once %s', async (_how, learn) => {
  const phone = await phoneWithHome();
  await phone.deleteElsewhere();
  await learn(phone);
  await expect.poll(phone.savedHome).toBeUndefined();
});
