const MIN_PANEL_WINDOW_WIDTH = 900;

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');

const isAppOnly = new URLSearchParams(location.search).has('app');
if (isAppOnly || innerWidth < MIN_PANEL_WINDOW_WIDTH) {
  await (await import('./mountApp')).mountApp(rootElement);
} else {
  await (await import('./panel/mountPanel')).mountPanel(rootElement);
}

export {};
