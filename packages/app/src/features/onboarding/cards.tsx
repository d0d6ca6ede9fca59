import { statues } from "@/catalogue/statues";
import { DISCLAIMER, PRIVACY_PROMISE } from "@/catalogue/statements";
import { EmblemFan, Roundel } from "./pictures";

export const CARDS = [
  {
    picture: <EmblemFan />,
    title: "Tiny statues, hidden in plain sight",
    text:
      `Hunt for ${statues.length} of Mihály Kolodko's little bronzes in Budapest and beyond, ` +
      "with a map, a radar and guided walks that work offline.",
  },
  {
    picture: <Roundel icon="shield-checkmark-outline" />,
    title: "Your finds stay yours",
    text: PRIVACY_PROMISE,
  },
  {
    picture: <Roundel icon="heart-outline" />,
    title: "A fan guide",
    text: DISCLAIMER,
  },
] as const;
