import { z } from 'zod';
import { issueActivationCodes } from '@/server/billing/activation-codes';
import type { Store } from '@/server/services';
import { reportedReplies } from '@/server/tutor/reports';
import { PlanId } from '@/shared/contracts/billing';

const MAX_CODES = 1000;
const REPORTS_SHOWN = 50;

/** Gives the lines to print. */
type Task = (store: Store) => Promise<string[]>;

/** A command's schema reads its arguments into the task to run. */
const COMMANDS: Record<string, { usage: string; task: z.ZodType<Task> }> = {
  'issue-codes': {
    usage: `${PlanId.options.join('|')} [COUNT, up to ${MAX_CODES}]`,
    task: z.tuple([PlanId, z.coerce.number().int().min(1).max(MAX_CODES).optional()]).transform<Task>(
      ([planId, count = 1]) =>
        (store) =>
          issueActivationCodes(store, planId, count),
    ),
  },
  'reported-replies': {
    usage: '[COUNT]',
    task: z.tuple([z.coerce.number().int().min(1).optional()]).transform<Task>(
      ([count = REPORTS_SHOWN]) =>
        async ({ db }) =>
          (await reportedReplies(db, count)).map((report) => JSON.stringify(report)),
    ),
  },
};

export function readCommand([name = '', ...words]: string[]): Task {
  const task = new Map(Object.entries(COMMANDS)).get(name)?.task.safeParse(words).data;
  if (task) return task;
  const usages = Object.entries(COMMANDS).map(([each, { usage }]) => `npm run -s operator -- ${each} ${usage}`);
  throw new Error(['Usage:', ...usages].join('\n  '));
}
