import { defineStrings } from './define-strings';

export const print = defineStrings({
  en: {
    name: 'Name:',
    date: 'Date:',
    answer: 'Answer:',
    whereToAnswer: 'Write each answer in the brackets under its question.',
    answers: 'Answers, for the parent',
    askToRead: '(Ask a grown-up to read it out.)',
    readOut: 'Read out: “{{words}}”',
  },
  zh: {
    name: '姓名：',
    date: '日期：',
    answer: '答：',
    whereToAnswer: '把答案写在每道题下面的括号里。',
    answers: '参考答案（家长用）',
    askToRead: '（请家长读给你听。）',
    readOut: '请读：“{{words}}”',
  },
});
