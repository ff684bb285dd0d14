const fresh = () => ({
  haptics: [],
  sounds: [],
  /** The words of each utterance, and the options that the last was given. */
  spoken: [],
  spokenWith: undefined,
  clipboard: [],
  awakeHolds: new Set(),
  players: [],
  /** During a call, the audio session will not activate. */
  inCall: false,
  clipboardRefuses: false,
  voices: [
    { identifier: 'en-us-x-tpf-network', language: 'en-US' },
    { identifier: 'de-de-x-deb-local', language: 'de-DE' },
    { identifier: 'en-us-x-tpf-local', language: 'en-US' },
  ],
});

/** What the user felt, heard and copied, in order. */
export const feedback = fresh();
const mockFeedback = feedback;

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium', Heavy: 'heavy' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  impactAsync: async (style) => mockFeedback.haptics.push(style),
  notificationAsync: async (type) => mockFeedback.haptics.push(type),
}));

jest.mock('expo-clipboard', () => ({
  async getStringAsync() {
    if (mockFeedback.clipboardRefuses) throw new Error('The clipboard is unavailable');
    return mockFeedback.clipboard.at(-1) ?? '';
  },
  setStringAsync: jest.fn(async (text) => {
    if (mockFeedback.clipboardRefuses) throw new Error('The clipboard is unavailable');
    return mockFeedback.clipboard.push(text) > 0;
  }),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockFeedback.awakeHolds.add(tag),
  deactivateKeepAwake: async (tag) => mockFeedback.awakeHolds.delete(tag),
}));

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => mockFeedback.voices,
  stop: jest.fn(async () => undefined),
  speak(words, options) {
    mockFeedback.spoken.push(words);
    mockFeedback.spokenWith = options;
  },
}));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer(name) {
    let atEnd = false;
    function mustBeAlive() {
      if (!mockFeedback.players.includes(player)) throw new Error('The player was released');
    }
    const player = {
      name,
      playing: false,
      async seekTo() {
        mustBeAlive();
        await Promise.resolve();
        atEnd = false;
      },
      play() {
        mustBeAlive();
        if (mockFeedback.inCall) throw new Error('Session activation failed');
        if (atEnd) return;
        atEnd = player.playing = true;
        mockFeedback.sounds.push({ name, at: Date.now() });
      },
      pause() {
        mustBeAlive();
        player.playing = false;
      },
      remove: mustBeAlive,
      release: () => mockFeedback.players.splice(mockFeedback.players.indexOf(player), 1),
    };
    mockFeedback.players.push(player);
    return player;
  },
}));
jest.mock('@/assets/sounds/beep.wav', () => 'beep');
jest.mock('@/assets/sounds/go.wav', () => 'go');
jest.mock('@/assets/sounds/timer_alarm.wav', () => 'alarm');

beforeEach(() => Object.assign(feedback, fresh()));
