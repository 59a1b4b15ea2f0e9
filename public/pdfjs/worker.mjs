import './missing-features.mjs';

export * from './pdf.worker.min.mjs';
