import { tidyText } from '../ideas/title';

const FALLBACK_NAME = 'Zunzun';
/** Windows takes these for devices, whatever extension follows. */
const RESERVED_NAME = /^(con|prn|aux|nul|com\d|lpt\d) *(\.|$)/i;

/** A name that phones, macOS and Windows all accept: "Canción 1/2" gives "Canción 1-2.mid". */
export function midiFileName(title: string): string {
  const legal = title.replace(/[/\\:|]/g, '-').replace(/[*?"<>\p{Cc}]/gu, ' ');
  const name = tidyText(legal)
    .replace(/(\.midi?|[. -])+$/i, '')
    // A leading dot would hide the file.
    .replace(/^[. -]+/, '');

  if (name === '') return `${FALLBACK_NAME}.mid`;
  if (RESERVED_NAME.test(name)) return `${FALLBACK_NAME} ${name}.mid`;
  return `${name}.mid`;
}
