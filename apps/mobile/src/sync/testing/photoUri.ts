import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** A small JPEG, in place of the image picker's temporary file. */
export const PHOTO_URI = pathToFileURL(join(__dirname, 'photo.jpg')).href;
