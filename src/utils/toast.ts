import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

type ToastTone = 'success' | 'error' | 'info';

export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
