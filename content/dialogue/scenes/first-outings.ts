/** Out and about, in the words of grade 1. */
export const FIRST_OUTINGS = {
  'at-the-zoo': `
Sam | zookeeper | 饲养员 | Meet the zoo animals | 认识动物园的动物 | panda
Hello! Welcome to the zoo! | 你好！欢迎来到动物园！ | @hello
What animals do you like? | 你喜欢什么动物？ | I like [pandas]. | 我喜欢熊猫。 | ~! My favourite too! | ~！我也最喜欢！ # Name an animal you like | 说出喜欢的动物
Look in the tree! What's that? | 看树上！那是什么？ | It's [a monkey]. | 是一只猴子。 | ~! It's looking at you. | ~！它正看着你呢。
Here is an elephant. Is it big or small? | 这是大象。它是大还是小？ | It's [big]. | 它很大。 # Describe an animal | 说说动物的样子
Do you want to see the snake? | 你想看蛇吗？ | @do | Look, it's so long! | 看，它好长！ | OK, no snakes! | 好，不看蛇！
You can't see the tiger. Ask me where! | 你看不到老虎。问问我在哪儿！ | {Where} is the {tiger}? | 老虎在哪儿？ | It's behind that tree. | 在那棵树后面。 # Ask where the tiger is | 问老虎在哪儿
How many lions can you see? | 你能看到几只狮子？ | I can see [three]. | 我能看到三只。
What colour is that bird? | 那只鸟是什么颜色的？ | It's [blue]. | 是蓝色的。
The bear is hungry. An apple or a pear? | 熊饿了。给它苹果还是梨？ | Here is [an apple]. | 给它一个苹果。 | ~! The bear is happy. | ~！熊很开心。
Bears can swim. Can you swim? | 熊会游泳。你会吗？ | @can | Like a fish! | 像鱼一样！ | That's OK. Look at the bear! | 没关系，看熊游吧！
This toy panda is for you. | 这只玩具熊猫送给你。 | @thanks
The animals are tired now. Goodbye! | 动物们累了。再见！ | @bye | The pandas say goodbye too! | 熊猫也在跟你说再见！`,
  'on-the-farm': `
Grandpa Li | farmer | 农场主 | Help on the farm | 在农场帮忙 | cow-face
Good morning! Welcome to my farm. | 早上好！欢迎来到我的农场。 | @hello
Look over there! What animal is that? | 看那边！那是什么动物？ | It's [a cow]. | 是一头奶牛。 | ~! It likes you. | ~！它喜欢你。 # Name an animal | 说出一种动物
Is it big or small? | 它是大还是小？ | It's [big]. | 它很大。
Help me count the ducks. How many? | 帮我数数鸭子。有几只？ | There are [six]. | 有六只。 | ~! Thank you. | ~！谢谢你。 # Count the ducks | 数一数鸭子
Do you like pigs? | 你喜欢猪吗？ | @do | This little pig likes you too! | 这只小猪也喜欢你！ | OK, let's go on. | 好，我们往前走。
I have a box here. Ask me what's in it! | 我这儿有个盒子。问问我里面是什么！ | {What} is in the {box}? | 盒子里是什么？ | Five eggs! | 五个鸡蛋！ # Ask what is in the box | 问盒子里有什么
Here is my horse. What colour is it? | 这是我的马。它是什么颜色的？ | It's [brown]. | 是棕色的。
Do you want to sit on the horse? | 你想骑一骑马吗？ | @please | Up you go! | 上去喽！ | OK. You can say hello to it. | 好，你可以跟它打个招呼。
I have apples and pears. What do you like? | 我有苹果和梨。你喜欢什么？ | I like [pears]. | 我喜欢梨。
Here is a big bag for you. | 这一大袋送给你。 | @thanks
Are you tired? | 你累了吗？ | @am | Sit under the tree. | 在树下坐坐吧。 | You are so strong! | 你真有劲儿！
The cows are hungry. I'm going now. Goodbye! | 奶牛饿了，我得走了。再见！ | @bye | Thank you for your help! | 谢谢你来帮忙！`,
  'toy-shop': `
Lucy | shopkeeper | 店员 | Choose a new toy | 挑一个新玩具 | teddy-bear
Hello! Welcome to my toy shop. | 你好！欢迎来到我的玩具店。 | @hello # Say hello | 打个招呼
Do you like my big bear? | 你喜欢我的大熊吗？ | @do | He likes you too! | 它也喜欢你！ | That's OK. I have many toys. | 没关系，我有很多玩具。
I have balls, dolls and cars. What do you want? | 我有球、娃娃和小汽车。你想要什么？ | I want [a car]. | 我想要一辆小汽车。 | ~! Sure. | ~！没问题。 # Ask for a toy | 说出想要的玩具
What colour do you want? | 你想要什么颜色？ | I want [red]. | 我想要红色。
Big or small? | 大的还是小的？ | A [big] one, please. | 请给我一个大的。
Look at this one. Is it OK? | 看看这个。可以吗？ | @is | Good! | 好！ | OK, here is a new one. | 好，给你换个新的。
Do I have kites? Ask me! | 我这儿有风筝吗？问问我吧！ | {Do you have/have you got} kites? | 你有风筝吗？ | Yes, I do. Look over there! | 有。看那边！
How many trains can you see? | 你能看到几列火车？ | I can see [two]. | 我能看到两列。
And your friend? Dolls, cars or kites? | 你的朋友呢？喜欢娃娃、小汽车还是风筝？ | My friend likes [dolls]. | 我的朋友喜欢娃娃。
Do you want a box for your toy? | 你的玩具要装盒吗？ | @please | Here is a nice box. | 给你一个漂亮的盒子。 | OK, no box. | 好，不装盒。
Here is your new toy! | 这是你的新玩具！ | @thanks # Say thank you | 说声谢谢
Goodbye, my friend! | 再见，小朋友！ | @bye | Go and play with your new toy! | 去玩你的新玩具吧！`,
  'birthday-party': `
Amy | birthday girl | 小寿星 | Go to Amy's party | 参加埃米的生日会 | birthday-cake
Hi! Welcome to my party! | 嗨！欢迎来参加我的聚会！ | @hello
It's my birthday! | 今天是我的生日！ | {Happy birthday} to you! | 祝你生日快乐！ | Thank you! | 谢谢你！ # Say happy birthday | 祝她生日快乐
How old am I now? Ask me! | 我现在几岁了？问问我吧！ | {How old} are you? | 你几岁了？ | I'm nine now! | 我九岁啦！ # Ask her age | 问问她几岁
Oh, a box for me! What toy is it? | 哦，给我的盒子！是什么玩具？ | It's [a kite]. | 是一个风筝。 | ~! Thank you! | ~！谢谢你！ # Give a present | 送上礼物
How old are you? | 你几岁了？ | I'm [eight]. | 我八岁。
We have noodles, chicken and eggs. What do you want? | 有面条、鸡肉和鸡蛋。你想吃什么？ | I want [noodles], please. | 我想吃面条。 | ~. Here you are! | ~。给你！
Juice or milk? | 果汁还是牛奶？ | Some [juice], please. | 请给我一些果汁。 | ~. Me too! | ~。我也要！
Can you sing for me? | 你能为我唱首歌吗？ | @can | That's so nice! | 真好听！ | That's OK. We can all sing. | 没关系，我们大家一起唱。
Football or ping-pong? What can we play? | 足球还是乒乓球？我们玩什么？ | Let's play [ping-pong]. | 我们打乒乓球吧。
Do you like my party? | 你喜欢我的聚会吗？ | @do | I'm so happy! | 我太开心了！ | Oh, sorry. Let's dance! | 哦，抱歉。我们来跳舞吧！
This little bear is for you. | 这只小熊送给你。 | @thanks
The party is over. Goodbye! | 聚会结束了。再见！ | @bye | What a happy birthday! | 这个生日真快乐！`,
  'sports-club': `
Tom | team captain | 队长 | Join the sports club | 加入运动社团 | soccer-ball
Hi! I'm Tom. Welcome to our club! | 嗨！我是汤姆。欢迎来到我们社团！ | @hello
Football, basketball or ping-pong? What do you like? | 足球、篮球、乒乓球，你喜欢什么？ | I like [football]. | 我喜欢足球。 | ~! Me too. | ~！我也是。 # Name a sport you like | 说出喜欢的运动
Are you good at it? | 你玩得好吗？ | @am | You can help me! | 你可以帮帮我！ | That's OK. I can help you. | 没关系，我可以帮你。
I can swim and dance. What can you do? | 我会游泳和跳舞。你会什么？ | I can [swim]. | 我会游泳。 # Say what you can do | 说说你会什么
Can I play basketball? Ask me! | 我会打篮球吗？问问我吧！ | {Can you} {play} basketball? | 你会打篮球吗？ | Yes, I can! | 是的，我会！ # Ask what Tom can do | 问问汤姆会什么
Do you have a ball? | 你有球吗？ | @do | Good! | 太好了！ | You can have my ball. | 你可以用我的球。
What colour T-shirt do you want? | 你想要什么颜色的T恤？ | I want [blue]. | 我想要蓝色。
Seven, nine or ten on your T-shirt? | T恤上印七号、九号还是十号？ | I want [ten]. | 我想要十号。
Here is your new T-shirt! | 这是你的新T恤！ | @thanks
Let's play! Can I have the ball? | 我们开始吧！把球给我好吗？ | @here | Good ball! | 好球！
Are you thirsty? | 你渴了吗？ | @am | Have some water. | 喝点水吧。 | OK, the water is here for you. | 好，水给你放在这儿。
That's all for now. Goodbye! | 今天就到这儿。再见！ | @bye | You are in our club now! | 你是我们社团的一员啦！`,
};
