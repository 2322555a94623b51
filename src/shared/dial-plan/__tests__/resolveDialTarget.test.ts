import fc from 'fast-check';
import { FALLBACK_DIAL_PLAN, resolveDialTarget, type DialPlan } from '..';

const GERMAN_PLAN: DialPlan = {
  ...FALLBACK_DIAL_PLAN,
  country: 'DE',
  trunkPrefix: '0',
  emergencyNumbers: ['110', '112', '911'],
  numberRanges: [{ firstNumber: '+496990009000', firstExtension: '4000', count: 1000 }],
};
const CANADIAN_PLAN: DialPlan = { ...FALLBACK_DIAL_PLAN, country: 'CA', trunkPrefix: '9' };

describe('external numbers', () => {
  // https://github.com/BelledonneCommunications/linphone-android/issues/1744
  it.each([
    ['(905) 555-0134', CANADIAN_PLAN, '99055550134', ''],
    ['+49 (0)30 1234-56', GERMAN_PLAN, '0030123456', ''],
    ['+49 (0)30 1234-56', CANADIAN_PLAN, '90114930123456', ''],
    ['tel:+1-418-555-0154;ext=102', CANADIAN_PLAN, '914185550154', ',102'],
    ['tel:+1-418-555-0154;ext=102', GERMAN_PLAN, '00014185550154', ',102'],
  ])(
    'does not dial the brackets and hyphens of %s',
    (input, plan, dialledNumber, postDialDigits) => {
      expect(resolveDialTarget(input, plan)).toMatchObject({
        route: 'external',
        dialledNumber,
        postDialDigits,
      });
    },
  );

  it.each([
    '030 23125 100',
    '(030) 23125-100',
    '030/23125.100',
    '+49 30 23125100',
    '(+49) (0) 30 23125100',
    '0049 (0)30 23125100',
    '＋４９　３０－２３１２５ー１００',
    '\u202a+49\u00a030\u201123125100\u202c',
    '٠٣٠٢٣١٢٥١٠٠',
    'TEL:%2B49-30-23125100',
    'tel:23125100;phone-context=+49-30',
    ' 030 23125100\n',
  ])('recognises %j as the same number', input => {
    expect(resolveDialTarget(input, GERMAN_PLAN)?.displayNumber).toBe('+49 30 23125100');
  });

  it('keeps a local number without an area code as typed', () => {
    expect(resolveDialTarget('2312510', GERMAN_PLAN)?.dialledNumber).toBe('02312510');
  });

  it('reads 00 as + in a country with another international prefix', () => {
    expect(resolveDialTarget('0049 30 23125100', CANADIAN_PLAN)?.dialledNumber).toBe(
      '9011493023125100',
    );
  });

  it('does not repeat a trunk prefix that the user typed', () => {
    expect(resolveDialTarget('9 418 555 0154', CANADIAN_PLAN)?.dialledNumber).toBe('94185550154');
  });

  it('keeps the leading zero of an Italian number', () => {
    expect(resolveDialTarget('+39 06 6982 0000', GERMAN_PLAN)?.dialledNumber).toBe(
      '000390669820000',
    );
  });

  it('sends E.164 to a PBX that expects it', () => {
    const plan: DialPlan = { ...GERMAN_PLAN, externalFormat: 'e164', trunkPrefix: '' };
    expect(resolveDialTarget('030 23125100', plan)?.dialledNumber).toBe('+493023125100');
  });

  it('gives the mobile network the number without the trunk prefix', () => {
    expect(resolveDialTarget('030 23125100', GERMAN_PLAN)?.mobileNumber).toBe('03023125100');
  });

  it.each([
    ['030 23125100,,12#', ',,12#'],
    ['030 23125100 ext. 12', ',12'],
    ['030 23125100 x12', ',12'],
    ['030 23125100p12', ',12'],
    ['030 23125100,1;234', ',1;234'],
    ['030 23125100w12', ';12'],
    ['030 23125100,', ''],
  ])('separates the post-dial digits of %s', (input, postDialDigits) => {
    expect(resolveDialTarget(input, GERMAN_PLAN)).toMatchObject({
      dialledNumber: '003023125100',
      postDialDigits,
    });
  });
});

describe('internal numbers', () => {
  // https://github.com/BelledonneCommunications/linphone-android/issues/1585
  it.each(['102', '0102', '007', '0', '*97', '#31#', '**21*03023125100#'])(
    'leaves %s unchanged',
    input => {
      expect(resolveDialTarget(input, GERMAN_PLAN)).toMatchObject({
        route: 'internal',
        dialledNumber: input,
      });
    },
  );

  it.each(['+49 69 90009 127', '069 90009-127', '00496990009127'])(
    "turns %s in the site's range into its extension",
    input => {
      expect(resolveDialTarget(input, GERMAN_PLAN)).toMatchObject({
        route: 'internal',
        dialledNumber: '4127',
      });
    },
  );

  it.each(['+49 69 90010 000', '+49 69 90008 999', '+49 69 90009 12'])(
    'treats %s as outside the range',
    input => {
      expect(resolveDialTarget(input, GERMAN_PLAN)?.route).toBe('external');
    },
  );

  it('has a mobile number only for an extension with a public number', () => {
    expect(resolveDialTarget('4127', GERMAN_PLAN)?.mobileNumber).toBe('+496990009127');
    expect(resolveDialTarget('2104', GERMAN_PLAN)?.mobileNumber).toBeUndefined();
  });
});

describe('emergency numbers', () => {
  it.each(['112', '1 1 2', '１１０', 'tel:911'])('routes %s to the mobile network', input => {
    expect(resolveDialTarget(input, GERMAN_PLAN)?.route).toBe('emergency');
  });

  it('recognises them before a dial plan has loaded', () => {
    expect(resolveDialTarget('999', FALLBACK_DIAL_PLAN)?.route).toBe('emergency');
  });

  it('treats one that the plan omits as an extension', () => {
    expect(resolveDialTarget('110', { ...GERMAN_PLAN, emergencyNumbers: ['112'] })?.route).toBe(
      'internal',
    );
  });
});

describe('invalid input', () => {
  it.each(['', '+', ',12', 'Room 4', '12+34', 'ana@example.org', '1'.repeat(201)])(
    'refuses %j',
    input => {
      expect(resolveDialTarget(input, GERMAN_PLAN)).toBeUndefined();
    },
  );

  it('never passes anything but dial keys to the PBX', () => {
    const unit = fc.constantFrom(
      ...'0123456789+*#,; ()-@:%\r\nxpw',
      'tel:',
      ';ext=',
      ';phone-context=+',
    );
    fc.assert(
      fc.property(fc.string({ unit }), input => {
        const target = resolveDialTarget(input, GERMAN_PLAN);
        return (
          !target ||
          (/^[\d*#]+$/.test(target.dialledNumber) && /^[\d*#,;]*$/.test(target.postDialDigits))
        );
      }),
      { numRuns: 2000 },
    );
  });
});
