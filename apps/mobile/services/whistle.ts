import { setAudioModeAsync, useAudioPlayer } from "expo-audio";
import { useCallback } from "react";
import sound from "@/assets/whistle.wav";
import { reportCrash } from "./crash-reports";

/** Gets the whistle ready, and gives the way to blow it. It sounds on a silenced phone too. */
export function useWhistle(): () => void {
  const player = useAudioPlayer(sound);
  return useCallback(() => {
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" })
      .then(() => player.seekTo(0))
      .then(() => player.play())
      .catch(reportCrash);
  }, [player]);
}
