import type english from '../en/metronome';

export default {} satisfies typeof english;
