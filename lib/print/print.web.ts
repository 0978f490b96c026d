const FRAME_ID = 'printed-document';

/** expo-print would print the app's own page, so the document gets a frame to itself, in which no script may run. */
export async function print(html: string): Promise<void> {
  // Safari returns from print() while its dialog still needs the frame, so each frame stays until the next.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, inert: true });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => document.body.appendChild(frame).addEventListener('load', resolve));
  frame.contentWindow?.print();
}
