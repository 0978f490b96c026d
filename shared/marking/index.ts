export { englishWords } from './english-words';
export { inputFor } from './input-for';
export { readIntent, type Intent } from './intent';
export { choiceLetter, choiceText } from './kinds/choice';
export type { Mark } from './mark';
export { markAnswer } from './mark-answer';
export { outcomeOfTries } from './outcome-of-tries';
export { showAnswer } from './show-answer';
