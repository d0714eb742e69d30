import { renderHook } from '@testing-library/react-native';

import { useSteadyOrder } from '../../src/components/lists/useSteadyOrder';

let mockInView = true;
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockInView }));

test('rows keep their places until the screen is left', () => {
  const [a, b, c, d, e] = [...'abcde'].map((id) => ({ id }));
  const { result, rerender } = renderHook(useSteadyOrder, { initialProps: [a, b, c] });

  const sorted = [d, c, { ...a, collected: true }, e];
  rerender(sorted);
  expect(result.current).toEqual([d, { ...a, collected: true }, { ...b, isGone: true }, c, e]);

  mockInView = false;
  rerender(sorted);
  expect(result.current).toEqual(sorted);
});
