import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { englishApi, type ChildUnit } from '@/lib/api/english';
import { isPermanentError } from '@/lib/api/errors';
import { combinedProgress } from '@/lib/unit-progress';
import type { StepReport } from '@/shared/contracts/english';
import type { Outcome } from '@/shared/enums';
import type { AppThunk } from './index';
import { accountDeleted } from './quizzes';
import { childRemoved } from './session';
import { createSingleFlight } from './single-flight';

interface UnsentStep {
  accountId: string | null;
  unit: ChildUnit;
  report: StepReport;
  /** The phone's own marking, which shows until the server's arrives. */
  outcome: Outcome;
}

const initialState: { unsent: UnsentStep[] } = { unsent: [] };

/** The finished steps of English units, oldest first, until the server has them. */
export const unitSteps = createSlice({
  name: 'unitSteps',
  initialState,
  reducers: {
    stepFinished: ({ unsent }, { payload }: PayloadAction<UnsentStep>) => void unsent.push(payload),
    stepSent: ({ unsent }, { payload }: PayloadAction<UnsentStep>) => ({
      unsent: unsent.filter((step) => JSON.stringify(step) !== JSON.stringify(payload)),
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(childRemoved, ({ unsent }, { payload }) => ({
        unsent: unsent.filter(({ unit }) => unit.childId !== payload),
      }))
      .addCase(accountDeleted, ({ unsent }, { payload }) => ({
        unsent: unsent.filter(({ accountId }) => accountId !== payload),
      })),
});

export const { stepFinished } = unitSteps.actions;

const sendAll = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const findNext = () =>
    getState().unitSteps.unsent.find(({ accountId }) => accountId === getState().session.accountId);
  for (let step = findNext(); step; step = findNext()) {
    const { data, error } = await dispatch(englishApi.endpoints.reportStep.initiate(step, { track: false }));
    if (error && !isPermanentError(error)) return;
    const saved = { [step.report.section]: data };
    dispatch(
      englishApi.util.updateQueryData('unit', step.unit, (unit) => {
        unit.progress = combinedProgress(saved, unit.progress);
      }),
    );
    dispatch(unitSteps.actions.stepSent(step));
  }
};

export const sendSteps = createSingleFlight(sendAll);
