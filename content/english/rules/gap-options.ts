import type { RuleId } from './index';

const BE = 'am/is/are';
const VERB_FORMS = `ask/asks/asking; bring/brings/bringing; buy/buys/buying; call/calls/calling; clean/cleans/cleaning;
  come/comes/coming; count/counts/counting; draw/draws/drawing; drink/drinks/drinking; eat/eats/eating;
  enjoy/enjoys/enjoying; fall/falls/falling; find/finds/finding; fly/flies/flying; follow/follows/following;
  get/gets/getting; go/goes/going; have/has/having; help/helps/helping; join/joins/joining; keep/keeps/keeping;
  listen/listens/listening; live/lives/living; look/looks/looking; make/makes/making; meet/meets/meeting;
  open/opens/opening; pass/passes/passing; pick/picks/picking; play/plays/playing; put/puts/putting; ride/rides/riding;
  run/runs/running; see/sees/seeing; sell/sells/selling; send/sends/sending; sing/sings/singing; sit/sits/sitting;
  skate/skates/skating; skip/skips/skipping; sleep/sleeps/sleeping; stay/stays/staying; study/studies/studying;
  sweep/sweeps/sweeping; swim/swims/swimming; take/takes/taking; travel/travels/travelling; turn/turns/turning;
  use/uses/using; visit/visits/visiting; wait/waits/waiting; walk/walks/walking; wash/washes/washing;
  waste/wastes/wasting; watch/watches/watching; wear/wears/wearing; work/works/working; write/writes/writing`;

const OPTION_TABLES: Partial<Record<RuleId, string>> = {
  be: BE,
  have: 'have/has/are',
  articles: 'a/an/two',
  'this-that': 'this/these/those; that/these/those',
  possessives: 'my/your/his; her/our/she',
  pronouns: 'he/she/me; him/them/they',
  'question-words': 'what/where/who; when/why/whose',
  'how-questions': 'many/much/old',
  'yes-no': 'is/are/do',
  'there-be': `${BE}; was/were/be`,
  'it-is': `${BE}; it's/I'm/let's`,
  'past-be': 'was/were/be',
  'past-questions': 'did/does/were',
  negatives: "don't/doesn't/isn't; not/no/don't",
  'time-words': 'in/on/of; at/on/of',
  transport: 'by/at/of',
  like: 'like/likes/is',
  want: 'want/wants/is; like/likes/liking',
  place: 'on/under/behind; in/under/behind',
  comparing: 'than/then/that',
  can: VERB_FORMS,
  lets: VERB_FORMS,
  should: VERB_FORMS,
  will: VERB_FORMS,
  commands: VERB_FORMS,
  continuous: VERB_FORMS,
  'going-to': VERB_FORMS,
  'present-simple': VERB_FORMS,
};

/** Sets of options that test `rule`. Given a sentence's Chinese, only one option of a set can fill its gap. */
export const getGapOptionSets = (rule: RuleId): string[][] =>
  OPTION_TABLES[rule]?.split(';').map((options) => options.trim().split('/')) ?? [];
