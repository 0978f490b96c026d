import { type Bilingual, say } from '@/shared/language';
import type { Bank } from './phrasing';

export const INVITE_EXPLANATION: Bank = [
  say('现在你来当小老师。', 'Now you be the teacher.'),
  say('做完了，再来讲讲道理。', 'Your turn to explain.'),
];
export const INVITE_REASON = say('再想想道理。', "Let's think back.");
export const PICK_A_REASON: Bank = [
  say('选出更有道理的说法。', 'Pick the better reason.'),
  say('选一个你同意的说法。', 'Choose the reason you agree with.'),
  say('比一比，选出说得通的。', 'Pick the one that makes sense.'),
];
export const OFFER_REASONS = say(
  '讲道理是不太容易，我们改成选一选。',
  "It's hard to put into words, so let's choose instead.",
);
export const THANKS_FOR_HONESTY: Bank = [
  say('谢谢你说实话。我们一起把道理弄明白。', "Thanks for being honest. Let's see why it works."),
  say('猜的也没关系，现在来弄懂它。', "It's okay that you guessed. Now let's make sense of it."),
];
export const TRY_EACH_REASON: Bank = [
  say('把每种说法放到黑板上的题里试一试。', 'Try each reason on the problem on the board.'),
  say('选错了也没关系，我们会一起看。', "It's fine if you aren't sure. We'll look at it together."),
];

/** A key idea is in a child's voice, so the tutor quotes it. */
export const quoted = ({ zh, en }: Bilingual) => say(`“${zh}”`, `“${en}”`);

export const PICKED_WELL = say('对，这正是关键。', "Yes, that's the reason that matters.");
export const PICKED_WEAK_REASON = say(
  '不少同学也这样想，不过道理不是这样的。',
  "Lots of children think that, but it isn't a good reason.",
);
export const BETTER_REASON = say('更好的理由是：', 'Here is the better reason:');
export const LET_ME_TELL = say('没关系，这次我来说。', "That's okay, I'll say it this time.");

export const EXPLAINED_FULLY: Bank = [
  say('你把道理讲清楚了。', 'You explained why it works.'),
  say('你用自己的话说到了关键。', 'You put the key idea in your own words.'),
];
export const IN_SHORT = say('最要紧的就是这一点：', 'This is the heart of it:');
export const EXPLAINED_PARTLY: Bank = [
  say('你说到了很重要的一点。', "You've got an important part of it."),
  say('有一层道理你已经讲明白了。', "You've made part of it clear."),
];
export const THINK_FURTHER: Bank = [
  say('好，我们再往下想一想。', "Thanks. Let's think a little further."),
  say('好，我换个问法。', 'Thanks. Let me ask it another way.'),
];
export const THANKS_FOR_TRYING = say('你愿意试着讲，这很好。', 'Thank you for trying to put it into words.');
export const ADD_IDEA = say('还可以再加一句：', 'You could add:');
export const GIVE_IDEA = say('我们可以这样说：', "Here's a way to say it:");
export const ON_TO_PRACTICE = say('准备好了，我们就继续。', "When you're ready, we'll go on.");
