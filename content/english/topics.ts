import type { Grade } from '@/shared/enums';
import { say } from '@/shared/language';

const vocabulary = (zh: string, en: string, grade: Grade) => ({ name: say(`词汇：${zh}`, `Words: ${en}`), grade });

/** What a unit's words are about. Each is a knowledge point, with the grade in which a book first teaches it. */
export const TOPICS = {
  greetings: vocabulary('问候', 'greetings', 1),
  family: vocabulary('家人', 'family', 1),
  friends: vocabulary('朋友', 'friends', 2),
  school: vocabulary('学校', 'school', 1),
  rules: vocabulary('规则与安全', 'rules and safety', 3),
  animals: vocabulary('动物', 'animals', 1),
  nature: vocabulary('植物与自然', 'plants and nature', 2),
  colours: vocabulary('颜色', 'colours', 1),
  numbers: vocabulary('数字', 'numbers', 1),
  body: vocabulary('身体与外貌', 'the body', 1),
  food: vocabulary('饮食', 'food and drink', 1),
  home: vocabulary('家与家务', 'home and chores', 1),
  toys: vocabulary('玩具', 'toys', 1),
  clothes: vocabulary('衣服', 'clothes', 1),
  weather: vocabulary('天气与季节', 'weather and seasons', 2),
  time: vocabulary('时间与作息', 'times and days', 2),
  jobs: vocabulary('职业', 'jobs', 1),
  places: vocabulary('地点与问路', 'places and directions', 2),
  travel: vocabulary('交通与旅行', 'transport and travel', 2),
  shopping: vocabulary('购物与理财', 'shopping and money', 4),
  sport: vocabulary('运动', 'sport', 4),
  hobbies: vocabulary('爱好与活动', 'hobbies', 1),
  feelings: vocabulary('感受', 'feelings', 4),
  health: vocabulary('健康与习惯', 'health and habits', 5),
  festivals: vocabulary('节日与月份', 'festivals and months', 1),
  environment: vocabulary('环保', 'the environment', 5),
  stories: vocabulary('故事与阅读', 'stories and reading', 5),
  science: vocabulary('科学与太空', 'science and space', 5),
  past: vocabulary('过去的事', 'the past', 5),
};

/** The words of a phonics lesson share a sound instead of a subject. */
export type TopicId = keyof typeof TOPICS | 'phonics';
