import { randomUUID } from 'node:crypto';
import type { ChildDetails, ChildProfile } from '@/shared/contracts/children';
import type { CourseMap, EditionSummary } from '@/shared/contracts/courses';
import type { Quiz } from '@/shared/contracts/quiz';
import { showAnswer } from '@/shared/marking';
import { apiClient } from './client';

export type FamilyOptions = Partial<ChildDetails>;
export type Family = Awaited<ReturnType<typeof remoteFamily>>;

export async function lastCode(serverUrl: string): Promise<string> {
  const { body: outbox } = await apiClient(serverUrl).get('/dev/outbox');
  return outbox.at(-1).text.match(/\d{6}/)[0];
}

/** A new family on a server in another process, made through its API alone. */
export async function remoteFamily(serverUrl: string, options: FamilyOptions) {
  const guest = apiClient(serverUrl);
  const identifier = `parent.${randomUUID().slice(0, 6)}@example.com`;
  await guest.post('/auth/code', { identifier }).expect(204);
  const { token, accountId } = (
    await guest.post('/auth/verify', { identifier, code: await lastCode(serverUrl) }).expect(200)
  ).body;
  const api = apiClient(serverUrl, token);

  async function addChild({ grade = 3, term = 'autumn', ...details }: FamilyOptions = {}): Promise<ChildProfile> {
    const books: EditionSummary[] = (await api.get(`/editions?grade=${grade}&term=${term}`)).body;
    const [mathsEditionId, englishEditionId] = ['maths', 'english'].map(
      (subject) => books.find((book) => book.subject === subject)?.id,
    );
    const { language } = options;
    const usual = {
      nickname: language === 'zh' ? '朵朵' : 'Mia',
      language,
      grade,
      term,
      mathsEditionId,
      englishEditionId,
      guardianConsent: true,
    };
    return (await api.post('/children', { ...usual, ...details }).expect(200)).body;
  }

  const child = await addChild(options);

  async function lessonsOf(courseId = child.mathsEditionId) {
    const map: CourseMap = (await api.get(`/children/${child.id}/courses/${courseId}`).expect(200)).body;
    return map.units.flatMap((unit) => unit.lessons);
  }
  const quizOf = async (lessonId: string): Promise<Quiz> =>
    (await api.post('/quizzes', { childId: child.id, lessonId }).expect(200)).body;

  return {
    api,
    signIn: { token, accountId, childId: child.id },
    identifier,
    child,
    addChild,
    lessonsOf,
    quizOf,
    unlockThrough: (lessonId: string, courseId = child.mathsEditionId) =>
      api.put(`/children/${child.id}/courses/${courseId}/school-page`, { lessonId }).expect(204),
    async completeLesson(lessonId: string, right = 5, { keepMistakes = false } = {}) {
      const { id, items } = await quizOf(lessonId);
      const answers = items.map(({ answer }, index) => (index < right ? showAnswer(answer, 'en') : null));
      const now = new Date().toISOString();
      await api.post(`/quizzes/${id}/submission`, { answers, startedAt: now, submittedAt: now }).expect(200);
      if (keepMistakes)
        await api.post(`/quizzes/${id}/mistakes`, { itemIds: items.map((item) => item.id) }).expect(204);
      return { items };
    },
  };
}
