import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { openSocket, subscribeToFrames } from '@/api/socket';
import { selectActiveToken, useSessionStore } from '@/stores/session';
import type { ServerFrameData, ServerFrameType } from '@contract/socket';

/** Keeps a socket open for the acting profile. It reopens on a language change, since `auth` carries the language. */
export function useSocketConnection(): void {
  const token = useSessionStore(selectActiveToken);
  const { language } = useTranslation().i18n;
  useEffect(() => (token ? openSocket(token) : undefined), [token, language]);
}

/** `ready` arrives after every connect and reconnect, and is the signal to fetch what was missed. */
export function useSocketFrame<Type extends ServerFrameType>(
  type: Type,
  handler: (data: ServerFrameData[Type]) => void,
): void {
  const onFrame = useEffectEvent(handler);
  useEffect(() => subscribeToFrames(type, data => onFrame(data)), [type]);
}
