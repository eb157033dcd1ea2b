/** Checks everything about the phone builds that needs neither Xcode nor the Android SDK. */
import './nativeChecks/ios';
import './nativeChecks/android';
import './nativeChecks/linking';
import './nativeChecks/bundles';
