export { buildServer as setup } from '@/test/support/built-server';
