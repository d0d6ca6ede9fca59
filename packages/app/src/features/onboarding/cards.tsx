import { isInPlace } from "@statue-hunt/core/catalogue/statue";
import { statues } from "@/catalogue/statues";
import { DISCLAIMER, PRIVACY_PROMISE } from "@/catalogue/statements";
import { EmblemFan, Roundel } from "./pictures";

export const CARDS = [
  {
    picture: <EmblemFan />,
    title: "Tiny statues, hidden in plain sight",
    text:
      `Hunt for ${statues.filter(isInPlace).length} of Mihály Kolodko's miniatures in Budapest and beyond, ` +
      "with a map, directions, guided walks and a radar that all work offline.",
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
