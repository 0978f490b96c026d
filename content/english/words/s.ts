export const WORDS_S = `
sad | 伤心的，难过的 | crying-face
safe | 安全的
safely | 安全地
safety | 安全
said | （say 的过去式）说
salad | 沙拉 | green-salad
sale | 特价销售；出售
same | 相同的
sandwich | 三明治 | sandwich
satellite | 人造卫星 | satellite
Saturday | 星期六
save | 节约；存（钱）
save#rescue | 救，拯救
save ... for a rainy day | 未雨绸缪
save up | 攒钱
saving | 存钱
saw | 看见（see 的过去式）
say | 说；念
scare | 惊吓
scared | 害怕的，恐惧的 | fearful-face
scarf | 围巾 | scarf
school | 学校 | school
schoolbag | 书包 | backpack
Science | 科学（课） | microscope
science | 科学 | microscope
science fiction | 科幻小说
scientist | 科学家 | scientist
sea | 海，海洋 | water-wave
seafood | 海鲜
season | 季节
seat | 座，座位 | seat
second | 第二
secret | 秘密
see | 看见
see the doctor | 看医生，看病
See you! | 再见
seed | 种子
seek | 寻找
sell | 卖，出售
send | 邮寄；发送
sentence | 句子
September | 九月
service | 服务
set | 创造（纪录）；制定
set the table | 摆放餐具
seven | 七 | number-7
seventeen | 十七 | number-17
shadow | 阴影；影子
shape | 形状，外形
share | 分享，共享
sharp | 锋利的，尖的
she | 她
she's | 她是（= she is）
sheep | 羊；绵羊 | ewe
shelf | 架子（复数 shelves） | shelf
shine | 发光，照耀
shine#excel | 表现出众
shiny | 闪亮的
ship | 轮船 | ship
shirt | 衬衫 | shirt
shoe | 鞋 | running-shoe
shop | 商店 | convenience-store
shop#verb | 购物
shopkeeper | 店主
short | 矮的；短的
shorter | 更矮的；更短的
shorts | 短裤 | shorts
should | 应该
shout | 大声说
show | 给……看；表示
show#noun | 演出；节目；展览
show ... around | 带……参观
shower | 淋浴 | shower
sick | 生病的，有病的 | face-with-thermometer
side | 一面；一边
sign | 指示牌
silk | 丝绸
similar | 相似的
sing | 唱，歌唱 | microphone
sir | 先生
sister | 姐姐，妹妹 | girl
sit | 坐
sit down | 坐下
six | 六 | number-6
sixteen | 十六 | number-16
sixty-eight | 六十八 | number-68
size | 尺码；号
skate | 滑冰 | ice-skate
skating | 滑冰 | ice-skate
ski | 滑雪 | skier
skier | 滑雪者 | skier
skill | 技能，技术
skin | （某些水果和蔬菜的）皮，壳
skip | 跳绳
skirt | 半身裙，裙子 | skirt
sky | 天，天空
sleep | 睡觉 | sleeping-face
sleepy | 困的，困倦的 | yawning-face
slept | 睡觉（sleep 的过去式）
slow | 缓慢的；慢的
slowly | 缓慢地，慢慢地
small | 小的
smaller | 更小的
smart | 智能的；聪明的
smarter | 更聪明的
smartphone | 智能手机 | mobile-phone
smell | 闻；闻起来
smile | 微笑 | smiling-face-with-smiling-eyes
smoke | 吸烟
snack | 小吃，点心
snail | 蜗牛 | snail
snake | 蛇 | snake
snow | 雪 | snowflake
snowman | 雪人 | snowman-without-snow
snowstorm | 雪暴，暴风雪
snowy | 下雪的；多雪的 | snowflake
so | 这么，那么
sock | 短袜 | socks
socks | 短袜（复数） | socks
sofa | 沙发 | couch-and-lamp
soil | 土壤
solar | 太阳的
solve | 解决（问题）
some | 一些
some day | 某一天
someday | 有朝一日
someone | 某人，有人
something | 某物；某事
sometime | 某个时候
sometimes | 有时
song | 歌曲
soon | 不久，很快
sore | 疼痛的
sorry | 对不起
sort | 把……分类
sound | 声音
sound#verb | 听起来
soup | 汤 | pot-of-food
space | 太空；空间
space#room | 空地，空间
space station | 空间站
spaceship | 宇宙飞船 | rocket
speak | 说话；讲（某种语言）
special | 特别的
speech | 演说，讲演
spell | 拼写，拼出
spend | 花（钱、时间）；度过
spent | （spend 的过去式）度过
splash | 溅湿，往……上泼
spoke | （speak 的过去式）说（某种语言）
spoon | 勺；匙 | spoon
sport | 体育运动
sports ground | 操场，运动场
spot | 斑，点
spring | 春天
Spring Festival | 春节
spring roll | 春卷
square kilometre | 平方千米
stairs | 楼梯 | stairs
stand | 站立 | person-standing
stand up | 站起来
star | 星星；恒星 | star
star#person | 明星
start | 开始；发起
station | 车站；局，所 | station
stay | 停留；保持
stay up | 熬夜
stayed | 停留；待（stay 的过去式）
steal | 偷
steel | 钢
stem | （花草的）茎
step | 步；一步（的距离）
stick | 木棍，拐杖
still | 还，仍然
stocking | 圣诞袜
stomach | 胃
stone | 石头 | rock
stop | 停止，停下
stop#bus | 车站
story | 故事
storybook | 儿童故事书
straight | 笔直地
strange | 奇怪的
strawberry | 草莓 | strawberry
street | 大街，街道
string | 线，细绳，带子
strong | 强壮的
stronger | 更强壮的
student | 学生
study | 学习；研究
study#room | 书房
subject | 学科
subway | 地铁 | metro
sugar | 糖
suggest | 建议
summer | 夏天
summer camp | 夏令营
summer holiday | 暑假
Sun | 太阳 | sun
sun | 太阳 | sun
Sunday | 星期日
sunflower | 向日葵 | sunflower
sunglasses | 太阳镜 | sunglasses
sunny | 晴朗的 | sun
sunrise | 日出 | sunrise
sunset | 日落
sunshine | 阳光
supermarket | 超市 | shopping-cart
sure | 当然
surprise | 意想不到的事
surprised | 吃惊的 | astonished-face
survey | 调查
sushi | 寿司 | sushi
sweater | 毛衣 | sweater
sweep | 扫，打扫，清扫 | broom
sweep the floor | 扫地 | broom
sweet | 甜的；甜蜜的
sweets | （常复）糖果 | candy
swim | 游泳 | person-swimming
swimming | 游泳（运动） | person-swimming
swimming pool | 游泳池
swing | 秋千 | swing
Sydney | 悉尼
`;
