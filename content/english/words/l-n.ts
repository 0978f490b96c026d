export const WORDS_L_TO_N = `
Labour | 劳动（课）
Labour Day | 劳动节
ladder | 梯子 | ladder
ladybird | 瓢虫 | lady-beetle
lake | 湖；湖泊 | lake
lamp | 灯 | lamp
land | 陆地
large | 大的
last | 上一个的
last#final | 最后的
last#verb | 持续
last night | 昨夜
late | 迟到的；晚的
later | 过一会儿；后来
laugh | 笑 | grinning-squinting-face
laughed | 笑（laugh 的过去式）
leaf | 叶，叶子 | leaf-fluttering-in-wind
learn | 学习
learn about | 了解，学习
leave | 离开
leave ... behind | 留下，丢下
left | 向左；左边 | left-arrow
leg | 腿 | leg
less | 较少的，更少的
lesson | 课；一节课
let | 让
let's | 让我们（= let us）
letter | 信 | envelope
letter#alphabet | 字母 | input-latin-letters
librarian | 图书馆管理员；图书馆馆长
library | 图书馆
licked | 舔（lick 的过去式）
lie | 说谎；谎言
life | 生活
light | 灯；光 | light-bulb
light#verb | 照亮；点燃
like | 喜欢
like#as | 像；例如
line | 线；队伍
lion | 狮子 | lion
lion dance | 舞狮
list | 清单
listen | 听；听从
listen to | 听……
litter | 垃圾；乱扔垃圾
little | 小的
little#amount | 少量的；一点
live | 住，居住
live#alive | 活着
living room | 客厅
local | 当地的
London | （英国城市）伦敦
London Eye | （伦敦的摩天轮）伦敦眼
long | 长的
long ago | 很久以前
longer | 更长的
look | 看，瞧
look#seem | 看上去
look after | 照顾
look at | 看
look for | 找，寻找
look like | 看起来像
look out for | 当心，提防
look out of | 朝……外看
look up | 查阅
lose | 失去；输
lost | 迷路的
lost and found | 失物招领
lot | 许多
lots of | 大量，许多
lotus | 莲，荷花 | lotus
loud | 大声的；吵闹的
loudly | 大声地
love | 喜爱；爱
lovely | 可爱的；美好的
lover | 爱好者
lower | 更低的
luck | 好运，幸运
lucky | 幸运的
lunar month | 农历的月份
lunch | 午餐
lunchtime | 午餐时间
magazine | 杂志
magic | 魔术，戏法 | magic-wand
magical | 神奇的，有魔力的
make | 做，制作
make#cause | 使变得
make a model plane | 做飞机模型
make a snowman | 堆雪人 | snowman-without-snow
make mistakes | 犯错误
make the bed | 铺床
man | 男人 | man
manage | 管理
mango | 芒果 | mango
mantis | 螳螂
many | 许多
map | 地图 | world-map
marathon | 马拉松赛跑
marble | （玻璃）弹子
March | 三月
market | 集市；市场
Mars | 火星
match | 体育比赛，竞赛
material | 材料（如木材、塑料、金属等）
Maths | 数学（课） | input-numbers
maths | 数学 | input-numbers
matter | 事情；问题
matter#verb | 要紧，有关系
May | 五月
may | 可以；也许
maybe | 大概
me | 我
Me too! | 我也是！
mean | 意思是，表示……的意思
meat | 肉 | cut-of-meat
medicine | 药，药物 | pill
meet | 认识；见面
meeting | 会议，集会
menu | 菜单
merry | 快乐的
Merry Christmas! | 圣诞快乐！
mess | 肮脏；凌乱
message | 信息；留言
metal | 金属
metre | 米
metro | 地铁 | metro
miaow | 喵（猫叫声）
microscope | 显微镜 | microscope
Mid-Autumn Festival | 中秋节
middle | 中间
middle school | 中学
milk | 牛奶 | glass-of-milk
milk#verb | 挤奶
milkshake | 奶昔
million | 百万
mine | 我的
minute | 分钟
mirror | 镜子 | mirror
Miss | 小姐，女士
mistake | 错误
model | 模型
Monday | 星期一
money | 钱 | yen-banknote
monkey | 猴子 | monkey
monster | 怪物 | alien-monster
month | 月；月份
Moon | 月球 | full-moon
moon | 月亮 | crescent-moon
mooncake | 月饼 | moon-cake
more | 更多的；更
morning | 早晨，上午
most | 最多，最大程度地
mother | 母亲；妈妈 | woman
Mother's Day | 母亲节
Mount Taishan | 泰山
mountain | 高山 | mountain
mouse | 老鼠 | mouse
mouth | 嘴 | mouth
move | 移动；搬家
movement | 运动，动作
Mr | 先生
Mrs | 太太，夫人
Ms | 女士
much | 许多；非常
mule | 骡子
mum | 妈妈 | woman
mummy | 妈妈 | woman
museum | 博物馆，博物院 | classical-building
mushroom | 蘑菇 | brown-mushroom
Music | 音乐（课） | musical-notes
music | 音乐 | musical-notes
musical | 擅长音乐的；对音乐感兴趣的
must | 必须
my | 我的
mystery | 悬疑（推理，侦探）故事
name | 名字
name#fame | 名声
nation | 民族
national | 国家的，民族的
National Day | 国庆节
natural | 自然的，天然的
nature | 大自然，自然界
near | 在……附近；近的
neck | 脖子
need | 需要
neighbour | 邻居
nephew | 侄子，外甥
net | 网
never | 从不
new | 新的
New Year | 新年
New Zealand | 新西兰
newspaper | 报纸 | newspaper
next | 下一个的；紧邻的
next time | 下次
next to | 紧挨着，在……旁边 | ball-next-to-box
next week | 下周
nice | 好的；令人愉快的
Nice to meet you! | 很高兴认识你！
night | 夜；夜晚 | night-with-stars
night owl | 夜猫子，喜欢熬夜的人
nine | 九 | number-9
nineteen | 十九 | number-19
ninth | 第九
no | 不，不是
no#none | 没有
noise | 声音，响声
noodle | 面条 | steaming-bowl
noodles | 面条 | steaming-bowl
north | 北方；向北
northeast | 东北
nose | 鼻子 | nose
not | 不，不是
note | 笔记；便条
nothing | 没有什么
notice | 通知
November | 十一月
now | 现在
number | 数，数字
nurse | 护士 | nurse
nut | 坚果；果仁 | peanuts
`;
