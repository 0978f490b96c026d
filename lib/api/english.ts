import { combinedProgress } from '@/lib/unit-progress';
import type { EnglishUnit, SectionProgress, StepReport } from '@/shared/contracts/english';
import { api, post } from './base';

export interface ChildUnit {
  childId: string;
  unitId: string;
}

const unitPath = ({ childId, unitId }: ChildUnit) => `/children/${childId}/units/${encodeURIComponent(unitId)}`;

export const englishApi = api.injectEndpoints({
  endpoints: (build) => ({
    unit: build.query<EnglishUnit, ChildUnit>({
      query: unitPath,
      providesTags: ['Progress'],
      // A reply can set out before a step is saved and arrive after it.
      merge: (held, fresh) => ({ ...fresh, progress: combinedProgress(fresh.progress, held.progress) }),
    }),
    openUnit: build.mutation<void, ChildUnit>({
      query: (unit) => post(`${unitPath(unit)}/opening`),
      invalidatesTags: (_result, error) => (error ? [] : ['Progress']),
    }),
    reportStep: build.mutation<SectionProgress, { unit: ChildUnit; report: StepReport }>({
      query: ({ unit, report }) => post(`${unitPath(unit)}/steps`, report),
    }),
  }),
});

export const { useUnitQuery, useOpenUnitMutation } = englishApi;
