import type english from '../en/tuner';

export default {} satisfies typeof english;
