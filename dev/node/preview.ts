import { existsSync, readFileSync, statSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { delimiter, extname, join, resolve } from "node:path";

const BUILD = resolve("dev/dist");
const TYPES: Record<string, string> = {
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
  ".wasm": "application/wasm",
};
const BROWSERS = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome",
  "chrome.exe",
];

/** Serves the preview's production build on a free loopback port. */
export const servePreview = async () => {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? "/", "http://localhost");
    const path = join(
      BUILD,
      pathname === "/" ? "index.html" : decodeURIComponent(pathname),
    );
    if (
      !path.startsWith(BUILD) ||
      !statSync(path, { throwIfNoEntry: false })?.isFile()
    )
      return response.writeHead(404).end();
    response
      .writeHead(200, {
        "content-type": TYPES[extname(path)] ?? "application/octet-stream",
        "cache-control": "max-age=3600",
      })
      .end(readFileSync(path));
  });
  await new Promise<void>((listening) =>
    server.listen(0, "127.0.0.1", listening),
  );
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
};

/** Playwright's launch options for the Chromium in CHROMIUM_PATH or on PATH. */
export const chromiumOptions = () => {
  const onPath = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder: string) => BROWSERS.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath)
    throw new Error(
      "Chromium was not found. Put it on PATH or set CHROMIUM_PATH.",
    );
  return { executablePath };
};
