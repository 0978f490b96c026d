export { along, between, distance, wrap } from '@/shared/figures/scene/geometry';
export * from './drawings';
export * from './outlines';
export * from './options';
