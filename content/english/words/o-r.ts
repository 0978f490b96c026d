export const WORDS_O_TO_R = `
o'clock | （表示整点）……点钟
oats | 燕麦
ocean | 大海；海洋 | water-wave
Ocean Park | 海洋公园
October | 十月
of | ……的
of course | 当然
off | 离开；从……落下
office | 办公室，办公楼
office worker | 公司职员 | office-worker
often | 经常，时常
oh | 噢
oil | 油，食用油
OK | 行，可以
old | 老的；旧的；……岁
older | 更年长的
on | 在……上 | ball-on-box
on#day | 在（某一天）
on foot | 步行
on holiday | 度假
on one's own | 独立地
on time | 准时，按时
on your right | 在你的右侧
one | 一 | number-1
one#pronoun | （其中的）一个
one day | （过去）某一天；有朝一日
onion | 洋葱 | onion
only | 仅仅
open | 打开；开放的
openly | 坦诚地
opera | 歌剧
opinion | 意见，看法，主张
or | 或者；还是
or#nor | 也不
orange | 橙子 | tangerine
orange#colour | 橙色；橙色的 | colour-orange
ostrich | 鸵鸟
other | 其他的
ouch | 哎哟
our | 我们的
out | 出，向外
outer space | 外太空
outside | 在室外，在外面
over | 结束
over#across | 在……的对面
over#more | 超过
over there | 在那边
owl | 猫头鹰 | owl
own | 自己的
ox | 牛 | ox
Oxford | （英国城市）牛津
pack | 收拾好
paint | 画画 | artist-palette
painter | 画家 | artist
painting | 画，绘画作品 | framed-picture
pair | 一双，一对；一条
palace | 宫殿，王宫
panda | 大熊猫 | panda
paper | 纸 | page-facing-up
paper-cutting | 剪纸
parent | 父亲；母亲
Paris | 巴黎
park | 公园
part | 部分；部位
part#role | 角色
part of | ……的一部分
party | 聚会，联欢会 | party-popper
pass | 给；递
pass away | 去世
password | 密码
past | 晚于，过了（几点）
past#by | 经过
paste | 粘贴
pavement | 人行道
pay | 付钱
PE | 体育（课）
pear | 梨 | pear
peel | （水果和蔬菜的）外皮
pen | 钢笔 | pen
pencil | 铅笔 | pencil
pencil case | 铅笔盒 | pencil-case
people | 人，人们
pest | 害虫
pet | 宠物
phew | 啊，唷，唉
phone | 电话 | telephone
photo | 照片
physics | 物理
pianist | 钢琴演奏家
piano | 钢琴 | musical-keyboard
pick | 采，摘；捡
pick up | 捡起
picnic | 野餐
picture | 图画；照片 | framed-picture
pie | 馅饼，派 | pie
pig | 猪 | pig
piggy bank | 猪形储钱罐
pill | 药丸，药片 | pill
pillow | 枕头 | pillow
ping-pong | 乒乓球运动 | ping-pong
pink | 粉色；粉色的 | colour-pink
PLA Day | 中国人民解放军建军节
place | 地方，地点
plan | 计划
plane | 飞机 | airplane
planet | 行星 | ringed-planet
planned | （plan 的过去式）计划
plant | 植物；种植 | potted-plant
plastic | 塑料；塑料的
plate | 盘子 | plate
plateau | 高原
play | 玩；打（球），踢（球）
play#drama | 戏剧；扮演
play#music | 演奏，弹奏
play Chinese chess | 下象棋
play football | 踢足球 | soccer-ball
play the piano | 弹钢琴 | musical-keyboard
player | 运动员；参赛选手
playful | 活泼的；爱玩的
playground | 操场，运动场
playtime | 游戏时间，课间休息时间
please | 请
Please! | 求求你！
pocket money | 零花钱
poem | 诗
point | 指
point at | 指着，指向
police | 警察 | police-officer
police officer | 警察，警官 | police-officer
police station | 警察（分）局，派出所
policeman | 警察 | man-police-officer
policewoman | 女警察 | woman-police-officer
pond | 水池，池塘
poor | 贫穷的
poster | 海报，招贴画
postman | 邮递员
pot | 罐子，陶罐 | amphora
potato | 马铃薯，土豆 | potato
pour ... into | 把……倒入
power | 电力；能量
practise | 练习
present | 礼物 | wrapped-gift
pretty | 漂亮的，美丽的
primary | 小学的，初等的
primary school | 小学
prince | 王子 | prince
prison | 监狱
problem | 问题，困难
project | 项目
protect | 保护；防护
proud | 感到自豪的，感到骄傲的
pull | 拉；拔
pumpkin | 南瓜 | pumpkin
pupil | 学生；小学生
purple | 紫色；紫色的 | colour-purple
push | 推
put | 放
put ... in order | 把……整理好
put on | 穿上，戴上
put on#show | 上演
puzzle | 拼图游戏 | puzzle-piece
pyramid | 金字塔 | pyramid
question | 问题
quick | 迅速的；快的
quickly | 快速地
quiet | 安静的
quietly | 小声地，安静地
quite | 相当，十分
rabbit | 兔子 | rabbit
race | 赛跑
radio | 收音机；电台节目 | radio
rain | 下雨；雨 | cloud-with-rain
rainbow | 彩虹 | rainbow
raincoat | 雨衣
raindrop | 雨点，雨滴 | droplet
rainy | 阴雨的；多雨的 | cloud-with-rain
reach | 够得着
read | 读，阅读
read#past | 读（read 的过去式）
ready | 准备好的
real | 真的，真正的
really | 非常；真的
reason | 原因，理由
record | （尤指体育运动的）纪录
recycle | 回收利用 | recycling-symbol
recycling bin | 废物回收箱
recycling centre | 回收中心
red | 红色；红色的 | colour-red
red packet | 红包 | red-envelope
red panda | 小熊猫
reduce | 减少
remember | 记住；纪念
repair | 修理，修补
report | 报道
resource | 资源
rest | 休息；放松
restaurant | 餐馆；餐厅
return | 归还
reuse | 再次使用；重复使用
rice | 米饭 | cooked-rice
rice cake | 重阳糕
rice dumpling | 粽子
ride | 骑
ride a bike | 骑自行车 | person-biking
right | 正确的，对的
right#side | 向右；右边 | right-arrow
right now | 立即，马上
ring | （钟、铃）鸣响
river | 江，河 | river
road | 公路，道路 | motorway
robe | 长袍
robot | 机器人 | robot
rock | 石头，石子 | rock
rode | 骑（ride 的过去式）
role model | 模范；榜样
room | 房间
root | 根
rope | 绳 | knot
round | 圆形的
round#again | 循环地
rover | 探测器
rubber | 橡皮 | eraser
rubbish | 垃圾
rubbish bin | 垃圾桶 | wastebasket
rule | 规则
ruler | 尺子，直尺 | straight-ruler
run | 跑 | person-running
run#work | （使）运转
run out | 用完
runny | 流鼻涕的
runny nose | 流鼻涕
`;
