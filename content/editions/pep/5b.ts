import { lesson, pages, review, unit, type Book } from '@/content/editions/table';

export const pep5b: Book = {
  publisher: 'pep',
  grade: 5,
  term: 'spring',
  revision: null,
  units: [
    unit(1, '观察物体（三）', 'Viewing objects (3)', pages(2, 4), [
      lesson('building-one-view', '按要求摆几何体', 'Building from one view', 'rebuilding-from-views:one-view'),
      lesson(
        'building-three-views',
        '根据看到的图形摆几何体',
        'Building from three views',
        'rebuilding-from-views:three-views,fewest-most',
      ),
    ]),
    unit(2, '因数和倍数', 'Factors and multiples', pages(5, 17), [
      lesson('factors-multiples', '因数和倍数的认识', 'Factors and multiples', 'factors-and-multiples:meaning'),
      lesson(
        'finding-factors-multiples',
        '找一个数的因数和倍数',
        'Finding factors and multiples',
        'factors-and-multiples:finding',
      ),
      lesson('multiples-2-5', '2、5的倍数的特征', 'Multiples of 2 and 5', 'divisibility-tests:two-five'),
      lesson('multiples-3', '3的倍数的特征', 'Multiples of 3', 'divisibility-tests:three'),
      lesson('primes-composites', '质数和合数', 'Primes and composites', 'primes:meaning,sieve'),
      lesson('odd-even-sums', '和的奇偶性', 'Odd and even sums', 'odd-and-even:sums'),
    ]),
    unit(3, '长方体和正方体', 'Cuboids and cubes', pages(18, 43), [
      lesson('faces-edges-vertices', '长方体和正方体的认识', 'Faces, edges and vertices', 'cuboids-and-cubes:features'),
      lesson('nets', '长方体和正方体的展开图', 'Nets', 'cuboids-and-cubes:nets,folding'),
      lesson('surface-area', '长方体和正方体的表面积', 'Surface area', 'surface-area:whole,open'),
      lesson('volume-its-units', '体积和体积单位', 'Volume and its units', 'volume-and-units:meaning,units'),
      lesson('volume-cuboids', '长方体和正方体的体积计算', 'Volume of cuboids', 'cuboid-volume'),
      lesson('converting-volume-units', '体积单位间的进率', 'Converting volume units', 'volume-and-units:converting'),
      lesson('litres-millilitres', '容积和容积单位', 'Litres and millilitres', 'capacity:litres'),
      lesson('volume-stone', '不规则物体的体积', 'The volume of a stone', 'capacity:displacement'),
    ]),
    unit(null, '探索图形', 'Exploring shapes', pages(44, 44), [
      lesson('painted-cubes', '探索图形', 'Painted cubes', 'painted-cubes'),
    ]),
    unit(4, '分数的意义和性质', 'Meaning and properties of fractions', pages(45, 82), [
      lesson('what-fractions-mean', '分数的意义', 'What fractions mean', 'meaning-of-fractions'),
      lesson('fractions-division', '分数与除法', 'Fractions as division', 'fractions-as-division'),
      lesson(
        'proper-improper-fractions',
        '真分数和假分数',
        'Proper and improper fractions',
        'improper-fractions:kinds',
      ),
      lesson('mixed-numbers', '假分数化成整数或带分数', 'Mixed numbers', 'improper-fractions:converting'),
      lesson('equivalent-fractions', '分数的基本性质', 'Equivalent fractions', 'equivalent-fractions'),
      lesson('highest-common-factor', '最大公因数', 'Highest common factor', 'common-factors-and-multiples:factors'),
      lesson('simplifying', '约分', 'Simplifying', 'simplifying-fractions'),
      lesson(
        'lowest-common-multiple',
        '最小公倍数',
        'Lowest common multiple',
        'common-factors-and-multiples:multiples',
      ),
      lesson('common-denominators', '通分', 'Common denominators', 'common-denominators'),
      lesson('fractions-decimals', '分数和小数的互化', 'Fractions and decimals', 'fractions-and-decimals'),
    ]),
    unit(5, '图形的运动（三）', 'Moving shapes (3)', pages(83, 88), [
      lesson('rotation', '旋转', 'Rotation', 'rotation'),
    ]),
    unit(6, '分数的加法和减法', 'Adding and subtracting fractions', pages(89, 101), [
      lesson('like-denominators', '同分母分数加、减法', 'Like denominators', 'adding-fractions:like'),
      lesson('unlike-denominators', '异分母分数加、减法', 'Unlike denominators', 'adding-fractions:unlike'),
      lesson('longer-fraction-sums', '分数加减混合运算', 'Longer fraction sums', 'adding-fractions:mixed'),
      lesson('shortcuts-fractions', '整数加法运算律推广到分数', 'Shortcuts with fractions', 'adding-fractions:laws'),
    ]),
    unit(null, '怎样通知最快', 'The fastest way to pass on a message', pages(102, 103), [
      lesson('passing-message', '怎样通知最快', 'Passing on a message', 'passing-messages'),
    ]),
    unit(7, '折线统计图', 'Line graphs', pages(104, 111), [
      lesson('line-graphs', '单式折线统计图', 'Line graphs', 'line-graphs:single'),
      lesson('double-line-graphs', '复式折线统计图', 'Double line graphs', 'line-graphs:double'),
    ]),
    unit(8, '数学广角——找次品', 'Maths corner: find the faulty item', pages(112, 114), [
      lesson('finding-faulty-item', '找次品', 'Finding the faulty item', 'faulty-item'),
    ]),
    unit(9, '总复习', 'Final review', pages(115), [
      review(
        'review-factors-multiples',
        '因数和倍数',
        'Review: factors and multiples',
        'common-factors-and-multiples divisibility-tests primes',
      ),
      review(
        'review-fractions',
        '分数',
        'Review: fractions',
        'adding-fractions meaning-of-fractions simplifying-fractions fractions-and-decimals',
      ),
      review(
        'review-shapes-data',
        '图形与统计',
        'Review: shapes and data',
        'cuboid-volume surface-area rebuilding-from-views rotation line-graphs',
      ),
    ]),
  ],
};
