import { t } from '@/content/maths/kit/text';

// Replacements for `Misconception.ask`, for traps where it would presume something that the question lacks.

/** For an order-of-operations trap in a word problem, which shows no expression. */
export const MATCH_STORY_ASK = t`照你的算法，每一步求的是什么？和题目说的一样吗？
  | What does each of your steps find? Is that what the question says?`;

/** For a choice of operation, where the child has no number to substitute. */
export const UNDO_STEP_ASK = t`这样算，能把原来的那一步倒回去吗？ | Would that undo what was done?`;

/** For an option that takes an intermediate result for the final one. */
export const SINGLE_STEP_ASK = t`只算这一步，就能知道你选的这个吗？ | Is this step alone enough to tell you that?`;
