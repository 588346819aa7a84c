import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import type { RequestContext } from '../../src/context.ts';
import { uploadMedia } from '../../src/modules/media/upload.ts';

const ROOF_STYLES = {
  clay: { sky: '#9CC3E0', tile: '#B5532A', joint: '#873716', slope: -8 },
  slate: { sky: '#C9D6DF', tile: '#4B5563', joint: '#313843', slope: 0 },
  evening: { sky: '#F0DCB4', tile: '#9A4A2B', joint: '#6E3019', slope: 10 },
};

/** Returns the SVG of a tiled roof with a chimney. */
export function drawRoof(styleName: keyof typeof ROOF_STYLES): string {
  const { sky, tile, joint, slope } = ROOF_STYLES[styleName];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <defs><pattern id="tiles" width="110" height="140" patternUnits="userSpaceOnUse">
      <rect width="110" height="140" fill="${tile}"/>
      <path d="M0 0v40q55 50 110 0V0M-55 70v40q55 50 110 0V70m0 40q55 50 110 0" fill="none" stroke="${joint}" stroke-width="7"/>
    </pattern></defs>
    <rect width="1200" height="900" fill="${sky}"/>
    <path d="M700 110h130v300H700zM685 90h160v34H685z" fill="#7A6A5F"/>
    <g transform="rotate(${slope} 600 330)">
      <rect x="-200" y="330" width="1600" height="900" fill="url(#tiles)"/>
      <rect x="-200" y="310" width="1600" height="36" fill="${joint}"/>
    </g>
  </svg>`;
}

/** Uploads `svg` as a JPEG of the actor and returns its media id. */
export async function uploadPicture(context: RequestContext, svg: string): Promise<string> {
  const filePath = path.join(tmpdir(), `${randomUUID()}.jpg`);
  const { size } = await sharp(Buffer.from(svg)).jpeg().toFile(filePath);
  const { record } = await uploadMedia(context, { path: filePath, name: 'picture.jpg', byteSize: size }, {});
  await rm(filePath);
  return record.id;
}
