export const WORDS_V_TO_Z = `
vegetable | 蔬菜 | leafy-green
very | 很，非常
very much | 非常
video | 视频；录像
view | 景色；视野
village | 村庄；村镇
virus | 病毒 | microbe
visit | 看望，拜访
visitor | 游客
voice | 意见，呼声；嗓音
volleyball | 排球（运动） | volleyball
volunteer | 志愿者
vote | 投票；选票
wait | 等待
wake | 醒；醒来（过去式 woke）
wake ... up | 吵醒，叫醒
walk | 走，步行 | person-walking
walk#dog | 遛（狗）
walk by | 走过，路过
wall | 墙 | brick
want | 想要
warm | 温暖的
warm#verb | （使）温暖起来
warm up | 热身；（使）变暖
was | 是（am、is 的过去式）
wash | 洗
wash the dishes | 洗碗
washed | 洗（wash 的过去式）
waste | 浪费；废品
watch | 观看；观察
watch#guard | 照看，看护
watch TV | 看电视 | television
watched | 看（watch 的过去式）
watches | （watch第三人称单数形式）观看
water | 水 | droplet
water#verb | 给……浇水
waterfall | 瀑布
way | 方法，方式；路
we | 我们
weak | 弱的，软弱的
wear | 穿；戴
weather | 天气
Wednesday | 星期三
week | 星期，周
weekend | 周末
welcome | 欢迎
Welcome back to ... | 欢迎回到……
Welcome to ... | 欢迎来到……
well | 好；健康的；嗯
Well done! | 干得好！
went | 去（go 的过去式）
went camping | 去野营
went fishing | 去钓鱼
west | 西
wet | 湿的；未干的
whale | 鲸 | whale
what | 什么
what#exclaim | 多么
What about ...? | ……怎么样
What about you? | 你呢？
What colour? | 什么颜色？
What do you think? | 你觉得呢？
What would you like? | 你想要什么？
what's | 什么是（= what is）
What's the matter? | 怎么了？
What's the weather like? | 天气怎么样？
wheel | 车轮 | wheel
wheelchair | 轮椅 | manual-wheelchair
when | 什么时候；当……时
where | 在哪里
which | 哪一个；哪些
white | 白色；白色的 | colour-white
who | 谁，什么人
who's | 谁是（= who is）
whoa | 冷静，慢些
whoosh | （呼呼地）飞快移动
whose | 谁的
why | 为什么
wide | 宽的
wild | 野生的
will | 将，将要
win | 获胜，赢
wind | 风 | wind
window | 窗，窗户 | window
windy | 有风的；多风的 | wind
winner | 获胜者，获胜的人
winter | 冬天
wish | 愿望；祝愿
with | 和……一起；用
with#about | 与……有关
woke | 醒（wake 的过去式）
wolf | 狼 | wolf
woman | 成年女子，妇女 | woman
wonder | 奇迹，奇观
wonderful | 精彩的；绝妙的
woof | 汪汪（形容狗吠声）
word | 单词，字
work | 工作
work from home | 居家办公
work on | 从事，致力于
workbook | 练习册；作业本
worker | 工人 | construction-worker
world | 世界 | globe-showing-asia-australia
World Cup | 世界杯
worried | 担心的，焦虑的 | worried-face
worry | 担心
would | 愿意；要
Would you like ...? | 你想要……吗？
wow | 哇；呀
write | 写 | writing-hand
writer | 作家；作者
wrong | 错误的；有问题的
yard | 庭院
yeah | 是的；太好了
year | 年
yellow | 黄色；黄色的 | colour-yellow
yes | 是，对
Yes, please. | 好的，谢谢。
yesterday | 昨天
you | 你；你们
You're welcome. | 别客气。不用谢。
young | 年幼的；年轻的
younger | 更年轻的
your | 你的
yours | 你的，你们的
yuan | 元（中国货币单位）
yummy | 美味的，很好吃的
zebra | 斑马 | zebra
zebra crossing | 斑马线 | zebra-crossing
zoo | 动物园
zookeeper | 动物园饲养员
`;
