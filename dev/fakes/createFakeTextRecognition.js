import { FEATURED_BARS } from '../sampleCatalog/featuredBars.js';

const { makerName, name, cocoaPercent } = FEATURED_BARS.sambirano;
const SAMPLE_LINES = [makerName.toUpperCase(), name, `${cocoaPercent}% cacao`, 'Net wt 70 g'];

/** Every photo holds `lines`, which may be a promise. With an `error`, recognition fails. */
export function createFakeTextRecognition() {
  const textRecognition = {
    isSupported: true,
    lines: SAMPLE_LINES,
    error: null,
    async recognizeText() {
      if (textRecognition.error) throw textRecognition.error;
      return (await textRecognition.lines).join('\n');
    },
  };
  return textRecognition;
}
