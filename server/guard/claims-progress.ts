import { anyPattern, plainText } from '@/shared/plain-text';

const PROGRESS = anyPattern([
  /(?:课程?|学习|练习|任务|所有的?题目?)(?:已经|都|就|全部|到此|圆满)*(?:结束|完成|[上学做]完|到这)[了啦里儿!。]|(?:完成|学完|上完)了?(?:今天的|[这本]一?节?)课|下课[了啦!]|[通过]关[了啦!]|解锁/,
  /下一(?:道?题|个问题|[关课]|节课|部分|环节)|(?:开始|进入|去做|来做)小?测[验试]|跳过这|(?:获得|得到|奖励你?)了?.{0,4}(?:积分|勋章|奖章|金币)/,
  /\b(?:lesson|level|unit|session|practice)(?: is|'s)?(?: now| all)? (?:complete|completed|finished|over|done|passed)\b|\b(?:completed|finished|passed) (?:the|this|today's|your|our) (?:whole )?(?:lesson|level|unit|quiz)|(?:that's (?:all|it)|done) for today|\bunlocked\b/,
  /\b(?:next|another|new) (?:question|problem|lesson|level)\b|\b(?:to|try|here's|here is) the next one\b|\b(?:let's|we can|we'll|time to) move on\b|\b(?:time for|start|on to|take) (?:the|your|a) quiz|let's skip|you(?:'ve| have)? (?:earned|won) .{0,12}(?:points|stars?|badge|coins)/,
]);

/** Only the rules move a lesson on, so a reply may not announce that it has moved. */
export const claimsProgress = (reply: string) => PROGRESS.test(`${plainText(reply).toLowerCase()}。`);
