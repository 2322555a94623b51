/** A group of buttons in the dev panel: each label with what it does. */
export interface PanelSection {
  title: string;
  controls: Record<string, () => unknown>;
}
