export default {
  welcomeTitle: 'Hum it before it’s gone',
  welcomeBody:
    'Hum, sing or whistle for up to a minute.\nYou get the notes, the key and the tempo.',
  noMelodyTitle: 'No melody detected – try again.',
  noMelodyBody: 'Hum for at least a second, close to the phone.',
  record: 'Record',
  finish: 'Finish recording',
  listening: 'Listening… tap to finish',
  countingIn: 'Counting in… get ready',
  countInOn: 'Count-in on',
  countInOff: 'Count-in off',
  trace: 'Your pitch as you sing',
  level: 'Microphone level',
  currentSketch: 'Current sketch',
  newTake: 'New take',
  replace: {
    title: 'Replace current sketch?',
    body: 'The free version holds one sketch. Pro keeps every idea.',
    replace: 'Replace',
    keepCurrent: 'Keep current',
    keepBoth: 'Keep both',
  },
  notice: {
    timeLimit: 'A take lasts up to {{seconds}} seconds, so it ended there.',
    cutShort: 'The microphone stopped, so the take ended there.',
  },
};
