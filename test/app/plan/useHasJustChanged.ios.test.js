import { act, renderHook } from '@testing-library/react-native';

import { useHasJustChanged } from '../../../src/hooks/plan/useHasJustChanged';

test('a proposal that takes another’s place is held back for a moment', () => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(useHasJustChanged, { initialProps: 'first' });
  expect(result.current).toBe(false);
  rerender('second');
  act(() => jest.advanceTimersByTime(400));
  expect(result.current).toBe(true);
  act(() => jest.advanceTimersByTime(400));
  expect(result.current).toBe(false);
});
