export async function chooseFiles(options: { accept: string; multiple?: boolean }) {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, options);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return [...(input.files ?? [])];
}
