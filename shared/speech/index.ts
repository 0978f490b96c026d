export { chineseNumeral, writtenChineseNumeral } from './chinese-numerals';
export { englishNumeral, englishOrdinal } from './english-numerals';
export { spokenMaths } from './spoken-maths';
