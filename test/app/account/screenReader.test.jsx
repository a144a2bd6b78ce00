import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import Field from '../../../src/components/form/Field';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import Text from '../../../src/components/ui/Text';
import ThemeProvider from '../../../src/context/ThemeProvider';

const said = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();
const show = (element) => render(element, { wrapper: ThemeProvider });

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('live text is said when it changes, and not when the screen opens', () => {
  const week = (number) => <Text aria-live="polite">Week {number}</Text>;
  show(week(1));
  for (const number of [1, 2, 2]) screen.rerender(week(number));
  expect(said()).toEqual(['Week 2']);
});

test.each([
  [<Field key="field" error="Weight is needed." />, /^Weight is needed/],
  [<ErrorBanner key="full" error={new Error('database or disk is full')} />, /no free space/],
  [<ErrorBanner key="other" error={new Error('No matching browser')} />, /^That didn’t work/],
])('failure %# is said as it appears, with its cause', (element, words) => {
  show(element);
  expect(said()).toEqual([expect.stringMatching(words)]);
});
