import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { SIZES } from '../config';

/** Both limits apply to the window's size divided by the font scale. */
const MIN_WIDTH_FOR_COLUMNS = 280;
const MIN_HEIGHT_FOR_FULL_FOOTER = 660;

const MIN_WIDTH_FOR_FULL_SPACING = 360;

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= SIZES.tabletWidth;
}

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_WIDTH_FOR_FULL_SPACING;
}

/** True if the text is too large for two columns of it to fit side by side. */
export function useIsSingleColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_COLUMNS;
}

/** True if several rows of buttons would leave too little room for the content. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_HEIGHT_FOR_FULL_FOOTER;
}

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}
