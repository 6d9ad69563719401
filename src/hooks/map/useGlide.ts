import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { metresBetween } from '../../domain/geo';
import { markerBetween, type MapContent, type MapMarker } from '../../domain/map/content';

export const FIX_INTERVAL_MS = 1000;
// Each frame redraws the scene, for hours, so this trades some smoothness for battery.
const FRAME_MS = 60;
const JUMP_M = 150;

interface Fix {
  marker: MapMarker;
  progressM: number;
}

/** Carries the rider smoothly from one fix to the next. A chase view that moved once a second would lurch. */
export function useGlide(content: MapContent, isWanted: boolean): MapContent {
  const isOn = !useReducedMotion() && isWanted;
  const { lat, lon, headingDeg, elevationM } = content.marker ?? {};
  const progressM = content.progressM ?? 0;
  const [shown, setShown] = useState<Fix | null>(null);
  const last = useRef<{ fix: Fix; startMs: number } | null>(null);

  useEffect(() => {
    if (!isOn || lat === undefined || lon === undefined) return;
    const marker = { lat, lon, headingDeg, elevationM };
    const from =
      last.current && metresBetween(last.current.fix.marker, marker) < JUMP_M ? last.current : null;
    let startMs: number | undefined;
    let drawnMs = -Infinity;
    let frame = requestAnimationFrame(function step(nowMs) {
      startMs ??= nowMs;
      const durationMs = from ? Math.min(FIX_INTERVAL_MS, startMs - from.startMs) : 0;
      const share = Math.min(1, (nowMs - startMs + FRAME_MS) / durationMs);
      if (share < 1) frame = requestAnimationFrame(step);
      if (share < 1 && nowMs - drawnMs < FRAME_MS) return;
      drawnMs = nowMs;
      const origin = from?.fix ?? { marker, progressM };
      const fix = {
        marker: markerBetween(origin.marker, marker, share),
        progressM: origin.progressM + share * (progressM - origin.progressM),
      };
      last.current = { fix, startMs };
      setShown(fix);
    });
    return () => cancelAnimationFrame(frame);
  }, [isOn, lat, lon, headingDeg, elevationM, progressM]);

  const isCurrent = isOn && shown && content.marker && metresBetween(shown.marker, content.marker) < JUMP_M;
  if (!isCurrent) return content;
  return { ...content, marker: shown.marker, progressM: content.progressM === null ? null : shown.progressM };
}
