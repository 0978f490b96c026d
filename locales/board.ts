import { defineStrings } from './define-strings';

export const board = defineStrings({
  en: {
    cues: {
      pin: 'Slide the pin',
      shade: 'Tap parts to shade',
      fill: 'Drag to shade squares',
      clock: 'Drag the hands',
      exchange: 'Drag to bundle or break',
      build: 'Tap a tray to add one',
    },
    typeLeftToRight: 'Type the whole answer, left to right',
    more: 'A little more',
    less: 'A little less',
    undo: 'Undo',
    pad: 'Write digits with your finger',
    whichDigit: 'Which one?',
    scratch: 'Space for your working',
    clear: 'Rub it all out',
  },
  zh: {
    cues: {
      pin: '拖动小标记',
      shade: '点一点，涂上颜色',
      fill: '用手指拖一拖，涂上颜色',
      clock: '拨一拨时针和分针',
      exchange: '往左拖捆起来，往右拖拆开',
      build: '点一下，摆一个',
    },
    typeLeftToRight: '算完后，从左往右输入得数',
    more: '多一点',
    less: '少一点',
    undo: '撤销',
    pad: '用手指在这里写数字',
    whichDigit: '你写的是哪个？',
    scratch: '打草稿的地方',
    clear: '全部擦掉',
  },
});
