import * as faceApi from '@vladmandic/face-api';
import manifest from '@vladmandic/face-api/model/tiny_face_detector_model-weights_manifest.json';
import weightsUrl from '@vladmandic/face-api/model/tiny_face_detector_model.bin?url';
import { readUri } from './files';

/** The parts of the bundled TensorFlow that face-api's own types leave out. */
const tensorFlow = faceApi.tf as unknown as {
  setBackend(name: string): Promise<boolean>;
  io: { decodeWeights(bytes: ArrayBuffer, layout: unknown[]): WeightMap };
};
type WeightMap = Parameters<faceApi.TinyFaceDetector['loadFromWeightMap']>[0];

// The CPU gives the same answer on every machine, with or without a graphics card.
await tensorFlow.setBackend('cpu');
const weights = await (await readUri(weightsUrl)).arrayBuffer();
const layout = manifest.flatMap(group => group.weights);
faceApi.nets.tinyFaceDetector.loadFromWeightMap(tensorFlow.io.decodeWeights(weights, layout));

export async function countFaces(uri: string): Promise<number> {
  const image = await faceApi.bufferToImage(await readUri(uri));
  const faces = await faceApi.detectAllFaces(image, new faceApi.TinyFaceDetectorOptions());
  return faces.length;
}
