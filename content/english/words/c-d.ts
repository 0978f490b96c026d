export const WORDS_C_TO_D = `
Cairo | 开罗
cake | 蛋糕 | shortcake
call | （给……）打电话 | telephone-receiver
call#name | 把……叫作
calm down | 平静，安静
camel | 骆驼 | camel
camera | 照相机 | camera
camp | 野营；营地 | camping
can | 能，会；可以
can#tin | 金属罐 | canned-food
Can I help you? | 需要帮忙吗？你要买什么？
can't | 不能，不会
Canada | 加拿大
cancer | 癌（症）
candle | 蜡烛 | candle
candy | 糖果 | candy
cap | （有帽舌的）帽子 | billed-cap
car | 汽车，轿车 | automobile
card | 贺卡；卡片 | greeting-card
cardboard | 硬纸板，卡纸板
care about | 关心，关怀
care home | 养老院，护理院
careful | 小心的
carefully | 小心地，仔细地
carrot | 胡萝卜 | carrot
carry | 搬，提；运送
cash | 现金 | yen-banknote
cashier | 收银员
cat | 猫 | cat
catch | 抓住；接住
cave | 洞穴，山洞，岩洞；窑洞
celebrate | 庆祝
celebration | 庆祝；庆祝活动
cent | 美分
central | 中部的
centre | 中心
chair | 椅子 | chair
chameleon | 变色龙
change | 改变
chat | 闲聊，聊天
cheap | 便宜的
check | 检查
cheep | 吱吱（或唧唧）的叫声
cheer | 欢呼
cheese | 干酪，奶酪 | cheese-wedge
cheetah | 猎豹 | leopard
chemistry | 化学 | test-tube
chess | 国际象棋 | chess-pawn
chicken | 鸡肉 | poultry-leg
chicken#bird | 鸡 | rooster
child | 儿童，小孩 | child
children | （child复数）孩子们
Children's Day | 儿童节
China | 中国
Chinese | 中国的；汉语，语文
Chinese knot | 中国结
Chinese New Year | 中国农历新年
chips | 炸薯条；炸薯片 | french-fries
chocolate | 巧克力 | chocolate-bar
choice | 选择；选择权
choose | 挑选，选择
chopstick | （常用复数）筷子 | chopsticks
chore | 家务活
Christmas | 圣诞节
Christmas tree | 圣诞树 | christmas-tree
chug | （汽车、火车等）突突地缓慢前进
cinema | 电影院 | film-projector
city | 城市 | cityscape
clang | 叮当声
clap | 拍手 | clapping-hands
clapping game | 拍手游戏
class | 课；班级；同学们
classmate | 同班同学
classroom | 教室
clay | 黏土；陶土
clean | 打扫，清洁；干净的
cleaned | 打扫（clean 的过去式）
cleaner | 清洁工
cleaning | 打扫，清洁
clear the table | 收拾餐桌
clever | 聪明的
climb | 爬，攀登 | person-climbing
clock | 时钟 | alarm-clock
close | 关；合上
close#near | 接近，靠近
close to | 接近
closed | 关闭的
cloth | 布料
clothes | 衣服
cloud | 云 | cloud
cloudy | 多云的，阴天的 | sun-behind-large-cloud
clown | 小丑 | clown-face
club | 俱乐部；社团
coat | 外套 | coat
coconut | 椰子 | coconut
coin | 硬币 | coin
cola | 可乐 | cup-with-straw
cold | 冷的，寒冷的 | cold-face
cold#illness | 感冒 | sneezing-face
colour | 颜色
colour#verb | 给……涂色
colourful | 五彩缤纷的
come | 来
come back | 回来
come in | 进来
come on | 快点，加油
come true | 实现
common | 常见的；共同的
community | 社区
complete | 完成；使完整
computer | 计算机 | laptop
Confucius | 孔子
cook | 做饭，烹饪 | cooking
cook#job | 厨师 | cook
cooking | 做饭 | cooking
cool | 凉爽的
cool#great | 酷的
cool#verb | （使）变凉，冷却
corn | 玉米 | ear-of-corn
cough | 咳嗽
could | 能，可以（can 的过去式）
count | 数数
count down | 倒计时
country | 国家
countryside | 乡村
cousin | 堂（表）兄弟；堂（表）姐妹
cow | 奶牛 | cow
CPC Founding Day | 中国共产党建党日
crayon | 蜡笔 | crayon
cross | 横穿
cry | 哭 | loudly-crying-face
cucumber | 黄瓜 | cucumber
cultural | 文化的；文化上的
culture | 文化
cup | 杯子 | cup
cupcake | 杯形蛋糕 | cupcake
cut | 切；剪
cute | 可爱的
cycling | 骑自行车运动 | person-biking
dad | 爸爸 | man
daddy | 爸爸 | man
dance | 跳舞；舞蹈 | woman-dancing
dancer | 舞蹈演员，舞蹈家 | woman-dancing
dancing | 跳舞，舞蹈 | woman-dancing
danger | 危险
dangerous | 有危险的；不安全的
dark | 昏暗的；暗处
daughter | 女儿
day | 一天；白天
daytime | 白天
dear | 亲爱的
dear#costly | 昂贵的
debate | 讨论，辩论
December | 十二月
decide | 决定
deep | 深的
delicious | 美味的；可口的
delivery worker | 快递员
dentist | 牙医
desert | 沙漠 | desert
design | 设计
desk | 书桌 | desk
detective | 侦探 | detective
develop | 开发，研制
diary | 日记
diet | 饮食
difference | 差别；不同（之处）
different | 不同的
difficult | 困难的
difficulty | 难题，难事
dig | 挖，掘
dining hall | 餐厅
dining room | 餐厅
dinner | 晚餐；正餐
dinosaur | 恐龙 | sauropod
direct | 指挥（交通）；指路
dirty | 脏的
discuss | 讨论；商量
dish | 盘子，碟子 | plate
Disneyland | 迪士尼乐园
do | 做
do#helper | （用来提问或表示否定）
do exercise | 锻炼
do well | 成功
do with | 处理
do your homework | 做家庭作业
doctor | 医生 | man-health-worker
does | （助动词）
doesn't | 不（= does not）
dog | 狗 | dog
doll | 玩具娃娃 | doll
dollar | 美元 | dollar-banknote
don't | 不（= do not）
door | 门 | door
dot | 点，小圆点
Double Ninth Festival | 重阳节（Chongyang Festival）
down | 向下 | down-arrow
dragon | 龙 | dragon
Dragon Boat Festival | 端午节
dragon boat race | 赛龙舟
dragon dance | 舞龙
drama | 戏剧
drank | 喝（drink 的过去式）
draw | 画
dream | 梦；梦想
dress | 连衣裙 | dress
dress#verb | 穿衣服
dressmaker | 裁缝
drink | 喝
drink#noun | 饮料
drink water | 喝水
drive | 开车，驾驶
drive ... away | 赶走
driver | 司机
drum | 鼓 | drum
dry | 干的
duck | 鸭子 | duck
dumpling | 饺子 | dumpling
`;
