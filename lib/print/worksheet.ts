import { t } from 'i18next';
import { pictureUrl } from '@/lib/api/connection';
import type { Answer, ChoiceOption } from '@/shared/answer';
import type { Figure } from '@/shared/figures';
import { figureSvg } from '@/shared/figures/svg';
import type { Item } from '@/shared/item';
import { inLanguage, type Language } from '@/shared/language';
import { choiceLetter, inputFor, showAnswer } from '@/shared/marking';
import { questionCode } from '@/shared/question-code';
import { printedDocument } from './document';
import { markup, maths } from './html';

const STYLE = `
  .pupil { margin: 5mm 0; text-align: right }
  .rule { display: inline-block; width: 32mm; margin: 0 2mm; border-bottom: 1pt solid }
  .answer { margin-top: 4mm; white-space: nowrap }
  .gap { display: inline-block; width: 28mm }
  .long { display: inline-block; width: 110mm }
  ol { margin: 0; padding-left: 9mm }
  li { break-inside: avoid; padding-bottom: 4mm }
  .question { font-size: 13pt; line-height: 1.9 }
  .room { min-height: 18mm }
  .options { display: flex; flex-wrap: wrap; gap: 2mm 10mm; margin-bottom: 4mm }
  .options > span { display: flex; align-items: center; gap: 2mm }
  .tile { padding: 0 2mm; border: 1pt solid; border-radius: 1mm }
  .key { break-before: page }`;

const LONG_ANSWERS: Answer['kind'][] = ['words', 'order', 'set', 'expression', 'code'];
const FIGURE_ROOM = { width: 420, height: 170 };
const OPTION_ROOM = { width: 110, height: 80 };

const drawn = (figure: Figure | undefined, room: typeof FIGURE_ROOM, language: Language) =>
  figure && { markup: figureSvg(figure, { ...room, language }) };

const pictured = (name: string | undefined) =>
  name && markup`<img src="${pictureUrl(name)}" width="64" height="64" alt="">`;

function thingsToPick(answer: Answer, language: Language) {
  const input = inputFor(answer);
  const option = ({ label, figure, picture }: ChoiceOption, index: number) =>
    markup`<span>${choiceLetter(index)}. <span>${drawn(figure, OPTION_ROOM, language) ?? pictured(picture) ?? maths(inLanguage(label, language))}</span></span>`;
  if (input.kind === 'choice') return markup`<div class="options">${input.options.map(option)}</div>`;
  return input.kind === 'words' && input.tiles?.map((tile) => markup`<span class="tile">${tile}</span> `);
}

/** Paper Check finds the answer in the brackets, and knows its question by the code. */
function answerLine(item: Item, language: Language) {
  const input = inputFor(item.answer);
  const suffix = input.kind === 'keypad' && input.suffix?.[language];
  const isShort = !LONG_ANSWERS.includes(item.answer.kind);
  return markup`<p class="answer">No.${questionCode(item)} ${t('print.answer')} (<span class="${isShort ? 'gap' : 'long'}"></span>) ${suffix}</p>`;
}

/** Paper can't speak, so a parent reads out what would be heard, from the page of answers. */
function question(item: Item, language: Language) {
  const { prompt, figure, picture, answer, heard } = item;
  return markup`
    <li class="question">
      <p>${maths(prompt[language])} ${heard && markup`<small>${t('print.askToRead')}</small>`}</p>
      <div class="${answer.kind !== 'choice' && answer.kind !== 'words' && 'room'}">${drawn(figure, FIGURE_ROOM, language) ?? pictured(picture)}</div>
      ${thingsToPick(answer, language)}
      ${answerLine(item, language)}
    </li>`;
}

const solution = ({ answer, explanation, heard }: Item, language: Language) => markup`
  <li>
    ${heard && markup`<p>${t('print.readOut', { words: heard })}</p>`}
    <b>${maths(showAnswer(answer, language))}</b>
    <p><small>${maths(explanation[language])}</small></p>
  </li>`;

interface Sheet {
  title: string;
  items: Item[];
  language: Language;
}

/** The questions with room to work, and then the answers on a page of their own. */
export function worksheet({ title, items, language }: Sheet): string {
  const body = markup`
    <p class="pupil">${t('print.name')}<span class="rule"></span>${t('print.date')}<span class="rule"></span></p>
    <p><small>${t('print.whereToAnswer')}</small></p>
    <ol>${items.map((item) => question(item, language))}</ol>
    <section class="key">
      <h2>${t('print.answers')}</h2>
      <ol>${items.map((item) => solution(item, language))}</ol>
    </section>`;
  return printedDocument({ title, style: STYLE, body });
}
