/** What a child may name. After a slash comes the second form or its ending, and then each Chinese word for it. */
export const THING_TABLES = {
  number: `one/1 一; two/2 二 两; three/3 三; four/4 四; five/5 五; six/6 六; seven/7 七; eight/8 八; nine/9 九; ten/10 十;
    eleven/11 十一; twelve/12 十二; thirteen/13 十三; fourteen/14 十四; fifteen/15 十五; sixteen/16 十六; seventeen/17 十七;
    eighteen/18 十八; nineteen/19 十九; twenty/20 二十; thirty/30 三十; forty/40 四十; fifty/50 五十`,
  colour: `red 红色 红; blue 蓝色 蓝; green 绿色 绿; yellow 黄色 黄; black 黑色 黑; white 白色 白; pink 粉色 粉红色 粉;
    brown 棕色; purple 紫色 紫; orange 橙色; grey 灰色; gold 金色`,
  animal: `panda/s 熊猫; tiger/s 老虎; monkey/s 猴子; elephant/s 大象; lion/s 狮子; giraffe/s 长颈鹿; bird/s 鸟; cat/s 猫;
    dog/s 狗; snake/s 蛇; bear/s 熊; rabbit/s 兔子; fox/es 狐狸; zebra/s 斑马; cow/s 奶牛 牛; pig/s 猪; duck/s 鸭子 鸭;
    horse/s 马; sheep/sheep 绵羊 羊; chicken/s 鸡; hen/s 母鸡; fish/fish 鱼; mouse/mice 老鼠; kangaroo/s 袋鼠; frog/s 青蛙;
    turtle/s 乌龟; penguin/s 企鹅; dolphin/s 海豚; wolf/wolves 狼; goat/s 山羊; dinosaur/s 恐龙`,
  fruit: `apple/s 苹果; banana/s 香蕉; pear/s 梨; orange/s 橙子 橘子; grape/s 葡萄; peach/es 桃子; mango/es 芒果;
    strawberry/strawberries 草莓; watermelon/s 西瓜; lemon/s 柠檬; pineapple/s 菠萝`,
  food: `rice 米饭; noodles 面条 面; egg/s 鸡蛋; chicken 鸡肉; fish 鱼; vegetable/s 蔬菜; bread 面包; meat 肉; beef 牛肉; soup 汤;
    cake 蛋糕; ice cream 冰激凌 冰淇淋; dumpling/s 饺子; jiaozi 饺子; sandwich/es 三明治; hamburger/s 汉堡; salad 沙拉;
    pizza 比萨 披萨; tomato/es 西红柿; potato/es 土豆; carrot/s 胡萝卜; sweets 糖果; chocolate 巧克力; chips 薯条; tofu 豆腐;
    hot dog/s 热狗; seafood 海鲜; hotpot 火锅; hot pot 火锅; porridge 粥; baozi 包子; cookie/s 饼干`,
  drink: 'milk 牛奶; juice 果汁; water 水; tea 茶; cola 可乐; orange juice 橙汁; apple juice 苹果汁; milk tea 奶茶',
  toy: `ball/s 球; doll/s 娃娃; kite/s 风筝; car/s 小汽车 车; plane/s 飞机; train/s 火车; robot/s 机器人; bear/s 玩具熊 熊;
    boat/s 小船 船; balloon/s 气球; puzzle/s 拼图; blocks 积木; Lego 乐高`,
  stationery: `pencil/s 铅笔; pen/s 钢笔; ruler/s 尺子; book/s 书; eraser/s 橡皮; rubber/s 橡皮; crayon/s 蜡笔; bag/s 包;
    schoolbag/s 书包; pencil case/s 铅笔盒 文具盒`,
  clothes: `T-shirt/s T恤; shirt/s 衬衫; dress/es 连衣裙; skirt/s 裙子; coat/s 外套; jacket/s 夹克; sweater/s 毛衣; hat/s 帽子;
    cap/s 鸭舌帽; shorts 短裤; trousers 裤子; socks 袜子; shoes 鞋; jeans 牛仔裤; raincoat/s 雨衣; uniform/s 校服`,
  body: `head/s 头; eye/s 眼睛; ear/s 耳朵; nose/s 鼻子; mouth/s 嘴; hand/s 手; leg/s 腿; arm/s 胳膊; foot/feet 脚; face/s 脸;
    tooth/teeth 牙; stomach/s 肚子; neck/s 脖子; throat/s 嗓子`,
  person: `mother 妈妈; father 爸爸; mum 妈妈; mom 妈妈; dad 爸爸; mummy 妈妈; daddy 爸爸; sister 姐妹 姐姐 妹妹;
    brother 兄弟 哥哥 弟弟; grandma 奶奶 外婆 姥姥; grandpa 爷爷 外公 姥爷; grandmother 奶奶; grandfather 爷爷; uncle 叔叔;
    aunt 阿姨; cousin 表亲; friend/s 朋友; parents 父母 爸爸妈妈; grandparents 祖父母; family 家人; teacher 老师; classmate/s 同学`,
  furniture:
    'desk 书桌; chair 椅子; bed 床; box 盒子 箱子; door 门; table 桌子; window 窗户; sofa 沙发; tree 树; blackboard 黑板',
  sport: `football 足球; basketball 篮球; ping-pong 乒乓球; ping pong 乒乓球; table tennis 乒乓球; volleyball 排球; badminton 羽毛球;
    tennis 网球`,
  activity: `swim/swimming 游泳; sing/singing 唱歌; dance/dancing 跳舞; read/reading 看书 读书; draw/drawing 画画;
    run/running 跑步; jump/jumping 跳; skate/skating 滑冰; ski/skiing 滑雪; skip/skipping 跳绳; sleep/sleeping 睡觉;
    paint/painting 画画; watch TV/watching TV 看电视; play games/playing games 玩游戏; fly a kite/flying a kite 放风筝;
    play football/playing football 踢足球 踢球; play basketball/playing basketball 打篮球; ride a bike/riding a bike 骑车;
    listen to music/listening to music 听音乐; play the piano/playing the piano 弹钢琴; take photos/taking photos 拍照;
    make a snowman/making a snowman 堆雪人; do my homework/doing my homework 做作业 写作业; go shopping/shopping 购物;
    do homework/doing homework 做作业; climb/climbing 爬山; play chess/playing chess 下棋`,
  chore: `cook/cooking 做饭; tidy/tidying 整理 收拾; clean/cleaning 打扫; sweep/sweeping 扫地; wash/washing 洗;
    make the bed/making the bed 铺床; water the flowers/watering the flowers 浇花; wash the dishes/washing the dishes 洗碗`,
  subject: 'Chinese 语文; English 英语; maths 数学; math 数学; music 音乐; science 科学; art 美术; PE 体育',
  day: `Monday/s 星期一 周一; Tuesday/s 星期二 周二; Wednesday/s 星期三 周三; Thursday/s 星期四 周四; Friday/s 星期五 周五;
    Saturday/s 星期六 周六; Sunday/s 星期日 星期天 周日`,
  weather: `sunny 晴天 晴; rainy/raining 下雨 雨; cloudy 多云 阴; windy 有风 风; snowy/snowing 下雪 雪; hot 热; cold 冷; warm 暖和;
    cool 凉快`,
  season: 'spring 春天; summer 夏天; autumn 秋天; fall 秋天; winter 冬天',
  place: `park 公园; zoo 动物园; cinema 电影院; bookshop 书店; supermarket 超市; hospital 医院; library 图书馆; museum 博物馆;
    beach 海滩 海边; lake 湖; station 车站; farm 农场; school 学校; shop 商店; office 办公室; mountains 山里; playground 操场`,
  city: `Beijing 北京; Shanghai 上海; Hainan 海南; London 伦敦; Sanya 三亚; Xi'an 西安; Chengdu 成都; Hangzhou 杭州; Harbin 哈尔滨;
    Guangzhou 广州; Nanjing 南京; Yunnan 云南; Hong Kong 香港; Paris 巴黎; Sydney 悉尼; Japan 日本; Canada 加拿大`,
  transport: `by bus/bus 坐公交车 公交; by car/car 坐小汽车 开车 汽车; by bike/bike 骑自行车 自行车 骑车; on foot/walk 走路 步行;
    by train/train 坐火车 火车 高铁; by plane/plane 坐飞机 飞机; by taxi/taxi 坐出租车 打车; by subway/subway 坐地铁 地铁;
    by ship/ship 坐船`,
  job: `doctor/s 医生; teacher/s 老师; nurse/s 护士; driver/s 司机; farmer/s 农民; cook/s 厨师; scientist/s 科学家; writer/s 作家;
    painter/s 画家; artist/s 艺术家; police officer/s 警察; policeman/policemen 警察; firefighter/s 消防员; pilot/s 飞行员;
    singer/s 歌手; dancer/s 舞蹈家; astronaut/s 航天员 宇航员; engineer/s 工程师; football player/s 足球运动员; vet/s 兽医`,
  size: 'big 大; small 小; little 小; long 长; short 矮 短; tall 高; thin 瘦; fat 胖; strong 强壮',
  character: 'kind 善良; funny 有趣; nice 友善; friendly 友好; clever 聪明; helpful 热心; quiet 安静; cute 可爱',
  reading: 'science 科学; history 历史; story/stories 故事; space 太空; animal/s 动物; adventure/s 冒险; comic/s 漫画',
};
