import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const yilin5a: BookSource = {
  publisher: 'yilin',
  grade: 5,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('好习惯', 'Good habits'),
      pages: [9, 20],
      topic: 'health',
      scenario: 'my-day',
      words: `habit; do exercise; listen; carefully; put ... in order; take notes; tidy; never; in class; do well;
        very much; a lot of; often; in bed; bad; healthy; late; health; card; It's your turn.`,
      patterns: [
        {
          rule: 'frequency',
          fill: 'I am [never/often/always] late for school. | 我上学从不迟到。',
          reorder: 'She never reads in bed. | 她从不在床上看书。',
        },
        {
          rule: 'present-simple',
          fill: 'He [takes/take/taking] notes in class. | 他上课记笔记。',
          reorder: 'She keeps her room tidy. | 她保持房间整洁。',
        },
      ],
      listening: [
        'I often do exercise. | 我经常[锻炼/记笔记/迟到]。',
        "That's a bad habit. | 那是一个[坏习惯/好习惯/好主意]。",
        'Listen carefully in class. | 上课要[认真听讲/多记笔记/保持安静]。',
        'I put my [books/cards/clothes] in order. | 我把书摆放整齐。',
        "Do you go to bed late? | 你睡得晚吗？ | [No, never./It's your turn./It's a card.]",
        'Ben often reads in bed. Amy never does. | 本经常在床上看书，埃米从不这样。 | Who has a bad habit? | 谁有坏习惯？ | [Ben/Amy/Tom]',
      ],
      speaking: [
        'Good habits keep us healthy. | 好习惯让我们保持健康。',
        'I eat a lot of fruit. | 我吃很多水果。',
        "It's your turn now. | 现在轮到你了。",
        'I want to do well at school. | 我想在学校表现出色。',
      ],
    },
    {
      number: 2,
      title: say('我感觉很好', 'I feel good'),
      pages: [21, 32],
      topic: 'feelings',
      scenario: 'cheer-up-a-friend',
      words: `worried; excited; the high jump; hard; ouch; like#as; Well done!; yeah; or#nor; hear; sometimes;
        then; teach; write; word; hand; understand; give up; other; fast; speak; study; know; when`,
      patterns: [
        {
          rule: 'describing',
          fill: 'I feel [worried/excited/happy] about the high jump. | 我对跳高感到担心。',
          reorder: 'She is so excited. | 她非常兴奋。',
        },
        {
          rule: 'negatives',
          fill: "I [don't/doesn't/am not] understand this word. | 我不懂这个单词。",
          reorder: "He doesn't give up. | 他不放弃。",
        },
      ],
      listening: [
        'Put up your [hand/leg/umbrella]. | 举起你的手。',
        'You speak too fast. | 你[说/写/跑]得太快了。',
        "I can't hear you. | 我[听不见你说话/不认识你/教不了你]。",
        'Sometimes I feel worried. | 有时我感到[担心/兴奋/生气]。',
        "I can write all the words now! | 这些单词我现在都会写了！ | [Well done!/Ouch!/Don't be sad.]",
        'English is hard for Sam, so Lily teaches him. | 萨姆觉得英语难，所以莉莉教他。 | Who needs help? | 谁需要帮助？ | [Sam/Lily/Ben]',
      ],
      speaking: [
        "Don't give up! | 不要放弃！",
        'I study hard every day. | 我每天努力学习。',
        'Can you teach me? | 你能教我吗？',
        'Now I understand. | 现在我明白了。',
      ],
    },
    {
      number: 3,
      title: say('爱好', 'Hobbies'),
      pages: [33, 44],
      topic: 'hobbies',
      scenario: 'my-best-friend',
      words: 'hobby; dance; paper-cutting; gift; her; skip; make#cause; join; over there; a lot; paint',
      patterns: [
        {
          rule: 'ing-forms',
          fill: 'I like [painting/paint/paints]. | 我喜欢画画。',
          reorder: 'We like skipping. | 我们喜欢跳绳。',
        },
        {
          rule: 'present-simple',
          fill: 'She [likes/like/liking] dancing. | 她喜欢跳舞。',
          reorder: 'My hobby makes me happy. | 我的爱好让我快乐。',
        },
      ],
      listening: [
        'Her hobby is paper-cutting. | 她的爱好是[剪纸/跳绳/跳舞]。',
        'I [dance/paint/sing] a lot. | 我经常跳舞。',
        'This [gift/card/picture] is for her. | 这个礼物是给她的。',
        'They are skipping over there. | 他们正在那边[跳绳/画画/剪纸]。',
        "What's your hobby? | 你的爱好是什么？ | [I like dancing./It's a gift./Over there.]",
        'Lucy paints well, but she likes dancing best. | 露西画画很好，但她最喜欢跳舞。 | What does Lucy like best? | 露西最喜欢做什么？ | [dance/paint/sing]',
      ],
      speaking: [
        'Can I join you? | 我可以加入你们吗？',
        'We have the same hobby. | 我们有相同的爱好。',
        'I can paint a picture for you. | 我可以给你画一幅画。',
        'Thanks a lot for the gift. | 非常感谢你的礼物。',
      ],
    },
    {
      number: 4,
      title: say('安全第一', 'Safety first'),
      pages: [45, 55],
      topic: 'rules',
      scenario: 'sports-club',
      words: `pull; push; warm up; jump; climb; should; swim; swimming pool; hurt; listen; stairs;
        keep to the right; from; may; right now; walk; slowly`,
      patterns: [
        {
          rule: 'should',
          fill: 'We should [warm/warms/warming] up first. | 我们应该先热身。',
          reorder: 'You should keep to the right. | 你应该靠右走。',
        },
        {
          rule: 'commands',
          fill: "Don't [push/pull/climb] on the stairs. | 不要在楼梯上推人。",
          reorder: "Don't jump from the tree. | 不要从树上往下跳。",
        },
      ],
      listening: [
        'Walk slowly, please. | 请[慢慢走/快点跑/认真听]。',
        'You may hurt your [leg/hand/eye]. | 你可能会伤到腿。',
        "Don't [climb/swim/dance] here. | 不要在这里攀爬。",
        'Pull the chair. | [拉/推/擦]椅子。',
        "May I run by the swimming pool? | 我可以在游泳池边跑吗？ | [No, you shouldn't./Yes, it is./Well done!]",
        'Tom runs down the stairs. Amy walks slowly. | 汤姆跑下楼梯，埃米慢慢走。 | Who is safe? | 谁的做法安全？ | [Amy/Tom/Sam]',
      ],
      speaking: [
        'Warm up before you swim. | 游泳前要热身。',
        'Listen to your teacher. | 要听老师的话。',
        'Stop right now! | 马上停下！',
        'We should walk on the stairs. | 上下楼梯时我们应该慢慢走。',
      ],
    },
    {
      number: 5,
      title: say('在周末', 'At weekends'),
      pages: [59, 70],
      topic: 'hobbies',
      scenario: 'weekend-plans',
      words: `watch; TV; visit; grandparent; play Chinese chess; play the piano; chat; internet; always;
        have a picnic; get out; usually; plant; spend; live; wonderful`,
      patterns: [
        {
          rule: 'frequency',
          fill: 'I [usually/never/always] visit my grandparents. | 我通常去看望爷爷奶奶。',
          reorder: 'We always have a picnic. | 我们总是去野餐。',
        },
        {
          rule: 'present-simple',
          fill: 'She [watches/watch/watching] TV at weekends. | 她周末看电视。',
          reorder: 'My grandparents live in Beijing. | 我的爷爷奶奶住在北京。',
          quizReorder: 'My brother visits our grandparents. | 我的哥哥去看望爷爷奶奶。',
        },
      ],
      listening: [
        'I often [play the piano/go swimming/fly a kite]. | 我经常弹钢琴。',
        'We chat on the internet. | 我们[在网上聊天/在家看电视/在公园野餐]。',
        'I play Chinese chess with Grandpa. | 我和爷爷一起[下象棋/弹钢琴/种花]。',
        'I always water the plants. | 我[总是/有时/从不]给植物浇水。',
        "How do you spend your weekends? | 你怎样过周末？ | [I usually watch TV./I live in Shanghai./It's wonderful.]",
        'On Saturday I visit Grandma. On Sunday I have a picnic. | 星期六我去看奶奶，星期日我去野餐。 | When is the picnic? | 哪天去野餐？ | [Sunday/Saturday/Friday]',
      ],
      speaking: [
        'What a wonderful weekend! | 多么美好的周末！',
        "Let's get out and play. | 我们出去玩吧。",
        'I like to chat with my friends. | 我喜欢和朋友们聊天。',
        'I spend time with my family. | 我和家人共度时光。',
      ],
    },
    {
      number: 6,
      title: say('与人相处', 'Getting along with others'),
      pages: [71, 82],
      topic: 'friends',
      scenario: 'cheer-up-a-friend',
      words: `get along with; wall; neighbour; heavy; drink; some; next to; space#room; their; too#very; close to;
        use; letter; advice; important; friendly; then; time; problem; do your homework; classmate`,
      patterns: [
        {
          rule: 'should',
          fill: 'We should [be/are/is] friendly to others. | 我们应该对别人友好。',
          reorder: 'You should write a letter. | 你应该写一封信。',
        },
        {
          rule: 'phrases',
          fill: 'I get along [with/to/at] my classmates. | 我和同学们相处融洽。',
          reorder: 'My neighbour lives next to us. | 我的邻居住在我们隔壁。',
        },
      ],
      listening: [
        'This [bag/desk/piano] is too heavy. | 这个包太重了。',
        'I need your advice. | 我需要你的[建议/信/帮助]。',
        'Their desk is close to the [wall/window/stairs]. | 他们的课桌靠近墙。',
        'We have a problem. | 我们有一个[问题/邻居/同学]。',
        "May I use your pen? | 我可以用你的钢笔吗？ | [Sure, here you are./It's too heavy./He's my neighbour.]",
        'Sam is my classmate. Ben is my neighbour. | 萨姆是我的同学，本是我的邻居。 | Who lives next to me? | 谁住在我隔壁？ | [Ben/Sam/Tom]',
      ],
      speaking: [
        'My classmates are friendly. | 我的同学们很友好。',
        'Thank you for your advice. | 谢谢你的建议。',
        "It's important to listen. | 倾听很重要。",
        "Let's share the space. | 我们共用这个地方吧。",
      ],
    },
    {
      number: 7,
      title: say('聪明购物', 'Shopping smart'),
      pages: [83, 94],
      topic: 'shopping',
      scenario: 'at-the-shop',
      words: `shop#verb; smart; shoe; sweater; sock; bow; need; Ms; twenty-eight; yuan; How about ...?; show; tail;
        list; pocket money; one#pronoun; try on; sixty-eight; take#buy; pair; forty; twenty-four`,
      patterns: [
        {
          rule: 'how-questions',
          fill: 'How [much/many/old] is this sweater? | 这件毛衣多少钱？',
          reorder: 'How much are these shoes? | 这双鞋多少钱？',
        },
        {
          rule: 'phrases',
          fill: 'Can I try [on/in/at] this pair? | 我可以试穿这一双吗？',
          reorder: 'I need a pair of socks. | 我需要一双袜子。',
        },
      ],
      listening: [
        "It's [twenty-eight/sixty-eight/twenty-four] yuan. | 它卖二十八元。",
        'I need new [shoes/socks/trousers]. | 我需要新鞋。',
        'How about this [bow/sweater/cap]? | 这个蝴蝶结怎么样？',
        'Make a list first. | 先[列个清单/试穿一下/存零花钱]。',
        "How much are the socks? | 这双袜子多少钱？ | [Ten yuan./Two pairs./They're white.]",
        'The shoes are sixty-eight yuan. The sweater is forty. | 鞋子六十八元，毛衣四十元。 | How much is the sweater? | 毛衣多少元？ | [forty/sixty-eight/twenty-four]',
      ],
      speaking: [
        "I'll take this one. | 我就买这一件。",
        'Please show me that sweater. | 请给我看看那件毛衣。',
        'I save my pocket money. | 我把零花钱存起来。',
        'Do I really need it? | 我真的需要它吗？',
      ],
    },
    {
      number: 8,
      title: say('我们爱过节！', 'We love festivals!'),
      pages: [95, 105],
      topic: 'festivals',
      scenario: 'festival-visit',
      words: `festival; sky; about; May; or; June; dragon boat race; January; February; before; door; red packet;
        lion dance; have a good time; December; hang; stocking; open; turkey; October; September; mooncake;
        activity; moon; China`,
      patterns: [
        {
          rule: 'time-words',
          fill: 'The dragon boat race is [in/on/at] June. | 龙舟比赛在六月。',
          reorder: 'It is in <January> or <February>. | 它在一月或二月。',
        },
        {
          rule: 'present-simple',
          fill: 'People [eat/eats/eating] mooncakes at this festival. | 人们在这个节日吃月饼。',
          reorder: 'Children get red packets. | 孩子们会收到红包。',
          quizReorder: 'My grandma makes mooncakes. | 我的奶奶做月饼。',
        },
      ],
      listening: [
        'Look at the [moon/bird/plane] in the sky. | 看天上的月亮。',
        'They eat [turkey/mooncakes/noodles] in December. | 他们在十二月吃火鸡。',
        'We watch the lion dance. | 我们看[舞狮/龙舟比赛/月亮]。',
        'Hang it on the [door/tree/wall]. | 把它挂在门上。',
        'When do we eat mooncakes? | 我们什么时候吃月饼？ | [In September or October./In the sky./With a stocking.]',
        'Grandpa gives me a red packet. I give him a card. | 爷爷给我一个红包，我给他一张贺卡。 | What do I get? | 我收到了什么？ | [red packet/card/mooncake]',
      ],
      speaking: [
        'China has many festivals. | 中国有许多节日。',
        'We always have a good time. | 我们总是玩得很开心。',
        'May I open my gift? | 我可以打开礼物吗？',
        "What's your favourite festival? | 你最喜欢哪个节日？",
      ],
    },
  ],
};
