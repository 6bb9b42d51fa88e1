import type { VideoOptions } from '../../src/services/videoEncoder';

/** High profile, level 5.2: the highest level that phone encoders offer. */
const CODEC_STRING = 'avc1.640034';
const MAX_BITS_PER_SECOND = 100e6;

/** OpenH264 allows a key frame its finest quantiser only above 0.1. */
const FIRST_FRAME_BITS_PER_PIXEL = { limited: 0.11, unlimited: 1 };

function createConfig(
  { size, fps }: VideoOptions,
  bitrate: number,
): VideoEncoderConfig {
  return { ...size, codec: CODEC_STRING, framerate: fps, bitrate };
}

/** At the rate of the other frames, every replay of a small file would start in blocks. */
export function createFirstFrameConfig(options: VideoOptions) {
  const { size, fps, isBitRateLimit } = options;
  const bitsPerPixel =
    FIRST_FRAME_BITS_PER_PIXEL[isBitRateLimit ? 'limited' : 'unlimited'];
  const bitrate = size.width * size.height * fps * bitsPerPixel;
  return createConfig(options, Math.min(bitrate, MAX_BITS_PER_SECOND));
}

/** Under a limit, the later frames give up to half of their rate to pay for the first. */
export function createLaterFramesConfig(
  options: VideoOptions,
  firstFrameByteCount: number,
) {
  const { fps, frameCount, bitsPerSecond, isBitRateLimit } = options;
  const spentRate = (8 * firstFrameByteCount * fps) / frameCount;
  const reduction = isBitRateLimit ? Math.min(spentRate, bitsPerSecond / 2) : 0;
  return createConfig(options, bitsPerSecond - reduction);
}
