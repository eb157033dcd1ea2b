import { useEffect, useRef, type ReactElement } from 'react';

const INITIAL_URL = location.href;
const URL_SYNC_INTERVAL_MS = 300;

function PhoneFrame(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  // Mirrors the app's URL in the address bar, so that a reload keeps the page.
  useEffect(() => {
    const timer = setInterval(() => {
      const frameLocation = frameRef.current?.contentDocument?.location;
      if (
        frameLocation?.origin === location.origin &&
        frameLocation.href !== location.href
      ) {
        history.replaceState(null, '', frameLocation.href);
      }
    }, URL_SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <main className="phone-frame">
      <iframe ref={frameRef} title="Full Nine" src={INITIAL_URL} />
    </main>
  );
}

export default PhoneFrame;
