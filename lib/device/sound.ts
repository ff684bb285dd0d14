import { createAudioPlayer, setAudioModeAsync, type AudioSource } from 'expo-audio';

/** `play` starts from the top, but leaves a loop that is already sounding alone. */
export type Sound = { play: () => void; release: () => void };

export function prepareAudio(): Promise<void> {
  // iOS mutes by default, and throws if it is asked to duck other audio while muted.
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
}

/**
 * Loads a bundled sound ahead of its first use, so that it starts on time. Nothing here throws:
 * a phone refuses sound during a call, and whatever the sound was for must still happen.
 */
export function loadSound(source: AudioSource, { loop = false } = {}): Sound {
  let released = false;
  const loading = prepareAudio()
    .catch(() => undefined)
    .then(() => Object.assign(createAudioPlayer(source), { loop }));
  loading.catch(() => undefined);

  async function play(): Promise<void> {
    const player = await loading;
    if (loop && player.playing) return;
    // A seek is queued and a play is not, so a replay that did not wait would start at the end.
    await player.seekTo(0);
    if (!released) player.play();
  }

  async function release(): Promise<void> {
    released = true;
    const player = await loading;
    player.pause();
    // `remove` only unlists the player. `release` frees it.
    player.remove();
    player.release();
  }

  return {
    play: () => void play().catch(() => undefined),
    release: () => void release().catch(() => undefined),
  };
}
