import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTabRoutes = { maths: undefined; english: undefined };

/** Parameters are strings, since they stand in the web app's address. */
export type Routes = {
  SignIn: undefined;
  Home: NavigatorScreenParams<HomeTabRoutes> | undefined;
  ChildPicker: undefined;
  AddChild: undefined;
  EditChild: { childId: string };
  Parent: { childId?: string; week?: string } | undefined;
  Transcript: { sessionId: string; messageId?: string };
  Settings: undefined;
  Limits: undefined;
  Privacy: undefined;
  Subscription: undefined;
  Catalogue: { kind: string; subject?: string };
  MistakeBook: { subject: string };
  CourseMap: { courseId: string };
  Lesson: { lessonId: string };
  Practice: { sessionId: string };
  EnglishUnit: { lessonId: string };
  EnglishSection: { lessonId: string; section: string };
  Scenarios: undefined;
  Dialogue: { scenarioId: string };
  Quiz: { lessonId: string };
  PaperCheck: undefined;
  Report: { paperId: string };
  PaperPractice: { paperId: string; knowledgePointId?: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** A screen with its parameters. */
export type Destination = { [Name in keyof Routes]: { name: Name; params: Routes[Name] } }[keyof Routes];

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how React Navigation learns the routes
    interface RootParamList extends Routes {}
  }
}
