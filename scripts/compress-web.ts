// Writes a .gz copy of each large asset in a web export, so that the API does not compress them on every request.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

const COMPRESSIBLE_EXTENSIONS = ['.js', '.css', '.ttf'];

const webDirectory = process.argv[2] ?? 'dist/web';

for (const fileName of readdirSync(webDirectory, { recursive: true, encoding: 'utf8' })) {
  if (!COMPRESSIBLE_EXTENSIONS.includes(path.extname(fileName))) continue;
  const filePath = path.join(webDirectory, fileName);
  writeFileSync(`${filePath}.gz`, gzipSync(readFileSync(filePath), { level: 9 }));
}
