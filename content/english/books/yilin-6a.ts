import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const yilin6a: BookSource = {
  publisher: 'yilin',
  grade: 6,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('尽你最大的努力', 'Try your best'),
      pages: [9, 20],
      topic: 'feelings',
      scenario: 'cheer-up-a-friend',
      words: `try one's best; act; play#drama; poster; last; take part; practise; afraid; calm down; begin; forget;
        the words; remember; finish; keep; ago; movement; skill; in front of; ready; long ago; snail; top`,
      patterns: [
        {
          rule: 'past-regular',
          fill: 'I [practised/practise/practising] hard last week. | 我上周努力练习了。',
          reorder: 'She acted in a play. | 她出演了一部话剧。',
          quizReorder: 'We finished our poster. | 我们做完了海报。',
        },
        {
          rule: 'past-be',
          fill: 'I [was/were/am] afraid at first. | 起初我很害怕。',
          reorder: 'We were ready. | 我们准备好了。',
        },
      ],
      listening: [
        'The [snail/monkey/mouse] got to the top. | 蜗牛爬到了顶上。',
        'I forgot the words. | 我[忘了/记住了/写下了]台词。',
        'Calm down and try again. | [冷静下来/做好准备/参加进来]，再试一次。',
        'The play begins at [three/five/eight]. | 话剧三点开始。',
        "I'm afraid to act in front of people. | 我害怕在大家面前表演。 | [Just try your best./It's a poster./Long ago.]",
        'Ben made the poster, and Lily took part in the play. | 本做了海报，莉莉参加了演出。 | Who acted? | 谁参加了表演？ | [Lily/Ben/Amy]',
      ],
      speaking: [
        'I will try my best. | 我会尽最大的努力。',
        'Keep practising every day. | 坚持每天练习。',
        'I want to take part. | 我想参加。',
        'Are you ready to begin? | 你准备好开始了吗？',
      ],
    },
    {
      number: 2,
      title: say('诚实', 'Honesty'),
      pages: [21, 32],
      topic: 'stories',
      scenario: 'at-the-library',
      words: `honesty; storybook; lie; break; yesterday; repair; say; poor; man; old; ox; away from home; nephew;
        sell; buyer; get back; name#fame; watch#guard; wolf; answer; cry`,
      patterns: [
        {
          rule: 'past-irregular',
          fill: 'I [broke/break/breaks] the cup yesterday. | 我昨天打碎了杯子。',
          reorder: 'The old man sold his ox. | 老人卖掉了他的牛。',
        },
        {
          rule: 'past-questions',
          fill: "He didn't [lie/lied/lies]. | 他没有说谎。",
          reorder: 'Did you repair it? | 你把它修好了吗？',
        },
      ],
      listening: [
        'The boy saw a [wolf/sheep/bear]. | 男孩看见了一只狼。',
        'The man was poor. | 那个人很[穷/老/诚实]。',
        'His nephew was away from home. | 他的[侄子/买主/邻居]不在家。',
        'I got my storybook back. | 我[拿回了/弄坏了/卖掉了]我的故事书。',
        "Sorry, I broke your ruler. | 对不起，我弄断了你的尺子。 | [Thank you for telling me./Well done!/It's a storybook.]",
        'Tom broke the toy, and Sam repaired it. | 汤姆弄坏了玩具，萨姆把它修好了。 | Who should say sorry? | 谁应该道歉？ | [Tom/Sam/Ben]',
      ],
      speaking: [
        'Honesty is important. | 诚实很重要。',
        'We should never lie. | 我们永远不该说谎。',
        'I said sorry yesterday. | 我昨天道歉了。',
        "Don't cry. We can repair it. | 别哭，我们能修好它。",
      ],
    },
    {
      number: 3,
      title: say('伟大的人物', 'Great people'),
      pages: [33, 44],
      topic: 'science',
      scenario: 'dream-job',
      words: `hero; famous; scientist; inventor; hybrid rice; dream; cool; be born; pass away; study; call#name;
        come true; farming; age; grow up; work on; difficult; develop; bamboo; silk; dear#costly; paper;
        at first`,
      patterns: [
        {
          rule: 'past-be',
          fill: 'He [was/were/is] born in Beijing. | 他出生在北京。',
          reorder: 'She was a famous scientist. | 她是一位著名的科学家。',
        },
        {
          rule: 'past-regular',
          fill: 'He [developed/develop/developing] hybrid rice. | 他培育出了杂交水稻。',
          reorder: 'He studied farming. | 他学的是农业。',
        },
      ],
      listening: [
        'Long ago, people wrote on [bamboo/paper/walls]. | 很久以前，人们在竹子上写字。',
        'The work was difficult at first. | 这项工作起初很[困难/有趣/有名]。',
        'His dream came true. | 他的[梦想实现了/发明很有名/工作完成了]。',
        'She is a great inventor. | 她是一位伟大的[发明家/英雄/医生]。',
        'What do you want to be when you grow up? | 你长大后想做什么？ | [A scientist./At the age of ten./On paper.]',
        'Bamboo was heavy, and silk was dear. Paper was better. | 竹子太重，丝绸太贵，纸更好。 | What was heavy? | 什么很重？ | [bamboo/silk/paper]',
      ],
      speaking: [
        'He is my hero. | 他是我的英雄。',
        'I want to be an inventor. | 我想当发明家。',
        'Paper came from China. | 纸来自中国。',
        'I will work on my dream. | 我会为梦想而努力。',
      ],
    },
    {
      number: 4,
      title: say('欢聚一堂', 'Getting together'),
      pages: [45, 55],
      topic: 'festivals',
      scenario: 'festival-visit',
      words: `ninth; lunar month; show; love; smartphone; wish; a long life; blow out; candle; photo; time flies;
        kid; March; April; July; August; November`,
      patterns: [
        {
          rule: 'past-irregular',
          fill: 'Grandpa [blew/blow/blows] out the candles last night. | 昨晚爷爷吹灭了蜡烛。',
          reorder: 'We took a family photo. | 我们拍了一张全家福。',
          quizFill: 'Dad [took/take/takes] many photos yesterday. | 爸爸昨天拍了很多照片。',
        },
        {
          rule: 'ordinals',
          fill: 'It is in the [ninth/nine/first] lunar month. | 它在农历九月。',
          reorder: 'March is the third month. = The third month is March. | 三月是第三个月。',
        },
      ],
      listening: [
        "I took a photo with Dad's [smartphone/computer/robot]. | 我用爸爸的智能手机拍了一张照片。",
        'There are [nine/seven/five] candles on the cake. | 蛋糕上有九支蜡烛。',
        'We got together in November. | 我们在[十一月/八月/四月]团聚了。',
        'Make a wish! | [许个愿/拍张照/吹蜡烛]吧！',
        "How do you show your love? | 你怎样表达你的爱？ | [I help my grandparents./It's in July./Time flies.]",
        'This photo is from April. That one is from August. | 这张照片是四月拍的，那张是八月拍的。 | When did we take this photo? | 这张照片是几月拍的？ | [April/August/March]',
      ],
      speaking: [
        'I wish you a long life. | 祝您长寿。',
        'How time flies! | 时间过得真快！',
        'Let me show you our photos. | 我给你看看我们的照片。',
        "Let's blow out the candles. | 我们吹蜡烛吧。",
      ],
    },
    {
      number: 5,
      title: say('保持城市整洁', 'Keeping our city clean'),
      pages: [59, 70],
      topic: 'environment',
      scenario: 'green-team',
      words: `rubbish bin; ground; skin; pick up; throw; will; fall; go plogging; jogging; at the same time; gate;
        on time; cleaning; group; start`,
      patterns: [
        {
          rule: 'will',
          fill: 'We will [start/starts/started] at nine. | 我们将在九点开始。',
          reorder: 'Our group will go plogging. | 我们小组要去跑步捡垃圾。',
        },
        {
          rule: 'commands',
          fill: "Don't [throw/throws/threw] rubbish on the ground. | 不要把垃圾扔在地上。",
          reorder: 'Pick up the banana skin. = Pick the banana skin up. | 把香蕉皮捡起来。',
        },
      ],
      listening: [
        'Put it in the [rubbish bin/basket/schoolbag]. | 把它放进垃圾桶。',
        "Let's meet at the gate. | 我们在[大门口/操场上/车站]见。",
        'Be careful, or you will fall. | 小心，不然你会[摔倒/迟到/迷路]。',
        'I like [jogging/swimming/dancing]. | 我喜欢慢跑。',
        "When will the cleaning start? | 大扫除什么时候开始？ | [At eight o'clock./On the ground./With my group.]",
        'Our group has six boys and four girls. | 我们小组有六个男孩和四个女孩。 | How many children are there? | 一共有几个孩子？ | [ten/six/four]',
      ],
      speaking: [
        'Please be on time. | 请准时到。',
        'I will pick up the rubbish. | 我会把垃圾捡起来。',
        'We run and clean at the same time. | 我们一边跑步一边清扫。',
        'The ground is clean now. | 地面现在干净了。',
      ],
    },
    {
      number: 6,
      title: say('绿色行动', 'Going green'),
      pages: [71, 82],
      topic: 'environment',
      scenario: 'green-team',
      words: `turn off; tap; light; both; side; eat up; project; the Earth; colour#verb; hour; save; electricity;
        last#verb; brush; tooth; waste; vegetable; plastic`,
      patterns: [
        {
          rule: 'should',
          fill: 'We should [save/saves/saving] electricity. | 我们应该节约用电。',
          reorder: "We shouldn't waste water. | 我们不应该浪费水。",
        },
        {
          rule: 'phrases',
          fill: 'Turn [off/on/up] the tap. | 关上水龙头。',
          reorder: 'Eat up your vegetables. = Eat your vegetables up. | 把你的蔬菜吃光。',
        },
      ],
      listening: [
        'Turn off the [light/TV/computer]. | 把灯关掉。',
        'Use both sides of the paper. | 纸的[两面都要用/一面要涂色/边上别写字]。',
        'We use too much plastic. | 我们用了太多的[塑料/电/水]。',
        'It lasts for [two/three/four] hours. | 它持续两个小时。',
        'How can we save water? | 我们怎样才能节约用水？ | [Turn off the tap./Use plastic bags./Colour the Earth.]',
        "Amy's project is about water. Ben's is about electricity. | 埃米的课题是关于水的，本的是关于电的。 | What is Ben's project about? | 本的课题是关于什么的？ | [electricity/water/vegetables]",
      ],
      speaking: [
        'The Earth is our home. | 地球是我们的家园。',
        "Don't waste food. | 不要浪费食物。",
        "Let's say no to plastic bags. | 让我们对塑料袋说不。",
        'I use a cup to brush my teeth. | 我用杯子接水刷牙。',
      ],
    },
    {
      number: 7,
      title: say('旧物新生', 'Old things, new life'),
      pages: [83, 94],
      topic: 'environment',
      scenario: 'green-team',
      words: `glass; bottle; cardboard; box; be made of; button; happen; hat; do with; throw away; recycling bin;
        truck; recycling centre; go to sleep; sort; recycle; grey; clever`,
      patterns: [
        {
          rule: 'phrases',
          fill: 'This hat is made [of/on/at] cardboard. | 这顶帽子是硬纸板做的。',
          reorder: "Don't throw away the box. = Don't throw the box away. | 别把盒子扔掉。",
          quizFill: 'The bottle is made [of/on/at] glass. | 这个瓶子是玻璃做的。',
        },
        {
          rule: 'can',
          fill: 'We can [recycle/recycles/recycled] glass. | 我们可以回收玻璃。',
          reorder: 'What can we do with old bottles? | 我们能用旧瓶子做什么？',
        },
      ],
      listening: [
        'Its eyes are two [buttons/bottles/balls]. | 它的眼睛是两颗纽扣。',
        'A [truck/bus/ship] takes them to the recycling centre. | 一辆卡车把它们运到回收中心。',
        'Put it in the [grey/blue/red] bin. | 把它放进灰色的垃圾桶。',
        'We sort our rubbish. | 我们[给垃圾分类/扔掉垃圾/捡起垃圾]。',
        'What is this bottle made of? | 这个瓶子是什么做的？ | [Glass./A truck./In the recycling bin.]',
        'Lily made a hat from an old box. | 莉莉用一个旧盒子做了一顶帽子。 | What did Lily make? | 莉莉做了什么？ | [hat/box/bottle]',
      ],
      speaking: [
        'What a clever idea! | 多聪明的主意！',
        'It goes in the recycling bin. | 它该放进回收箱。',
        'What happens to old glass? | 旧玻璃会被怎样处理？',
        "Let's recycle these boxes. | 我们把这些盒子回收了吧。",
      ],
    },
    {
      number: 8,
      title: say('过去和现在', 'Then and now'),
      pages: [95, 105],
      topic: 'past',
      scenario: 'then-and-now',
      words: `high-speed train; e-book; meeting; shop; smart; win; surprise; wrong; change; life; in the past;
        travel; office; these days; work from home; pay; cash; helper; fifty; email; technology`,
      patterns: [
        {
          rule: 'past-regular',
          fill: 'In the past, people [used/use/using] cash. | 过去，人们用现金。',
          reorder: 'Technology changed our lives. | 科技改变了我们的生活。',
          quizReorder: 'My grandpa used cash. | 我的爷爷以前用现金。',
        },
        {
          rule: 'present-simple',
          fill: 'These days, Mum [works/work/working] from home. | 如今，妈妈在家办公。',
          reorder: 'Dad reads e-books. | 爸爸读电子书。',
          quizFill: 'My sister [reads/read/reading] e-books these days. | 我的姐姐如今读电子书。',
        },
      ],
      listening: [
        'We travel by [high-speed train/plane/ship]. | 我们坐高铁旅行。',
        'I often write emails. | 我经常[写电子邮件/读电子书/用现金]。',
        'Dad has a meeting in his office. | 爸爸在办公室[开会/购物/写邮件]。',
        'This [robot/computer/smartphone] is a smart helper. | 这个机器人是个智能帮手。',
        'In the past Grandpa wrote letters. Now he writes emails. | 爷爷过去写信，现在写电子邮件。 | What did he write in the past? | 他过去写什么？ | [letters/emails/e-books]',
        'How did people pay fifty years ago? | 五十年前人们怎样付钱？ | [With cash./With smartphones./By train.]',
      ],
      speaking: [
        'Life is different these days. | 如今的生活不一样了。',
        'What a big surprise! | 真是个大惊喜！',
        'We can shop on the internet. | 我们可以在网上购物。',
        'Technology makes travel easy. | 科技让出行变得方便。',
      ],
    },
  ],
};
