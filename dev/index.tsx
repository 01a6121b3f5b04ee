import { registerDevApp } from './registerDevApp';

registerDevApp();
