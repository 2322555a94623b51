const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');

const { mountApp } = await import('./mountApp');
await mountApp(rootElement);

export {};
