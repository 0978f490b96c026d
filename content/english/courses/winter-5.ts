import type { CourseSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const winter5: CourseSource = {
  id: 'english-winter-5',
  kind: 'holiday',
  grades: [5, 5],
  title: say('五年级英语寒假课', 'Grade 5 winter English'),
  blurb: say(
    '六天，谈计划、习惯、感受和春节，句子说得更完整。',
    'Six days on plans, habits, feelings and Spring Festival, in fuller sentences.',
  ),
  units: [
    {
      number: 1,
      title: say('第1天 · 假期计划', 'Day 1 · A holiday plan'),
      topic: 'time',
      scenario: 'weekend-plans',
      words: 'plan; visit; finish; usually; weekend; goal',
      patterns: [
        {
          rule: 'going-to',
          fill: 'I am going to [visit/visits/visiting] my aunt. | 我打算去看望姑姑。',
          reorder: 'We are going to make a plan. | 我们打算订个计划。',
        },
        {
          rule: 'frequency',
          fill: 'I [usually/never/always] read at the weekend. | 我周末通常读书。',
          reorder: 'He always finishes his homework. | 他总是完成作业。',
        },
      ],
      listening: [
        'My goal is to read [five/three/ten] books. | 我的目标是读五本书。',
        'We plan to visit the [museum/cinema/beach]. | 我们计划去参观博物馆。',
        'I usually get up at [seven/nine/six]. | 我通常七点起床。',
        'Finish your homework first. | 先[完成/检查/带上]你的作业。',
        "What's your plan for the weekend? | 你周末有什么计划？ | [I'm going to skate./It's Saturday./I usually do.]",
        'Amy will visit Shanghai. Ben will stay in Beijing. | 埃米要去上海，本要留在北京。 | Where will Ben be? | 本会在哪里？ | [Beijing/Shanghai/Hainan]',
      ],
      speaking: [
        'Here is my holiday plan. | 这是我的假期计划。',
        'I will finish it today. | 我今天会完成它。',
        "What's your goal? | 你的目标是什么？",
        'Come and visit us! | 来我们家做客吧！',
      ],
    },
    {
      number: 2,
      title: say('第2天 · 健康过假期', 'Day 2 · A healthy holiday'),
      topic: 'health',
      scenario: 'at-the-doctors',
      words: 'habit; exercise; healthy; candy; early; enough',
      patterns: [
        {
          rule: 'should',
          fill: 'You should [exercise/exercises/exercising] every day. | 你应该每天锻炼。',
          reorder: 'We should get enough sleep. | 我们应该睡足觉。',
        },
        {
          rule: 'amounts',
          fill: "Don't eat too [much/many/any] candy. | 不要吃太多糖果。",
          reorder: 'I drink enough water. | 我喝足够的水。',
        },
      ],
      listening: [
        'I go to bed early. | 我[睡得早/起得早/睡得晚]。',
        'This [salad/hamburger/cake] is healthy. | 这份沙拉很健康。',
        'I exercise for [thirty/thirteen/forty] minutes. | 我锻炼三十分钟。',
        "That's enough [candy/chocolate/cola] for today. | 今天的糖果吃得够多了。",
        'I feel sleepy every morning. | 我每天早上都很困。 | [Go to bed early./Eat more candy./Good habit!]',
        'Sam runs every day. Tom watches TV all day. | 萨姆每天跑步，汤姆整天看电视。 | Who has a healthy habit? | 谁的习惯健康？ | [Sam/Tom/Ben]',
      ],
      speaking: [
        "Let's exercise together. | 我们一起锻炼吧。",
        'Reading is a good habit. | 阅读是个好习惯。',
        'I want to stay healthy. | 我想保持健康。',
        'No more candy, thanks. | 不要糖果了，谢谢。',
      ],
    },
    {
      number: 3,
      title: say('第3天 · 包饺子', 'Day 3 · Making dumplings'),
      topic: 'food',
      scenario: 'mealtime',
      words: 'dumpling; beef; carrot; cut; plate; delicious',
      patterns: [
        {
          rule: 'commands',
          fill: 'First, [cut/cuts/cutting] the carrots. | 首先，把胡萝卜切好。',
          reorder: 'Put them on the plate. | 把它们放在盘子上。',
        },
        {
          rule: 'want',
          fill: "I'd like [to make/make/making] dumplings. | 我想包饺子。",
          reorder: 'Would you like some beef? | 你想吃点牛肉吗？',
        },
      ],
      listening: [
        'We need some [beef/fish/eggs]. | 我们需要一些牛肉。',
        'Wash the [carrots/tomatoes/potatoes]. | 把胡萝卜洗一洗。',
        'There are [twenty/twelve/fifteen] dumplings on the plate. | 盘子里有二十个饺子。',
        'They smell delicious. | 它们[闻起来/看起来/尝起来]很香。',
        "What's in the dumplings? | 饺子是什么馅的？ | [Beef and carrots./On the plate./Twenty.]",
        'Mum cuts the beef, and I cut the onions. | 妈妈切牛肉，我切洋葱。 | What do I cut? | 我切什么？ | [onions/beef/carrots]',
      ],
      speaking: [
        'I can make dumplings. | 我会包饺子。',
        'Be careful when you cut. | 切的时候要小心。',
        'One more plate, please. | 请再来一盘。',
        'How delicious! | 真好吃！',
      ],
    },
    {
      number: 4,
      title: say('第4天 · 介绍春节', 'Day 4 · All about Spring Festival'),
      topic: 'festivals',
      scenario: 'festival-visit',
      words: 'Spring Festival; celebrate; get together; red packet; lion dance; February',
      patterns: [
        {
          rule: 'time-words',
          fill: 'It is often [in/on/at] February. | 它常常在二月。',
          reorder: 'We get together {in the evening}. | 我们在晚上团聚。',
        },
        {
          rule: 'question-words',
          fill: '[How/Who/Whose] do you celebrate it? | 你们怎样庆祝它？',
          reorder: 'When is Spring Festival? | 春节是什么时候？',
        },
      ],
      listening: [
        'Children get [red packets/mooncakes/candles]. | 孩子们会收到红包。',
        'The lion dance starts at [ten/two/eight]. | 舞狮十点开始。',
        'We celebrate for [fifteen/fifty/five] days. | 我们要庆祝十五天。',
        'Our family gets together. | 我们一家[团聚/旅行/看舞狮]。',
        'What do you eat at Spring Festival? | 你们春节吃什么？ | [Dumplings and fish./Red packets./In February.]',
        'I get two red packets, and my sister gets three. | 我收到两个红包，妹妹收到三个。 | How many do we get in all? | 我们一共收到几个？ | [five/two/three]',
      ],
      speaking: [
        'Happy Spring Festival! | 春节快乐！',
        "Let's watch the lion dance. | 我们去看舞狮吧。",
        'Come and celebrate with us. | 来和我们一起庆祝吧。',
        'I love getting together. | 我喜欢大家聚在一起。',
      ],
    },
    {
      number: 5,
      title: say('第5天 · 冬游', 'Day 5 · A winter trip'),
      topic: 'nature',
      scenario: 'planning-a-trip',
      words: 'mountain; forest; river; trip; hotel; bring',
      patterns: [
        {
          rule: 'there-be',
          fill: 'There [is/are/be] a river in the forest. | 森林里有一条河。',
          reorder: 'Are there any mountains? | 有山吗？',
        },
        {
          rule: 'will',
          fill: 'We will [bring/brings/bringing] warm clothes. | 我们会带上暖和的衣服。',
          reorder: 'The trip will be fun. | 这次旅行会很有趣。',
        },
      ],
      listening: [
        'There is snow on the [mountain/road/tree]. | 山上有雪。',
        'Our hotel is near the [river/station/beach]. | 我们的旅馆在河边。',
        'Bring your [camera/umbrella/gloves]. | 带上你的照相机。',
        'The forest is quiet. | [森林/河流/旅馆]很安静。',
        'How long is the trip? | 这次旅行要多久？ | [Three days./By train./In the forest.]',
        "We'll see the river today and climb the mountain tomorrow. | 我们今天看河，明天爬山。 | Where will we go tomorrow? | 我们明天去哪里？ | [mountain/river/hotel]",
      ],
      speaking: [
        'Have a good trip! | 旅途愉快！',
        'What a high mountain! | 好高的山！',
        "Don't walk on the river ice. | 不要在河面的冰上走。",
        'What should I bring? | 我应该带什么？',
      ],
    },
    {
      number: 6,
      title: say('第6天 · 新学期的心情', 'Day 6 · Feelings about a new term'),
      topic: 'feelings',
      scenario: 'cheer-up-a-friend',
      words: 'excited; worried; subject; classmate; start; ready',
      patterns: [
        {
          rule: 'describing',
          fill: "I'm [excited/worried/ready] about school. | 要上学了，我很兴奋。",
          reorder: 'My classmates are friendly. | 我的同学们很友好。',
        },
        {
          rule: 'joining',
          fill: "I'm worried [because/but/or] maths is hard. | 我很担心，因为数学很难。",
          reorder: 'I am <excited> and <ready>. | 我很兴奋，也准备好了。',
          quizFill: "I'm happy [because/but/or] my classmates are friendly. | 我很开心，因为同学们很友好。",
        },
      ],
      listening: [
        'School starts on Monday. | [星期一/星期三/星期五]开学。',
        'My favourite subject is [science/art/music]. | 我最喜欢的科目是科学。',
        'We have a new classmate. | 我们有一位新[同学/老师/邻居]。',
        'My [schoolbag/bike/desk] is ready. | 我的书包准备好了。',
        "I'm worried about English. | 我担心英语学不好。 | [I can help you./Well done!/It starts today.]",
        'Lucy is excited, but Tom is a little worried. | 露西很兴奋，汤姆却有点担心。 | Who is worried? | 谁在担心？ | [Tom/Lucy/Amy]',
      ],
      speaking: [
        "I'm ready for school. | 我准备好上学了。",
        "Don't be worried. | 别担心。",
        'I want to see my classmates. | 我想见我的同学们。',
        "Let's make a good start. | 让我们开个好头。",
      ],
    },
  ],
};
