import path from 'node:path';
import { build } from 'esbuild';
import express, { Router } from 'express';

const PAGE_DIRECTORY = path.resolve(__dirname, '../page');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../build/simulator');

/** Serves the page, and rebuilds its script and styles on each load. */
export function createPageRouter(): Router {
  return Router()
    .get('/', async (request, response) => {
      if (request.method === 'GET') {
        await build({
          entryPoints: [path.join(PAGE_DIRECTORY, 'main.tsx')],
          outdir: OUTPUT_DIRECTORY,
          bundle: true,
          jsx: 'automatic',
          loader: { '.svg': 'file', '.ttf': 'file' },
        });
      }
      response.sendFile('index.html', { root: PAGE_DIRECTORY });
    })
    .use(express.static(OUTPUT_DIRECTORY));
}
