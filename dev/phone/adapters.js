// A phone's development build has real hardware, so it takes the release's adapters.
export { phoneAdapters as adapters } from '../../src/services/phoneAdapters';
