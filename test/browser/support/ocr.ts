import englishData from '@tesseract.js-data/eng';
import sharp from 'sharp';
import { createWorker } from 'tesseract.js';

import { layOutStamp } from '../../../src/services/photos/layout';

export async function recognizeText(image: Buffer) {
  const worker = await createWorker('eng', undefined, {
    langPath: englishData.langPath,
    cacheMethod: 'none',
  });
  const { data } = await worker.recognize(image).finally(() => worker.terminate());
  return data.text.replace(/\s+/g, ' ').trim();
}

/** Crops the watermark band of `photo` and reads its text. */
export async function recognizeWatermark(photo: Buffer) {
  const { width, height } = await sharp(photo).metadata();
  const { band } = layOutStamp({ width, height });
  const bandImage = sharp(photo).extract({ left: 0, top: height - band, width, height: band });
  return recognizeText(await bandImage.resize({ height: 150 }).negate().png().toBuffer());
}
