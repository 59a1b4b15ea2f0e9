/** People type Markdown. HTML is what question banks bring from elsewhere. */
export type TextFormat = 'markdown' | 'html';

const OWN_PICTURE = /^\/api\/files\/([1-9]\d{0,14})$/;

/** What the editor types for an uploaded picture. */
export function pictureMarkup(fileId: string, description: string): string {
  return `![${description.replace(/[[\]\\]/g, ' ')}](/api/files/${fileId})`;
}

/** The upload that a picture's address names, if it names one. */
export function pictureIdAt(address: string): string | undefined {
  return OWN_PICTURE.exec(address)?.[1];
}

/** The uploads that a Markdown text shows. Its record must hold them, or they are neither kept nor readable. */
export function pictureIdsIn(text: string): string[] {
  return [
    ...new Set(Array.from(text.matchAll(/\]\(([^()\s]{1,40})\)/g)).flatMap(([, at = '']) => pictureIdAt(at) ?? [])),
  ];
}
