import type { HttpResponse } from '@angular/common/http';
import { checkFileSize } from '#models/files/file-rules';

export function formWith(file: File): FormData {
  checkFileSize(file);
  const form = new FormData();
  form.append('file', file, file.name);
  return form;
}

export function fileIn({ body, headers }: HttpResponse<unknown>): File {
  const disposition = headers.get('Content-Disposition') ?? '';
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  const name = encoded ? decodeURIComponent(encoded) : /filename="?([^";]+)/i.exec(disposition)?.[1];
  const blob = body as Blob;
  return new File([blob], name ?? 'download', { type: blob.type });
}
