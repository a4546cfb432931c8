import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';

// About 375 KB for eight seconds. yuv420p and faststart let a phone play it while it downloads.
const OUTPUT_ARGS = [
  ['-c:v', 'libx264'],
  ['-preset', 'slow'],
  ['-crf', '26'],
  ['-maxrate', '350k'],
  ['-bufsize', '500k'],
  ['-pix_fmt', 'yuv420p'],
  ['-color_range', 'tv'],
  ['-movflags', '+faststart'],
].flat();

/** Encodes `frames`, an async iterable of JPEG buffers, as H.264. */
export async function encodeVideo(frames, { frameRate, outputPath }) {
  const inputArgs = ['-f', 'image2pipe', '-framerate', String(frameRate), '-i', '-'];
  const ffmpeg = spawn('ffmpeg', ['-y', '-v', 'error', ...inputArgs, ...OUTPUT_ARGS, outputPath], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([once(ffmpeg, 'close'), pipeline(frames, ffmpeg.stdin)]);
  if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} for ${outputPath}.`);
}
