import spoken from './spoken.js';

export default [spoken];
