import type { PanelSection } from '../../panel/types';
import './panel.css';
import { createPhoneSections } from './phoneSections';
import { fetchServerSections } from './serverControls';
import { createSignInSection } from './signInSection';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  ...children: (Node | string)[]
) {
  const element = document.createElement(tag);
  element.append(...children);
  return element;
}

function renderSection({ title, controls }: PanelSection, output: HTMLElement): HTMLElement {
  const buttons = Object.entries(controls).map(([label, runControl]) => {
    const button = createElement('button', label);
    button.onclick = async () => {
      output.textContent = `${label}…`;
      try {
        await runControl();
        output.textContent = `${label}: done`;
      } catch (error) {
        output.textContent = `${label}: ${String(error)}`;
      }
    };
    return button;
  });
  return createElement('section', createElement('h2', title), ...buttons);
}

/** Shows the app in a phone-sized frame, with the dev panel beside it. */
export async function mountPanel(rootElement: HTMLElement): Promise<void> {
  const frame = Object.assign(createElement('iframe'), { title: 'Phone', src: '/?app' });
  const output = createElement('output');
  const panel = createElement('aside', createElement('h1', 'Dev panel'), output);
  rootElement.append(createElement('main', frame, panel));

  const phoneWindow = frame.contentWindow;
  if (!phoneWindow) throw new Error('The phone frame has no window');
  const sections = [
    createSignInSection(phoneWindow),
    ...(await fetchServerSections()),
    ...createPhoneSections(phoneWindow),
  ];
  panel.append(...sections.map(section => renderSection(section, output)));
}
