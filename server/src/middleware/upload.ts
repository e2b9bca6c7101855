import { promisify } from 'node:util';
import { PHOTO } from '@tidyround/core';
import type { Request, Response } from 'express';
import multer from 'multer';
import { InvalidRequest, Refusal } from '../errors';

const parseForm = promisify(
  multer({ limits: { fileSize: PHOTO.maxBytes, files: 1, fields: 0 } }).single('photo'),
);

const malformed = () =>
  new InvalidRequest('photo', 'Send one file as multipart/form-data, and no other field');

export async function readUpload(request: Request, response: Response): Promise<Buffer> {
  await parseForm(request, response).catch((error: { code?: string }) => {
    throw error.code === 'LIMIT_FILE_SIZE'
      ? new Refusal(413, 'too_large', `A photo can be at most ${PHOTO.maxBytes / 2 ** 20} MB.`)
      : malformed();
  });
  if (!request.file) {
    throw malformed();
  }
  return request.file.buffer;
}
