import { extractTextFromImage } from 'expo-text-extractor';

import { createFakeTextRecognition } from '../../../dev/fakes/createFakeTextRecognition.js';
import { textRecognition } from '../textRecognition.js';

jest.mock('expo-text-extractor', () => ({ isSupported: true, extractTextFromImage: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      release: jest.fn(),
      renderAsync: async () => ({
        release: jest.fn(),
        saveAsync: async () => ({ uri: `${uri}.upright` }),
      }),
    }),
  },
}));

const PHOTO_URI = 'file:///photo.jpg';

function createRealAdapter({ lines, error }) {
  extractTextFromImage.mockImplementation(() => (error ? Promise.reject(error) : lines));
  return textRecognition;
}

describe.each([
  ['the real adapter', createRealAdapter],
  ['the fake', (photo) => Object.assign(createFakeTextRecognition(), photo)],
])('%s', (name, createAdapter) => {
  it.each([
    [['ALDER & POD', 'Sambirano\n72%'], 'ALDER & POD\nSambirano\n72%'],
    [[], ''],
  ])('joins the lines %j', async (lines, expectedText) => {
    expect(await createAdapter({ lines }).recognizeText(PHOTO_URI)).toBe(expectedText);
  });

  it('rejects when recognition fails', async () => {
    const adapter = createAdapter({ error: new Error('The model is not downloaded') });

    await expect(adapter.recognizeText(PHOTO_URI)).rejects.toThrow('The model is not downloaded');
  });
});

it('recognizes an upright copy of the photo', async () => {
  await createRealAdapter({ lines: [] }).recognizeText(PHOTO_URI);

  expect(extractTextFromImage).toHaveBeenLastCalledWith(`${PHOTO_URI}.upright`);
});
