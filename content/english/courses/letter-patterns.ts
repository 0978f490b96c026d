import type { CourseSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const letterPatterns: CourseSource = {
  id: 'english-letter-patterns',
  kind: 'topic',
  grades: [3, 6],
  title: say('自然拼读：见词能读', 'Phonics: letter patterns'),
  blurb: say(
    '学会六组拼读规律，见到新词敢读，听到单词会拼。',
    'Six patterns that let you read a new word and spell what you hear.',
  ),
  units: [
    {
      number: 1,
      title: say('短元音', 'Short vowels'),
      topic: 'phonics',
      scenario: 'my-best-friend',
      words: 'cat; cap; bag; bed; pen; pig; six; dog; box; cup; bus',
      patterns: [
        {
          rule: 'short-vowels',
          fill: 'This is my [cup/cap/cat]. | 这是我的杯子。',
          reorder: 'The cat is in the bag. | 猫在包里。',
          quizFill: 'My [bag/bed/box] is red. | 我的包是红色的。',
        },
        {
          rule: 'short-vowels',
          fill: 'I have a big [bed/bag/bus]. | 我有一张大床。',
          reorder: 'The dog is on the box. | 狗在盒子上。',
        },
      ],
      listening: [
        'Where is my [cap/cup/cat]? | 我的帽子在哪里？',
        'The [pig/pen/bag] is here. | 那头猪在这里。',
        'Here comes the [bus/box/bed]. | 公共汽车来了。',
        'I have a red [bag/bed/box]. | 我有一个红色的包。',
        'The pen is in the box, not in the bag. | 钢笔在盒子里，不在包里。 | Where is the pen? | 钢笔在哪里？ | [box/bag/bus]',
        'Six pigs and ten dogs. | 六头猪和十只狗。 | How many pigs? | 有几头猪？ | [six/ten/seven]',
      ],
      speaking: [
        'The fat cat has a cap. | 这只胖猫有一顶帽子。',
        'Ben has ten red pens. | 本有十支红钢笔。',
        'Six big pigs sit down. | 六头大猪坐下了。',
        'The duck runs to the bus. | 鸭子跑向公共汽车。',
      ],
    },
    {
      number: 2,
      title: say('不发音的 e', 'Magic e'),
      topic: 'phonics',
      scenario: 'birthday-party',
      words: 'cake; lake; plane; kite; bike; five; nose; home; cute',
      patterns: [
        {
          rule: 'magic-e',
          fill: "Let's make a [cake/lake/kite]. | 我们做个蛋糕吧。",
          reorder: 'I like my bike. | 我喜欢我的自行车。',
          quizFill: 'This is a big [lake/cake/bike]. | 这是一个大湖。',
        },
        {
          rule: 'magic-e',
          fill: 'The cat is [cute/cut/kite]. | 这只猫很可爱。',
          reorder: 'I ride my bike home. | 我骑自行车回家。',
        },
      ],
      listening: [
        'I have a white [kite/bike/cake]. | 我有一只白色的风筝。',
        'Look at the [lake/cake/plane]. | 看那个湖。',
        'This is my [nose/home/bike]. | 这是我的鼻子。',
        'I am [five/nine/six]. | 我五岁。',
        'The kite is by the lake. | 风筝在湖边。 | What is by the lake? | 什么在湖边？ | [kite/bike/cake]',
        'Nine cakes and five planes. | 九个蛋糕和五架飞机。 | How many planes? | 有几架飞机？ | [five/nine/four]',
      ],
      speaking: [
        'Take the cake to the lake. | 把蛋糕带到湖边去。',
        'Five nice white kites. | 五只漂亮的白风筝。',
        "It's time to go home. | 该回家了。",
        'What a cute nose! | 多可爱的鼻子！',
      ],
    },
    {
      number: 3,
      title: say('sh、ch、th、wh', 'sh, ch, th and wh'),
      topic: 'phonics',
      scenario: 'school-week',
      words: 'ship; sheep; fish; chair; chicken; three; mouth; whale; white',
      patterns: [
        {
          rule: 'consonant-pairs',
          fill: 'I see a [ship/sheep/chair]. | 我看见一艘轮船。',
          reorder: 'She has a fish. | 她有一条鱼。',
          quizFill: 'The [sheep/ship/chair] is white. | 这只绵羊是白色的。',
        },
        {
          rule: 'consonant-pairs',
          fill: 'I have [three/tree/white] chairs. | 我有三把椅子。',
          reorder: 'Where is the white whale? | 那头白色的鲸在哪里？',
        },
      ],
      listening: [
        'Look at the [sheep/ship/fish]. | 看那只绵羊。',
        'This is my [chair/shirt/mouth]. | 这是我的椅子。',
        'The [whale/ship/sheep] is very big. | 这头鲸很大。',
        'I have [chicken/fish/rice] for lunch. | 我午饭吃鸡肉。',
        'The sheep is on the ship. | 绵羊在轮船上。 | What is on the ship? | 轮船上有什么？ | [sheep/fish/chair]',
        'Three whales and thirteen fish. | 三头鲸和十三条鱼。 | How many whales? | 有几头鲸？ | [three/thirteen/thirty]',
      ],
      speaking: [
        'Show me the ship. | 给我看看那艘轮船。',
        'The child is on the chair. | 小孩坐在椅子上。',
        'Open your mouth. | 张开你的嘴。',
        'What a white whale! | 多么白的一头鲸！',
      ],
    },
    {
      number: 4,
      title: say('ee、ea、ai、ay', 'ee, ea, ai and ay'),
      topic: 'phonics',
      scenario: 'weather-call',
      words: 'bee; tree; green; tea; leaf; rain; train; play; day',
      patterns: [
        {
          rule: 'vowel-pairs',
          fill: 'I see a [bee/tea/tree]. | 我看见一只蜜蜂。',
          reorder: 'The leaf is green. | 叶子是绿色的。',
          quizFill: 'This is a big [tree/tea/train]. | 这是一棵大树。',
        },
        {
          rule: 'vowel-pairs',
          fill: 'We go by [train/rain/tree]. | 我们坐火车去。',
          reorder: 'We play in the rain. | 我们在雨中玩。',
        },
      ],
      listening: [
        'I like green [tea/trees/trains]. | 我喜欢绿茶。',
        'Listen to the [rain/train/bee]. | 听听雨声。',
        'Look at the big [tree/leaf/bee]. | 看那棵大树。',
        'Here comes the [train/rain/plane]. | 火车来了。',
        'The bee is on a leaf. | 蜜蜂在一片叶子上。 | What is the bee on? | 蜜蜂在什么上面？ | [leaf/train/tea]',
        'Fifteen bees are in three trees. | 十五只蜜蜂在三棵树上。 | How many bees? | 有几只蜜蜂？ | [fifteen/three/thirteen]',
      ],
      speaking: [
        'I see three green trees. | 我看见三棵绿树。',
        'Tea for me, please. | 请给我茶。',
        "Let's play all day. | 我们玩一整天吧。",
        'The train is in the rain. | 火车在雨中。',
      ],
    },
    {
      number: 5,
      title: say('oa、ow、oo', 'oa, ow and oo'),
      topic: 'phonics',
      scenario: 'weekend-plans',
      words: 'boat; coat; road; snow; window; moon; zoo; book; foot',
      patterns: [
        {
          rule: 'vowel-pairs',
          fill: 'Put on your [coat/boat/cat]. | 穿上你的外套。',
          reorder: 'The snow is on the road. | 雪落在路上。',
          quizFill: 'I see a small [boat/coat/book]. | 我看见一条小船。',
        },
        {
          rule: 'vowel-pairs',
          fill: 'Look at the [moon/book/zoo]. | 看月亮。',
          reorder: 'This is a good book. | 这是一本好书。',
        },
      ],
      listening: [
        'I have a yellow [boat/coat/book]. | 我有一条黄色的小船。',
        'Open the [window/book/box]. | 打开窗户。',
        'This is my [foot/book/boat]. | 这是我的脚。',
        'I love the [snow/moon/road]. | 我喜欢雪。',
        'My coat is in the boat. | 我的外套在小船里。 | Where is my coat? | 我的外套在哪里？ | [boat/road/snow]',
        'I can see the moon from my window. | 我从窗户能看见月亮。 | What can I see? | 我能看见什么？ | [moon/snow/boat]',
      ],
      speaking: [
        'Show me the yellow coat. | 给我看看那件黄外套。',
        'The zoo is cool. | 动物园真酷。',
        'Look at my book. | 看看我的书。',
        'I know the road. | 我认识这条路。',
      ],
    },
    {
      number: 6,
      title: say('ar、or、ir、ur', 'ar, or, ir and ur'),
      topic: 'phonics',
      scenario: 'getting-to-school',
      words: 'car; star; park; horse; fork; bird; girl; nurse; purple',
      patterns: [
        {
          rule: 'vowels-with-r',
          fill: 'I see a [star/car/fork]. | 我看见一颗星星。',
          reorder: 'The car is in the park. | 小汽车在公园里。',
          quizFill: 'This is my [horse/nurse/fork]. | 这是我的马。',
        },
        {
          rule: 'vowels-with-r',
          fill: 'She is a [nurse/horse/bird]. | 她是一名护士。',
          reorder: 'The girl has a bird. | 这个女孩有一只鸟。',
        },
      ],
      listening: [
        'Here is your [fork/horse/car]. | 这是你的叉子。',
        'Look at the [bird/nurse/star]. | 看那只鸟。',
        'I can draw a [horse/house/fork]. | 我会画马。',
        'Dad has a new [car/card/cap]. | 爸爸有一辆新车。',
        'The bird is on the horse. | 鸟站在马背上。 | What is on the horse? | 马背上有什么？ | [bird/girl/star]',
        'The girl has a purple skirt and a green shirt. | 女孩有一条紫裙子和一件绿衬衫。 | What colour is the skirt? | 裙子是什么颜色的？ | [purple/green/pink]',
      ],
      speaking: [
        'The farm is near the park. | 农场在公园附近。',
        'The horse is short. | 这匹马很矮。',
        'The first girl is thirteen. | 第一个女孩十三岁。',
        'The nurse likes purple. | 这位护士喜欢紫色。',
      ],
    },
  ],
};
