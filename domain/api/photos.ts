import { z } from 'zod';
import { defineEndpoint, emptyObjectSchema } from './endpoint';
import { idSchema } from '../models/primitives';

/** 1.5 MB of JPEG. */
export const MAX_PHOTO_BASE64_LENGTH = 2_000_000;

/** Every JPEG file starts with the bytes FF D8 FF, which are "/9j/" in Base64. */
const jpegSchema = z
  .string()
  .max(MAX_PHOTO_BASE64_LENGTH)
  .regex(/^\/9j\/[A-Za-z0-9+/]*={0,2}$/);

export const uploadPhotoEndpoint = defineEndpoint({
  method: 'POST',
  path: '/photos',
  summary: 'Store a JPEG photo. A repeated id changes nothing',
  access: 'member',
  input: z.object({ id: idSchema, base64: jpegSchema }),
  output: emptyObjectSchema,
});

export const downloadPhotoEndpoint = defineEndpoint({
  method: 'GET',
  path: '/photos/:id',
  summary: "Read a photo. A seller can read products' photos and their own",
  access: 'member',
  input: z.object({ id: idSchema }),
  output: z.object({ base64: z.string() }),
});
