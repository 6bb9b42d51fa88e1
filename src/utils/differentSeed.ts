export { createDifferentSeed } from './random';
