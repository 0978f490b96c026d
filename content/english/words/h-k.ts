export const WORDS_H_TO_K = `
habit | 习惯
had | 有；吃；得（病）（have 的过去式）
had a cold | 感冒
hair | 头发
haircut | 理发；发型 | person-getting-haircut
half | 一半，半
half past | ……点半
hall | 大厅
hamburger | 汉堡包 | hamburger
hand | 手 | raised-hand
hand out | 分发
handsome | 英俊的
hang | 挂
happen | 发生，出现
happily | 开心地，高兴地
happiness | 幸福，愉快
happy | 高兴的，快乐的 | grinning-face-with-smiling-eyes
Happy Birthday! | 生日快乐！
Happy New Year! | 新年快乐！
hard | 努力地
hard#difficult | 困难的
hard-working | 工作努力的；辛勤的
has | 有（have 的第三人称单数）
hat | 帽子 | womans-hat
have | 有
have#eat | 吃，喝
have#hold | 举办
have a good time | 过得愉快
have a look | 看一看
have a picnic | 野餐
have a rest | 休息
have fun | 玩得高兴
have lessons | 上课
have lunch | 吃午餐
have to | 不得不，必须
Hawaii | 夏威夷
he | 他
he's | 他是（= he is）
head | 头
headache | 头痛
health | 健康
healthily | 健康地
healthy | 健康的
hear | 听见
heart | 心，内心；感情 | red-heart
heat | 加热；热量
heavier | 更重的
heavy | 重的
heavy#severe | （雨、雪等）大的
hello | 你好
help | 帮助
help#cry | 救命
Help! | 救命啊！
helper | 帮手；助手
helpful | 有帮助的；乐于助人的
her | 她的；她
here | 这里；在这里
Here I am! | 我在这里！
Here you are. | 给你。
here's | 这是（= here is）
hero | 英雄；崇拜的人
herself | 她自己
hey | 嘿，你好
hi | 嗨，你好
hide | 躲藏
hide-and-seek | 捉迷藏
high | 高的；高高地
high-speed | 高速的
high-speed train | 高速列车 | high-speed-train
hill | 山丘；小山 | hill
him | 他
his | 他的
history | 历史
hit | 打，击
hobby | 业余爱好
hole | 洞 | hole
holiday | 假期
home | 家；在家 | house
hometown | 家乡
homework | 家庭作业
honesty | 诚实
Hong Kong-Zhuhai-Macao Bridge | 港珠澳大桥
hooray | 好哇
hope | 希望
horn | 角
horse | 马 | horse
horseback | 马背
hospital | 医院 | hospital
hot | 热的；烫的 | hot-face
hot dog | 热狗 | hot-dog
hot pot | 火锅
hotel | 旅馆 | hotel
hour | 小时
house | 房屋，房子 | house
how | 怎样；多少
How about ...? | ……怎么样？
How are you? | 你好吗？
How come? | 怎么回事？
how long | 多久
How lovely! | 真可爱！
how many | 多少
How nice! | 真好看！
how old | 多大
How old are you? | 你多大了？
huge | 巨大的
hundred | 一百 | number-100
hungry | 感到饿的
hurry | 赶紧，匆忙（地走）
hurry up | 快点；赶快
hurt | 受伤；疼；伤害
hybrid rice | 杂交水稻
I | 我
I can't wait! | 我等不及了！
I'm | 我是（= I am）
ice | 冰 | ice
ice cream | 冰激凌 | soft-ice-cream
ice-skate | 滑冰 | ice-skate
icebox | 冰箱
ID | 身份证明 | identification-card
idea | 想法，主意
if | 如果
ill | 不舒服，有病 | face-with-thermometer
important | 重要的
in | 在……里 | ball-in-box
in#time | 在（某段时间）内
in#wearing | 穿着，戴着
in bed | 在床上
in class | 在课堂上
in front of | 在……前面 | ball-in-front-of-box
in the past | 在过去
India | 印度
information | 信息
insect | 昆虫 | beetle
inside | 在……里
inspiring | 鼓舞人心的
instrument | 乐器
interested | 感兴趣的
interesting | 有趣的，吸引人的
internet | 互联网
into | 进入；（变）成
invention | 发明（物）
inventor | 发明者，发明家
is | 是
island | 岛 | desert-island
isn't | 不是（= is not）
IT | 信息科技（课）
it | 它
it's | 它是（= it is）
It's OK. | 没关系。
It's raining. | 下雨了。
It's time for ... | 是……的时候了。
It's time to ... | 到了……的时间了。
It's your turn. | 轮到你了。
Italy | 意大利
its | 它的
jacket | 夹克，短外套 | jacket
January | 一月
jar | 罐子 | jar
jewel | 珠宝 | gem-stone
jiaozi | 饺子 | dumpling
Jinggangshan Revolution Museum | 井冈山革命博物馆
job | 工作；任务
jogging | 慢跑锻炼 | person-running
join | 参加，加入
journey | 旅行，旅程
joy | 快乐，乐趣
judge | 裁判
juice | 果汁 | beverage-box
July | 七月
jump | 跳，跳跃
June | 六月
just | 就；只是
just like | 就像
just then | 就在那时
kangaroo | 袋鼠 | kangaroo
keep | 保持；保留；继续
keep on | 继续
keep to the right | 靠右边走
keeper | 看守人，保管人
key | 关键
kid | 小孩 | child
kill | 弄死，杀死
kilogram | 千克；公斤
kilometre | 千米；公里
kind | 友好的，善良的
kitchen | 厨房
kite | 风筝 | kite
knife | 刀 | kitchen-knife
know | 知道
koala | 考拉 | koala
`;
