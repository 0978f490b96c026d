import { plainText } from '@/shared/plain-text';

/** In lower case, each with its closing mark. */
export const sentencesOf = (text: string) =>
  plainText(text)
    .toLowerCase()
    .split(/(?<=[。!?]|\.(?!\d)) ?/);

/** Whether the sentence that these words finish is a question. */
export const endsInQuestion = (words: string) => /^(?:[^。!.]|\.\d)*\?/.test(words);
