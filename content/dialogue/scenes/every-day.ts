/** Everyday life, in the words of grade 2. */
export const EVERY_DAY = {
  'my-best-friend': `
Lucy | classmate | 同学 | Tell Lucy about a friend | 向露西介绍好朋友 | handshake
Hi! I'm Lucy. Let's talk about friends. | 嗨！我是露西。我们聊聊朋友吧。 | @hello
Is your best friend a boy or a girl? | 你最好的朋友是男孩还是女孩？ | My friend is a {girl/boy}. | 我的朋友是女孩。
Is your friend tall or short? | 你的朋友个子高还是矮？ | My friend is [tall]. | 我的朋友很高。 # Say how your friend looks | 说说朋友的样子
Does your friend have long hair? | 你的朋友留长头发吗？ | Yes, she does. | 是的。 | Like me! | 和我一样！ | Short hair is cool. | 短头发很酷。
What do you do together? | 你们一起做什么？ | We [play games] together. | 我们一起玩游戏。 # Say what you do together | 说说你们一起做什么
What does your friend like to eat? | 你的朋友喜欢吃什么？ | My friend likes [noodles]. | 我的朋友喜欢面条。
I have a best friend too. Ask me who! | 我也有最好的朋友。问问我是谁！ | {Who} is your best {friend}? | 你最好的朋友是谁？ | It's Amy. She can play the piano. | 是埃米。她会弹钢琴。 # Ask about Lucy's friend | 问问露西的朋友
What can your friend do? | 你的朋友会做什么？ | My friend can [swim]. | 我的朋友会游泳。
Do you help your friend? | 你会帮助你的朋友吗？ | @do | You are a good friend! | 你真是个好朋友！ | You can help one day. | 以后会有机会的。
Let's make a card for your friend. What colour? | 给你的朋友做张卡片吧。用什么颜色？ | Let's make it [yellow]. | 做成黄色的吧。
Your card is so pretty! | 你的卡片真漂亮！ | @thanks
It's time to go home. Goodbye! | 该回家了。再见！ | @bye | Say hello to your friend for me! | 替我向你的朋友问好！`,
  'school-week': `
Ben | pen friend | 笔友 | Compare your school weeks | 比一比你们的课程表 | spiral-calendar
Hello! I'm Ben, from London. | 你好！我是本，来自伦敦。 | @hello
What day is it today? | 今天星期几？ | It's [Monday]. | 今天星期一。 | ~. Thank you! | ~。谢谢！ # Say the day | 说出今天星期几
Chinese, music or science? What do you have today? | 语文、音乐还是科学？你今天有什么课？ | We have [Chinese]. | 我们有语文课。
And what's your favourite? | 你最喜欢哪门课？ | I like [music]. | 我喜欢音乐。 | ~! I like it too. | ~！我也喜欢。 # Name a subject you like | 说出喜欢的科目
What do I like at school? Ask me! | 我喜欢什么课呢？问问我吧！ | {What/which} do you {like/favourite} at school? | 你在学校喜欢什么课？ | I love science! | 我最爱科学！ # Ask what Ben likes | 问问本喜欢什么课
Do you have homework every day? | 你每天都有作业吗？ | @do | Me too! | 我也是！ | Wow, time to play! | 哇，有时间玩了！
What do you do at playtime? | 课间你做什么？ | I [skip] with my friends. | 我和朋友们跳绳。
Do you have lunch at school? | 你在学校吃午饭吗？ | @do | I do too. | 我也是。 | Lunch at home is nice. | 在家吃午饭也很好。
What's your favourite day? | 你最喜欢星期几？ | I like [Friday]. | 我喜欢星期五。
Do you go to school on Saturday? | 你星期六上学吗？ | No, I don't. | 不上。 | Wow, on Saturday too! | 哇，星期六也上！ | Good, you can play! | 真好，可以玩了！
Your school is great! | 你的学校真棒！ | @thanks
Here comes my teacher. Goodbye! | 我的老师来了。再见！ | @bye | Have a good week! | 祝你这周愉快！`,
  'weather-call': `
Lily | friend in London | 在伦敦的朋友 | Swap weather news | 聊聊两地的天气 | sun-behind-rain-cloud
Hello! This is Lily, in London. | 喂！我是莉莉，我在伦敦。 | @hello
How are you today? | 你今天好吗？ | @fine
What's the weather like there? | 你那儿天气怎么样？ | It's [sunny] here. | 这儿是晴天。 | ~! I see. | ~！知道啦。 # Tell your weather | 说说你那儿的天气
Now ask me about the weather here! | 现在问问我这儿的天气吧！ | What's the {weather} like in London? | 伦敦的天气怎么样？ | It's cold and rainy here. | 这儿很冷，还在下雨。 # Ask about London | 问问伦敦的天气
Do you like rainy days? | 你喜欢下雨天吗？ | @do | Then come to London! | 那就来伦敦吧！ | I like sunny days too. | 我也更喜欢晴天。
I'm wearing a coat. What are you wearing? | 我穿着外套。你穿着什么？ | I'm wearing [a T-shirt]. | 我穿着T恤。 # Say what you are wearing | 说说你穿着什么
My umbrella is red. What colour is your umbrella? | 我的伞是红色的。你的伞是什么颜色？ | It's [green]. | 是绿色的。
What do you do on windy days? | 刮风天你做什么？ | I [fly a kite]. | 我放风筝。
Does it snow there in winter? | 你那儿冬天下雪吗？ | Yes, it does. | 是的，会下雪。 | You can make a snowman! | 你可以堆雪人！ | Oh, no snowman for you. | 哦，那就堆不了雪人了。
What weather do you like? | 你喜欢什么天气？ | I like [warm] days. | 我喜欢暖和的日子。
I have a picture of London for you! | 我有一张伦敦的照片要送给你！ | @thanks
Mum is calling me. Goodbye! | 妈妈在叫我。再见！ | @bye | Have a nice day! | 祝你今天愉快！`,
  'favourite-season': `
Sam | friend | 朋友 | Talk through the four seasons | 聊聊一年四季 | maple-leaf
Hi! I'm Sam. What a nice day! | 嗨！我是萨姆。天气真好！ | @hello
What's your favourite season? | 你最喜欢哪个季节？ | I like [summer]. | 我喜欢夏天。 | ~ is great! | ~很棒！ # Name your season | 说出喜欢的季节
What's the weather like then? | 那时天气怎么样？ | It's [hot]. | 天气很热。
What can you do in that season? | 那个季节你可以做什么？ | I can [swim]. | 我可以游泳。 # Say what you do then | 说说那时做什么
What do you wear then? | 那时你穿什么？ | I wear [shorts]. | 我穿短裤。
Now ask me about my favourite season! | 现在问问我最喜欢的季节吧！ | {What/which} is your favourite {season}? | 你最喜欢哪个季节？ | Winter! I love snow. | 冬天！我喜欢雪。 # Ask Sam's season | 问问萨姆喜欢的季节
Can you make a snowman? | 你会堆雪人吗？ | @can | Let's make a big one! | 我们堆个大的吧！ | I can help you. | 我可以帮你。
What colour are the flowers in spring? | 春天的花是什么颜色的？ | They are [pink]. | 是粉色的。
What fruit do you eat in autumn? | 秋天你吃什么水果？ | I eat [pears]. | 我吃梨。
Do you like ice cream in summer? | 夏天你喜欢吃冰激凌吗？ | @do | Me too! | 我也是！ | Cold water is good too. | 凉水也不错。
This picture of the seasons is for you. | 这幅四季图送给你。 | @thanks
Here comes my bus. Goodbye! | 我的车来了。再见！ | @bye | See you in your favourite season! | 在你最喜欢的季节再见！`,
  'my-day': `
Amy | school reporter | 校园小记者 | Tell Amy about your day | 向埃米讲讲你的一天 | alarm-clock
Hello! I'm Amy, from the school radio. | 你好！我是校园广播站的埃米。 | @hello
When do you get up? | 你几点起床？ | I get up at [seven]. | 我七点起床。 | ~! I see! | ~点。知道啦！ # Say when you get up | 说出几点起床
What do you have for breakfast? | 你早饭吃什么？ | I have [eggs]. | 我吃鸡蛋。
Do you walk to school? | 你走路上学吗？ | @do | Walking is good for you. | 走路对身体好。 | I see. I go by bus. | 这样啊。我坐公交车。
When do you have lunch? | 你几点吃午饭？ | I have lunch at [twelve]. | 我十二点吃午饭。 | ~! Me too! | ~点。我也是！
What do you do in the afternoon? | 你下午做什么？ | I [play football]. | 我踢足球。 # Say what you do | 说说下午做什么
When do I go home? Ask me! | 我几点回家呢？问问我吧！ | {When/what time} do you go {home}? | 你几点回家？ | I go home at four. | 我四点回家。 # Ask about Amy's day | 问问埃米的一天
What do you like for dinner? | 你晚饭喜欢吃什么？ | I like [rice]. | 我喜欢米饭。
Do you watch TV every day? | 你每天看电视吗？ | No, I don't. | 不是。 | I watch a little too. | 我也看一会儿。 | That's good for your eyes. | 这对眼睛好。
When do you go to bed? | 你几点睡觉？ | I go to bed at [nine]. | 我九点睡觉。 | ~! Sleep well! | ~点。睡个好觉！
You talk very well! | 你说得真好！ | @thanks
That's all for today. Goodbye! | 今天就到这里。再见！ | @bye | What a great day you have! | 你的一天真精彩！`,
  'helping-at-home': `
Grandpa | Ben's grandpa | 本的爷爷 | Help tidy the house | 帮忙收拾屋子 | broom
Good morning! Come in, please. | 早上好！请进。 | @hello
Oh, I'm tired, and there are so many things to do! | 哎呀，我累了，还有好多事要做！ | I can {help/let me} you. | 我可以帮你。 | Thank you, my child! | 谢谢你，孩子！ # Offer to help | 主动帮忙
Cook, tidy or make the bed? What can you do? | 做饭、整理还是铺床？你会做什么？ | I can [make the bed]. | 我会铺床。 # Name a chore | 说出一样家务
Do you tidy your room at home? | 你在家整理自己的房间吗？ | @do | Good for you! | 真不错！ | We can do this one together. | 这间我们可以一起整理。
What toy is that under the sofa? | 沙发下面是什么玩具？ | It's [a ball]. | 是一个球。
Take these books. Ask me where they go! | 拿着这些书。问问我放哪儿！ | {Where} do the {books/book} go? | 这些书放在哪儿？ | On the desk, please. | 请放在书桌上。 # Ask where things go | 问东西放哪儿
Look at all the socks! How many are there? | 看这些袜子！有几只？ | There are [eight]. | 有八只。
Can you water the flowers? | 你能浇浇花吗？ | @can | The flowers are happy now. | 花儿现在可高兴了。 | OK, I can do that. | 好，我来浇。
Let's cook lunch. What do you want? | 我们做午饭吧。你想吃什么？ | I want [dumplings]. | 我想吃饺子。 | ~! Good idea. | ~！好主意。
Are you tired now? | 你现在累吗？ | @am | Come and sit on the sofa. | 来沙发上坐坐。 | You are so strong! | 你真有劲儿！
The house is tidy. Have some fruit! | 屋子整洁了。吃点水果吧！ | @thanks
It's time to go home. Goodbye! | 该回家了。再见！ | @bye | You are a great help! | 你真是个好帮手！`,
  'weekend-plans': `
Tom | friend | 朋友 | Plan a day out with Tom | 和汤姆约好出去玩 | kite
Hi! It's Tom. The weekend is coming! | 嗨！我是汤姆。周末快到了！ | @hello
What do you like doing at the weekend? | 你周末喜欢做什么？ | I like [drawing]. | 我喜欢画画。
The park, the zoo or the cinema? Where can we go? | 公园、动物园还是电影院？我们去哪儿？ | Let's go to the [park]. | 我们去公园吧。 | ~! Good idea. | ~！好主意。 # Choose a place | 选一个地方
On Saturday or Sunday? | 星期六还是星期日？ | Let's go on [Sunday]. | 我们星期日去吧。 | ~ is good for me. | ~我可以。 # Choose a day | 定好哪一天
Now ask me when we can meet! | 现在问问我几点见面吧！ | {When/what time} can we {meet}? | 我们几点见面？ | At nine in the morning. | 上午九点。 # Ask when to meet | 问几点见面
How can we get there? | 我们怎么去？ | We can go [by bus]. | 我们可以坐公交车去。
Who can take us? | 谁可以带我们去？ | My [mum] can take us. | 我妈妈可以带我们去。
What do you want for lunch? | 你午饭想吃什么？ | I want [noodles]. | 我想吃面条。
Do you have homework this weekend? | 这个周末你有作业吗？ | @do | Let's do it on Friday. | 我们星期五就做完吧。 | Great, we can play all day! | 太好了，可以玩一整天！
And what can we do on a rainy day? | 要是下雨，我们做什么？ | We can [read]. | 我们可以看书。
I can take an umbrella for you. | 我可以帮你带把伞。 | @thanks
See you at the weekend! | 周末见！ | @bye | It's going to be a great day! | 那一定是很棒的一天！`,
  'festival-visit': `
Lucy | visitor from London | 伦敦来的客人 | Share Chinese New Year | 带露西过春节 | red-paper-lantern
Hello! I'm Lucy. Can I come in? | 你好！我是露西。我可以进来吗？ | {Come in/yes/sure/welcome/hello/hi/OK}, please! | 请进！ | Thank you! | 谢谢！
Happy New Year! | 新年快乐！ | {Happy New Year/happy Chinese New Year/happy Spring Festival/you too/same to you}, Lucy! | 新年快乐，露西！ | Thank you! | 谢谢！ # Give a New Year wish | 送上新年祝福
Your home is so pretty! What's the New Year colour? | 你家真漂亮！新年用什么颜色？ | It's [red]. | 是红色。
What do you eat at New Year? | 你们过年吃什么？ | We eat [dumplings]. | 我们吃饺子。 | ~! I want some too. | ~！我也想吃。 # Name a festival food | 介绍一种节日美食
Who cooks the big dinner? | 谁做年夜饭？ | My [grandma] does. | 我奶奶做。
Do you wear new clothes? | 你们穿新衣服吗？ | @do | You look great! | 你看起来真棒！ | Old clothes are nice too. | 旧衣服也很好。
What do you do with your family? | 你和家人一起做什么？ | We [watch TV]. | 我们看电视。
Do you like firecrackers? | 你喜欢鞭炮吗？ | @do | Wow, what a big noise! | 哇，声音真大！ | I know, they make a big noise! | 是啊，太响了！
I have a favourite festival too. Ask me! | 我也有最喜欢的节日。问问我吧！ | {What/which} is your favourite {festival/holiday}? | 你最喜欢什么节日？ | Christmas! We have a big tree. | 圣诞节！我们有一棵大树。 # Ask about Lucy's festival | 问问露西的节日
What toy do you want for a present? | 你想要什么玩具当礼物？ | I want [a kite]. | 我想要一个风筝。
Here is a present for you! | 这是送给你的礼物！ | @thanks
It's late now. Goodbye! | 不早了。再见！ | @bye | I love Chinese New Year! | 我爱中国的春节！`,
  'asking-the-way': `
Mr Wang | police officer | 警察 | Find your way in town | 在城里找到路 | world-map
Good afternoon! I'm a policeman. | 下午好！我是警察。 | {Excuse me/hello/hi/good afternoon}, Mr Wang. | 打扰一下，王警官。 | Yes? | 请说。
Are you lost? | 你迷路了吗？ | @am | That's OK. I can help. | 没关系，我来帮你。 | Good. I know all the streets here. | 那就好。这儿的路我都熟。
Where do you want to go? | 你想去哪儿？ | I want to go to the [zoo]. | 我想去动物园。 | ~. I know it well. | ~。我很熟。 # Say where you are going | 说出要去哪儿
Now ask me the way! | 现在向我问路吧！ | {How can I get/how do I get/where/way} there? | 我怎么去那儿？ | Go straight on, then turn left. | 直走，然后左转。 # Ask the way | 问路
Straight on, then left. Now you say it! | 直走，再左转。你来说一遍！ | Go straight on, then turn {left}. | 直走，然后左转。 | That's it! | 就是这样！ # Say the way back | 复述路线
Do you want to walk or go by bus? | 你想走路还是坐公交车？ | I want to go [by bus]. | 我想坐公交车。
Is it near? Ask me! | 那儿近不近？问问我吧！ | Is it {near/far}? | 那儿近吗？ | It's very near, next to the lake. | 很近，就在湖边。
Look, the light is red. What do you do? | 看，红灯亮了。你该怎么做？ | I {stop/wait} here. | 我停下来。 | Right! Go when it's green. | 对！绿灯亮了再走。
Who is going with you? | 谁和你一起去？ | I'm going with my [dad]. | 我和爸爸一起去。
Do you know the way now? | 现在你认识路了吗？ | @do | Great! | 太好了！ | Go straight on, then turn left. | 直走，然后左转。
Take this picture of the streets. | 拿上这张街道图吧。 | @thanks
Have a good time. Goodbye! | 玩得开心。再见！ | @bye | Look left and right on the road! | 过马路要左右看哦！`,
  'getting-to-school': `
Ben | classmate | 同学 | Go to school with Ben | 和本一起去上学 | bus
Good morning! It's time for school. | 早上好！该上学了。 | @hello
How do you go to school? | 你怎么去上学？ | I go to school [by bus]. | 我坐公交车上学。 # Say how you travel | 说说你怎么上学
Who goes with you? | 谁和你一起去？ | I go with my [mum]. | 我和妈妈一起去。
How do I go to school? Ask me! | 我怎么上学呢？问问我吧！ | {How} do you {go/get/come} to school? | 你怎么去上学？ | I walk with my grandpa. | 我和爷爷走路去。 # Ask how Ben travels | 问问本怎么上学
When do you get to school? | 你几点到校？ | I get there at [eight]. | 我八点到。 | ~! Me too! | ~点。我也是！
Can you ride a bike? | 你会骑自行车吗？ | @can | Cool! Let's ride in the park one day. | 真酷！改天去公园骑吧。 | That's OK. Walking is good too. | 没关系，走路也很好。
The light is red! What do we do? | 红灯亮了！我们该怎么做？ | We {stop/wait} here. | 我们停下来。 | Right! | 对！ # Say a road rule | 说出一条交通规则
What colour says go? | 什么颜色表示可以走？ | {Green} says go. | 绿色表示可以走。 | Yes! Let's go. | 对！我们走吧。
What do you go past, a park or a supermarket? | 你会路过公园还是超市？ | I go past the [park]. | 我路过公园。
Are we late? | 我们迟到了吗？ | No, we aren't. | 没有。 | Oh no! Let's go! | 哎呀！快走吧！ | Good, we have time. | 太好了，还有时间。
Your bag is big. I can help you. | 你的书包真大。我来帮你。 | @thanks
Here is my classroom. Goodbye! | 我的教室到了。再见！ | @bye | See you at playtime! | 课间见！`,
};
