// Checks the output of `npm run build:native`.
const assert = require("node:assert/strict");
const { readFileSync, statSync } = require("node:fs");
const { describe, it } = require("node:test");

const MAX_BYTE_COUNT = 6_900_000;

function readJson(filePath) {
  return JSON.parse(readFileSync(`dist/${filePath}`, "utf8"));
}

for (const platform of ["ios", "android"]) {
  describe(`the ${platform} bundle`, () => {
    const { bundle, assets } = readJson("metadata.json").fileMetadata[platform];

    it("holds files from app/ and src/, and none from dev/ or test/", () => {
      const ownSources = readJson(`${bundle}.map`).sources.filter(
        (source) => !source.includes("node_modules"),
      );
      assert.ok(ownSources.includes("/app/sos.tsx"));
      assert.deepEqual(
        ownSources.filter((source) => /^\/(dev|test)\/|\.test\./.test(source)),
        [],
      );
    });

    it("holds NativeWind's compiled styles", () => {
      const { sourcesContent } = readJson(`${bundle}.map`);
      assert.ok(
        sourcesContent.some(
          (source) => source?.includes('"$compiled"') && source.includes('"rounded-card"'),
        ),
      );
    });

    it("is at most 6.9 MB with its assets", (context) => {
      const filePaths = [...new Set([bundle, ...assets.map((asset) => asset.path)])];
      const byteCount = filePaths.reduce(
        (total, filePath) => total + statSync(`dist/${filePath}`).size,
        0,
      );
      context.diagnostic(`${platform}: ${byteCount} bytes`);
      assert.ok(byteCount <= MAX_BYTE_COUNT, `byteCount is ${byteCount}`);
    });
  });
}
