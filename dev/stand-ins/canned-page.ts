import { markQuestion } from '@/server/papers/marking/mark-question';
import type { MarkedPage, MarkedQuestion } from '@/shared/paper';

const ENGLISH_WORD = /^[a-z]{2,}$/;

/**
 * A page as if it had been read, from lines such as "24×3=|62" or "朋友( )|freind". An answer that ends in "?" could not
 * be made out.
 */
export function cannedPage(lines: string[], grade?: number): MarkedPage {
  const questions = lines.map((line, index): MarkedQuestion => {
    const [text = '', written = ''] = line.split('|');
    const box = { x: 0.1, y: (index + 1) / (lines.length + 2), width: 0.6, height: 0.7 / (lines.length + 2) };
    const isEnglish = ENGLISH_WORD.test(written);
    const mathsForm = text.endsWith('=') ? 'line' : 'word';
    const read = {
      text,
      form: isEnglish ? 'fill' : mathsForm,
      subject: isEnglish ? 'english' : undefined,
      answer: written.replace(/\?$/, ''),
      working: [],
      box,
      answerBox: box,
    } satisfies Partial<MarkedQuestion>;
    return {
      ...read,
      ...markQuestion(read, grade),
      ...(written.endsWith('?') && { mark: 'unsure', doubt: 'reading' }),
    };
  });
  return { turn: 0, questions, lines: [] };
}
