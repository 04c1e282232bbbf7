// onnxruntime starts a telemetry uploader unless this variable is set when its library loads. A
// static import would be evaluated before the assignment.
process.env.ORT_DISABLE_TELEMETRY = "1";
const { InferenceSession, Tensor } = await import("onnxruntime-node");

const ERROR_SEVERITY_LEVEL = 3;
const SESSION_OPTIONS = {
  // Threads stop spinning at the end of each run, which leaves the cores to other processes.
  extra: { session: { force_spinning_stop: "1" } },
  interOpNumThreads: 1,
  // A memory pattern is kept for each input shape, and nearly every input has a new one.
  enableMemPattern: false,
  logSeverityLevel: ERROR_SEVERITY_LEVEL,
};

/** @param {Uint8Array} model A serialized ONNX model. */
export function createSession(model, threadCount = 1) {
  return InferenceSession.create(model, { ...SESSION_OPTIONS, intraOpNumThreads: threadCount });
}

export { Tensor };
