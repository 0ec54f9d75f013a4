export type Valence = 'positive' | 'negative';

/** In the order of the entry form's grid. */
export const EMOTIONS = {
  happy: { emoji: '😊', valence: 'positive' },
  calm: { emoji: '😌', valence: 'positive' },
  grateful: { emoji: '🙏', valence: 'positive' },
  loved: { emoji: '🥰', valence: 'positive' },
  excited: { emoji: '🤩', valence: 'positive' },
  confident: { emoji: '😎', valence: 'positive' },
  proud: { emoji: '🥳', valence: 'positive' },
  hopeful: { emoji: '🤗', valence: 'positive' },
  playful: { emoji: '😄', valence: 'positive' },
  content: { emoji: '😇', valence: 'positive' },
  focused: { emoji: '🤓', valence: 'positive' },
  relieved: { emoji: '😅', valence: 'positive' },
  tired: { emoji: '🥱', valence: 'negative' },
  bored: { emoji: '😑', valence: 'negative' },
  confused: { emoji: '😕', valence: 'negative' },
  worried: { emoji: '😟', valence: 'negative' },
  anxious: { emoji: '😰', valence: 'negative' },
  stressed: { emoji: '😫', valence: 'negative' },
  annoyed: { emoji: '😒', valence: 'negative' },
  angry: { emoji: '😠', valence: 'negative' },
  sad: { emoji: '😢', valence: 'negative' },
  lonely: { emoji: '🥺', valence: 'negative' },
  hurt: { emoji: '😞', valence: 'negative' },
  ashamed: { emoji: '😳', valence: 'negative' },
  afraid: { emoji: '😨', valence: 'negative' },
} satisfies Record<string, { emoji: string; valence: Valence }>;

export type EmotionTag = keyof typeof EMOTIONS;

export const EMOTION_TAGS = Object.keys(EMOTIONS) as EmotionTag[];
