import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pepsl1a: BookSource = {
  publisher: 'pepsl',
  grade: 1,
  term: 'autumn',
  revision: null,
  units: [
    {
      number: 1,
      title: say('学校', 'School'),
      topic: 'school',
      scenario: 'lost-and-found',
      words: 'book; pencil; ruler; schoolbag; teacher; I; a; an; have',
      patterns: [
        { rule: 'have', fill: 'I [have/am/is] a ruler. | 我有一把尺子。', reorder: 'I have a book. | 我有一本书。' },
        {
          rule: 'articles',
          fill: 'I have [a/an/I] pencil. | 我有一支铅笔。',
          reorder: 'I am a teacher. | 我是一名老师。',
        },
      ],
      listening: [
        'I have a [schoolbag/book/ruler]. | 我有一个书包。',
        'Look, a [pencil/ruler/book]! | 看，一支铅笔！',
        'I see a [teacher/schoolbag/pencil]. | 我看见一位老师。',
        'This is a [ruler/pencil/schoolbag]. | 这是一把尺子。',
        'I have a book, not a ruler. | 我有一本书，不是尺子。 | What do I have? | 我有什么？ | [book/ruler/pencil]',
        'A ruler? No, a pencil. | 是尺子吗？不，是铅笔。 | What is it? | 它是什么？ | [pencil/ruler/schoolbag]',
      ],
      speaking: [
        'Look, a book! | 看，一本书！',
        'I have a big ruler. | 我有一把大尺子。',
        'A pencil, please. | 请给我一支铅笔。',
        'I like my schoolbag. | 我喜欢我的书包。',
      ],
    },
    {
      number: 2,
      title: say('脸', 'Face'),
      topic: 'body',
      scenario: 'make-a-robot',
      words: 'ear; eye; face; mouth; nose; is; my; this',
      patterns: [
        {
          rule: 'this-that',
          fill: '[This/I/My] is my nose. | 这是我的鼻子。',
          reorder: 'This is my face. | 这是我的脸。',
        },
        {
          rule: 'possessives',
          fill: 'This is [my/I/is] eye. | 这是我的眼睛。',
          reorder: 'My mouth is small. | 我的嘴巴很小。',
        },
      ],
      listening: [
        'This is my [ear/eye/nose]. | 这是我的耳朵。',
        'This is my [mouth/ear/eye]. | 这是我的嘴巴。',
        'Look, a big [nose/mouth/ear]! | 看，一个大鼻子！',
        'Look, my [eye/ear/nose]! | 看，我的眼睛！',
        'This is my ear, not my eye. | 这是我的耳朵，不是眼睛。 | What is it? | 这是什么？ | [ear/eye/mouth]',
        'My nose is small. My mouth is big. | 我的鼻子小，嘴巴大。 | What is big? | 什么是大的？ | [mouth/nose/ear]',
      ],
      speaking: [
        'This is your ear. | 这是你的耳朵。',
        'My face is small. | 我的脸很小。',
        'I see your nose. | 我看见你的鼻子了。',
        'This is an eye. | 这是一只眼睛。',
      ],
    },
    {
      number: 3,
      title: say('动物', 'Animals'),
      topic: 'animals',
      scenario: 'at-the-zoo',
      words: 'bird; cat; dog; it; monkey; tiger; what',
      patterns: [
        { rule: 'question-words', fill: '[What/My/It] is this? | 这是什么？', reorder: 'What is it? | 它是什么？' },
        { rule: 'be', fill: 'It [is/am/are] a dog. | 它是一只狗。', reorder: 'It is a cat. | 它是一只猫。' },
      ],
      listening: [
        "It's a [bird/cat/dog]. | 它是一只鸟。",
        'Look, a [tiger/monkey/bird]! | 看，一只老虎！',
        'I have a [dog/cat/bird]. | 我有一只狗。',
        'This is a [monkey/tiger/dog]. | 这是一只猴子。',
        "A tiger? No, it's a cat. | 是老虎吗？不，是猫。 | What is it? | 它是什么？ | [cat/tiger/dog]",
        'The dog is big. The bird is small. | 狗很大，鸟很小。 | What is small? | 什么是小的？ | [bird/dog/monkey]',
      ],
      speaking: [
        "What's that? | 那是什么？",
        "It's a monkey. | 它是一只猴子。",
        'This is my cat. | 这是我的猫。',
        'The tiger is big. | 这只老虎很大。',
      ],
    },
    {
      number: 4,
      title: say('数字', 'Numbers'),
      topic: 'numbers',
      scenario: 'toy-shop',
      words: 'eight; five; four; nine; one; seven; six; ten; three; two; are; how; many; there#exists',
      patterns: [
        {
          rule: 'how-questions',
          fill: 'How [many/are/ten] dogs are there? | 有几只狗？',
          reorder: 'How many cats are there? | 有几只猫？',
        },
        {
          rule: 'plurals',
          fill: 'I have two [books/book/a book]. | 我有两本书。',
          reorder: 'I see six birds. | 我看见六只鸟。',
        },
      ],
      listening: [
        'I see [three/five/one] tigers. | 我看见三只老虎。',
        'I have [five/four/nine] pencils. | 我有五支铅笔。',
        'There are [eight/six/two] birds. | 有八只鸟。',
        'Look, [ten/seven/three] monkeys! | 看，十只猴子！',
        'I see two cats and four dogs. | 我看见两只猫和四只狗。 | How many dogs? | 有几只狗？ | [four/two/six]',
        'Seven books and nine rulers. | 七本书和九把尺子。 | How many books? | 有几本书？ | [seven/nine/ten]',
      ],
      speaking: [
        'I have one nose. | 我有一个鼻子。',
        'How many rulers? | 有几把尺子？',
        'There are four cats. | 有四只猫。',
        'I have two ears. | 我有两只耳朵。',
      ],
    },
    {
      number: 5,
      title: say('颜色', 'Colours'),
      topic: 'colours',
      scenario: 'art-class',
      words: 'black; blue; green; red; yellow; colour',
      patterns: [
        {
          rule: 'question-words',
          fill: 'What [colour/red/many] is it? | 它是什么颜色的？',
          reorder: 'What colour is this? = What is this colour? | 这是什么颜色？',
        },
        {
          rule: 'describing',
          fill: 'It is [red/blue/green]. | 它是红色的。',
          reorder: 'My cat is black. | 我的猫是黑色的。',
        },
      ],
      listening: [
        "It's [yellow/blue/black]. | 它是黄色的。",
        'My book is [green/red/yellow]. | 我的书是绿色的。',
        'I like [blue/black/red]. | 我喜欢蓝色。',
        'The dog is [black/yellow/green]. | 这只狗是黑色的。',
        "It's not blue. It's red. | 它不是蓝色的，是红色的。 | What colour is it? | 它是什么颜色的？ | [red/blue/green]",
        'A green ruler and a yellow pencil. | 一把绿尺子和一支黄铅笔。 | What colour is the ruler? | 尺子是什么颜色的？ | [green/yellow/black]',
      ],
      speaking: [
        'I like red. | 我喜欢红色。',
        "It's a yellow bird. | 它是一只黄色的鸟。",
        'My schoolbag is blue. | 我的书包是蓝色的。',
        'What colour is that? | 那是什么颜色？',
      ],
    },
    {
      number: 6,
      title: say('水果', 'Fruit'),
      topic: 'food',
      scenario: 'mealtime',
      words: 'apple; banana; orange; pear; do#helper; like; no; yes; you',
      patterns: [
        {
          rule: 'yes-no',
          fill: '[Do/Is/Are] you like pears? | 你喜欢梨吗？',
          reorder: 'Do you like apples? | 你喜欢苹果吗？',
        },
        { rule: 'like', fill: 'I [like/am/is] oranges. | 我喜欢橙子。', reorder: 'I like bananas. | 我喜欢香蕉。' },
      ],
      listening: [
        'I like [pears/apples/bananas]. | 我喜欢梨。',
        "It's an [orange/apple/eye]. | 它是一个橙子。",
        'I have a [banana/pear/book]. | 我有一根香蕉。',
        'Look, a big [apple/pear/orange]! | 看，一个大苹果！',
        'Pears? No. I like apples. | 梨？不，我喜欢苹果。 | What do I like? | 我喜欢什么？ | [apples/pears/oranges]',
        'I have three pears and one banana. | 我有三个梨和一根香蕉。 | How many pears? | 有几个梨？ | [three/one/four]',
      ],
      speaking: [
        'Yes, I do. | 是的，我喜欢。',
        'Do you like bananas? | 你喜欢香蕉吗？',
        'The apple is red. | 苹果是红色的。',
        'A pear, please. | 请给我一个梨。',
      ],
    },
  ],
};
