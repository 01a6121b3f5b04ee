// Installs the runtime that loads the dynamic import below.
import 'expo';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

// Skia's main module needs CanvasKit when it is evaluated, so the app is imported afterwards.
void LoadSkiaWeb({ locateFile: () => canvasKitUrl })
  .then(() => import('./registerDevApp'))
  .then(({ registerDevApp }) => registerDevApp());
