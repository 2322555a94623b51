import type { PanelSection } from '../../panel/types';

const PANEL_API_PATH = '/dev-panel';

export async function runServerControl(label: string): Promise<void> {
  const response = await fetch(PANEL_API_PATH, { method: 'POST', body: label });
  if (!response.ok) throw new Error(await response.text());
}

export async function fetchServerSections(): Promise<PanelSection[]> {
  const sections: { title: string; labels: string[] }[] = await (
    await fetch(PANEL_API_PATH)
  ).json();
  return sections.map(({ title, labels }) => ({
    title,
    controls: Object.fromEntries(labels.map(label => [label, () => runServerControl(label)])),
  }));
}
