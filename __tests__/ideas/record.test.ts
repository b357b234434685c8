import { createTake } from '../../src/capture/take';
import { sketchFromMelody } from '../../src/ideas/idea';
import { fromRecord, toRecord } from '../../src/ideas/record';
import { evenNotes, hum } from '../../test/hums';
import { ideaWith } from '../../test/ideas';

describe('an idea’s record', () => {
  it('gives back a hummed take with its sung curve', () => {
    const take = createTake({ a4Hz: 440 });
    take.push(hum(evenNotes([57, 60, 64], 0.5)), 44100);
    const idea = sketchFromMelody(take.finish().melody, {
      id: 'take',
      title: '“Canción” \\ 🎸',
      createdAt: 1000,
      soundId: 'pad',
    });

    expect(fromRecord(toRecord(idea))).toEqual(idea);
  });

  it('gives back an idea whose notes were all deleted', () => {
    const idea = ideaWith([]);
    expect(fromRecord(toRecord(idea))).toEqual(idea);
  });
});
