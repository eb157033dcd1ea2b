import { useRef, useState, type RefObject } from 'react';
import { useIsFocused } from '@react-navigation/native';
import type { ReactVideoProps, VideoRef } from 'react-native-video';

import type { Highlight } from '@contract/highlights';
import { SECOND_MS } from '@contract/time';

type PlaybackStatus = 'loading' | 'ready' | 'buffering' | 'failed';

export interface Playback {
  /** Changes when the `Video` must be remounted to load its source again. */
  videoKey: number;
  videoProps: ReactVideoProps & { ref: RefObject<VideoRef | null> };
  status: PlaybackStatus;
  positionSec: number;
  durationSec: number;
  rate: number;
  isPaused: boolean;
  isMuted: boolean;
  setRate: (rate: number) => void;
  setIsScrubbing: (isScrubbing: boolean) => void;
  togglePaused: () => void;
  toggleMuted: () => void;
  seekTo: (positionSec: number) => void;
  reloadSource: () => void;
}

/**
 * Keeps the link that is playing, so that a renewed one does not restart the
 * video. After a failure, resumes at the same position on the next new link.
 */
export function usePlayback(
  highlight: Highlight,
  onFailure: () => void,
): Playback {
  const videoRef = useRef<VideoRef>(null);
  const isFocused = useIsFocused();
  const [videoKey, setVideoKey] = useState(0);
  const [source, setSource] = useState({
    uri: highlight.videoUrl,
    startPosition: 0,
  });
  const [status, setStatus] = useState<PlaybackStatus>('loading');
  const [isBuffering, setIsBuffering] = useState(false);
  const [positionSec, setPositionSec] = useState(0);
  const [durationSec, setDurationSec] = useState(highlight.durationSec);
  const [rate, setRate] = useState(1);
  const [isPaused, setIsPaused] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  const [isScrubbing, setIsScrubbing] = useState(false);

  const reloadSource = () => {
    setSource({
      uri: highlight.videoUrl,
      startPosition: Math.round(positionSec * SECOND_MS),
    });
    setVideoKey(videoKey + 1);
    setStatus('loading');
  };
  const onError = () => {
    setStatus('failed');
    onFailure();
  };

  if (status === 'failed' && source.uri !== highlight.videoUrl) {
    reloadSource();
  }

  return {
    videoKey,
    videoProps: {
      ref: videoRef,
      source,
      rate,
      muted: isMuted,
      paused: status !== 'ready' || isPaused || isScrubbing || !isFocused,
      onError,
      onBuffer: event => setIsBuffering(event.isBuffering),
      onLoad({ duration, naturalSize }) {
        // A device that lacks the original's codec may load only its audio.
        if (highlight.processing && naturalSize.width === 0) {
          onError();
        } else {
          setDurationSec(duration);
          setStatus('ready');
        }
      },
      onProgress({ currentTime }) {
        if (!isScrubbing) {
          setPositionSec(currentTime);
        }
      },
    },
    status: status === 'ready' && isBuffering ? 'buffering' : status,
    positionSec,
    durationSec,
    rate,
    isPaused,
    isMuted,
    setRate,
    setIsScrubbing,
    togglePaused: () => setIsPaused(!isPaused),
    toggleMuted: () => setIsMuted(!isMuted),
    seekTo(targetSec) {
      setPositionSec(targetSec);
      // With no tolerance, iOS shows the exact frame.
      videoRef.current?.seek(targetSec, 0);
    },
    reloadSource,
  };
}
