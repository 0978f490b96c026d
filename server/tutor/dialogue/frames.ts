const LIKE = 'I (?:really |also )?(?:like|love) ~|my favou?rite(?: \\w+)? (?:is|are) ~|~ (?:is|are) my favou?rite';
const WANT = '(?:I (?:want|would like|need|will have)|(?:can|may) I (?:have|get|buy)|give me) ~|~ please';
const CAN = 'I can ~|I am good at ~';
const SUGGEST = "(?:let's|we can|shall we|can we|how about|what about|I want to|I would like to)";
const TRAVEL = '(?:I|we)(?: \\w+){0,3} (?:(?:go|come|travel|get there|take|ride) ~|by ~)|I (?:will )?~';
const IDENTIFY = '(?:(?:it|this|that|there|here) is|I (?:can )?see|I have|I found) ~';
const PAST_ACTION = 'swam|played|saw|took|watched|climbed|made|rode|bought|went \\w+ing';

/**
 * Regex sources for the sentences that answer a beat at any turn, keyed by its goal or, without one, its line.
 * `~` is a thing of the slot's kind, and a space before it allows up to three words there. Contractions of "be", "will" and
 * "would" are written in full. A frame must not match the answer to another beat of its scenario.
 */
export const FRAMES: Record<string, string> = {
  'Say what you lost':
    "(?:lost|looking for|(?:can't|cannot|can not) find|where (?:is|are))(?: ~| (?:my|an?) \\w+)|~ (?:is|are) (?:lost|missing)",
  'Say its colour': "(?:it|they|my \\w+|the \\w+) (?:is|are) ~|(?:can't find )?(?:my|a) ~ \\w+",
  'Say who it is': '(?:this|that|he|she|it) is my ~',
  'Say how he looks': '(?:he|father|dad|grandpa|grandfather|brother) is ~',
  'Name a school thing': IDENTIFY,
  'Say a colour you like': LIKE,
  'Ask for a crayon': '(?:(?:can|may) I (?:have|use|borrow)|give me|I want|I need)(?: \\w+){0,2} crayons?',
  'Add an animal': `${IDENTIFY}|(?:draw|add|I want) ~|~ is under`,
  'Say how many eyes': '~ (?:\\w+ )?eyes?',
  'Name a body part': `${WANT}|(?:it|robot) (?:has|needs) ~`,
  'Say what it can do': '(?:it|he|she|robot) can ~',
  'Say where the ball is': '(?:it|ball) is (?:under|on|in|behind|near) ~',
  'Name a toy': IDENTIFY,
  'Ask for some food': WANT,
  'Choose a drink': WANT,
  'Choose your clothes': `${WANT}|I (?:will )?(?:put on|wear) ~`,
  'Say the colour': `${WANT}|${LIKE}|(?:it|my [\\w-]+) is ~`,
  'Name an animal you like': LIKE,
  'Describe an animal': '(?:it|they|the \\w+|elephants?) (?:is|are) ~',
  'Name an animal': IDENTIFY,
  'Count the ducks': '~ (?:\\w+ )?ducks?|there are ~$',
  'Ask for a toy': WANT,
  'Say happy birthday': 'happy birthday',
  'Give a present': '(?:it|this|here) is ~|(?:~|present|gift|this|an? \\w+) (?:is )?for you',
  'Name a sport you like': LIKE,
  'Say what you can do': CAN,
  'Ask what Tom can do': 'what can you do|can you (?:play|swim|run|jump|dance|sing|skate|skip)',

  'Say how your friend looks': '(?:friend|he|she) (?:is|has) ~',
  'Say what you do together': '(?:we|and I) ~|~ together|~ with (?:my friend|him|her)',
  'Say the day': '(?:it|today) is ~',
  'Name a subject you like': LIKE,
  'Tell your weather': '(?:it|today|weather|weather here) is ~',
  'Ask about London':
    '(?:what|how) (?:is the weather|about London)|weather (?:like )?(?:in London|there)|is it \\w+ (?:in London|there)',
  'Say what you are wearing': 'I (?:am wearing|wear) ~',
  'Name your season': `(?!.* in ~)(?:${LIKE})`,
  'Say what you do then': '(?:I|we) (?:can|often|go) ~|(?:I|we) ~ in (?:spring|summer|autumn|winter)',
  'Say when you get up': 'I (?:\\w+ )?(?:get|wake) up ~',
  'Say what you do': 'I (?!(?:like|love|can|want|go to)\\b)(?:\\w+ )?~',
  'Offer to help': '(?:I can|I will|let me|can I|I want to) help',
  'Name a chore': '(?:I can|I will|let me|I want to) ~',
  'Choose a place': `${SUGGEST}(?: go to)? ~`,
  'Choose a day': `${SUGGEST}.* ~|~ is (?:good|OK|fine)`,
  'Give a New Year wish': 'happy (?:(?:Chinese )?new year|spring festival)',
  'Name a festival food': '(?:I|we) (?:\\w+ )?(?:eat|have|make) ~',
  'Say where you are going': '(?:go(?:ing)? to|get to|looking for|where is|way to) ~',
  'Ask the way': 'how (?:can|do) I (?:get|go)|how to (?:get|go)|where is (?:the|it)|(?:which|me the) way',
  'Say the way back': 'turn left|straight.* left',
  'Say how you travel': TRAVEL,
  'Say a road rule': '(?:we|must|should) (?:stop|wait)|(?:stop|wait).* red|red.* (?:stop|wait)',

  'Ask for some fruit': WANT,
  'Order a dish': WANT,
  'Order a drink': WANT,
  'Name your dream job': '(?:I (?:want to|would like to|will|am going to) be|my dream(?: job)? is) ~',
  'Give a reason': 'because \\w+ \\w+|I (?:want to|like to|can) help',
  'Ask what is wrong':
    'what is (?:the matter|wrong)|what happen(?:ed)?|are you OK|why are you (?:so )?(?:sad|unhappy|not happy)',
  'Say something kind':
    "(?:don't|do not) (?:worry|be sad|cry)|cheer up|never mind|(?:it|that) is (?:OK|all right)|I (?:can|will) help you",
  'Suggest something fun': `${SUGGEST}(?: ~| play)`,
  'Say what is wrong':
    'I have (?:got )?(?:an? |the )?(?:bad )?(?:cold|cough|fever|flu|\\w*ache|sore)|my \\w+ hurts?|I (?:am|feel) (?:ill|sick)',
  'Say when it began': '(?:started|began|since)(?: \\w+){0,2} (?:yesterday|today|ago|last|morning|night)',
  'Ask for advice': 'what (?:should|can|do|must) I|what to do|should I \\w+',
  'Say what you like to read': `${LIKE}|books? about ~`,
  'Ask to borrow a book':
    '(?:(?:can|may|could) I|I want to|I would like to) borrow|(?:can|may) I (?:take|have) (?:this|it|a book)',
  'Choose where to go': '(?:go(?:ing)? to|visit|travel to|fly to) ~',
  'Say how you will travel': TRAVEL,
  'Say where you went': '(?:I|we) (?:went to(?! bed| sleep)|visited|stayed (?:at|in|home)|was in|were in)',
  'Say what you did': `(?:I|we|and) (?:${PAST_ACTION})`,
  'Say how you were': 'I was ~',
  'Say what you can do now': CAN,
  'Say how to save water': 'turn (?:it|the (?:water|tap)) off|turn off the (?:water|tap)|save water|use less water',
  'Name something to recycle':
    '(?:recycle|reuse)(?: \\w+)? (?:paper|bottle|plastic|glass|metal|boxe?|can|clothe|book|newspaper)s?',
  'Share your space wish': 'I (?:would like|want|hope) to(?: ~| (?:fly|walk|see))',

  'How are you?': 'I am (?:fine|very well)',
  'How are you today?': 'I am (?:fine|very well)',
  'How old are you?': 'I am (?:~)',
  'When do you have lunch?': 'lunch at ~',
  'When do you go to bed?': '(?:bed|sleep) at ~',
  'What colour do you want?': WANT,
  'Big or small?': WANT,
  'Is it big or small?': "(?:can't find|lost|looking for) (?:my|an?) ~|is an? ~",
};
