/** What the user felt, heard and copied, in order. */
export const feedback = {
  haptics: [],
  sounds: [],
  clipboard: [],
  awakeHolds: new Set(),
  players: [],
};
const mockFeedback = feedback;

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium', Heavy: 'heavy' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  impactAsync: async (style) => mockFeedback.haptics.push(style),
  notificationAsync: async (type) => mockFeedback.haptics.push(type),
}));

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async (text) => mockFeedback.clipboard.push(text) > 0),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockFeedback.awakeHolds.add(tag),
  deactivateKeepAwake: async (tag) => mockFeedback.awakeHolds.delete(tag),
}));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer(name) {
    const player = {
      name,
      playing: false,
      seekTo: async () => undefined,
      play() {
        player.playing = true;
        mockFeedback.sounds.push({ name, at: Date.now() });
      },
      pause: () => (player.playing = false),
      remove: () => undefined,
      release: () => mockFeedback.players.splice(mockFeedback.players.indexOf(player), 1),
    };
    mockFeedback.players.push(player);
    return player;
  },
}));
jest.mock('@/assets/sounds/beep.wav', () => 'beep');
jest.mock('@/assets/sounds/go.wav', () => 'go');
jest.mock('@/assets/sounds/timer_alarm.wav', () => 'alarm');

beforeEach(() =>
  Object.assign(feedback, {
    haptics: [],
    sounds: [],
    clipboard: [],
    awakeHolds: new Set(),
    players: [],
  }),
);
