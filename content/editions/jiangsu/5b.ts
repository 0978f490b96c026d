import { lesson, pages, review, unit, type Book } from '@/content/editions/table';

export const jiangsu5b: Book = {
  publisher: 'jiangsu',
  grade: 5,
  term: 'spring',
  revision: null,
  units: [
    unit(null, '简易方程', 'Simple equations', pages(), [
      lesson('equations', '等式与方程', 'Equations', 'meaning-of-equations'),
      lesson('keeping-both-sides-equal', '等式的性质', 'Keeping both sides equal', 'equality-properties'),
      lesson('solving-equations', '解方程', 'Solving equations', 'solving-equations'),
      lesson('problems-one-unknown', '列方程解决问题', 'Problems with one unknown', 'equation-problems:one-unknown'),
      lesson(
        'harder-equation-problems',
        '列方程解决稍复杂的问题',
        'Harder equation problems',
        'equation-problems:two-parts,meeting',
      ),
    ]),
    unit(null, '折线统计图', 'Line graphs', pages(), [
      lesson('line-graphs', '单式折线统计图', 'Line graphs', 'line-graphs:single'),
      lesson('double-line-graphs', '复式折线统计图', 'Double line graphs', 'line-graphs:double'),
    ]),
    unit(null, '蒜叶的生长', 'How garlic leaves grow', pages(), [
      lesson('how-garlic-leaves-grow', '蒜叶的生长', 'How garlic leaves grow', 'line-graphs:growth'),
    ]),
    unit(null, '因数与倍数', 'Factors and multiples', pages(), [
      lesson('factors-multiples', '因数和倍数', 'Factors and multiples', 'factors-and-multiples'),
      lesson('multiples-2-5-3', '2、5、3的倍数的特征', 'Multiples of 2, 5 and 3', 'divisibility-tests'),
      lesson('primes-composites', '质数和合数', 'Primes and composites', 'primes'),
      lesson('highest-common-factor', '最大公因数', 'Highest common factor', 'common-factors-and-multiples:factors'),
      lesson(
        'lowest-common-multiple',
        '最小公倍数',
        'Lowest common multiple',
        'common-factors-and-multiples:multiples',
      ),
    ]),
    unit(null, '和与积的奇偶性', 'Odd and even sums and products', pages(), [
      lesson('odd-even', '和与积的奇偶性', 'Odd or even?', 'odd-and-even'),
    ]),
    unit(null, '分数的意义和性质', 'Meaning and properties of fractions', pages(), [
      lesson('what-fractions-mean', '分数的意义', 'What fractions mean', 'meaning-of-fractions'),
      lesson('fractions-division', '分数与除法', 'Fractions as division', 'fractions-as-division:quotient'),
      lesson(
        'improper-fractions-mixed-numbers',
        '真分数、假分数和带分数',
        'Improper fractions and mixed numbers',
        'improper-fractions',
      ),
      lesson('fractions-decimals', '分数和小数的互化', 'Fractions and decimals', 'fractions-and-decimals'),
      lesson('equivalent-fractions', '分数的基本性质', 'Equivalent fractions', 'equivalent-fractions'),
      lesson('simplifying', '约分', 'Simplifying', 'simplifying-fractions'),
      lesson('common-denominators', '通分', 'Common denominators', 'common-denominators'),
    ]),
    unit(null, '球的反弹高度', 'How high a ball bounces', pages(), [
      lesson('bounce-fraction', '球的反弹高度', 'A bounce as a fraction', 'fractions-as-division:part-of'),
    ]),
    unit(null, '分数加法和减法', 'Adding and subtracting fractions', pages(), [
      lesson('unlike-denominators', '异分母分数加、减法', 'Unlike denominators', 'adding-fractions:unlike'),
      lesson('longer-fraction-sums', '分数加减混合运算', 'Longer fraction sums', 'adding-fractions:mixed'),
    ]),
    unit(null, '圆', 'Circles', pages(), [
      lesson('circles-sectors', '圆和扇形的认识', 'Circles and sectors', 'circles:radius-diameter,symmetry,sectors'),
      lesson('circumference', '圆的周长', 'Circumference', 'circumference:formula,pi'),
      lesson('area-circle', '圆的面积', 'Area of a circle', 'circle-area'),
      lesson(
        'rings-composite-shapes',
        '圆环和组合图形',
        'Rings and composite shapes',
        'rings-and-composites:rings,composite',
      ),
    ]),
    unit(null, '解决问题的策略', 'Problem-solving strategies', pages(), [
      lesson(
        'turning-into-easier-shape',
        '用转化的策略求面积',
        'Turning it into an easier shape',
        'translation:area composite-areas',
      ),
      lesson('easier-sum', '用转化的策略计算', 'Turning it into an easier sum', 'adding-fractions:laws'),
    ]),
    unit(null, '整理与复习', 'Summary and review', pages(), [
      review(
        'review-number-algebra',
        '数与代数',
        'Review: number and algebra',
        'equation-problems adding-fractions simplifying-fractions common-factors-and-multiples',
      ),
      review('review-shapes-data', '图形与统计', 'Review: shapes and data', 'circle-area circumference line-graphs'),
    ]),
  ],
};
