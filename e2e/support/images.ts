import sharp from 'sharp';

/** Returns a plain JPEG in the form that a Playwright file chooser takes. */
export async function createPhotoFile(width = 3000, height = 2000) {
  const buffer = await sharp({ create: { width, height, channels: 3, background: '#c98a4b' } })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}
