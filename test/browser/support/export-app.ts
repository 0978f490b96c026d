import { execFileSync } from 'node:child_process';

export const WEB_FOLDER = '.cache/web';

/** Builds the dev entry for the web. With KEEP_WEB_BUILD set, the last build is used as it is. */
export default function exportApp() {
  if (process.env.KEEP_WEB_BUILD) return;
  execFileSync(process.execPath, ['dev/expo.cjs', 'export', '--platform', 'web', '--output-dir', `../${WEB_FOLDER}`], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
