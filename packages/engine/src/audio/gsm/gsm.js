// GSM 06.10 full rate (RPE-LTP), bit for bit: 13 kbit/s.
import { createDeEmphasis, createPreEmphasis } from './emphasis.js';
import { decodeExcitation, encodeExcitation } from './excitation.js';
import { SUBFRAME_SAMPLES, createLongTermPredictor } from './longTerm.js';
import { FRAME_BYTES, SUBFRAME_STARTS, pack, unpack } from './packing.js';
import { createAnalysisFilter, createSynthesisFilter } from './shortTerm.js';
import { measureVocalTract } from './vocalTract.js';
import { FRAME_SAMPLES } from '../frames.js';

const createEncoder = () => {
  const preEmphasise = createPreEmphasis();
  const removeVocalTract = createAnalysisFilter();
  const predictor = createLongTermPredictor();

  const encodeSubframe = subframe => {
    const pitch = predictor.fit(subframe);
    const prediction = predictor.predict(pitch);
    const excitation = encodeExcitation(subframe, prediction);
    predictor.rebuild(prediction, decodeExcitation(excitation));
    return { pitch, excitation };
  };

  return samples => {
    const frame = preEmphasise(samples);
    const larCodes = measureVocalTract(frame);
    removeVocalTract(frame, larCodes);
    const subframes = SUBFRAME_STARTS.map(start =>
      encodeSubframe(frame.subarray(start, start + SUBFRAME_SAMPLES))
    );
    return pack({ larCodes, subframes });
  };
};

const createDecoder = () => {
  const predictor = createLongTermPredictor();
  const addVocalTract = createSynthesisFilter();
  const deEmphasise = createDeEmphasis();

  const decodeInto = (frame, { larCodes, subframes }) => {
    subframes.forEach(({ pitch, excitation }, n) => {
      const prediction = predictor.predict(pitch);
      const pulses = decodeExcitation(excitation);
      frame.set(predictor.rebuild(prediction, pulses), SUBFRAME_STARTS[n]);
    });
    addVocalTract(frame, larCodes);
    deEmphasise(frame);
  };

  // A frame with the wrong signature is silence; part of a frame is nothing.
  return bytes => {
    const count = Math.floor(bytes.length / FRAME_BYTES);
    const samples = new Int16Array(count * FRAME_SAMPLES);
    for (let n = 0; n < count; n++) {
      const fields = unpack(bytes.subarray(n * FRAME_BYTES));
      if (fields) decodeInto(samples.subarray(n * FRAME_SAMPLES), fields);
    }
    return samples;
  };
};

export const gsm = { frameBytes: FRAME_BYTES, createEncoder, createDecoder };
