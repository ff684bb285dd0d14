import { mkdirSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

type Tone = { at: number; seconds: number; hertz: number };

const sampleRate = 16_000;
const fadeSeconds = 0.005;

function write(name: string, seconds: number, tones: readonly Tone[]): void {
  const samples = new Int16Array(Math.round(seconds * sampleRate));
  for (const tone of tones) {
    for (let index = 0; index < tone.seconds * sampleRate; index += 1) {
      const time = index / sampleRate;
      // A tone that starts or ends at full volume clicks.
      const volume = Math.min(1, time / fadeSeconds, (tone.seconds - time) / fadeSeconds);
      samples[Math.round(tone.at * sampleRate) + index] =
        28_000 * volume * Math.sin(2 * Math.PI * tone.hertz * time);
    }
  }
  const wave = new WaveFile();
  wave.fromScratch(1, sampleRate, '16', samples);
  writeFileSync(`assets/sounds/${name}.wav`, wave.toBuffer());
}

const chime = (at: number): Tone[] =>
  [1319, 1568, 1319, 2093].map((hertz, index) => ({ at: at + index * 0.18, seconds: 0.13, hertz }));

mkdirSync('assets/sounds', { recursive: true });
write('beep', 0.1, [{ at: 0, seconds: 0.09, hertz: 1047 }]);
write('go', 0.45, [{ at: 0, seconds: 0.44, hertz: 2093 }]);
// iOS plays a notification's sound once, and only if it is under 30 seconds.
write('timer_alarm', 9, [0, 1.5, 3, 4.5, 6, 7.5].flatMap(chime));
