import { getDefaultSound, resolveSound, type SoundRule } from '..';

const NURSE_CALL = { type: 'nurse', level: 2, priority: 2 } as const;
const EXACT_RULE: SoundRule = { ...NURSE_CALL, sound: 'high' };
const TYPE_RULE: SoundRule = { type: 'nurse', sound: 'low' };

it('prefers the rule for the exact type, level and priority', () => {
  expect(resolveSound(NURSE_CALL, [TYPE_RULE, EXACT_RULE], []).sound).toBe('high');
});

it.each([{ level: 3 }, { priority: 3 }])(
  'uses the type rule if the alarm differs in %j',
  difference => {
    expect(resolveSound({ ...NURSE_CALL, ...difference }, [EXACT_RULE, TYPE_RULE], []).sound).toBe(
      'low',
    );
  },
);

it('uses the default if no rule has the type', () => {
  expect(resolveSound({ ...NURSE_CALL, type: 'lift' }, [TYPE_RULE], [EXACT_RULE])).toEqual({
    sound: 'medium',
    origin: 'default',
  });
});

it("prefers the user's type rule to the site's exact rule", () => {
  expect(resolveSound(NURSE_CALL, [TYPE_RULE], [EXACT_RULE])).toMatchObject({
    sound: 'low',
    origin: 'user',
  });
});

it('gives a file rule the default sound as its fallback', () => {
  expect(resolveSound(NURSE_CALL, [], [{ type: 'nurse', fileUri: 'file:///a.wav' }])).toEqual({
    sound: 'medium',
    fileUri: 'file:///a.wav',
    origin: 'site',
  });
});

it('selects the default sound by priority', () => {
  const sounds = [1, 2, 3, 4, 5].map(priority => getDefaultSound({ ...NURSE_CALL, priority }));

  expect(sounds).toEqual(['high', 'medium', 'low', 'low', 'information']);
});
