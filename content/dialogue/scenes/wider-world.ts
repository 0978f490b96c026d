/** For grades 4 to 6. */
export const WIDER_WORLD = {
  'at-the-shop': `
Mr Li | shopkeeper | 店主 | Buy fruit for a picnic | 为野餐买水果 | basket
Good morning! Welcome to my shop. | 早上好！欢迎光临。 | @hello # Say hello | 打个招呼
What fruit would you like? | 你想要什么水果？ | I want [apples], please. | 我想要苹果。 | ~. Here you are! | ~。给你！ # Ask for some fruit | 买一些水果
My grapes are very sweet. Would you like to try one? | 我的葡萄很甜。想尝一颗吗？ | @please | Here is a big one. | 给你一颗大的。 | OK, no grapes today. | 好，今天不要葡萄。
How many people are going to the picnic? | 有几个人去野餐？ | There are [four] of us. | 我们有四个人。
What would you like to drink? | 你们想喝什么？ | I'd like some [juice]. | 我想要一些果汁。 | ~. Here you are. | ~。给你。
Anything else? I have bread, cake and eggs. | 还要别的吗？有面包、蛋糕和鸡蛋。 | I'd like some [bread]. | 我想要一些面包。 | ~. Good for a picnic! | ~。很适合野餐！ | OK, that's all. | 好，就这些。
Do you need a bag? | 你需要袋子吗？ | @please | The bag is free. | 袋子免费。 | Good, you have your own. | 真好，你自己带了。
Everything is ready. Ask me how much! | 都准备好了。问问我多少钱吧！ | {How much/price/cost} is it? | 多少钱？ | That's twenty yuan, please. | 二十元。 # Ask the price | 问价钱
You can pay here. | 请在这里付钱。 | @here | Thank you very much. | 非常感谢。
Where will you have your picnic? | 你们去哪儿野餐？ | We will go to the [park]. | 我们要去公园。 | ~! What a good place. | ~！真是个好地方。
Take this banana too. It's a gift! | 这根香蕉也拿着，送给你！ | @thanks
Come again soon. Goodbye! | 欢迎再来。再见！ | @bye | Enjoy your picnic! | 祝你野餐愉快！`,
  'at-the-restaurant': `
Lucy | waitress | 服务员 | Order your own dinner | 自己点一顿晚餐 | fork-and-knife-with-plate
Good evening! Welcome! | 晚上好！欢迎光临！ | @hello
A table for how many? | 请问几位？ | A table for [three], please. | 三位。 | ~. This way, please. | ~位。这边请。
I have the menu here. Ask me for it! | 菜单在我这儿。向我要吧！ | Can I see the {menu}, please? | 可以看看菜单吗？ | Of course. Here you are. | 当然，给你。
We have noodles, beef and fish. What would you like? | 我们有面条、牛肉和鱼。你想吃什么？ | I'd like [noodles], please. | 我想要面条。 | ~. Very good! | ~。好的！ # Order a dish | 点一道菜
Would you like some soup? | 要来点汤吗？ | @please | It's tomato soup today. | 今天是西红柿汤。 | OK, no soup. | 好，不要汤。
What would you like to drink? | 你想喝什么？ | I'd like some [tea]. | 我想要茶。 | ~. Just a minute. | ~。请稍等。 # Order a drink | 点一杯饮料
Chopsticks, or a knife and fork? | 要筷子还是刀叉？ | I'd like {chopsticks/knife/fork/spoon}, please. | 请给我筷子。 | Here you are. | 给你。
Here is your food. Be careful, it's hot! | 菜来了。小心烫！ | @thanks
Do you like it? | 你喜欢吗？ | @do | I will tell the cook! | 我会告诉厨师的！ | I'm sorry. I will bring a new one. | 抱歉，我给你换一份。
The fruit is free today. What would you like? | 今天水果免费。你想要什么？ | I'd like some [grapes]. | 我想要一些葡萄。 | ~. Here you are. | ~。给你。
Ready to pay? Ask me how much! | 要结账了吗？问问我多少钱吧！ | {How much/price/cost/bill} is it? | 多少钱？ | That's fifty yuan, please. | 五十元。 # Ask the price | 问价钱
Thank you for coming. Goodbye! | 谢谢光临。再见！ | @bye | Have a lovely evening! | 祝你晚上愉快！`,
  'dream-job': `
Amy | school reporter | 校园小记者 | Talk about your dream job | 聊聊你的理想职业 | briefcase
Hi! I'm Amy. I'm writing about dream jobs. | 嗨！我是埃米，正在写关于理想职业的报道。 | @hello
What subject do you like best? | 你最喜欢哪门课？ | I like [English] best. | 我最喜欢英语。
What are you good at? | 你擅长什么？ | I'm good at [drawing]. | 我擅长画画。
What do you want to be? | 你想做什么工作？ | I want to be [a doctor]. | 我想当医生。 | ~! What a great job. | ~！多棒的工作。 # Name your dream job | 说出理想职业
Why do you like that job? | 你为什么喜欢那份工作？ | {Because/I like/I love/I want to/I can} I want to help people. | 因为我想帮助别人。 | That's a good answer. | 回答得真好。 # Give a reason | 说出理由
Where will you work? | 你会在哪里工作？ | I will work at the [hospital]. | 我会在医院工作。
Is it a hard job? | 这份工作辛苦吗？ | @is | But you can do it! | 但你一定能做到！ | It's easy when you love it. | 喜欢就不觉得难。
I have a dream too. Ask me! | 我也有梦想。问问我吧！ | {What} do you {want to be/dream}? | 你想做什么工作？ | I want to be a writer. | 我想当作家。 # Ask about Amy's dream | 问问埃米的梦想
Who helps you with your dream? | 谁在帮你实现梦想？ | I get help from my [teacher]. | 我的老师在帮我。
What can you do now to get ready? | 你现在可以做什么准备？ | I can {study/read/learn/work/practise} hard. | 我可以努力学习。
I hope your dream comes true! | 希望你梦想成真！ | @thanks
I have my story now. Goodbye! | 我的报道有内容了。再见！ | @bye | Look for it in the school newspaper! | 记得看校报哦！`,
  'cheer-up-a-friend': `
Sam | friend | 朋友 | Help Sam smile again | 让萨姆重新笑起来 | sun-with-face
Oh, hello. It's you. | 哦，你好。是你啊。 | @hello
I don't feel happy today. | 我今天不开心。 | What's the {matter/wrong/why/happen/happened/are you OK}? | 怎么了？ | My team lost the football game. | 我们队输了足球赛。 # Ask what is wrong | 问问他怎么了
I missed the goal in our game. I feel so bad. | 比赛时我没踢进球。我好难受。 | {Don't worry/don't be sad/don't cry/come on/try again/help you/it's OK/that's OK/cheer up/sorry/never mind/next time/all right}, Sam. | 别担心，萨姆。 | Thanks. You are kind. | 谢谢，你真好。 # Say something kind | 说一句安慰的话
Do you sometimes lose games too? | 你有时也会输吗？ | @do | So it's not just me. | 原来不只是我。 | Wow, you can teach me! | 哇，那你可以教我！
What do you do to feel better? | 你会做什么让心情变好？ | I [listen to music]. | 我听音乐。
Who do you talk to on a bad day? | 不开心的时候你找谁聊？ | I talk to my [mum]. | 我找妈妈聊。
Should I try again? | 我应该再试一次吗？ | Yes, you should. | 是的，你应该。 | OK, I will! | 好，我会的！ | OK, I will have a rest first. | 好，那我先休息一下。
What can we do together now? | 我们现在可以一起做什么？ | We can [play games]. | 我们可以玩游戏。 | Good idea! Let's do that. | 好主意！就这么办。 # Suggest something fun | 提议一件开心的事
I'm hungry too. What can we eat? | 我也饿了。我们吃什么？ | Let's have [ice cream]. | 我们吃冰激凌吧。 | ~! Yummy! | ~！真好吃！
Can you come to my next game? | 你能来看我的下一场比赛吗？ | @can | Great! I will look for you. | 太好了！我会找你的。 | That's OK. I will tell you about it. | 没关系，我会讲给你听。
I feel much better. You are a good friend! | 我好多了。你真是好朋友！ | @thanks
I should go home now. Goodbye! | 我该回家了。再见！ | @bye | Look, I'm smiling again! | 看，我又笑了！`,
  'at-the-doctors': `
Doctor Wang | doctor | 医生 | Pretend you have a cold | 假装感冒去看医生 | stethoscope
Good morning. Come in and sit down. | 早上好。请进来坐下。 | @hello
What's the matter? | 你哪里不舒服？ | I have a {cold/cough/fever/headache/toothache/stomachache/flu/hurt/ill/sick/sore/pain/ache}. | 我感冒了。 | I'm sorry to hear that. | 真让人心疼。 # Say what is wrong | 说出哪里不舒服
When did it start? | 什么时候开始的？ | It started {yesterday/today/ago/last/morning/night}. | 昨天开始的。 | I see. | 知道了。 # Say when it began | 说出何时开始
Do you feel hot? | 你觉得发热吗？ | @do | Let me check. Just a little. | 我量一下。只有一点。 | That's good. | 那就好。
Can you open your mouth, please? | 请张开嘴好吗？ | @can | Thank you. It's a little red. | 谢谢。有一点红。 | Don't worry. We can do it later. | 别担心，等会儿再看。
What did you have for breakfast? | 你早饭吃了什么？ | I had [bread]. | 我吃了面包。 | ~. I see. | ~。知道了。
When do you go to bed? | 你几点睡觉？ | I go to bed at [nine]. | 我九点睡觉。 | ~! Sleep is important. | ~点。睡眠很重要。
It's not a big problem. Ask me what to do! | 问题不大。问问我该怎么做吧！ | {What} {should/can/do} I do? | 我该怎么做？ | Drink warm water and have a good rest. | 多喝温水，好好休息。 # Ask for advice | 请医生给建议
Can you stay at home tomorrow? | 你明天能待在家里吗？ | @can | Good. Keep warm. | 好。注意保暖。 | Then please don't run or swim. | 那就别跑步或游泳。
Who can look after you? | 谁可以照顾你？ | My [grandma] can. | 我奶奶可以。
Here is a note for your family. | 这张单子交给你的家人。 | @thanks
You can go home now. Goodbye! | 你可以回家了。再见！ | @bye | When you really feel ill, always tell your family! | 真的不舒服时，一定要告诉家人！`,
  'at-the-library': `
Miss Li | librarian | 图书管理员 | Borrow a good book | 借一本好书 | books
Good afternoon. Welcome to the library. | 下午好。欢迎来到图书馆。 | @hello
Is it your first time here? | 你是第一次来吗？ | @is | Here is your new card. | 这是你的新借书卡。 | Welcome back! | 欢迎回来！
Space, history or animals? What do you like reading about? | 太空、历史还是动物？你喜欢读什么？ | I like books about [space]. | 我喜欢关于太空的书。 | ~! We have lots of those books. | ~！这类书我们有很多。 # Say what you like to read | 说出爱读什么书
Can't find them? Ask me where they are! | 找不到吗？问问我在哪儿！ | {Where} are the {books/book}? | 那些书在哪儿？ | On the shelf by the window. | 在窗边的书架上。
Do you want to take this one home? Ask me! | 想把这本带回家吗？问问我吧！ | Can I {borrow/take/have} {this/it/a book} book? | 我可以借这本书吗？ | Of course you can. | 当然可以。 # Ask to borrow a book | 开口借书
May I see your card, please? | 请出示借书卡好吗？ | @here | Thank you. | 谢谢。
Now ask me how long you can keep it. | 现在问问我可以借多久。 | {How long/when} can I {keep/return} it? | 我可以借多久？ | For two weeks. | 两个星期。 # Ask for how long | 问可以借多久
Do you know a library rule? Tell me one. | 你知道图书馆的规则吗？说一条吧。 | We must be {quiet/quietly/don't eat/don't talk/don't run/can't/mustn't/clean}. | 我们必须保持安静。 | That's right. | 说得对。
Do you read every day? | 你每天都读书吗？ | @do | What a good habit! | 真是好习惯！ | Try ten minutes a day. | 试试每天读十分钟。
Who do you like to read with? | 你喜欢和谁一起读书？ | I read with my [dad]. | 我和爸爸一起读。
Here is a bookmark for you. | 这张书签送给你。 | @thanks
The library is closing. Goodbye! | 图书馆要关门了。再见！ | @bye | Enjoy your book! | 祝你阅读愉快！`,
  'planning-a-trip': `
Lily | travel guide | 导游 | Plan your next holiday | 计划下一个假期 | luggage
Hello! I'm Lily. Let's plan your trip. | 你好！我是莉莉。我们来计划旅行吧。 | @hello
Beijing, Shanghai or Hainan? Where do you want to go? | 北京、上海还是海南？你想去哪儿？ | I want to go to [Beijing]. | 我想去北京。 | ~! A wonderful place. | ~！好地方。 # Choose where to go | 选好目的地
In which season will you go? | 你打算哪个季节去？ | I will go in [summer]. | 我夏天去。
How will you get there? | 你打算怎么去？ | I will go [by train]. | 我坐火车去。 # Say how you will travel | 说出怎么去
Who will go with you? | 谁和你一起去？ | I will go with my [parents]. | 我和父母一起去。
You need to know the weather. Ask me! | 你得了解天气。问问我吧！ | What will the {weather} be like? | 天气会怎么样？ | It will be sunny, with a little wind. | 会是晴天，有一点风。 # Ask about the weather | 问问那里的天气
What clothes will you take? | 你要带什么衣服？ | I will take [a jacket]. | 我要带一件夹克。
What are you going to do there? | 你打算在那儿做什么？ | I'm going to [take photos]. | 我打算拍照。
Do you need a hotel? | 你需要订酒店吗？ | @do | I know a quiet one. | 我知道一家很安静的。 | OK, no hotel. | 好，不订酒店。
What food do you want to try? | 你想尝什么美食？ | I want to try [dumplings]. | 我想尝尝饺子。
Your plan is ready. Here is a map! | 计划做好了。送你一张地图！ | @thanks
That's everything. Goodbye! | 都安排好了。再见！ | @bye | Have a wonderful trip! | 祝你旅途愉快！`,
  'last-holiday': `
Tom | classmate | 同学 | Swap holiday stories | 交换假期故事 | beach-with-umbrella
Hi! Welcome back to school! | 嗨！欢迎回到学校！ | @hello
Did you have a good holiday? | 你假期过得好吗？ | @did | Tell me all about it! | 快给我讲讲！ | Oh, I'm sorry. Tell me about it. | 哦，真遗憾。跟我说说吧。
Where did you go? | 你去了哪儿？ | I {went/stayed/visited/was/Beijing/Shanghai/Hainan/home} to Hainan. | 我去了海南。 | I want to hear more! | 我想多听一些！ # Say where you went | 说出去了哪儿
Who was with you? | 谁和你在一起？ | I was with my [family]. | 我和家人在一起。
How was the weather? | 天气怎么样？ | It was [sunny]. | 是晴天。 | ~. I see. | ~。这样啊。
What did you do there? | 你在那儿做了什么？ | I {swam/played/went/saw/took/read/watched/visited/climbed/ate/did/made/rode/bought} in the sea. | 我在海里游泳了。 | That sounds fun! | 听起来很有趣！ # Say what you did | 说说做了什么
What did you eat? | 你吃了什么？ | I ate [seafood]. | 我吃了海鲜。 | ~! Now I'm hungry. | ~！我都饿了。
Did you take any photos? | 你拍照了吗？ | @did | Please show me later. | 回头给我看看。 | You can draw a picture for me. | 你可以画给我看。
Now ask me about my holiday! | 现在问问我的假期吧！ | Where {did you/was your/about you} go? | 你去了哪儿？ | I went to a farm and rode a horse. | 我去了农场，还骑了马。 # Ask about Tom's holiday | 问问汤姆的假期
Which city do you want to see next time? | 下次你想去哪座城市？ | I want to see [Shanghai]. | 我想去上海。
I bought this little gift for you. | 我给你买了这个小礼物。 | @thanks
There's the bell. Goodbye! | 上课铃响了。再见！ | @bye | I loved your holiday story! | 我很喜欢你的假期故事！`,
  'then-and-now': `
Grandma Li | neighbour | 邻居奶奶 | Find out how life has changed | 看看生活变了多少 | hourglass-done
Hello, dear! Come and see my old photos. | 你好，孩子！来看看我的老照片。 | @hello
This little girl is me! Were you tall or short at five? | 这个小女孩就是我！你五岁时高还是矮？ | I was [short]. | 我那时很矮。 | And look at you now! | 看看你现在！ # Say how you were | 说说你以前的样子
Could you read then? | 那时你会看书吗？ | No, I couldn't. | 不会。 | So early! | 这么早！ | But now you can! | 但现在你会了！
What can you do now? | 你现在会做什么？ | Now I can [swim]. | 现在我会游泳。 # Say what you can do now | 说说现在会什么
I walked to school. How do you go now? | 我那时走路上学。你现在怎么去？ | I go [by car]. | 我坐小汽车去。
Did we have computers? Ask me! | 我们那时有电脑吗？问问我吧！ | {Did you/were there/was there} have {computers/computer/phone/TV}? | 你们那时有电脑吗？ | No, we only had a radio. | 没有，我们只有收音机。 # Ask about the past | 问问过去的事
My school had no library. Does your school have one? | 我的学校没有图书馆。你们学校有吗？ | Yes, it does. | 有。 | How lucky you are! | 你真幸运！ | Just like my old school. | 和我的老学校一样。
What food did you like when you were little? | 你小时候喜欢吃什么？ | I liked [eggs]. | 我那时喜欢鸡蛋。
I had only one toy. What toy did you have? | 我那时只有一个玩具。你有过什么玩具？ | I had [a robot]. | 我有过一个机器人。
Is life better now? | 现在的生活更好吗？ | @is | I think so too. | 我也这么想。 | The old days were good too. | 过去的日子也很好。
You can keep this old photo. | 这张老照片送给你。 | @thanks
It's time for my tea. Goodbye! | 我该喝茶了。再见！ | @bye | Come back for more stories! | 再来听故事啊！`,
  'green-team': `
Ben | team leader | 小队长 | Make your school greener | 让校园更环保 | seedling
Hi! I'm Ben, from the green team. | 嗨！我是环保小队的本。 | @hello
Do you want to help the Earth? | 你想帮助地球吗？ | @do | Welcome to the team! | 欢迎加入！ | Maybe I can give you some ideas. | 也许我能给你一些点子。
What is a green way to go to school? | 怎样上学比较环保？ | We can go [on foot]. | 我们可以走路。 | ~. I see. I always walk. | ~。这样啊。我总是走路。
Look, the water is running! What should we do? | 看，水一直在流！我们该怎么做？ | We should turn it {off/save/stop/close}. | 我们应该把它关掉。 | Yes! That saves water. | 对！这样能节约用水。 # Say how to save water | 说说怎样节水
Do you use both sides of your paper? | 你的纸会两面都用吗？ | @do | That saves trees. | 这样能保护树木。 | Try it. It saves trees. | 试试吧，能保护树木。
What can we recycle? | 我们可以回收什么？ | We can recycle {paper/bottle/plastic/glass/metal/boxes/cans/clothes/book/newspaper}. | 我们可以回收纸。 | Yes, we can use it again. | 对，可以再利用。 # Name something to recycle | 说出可回收的东西
Do you take your own bag to the shop? | 你去商店会自带袋子吗？ | @do | Great, less plastic! | 真棒，少用塑料！ | You can start next time. | 下次可以开始带。
What toy can we make from an old box? | 旧盒子可以做成什么玩具？ | We can make [a robot]. | 我们可以做一个机器人。
We have a job for you. Ask me about it! | 我们有个任务给你。问问我吧！ | {What/how} {can I/should I/job} do? | 我可以做什么？ | You can plant trees with us. | 你可以和我们一起种树。 # Ask how to help | 问问能帮什么忙
Which day can you come and plant trees? | 你哪天能来种树？ | I can come on [Saturday]. | 我星期六能来。
Here is your green team cap! | 这是你的环保小队队帽！ | @thanks
I must water the plants. Goodbye! | 我得去浇花了。再见！ | @bye | The Earth says thank you! | 地球谢谢你！`,
  'space-interview': `
Ms Wang | astronaut | 航天员 | Interview an astronaut | 采访一位航天员 | rocket
Hello! I'm just back from space. | 你好！我刚从太空回来。 | @hello
Do you like looking at the stars? | 你喜欢看星星吗？ | @do | So did I at your age. | 我像你这么大时也喜欢。 | They look wonderful from space! | 从太空看，它们美极了！
Ask me about the food in space! | 问问我太空里的食物吧！ | What do you {eat/food} in space? | 你在太空吃什么？ | Rice, chicken and even mooncakes! | 米饭、鸡肉，还有月饼！ # Ask about space food | 问问太空食物
What food would you take? | 你会带什么吃的？ | I would take [dumplings]. | 我会带饺子。 | ~! Careful, food flies in space. | ~！小心，食物在太空会飘。
Now ask me how I sleep! | 现在问问我怎么睡觉吧！ | How do you {sleep}? | 你怎么睡觉？ | In a sleeping bag on the wall. | 睡在墙上的睡袋里。 # Ask how she sleeps | 问问她怎么睡觉
Guess! What colour is the Earth from space? | 猜猜看！从太空看地球是什么颜色？ | I think it's [blue]. | 我想是蓝色的。 | I saw a blue ball with white clouds. | 我看到的是飘着白云的蓝色圆球。
I exercise every day. What sport do you do? | 我每天锻炼。你做什么运动？ | I play [basketball]. | 我打篮球。
Do you want to go to the moon? | 你想去月球吗？ | @do | Maybe you will one day! | 也许有一天你会去！ | The Earth is a good home. | 地球是个好家园。
What would you like to do in space? | 你想在太空做什么？ | I'd like to [take photos]. | 我想拍照。 # Share your space wish | 说出你的太空愿望
Astronauts study a lot. What subject do you like? | 航天员要学很多东西。你喜欢哪门课？ | I like [maths]. | 我喜欢数学。
This photo of the Earth is for you. | 这张地球的照片送给你。 | @thanks
I must go back to work. Goodbye! | 我得回去工作了。再见！ | @bye | Keep asking good questions! | 要一直这样爱提问哦！`,
};
