// pdf.js needs these in the page and in its worker, even in its legacy build. Safari gained them in 17.4.
Promise.withResolvers ??= function withResolvers() {
  const settlers = {};
  const promise = new this((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  return { promise, ...settlers };
};

// Without it, text is missing and nothing throws.
if (!ArrayBuffer.prototype.transferToFixedLength) {
  Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
    configurable: true,
    writable: true,
    value(length = this.byteLength) {
      const copy = new Uint8Array(length);
      copy.set(new Uint8Array(this, 0, Math.min(length, this.byteLength)));
      return copy.buffer;
    },
  });
}

// Safari cannot loop over a stream, which is how pdf.js reads text and compressed data.
ReadableStream.prototype[Symbol.asyncIterator] ??= async function* chunks() {
  const reader = this.getReader();
  try {
    for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
  } finally {
    reader.releaseLock();
  }
};
