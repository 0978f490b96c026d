import { lesson, pages, review, unit, unitReview, type Book } from '@/content/editions/table';

export const bnu6a: Book = {
  publisher: 'bnu',
  grade: 6,
  term: 'autumn',
  revision: 2026,
  units: [
    unit(1, '分数除法', 'Dividing fractions', pages(2, 10), [
      lesson('dividing-whole-number', '分数除法（一）', 'Dividing by a whole number', 'fraction-divided-by-whole'),
      lesson('dividing-fraction', '分数除法（二）', 'Dividing by a fraction', 'dividing-by-fraction'),
      lesson('finding-whole', '分数除法（三）', 'Finding the whole', 'finding-the-whole:direct'),
      unitReview('review-dividing-fractions', '整理与复习'),
    ]),
    unit(2, '圆', 'Circles', pages(11, 32), [
      lesson('why-wheels-round', '车轮为什么是圆的', 'Why are wheels round?', 'circles:why-round'),
      lesson('radius-diameter', '圆的认识（一）', 'Radius and diameter', 'circles:radius-diameter'),
      lesson('symmetry-sectors', '圆的认识（二）', 'Symmetry and sectors', 'circles:symmetry,sectors'),
      lesson('finding-centre', '修复铜镜', 'The bronze mirror: finding the centre', 'circles:finding-centre'),
      lesson('designing-circles', '欣赏与设计', 'Designing with circles', 'circles:designs'),
      lesson('circumference', '圆的周长', 'Circumference', 'circumference:formula'),
      lesson('story-pi', '圆周率的历史', 'The story of pi', 'circumference:pi'),
      lesson('area-circle', '圆的面积（一）', 'Area of a circle', 'circle-area:deriving'),
      lesson(
        'using-circles-area',
        '圆的面积（二）',
        "Using a circle's area",
        'circle-area:using rings-and-composites:rings',
      ),
      unitReview('review-circles', '整理与复习'),
    ]),
    unit(3, '用字母表示（二）', 'Using letters (2)', pages(33, 43), [
      lesson(
        'letters-relationships',
        '用字母表示数量关系',
        'Letters for relationships',
        'letters-for-quantities:two-step,like-terms',
      ),
      lesson('patterns-shapes', '探索规律（一）', 'Patterns of shapes', 'letters-for-patterns:shapes'),
      lesson('patterns-numbers', '探索规律（二）', 'Patterns of numbers', 'letters-for-patterns:numbers'),
      lesson('patterns-calendar', '日历中的数量关系', 'Patterns in the calendar', 'letters-for-patterns:calendar'),
      lesson('letters-formulae', '花坛的周长', 'Flower beds: letters in formulae', 'letters-in-formulae:formulae'),
      unitReview('review-using-letters-2', '单元复习'),
    ]),
    unit(null, '综合实践 制订节水方案', 'Project: making a water-saving plan', pages(44, 48), [
      lesson('plan-save-water', '制订节水方案', 'A plan to save water', 'saving-water'),
    ]),
    unit(4, '分数的应用', 'Using fractions', pages(49, 56), [
      lesson(
        'fraction-more-less',
        '分数的应用（一）',
        'A fraction more or less',
        'fraction-more-or-less multiplying-by-fraction:twice',
      ),
      lesson(
        'working-back-whole',
        '分数的应用（二）',
        'Working back to the whole',
        'finding-the-whole:more-or-less fraction-mixed-operations:with-division',
      ),
      unitReview('review-using-fractions', '整理与复习'),
    ]),
    unit(5, '比的认识', 'Introducing ratio', pages(57, 66), [
      lesson('ratios-all-around', '生活中的比（一）', 'Ratios all around', 'meaning-of-ratio:meaning'),
      lesson('value-ratio', '生活中的比（二）', 'The value of a ratio', 'meaning-of-ratio:value'),
      lesson('simplifying-ratios', '比的化简', 'Simplifying ratios', 'simplifying-ratios'),
      lesson('equal-ratios', '比例的认识', 'Equal ratios', 'meaning-of-proportion'),
      unitReview('review-introducing-ratio', '整理与复习'),
    ]),
    unit(6, '确定位置', 'Describing position', pages(67, 72), [
      lesson(
        'direction-distance',
        '象群北迁（一）',
        'Elephants on the move: direction and distance',
        'direction-and-distance:describing',
      ),
      lesson(
        'marking-map',
        '象群北迁（二）',
        'Elephants on the move: marking the map',
        'direction-and-distance:placing,relative',
      ),
      lesson('route', '象群北迁（三）', 'Elephants on the move: the route', 'direction-and-distance:routes'),
      unitReview('review-describing-position', '整理与复习'),
    ]),
    unit(null, '数学好玩 五子棋', 'Maths is fun: five in a row', pages(73, 74), [
      lesson('five-row', '五子棋', 'Five in a row', 'ordered-pairs:five-in-a-row'),
    ]),
    unit(7, '百分数的认识与应用（一）', 'Understanding and using percentages (1)', pages(75, 85), [
      lesson('what-percentages-mean', '百分数的认识', 'What percentages mean', 'meaning-of-percent:meaning'),
      lesson('pass-rates', '合格率', 'Pass rates', 'percent-rates:rates meaning-of-percent:converting'),
      lesson('percentages-table', '餐桌上的百分数', 'Percentages at the table', 'percent-of-a-number'),
      lesson('interest', '储蓄中的百分数', 'Interest', 'interest'),
      unitReview('review-understanding-using-percentages-1', '整理与复习'),
    ]),
    unit(8, '观察物体（二）', 'Viewing objects (2)', pages(86, 90), [
      lesson('shadows', '有趣的投影', 'Shadows', 'field-of-view:shadows'),
      lesson('building-views', '搭积木', 'Building from views', 'rebuilding-from-views:three-views,fewest-most'),
      unitReview('review-viewing-objects-2', '整理与复习'),
    ]),
    unit(9, '数据的表示和分析（三）', 'Showing and analysing data (3)', pages(91, 102), [
      lesson('pie-charts', '建设适老社会（一）', 'Pie charts', 'pie-charts:reading,calculating'),
      lesson('choosing-chart', '建设适老社会（二）', 'Choosing a chart', 'pie-charts:choosing'),
      lesson('grouping-data', '身高的情况', 'Our heights: grouping data', 'bar-charts:grouped'),
      lesson('how-heights-change', '身高的变化', 'How heights change', 'line-graphs:double'),
      unitReview('review-showing-analysing-data-3', '整理与复习'),
    ]),
    unit(null, '综合实践 制订营养食谱', 'Project: planning a healthy menu', pages(103, 107), [
      lesson('three-meals-day', '一日三餐', 'Three meals a day', 'balanced-diet:meals'),
      lesson('what-body-needs', '调查营养要求', 'What a body needs', 'balanced-diet:needs'),
      lesson('checking-menu', '分析一日三餐食谱', 'Checking a menu', 'balanced-diet:analysing'),
      lesson('better-menu', '优化设计新食谱', 'A better menu', 'balanced-diet:improving'),
    ]),
    unit(null, '总复习', 'Final review', pages(108), [
      review(
        'review-number-algebra',
        '数与代数',
        'Review: number and algebra',
        'dividing-by-fraction finding-the-whole simplifying-ratios percent-of-a-number letters-for-patterns',
      ),
      review(
        'review-shape-space',
        '图形与几何',
        'Review: shape and space',
        'circle-area circumference direction-and-distance rebuilding-from-views',
      ),
      review('review-data-chance', '统计与概率', 'Review: data and chance', 'pie-charts line-graphs'),
      review('review-projects', '综合与实践', 'Review: projects', 'saving-water balanced-diet'),
    ]),
  ],
};
