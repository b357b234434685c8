import type english from '../en/grid';

export default {} satisfies typeof english;
