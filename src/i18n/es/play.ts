import type english from '../en/play';

export default {} satisfies typeof english;
