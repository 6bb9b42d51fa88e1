import { EncodedPacket, type EncodedVideoPacketSource } from 'mediabunny';
import type { PixelBuffer } from '../../src/render/types';
import type { VideoOptions } from '../../src/services/videoEncoder';
import { createFirstFrameConfig, createLaterFramesConfig } from './h264Config';
import { convertToBt709 } from './yuvConversion';

const MAX_QUEUED_FRAME_COUNT = 2;
const MICROSECONDS_PER_SECOND = 1e6;

/**
 * OpenH264 codes a key frame at QP 22 or coarser at any bit rate, and refines by 3
 * a frame, down to 12. A file therefore has one key frame. Under a `maxQuantizer`
 * it starts this many frames before time 0, and the MP4's edit list hides them.
 */
export const PREROLL_FRAME_COUNT = 5;
/** OpenH264 skips a block that equals the previous frame's, however coarsely that was coded. */
const PREROLL_LUMA_OFFSET = 12;

const COLOR_SPACE: VideoColorSpaceInit = {
  primaries: 'bt709',
  transfer: 'iec61966-2-1',
  matrix: 'bt709',
  fullRange: false,
};

export interface H264Encoder {
  /** Resolves when the encoder can take another frame. */
  encodeFrame(frame: PixelBuffer): Promise<void>;
  flush(): Promise<void>;
  close(): void;
}

export function createH264Encoder(
  options: VideoOptions,
  track: EncodedVideoPacketSource,
): H264Encoder {
  const { size, fps } = options;
  const keyFrameIndex =
    options.maxQuantizer === undefined ? 0 : -PREROLL_FRAME_COUNT;
  const getTimestamp = (frameIndex: number) =>
    Math.round((frameIndex * MICROSECONDS_PER_SECOND) / fps);
  let frameCount = 0;
  let writtenByteCount = 0;
  let decoderConfig: VideoDecoderConfig | undefined;
  let pendingWrites = Promise.resolve();
  let firstError: unknown;

  const recordError = (error: unknown) => {
    firstError ??= error;
  };
  const encoder = new VideoEncoder({
    output(chunk, metadata) {
      decoderConfig = metadata?.decoderConfig ?? decoderConfig;
      if (chunk.timestamp >= getTimestamp(keyFrameIndex)) {
        writtenByteCount += chunk.byteLength;
        pendingWrites = pendingWrites
          .then(() =>
            track.add(EncodedPacket.fromEncodedChunk(chunk), { decoderConfig }),
          )
          .catch(recordError);
      }
    },
    error: recordError,
  });
  encoder.configure(createFirstFrameConfig(options));

  async function waitForWrites(): Promise<void> {
    await pendingWrites;
    if (firstError) {
      throw firstError;
    }
  }

  function submitPlanes(planes: Uint8Array, frameIndex: number): void {
    const frame = new VideoFrame(planes, {
      format: 'I420',
      codedWidth: size.width,
      codedHeight: size.height,
      colorSpace: COLOR_SPACE,
      timestamp: getTimestamp(frameIndex),
      duration: getTimestamp(1),
    });
    encoder.encode(frame, { keyFrame: frameIndex <= keyFrameIndex });
    frame.close();
  }

  function submitLeadingFrames(firstPlanes: Uint8Array): void {
    const lumaByteCount = size.width * size.height;
    const planes = firstPlanes.map((value, index) =>
      index < lumaByteCount ? value + PREROLL_LUMA_OFFSET : value,
    );
    // Rate control starts from a coarse guess, so a discarded key frame calibrates it.
    for (let index = keyFrameIndex - 1; index < 0; index++) {
      submitPlanes(planes, index);
    }
  }

  return {
    async encodeFrame(frame) {
      await waitForWrites();
      const planes = convertToBt709(frame);
      if (frameCount === 0) {
        submitLeadingFrames(planes);
      } else if (frameCount === 1) {
        await encoder.flush();
        encoder.configure(createLaterFramesConfig(options, writtenByteCount));
      }
      submitPlanes(planes, frameCount);
      frameCount++;
      if (encoder.encodeQueueSize > MAX_QUEUED_FRAME_COUNT) {
        await new Promise(resolve =>
          encoder.addEventListener('dequeue', resolve, { once: true }),
        );
      }
    },

    async flush() {
      await encoder.flush();
      await waitForWrites();
    },

    close() {
      if (encoder.state !== 'closed') {
        encoder.close();
      }
    },
  };
}
