export { MOOD_RULES, moodSignal } from './mood-signal';
export { readMood, type Mood } from './read-mood';
