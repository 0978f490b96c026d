import { accountRoutes } from './account/routes';
import { activityRoutes } from './activity/routes';
import { authRoutes } from './auth/routes';
import { billingRoutes } from './billing/routes';
import { childRoutes } from './children/routes';
import { courseRoutes } from './courses/routes';
import { dashboardRoutes } from './dashboard/routes';
import { englishRoutes } from './english/routes';
import type { Route } from './http/route';
import { mistakeRoutes } from './mistakes/routes';
import { paperRoutes } from './papers/routes';
import { quizRoutes } from './quiz/routes';
import { speechRoutes } from './speech/routes';
import { statusRoutes } from './status/routes';
import { tutorRoutes } from './tutor/routes';

/** The whole API. Its reference and the tests of access and bad input all walk this table. */
export const routes: Route[] = [
  // Express matches routes in order, and these receive the most requests.
  ...tutorRoutes,
  ...statusRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...billingRoutes,
  ...childRoutes,
  ...activityRoutes,
  ...dashboardRoutes,
  ...courseRoutes,
  ...quizRoutes,
  ...mistakeRoutes,
  ...speechRoutes,
  ...englishRoutes,
  ...paperRoutes,
];
