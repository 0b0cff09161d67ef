import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { describeScore } from '../../domain/game/describe';
import type { Game } from '../../domain/game/types';
import { useServices } from '../shared/appContext';

/** Speaks scores and never names, because Android's voice may be an online service. */
export function useSpokenScore(game: Game, isEnabled: boolean): void {
  const { speech } = useServices();
  const text = describeScore(game);
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      speech.speakText(text);
      // Utterances queue, so the outdated score is stopped before the next one is spoken.
      return () => speech.stopSpeech();
    }, [speech, text, isEnabled]),
  );
}
