import { createAudioPlayer, setAudioModeAsync, type AudioSource } from 'expo-audio';

export type Sound = { play: () => void; stop: () => void; release: () => void };

/** Loads a bundled sound ahead of its first use, so that it starts on time. */
export function loadSound(source: AudioSource, { loop = false } = {}): Sound {
  // iOS mutes by default, and throws if it is asked to duck other audio while muted.
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = createAudioPlayer(source);
  player.loop = loop;
  return {
    play() {
      void player.seekTo(0);
      player.play();
    },
    stop: () => player.pause(),
    release() {
      player.pause();
      // `remove` only unlists the player. `release` frees it.
      player.remove();
      player.release();
    },
  };
}
