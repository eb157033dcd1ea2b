const MIN_FRAMED_WINDOW_WIDTH = 800;

const isInsidePhoneFrame = window.self !== window.top;
const hasPhoneFrame =
  !isInsidePhoneFrame && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH;

// The frame loads this page again in an iframe, which gives the app a phone-sized window.
if (!hasPhoneFrame) {
  import('./mountApp').then(({ mountApp }) => mountApp());
}
if (!isInsidePhoneFrame) {
  import('./panel/mountWorkbench').then(({ mountWorkbench }) =>
    mountWorkbench(hasPhoneFrame),
  );
}
document.documentElement.classList.toggle(
  'inside-phone-frame',
  isInsidePhoneFrame,
);
