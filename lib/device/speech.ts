import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { prepareAudio } from './sound';

// A browser with no voices never answers.
const longestListingMs = 3000;

function isOnDevice(voice: Speech.Voice): boolean {
  if (Platform.OS === 'web') return (voice as Speech.WebVoice).localService;
  // Android's own flag is not passed on, so this goes by how Google and Samsung name their voices.
  return Platform.OS === 'ios' || /-local$|-SMT/.test(voice.identifier);
}

async function findVoice(): Promise<Speech.SpeechOptions | undefined> {
  const voices = await Promise.race([
    Speech.getAvailableVoicesAsync().catch(() => []),
    new Promise<Speech.Voice[]>((resolve) => setTimeout(() => resolve([]), longestListingMs)),
  ]);
  const english = voices.filter((voice) => voice.language.startsWith('en') && isOnDevice(voice));
  const accents = [...getLocales().map(({ languageTag }) => languageTag), 'en-US'];
  const [voice] = [
    ...english.filter((each) => 'isDefault' in each && each.isDefault),
    ...accents.flatMap((accent) => english.filter(({ language }) => language === accent)),
    ...english,
  ];
  if (!voice) return undefined;
  // iOS lists its novelty voices too, and chooses well when given only a language. Speech gets
  // its own audio session there, since the app's is shut just after each beep.
  return Platform.OS === 'ios'
    ? { language: voice.language, useApplicationAudioSession: false }
    : { voice: voice.identifier };
}

let chosenVoice: ReturnType<typeof findVoice> | undefined;

/** Wakes the speech engine, and resolves to whether it has an English voice that needs no network. */
export async function loadVoice(): Promise<boolean> {
  chosenVoice = findVoice();
  return (await chosenVoice) !== undefined;
}

async function say(words: string): Promise<void> {
  const voice = await (chosenVoice ??= findVoice());
  if (!voice) {
    // The engine may only have been slow to start, so the next words ask again.
    chosenVoice = undefined;
    return;
  }
  await Promise.all([prepareAudio(), Speech.stop()]);
  Speech.speak(words, voice);
}

/** Cuts off whatever is being said. It stays silent where it cannot speak on the device itself. */
export function speak(words: string): void {
  say(words).catch(() => undefined);
}
