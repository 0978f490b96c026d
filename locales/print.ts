import { defineStrings } from './define-strings';

export const print = defineStrings({
  en: {
    name: 'Name:',
    date: 'Date:',
    answer: 'Answer:',
    answers: 'Answers, for the parent',
    askToRead: '(Ask a grown-up to read it out.)',
    readOut: 'Read out: “{{words}}”',
  },
  zh: {
    name: '姓名：',
    date: '日期：',
    answer: '答：',
    answers: '参考答案（家长用）',
    askToRead: '（请家长读给你听。）',
    readOut: '请读：“{{words}}”',
  },
});
