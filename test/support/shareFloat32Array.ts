import { runInThisContext } from 'node:vm';

// onnxruntime-node creates its outputs in Node's main context and then checks them with
// instanceof, which fails against the separate Float32Array of Jest's sandbox.
globalThis.Float32Array = runInThisContext('Float32Array');
