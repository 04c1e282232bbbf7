export { createRecognizer } from "./recognizer.js";
