const LEVEL_5_2_MACROBLOCK_COUNT = 36_864;

function fitsLevel52({ width, height }) {
  return (
    Math.ceil(width / 16) * Math.ceil(height / 16) <= LEVEL_5_2_MACROBLOCK_COUNT
  );
}

/** A `VideoEncoder` whose file in `files` holds the first pixel of each frame. */
export function createStubVideoEncoder(files, acceptsSize = fitsLevel52) {
  let path = null;
  return {
    async start(options) {
      if (!acceptsSize(options.size)) {
        return 'refused';
      }
      path = options.path;
      await files.writeFile(path, new Uint8Array());
      return 'started';
    },
    /** Stands in for `RenderPlatform.appendVideoFrame`. */
    append: frame => files.appendFile(path, frame.pixels.subarray(0, 4)),
    async finish() {
      path = null;
    },
    async cancel() {
      await files.deleteFile(path);
      path = null;
    },
  };
}
