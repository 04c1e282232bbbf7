import { LogBox } from "react-native";

// A phone-width column, without the focus ring that a phone does not draw around a text field.
const PAGE_STYLE = `
  body { background: #1a1a1a; color-scheme: dark; }
  #root { max-width: 430px; margin: 0 auto; background: #000; }
  input, textarea { outline: none; }
`;

function loadScript(src) {
  return new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement("script"), { src, onload, onerror }));
  });
}

/** Styles the page, and loads the CanvasKit that dev/expoCli.js copies to public/. */
export async function prepareBrowser() {
  LogBox.ignoreLogs(["BackHandler is not supported on web"]);
  document.head.append(Object.assign(document.createElement("style"), { textContent: PAGE_STYLE }));
  // Skia's own LoadSkiaWeb imports "fs", which breaks this root's iOS and Android bundles.
  await loadScript("/canvaskit.js");
  globalThis.CanvasKit = await globalThis.CanvasKitInit({ locateFile: (name) => `/${name}` });
}
