// onnxruntime starts a telemetry uploader unless this variable is set when its library loads. A
// static import would be evaluated before the assignment.
process.env.ORT_DISABLE_TELEMETRY = "1";
const { InferenceSession, Tensor } = await import("onnxruntime-node");

const ERROR_SEVERITY_LEVEL = 3;
const SESSION_OPTIONS = {
  // Parallelism comes from worker processes. A thread pool would only add spinning.
  intraOpNumThreads: 1,
  interOpNumThreads: 1,
  // A memory pattern is kept for each input shape, and nearly every input has a new one.
  enableMemPattern: false,
  logSeverityLevel: ERROR_SEVERITY_LEVEL,
};

/** @param {Uint8Array} model A serialized ONNX model. */
export function createSession(model) {
  return InferenceSession.create(model, SESSION_OPTIONS);
}

export { Tensor };
