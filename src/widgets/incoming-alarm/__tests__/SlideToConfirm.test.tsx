import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SlideToConfirm } from '../ui/SlideToConfirm';

describe('SlideToConfirm', () => {
  it.each(['accessibilityTap', 'accessibilityAction'])('confirms on the event %s', event => {
    const onConfirm = jest.fn();
    render(
      <SlideToConfirm label="Slide" accessibilityLabel="Acknowledge" onConfirm={onConfirm} />,
      {
        wrapper: GestureHandlerRootView,
      },
    );

    fireEvent(screen.getByRole('button', { name: 'Acknowledge' }), event);

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });
});
