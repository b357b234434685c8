import type english from '../en/pro';

export default {} satisfies typeof english;
