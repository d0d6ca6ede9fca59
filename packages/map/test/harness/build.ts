// Bundles page.tsx around one renderer: `bun build.ts <web|native> <folder>`. The native bundle is
// the phone's own map code on react-native-web, so that a browser can drive its gestures.
import { existsSync } from "node:fs";
import { dirname, resolve } from "node:path";

const [platform, outdir] = process.argv.slice(2);
const root = resolve(import.meta.dir, "../..");

const pickPlatformFiles = {
  name: "platform files",
  setup(build) {
    build.onResolve({ filter: /^react-native$/ }, () => ({
      path: Bun.resolveSync("react-native-web/dist/index.js", root),
    }));
    build.onResolve({ filter: /^\./ }, ({ path, importer }) => {
      const suffix = importer.startsWith(root) ? platform : "web";
      const stem = resolve(dirname(importer), path).replace(/\.js$/, "");
      const twin = [stem, `${stem}/index`]
        .flatMap((name) => ["ts", "tsx", "js"].map((type) => `${name}.${suffix}.${type}`))
        .find(existsSync);
      return twin && { path: twin };
    });
    build.onLoad({ filter: /MapboxOrGrid/ }, () => ({ contents: "export let MapboxOrGrid;" }));
  },
};

await Bun.build({
  entrypoints: [resolve(import.meta.dir, "page.tsx")],
  outdir,
  splitting: true,
  minify: true,
  reactCompiler: true,
  plugins: [pickPlatformFiles],
  define: { __DEV__: "false", global: "globalThis", "process.env.NODE_ENV": '"production"' },
  banner: "globalThis.process ??= { env: {} };",
});
await Bun.write(
  `${outdir}/index.html`,
  `<!doctype html><html lang="en"><title>Map</title><link rel="icon" href="data:,">
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="margin:0;font-family:Roboto,Helvetica,Arial,sans-serif"><main style="display:flex;height:100vh"></main>
<script type="module" src="page.js"></script>`,
);
