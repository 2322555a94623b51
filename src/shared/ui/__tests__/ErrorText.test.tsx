import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { ErrorText } from '..';

describe('ErrorText', () => {
  it('announces each new message once on iOS, and leaves it to the live region on Android', () => {
    const { rerender } = render(<ErrorText message="First" />);
    rerender(<ErrorText message="First" />);
    rerender(<ErrorText message="Second" />);

    const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
    expect(calls.map(([text]) => text)).toEqual(Platform.OS === 'ios' ? ['First', 'Second'] : []);
  });
});
