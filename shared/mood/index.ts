export { MOOD_RULES, moodSignal } from './mood-signal';
export { normaliseMoodText, readTextSignal } from './text-signal';
