import { escaped } from '@/shared/figures/svg';
import { FRACTION } from '@/shared/written-fraction';

export interface Html {
  markup: string;
}

type Content = Html | string | number | false | null | undefined | Content[];

function markupOf(content: Content): string {
  if (Array.isArray(content)) return content.map(markupOf).join('');
  if (typeof content === 'string' || typeof content === 'number') return escaped(String(content));
  return content ? content.markup : '';
}

/** Whatever is put into the template stays text, unless it came from this tag itself. */
export const markup = (parts: TemplateStringsArray, ...contents: Content[]): Html => ({
  markup: parts.map((part, index) => part + markupOf(contents[index])).join(''),
});

/** Text in which "3/4" prints stacked. */
export function maths(text: string): Html {
  const pieces = text.split(FRACTION).map((piece, index) => {
    const [top, bottom] = piece.split('/');
    return index % 2 === 0 ? piece : markup`<span class="fraction"><span>${top}</span><span>${bottom}</span></span>`;
  });
  return markup`${pieces}`;
}
