import { t } from 'i18next';
import { pictureUrl } from '@/lib/api/connection';
import type { Answer, ChoiceOption } from '@/shared/answer';
import type { Figure } from '@/shared/figures';
import { figureSvg } from '@/shared/figures/svg';
import type { Item } from '@/shared/item';
import { inLanguage, type Language } from '@/shared/language';
import { choiceLetter, inputFor, showAnswer } from '@/shared/marking';
import { printedDocument } from './document';
import { markup, maths } from './html';

const STYLE = `
  .pupil { margin: 5mm 0; text-align: right }
  .rule { display: inline-block; width: 32mm; margin: 0 2mm; border-bottom: 1pt solid }
  .long { width: 120mm }
  .brackets { white-space: nowrap }
  .gap { display: inline-block; width: 20mm }
  ol { margin: 0; padding-left: 9mm }
  li { break-inside: avoid; padding-bottom: 4mm }
  .question { font-size: 13pt; line-height: 1.9 }
  .room { min-height: 18mm }
  .options { display: flex; flex-wrap: wrap; gap: 2mm 10mm; margin-bottom: 4mm }
  .options > span { display: flex; align-items: center; gap: 2mm }
  .tile { padding: 0 2mm; border: 1pt solid; border-radius: 1mm }
  .key { break-before: page }`;

const FIGURE_ROOM = { width: 420, height: 170 };
const OPTION_ROOM = { width: 110, height: 80 };

const drawn = (figure: Figure | undefined, room: typeof FIGURE_ROOM, language: Language) =>
  figure && { markup: figureSvg(figure, { ...room, language }) };

const pictured = (name: string | undefined) =>
  name && markup`<img src="${pictureUrl(name)}" width="64" height="64" alt="">`;

function answerPlace(answer: Answer, language: Language) {
  const input = inputFor(answer);
  const option = ({ label, figure, picture }: ChoiceOption, index: number) =>
    markup`<span>${choiceLetter(index)}. <span>${drawn(figure, OPTION_ROOM, language) ?? pictured(picture) ?? maths(inLanguage(label, language))}</span></span>`;
  if (input.kind === 'choice') return markup`<div class="options">${input.options.map(option)}</div>`;
  if (input.kind !== 'words') return null;
  const tiles = input.tiles?.map((tile) => markup`<span class="tile">${tile}</span> `);
  return markup`<p>${tiles}</p><p>${t('print.answer')}<span class="rule long"></span></p>`;
}

/** As on a school paper, a short answer goes in brackets after the question, which is where Paper Check looks for it. */
function brackets(answer: Answer, language: Language) {
  const input = inputFor(answer);
  const suffix = input.kind === 'keypad' && input.suffix?.[language];
  return input.kind !== 'words' && markup`<span class="brackets">(<span class="gap"></span>) ${suffix}</span>`;
}

/** Paper can't speak, so a parent reads out what would be heard, from the page of answers. */
const question = ({ prompt, figure, picture, answer, heard }: Item, language: Language) => markup`
  <li class="question">
    <p>${maths(prompt[language])} ${brackets(answer, language)} ${heard && markup`<small>${t('print.askToRead')}</small>`}</p>
    <div class="${answer.kind !== 'choice' && answer.kind !== 'words' && 'room'}">${drawn(figure, FIGURE_ROOM, language) ?? pictured(picture)}</div>
    ${answerPlace(answer, language)}
  </li>`;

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
    <ol>${items.map((item) => question(item, language))}</ol>
    <section class="key">
      <h2>${t('print.answers')}</h2>
      <ol>${items.map((item) => solution(item, language))}</ol>
    </section>`;
  return printedDocument({ title, style: STYLE, body });
}
