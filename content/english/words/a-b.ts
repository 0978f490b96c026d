export const WORDS_A_TO_B = `
a | 一（个）
a box of | 一盒；一箱（东西）
a cup of | 一杯
a few | 几个
a glass of | 一杯
a little | 一点
a long life | 长寿
a lot | 大量
a lot of | 许多
a pair of | 一双，一对；一条
ability | 才能；能力
about | 关于；大约
across | 从一边到另一边；穿过，越过
act | 演出；扮演
active | 积极的；活跃的
activity | 活动
add | 增加；补充说
adventure | 历险（经历）；奇遇
advice | 建议
afraid | 担心；害怕 | fearful-face
after | 在……后
after class | 课后
after school | 放学后
afternoon | 下午
afternoon tea | 下午茶
afterschool | 课外的
again | 又，再一次
age | 年龄
ago | 以前
agree | 同意；赞成
ah | 啊
aha | 啊哈
air | 空气；空中
air conditioner | 空调机
airport | 机场 | airplane-departure
alien | 外星生物 | alien
all | 全部，所有
all around | 处处，到处
all over | 到处，遍及，处处
All right. | 好的。
all year round | 全年
along | 沿着，顺着
along#together | 一起
also | 也
always | 总是
am | 是
an | 一（个）
ancient | 古代的
and | 和
angry | 发怒的，生气的 | angry-face
animal | 动物
another | 另一个
answer | 回答；答案
any | 任何的；一些
anything | 任何东西
Anything else? | 还要其他东西吗？
app | 应用软件
appear | 出现
apple | 苹果 | red-apple
April | 四月
are | 是
Are you OK? | 你没事吧？
aren't | 不；不是（= are not）
arm | 手臂 | flexed-biceps
around | 在……周围；转向另一面
Art | 美术（课） | artist-palette
art | 美术，艺术 | artist-palette
artist | 艺术家 | artist
as | 作为
ask | 问
ask ... for help | 向……求助
ask the way | 问路
astronaut | 宇航员 | astronaut
at | 在（某时、某地）
at a time | 一次
at first | 起初，起先
at the same time | 同时
ate | 吃（eat 的过去式）
August | 八月
aunt | 姑母；姨母
Australia | 澳大利亚
Australian Football | 澳式橄榄球
autumn | 秋天 | fallen-leaf
away | 离开，相距
away from home | 离开家
baby | 婴儿；幼崽 | baby
back | 回到原处
back#body | 背部
bad | 坏的
badminton | 羽毛球运动 | badminton
bag | 包 | handbag
bake | 烘，烤
ball | 球 | ball
balloon | 气球 | balloon
bamboo | 竹，竹子 | bamboo
banana | 香蕉 | banana
bar | 块，条，棒，根
bark | （狗）吠，叫
baseball | 棒球 | baseball
basket | 篮子 | basket
basketball | 篮球运动；篮球 | basketball
bathroom | 浴室，卫生间 | bathtub
be | 是（am, is, are）
be bad for | 对……有害
be born | 出生，诞生
be careful | 当心，小心
be good at | 擅长
be late for school | 上学迟到
be made of | 用……做的
beach | 海滩 | beach-with-umbrella
bean | 豆子 | beans
bear | 熊 | bear
beat | 击败，打败，战胜
beautiful | 美丽的
became | （become 的过去式）变成
because | 因为
because of | 因为某人/某事物
become | 成为，变成
bed | 床 | bed
bedroom | 卧室
bedtime | 就寝时间
bee | 蜜蜂 | honeybee
beef | 牛肉 | cut-of-meat
beep | （汽车喇叭）嘟嘟声
before | 在……以前
begin | 开始
beginning | 开始，开端，起点
behind | 在……的后面 | ball-behind-box
Beijing opera | 京剧
bell | 钟；铃 | bell
beside | 在旁边 | ball-next-to-box
best | 最好的；最
best wishes | 最美好的祝愿
better | 更好的；（病情）好转的
between | 在……中间 | ball-between-boxes
big | 大的
Big Ben | 大本钟
bigger | 更大的
bike | 自行车 | bicycle
bird | 鸟 | bird
bird feeder | 喂鸟器
birthday | 生日 | birthday-cake
biscuit | 饼干 | cookie
bite | 咬
black | 黑色；黑色的 | colour-black
blackboard | 黑板 | blackboard
blog | 博客
blow | 吹，刮
blow out | 吹灭，熄灭
blue | 蓝色；蓝色的 | colour-blue
boat | 小船 | sailboat
body | 身体
book | 书 | open-book
book fair | 书市
bookmark | 书签 | bookmark
bookshop | 书店
born | 出生，诞生
borrow | 借
both | 两个都
bottle | 瓶子 | bottle
bottom | 底部；下端
bought | 买（buy 的过去式）
bow | 蝴蝶结 | ribbon
bowl | 碗 | bowl
box | 盒，箱 | package
boy | 男孩 | boy
bread | 面包 | bread
break | 弄坏；使骨折；休息
breakfast | 早餐，早饭
bridge | 桥，桥梁 | bridge
bright | 聪明的；明亮的
bring | 带来
bring back | 带回
Britain | 英国，不列颠
British | 英国的；英国人的
broken | 破损的
brother | 哥哥，弟弟 | boy
brought | （bring的过去式）拿来，带来
brown | 棕色；棕色的 | colour-brown
brush | 刷，刷净
brush#tool | 刷子；画笔 | paintbrush
brush one's teeth | 刷牙 | toothbrush
building | 建筑物 | office-building
bus | 公共汽车，巴士 | bus
bus stop | 公共汽车站 | bus-stop
busy | 忙碌的；繁忙的
but | 但是
button | 纽扣，扣子 | button
buy | 购买
buyer | 买主，买方
by | 乘，坐（交通工具）
by#near | 在……旁边；经过
bye | 再见，拜拜
`;
