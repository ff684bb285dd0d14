import { registerRootComponent } from 'expo';
import { launch } from '@/app/launch';
import { Root } from '@/app/root';

void launch();
registerRootComponent(Root);
