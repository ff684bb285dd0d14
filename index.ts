import { registerRootComponent } from 'expo';
import { launch } from '@/app/launch';
import { Root } from '@/app/root';
import { listenToLockScreen } from '@/tools/stopwatch/lock-screen/listen';

listenToLockScreen(launch());
registerRootComponent(Root);
