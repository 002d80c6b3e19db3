import { useEffect } from "react";
import sound from "@/assets/whistle.wav";
import { reportCrash } from "./crash-reports";
import type * as Phone from "./whistle";

let speaker: AudioContext | undefined;

/** A page may sound only through a context that a tap has started, and iOS stops it on hiding. */
function wakeSpeaker(): void {
  speaker ??= new AudioContext();
  speaker.resume().catch(reportCrash);
}

async function blow(): Promise<void> {
  // Otherwise it would be heard at the next tap, in the middle of another match.
  if (speaker?.state !== "running") return;
  const buffer = await speaker.decodeAudioData(await (await fetch(String(sound))).arrayBuffer());
  const whistle = new AudioBufferSourceNode(speaker, { buffer });
  whistle.connect(speaker.destination);
  whistle.start();
}

const blowWhistle = () => void blow().catch(reportCrash);

export const useWhistle: typeof Phone.useWhistle = () => {
  useEffect(() => {
    // Safari's own setting, without which an iPhone's silent switch mutes the page.
    const { audioSession } = navigator as { audioSession?: { type: string } };
    if (audioSession) audioSession.type = "playback";
    const leaving = new AbortController();
    const { signal } = leaving;
    wakeSpeaker();
    addEventListener("click", wakeSpeaker, { capture: true, signal });
    document.addEventListener("visibilitychange", wakeSpeaker, { signal });
    return () => {
      leaving.abort();
      speaker?.suspend().catch(reportCrash);
    };
  }, []);
  return blowWhistle;
};
