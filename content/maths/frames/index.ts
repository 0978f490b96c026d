export * from './choose-plan';
export * from './estimate-and-decide';
export * from './find-error';
export * from './guess-and-test';
export * from './reasoned-choice';
