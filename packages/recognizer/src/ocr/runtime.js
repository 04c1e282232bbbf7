// onnxruntime starts a telemetry uploader unless this variable is set when its library loads. A
// static import would be evaluated before the assignment.
process.env.ORT_DISABLE_TELEMETRY = "1";
const { InferenceSession, Tensor } = await import("onnxruntime-node");

// Parallelism comes from worker processes. A thread pool would only add spinning.
const SESSION_OPTIONS = { intraOpNumThreads: 1, interOpNumThreads: 1, logSeverityLevel: 3 };

/** @param {Uint8Array} model A serialized ONNX model. */
export function createSession(model, options = {}) {
  return InferenceSession.create(model, { ...SESSION_OPTIONS, ...options });
}

export { Tensor };
