// Serves the web export as a single-page app: node servePreview.mjs DIRECTORY PORT
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

const [directory, port] = process.argv.slice(2);
const CONTENT_TYPES = { '.css': 'text/css', '.html': 'text/html', '.js': 'text/javascript' };

createServer((request, response) => {
  // URL parsing removes ".." segments, so the path stays inside `directory`.
  const requestedPath = path.join(directory, new URL(request.url, 'http://preview').pathname);
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const filePath = isFile ? requestedPath : path.join(directory, 'index.html');
  response.setHeader(
    'Content-Type',
    CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
  );
  createReadStream(filePath).pipe(response);
}).listen(Number(port), '127.0.0.1');
