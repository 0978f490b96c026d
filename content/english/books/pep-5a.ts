import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pep5a: BookSource = {
  publisher: 'pep',
  grade: 5,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('不同的朋友', 'Different friends'),
      pages: [2, 13],
      topic: 'friends',
      scenario: 'my-best-friend',
      words: `team; player; him; lovely; clever; young; hard-working; science; robot; jump; rope; piano; chess;
        front; easy; star#person; wonderful; Australia`,
      patterns: [
        {
          rule: 'describing',
          fill: 'Tom always does his homework well. He is [hard-working/young/easy]. | 汤姆的作业总是做得很好。他很勤奋。',
          reorder: 'She is a wonderful chess player. | 她是一名出色的国际象棋棋手。',
        },
        {
          rule: 'articles',
          fill: 'Lucy can play [the/an/two] piano. | 露西会弹钢琴。',
          reorder: 'He is on the football team. | 他是足球队的队员。',
        },
        {
          rule: 'pronouns',
          fill: 'Ben is clever. We all like [him/he/his]. | 本很聪明。我们都喜欢他。',
          reorder: 'I play chess with him. | 我和他下国际象棋。',
        },
      ],
      listening: [
        'My friend has a new [robot/piano/rope]. | 我的朋友有一个新机器人。',
        'Our science teacher is [young/clever/lovely]. | 我们的科学老师很年轻。',
        'She is the star of our team. | 她是[我们队的明星/我们班的新同学/我们队的老师]。',
        'Tom is in front of me. | 汤姆在我[前面/后面/旁边]。',
        "What's your new friend like? | 你的新朋友是个什么样的人？ | [He's clever and kind./He's in the library./Yes, I like him.]",
        "Amy is from Australia. She can't play chess, but she can jump rope. | 埃米来自澳大利亚。她不会下国际象棋，但她会跳绳。 | What can Amy do? | 埃米会做什么？ | [jump rope/play chess/make robots]",
      ],
      speaking: [
        'My friend is clever and hard-working. | 我的朋友既聪明又勤奋。',
        'Science is easy for him. | 科学对他来说很容易。',
        'What a lovely robot! | 多可爱的机器人啊！',
        'We are a wonderful team. | 我们是一支很棒的队伍。',
      ],
    },
    {
      number: 2,
      title: say('我的感受', 'My feelings'),
      pages: [14, 25],
      topic: 'feelings',
      scenario: 'cheer-up-a-friend',
      words: `sad; matter; project; centre; agree; finish; worried; both; excited; wrong; angry; afraid; parent; ask;
        laugh; move; yours`,
      patterns: [
        {
          rule: 'describing',
          fill: "I can't find my dog. I feel [worried/excited/happy]. | 我找不到我的狗了。我很担心。",
          reorder: 'My sister is afraid of dogs. | 我的妹妹怕狗。',
        },
        {
          rule: 'question-words',
          fill: "[What's/Who's/Where's] the matter? | 怎么了？",
          reorder: 'Why are you so sad? | 你为什么这么难过？',
        },
        {
          rule: 'commands',
          fill: "Don't [be/is/are] angry. | 别生气。",
          reorder: 'Ask your parents for help. | 向你的父母求助吧。',
        },
      ],
      listening: [
        'Why is Tom [angry/sad/excited]? | 汤姆为什么生气？',
        'We both [agree/laugh/ask]. | 我们俩都同意。',
        "I can't finish my project. | 我[完不成我的项目/找不到我的父母/不同意这个主意]。",
        'My best friend is moving to Shanghai. | 我最好的朋友要[搬到上海/去上海玩/从上海回来]了。',
        "I'm worried about my cat. | 我很担心我的猫。 | [What's wrong with it?/That's wonderful!/It's yours.]",
        'Lily is excited about the film, but her brother is afraid. | 莉莉对这部电影很兴奋，但她的弟弟很害怕。 | How does her brother feel? | 她的弟弟感觉怎么样？ | [afraid/excited/angry]',
      ],
      speaking: [
        "You look sad. What's wrong? | 你看起来很难过。怎么了？",
        'We can finish it together. | 我们可以一起完成它。',
        'My parents always make me laugh. | 我的父母总能逗我笑。',
        'I agree with you. | 我同意你的看法。',
      ],
    },
    {
      number: 3,
      title: say('学习与玩耍', 'Work and play'),
      pages: [26, 37],
      topic: 'time',
      scenario: 'school-week',
      words: `Wednesday; subject; Tuesday; Friday; because; Monday; Thursday; start; usually; weekend; sometimes;
        Saturday; Sunday; lesson; evening; answer; ping-pong; night; visit; grandparent`,
      patterns: [
        {
          rule: 'time-words',
          fill: 'We have art [on/in/at] Tuesday. | 我们星期二有美术课。',
          reorder: 'I visit my grandparents {on Sunday}. | 我星期日去看望祖父母。',
        },
        {
          rule: 'frequency',
          fill: 'I [sometimes/usually/always] play ping-pong in the evening. | 我有时在晚上打乒乓球。',
          reorder: 'What do you usually do? = What do you do usually? | 你通常做什么？',
        },
        {
          rule: 'present-simple',
          fill: 'Our first lesson [starts/start/starting] at eight. | 我们的第一节课八点开始。',
          reorder: 'She likes all her subjects. | 她喜欢她所有的学科。',
          quizReorder: 'My brother likes this subject. | 我的哥哥喜欢这门课。',
        },
      ],
      listening: [
        'We have music on [Thursday/Tuesday/Saturday]. | 我们星期四有音乐课。',
        'I play [ping-pong/basketball/chess] at the weekend. | 我周末打乒乓球。',
        'I have a piano lesson on Wednesday. | 我[星期三/星期一/星期五]有一节钢琴课。',
        'I usually read at night. | 我[通常在晚上/有时在晚上/通常在早上]读书。',
        "Why do you like Fridays? | 你为什么喜欢星期五？ | [Because we have PE./It's Monday./At eight o'clock.]",
        'On Saturday I do my homework. On Sunday I play ping-pong. | 星期六我做作业。星期日我打乒乓球。 | When does she do her homework? | 她哪天做作业？ | [on Saturday/on Sunday/on Friday]',
      ],
      speaking: [
        'What subjects do you have on Monday? | 你星期一有哪些课？',
        'I sometimes visit my grandparents. | 我有时去看望祖父母。',
        'I know the answer! | 我知道答案！',
        'Have a nice weekend! | 周末愉快！',
      ],
    },
    {
      number: 4,
      title: say('健康的习惯', 'Healthy habits'),
      pages: [38, 49],
      topic: 'health',
      scenario: 'at-the-doctors',
      words: `stay; should; flu; else; exercise; enough; if; habit; house; show#noun; phone; then; rest;
        take care of; check; less; brush; tooth; twice; hour; free`,
      patterns: [
        {
          rule: 'should',
          fill: 'You should [exercise/exercises/exercising] every day. | 你应该每天锻炼。',
          reorder: 'You should get enough rest. | 你应该得到充分的休息。',
        },
        {
          rule: 'how-questions',
          fill: 'How [often/many/old] do you brush your teeth? | 你多久刷一次牙？',
          reorder: 'How many hours do you sleep? | 你睡几个小时？',
        },
        {
          rule: 'phrases',
          fill: 'Take care [of/for/to] your eyes. | 爱护你的眼睛。',
          reorder: 'You should stay in bed. | 你应该卧床休息。',
        },
      ],
      listening: [
        'I sleep for [nine/five/ten] hours every night. | 我每晚睡九个小时。',
        "That's a good [habit/house/show]. | 那是个好习惯。",
        'I brush my teeth twice a day. | 我[每天刷两次牙/每天刷一次牙/每周锻炼两次]。',
        'You should use the phone less. | 你应该[少用手机/多休息/少看节目]。',
        'I have the flu. What should I do? | 我得了流感。我该怎么办？ | [Stay at home and rest./Go and swim./Twice a week.]',
        "Tom exercises every day, but he doesn't get enough sleep. | 汤姆每天锻炼，但他睡眠不足。 | What should Tom do? | 汤姆应该怎么做？ | [sleep more/sleep less/watch more shows]",
      ],
      speaking: [
        'If you are tired, have a rest. | 如果你累了，就休息一下。',
        'I exercise for an hour every day. | 我每天锻炼一个小时。',
        'The doctor is checking my teeth. | 医生正在检查我的牙齿。',
        'What else should I do? | 我还应该做什么？',
      ],
    },
    {
      number: 5,
      title: say('我们吃的食物', 'Food we eat'),
      pages: [50, 61],
      topic: 'food',
      scenario: 'at-the-restaurant',
      words: `hungry; beef; ice cream; little#amount; dumpling; tea; hamburger; Mrs; coconut; interesting; seed;
        pull; stem; root; lotus; lake; world; round; different; way`,
      patterns: [
        {
          rule: 'want',
          fill: 'What would you like [to eat/eat/eating]? | 你想吃什么？',
          reorder: 'I would like some dumplings. | 我想要一些饺子。',
        },
        {
          rule: 'amounts',
          fill: "I'd like [a little/many/an] tea. | 我想要一点儿茶。",
          reorder: 'There are many lotus seeds. | 有许多莲子。',
        },
        {
          rule: 'describing',
          fill: 'A coconut is big and [round/long/hungry]. | 椰子又大又圆。',
          reorder: 'The lotus is an interesting plant. | 莲是一种有趣的植物。',
        },
      ],
      listening: [
        "I'd like [a hamburger/an ice cream/a coconut], please. | 请给我一个汉堡包。",
        'Would you like some [tea/beef/ice cream]? | 你想喝点儿茶吗？',
        'We can eat the root of this plant. | 我们可以吃这种植物的[根/茎/种子]。',
        'Farmers pull lotus roots from the lake. | 农民[从湖里拔出莲藕/在湖里种下莲子/从树上摘下椰子]。',
        "What would you like to drink? | 你想喝点儿什么？ | [Some tea, please./Some beef, please./It's interesting.]",
        'Mrs Li wants beef noodles. Tom is hungry, and he wants dumplings. | 李太太想吃牛肉面。汤姆饿了，他想吃饺子。 | What does Tom want? | 汤姆想吃什么？ | [dumplings/noodles/hamburgers]',
      ],
      speaking: [
        "I'm hungry. What's for lunch? | 我饿了。午饭吃什么？",
        'These beef dumplings are delicious. | 这些牛肉饺子很好吃。',
        'We cook rice in different ways. | 我们用不同的方法做米饭。',
        'People all over the world drink tea. | 世界各地的人都喝茶。',
      ],
    },
    {
      number: 6,
      title: say('自然与我们', 'Nature and us'),
      pages: [62, 73],
      topic: 'nature',
      scenario: 'planning-a-trip',
      words: `river; nature; waterfall; forest; famous; mountain; wind; trip; dangerous; heavy#severe; hotel; close;
        umbrella; raincoat; worry; fine#weather; fog; flood; fire; know; before; go hiking; bring`,
      patterns: [
        {
          rule: 'there-be',
          fill: '[Is/Are/Do] there a river in the forest? | 森林里有河吗？',
          reorder: 'There is a famous waterfall. | 有一个著名的瀑布。',
        },
        {
          rule: 'will',
          fill: 'It will [be/is/are] fine tomorrow. | 明天会是晴天。',
          reorder: 'We will go hiking {tomorrow}. | 我们明天要去徒步旅行。',
        },
        {
          rule: 'commands',
          fill: "Don't [make/makes/making] a fire in the forest. | 不要在森林里生火。",
          reorder: 'Bring your raincoat with you. | 随身带上你的雨衣。',
        },
      ],
      listening: [
        'There is a beautiful [river/mountain/hotel] here. | 这里有一条美丽的河。',
        'The [fog/flood/fire] is dangerous for drivers. | 雾对司机来说很危险。',
        'There will be heavy rain tomorrow. | 明天会有[大雨/大风/大雾]。',
        'Close the windows before the trip. | [出行前关好窗户/出行后打开窗户/出行前带好雨伞]。',
        "Oh no, it's raining! | 哎呀，下雨了！ | [Don't worry. I have an umbrella./Yes, it's a fine day./It's a famous hotel.]",
        "The wind is too strong. We can't go hiking. Let's stay in the hotel. | 风太大了。我们不能去徒步了。我们待在旅馆吧。 | Why can't they go hiking? | 他们为什么不能去徒步？ | [It's too windy./It's too hot./There is a flood.]",
      ],
      speaking: [
        'I love being in nature. | 我喜欢待在大自然里。',
        'Do you know this famous mountain? | 你知道这座名山吗？',
        "Let's go hiking in the forest. | 我们去森林里徒步吧。",
        'Have a good trip! | 旅途愉快！',
      ],
    },
  ],
};
