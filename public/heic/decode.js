// Turns one HEIC photograph into pixels, for browsers that cannot. It answers null if the file is damaged.
importScripts('libheif.js');

self.onmessage = ({ data: bytes }) => {
  const images = new (libheif().HeifDecoder)().decode(new Uint8Array(bytes));
  const image = images.find((each) => each.is_primary()) ?? images[0];
  if (!image) return self.postMessage(null);
  image.display(new ImageData(image.get_width(), image.get_height()), (pixels) =>
    self.postMessage(pixels, pixels ? [pixels.data.buffer] : []),
  );
};
