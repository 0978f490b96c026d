export * from './arrange';
export * from './drawing';
export * from './geometry';
export * from './labelling';
export * from './marks';
export * from './paint';
export * from './shapes';
export * from './text';
