import { findChromiumPath } from './findChromiumPath';

const DISABLED_CHROMIUM_FEATURES = [
  // The address bar's hidden popups cost a second of CPU in each new context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  // Streaming parses a script again, even if the renderer has it compiled.
  'ScriptStreaming',
  // These create a frame host for each navigation, and a process that no page uses.
  'RenderDocument',
  'SpareRendererForSitePerProcess',
  // The flag replaces Playwright's own list, so the entries that apply are repeated.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'AimEnabled',
  'PreconnectToSearch',
];

export const LAUNCH_OPTIONS = {
  executablePath: findChromiumPath(),
  args: [
    '--disable-background-networking',
    '--disable-gpu',
    `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};
