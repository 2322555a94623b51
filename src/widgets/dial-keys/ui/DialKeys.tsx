import { useTranslation } from 'react-i18next';
import { useServices } from '../../../shared/store';
import { Keypad, KeypadKey } from '../../../shared/ui';

const KEYS = [
  { digit: '1', tone: 'dtmf_1', letters: ' ' },
  { digit: '2', tone: 'dtmf_2', letters: 'ABC' },
  { digit: '3', tone: 'dtmf_3', letters: 'DEF' },
  { digit: '4', tone: 'dtmf_4', letters: 'GHI' },
  { digit: '5', tone: 'dtmf_5', letters: 'JKL' },
  { digit: '6', tone: 'dtmf_6', letters: 'MNO' },
  { digit: '7', tone: 'dtmf_7', letters: 'PQRS' },
  { digit: '8', tone: 'dtmf_8', letters: 'TUV' },
  { digit: '9', tone: 'dtmf_9', letters: 'WXYZ' },
  { digit: '*', tone: 'dtmf_star', symbol: ',', symbolLabel: 'calls.keypad.pause' },
  { digit: '0', tone: 'dtmf_0', symbol: '+', symbolLabel: 'calls.keypad.plus' },
  { digit: '#', tone: 'dtmf_pound', symbol: ';', symbolLabel: 'calls.keypad.wait' },
] as const;

interface DialKeysProps {
  onDigit(digit: string): void;
  /** Enables the long presses for `+`, a pause and a wait. */
  onSymbol?(symbol: string): void;
  isDisabled?: boolean;
}

/** The twelve keys of a telephone, with their tones. */
export function DialKeys({ onDigit, onSymbol, isDisabled }: DialKeysProps) {
  const { t } = useTranslation();
  const { audio, device } = useServices();

  function getSecondaryProps(key: (typeof KEYS)[number]) {
    if ('letters' in key) return { caption: key.letters };
    if (!onSymbol) return {};
    const enterSymbol = () => {
      device.haptics.play('impact');
      onSymbol(key.symbol);
    };
    return { caption: key.symbol, longPress: { label: t(key.symbolLabel), onPress: enterSymbol } };
  }

  return (
    <Keypad>
      {KEYS.map(key => (
        <KeypadKey
          key={key.digit}
          label={key.digit}
          isDisabled={isDisabled}
          onPress={() => {
            audio.playTone(key.tone);
            onDigit(key.digit);
          }}
          {...getSecondaryProps(key)}
        />
      ))}
    </Keypad>
  );
}
