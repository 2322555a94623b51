import credentials from '../../credentials.json';
import type { PanelSection } from '../../panel/types';
import { runServerControl } from './serverControls';

const PRIMARY_ADDRESS = '127.0.0.1:4000';
const SILENT_ADDRESS = `${location.host}/never-answers`;

function submitSignInForm(phoneWindow: Window, values: (string | undefined)[]): void {
  const { document, klaxa } = phoneWindow;
  const inputs = [...document.querySelectorAll('input')];
  const label = klaxa.runtime.services.i18n.t('signIn.submit');
  const button = document.querySelector<HTMLElement>(`[aria-label="${label}"]`);
  if (!button) throw new Error('The phone is not on the Sign-in screen');

  // React ignores a value that is assigned through the element's own setter.
  values.forEach((value, index) => {
    const input = inputs[index];
    Reflect.set(Object.getPrototypeOf(input), 'value', value, input);
    input?.dispatchEvent(new Event('input', { bubbles: true }));
  });
  button.click();
}

export function createSignInSection(phoneWindow: Window): PanelSection {
  const [login] = credentials.users;
  const userControls = credentials.users.map(({ name, department, username, pin }) => [
    `${name}, ${department}`,
    () => submitSignInForm(phoneWindow, [PRIMARY_ADDRESS, username, pin]),
  ]);
  return {
    title: 'Sign in',
    controls: {
      ...Object.fromEntries(userControls),
      'Wrong PIN': () => submitSignInForm(phoneWindow, [PRIMARY_ADDRESS, login?.username, '0000']),
      'No answer': () =>
        submitSignInForm(phoneWindow, [SILENT_ADDRESS, login?.username, login?.pin]),
      'Expired licence': async () => {
        await runServerControl('Invalidate licence');
        submitSignInForm(phoneWindow, [PRIMARY_ADDRESS, login?.username, login?.pin]);
      },
    },
  };
}
