import path from 'node:path';

/** This file and its bundle in build/dev-functions are both two levels below the project root. */
export const MEDIA_DIRECTORY = path.resolve(__dirname, '../../build/media');
