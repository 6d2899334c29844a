import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { Touchable } from '@/components/ui/touchable';
import { clearButtonPress } from '@/hooks/gestures/tap-through';

function pressAt(testId, timeStamp, pageX) {
  fireEvent.press(screen.getByTestId(testId), { timeStamp, nativeEvent: { pageX, pageY: 0 } });
}

afterEach(clearButtonPress);

test.each([
  { delayMs: 150, distancePx: 5, expectedCount: 0 },
  { delayMs: 400, distancePx: 5, expectedCount: 1 },
  { delayMs: 150, distancePx: 60, expectedCount: 1 },
])(
  'a control tapped $delayMs ms after a button, $distancePx px away, has a press count of $expectedCount',
  ({ delayMs, distancePx, expectedCount }) => {
    const handlePress = jest.fn();
    render(
      <>
        <Button testID="button" label="Keep editing" onPress={() => {}} />
        <Touchable testID="control" onPress={handlePress} />
      </>,
    );
    pressAt('button', 0, 0);
    pressAt('control', delayMs, distancePx);

    expect(handlePress).toHaveBeenCalledTimes(expectedCount);
  },
);
