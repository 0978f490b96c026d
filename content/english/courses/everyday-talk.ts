import type { CourseSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const everydayTalk: CourseSource = {
  id: 'english-everyday-talk',
  kind: 'topic',
  grades: [4, 6],
  title: say('日常口语：出门用得上', 'Everyday talk: out and about'),
  blurb: say('打电话、点餐、购物、问路，把英语用到生活里。', 'Phone a friend, order a meal, shop and find your way.'),
  units: [
    {
      number: 1,
      title: say('打电话', 'On the phone'),
      topic: 'friends',
      scenario: 'weather-call',
      words: 'phone; call; speak; wait; later; message',
      patterns: [
        {
          rule: 'polite',
          fill: 'Hello, [this/that/she] is Amy speaking. | 你好，我是埃米。',
          reorder: 'May I speak to Ben? | 我可以和本通话吗？',
        },
        {
          rule: 'can',
          fill: 'Can I [take/takes/taking] a message? | 需要我带个口信吗？',
          reorder: 'Can you call me later? | 你能晚点给我打电话吗？',
        },
      ],
      listening: [
        'Please wait a minute. | 请[稍等/再说一遍/晚点再打]。',
        'Call me at [six/eight/four]. | 六点给我打电话。',
        'The [phone/clock/radio] is on the desk. | 电话在书桌上。',
        "Here's a message for you. | 这里有你的[留言/电话/礼物]。",
        "Hello, is that Lily? | 你好，是莉莉吗？ | [Yes, speaking./Yes, I can./It's a phone.]",
        "Tom isn't at home. Please call at seven, not five. | 汤姆不在家，请七点再打，别五点打。 | When should you call? | 应该几点打电话？ | [seven/five/nine]",
      ],
      speaking: [
        "Who's calling, please? | 请问是哪位？",
        'Please call back later. | 请稍后再打来。',
        'Can I speak to Sam? | 我能和萨姆通话吗？',
        'Thanks for calling. | 谢谢你的来电。',
      ],
    },
    {
      number: 2,
      title: say('点餐', 'Ordering a meal'),
      topic: 'food',
      scenario: 'at-the-restaurant',
      words: 'menu; soup; salad; hamburger; delicious; ready',
      patterns: [
        {
          rule: 'want',
          fill: "I'd [like/likes/liking] a salad. | 我想要一份沙拉。",
          reorder: 'Would you like some soup? | 你想喝点汤吗？',
        },
        {
          rule: 'can',
          fill: '[Can/Am/Do] I see the menu? | 我可以看看菜单吗？',
          reorder: 'Can I have a hamburger? | 我可以要一个汉堡包吗？',
        },
      ],
      listening: [
        "I'd like the [soup/salad/fish], please. | 请给我来份汤。",
        'This [hamburger/sandwich/cake] is delicious. | 这个汉堡包很好吃。',
        'A table for [three/two/five], please. | 请给我们一张三人桌。',
        'Your food is ready. | 您的餐[好了/很烫/很好吃]。',
        "What would you like to drink? | 您想喝点什么？ | [Juice, please./A salad, please./It's delicious.]",
        'We have no soup today, but we have salad. | 今天没有汤，但是有沙拉。 | What can you have? | 可以点什么？ | [salad/soup/hamburger]',
      ],
      speaking: [
        'The menu, please. | 请给我菜单。',
        'We are ready now. | 我们现在可以点了。',
        'No onions in my salad, please. | 我的沙拉里请不要放洋葱。',
        "It's delicious, thank you. | 很好吃，谢谢。",
      ],
    },
    {
      number: 3,
      title: say('买东西', 'Going shopping'),
      topic: 'shopping',
      scenario: 'at-the-shop',
      words: 'buy; size; cheap; expensive; try on; pay',
      patterns: [
        {
          rule: 'how-questions',
          fill: 'How [much/many/old] is this cap? | 这顶帽子多少钱？',
          reorder: 'How can I pay? | 我可以怎么付款？',
          quizFill: 'How [much/many/old] are the shoes? | 这双鞋多少钱？',
        },
        {
          rule: 'describing',
          fill: "It's too [expensive/cheap/small]. | 它太贵了。",
          reorder: 'This size is too big. | 这个尺码太大了。',
        },
      ],
      listening: [
        'I want to buy a [sweater/cap/skirt]. | 我想买一件毛衣。',
        'These socks are cheap. | 这些袜子很[便宜/贵/长]。',
        'Can I try on the [shoes/shorts/gloves]? | 我可以试穿这双鞋吗？',
        'What size do you wear? | 你穿什么[尺码/颜色/衣服]？',
        "Good morning. Can I help you? | 早上好，需要帮忙吗？ | [Yes, I want a T-shirt./Yes, it's cheap./You're welcome.]",
        'The red bag is expensive. The blue one is cheap. | 红色的包很贵，蓝色的很便宜。 | Which one is cheap? | 哪个便宜？ | [blue/red/black]',
      ],
      speaking: [
        'Can I try it on? | 我可以试穿一下吗？',
        'Do you have my size? | 有我穿的尺码吗？',
        "I'll buy this one. | 我要买这个。",
        'Where do I pay? | 我在哪里付款？',
      ],
    },
    {
      number: 4,
      title: say('问路', 'Finding the way'),
      topic: 'places',
      scenario: 'asking-the-way',
      words: 'excuse me; turn left; turn right; far; toilet; station',
      patterns: [
        {
          rule: 'directions',
          fill: 'Turn [right/left/far] at the shop. | 在商店向右转。',
          reorder: 'How can I get to the station? | 我怎样才能到车站？',
        },
        {
          rule: 'there-be',
          fill: '[Is/Are/Do] there a toilet near here? | 这附近有厕所吗？',
          reorder: 'Is there a station near here? | 这附近有车站吗？',
        },
      ],
      listening: [
        'Where is the [toilet/station/hospital]? | 厕所在哪里？',
        'Now [turn left/turn right/go straight on]. | 现在向左转。',
        "It's not far. | [不远/很远/不在这里]。",
        'Take bus number [twelve/twenty/two] to the station. | 坐十二路公共汽车去车站。',
        "Is the park far from here? | 公园离这里远吗？ | [No, it's very near./Yes, I am./Excuse me.]",
        'Go past the school. The toilet is next to the station. | 走过学校，厕所就在车站旁边。 | What is next to the toilet? | 厕所旁边是什么？ | [station/school/hospital]',
      ],
      speaking: [
        "Excuse me, I'm lost. | 打扰一下，我迷路了。",
        'Is it far? | 远吗？',
        'Turn left at the station. | 在车站向左转。',
        'Thank you for your help. | 谢谢你的帮助。',
      ],
    },
    {
      number: 5,
      title: say('约朋友', 'Making plans'),
      topic: 'hobbies',
      scenario: 'weekend-plans',
      words: 'free; join; film; party; maybe; meet',
      patterns: [
        {
          rule: 'yes-no',
          fill: '[Are/Do/Is] you free on Sunday? | 你星期日有空吗？',
          reorder: 'Do you want to join us? | 你想加入我们吗？',
        },
        {
          rule: 'lets',
          fill: "Let's [meet/meets/meeting] at three. | 我们三点见吧。",
          reorder: "Let's see a film. | 我们去看电影吧。",
          quizReorder: "Let's go to the park. | 我们去公园吧。",
        },
      ],
      listening: [
        'Come to my party on Saturday. | [星期六/星期日/星期五]来参加我的聚会吧。',
        "Let's meet at the [cinema/station/school]. | 我们在电影院见吧。",
        'The film is at [four/two/seven]. | 电影四点开始。',
        'Maybe tomorrow. | 也许[明天/今天/下周]吧。',
        "Would you like to join us? | 你愿意加入我们吗？ | [Yes, I'd love to./It's a film./I'm ten.]",
        "I'm busy on Friday, but I'm free on Sunday. | 我星期五很忙，但星期日有空。 | When can we meet? | 我们哪天能见面？ | [Sunday/Friday/Monday]",
      ],
      speaking: [
        'When are you free? | 你什么时候有空？',
        'Can I join you? | 我可以加入你们吗？',
        'Sorry, maybe tomorrow. | 抱歉，也许明天可以。',
        'See you at the party! | 聚会上见！',
      ],
    },
    {
      number: 6,
      title: say('关心别人', 'Showing you care'),
      topic: 'feelings',
      scenario: 'cheer-up-a-friend',
      words: 'feel; worried; better; hurt; rest; matter',
      patterns: [
        {
          rule: 'question-words',
          fill: '[How/What/Who] do you feel? | 你感觉怎么样？',
          reorder: 'What is the matter? | 怎么了？',
        },
        {
          rule: 'should',
          fill: 'You should [rest/rests/resting] now. | 你现在应该休息。',
          reorder: 'You should see a doctor. | 你应该去看医生。',
        },
      ],
      listening: [
        'My [foot/hand/ear] hurts. | 我的脚疼。',
        'You look worried. | 你看起来很[担心/累/开心]。',
        'I feel much better. | 我感觉[好多了/很难过/很冷]。',
        'Rest on the [sofa/bed/chair]. | 在沙发上休息一下吧。',
        "I don't feel well today. | 我今天不太舒服。 | [I'm sorry to hear that./Good job!/Me first!]",
        "Amy's leg is better, but her arm still hurts. | 埃米的腿好些了，但手臂还疼。 | What still hurts? | 哪里还疼？ | [arm/leg/nose]",
      ],
      speaking: [
        'Are you feeling better? | 你感觉好些了吗？',
        "Don't be worried. | 别担心。",
        'Does it hurt? | 疼吗？',
        'Have a good rest. | 好好休息。',
      ],
    },
  ],
};
