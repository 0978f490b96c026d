import { preferencesChanged } from '@/lib/store/preferences';
import { childChosen, childRemoved } from '@/lib/store/session';
import type { ChildChanges, ChildProfile, NewChild } from '@/shared/contracts/children';
import type { EditionSummary } from '@/shared/contracts/courses';
import type { Language } from '@/shared/language';
import { api, patch, post, remove } from './base';

export const childrenApi = api.injectEndpoints({
  endpoints: (build) => ({
    children: build.query<ChildProfile[], void>({
      query: () => '/children',
      providesTags: ['Children'],
      // Every phone follows what a parent did on another: a change of language, or deleting a child.
      async onQueryStarted(_none, { dispatch, queryFulfilled, getCacheEntry }) {
        const known = getCacheEntry().data ?? [];
        const children = (await queryFulfilled.catch(() => null))?.data;
        if (!children) return;
        if (children[0]) dispatch(preferencesChanged({ language: children[0].language }));
        for (const { id } of known) if (!children.some((child) => child.id === id)) dispatch(childRemoved(id));
      },
    }),
    editions: build.query<EditionSummary[], Language>({
      query: (language) => ({ url: '/editions', params: { language } }),
    }),
  }),
});

const editList = (edit: (children: ChildProfile[]) => ChildProfile[]) =>
  childrenApi.util.updateQueryData('children', undefined, edit);

const mutations = api.injectEndpoints({
  endpoints: (build) => ({
    addChild: build.mutation<ChildProfile, NewChild>({
      query: (child) => post('/children', child),
      // Home opens at once, and needs the child in the list.
      async onQueryStarted(_child, { dispatch, queryFulfilled }) {
        const added = await queryFulfilled.catch(() => null);
        if (!added) return;
        dispatch(childChosen(added.data.id));
        dispatch(editList((children) => [...children.filter(({ id }) => id !== added.data.id), added.data]));
      },
      invalidatesTags: ['Children'],
    }),
    changeChild: build.mutation<ChildProfile, ChildChanges & { id: string }>({
      query: ({ id, ...changes }) => patch(`/children/${id}`, changes),
      invalidatesTags: ['Children', 'Progress'],
    }),
    moveUp: build.mutation<ChildProfile, ChildProfile>({
      query: ({ id, grade, term }) => post(`/children/${id}/next-term`, { grade, term }),
      invalidatesTags: ['Children', 'Progress'],
    }),
    deleteChild: build.mutation<void, string>({
      query: (childId) => remove(`/children/${childId}`),
      async onQueryStarted(childId, { dispatch, queryFulfilled }) {
        if (!(await queryFulfilled.catch(() => null))) return;
        dispatch(editList((children) => children.filter(({ id }) => id !== childId)));
        dispatch(childRemoved(childId));
      },
      invalidatesTags: ['Children'],
    }),
  }),
});

export const { useChildrenQuery, useEditionsQuery } = childrenApi;
export const { useAddChildMutation, useChangeChildMutation, useMoveUpMutation, useDeleteChildMutation } = mutations;

export const selectChildren = childrenApi.endpoints.children.select();
