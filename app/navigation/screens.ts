import type { ComponentType } from 'react';
import { CatalogueScreen } from '@/app/catalogue/catalogue-screen';
import { AddChildScreen } from '@/app/children/add-child-screen';
import { ChildPickerScreen } from '@/app/children/child-picker-screen';
import { EditChildScreen } from '@/app/children/edit-child-screen';
import { HomeTabs } from '@/app/home/home-tabs';
import { LessonScreen, PracticeScreen } from '@/app/lesson/lesson-screen';
import { MapScreen } from '@/app/map/map-screen';
import { MistakeBookScreen } from '@/app/mistakes/mistake-book-screen';
import { PaperCheckScreen } from '@/app/papers/paper-check-screen';
import { ParentScreen } from '@/app/parent/parent-screen';
import { TranscriptScreen } from '@/app/parent/transcript-screen';
import { PrivacyScreen } from '@/app/privacy/privacy-screen';
import { QuizScreen } from '@/app/quiz/quiz-screen';
import { LimitsScreen } from '@/app/settings/limits-screen';
import { SettingsScreen } from '@/app/settings/settings-screen';
import { ReportScreen } from '@/app/report/report-screen';
import { SignInScreen } from '@/app/sign-in/sign-in-screen';
import { SubscriptionScreen } from '@/app/subscription/subscription-screen';
import type { Routes, ScreenProps } from './routes';

/** "family" needs a sign-in, "child" a chosen child as well, and "parent" the parent gate. */
export type Access = 'signedOut' | 'anyone' | 'family' | 'child' | 'parent';

type Screens = {
  [Name in keyof Routes]: { path: string; access: Access; component: ComponentType<ScreenProps<Name>> };
};

/** The app opens on the first screen that may be shown. */
export const SCREENS: Screens = {
  SignIn: { path: 'sign-in', access: 'signedOut', component: SignInScreen },
  Home: { path: 'home', access: 'child', component: HomeTabs },
  ChildPicker: { path: 'children', access: 'family', component: ChildPickerScreen },
  AddChild: { path: 'parent/new-child', access: 'parent', component: AddChildScreen },
  EditChild: { path: 'parent/children/:childId', access: 'parent', component: EditChildScreen },
  Parent: { path: 'parent', access: 'parent', component: ParentScreen },
  Transcript: { path: 'parent/conversations/:sessionId', access: 'parent', component: TranscriptScreen },
  Settings: { path: 'parent/settings', access: 'parent', component: SettingsScreen },
  Limits: { path: 'parent/limits', access: 'parent', component: LimitsScreen },
  Privacy: { path: 'privacy', access: 'anyone', component: PrivacyScreen },
  Subscription: { path: 'subscription', access: 'family', component: SubscriptionScreen },
  Catalogue: { path: 'catalogue/:kind', access: 'child', component: CatalogueScreen },
  MistakeBook: { path: 'mistakes/:subject', access: 'child', component: MistakeBookScreen },
  CourseMap: { path: 'courses/:courseId', access: 'child', component: MapScreen },
  Lesson: { path: 'lessons/:lessonId', access: 'child', component: LessonScreen },
  Practice: { path: 'practice/:sessionId', access: 'child', component: PracticeScreen },
  Quiz: { path: 'lessons/:lessonId/quiz', access: 'child', component: QuizScreen },
  PaperCheck: { path: 'papers', access: 'child', component: PaperCheckScreen },
  Report: { path: 'papers/:paperId', access: 'family', component: ReportScreen },
};
