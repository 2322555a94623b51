import { render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { SheetLayer, useSheetRegistration } from '../SheetLayer';

function OpenSheet() {
  useSheetRegistration();
  return null;
}

function Screen({ sheetCount }: { sheetCount: number }) {
  return (
    <SheetLayer>
      <Pressable role="button" aria-label="Acknowledge" />
      {Array.from({ length: sheetCount }, (_, index) => (
        <OpenSheet key={index} />
      ))}
    </SheetLayer>
  );
}

it('hides the screen from a screen reader until the last sheet closes', () => {
  render(<Screen sheetCount={2} />);

  screen.rerender(<Screen sheetCount={1} />);
  expect(screen.queryByRole('button')).toBeNull();

  screen.rerender(<Screen sheetCount={0} />);
  expect(screen.queryByRole('button')).not.toBeNull();
});
