// The sample is what users' phones hold. Change the code to suit it, never the reverse.
import { fakeBilling } from '../../dev/billing.fake';
import { createPro } from '../../src/pro/pro';
import { createSettings } from '../../src/settings/settings';
import { launchIdeas } from '../../test/launchIdeas';
import sample from '../../test/samples/storageV1.json';
import { fakeStorage } from '../../test/storage.fake';

const notify = () => {};

function sampleStorage() {
  const entries = Object.entries(sample).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return fakeStorage(Object.fromEntries(entries));
}

describe('storage written by version 1', () => {
  it('opens a Library idea with every field', async () => {
    const ideaId = '5b0c3f0e-7d1a-4c58-9a43-1f6e2d8b7c01';

    const { current } = await launchIdeas(sampleStorage(), { owned: true });

    // prettier-ignore
    expect(current().byId[ideaId]).toMatchObject({
      title: 'Canción de cuna 🌙',
      createdAt: 1798891200000,
      updatedAt: 1798977600000,
      isSketch: false,
      keyRoot: 9,
      scaleId: 'harmonicMinor',
      bpm: 90,
      timeSig: '6/8',
      soundId: 'pad',
      durationBeats: 3,
      detectedConfidence: 0.82,
      notes: [
        { id: '1', ideaId, pitch: 57, startBeat: 0, lengthBeats: 1.5, velocity: 96 },
        { id: '3', ideaId, pitch: 68, startBeat: 1.5, lengthBeats: 0.0625, velocity: 71 },
      ],
      sungCurve: [[[0, 56.8], [1.25, 57.1]], [[1.5, 67.9]]],
    });
  });

  it('finds the sketch at launch', async () => {
    const options = { owned: true, withLibrary: false };

    const { current } = await launchIdeas(sampleStorage(), options);

    expect(current().sketchId).toBe('c2e9a6d4-30bf-4e77-8b15-94a0d3f5e602');
  });

  it('opens the settings', async () => {
    const settings = createSettings({ storage: sampleStorage(), notify });

    await settings.load();

    expect(settings.state.getState()).toMatchObject(sample.settings.values);
  });

  it('opens the entitlement', async () => {
    const billing = fakeBilling('unreachable');
    const pro = createPro({ billing, storage: sampleStorage(), notify });

    await pro.load();

    expect(pro.state.getState().isPro).toBe(true);
  });
});
