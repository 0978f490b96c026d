import type { SampleId } from './samples';
import type { Paper, Part } from './sheet';

const column = (first: number, operator: string, second: number, result: number, carry = ''): Part[] => [
  `${first}${operator}${second}={${result}}`,
  { operands: [`${first}`, `${second}`], operator, results: [`${result}`], carry },
];

/** Two carries are lost: in 36+27 and in 248+135. */
const carries: Paper = {
  title: '三年级数学 加减法练习',
  rows: [
    ['一、口算。'],
    ['40+35={75}', '36+27={53}', '86-24={62}'],
    ['52+16={68}', '90-45={45}', '23+64={87}'],
    ['75-30={45}', '300+500={800}', '68-26={42}'],
    ['二、在○里填上“>”“<”或“=”。'],
    ['45+30○{>}70', '98-50○{<}50', '20+60○{=}80'],
    ['三、列竖式计算。'],
    [column(324, '+', 153, 477), column(248, '+', 135, 373), column(586, '-', 243, 343)],
  ],
};

/** Tops and bottoms are added twice, one fraction is compared by its denominator, and one sum is left blank. */
const fractions: Paper = {
  title: '五年级数学 分数的加法和减法',
  rows: [
    ['一、直接写出得数。'],
    ['[2/7]+[3/7]={[5/7]}', '[8/9]-[4/9]={[4/9]}', '[1/2]+[1/3]={[2/5]}'],
    ['1-[3/8]={[5/8]}', '[1/4]+[2/3]={[3/7]}', '[3/4]-[1/2]={[1/4]}'],
    ['[3/5]+[2/5]={1}', '[5/6]-[1/4]={}', '[4/5]-[2/5]={[2/5]}'],
    ['二、把下面的分数化成最简分数。'],
    ['[6/8]={[3/4]}', '[10/15]={[2/3]}', '[12/20]={[3/5]}'],
    ['三、在○里填上“>”“<”或“=”。'],
    ['[3/7]○{<}[5/7]', '[1/4]○{<}[1/6]', '[5/8]○{>}[3/8]'],
  ],
};

/** Carries are lost in 24×3 and 216×4, an hour has 100 minutes, and the last story stops after one step. */
const unitTest: Paper = {
  title: '三年级数学上册 单元测试卷',
  rows: [
    ['一、口算。(每题2分，共16分)'],
    ['20×4={80}', '300×3={900}', '24×3={62}', '12×4={48}'],
    ['56÷7={8}', '45+38={83}', '32×3={96}', '70-26={44}'],
    ['二、填空。(每题4分，共24分)'],
    ['1. 6的8倍是({48})。', '2. 5个30的和是({150})。'],
    ['3. 4米=({40})分米', '4. 2时=({200})分'],
    ['5. 一个正方形的边长是9厘米，它的周长是({36})厘米。'],
    ['6. 长方形有({4})个直角。'],
    ['三、选择。(每题4分，共8分)'],
    [['1. 250×4的积的末尾有({C})个0。', '   A. 1          B. 2          C. 3']],
    [['2. 一个鸡蛋大约重({A})。', '   A. 50克        B. 5千克        C. 5吨']],
    ['四、判断。(每题4分，共8分)'],
    ['1. 1千米等于1000米。({√})', '2. 125×8的积是三位数。({×})'],
    ['五、列竖式计算。(每题8分，共24分)'],
    [column(132, '×', 3, 396), column(216, '×', 4, 844), column(465, '+', 328, 793, '1')],
    ['六、解决问题。(每题10分，共20分)'],
    [['1. 一盒彩笔有12支，买4盒一共有多少支？', '    {12×4=48(支)}        {答:一共有48支。}']],
    [['2. 一本书有200页，小明每天看23页，看了3天，还剩多少页？', '    {23×3=69(页)}        {答:还剩69页。}']],
  ],
};

/** Two words are misspelt, one meaning is mistaken, and "He" is given "are". */
const english: Paper = {
  title: '四年级英语上册 单元测试卷',
  rows: [
    ['一、根据汉语写单词。'],
    ['1. 医生 _{doctor}', '2. 农民 _{farmer}'],
    ['3. 图书馆 _{libary}', '4. 公园 _{park}'],
    ['5. 朋友 _{freind}', '6. 足球 _{football}'],
    ['二、选出正确的意思。'],
    ['({B}) 1. nurse       A. 司机      B. 护士      C. 老师'],
    ['({A}) 2. hospital     A. 商店      B. 学校      C. 医院'],
    ['({C}) 3. 头发       A. hand      B. head      C. hair'],
    ['三、单项选择。'],
    [['({B}) 1. He _{} my best friend.', '        A. am        B. are        C. is']],
    [['({A}) 2. There _{} a shop near my home.', '        A. is        B. are        C. be']],
    ['四、补全句子。'],
    ['1. My mother is a _{driver} (司机).'],
    ['2. I can _{play} basketball.'],
  ],
};

export const SAMPLE_SHEETS: Record<SampleId, Paper> = { carries, fractions, 'unit-test': unitTest, english };
