let lastExport = '';

export const forgetExports = () => URL.revokeObjectURL(lastExport);

export async function handOverExport(name: string, json: string) {
  forgetExports();
  lastExport = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: lastExport, download: name }).click();
}
