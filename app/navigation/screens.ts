import type { ComponentType } from 'react';
import { AddChildScreen } from '@/app/children/add-child-screen';
import { ChildPickerScreen } from '@/app/children/child-picker-screen';
import { HomeTabs } from '@/app/home/home-tabs';
import { SignInScreen } from '@/app/sign-in/sign-in-screen';
import { later } from './later';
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
  EditChild: {
    path: 'parent/children/:childId',
    access: 'parent',
    component: later((screens) => screens.EditChildScreen),
  },
  Parent: { path: 'parent', access: 'parent', component: later((screens) => screens.ParentScreen) },
  Transcript: {
    path: 'parent/conversations/:sessionId',
    access: 'parent',
    component: later((screens) => screens.TranscriptScreen),
  },
  Settings: { path: 'parent/settings', access: 'parent', component: later((screens) => screens.SettingsScreen) },
  Limits: { path: 'parent/limits', access: 'parent', component: later((screens) => screens.LimitsScreen) },
  Privacy: { path: 'privacy', access: 'anyone', component: later((screens) => screens.PrivacyScreen) },
  Subscription: { path: 'subscription', access: 'family', component: later((screens) => screens.SubscriptionScreen) },
  Catalogue: { path: 'catalogue/:kind', access: 'child', component: later((screens) => screens.CatalogueScreen) },
  MistakeBook: { path: 'mistakes/:subject', access: 'child', component: later((screens) => screens.MistakeBookScreen) },
  CourseMap: { path: 'courses/:courseId', access: 'child', component: later((screens) => screens.MapScreen) },
  Lesson: { path: 'lessons/:lessonId', access: 'child', component: later((screens) => screens.LessonScreen) },
  Practice: { path: 'practice/:sessionId', access: 'child', component: later((screens) => screens.PracticeScreen) },
  EnglishUnit: { path: 'english/:lessonId', access: 'child', component: later((screens) => screens.EnglishUnitScreen) },
  EnglishSection: {
    path: 'english/:lessonId/:section',
    access: 'child',
    component: later((screens) => screens.EnglishSectionScreen),
  },
  Scenarios: { path: 'dialogues', access: 'child', component: later((screens) => screens.ScenariosScreen) },
  Dialogue: { path: 'dialogues/:scenarioId', access: 'child', component: later((screens) => screens.DialogueScreen) },
  Quiz: { path: 'lessons/:lessonId/quiz', access: 'child', component: later((screens) => screens.QuizScreen) },
  PaperCheck: { path: 'papers', access: 'child', component: later((screens) => screens.PaperCheckScreen) },
  Report: { path: 'papers/:paperId', access: 'family', component: later((screens) => screens.ReportScreen) },
  PaperPractice: {
    path: 'papers/:paperId/practice',
    access: 'child',
    component: later((screens) => screens.PaperPracticeScreen),
  },
};
