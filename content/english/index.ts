export { CLIP_FOLDER, clipName } from './audio';
export { englishCourses, englishEditions } from './catalogue';
export { englishWords } from './lexicon';
export { englishItem, unitMaterial } from './material';
export { pictureSvg } from './pictures';
export { englishPoints } from './points';
export { englishQuizItems } from './quiz';
