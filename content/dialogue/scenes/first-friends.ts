/** At school and at home, in the words of grade 1. */
export const FIRST_FRIENDS = {
  'new-friend': `
Amy | new classmate | 新同学 | Get to know Amy | 和新同学埃米交朋友 | waving-hand
Hello! I'm Amy. I'm new here. | 你好！我是埃米，我是新来的。 | @hello # Say hello | 打个招呼
You can be Ben or Lily. What's your name? | 你可以扮演本或莉莉。你叫什么名字？ | @name | What a nice name! | 真好听的名字！ # Say a name | 介绍自己
How are you? | 你好吗？ | @fine
How old are you? | 你几岁了？ | I'm [seven]. | 我七岁。
How old am I? Ask me! | 我几岁呢？问问我吧！ | {How old} are you? | 你几岁了？ | I'm eight. | 我八岁。 # Ask Amy's age | 问问埃米几岁
Look at my new bag. What colour do you like? | 看我的新书包。你喜欢什么颜色？ | I like [red]. | 我喜欢红色。 | ~! I like it too. | ~！我也喜欢。
I have a dog. Do you like dogs? | 我有一只狗。你喜欢狗吗？ | @do | You can play with my dog! | 你可以和我的狗玩！ | That's OK. I have a cat too. | 没关系，我还有一只猫。
What toy do you have? | 你有什么玩具？ | I have [a ball]. | 我有一个球。
I can dance. What can you do? | 我会跳舞。你会做什么？ | I can [sing]. | 我会唱歌。
Let's play together, OK? | 我们一起玩，好吗？ | @ok | I'm so happy! | 我太开心了！ | OK, let's sit here. | 好，那我们坐在这儿吧。
This pencil is for you. | 这支铅笔送给你。 | @thanks
There's my mother. Goodbye! | 我妈妈来了。再见！ | @bye | See you, my new friend! | 再见，我的新朋友！`,
  'family-photo': `
Ben | friend | 朋友 | Show Ben a family photo | 给本看全家福 | framed-picture
Hi! I'm Ben. | 嗨！我是本。 | @hello
Is that a family photo? | 那是一张全家福吗？ | @is | Let's look at it! | 我们来看看吧！ | Oh, the photo is here! | 哦，照片在这儿！
Is this your mother or your sister? | 这是你的妈妈还是姐姐？ | This is my [mother]. | 这是我的妈妈。 # Say who it is | 介绍一位家人
And this? Your father or your grandpa? | 这位呢？是爸爸还是爷爷？ | This is my [grandpa]. | 这是我的爷爷。
Is he tall or short? | 他个子高还是矮？ | He is [tall]. | 他很高。 # Say how he looks | 说说他的样子
Look, a baby! Is it you? | 看，一个宝宝！是你吗？ | @is | You are so cute! | 你真可爱！ | Oh! The baby is cute. | 哦！这个宝宝真可爱。
How many faces can you count? | 你能数出几张脸？ | I can count [four]. | 我能数出四张。
Do you have a cat? | 你有猫吗？ | @do | I like cats! | 我喜欢猫！ | You can play with my cat. | 你可以和我的猫玩。
Do I have a sister? Ask me! | 我有姐妹吗？问问我吧！ | Do you {have} a {sister/brother}? | 你有姐妹吗？ | Yes, a sister and a brother. | 有，一个姐姐和一个弟弟。 # Ask about Ben's family | 问问本的家人
My sister can swim. What can you do? | 我姐姐会游泳。你会做什么？ | I can [dance]. | 我会跳舞。
Your photo is very nice! | 你的照片真好看！ | @thanks
My father is here. Goodbye! | 我爸爸来了。再见！ | @bye | Say hello to your family! | 替我向你的家人问好！`,
  'lost-and-found': `
Ms Li | teacher | 老师 | Get your things back | 找回你的东西 | backpack
Good morning! I'm Ms Li. | 早上好！我是李老师。 | @hello
Can I help you? | 需要我帮忙吗？ | @please | Sure! | 没问题！ | OK. You can have a look. | 好，你可以看一看。
What are you looking for? | 你在找什么？ | I'm looking for my [schoolbag]. | 我在找我的书包。 | ~. Let's see. | ~。我们找找看。 # Say what you lost | 说出丢了什么
What colour is it? | 它是什么颜色的？ | It's [blue]. | 它是蓝色的。 | ~. OK. | ~。好的。 # Say its colour | 说出它的颜色
Is it big or small? | 它是大的还是小的？ | It's [big]. | 它是大的。 | ~. I see. | ~。知道了。
Is your name on it? | 上面有你的名字吗？ | @is | Good. That helps! | 好，这就好找了！ | That's OK. Let's look. | 没关系，我们找找看。
Is it under the desk or the chair? | 它在书桌下面还是椅子下面？ | It's under the [desk]. | 它在书桌下面。 | Yes, there it is! | 对，就在那儿！
Here you are. | 给你。 | @thanks # Say thank you | 说声谢谢
Look, a pen. Is it your pen? | 看，一支钢笔。是你的吗？ | @is | Here is your pen. | 给你钢笔。 | OK. It can go in the box. | 好，那就放进盒子里。
My ruler is lost too! Can you see it? | 我的尺子也丢了！你看见了吗？ | @can | Oh, there it is. Thank you! | 哦，在那儿。谢谢你！ | Oh, it's in my hand! | 哦，它就在我手里！
Are you happy now? | 你现在开心吗？ | @am | Me too! | 我也是！ | Oh, I'm sorry. | 哦，真抱歉。
Go to your classroom now. Goodbye! | 现在回教室吧。再见！ | @bye | See you at school! | 学校里见！`,
  'classroom-helper': `
Ms Wang | teacher | 老师 | Get the classroom ready | 帮老师准备上课 | school
Good morning! | 早上好！ | @hello # Greet the teacher | 向老师问好
How are you? | 你好吗？ | @fine
Can you help me? | 你能帮帮我吗？ | @can | Thank you! | 谢谢你！ | That's OK. We can do it together. | 没关系，我们一起做。
It's hot. What can you open, the door or the window? | 好热。你可以打开什么，门还是窗户？ | I can open the [window]. | 我可以打开窗户。 | ~. Thank you! | ~。谢谢！
Look at my desk. What can you see? | 看我的桌子。你能看到什么？ | I can see [a book]. | 我能看到一本书。 # Name a school thing | 说出一样文具
Count the chairs, please. How many? | 请数一数椅子。有几把？ | There are [ten]. | 有十把。
Can I have a pencil, please? | 请给我一支铅笔好吗？ | @here | Thank you! | 谢谢！
You can't see the crayons. Ask me where! | 你找不到蜡笔。问问我在哪儿！ | {Where} are the {crayons/crayon}? | 蜡笔在哪儿？ | They're in the box. | 在盒子里。 # Ask where things are | 问东西在哪儿
What colour crayon do you want? | 你想要什么颜色的蜡笔？ | I want [green]. | 我想要绿色。 | ~. Here you are. | ~。给你。
Are you tired? | 你累了吗？ | @am | Sit down, please. | 请坐下吧。 | You are so strong! | 你真有劲儿！
The classroom looks nice. This book is for you! | 教室真漂亮。这本书送给你！ | @thanks
Go and play now. Goodbye! | 去玩吧。再见！ | @bye | See you, my little helper! | 再见，我的小帮手！`,
  'art-class': `
Lucy | classmate | 同学 | Colour a picture together | 一起给画涂颜色 | artist-palette
Hi! I'm Lucy. Let's colour! | 嗨！我是露西。我们来涂色吧！ | @hello
What's your favourite colour? | 你最喜欢什么颜色？ | I like [red]. | 我喜欢红色。 | ~! I like it too. | ~！我也喜欢。 # Say a colour you like | 说出喜欢的颜色
Here is a tree. What colour is it? | 这是一棵树。它是什么颜色的？ | It's [green]. | 它是绿色的。
I have the crayons. Ask me for one! | 蜡笔在我这儿。向我要一支吧！ | {Can I/may I} have a {crayon}, please? | 请给我一支蜡笔好吗？ | Sure. Here you are! | 当然，给你！ # Ask for a crayon | 借一支蜡笔
How many apples are on our tree? | 我们的树上有几个苹果？ | There are [five]. | 有五个。
What animal is under the tree? | 树下是什么动物？ | It's [a cat]. | 是一只猫。 | ~! So cute! | ~！真可爱！ # Add an animal | 添一只小动物
Is it big or small? | 它是大的还是小的？ | It's [small]. | 它是小的。
Can I have your eraser, please? | 可以借一下你的橡皮吗？ | @here | Thanks! | 谢谢！
Look, my dog is blue! Do you like it? | 看，我的狗是蓝色的！你喜欢吗？ | @do | Thank you! | 谢谢！ | OK, now it's brown. | 好吧，现在它是棕色的了。
Let's put a house here, OK? | 我们在这儿画座房子，好吗？ | @ok | What a nice house! | 多漂亮的房子！ | OK, no house. | 好，不画房子。
Your colours are so nice! | 你涂的颜色真好看！ | @thanks
Class is over. Goodbye! | 下课了。再见！ | @bye | I like colouring with you! | 我喜欢和你一起涂色！`,
  'make-a-robot': `
Tom | friend | 朋友 | Build a funny robot | 做一个有趣的机器人 | robot
Hello! I'm Tom. We are making a robot! | 你好！我是汤姆。我们来做机器人！ | @hello
Is our robot big or small? | 我们的机器人是大的还是小的？ | It's [big]. | 它是大的。
Here is the head. How many eyes? | 这是头。要几只眼睛？ | I want [three]. | 我想要三只。 | ~! Now it can see. | ~！现在它能看见了。 # Say how many eyes | 说出有几只眼睛
Ears, hands or legs? What do you want now? | 耳朵、手还是腿？你现在想装什么？ | I want [legs]. | 我想要腿。 | ~. Here you are! | ~。给你！ # Name a body part | 说出一个身体部位
Do you want a long nose on it? | 你想给它装个长鼻子吗？ | @do | It looks like an elephant! | 它看起来像大象！ | OK, a short nose. | 好，那就短鼻子。
You can't see the mouth. Ask me where! | 你找不到嘴巴。问问我在哪儿！ | {Where} is the {mouth}? | 嘴巴在哪儿？ | It's in the box. | 在盒子里。
What colour is the body? | 身体是什么颜色的？ | It's [yellow]. | 是黄色的。
Can I have that foot, please? | 请把那只脚给我好吗？ | @here | Now it can stand up! | 现在它能站起来了！
What can our robot do? | 我们的机器人会做什么？ | It can [dance]. | 它会跳舞。 # Say what it can do | 说说它会做什么
Touch its head! Is it happy? | 摸摸它的头！它开心吗？ | @is | Look, it's dancing! | 看，它在跳舞！ | Oh, it's tired. | 哦，它累了。
The robot is for you! | 这个机器人送给你！ | @thanks
I'm going now. Goodbye! | 我要走了。再见！ | @bye | See you! See you, robot! | 再见！再见，机器人！`,
  'hide-and-seek': `
Lily | friend | 朋友 | Find the hidden toys | 找出藏起来的玩具 | package
Hi! I'm Lily. | 嗨！我是莉莉。 | @hello
I can't see my toys. Can you help? | 我找不到玩具了。你能帮忙吗？ | @can | Thank you! | 谢谢你！ | That's OK. Let's look together. | 没关系，我们一起找。
Look at the bed and the desk. Where is my ball? | 看看床和书桌。我的球在哪儿？ | It's under the [bed]. | 它在床下面。 | ~! Yes, there it is! | ~！对，就在那儿！ # Say where the ball is | 说出球在哪儿
What colour is the ball? | 球是什么颜色的？ | It's [red]. | 是红色的。
Open the box. What toy is in it? | 打开盒子。里面是什么玩具？ | It's [a doll]. | 是一个娃娃。 | ~! My favourite! | ~！我最喜欢了！ # Name a toy | 说出一样玩具
Is my kite behind the door? | 我的风筝在门后面吗？ | @is | Good, I have it now. | 太好了，找到了。 | Oh, it's on the chair! | 哦，它在椅子上！
I know where the bear is. Ask me! | 我知道小熊在哪儿。问问我吧！ | {Where} is the {bear}? | 小熊在哪儿？ | It's behind you! | 就在你身后！ # Ask where the bear is | 问小熊在哪儿
Look, my cars! How many can you see? | 看，我的小汽车！你能看到几辆？ | I can see [four]. | 我能看到四辆。
Now you can't see me! Where am I? | 现在你看不到我了！我在哪儿？ | You are behind the [door]. | 你在门后面。 | Yes, here I am! | 对，我在这儿！
Now you go. Are you under the table? | 轮到你藏了。你在桌子下面吗？ | @am | I can see you! | 我看到你了！ | Oh, there you are! | 哦，原来你在那儿！
You are so good at this! | 你玩得真好！ | @thanks
All my toys are here. Goodbye! | 玩具都找到了。再见！ | @bye | Thank you for your help! | 谢谢你帮忙！`,
  mealtime: `
Grandma | Amy's grandma | 埃米的奶奶 | Have lunch at Amy's home | 在埃米家吃午饭 | steaming-bowl
Hello! Sit down, please. | 你好！请坐。 | @hello
Are you hungry? | 你饿了吗？ | @am | Let's eat! | 我们开饭吧！ | OK, have a little. | 好，那就少吃一点。
We have rice, noodles and fish. What do you want? | 有米饭、面条和鱼。你想吃什么？ | I want [noodles], please. | 我想吃面条。 | ~. Here you are! | ~。给你！ # Ask for some food | 说出想吃什么
Do you like vegetables? | 你喜欢蔬菜吗？ | @do | Good! Have some. | 真好！吃一些吧。 | Oh, but they are good for you! | 哦，可是蔬菜对你有好处！
Milk, juice or water? | 要牛奶、果汁还是水？ | Some [milk], please. | 请给我一些牛奶。 | ~. Here you are. | ~。给你。 # Choose a drink | 选一种饮料
Do you want an egg? | 你要鸡蛋吗？ | @please | Here is a big one. | 给你一个大的。 | OK, no egg. | 好，不要鸡蛋。
What do I like? Ask me! | 我喜欢吃什么呢？问问我吧！ | {What} do you {like}? | 你喜欢什么？ | I like fish and rice. | 我喜欢鱼和米饭。
Can I have the tea, please? | 请把茶递给我好吗？ | @here | Thank you! | 谢谢你！
Apples, pears or bananas? What do you like? | 苹果、梨、香蕉，你喜欢哪个？ | I like [apples]. | 我喜欢苹果。
This big one is for you. | 这个大的给你。 | @thanks # Say thank you | 说声谢谢
Can you help me with the table? | 你能帮我收拾桌子吗？ | @can | What a good child! | 真是个好孩子！ | That's OK. I can do it. | 没关系，我来吧。
Go and play now. Goodbye! | 去玩吧。再见！ | @bye | It's nice to eat with you! | 和你一起吃饭真开心！`,
  'getting-dressed': `
Sam | friend | 朋友 | Dress up for a day out | 穿好衣服出去玩 | t-shirt
Good morning! It's me, Sam. | 早上好！是我，萨姆。 | @hello
Let's go and play. Is it hot? | 我们出去玩吧。天热吗？ | @is | I want my shorts! | 我要穿短裤！ | OK, no shorts for me. | 好，那我不穿短裤了。
What do you want to put on? | 你想穿什么？ | I want [a T-shirt]. | 我想穿T恤。 # Choose your clothes | 选一件衣服
What colour do you want? | 你想要什么颜色？ | I want [white]. | 我想要白色。 | ~ looks good on you! | 你穿~很好看！ # Say the colour | 说出颜色
Is this your sock? | 这是你的袜子吗？ | @is | Here you are. | 给你。 | Oh, it's my sock! | 哦，是我的袜子！
You can't see your shoes. Ask me where! | 你找不到鞋了。问问我在哪儿！ | {Where} are my {shoes/shoe}? | 我的鞋在哪儿？ | They're under the bed. | 在床下面。 # Ask for your shoes | 问鞋在哪儿
Are your shoes big or small? | 你的鞋是大还是小？ | They are [small]. | 它们很小。
Do you like my green shirt? | 你喜欢我的绿衬衫吗？ | @do | Thanks! It's new. | 谢谢！这是新的。 | OK, I have a red one too. | 好吧，我还有一件红的。
Can I have my bag, please? | 请把包递给我好吗？ | @here | Thanks! | 谢谢！
What toy do you want in the bag? | 你想在包里放什么玩具？ | I want [a kite]. | 我想放一个风筝。
You look very nice! | 你看起来真棒！ | @thanks
See you at the door! | 门口见！ | @bye | Let's go and play! | 我们去玩喽！`,
};
