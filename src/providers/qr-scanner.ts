import { Injectable } from '@angular/core';

/** A cheap phone reads this many pixels across several times a second, and a ticket held up to it needs no more. */
const FRAME_WIDTH = 720;
const PAUSE_MS = 120;

/** Reads QR codes from the camera, on the device and without a connection. */
@Injectable({ providedIn: 'root' })
export class QrScanner {
  readonly isAvailable = !!navigator.mediaDevices?.getUserMedia;

  /** Shows the camera in `video`, and gives each code in each frame until `stop` is aborted. Throws if there is no camera. */
  async scan(video: HTMLVideoElement, onCode: (text: string) => void, stop: AbortSignal): Promise<void> {
    const { decodeQR } = await import('qr/decode.js');
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment', width: { ideal: 1280 } },
    });
    const canvas = document.createElement('canvas');
    const pen = canvas.getContext('2d', { willReadFrequently: true });
    const read = (): string | undefined => {
      if (!pen || !video.videoWidth) return undefined;
      const scale = Math.min(1, FRAME_WIDTH / video.videoWidth);
      [canvas.width, canvas.height] = [Math.round(video.videoWidth * scale), Math.round(video.videoHeight * scale)];
      pen.drawImage(video, 0, 0, canvas.width, canvas.height);
      try {
        return decodeQR(pen.getImageData(0, 0, canvas.width, canvas.height));
      } catch {
        // The library throws for every frame without a readable code.
        return undefined;
      }
    };
    try {
      video.srcObject = stream;
      if (!stop.aborted) await video.play();
      while (!stop.aborted) {
        const text = read();
        if (text) onCode(text);
        await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
      }
    } finally {
      for (const track of stream.getTracks()) track.stop();
    }
  }
}
