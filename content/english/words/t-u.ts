export const WORDS_T_TO_U = `
T-shirt | T恤衫 | t-shirt
table | 桌子 | table
tai chi | 太极
taikonaut | 中国航天员 | astronaut
tail | 尾巴
Taipei | 台北
take | 拿，带
take#buy | 买下
take#do | 做（某个动作）；拍（照）
take#ride | 乘坐
take care of | 爱护；照顾
take medicine | 吃药 | pill
take notes | 记笔记
take off | 脱下；拿掉
take part | 参与
take pictures | 拍照 | camera-with-flash
takeaway box | 打包盒 | takeout-box
talent | 天资，天赋，才能
talk | 说话
tall | 高的
taller | 更高的
tap | 水龙头
taste | 尝；尝起来
taxi | 出租车，的士 | taxi
tea | 茶 | teacup-without-handle
teach | 教
teacher | 教师；老师 | teacher
teahouse | 茶馆
team | 队
teaspoon | 茶匙；一茶匙之量
technology | 科技
telescope | 望远镜 | telescope
tell | 讲述；告诉
ten | 十 | number-10
Terracotta Warriors | 兵马俑
test | 测验，测试
than | 比
thank | 谢谢；感谢
Thank you. | 谢谢你。
thanks | 感谢
that | 那，那个
That's all right. | 不要紧。
that's enough | 够了
the | 这（那）个；这（那）些
the Earth | 地球 | globe-showing-asia-australia
the high jump | 跳高（运动）
the next day | 第二天
the Red Army | 红军
the words | 台词；歌词
their | 他们的
them | 他们；她们；它们
then | 然后；那么；那时
there | 在那里
there#exists | （表示“有”）
there are | 有
there is | 有
these | 这些
these days | 如今，而今
they | 他们
they're | 他（她/它）们是（= they are）
thin | 瘦的；细的
thing | 东西；事情
think | 想，认为 | thinking-face
thinner | 更瘦的
third | 第三
thirsty | 渴的；口渴的
thirteen | 十三 | number-13
thirty | 三十 | number-30
this | 这，这个
those | 那些
thought | 想（think 的过去式）
thousand | 一千
three | 三 | number-3
throat | 喉咙，咽喉
throw | 扔
throw away | 扔掉，丢弃
Thursday | 星期四
tick-tock | 嘀嗒声
ticket | 票 | ticket
tidy | 整洁的；整理
tiger | 老虎 | tiger
till | 直到
time | 时间
time#occasion | 次，回
time flies | 时光飞逝，光阴似箭
tip | 窍门，建议
tired | 疲倦的 | downcast-face-with-sweat
title | 书名；题目，标题
to | 向，朝
to go | 剩余
to-do list | 待办清单
today | 今天
toe | 脚趾
together | 一起
toilet | 厕所；卫生间 | toilet
tomato | 番茄，西红柿 | tomato
tomorrow | 明天；在明天
tongue | 舌头 | tongue
too | 也
too#very | 太，过于
too much | 太多
took | 拿；拍（照）（take 的过去式）
took pictures | 照相
tooth | 牙，齿 | tooth
toothache | 牙痛
toothpaste | 牙膏
top | 顶部；最高的
touch | 触摸
tour | 旅行
Tower Bridge | （伦敦）塔桥
town | 镇，城镇
toy | 玩具 | teddy-bear
traffic | 交通
traffic light | 交通灯 | vertical-traffic-light
train | 火车 | locomotive
training | 训练，培训
tram | 有轨电车 | tram
travel | 旅行；行进
travel around the world | 环游世界
traveller | 旅行者
tree | 树 | deciduous-tree
trip | 旅行
trip#verb | 绊倒
trousers | 裤子 | jeans
truck | 货车，卡车 | delivery-truck
true | 真的，真实的
truth | 事实，真相，实情
try | 尝试；努力
try on | 试穿
try one's best | 尽某人最大的努力
try your best | 尽最大努力
Tuesday | 星期二
turkey | 火鸡 | turkey
turn | 转动；转弯
turn around | 转身，回转
turn back | 往回走
turn into | 变成
turn left | 向左转 | turn-left
turn off | 关掉
turn on | 打开
turn right | 向右转 | turn-right
Turpan | 吐鲁番
TV | 电视 | television
twelve | 十二 | number-12
twenty | 二十 | number-20
twenty-eight | 二十八 | number-28
twenty-four | 二十四 | number-24
twice | 两次；两遍
twin | 双胞胎中的一个
two | 二 | number-2
type | 类型；种类
UK | 英国
ukulele | 尤克里里琴
umbrella | 伞，雨伞 | umbrella
uncle | 伯父；叔父；舅父；姑父；姨父
under | 在……下面 | ball-under-table
underground | 地铁 | metro
underground#below | 在地下
understand | 懂；理解
unhappy | 伤心的，不开心的 | frowning-face
uniform | 制服；校服
unplug | 拔掉……的电源插头
up | 向上 | up-arrow
up#awake | 起床
urgh | 呃（表示厌烦）
us | 我们
USA | 美国
use | 用，使用
useful | 有用的，有益的
usually | 通常
`;
