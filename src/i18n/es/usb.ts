import type english from '../en/usb';

export default {} satisfies typeof english;
