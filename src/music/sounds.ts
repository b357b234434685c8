export const SOUND_IDS = ['piano', 'ePiano', 'synthLead', 'pad'] as const;

export type SoundId = (typeof SOUND_IDS)[number];
