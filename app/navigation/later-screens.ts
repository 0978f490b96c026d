// One chunk on the web: what several chunks share would be loaded at start.
export { CatalogueScreen } from '@/app/catalogue/catalogue-screen';
export { EditChildScreen } from '@/app/children/edit-child-screen';
export { DialogueScreen } from '@/app/dialogue/dialogue-screen';
export { ScenariosScreen } from '@/app/dialogue/scenarios-screen';
export { EnglishSectionScreen } from '@/app/english/section-screen';
export { EnglishUnitScreen } from '@/app/english/unit-screen';
export { LessonScreen, PracticeScreen } from '@/app/lesson/lesson-screen';
export { MapScreen } from '@/app/map/map-screen';
export { MistakeBookScreen } from '@/app/mistakes/mistake-book-screen';
export { PaperCheckScreen } from '@/app/papers/paper-check-screen';
export { ParentScreen } from '@/app/parent/parent-screen';
export { TranscriptScreen } from '@/app/parent/transcript-screen';
export { PrivacyScreen } from '@/app/privacy/privacy-screen';
export { QuizScreen } from '@/app/quiz/quiz-screen';
export { ReportScreen } from '@/app/report/report-screen';
export { LimitsScreen } from '@/app/settings/limits-screen';
export { SettingsScreen } from '@/app/settings/settings-screen';
export { SubscriptionScreen } from '@/app/subscription/subscription-screen';
