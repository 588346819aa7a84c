import sharp from 'sharp';
import { requestAs } from '../support/test-server.ts';

export function createImage({ width = 40, height = 30 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#B5532A' } }).jpeg();
}

export async function uploadPhoto(employee) {
  return uploadFile(employee, await createImage().toBuffer(), 'photo.jpg');
}

export async function uploadFile(employee, content = Buffer.from('Quote'), fileName = 'quote.txt') {
  const response = await requestAs(employee).post('/media').attach('file', content, fileName).expect(201);
  return response.body;
}
