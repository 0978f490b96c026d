import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pep6b: BookSource = {
  publisher: 'pep',
  grade: 6,
  term: 'spring',
  revision: null,
  units: [
    {
      number: 1,
      title: say('你有多高？', 'How tall are you?'),
      pages: [2, 11],
      topic: 'body',
      scenario: 'my-best-friend',
      words: `younger; older; taller; shorter; longer; thinner; heavier; bigger; smaller; stronger; dinosaur; hall;
        metre; than; both; kilogram; countryside; lower; shadow; smarter; become`,
      patterns: [
        {
          rule: 'comparing',
          fill: 'The dinosaur is [taller/tall/more tall] than the tree. | 这只恐龙比那棵树高。',
          reorder: 'I am older than my cousin. | 我比我的表弟年龄大。',
        },
        {
          rule: 'how-questions',
          fill: 'How [heavy/tall/old] are you? | 你有多重？',
          reorder: 'How tall is that dinosaur? | 那只恐龙有多高？',
        },
        {
          rule: 'continuous',
          fill: 'My shadow is [becoming/become/becomes] longer. | 我的影子正在变长。',
          reorder: 'The sun is getting lower. | 太阳正越落越低。',
        },
      ],
      listening: [
        'Tom is [stronger/shorter/younger] than me. | 汤姆比我强壮。',
        'This dinosaur is [twelve/twenty/two] metres long. | 这只恐龙有十二米长。',
        'Your bag is heavier than mine. | 你的包比我的[重/大/小]。',
        'My dog is thinner than yours. | [我的狗比你的瘦/你的狗比我的瘦/我的狗比你的聪明]。',
        'How tall is the hall? | 这个大厅有多高？ | [About ten metres./About ten kilograms./About ten years.]',
        'Lily is taller than Amy. Lucy is taller than both of them. | 莉莉比埃米高。露西比她们俩都高。 | Who is shorter than Lily? | 谁比莉莉矮？ | [Amy/Lucy/Amy and Lucy]',
      ],
      speaking: [
        'My feet are bigger than yours. | 我的脚比你的大。',
        'My sister is two years younger. | 我妹妹比我小两岁。',
        'Reading makes us smarter. | 阅读让我们更聪明。',
        'Do you have a smaller size? | 你们有小一点儿的尺码吗？',
      ],
    },
    {
      number: 2,
      title: say('上个周末', 'Last weekend'),
      pages: [12, 21],
      topic: 'past',
      scenario: 'last-holiday',
      words: `cleaned; stayed; washed; watched; had; had a cold; slept; read#past; saw; last; yesterday; before;
        drank; show#noun; magazine; better; faster; hotel; fixed; broken; lamp; loud; enjoy; stay`,
      patterns: [
        {
          rule: 'past-regular',
          fill: 'I [cleaned/clean/cleaning] my room last Saturday. | 我上周六打扫了我的房间。',
          reorder: 'Dad fixed the broken lamp. | 爸爸修好了那盏坏了的灯。',
        },
        {
          rule: 'past-questions',
          fill: 'Did you [enjoy/enjoyed/enjoying] the show? | 你喜欢那场演出吗？',
          reorder: 'What did you do {yesterday}? | 你昨天做了什么？',
        },
        {
          rule: 'past-irregular',
          fill: 'I [had/have/has] a cold last weekend. | 我上周末感冒了。',
          reorder: 'We saw a good film. | 我们看了一部好电影。',
        },
      ],
      listening: [
        'I [washed/watched/fixed] it yesterday. | 我昨天把它洗了。',
        'Grandpa drank some [tea/milk/soup] before bed. | 爷爷睡前喝了些茶。',
        'I stayed at home and slept. | 我待在家里[睡觉/看电视/看杂志]了。',
        'The music in the hotel was too loud. | 旅馆里的[音乐太吵了/灯坏了/演出很好看]。',
        'How was your weekend? | 你周末过得怎么样？ | [It was fine, thanks./I will stay at home./Yes, I did.]',
        'On Saturday I washed my clothes. On Sunday I read a magazine. | 星期六我洗了衣服。星期日我看了一本杂志。 | What did she do on Saturday? | 她星期六做了什么？ | [washed clothes/read a magazine/saw a show]',
      ],
      speaking: [
        'I watched a show last night. | 我昨晚看了一场演出。',
        'We enjoyed our stay. | 我们住得很愉快。',
        'I slept well and I feel better. | 我睡得很好，感觉好些了。',
        'The lamp in my room is broken. | 我房间里的灯坏了。',
      ],
    },
    {
      number: 3,
      title: say('你去了哪里？', 'Where did you go?'),
      pages: [22, 31],
      topic: 'travel',
      scenario: 'last-holiday',
      words: `went; camp; went camping; fish#verb; went fishing; rode; hurt; ate; took; took pictures; bought; gift;
        fell; off; mule; Turpan; could; till; beach; basket; part#role; licked; laughed`,
      patterns: [
        {
          rule: 'past-irregular',
          fill: 'We [went/go/going] camping last month. | 我们上个月去野营了。',
          reorder: 'I fell off my bike. | 我从自行车上摔了下来。',
        },
        {
          rule: 'past-questions',
          fill: 'Where [did/do/were] you go last summer? | 去年夏天你去了哪里？',
          reorder: 'Did you go to Turpan? | 你去吐鲁番了吗？',
          quizReorder: 'Did you ride a horse? | 你骑马了吗？',
        },
        {
          rule: 'past-regular',
          fill: 'The dog [licked/laughed/fell] my hand yesterday. | 昨天那只狗舔了我的手。',
          reorder: 'We played on the beach. | 我们在海滩上玩了。',
        },
      ],
      listening: [
        'I rode a [horse/bike/camel] last week. | 我上周骑了马。',
        'Mum bought a [basket/hat/kite]. | 妈妈买了一个篮子。',
        'I went fishing with my uncle. | 我和叔叔去[钓鱼/野营/拍照]了。',
        'We talked and laughed till nine. | 我们说说笑笑，[一直到九点/从九点开始/一直到五点]。',
        'How did you get to the beach? | 你们是怎样去海滩的？ | [We went by bus./We ate seafood./We went last week.]',
        'In Turpan, Tom rode a mule and Amy took pictures. They both ate grapes. | 在吐鲁番，汤姆骑了骡子，埃米拍了照。他们都吃了葡萄。 | What did they both do? | 他们俩都做了什么？ | [ate grapes/rode a mule/took pictures]',
      ],
      speaking: [
        'I bought a gift for you. | 我给你买了一份礼物。',
        'We took pictures of our camp. | 我们给营地拍了照片。',
        'We could see the sea from there. | 从那里我们能看见大海。',
        'I ate a lot of fruit. | 我吃了许多水果。',
      ],
    },
    {
      number: 4,
      title: say('过去和现在', 'Then and now'),
      pages: [32, 41],
      topic: 'past',
      scenario: 'then-and-now',
      words: `dining hall; grass; gym; ago; cycling; go cycling; ice-skate; badminton; star; easy; look up; internet;
        different; active; race; nothing; thought; felt; cheetah; trip#verb; woke; dream`,
      patterns: [
        {
          rule: 'past-be',
          fill: 'There [was/were/is] no gym here ten years ago. | 十年前这里没有体育馆。',
          reorder: 'The old dining hall was small. | 以前的餐厅很小。',
          quizReorder: 'Our gym was very small. | 我们的体育馆以前很小。',
        },
        {
          rule: 'can',
          fill: "Two years ago, I [couldn't/can't/don't] ice-skate. | 两年前我还不会滑冰。",
          reorder: 'I can play badminton {now}. = I can now play badminton. | 我现在会打羽毛球了。',
        },
        {
          rule: 'past-irregular',
          fill: 'I [felt/feel/feeling] happy when I woke up. | 我醒来时感到很开心。',
          reorder: 'I thought it was easy. | 我原以为它很容易。',
        },
      ],
      listening: [
        'I love [badminton/cycling/football] now. | 我现在喜欢羽毛球。',
        'There was a [cheetah/dinosaur/star] in my dream. | 我的梦里有一只猎豹。',
        'We look up words on the internet. | 我们在网上[查单词/看比赛/买东西]。',
        'There was nothing here but grass. | 这里以前[只有草/没有草/只有体育馆]。',
        "Was there a gym in your school? | 你们学校以前有体育馆吗？ | [No, there wasn't./No, I didn't./Yes, I could.]",
        'Lucy was quiet before. Now she is active, and she often goes cycling. | 露西以前很文静。现在她很活跃，经常去骑自行车。 | What was Lucy like before? | 露西以前是什么样的？ | [quiet/active/strong]',
      ],
      speaking: [
        'Our school is very different now. | 我们的学校现在大不一样了。',
        'I was short three years ago. | 三年前我个子很矮。',
        'I tripped, but I finished the race. | 我绊倒了，但我跑完了比赛。',
        "Let's go cycling this weekend. | 这个周末我们去骑自行车吧。",
      ],
    },
  ],
};
