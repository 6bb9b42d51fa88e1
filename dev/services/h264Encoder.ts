import { EncodedPacket, type EncodedVideoPacketSource } from 'mediabunny';
import type { PixelBuffer } from '../../src/render/types';
import type { VideoOptions } from '../../src/services/videoEncoder';
import { convertToBt709 } from './yuvConversion';

/** High profile, level 5.2: the highest level that phone encoders offer. */
const CODEC_STRING = 'avc1.640034';
const MAX_QUEUED_FRAME_COUNT = 2;
const MICROSECONDS_PER_SECOND = 1e6;

/** OpenH264 quantises key frames coarsely at any bitrate, which shows as a pulse. */
const KEY_FRAME_INTERVAL_SEC = 30;

const BT709_LIMITED_RANGE: VideoColorSpaceInit = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'bt709',
  fullRange: false,
};

export interface H264Encoder {
  /** Resolves when the encoder can take another frame. */
  encodeFrame(frame: PixelBuffer): Promise<void>;
  flush(): Promise<void>;
  close(): void;
}

export function createH264Config({
  size,
  fps,
  bitsPerSecond,
}: VideoOptions): VideoEncoderConfig {
  return {
    ...size,
    codec: CODEC_STRING,
    framerate: fps,
    bitrate: bitsPerSecond,
  };
}

export function createH264Encoder(
  options: VideoOptions,
  track: EncodedVideoPacketSource,
): H264Encoder {
  const { size, fps } = options;
  let frameCount = 0;
  let decoderConfig: VideoDecoderConfig | undefined;
  let pendingWrites = Promise.resolve();
  let firstError: unknown;

  const recordError = (error: unknown) => {
    firstError ??= error;
  };
  const encoder = new VideoEncoder({
    output(chunk, metadata) {
      decoderConfig = metadata?.decoderConfig ?? decoderConfig;
      if (chunk.timestamp >= 0) {
        pendingWrites = pendingWrites
          .then(() =>
            track.add(EncodedPacket.fromEncodedChunk(chunk), { decoderConfig }),
          )
          .catch(recordError);
      }
    },
    error: recordError,
  });
  encoder.configure(createH264Config(options));

  async function waitForWrites(): Promise<void> {
    await pendingWrites;
    if (firstError) {
      throw firstError;
    }
  }

  function submitPlanes(
    planes: Uint8Array,
    frameIndex: number,
    keyFrame: boolean,
  ): void {
    const frame = new VideoFrame(planes, {
      format: 'I420',
      codedWidth: size.width,
      codedHeight: size.height,
      colorSpace: BT709_LIMITED_RANGE,
      timestamp: Math.round((frameIndex * MICROSECONDS_PER_SECOND) / fps),
      duration: Math.round(MICROSECONDS_PER_SECOND / fps),
    });
    encoder.encode(frame, { keyFrame });
    frame.close();
  }

  return {
    async encodeFrame(frame) {
      await waitForWrites();
      const planes = convertToBt709(frame);
      if (frameCount === 0) {
        // Rate control starts from a coarse guess, so a discarded frame calibrates it.
        submitPlanes(planes, -1, true);
      }
      submitPlanes(
        planes,
        frameCount,
        frameCount % (KEY_FRAME_INTERVAL_SEC * fps) === 0,
      );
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
