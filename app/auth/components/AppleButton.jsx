// Only iOS can draw Apple's own button.
export { default } from './ProviderButton';
