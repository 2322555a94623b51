import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { PanelSection } from './types';

/** Serves the labels of `sections` on GET, and runs the control that a POST names. */
export function createPanelApi(sections: PanelSection[]) {
  const controls = new Map(sections.flatMap(section => Object.entries(section.controls)));

  return async (request: IncomingMessage, response: ServerResponse): Promise<void> => {
    if (request.method !== 'POST') {
      const labels = sections.map(section => ({
        title: section.title,
        labels: Object.keys(section.controls),
      }));
      response.end(JSON.stringify(labels));
      return;
    }
    try {
      if (request.headers['sec-fetch-site'] === 'cross-site') throw new Error('Cross-site request');
      const label = await text(request);
      const runControl = controls.get(label);
      if (!runControl) throw new Error(`Unknown control "${label}"`);
      await runControl();
      response.end();
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  };
}
