export const WORDS_E_TO_G = `
e-book | 电子书
each | 每个，各
each other | 互相，彼此
ear | 耳朵 | ear
early | 早的；提早
earth | 地球 | globe-showing-asia-australia
earth#soil | 泥土，土壤
easily | 容易地，轻易地
easy | 容易的
eat | 吃
eat breakfast | 吃早饭
eat dinner | 吃晚饭
eat lunch | 吃午饭
eat up | 吃完，吃光
egg | 蛋；鸡蛋 | egg
Eiffel Tower | 埃菲尔铁塔
eight | 八 | number-8
eighteen | 十八 | number-18
eighth | 第八
electricity | 电 | high-voltage
elephant | 大象 | elephant
eleven | 十一 | number-11
eleventh | 第十一
else | 其他的；别的
email | 电子邮件 | e-mail
energy | 能源
English | 英语
enjoy | 享受；喜爱
enough | 足够
environment | 自然环境
equator | 赤道
er | 哦
eraser | 橡皮 | eraser
even | 甚至
evening | 傍晚；晚上
ever | 任何时候（比较时用于加强语气）
every | 每一个，每个
every day | 每天
everybody | 每个人，人人
everyday | 每天的
everyone | 人人，每人；大家
everything | 每件事，所有事物
everywhere | 在各个地方，处处
excited | 激动的，兴奋的 | star-struck
exciting | 令人激动的
excuse me | 劳驾，对不起
exercise | 运动，锻炼
expensive | 昂贵的，花钱多的
explore | 探索
eye | 眼睛 | eye
face | 脸 | slightly-smiling-face
fact | 事实；真相
factory | 工厂 | factory
factory worker | 工厂工人 | factory-worker
fail | 失败
fair | 集市；义卖会；户外游艺会
fairy | 仙女 | woman-fairy
fairy tale | 童话；神话
fall | 落下；摔倒
family | 家，家庭
famous | 著名的，出名的
fan | 扇子；风扇 | folding-hand-fan
fantasy | 幻想作品
far | 远的
far from | 离……远
farm | 农场
farmer | 农民 | farmer
farming | 务农
fast | 快的；快速地
faster | 更快的（fast 的比较级）
fat | 胖的
father | 父亲；爸爸 | man
Father Christmas | 圣诞老人 | santa-claus
Father's Day | 父亲节
favourite | 最喜欢的
February | 二月
feed | 给食物，喂养
feel | 觉得；感到
feel like | 感觉像是……
feeling | 感觉，感触
fell | 摔倒（fall 的过去式）
felt | 感觉（feel 的过去式）
festival | 节日
fever | 发烧，发热 | face-with-thermometer
field | 田地，田野
fifteen | 十五 | number-15
fifty | 五十 | number-50
fight | 打仗，打架
film | 电影 | clapper-board
finally | 最后
find | 找到
find out | 查明，发现
fine | 健康的，很好的
fine#weather | 晴朗的
finish | 完成
fire | 火；火灾 | fire
firecracker | 鞭炮，爆竹 | firecracker
firefighter | 消防队员 | firefighter
fireman | 消防队员 | firefighter
first | 第一；首先
fish | 鱼；鱼肉 | fish
fish#verb | 钓鱼 | fishing-pole
fish and chips | 炸鱼薯条
fit | 合适，合身
five | 五 | number-5
five-stones | 抓石子游戏
fixed | 修理（fix 的过去式）
flash | 闪光灯
flat | 平的
flew | （fly 的过去式）飞，飞行
flood | 洪水；水灾
floor | 地板，地面
floor#storey | 楼层
flower | 花，花朵 | tulip
flu | 流行性感冒，流感
fly | 飞；放飞
fly a kite | 放风筝 | kite
fly away | 飞走
fog | 雾
fold | 折叠
follow | 遵守；听从
food | 食物
food group | 食物类别
foot | 脚 | foot
football | 足球运动；足球 | soccer-ball
football player | 足球运动员
for | 给；为了
for example | 例如
foreign | 外国的
forest | 森林
forever | 永远
forget | 忘记，遗忘
fork | 餐叉 | fork
forty | 四十 | number-40
forty-five | 四十五 | number-45
four | 四 | number-4
fourteen | 十四 | number-14
fourth | 第四
fox | 狐狸 | fox
free | 空闲的
free#gift | 免费的
Friday | 星期五
fried rice | 炒饭
friend | 朋友
friendly | 友好的，友善的
friendship | 友谊
fries | 炸薯条 | french-fries
from | 来自；从
from then on | 从那时起
front | 前面
fruit | 水果
full | 满的；饱的
fun | 有趣的；乐趣
funny | 有趣的
future | 将来，未来
gala | 演出；庆典
game | 游戏；比赛
garden | 花园
gate | 大门
geography | 地理
get | 得到；去取
get along with | 与……和睦相处
get back | 重新获得
get off | 下车
get on | 上车
get out | 出去
get to | 到达
get together | 聚会
get up | 起床
gift | 礼物 | wrapped-gift
ginger | 姜 | ginger-root
gingerbread house | 姜饼屋
giraffe | 长颈鹿 | giraffe
girl | 女孩 | girl
give | 给
give up | 放弃
gladly | 高兴地；快乐地
glass | 玻璃；玻璃杯
glove | 手套 | gloves
glue | 胶水；粘贴
go | 去；走
go#start | 开始；移动
go away | 走了，离开
Go away! | 走开！
go back to | 回去
go boating | 去划船 | person-rowing-boat
go climbing | 去爬山 | person-climbing
go cycling | 去骑自行车 | person-biking
go hiking | 徒步旅行
go home | 回家
go into | 走进，走入
go plogging | 去边慢跑边捡垃圾
go shopping | 去购物 | shopping-bags
go skating | 去滑冰 | ice-skate
go straight on | 直着走 | up-arrow
go swimming | 去游泳 | person-swimming
go to bed | 上床睡觉 | person-in-bed
go to school | 去上学
go to sleep | 睡觉 | sleeping-face
go to work | 去上班
goal | 目标
goal#sport | 进球，得分
goes | （go第三人称单数）去
gold | 黄金；黄金制品
golden touch | 点石成金
good | 好的
good#behaved | 乖的
good#useful | 有好处的
Good afternoon. | 下午好。
Good evening. | 晚上好。
Good idea! | 好主意！
Good job! | 干得漂亮！
Good morning. | 早上好。
goodbye | 再见
goods | 商品
got | （get 的过去式）得到，收到
grandfather | （外）祖父 | old-man
grandma | 奶奶；姥姥 | old-woman
grandmother | （外）祖母 | old-woman
grandpa | 爷爷；姥爷 | old-man
grandparent | （外）祖父，（外）祖母
grape | 葡萄 | grapes
grass | 草；草坪 | grass
grassland | 草原
great | 好极的，很棒的
green | 绿色；绿色的 | colour-green
green bean | 青刀豆；四季豆 | green-bean
grey | 灰色的 | colour-grey
ground | 地面
group | 组，群
grow | 种植；生长
grow up | 长大
guard | 门卫
guess | 猜，猜测
guitar | 吉他 | guitar
gym | 体育馆；健身房
`;
