import type { HttpResponse } from '@angular/common/http';
import { LIMITS } from '#models/limits';
import { tooLarge } from '#models/refusal';

export function checkSize(file: File): void {
  if (file.size > LIMITS.fileBytes) throw tooLarge(`${file.name} is larger than 25 MB. Choose a smaller file.`);
}

export function formWith(file: File): FormData {
  checkSize(file);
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
